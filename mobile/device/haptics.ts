import * as Haptics from 'expo-haptics'
import type { HapticKind } from '@sayso/core/listening'

export function playSystemHaptic(kind: HapticKind): void {
  if (kind === 'error') void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)
  else void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)
}
