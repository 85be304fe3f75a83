import {
  applyListeningEvent,
  getNextDeadline,
  type ListeningEffect,
  type ListeningEvent,
} from '@sayso/core/listening'
import type { ListeningStore } from '@/stores/listening-store'

export type SendEvent = (event: ListeningEvent) => void

/** Connects the pure listening machine to a store, a timer and an effect handler. */
export function createMachineRunner(
  store: ListeningStore,
  runEffect: (effect: ListeningEffect, sendEvent: SendEvent) => void
): SendEvent {
  const eventQueue: ListeningEvent[] = []
  let isProcessing = false
  let tickTimer: ReturnType<typeof setTimeout> | undefined

  function processEvent(event: ListeningEvent): void {
    // A monotonic clock, because a change of the system time must not turn a tap into a hold.
    const { state, effects, now } = applyListeningEvent(store.getState(), event, performance.now())
    clearTimeout(tickTimer)
    const deadline = getNextDeadline(state)
    if (deadline !== null)
      tickTimer = setTimeout(() => sendEvent({ type: 'tick' }), Math.ceil(deadline - now))

    for (const effect of effects) runEffect(effect, sendEvent)
    store.setState(state, true)
  }

  // An effect can send an event. It is queued until the remaining effects have run.
  function sendEvent(event: ListeningEvent): void {
    eventQueue.push(event)
    if (isProcessing) return
    isProcessing = true
    try {
      for (let next = eventQueue.shift(); next; next = eventQueue.shift()) processEvent(next)
    } finally {
      isProcessing = false
    }
  }

  return sendEvent
}
