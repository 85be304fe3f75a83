import { createStore, type StoreApi } from 'zustand/vanilla'
import type { ContactsPermission } from '@/ports/contacts'
import type { SpeechPermission } from '@/ports/recognizer'

interface PermissionState {
  speech: SpeechPermission
  contacts: ContactsPermission
}
export type PermissionStore = StoreApi<PermissionState>

export function createPermissionStore(): PermissionStore {
  return createStore<PermissionState>(() => ({ speech: 'undetermined', contacts: 'undetermined' }))
}

export function allowsAccess(permission: SpeechPermission | ContactsPermission): boolean {
  return permission === 'granted' || permission === 'limited'
}
