import { createStore, type StoreApi } from 'zustand/vanilla'
import type { RecordFormat, RecordStorage } from './record-storage'

/**
 * Reads one record into a store that writes it back on every change. The store exists only after
 * the read has finished, so nothing can overwrite the record with `defaultState`.
 */
export async function loadPersistedStore<State extends object>(
  records: RecordStorage,
  key: string,
  format: RecordFormat<State>,
  defaultState: State
): Promise<StoreApi<State>> {
  const storedState = await records.readRecord(key, format)
  const store = createStore<State>(() => storedState ?? defaultState)
  store.subscribe((state) => void records.writeRecord(key, format, state))
  return store
}
