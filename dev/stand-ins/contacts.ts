import type { ContactCard } from '@sayso/core/contacts'
import type { Contacts, ContactsPermission } from '@/ports/contacts'
import { createControlStore } from './control-store'
import { SAMPLE_CARDS } from './sample-cards'

interface ContactsControls {
  permission: ContactsPermission
  /** The answer to the permission dialog while `permission` is `undetermined`. */
  dialogAnswer: 'granted' | 'denied'
  /** Null selects the sample address book. */
  cards: ContactCard[] | null
}

export const contactsControls = createControlStore<ContactsControls>('contacts', {
  permission: 'undetermined',
  dialogAnswer: 'granted',
  cards: null,
})

export const fakeContacts: Contacts = {
  getPermission: async () => contactsControls.getState().permission,
  async requestPermission() {
    const { permission, dialogAnswer } = contactsControls.getState()
    if (permission === 'undetermined') contactsControls.setState({ permission: dialogAnswer })
    return contactsControls.getState().permission
  },
  readCards: async () => contactsControls.getState().cards ?? SAMPLE_CARDS,
  presentAccessPicker: async () => contactsControls.setState({ permission: 'granted' }),
  onChange: (listener) => contactsControls.subscribe(listener),
}
