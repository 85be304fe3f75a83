import { INITIAL_LISTENING_STATE, type ListeningState } from '@sayso/core/listening'
import { createStore, type StoreApi } from 'zustand/vanilla'

export type ListeningStore = StoreApi<ListeningState>

export function createListeningStore(): ListeningStore {
  return createStore(() => INITIAL_LISTENING_STATE)
}

/** The microphone level, from 0 to 1. It changes 20 times a second: never read it during a render. */
export type VolumeStore = StoreApi<number>

export function createVolumeStore(): VolumeStore {
  return createStore(() => 0)
}
