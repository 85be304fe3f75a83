import type { Platform } from '@sayso/core/command'
import type { LinkOpener } from '@/ports/link-opener'
import { createControlStore } from './control-store'

interface LinkControls {
  platform: Platform
  /** Oldest first. */
  openedUrls: string[]
  copiedText: string | null
}

export const linkControls = createControlStore<LinkControls>('links', {
  platform: 'ios',
  openedUrls: [],
  copiedText: null,
})

export const fakeLinkOpener: LinkOpener = {
  getPlatform: () => linkControls.getState().platform,
  canOpenUrl: async () => true,
  openUrl: async (url) => recordUrl(url),
  composeSms: async (recipient, text) => recordUrl(`smsto:${recipient} sms_body=${text}`),
  copyText: async (text) => linkControls.setState({ copiedText: text }),
  openSystemSettings: async () => recordUrl('app-settings:'),
}

function recordUrl(url: string): void {
  linkControls.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }))
}
