import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking'
import type { LaunchLinks } from '@/ports/launch-links'

// expo-linking stores every link natively before it emits `url`. Reading only that value handles
// cold and warm starts alike, and a link that is both stored and emitted is handled once.
export const systemLaunchLinks: LaunchLinks = {
  consumeUrl() {
    const url = getLinkingURL()
    if (!url) return null
    clearInitialURL()
    return url
  },
  onUrlReceived: (listener) => addEventListener('url', listener),
}
