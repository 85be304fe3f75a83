import type { Platform } from '@sayso/core/command'
import type { LinkOpener } from '@/ports/link-opener'
import { createControlStore } from './control-store'

interface LinkControls {
  platform: Platform
  /** A URL scheme that no installed app handles, or `none`. */
  missingScheme: string
  openResult: 'succeeds' | 'fails'
  /** Oldest first. */
  openedUrls: string[]
  copiedText: string | null
}

export const linkControls = createControlStore<LinkControls>('links', {
  platform: 'ios',
  missingScheme: 'none',
  openResult: 'succeeds',
  openedUrls: [],
  copiedText: null,
})

export const fakeLinkOpener: LinkOpener = {
  getPlatform: () => linkControls.getState().platform,
  canOpenUrl: async (url) => !url.startsWith(`${linkControls.getState().missingScheme}:`),
  openUrl,
  composeSms: (recipient, text) => openUrl(`smsto:${recipient} sms_body=${text}`),
  copyText: async (text) => linkControls.setState({ copiedText: text }),
  openSystemSettings: async () => recordUrl('app-settings:'),
}

async function openUrl(url: string): Promise<void> {
  if (linkControls.getState().openResult === 'fails') {
    throw new Error('The link stand-in has openResult=fails')
  }
  recordUrl(url)
}

function recordUrl(url: string): void {
  linkControls.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }))
}
