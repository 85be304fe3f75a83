import type { ContactCard } from '@sayso/core/contacts'

/** `limited` means that the user shared only some contacts (iOS 18 and later). */
export type ContactsPermission = 'granted' | 'limited' | 'undetermined' | 'denied'

export interface Contacts {
  getPermission(): Promise<ContactsPermission>
  requestPermission(): Promise<ContactsPermission>
  readCards(): Promise<ContactCard[]>
  /** Lets a user with limited access share more contacts. Resolves when the picker closes. */
  presentAccessPicker(): Promise<void>
  onChange(listener: () => void): void
}
