import { setStringAsync } from 'expo-clipboard'
import { canOpenURL, openSettings, openURL } from 'expo-linking'
import { sendSMSAsync } from 'expo-sms'
import { Platform } from 'react-native'
import type { LinkOpener } from '@/ports/link-opener'

export const systemLinkOpener: LinkOpener = {
  getPlatform: () => (Platform.OS === 'ios' ? 'ios' : 'android'),
  canOpenUrl: canOpenURL,
  async openUrl(url) {
    await openURL(url)
  },
  async composeSms(recipient, text) {
    await sendSMSAsync(recipient, text)
  },
  async copyText(text) {
    await setStringAsync(text)
  },
  openSystemSettings: openSettings,
}
