import {
  addContactsChangeListener,
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from 'expo-contacts'
import type { Contacts, ContactsPermission } from '@/ports/contacts'
import { convertContact } from './convert-contact'

// NOTE must stay out of this list: reading it needs an entitlement from Apple.
const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.GIVEN_NAME,
  ContactField.MIDDLE_NAME,
  ContactField.FAMILY_NAME,
  ContactField.NICKNAME,
  ContactField.EXTRA_NAMES,
  ContactField.COMPANY,
  ContactField.JOB_TITLE,
  ContactField.RELATIONS,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const

export function createSystemContacts(): Contacts {
  const listeners: (() => void)[] = []
  let isObserving = false

  function observeChanges(): void {
    if (isObserving) return
    isObserving = true
    addContactsChangeListener(() => listeners.forEach((listener) => listener()))
  }

  return {
    getPermission: () => getPermissionsAsync().then(convertPermission),
    requestPermission: () => requestPermissionsAsync().then(convertPermission),
    async readCards() {
      // Unpaged, because the native side scans the address book from its start for every page.
      const contacts = await Contact.getAllDetails(FIELDS)
      // Android throws a SecurityException if an observer is registered without the permission.
      observeChanges()
      return contacts.map(convertContact)
    },
    async presentAccessPicker() {
      await Contact.presentAccessPicker()
    },
    onChange: (listener) => listeners.push(listener),
  }
}

function convertPermission(response: ContactsPermissionResponse): ContactsPermission {
  if (response.granted) return response.accessPrivileges === 'limited' ? 'limited' : 'granted'
  return response.status === 'undetermined' ? 'undetermined' : 'denied'
}
