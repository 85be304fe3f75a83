import type { ContactsPermission } from '@/ports/contacts'
import type { SpeechPermission } from '@/ports/recognizer'
import { allowsAccess } from '@/stores/permission-store'
import type { FlowContext } from './flow-context'

/** Keeps the permission store current. No method rejects: a failed call keeps the last value. */
export interface PermissionFlow {
  refreshPermissions(): Promise<void>
  requestSpeechPermission(): Promise<SpeechPermission>
  requestContactsPermission(): Promise<ContactsPermission>
  /** True while a system permission dialog may be covering the app. */
  isRequestPending(): boolean
  /** Opens system settings for a denied permission, unless a new request succeeds. */
  recoverPermission(name: 'speech' | 'contacts'): Promise<void>
}

export function createPermissionFlow(context: FlowContext): PermissionFlow {
  const { recognizer, contacts, appLifecycle, linkOpener } = context
  const store = context.stores.permissions
  let pendingRequestCount = 0

  function trackRequest<Result>(request: Promise<Result>): Promise<Result> {
    pendingRequestCount += 1
    return request.finally(() => (pendingRequestCount -= 1))
  }

  async function storeSpeechPermission(
    query: Promise<SpeechPermission>
  ): Promise<SpeechPermission> {
    const permission = await query.catch(() => store.getState().speech)
    store.setState({ speech: permission })
    return permission
  }

  async function storeContactsPermission(
    query: Promise<ContactsPermission>
  ): Promise<ContactsPermission> {
    const permission = await query.catch(() => store.getState().contacts)
    store.setState({ contacts: permission })
    return permission
  }

  async function refreshPermissions(): Promise<void> {
    await Promise.all([
      storeSpeechPermission(recognizer.getPermission()),
      storeContactsPermission(contacts.getPermission()),
    ])
  }

  function requestSpeechPermission(): Promise<SpeechPermission> {
    return trackRequest(storeSpeechPermission(recognizer.requestPermission()))
  }

  function requestContactsPermission(): Promise<ContactsPermission> {
    return trackRequest(storeContactsPermission(contacts.requestPermission()))
  }

  async function recoverPermission(name: 'speech' | 'contacts'): Promise<void> {
    // Android reports an expired "Only this time" grant as denied, although it would prompt again.
    const permission = await (name === 'speech'
      ? requestSpeechPermission()
      : requestContactsPermission())
    if (!allowsAccess(permission)) await linkOpener.openSystemSettings()
  }

  // The user may be returning from system settings.
  appLifecycle.onChange((status) => {
    if (status === 'active') void refreshPermissions()
  })

  return {
    refreshPermissions,
    requestSpeechPermission,
    requestContactsPermission,
    isRequestPending: () => pendingRequestCount > 0,
    recoverPermission,
  }
}
