import type { ContactCard } from '@sayso/core/contacts'
import type { Contacts, ContactsPermission } from '@/ports/contacts'
import { simulateReturnToApp } from './app-lifecycle'
import { createControlStore } from './control-store'
import { SAMPLE_CARDS } from './sample-cards'

interface ContactsControls {
  permission: ContactsPermission
  /** The answer to the permission dialog while `permission` is `undetermined`. */
  dialogAnswer: Exclude<ContactsPermission, 'undetermined'>
  readResult: 'succeeds' | 'fails'
  /** Null selects the sample address book. */
  cards: ContactCard[] | null
  /** How many cards, counted from the first, are readable while `permission` is `limited`. */
  sharedCardCount: number
}

export const contactsControls = createControlStore<ContactsControls>('contacts', {
  permission: 'undetermined',
  dialogAnswer: 'granted',
  readResult: 'succeeds',
  cards: null,
  sharedCardCount: 2,
})

// On a phone, an answered permission changes only in system settings.
contactsControls.subscribe(({ permission }, previous) => {
  if (permission !== previous.permission && previous.permission !== 'undetermined')
    simulateReturnToApp()
})

export const fakeContacts: Contacts = {
  getPermission: async () => contactsControls.getState().permission,
  async requestPermission() {
    const { permission, dialogAnswer } = contactsControls.getState()
    if (permission === 'undetermined') contactsControls.setState({ permission: dialogAnswer })
    return contactsControls.getState().permission
  },
  async readCards() {
    const { permission, readResult, sharedCardCount } = contactsControls.getState()
    if (readResult === 'fails') throw new Error('The contacts stand-in has readResult=fails')
    return permission === 'limited' ? getAllCards().slice(0, sharedCardCount) : getAllCards()
  },
  async presentAccessPicker() {
    contactsControls.setState({ sharedCardCount: getAllCards().length })
  },
  onChange: (listener) => contactsControls.subscribe(listener),
}

function getAllCards(): ContactCard[] {
  return contactsControls.getState().cards ?? SAMPLE_CARDS
}
