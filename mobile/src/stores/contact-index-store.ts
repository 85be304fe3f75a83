import type { ContactIndex } from '@sayso/core/contacts'
import { createStore, type StoreApi } from 'zustand/vanilla'

interface ContactIndexState {
  /** Null without permission, and until the address book has been read successfully. */
  index: ContactIndex | null
  isLoading: boolean
}
export type ContactIndexStore = StoreApi<ContactIndexState>

/** Held in memory only: the address book is never written to storage. */
export function createContactIndexStore(): ContactIndexStore {
  return createStore<ContactIndexState>(() => ({ index: null, isLoading: false }))
}
