import type { FlowContext } from '../flow-context'
import type { PermissionFlow } from '../permission-flow'

export const COUNTDOWN_SECONDS = 3

/** The auto-run countdown. It is armed first, so that a stop also prevents a start that is pending. */
interface Countdown {
  arm(): void
  startIfArmed(): void
  stop(): void
}

export function createCountdown(
  context: FlowContext,
  permissionFlow: PermissionFlow,
  onElapsed: () => void
): Countdown {
  const { appLifecycle } = context
  const store = context.stores.confirmation
  let isArmed = false
  let tickTimer: ReturnType<typeof setTimeout> | undefined

  function countDownFrom(seconds: number): void {
    if (seconds > 0) {
      store.setState({ countdown: seconds })
      tickTimer = setTimeout(() => countDownFrom(seconds - 1), 1_000)
      return
    }
    stop()
    if (appLifecycle.getStatus() === 'active') onElapsed()
  }

  function stop(): void {
    isArmed = false
    clearTimeout(tickTimer)
    if (typeof store.getState().countdown === 'number') store.setState({ countdown: 'stopped' })
  }

  // A timer that expires in the background fires on return, when the user no longer expects a call.
  // The contacts dialog also changes the status, but the user has not left the app.
  appLifecycle.onChange((status) => {
    if (status !== 'active' && !permissionFlow.isRequestPending()) stop()
  })

  return {
    arm() {
      isArmed = true
    },
    startIfArmed() {
      if (isArmed) countDownFrom(COUNTDOWN_SECONDS)
    },
    stop,
  }
}
