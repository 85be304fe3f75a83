import { router } from 'expo-router'
import type { ScreenNavigator } from '@/ports/system-services'

let isDismissalQueued = false

export const screenNavigator: ScreenNavigator = {
  showSpeak() {
    dismissModals()
    router.navigate('/')
  },
  showConfirm: () => router.navigate('/confirm'),
  dismissModals,
}

// The router queues actions, so `canDismiss` stays true for the rest of the tick after `dismissAll`.
function dismissModals(): void {
  if (isDismissalQueued || !router.canDismiss()) return
  isDismissalQueued = true
  queueMicrotask(() => (isDismissalQueued = false))
  router.dismissAll()
}
