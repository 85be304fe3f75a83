import type { ListeningState } from '@sayso/core/listening'
import { useEffect, useState } from 'react'
import { useRuntime } from './use-runtime'

/**
 * One field of the listening state. It updates after the next frame, so a React render never delays
 * the frame in which the orb answers a press.
 */
export function useListeningState<Field extends keyof ListeningState>(
  field: Field
): ListeningState[Field] {
  const store = useRuntime().stores.listening
  const [value, setValue] = useState(() => store.getState()[field])
  useEffect(() => {
    const updateValue = (): void => setValue(store.getState()[field])
    updateValue()
    return store.subscribe((state, previous) => {
      if (state[field] !== previous[field]) runAfterNextFrame(updateValue)
    })
  }, [store, field])
  return value
}

const pendingUpdates: (() => void)[] = []

/** Runs the queued updates together, so that all components render the same state. */
function runAfterNextFrame(update: () => void): void {
  if (pendingUpdates.push(update) > 1) return
  requestAnimationFrame(() => setTimeout(flushPendingUpdates))
}

function flushPendingUpdates(): void {
  for (const update of pendingUpdates.splice(0)) update()
}
