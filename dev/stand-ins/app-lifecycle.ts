import { systemAppLifecycle } from '@sayso/mobile/device/app-lifecycle'
import type { AppLifecycle, AppStatus } from '@/ports/app-lifecycle'

const listeners: ((status: AppStatus) => void)[] = []

/** The real life cycle, plus the transitions that `simulateReturnToApp` injects. */
export const controllableAppLifecycle: AppLifecycle = {
  getStatus: systemAppLifecycle.getStatus,
  onChange(listener) {
    listeners.push(listener)
    systemAppLifecycle.onChange(listener)
  },
}

/** Emits what a phone emits when the user visits another app, or system settings, and returns. */
export function simulateReturnToApp(): void {
  for (const listener of listeners) listener('background')
  for (const listener of listeners) listener('active')
}
