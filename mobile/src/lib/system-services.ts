import { randomUUID } from 'expo-crypto'
import * as Haptics from 'expo-haptics'
import { getLocales } from 'expo-localization'
import { router } from 'expo-router'
import type { SystemServices } from '@/ports/system-services'

export const systemServices: SystemServices = {
  navigator: {
    showSpeak() {
      dismissModals()
      router.navigate('/')
    },
    showConfirm: () => router.navigate('/confirm'),
    dismissModals,
  },
  playHaptic(kind) {
    if (kind === 'error') void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)
    else void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)
  },
  createUuid: randomUUID,
  getDeviceLanguage: () => (getLocales()[0].languageCode === 'uk' ? 'uk' : 'en'),
  getDeviceRegion: () => getLocales()[0].regionCode,
}

function dismissModals(): void {
  if (router.canDismiss()) router.dismissAll()
}
