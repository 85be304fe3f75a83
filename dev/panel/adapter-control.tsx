import { reloadAppAsync } from 'expo'
import { useState, type ReactNode } from 'react'
import { useStore, type StoreApi } from 'zustand'
import { Button } from '@/components/ui/button'
import { ChoiceControl } from './choice-control'

/** Selects whether the dev entry passes an optional adapter. The app reads adapters at launch. */
export function AdapterControl<State extends { adapter: 'present' | 'absent' }>({
  store,
}: {
  store: StoreApi<State>
}): ReactNode {
  const adapter = useStore(store, (state) => state.adapter)
  const [initialAdapter] = useState(adapter)
  return (
    <>
      <ChoiceControl
        label="Adapter"
        store={store}
        field="adapter"
        options={['present', 'absent']}
      />
      {adapter !== initialAdapter && (
        <Button size="small" label="Restart to apply" onPress={() => reloadAppAsync()} />
      )}
    </>
  )
}
