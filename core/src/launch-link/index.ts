/** What a link asks for. `open` only shows Speak. */
export type LaunchRequest =
  { type: 'listen' } | { type: 'repeat'; historyId: string } | { type: 'open' }

/** Captures the query of a link that has no host and no path other than `/`. */
const ROOT_LINK_PATTERN = /^[a-z][a-z\d+.-]*:\/{0,3}\?([^#]*)/i
const REQUEST_PARAMETER_PATTERN = /^(?:listen|repeat)=/
const REPEAT_PARAMETER_PATTERN = /^repeat=([\w-]{1,64})$/

/** Any app can send a link, so a malformed or ambiguous `url` yields `open`. Never throws. */
export function parseLaunchLink(url: string): LaunchRequest {
  const query = ROOT_LINK_PATTERN.exec(url)?.[1] ?? ''
  const [parameter = '', ...conflictingParameters] = query
    .split('&')
    .filter((candidate) => REQUEST_PARAMETER_PATTERN.test(candidate))
  if (conflictingParameters.length > 0) return { type: 'open' }
  if (parameter === 'listen=1') return { type: 'listen' }
  const historyId = REPEAT_PARAMETER_PATTERN.exec(parameter)?.[1]
  return historyId === undefined ? { type: 'open' } : { type: 'repeat', historyId }
}

export function buildListenLink(scheme: string): string {
  return `${scheme}://?listen=1`
}

export function buildRepeatLink(scheme: string, historyId: string): string {
  return `${scheme}://?repeat=${historyId}`
}
