import type { AppLifecycle } from '@/ports/app-lifecycle'

/** Beyond this, the user has left the app, and their return must not open the microphone. */
const ACTIVATION_TIMEOUT_MS = 2_000

/**
 * A permission request resolves while its dialog still covers the app, and iOS refuses to open the
 * microphone until the app is active again. Resolves to false on timeout.
 */
export function waitUntilActive(appLifecycle: AppLifecycle): Promise<boolean> {
  if (appLifecycle.getStatus() === 'active') return Promise.resolve(true)
  const deadline = performance.now() + ACTIVATION_TIMEOUT_MS
  return new Promise((resolve) => {
    appLifecycle.onChange((status) => {
      if (status === 'active') resolve(performance.now() <= deadline)
    })
  })
}
