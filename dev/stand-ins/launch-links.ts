import { systemLaunchLinks } from '@sayso/mobile/device/launch-links'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import type { LaunchLinks } from '@/ports/launch-links'
import { consumePagePath } from './page-link'

export const URL_SCHEME = String(Constants.expoConfig?.scheme)

const pageLaunchLinks: LaunchLinks = {
  consumeUrl() {
    const path = consumePagePath()
    return path === null ? null : `${URL_SCHEME}://${path}`
  },
  onUrlReceived: () => undefined,
}

const platformLaunchLinks = Platform.OS === 'web' ? pageLaunchLinks : systemLaunchLinks
const listeners: (() => void)[] = []
let injectedUrl: string | null = null

/** The platform's own links, plus the ones that `sendLaunchLink` injects. */
export const controllableLaunchLinks: LaunchLinks = {
  consumeUrl() {
    const url = injectedUrl ?? platformLaunchLinks.consumeUrl()
    injectedUrl = null
    return url
  },
  onUrlReceived(listener) {
    listeners.push(listener)
    platformLaunchLinks.onUrlReceived(listener)
  },
}

/** Delivers `url` to the running app, as the system does when a widget is tapped. */
export function sendLaunchLink(url: string): void {
  injectedUrl = url
  for (const listener of listeners) listener()
}
