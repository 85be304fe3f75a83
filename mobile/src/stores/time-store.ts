import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Clock } from '@/ports/adapters'
import type { AppLifecycle } from '@/ports/app-lifecycle'

const MINUTE_MS = 60_000

export type TimeStore = StoreApi<{ now: number }>

/**
 * Publishes the time at the start of every minute and on return to the foreground. A single timer
 * set for midnight would miss a change of time zone, and Android pauses timers in the background.
 */
export function createTimeStore(clock: Clock, appLifecycle: AppLifecycle): TimeStore {
  const store: TimeStore = createStore(() => ({ now: clock.now() }))
  let timer: ReturnType<typeof setTimeout> | undefined

  function publishTime(): void {
    const now = clock.now()
    clearTimeout(timer)
    timer = setTimeout(publishTime, MINUTE_MS - (now % MINUTE_MS))
    store.setState({ now })
  }

  publishTime()
  appLifecycle.onChange((status) => {
    if (status === 'active') publishTime()
  })
  return store
}
