import { Platform } from 'react-native'

let pendingPath = Platform.OS === 'web' ? removeQueryFromPageUrl() : null

/** In a browser, a page URL with a query stands for the link of a cold start. Returns it once. */
export function consumePagePath(): string | null {
  const path = pendingPath
  pendingPath = null
  return path
}

// Runs before Expo Router loads. The router would otherwise keep the query as route parameters and
// restore it to the address bar, and a reload would run the link again.
function removeQueryFromPageUrl(): string | null {
  const { pathname, search } = window.location
  if (search === '') return null
  window.history.replaceState(null, '', pathname)
  return pathname + search
}
