import AsyncStorage from '@react-native-async-storage/async-storage'
import { createStore, type StoreApi } from 'zustand/vanilla'

const KEY_PREFIX = 'sayso-dev/'

const controlStores: Record<string, StoreApi<object>> = {}

// Browser tests and benchmarks drive the stand-ins through this global.
Object.assign(globalThis, { saysoControls: controlStores })

/** The settings of one stand-in. The panel edits them, and they survive a reload. */
export function createControlStore<State extends object>(
  name: string,
  defaultState: State
): StoreApi<State> {
  const store = createStore<State>(() => defaultState)
  controlStores[name] = store
  return store
}

export async function loadControlStores(): Promise<void> {
  for (const [name, store] of Object.entries(controlStores)) {
    const json = await AsyncStorage.getItem(KEY_PREFIX + name)
    if (json !== null) store.setState(JSON.parse(json))
    store.subscribe((state) => void AsyncStorage.setItem(KEY_PREFIX + name, JSON.stringify(state)))
  }
}
