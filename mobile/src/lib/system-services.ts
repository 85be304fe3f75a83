import { randomUUID } from 'expo-crypto'
import { getLocales } from 'expo-localization'
import type { SystemServices } from '@/ports/system-services'
import { screenNavigator } from './screen-navigator'

export const systemServices: SystemServices = {
  navigator: screenNavigator,
  createUuid: randomUUID,
  getDeviceLanguage: () => (getLocales()[0].languageCode === 'uk' ? 'uk' : 'en'),
  getDeviceRegion: () => getLocales()[0].regionCode,
}
