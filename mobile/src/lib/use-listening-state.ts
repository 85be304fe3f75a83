import type { ListeningState } from '@sayso/core/listening'
import { startTransition, useEffect, useState } from 'react'
import { useRuntime } from './use-runtime'

/**
 * One field of the listening state. It updates in a transition, so a React render never delays the
 * frame in which the orb answers a press.
 */
export function useListeningState<Field extends keyof ListeningState>(
  field: Field
): ListeningState[Field] {
  const store = useRuntime().stores.listening
  const [value, setValue] = useState(() => store.getState()[field])
  useEffect(() => {
    const updateValue = (): void => startTransition(() => setValue(store.getState()[field]))
    updateValue()
    return store.subscribe((state, previous) => {
      if (state[field] !== previous[field]) updateValue()
    })
  }, [store, field])
  return value
}
