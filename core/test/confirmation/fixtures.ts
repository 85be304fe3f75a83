import { createConfirmation, evaluateAcceptance } from '../../src/confirmation/index.ts'
import { buildContactIndex } from '../../src/contacts/index.ts'

export const MOM_MOBILE = '+1 415 555 0101'
export const MOM_HOME = '+1 415 555 0144'
export const MOM_WORK = '+1 415 555 0145'

export const createCard = (id, name, number, label = 'mobile') => ({
  id,
  name,
  phones: [{ label, number }],
})

const CARDS = [
  {
    id: 'mom',
    name: 'Mom',
    phones: [
      { label: 'work fax', number: '+1 415 555 0146' },
      { label: 'домашній', number: MOM_HOME },
      { label: 'work', number: MOM_WORK },
      { label: 'iPhone', number: MOM_MOBILE },
    ],
  },
  { ...createCard('anna', 'Anna', '+1 415 555 0132'), emails: [{ address: 'anna@example.com' }] },
  createCard('john-carter', 'John Carter', '+1 212 555 0119'),
  createCard('john-smith', 'John Smith', '+1 646 555 0160', 'work'),
  {
    ...createCard('robert', 'Robert Hale', '+1 617 555 0108 ext. 204'),
    relations: [{ label: 'wife', name: 'Anna' }],
  },
  createCard('alex', 'Alex Ward', '+1 312 555 0187'),
  createCard('mary-ann', 'Mary Ann', '+1 312 555 0188'),
  createCard('ruth', 'Ruth', '555 0110'),
  createCard('voicemail', 'Voicemail', '*86'),
  { id: 'priya', name: 'Priya', emails: [{ address: 'priya@example.com' }] },
]

export function createContext({ cards = CARDS, ...overrides } = {}) {
  return {
    index: buildContactIndex(cards, 'US'),
    history: [],
    defaultMessenger: 'messages',
    platform: 'ios',
    region: 'US',
    ...overrides,
  }
}

export const CONTEXT = createContext()

export function confirmTranscript(transcript, context = CONTEXT, serverResponse = null) {
  return createConfirmation({ transcript, language: 'en', serverResponse }, context)
}

/** Returns what History records when the user accepts `transcript`. */
export function completeCommand(transcript, overrides = {}) {
  return {
    ...evaluateAcceptance(confirmTranscript(transcript), CONTEXT).plan.command,
    ...overrides,
  }
}

export function confirmRephrasedMessage(overrides = {}) {
  return confirmTranscript('Tell Anna that I love her', CONTEXT, {
    action: 'message',
    contactQuery: 'Anna',
    channel: null,
    messageText: 'I love you',
    confidence: 0.9,
    ...overrides,
  })
}
