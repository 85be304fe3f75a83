import * as v from 'valibot'
import { describe, expect, test } from 'vitest'
import {
  confirmationSchema,
  createRepeatConfirmation,
  evaluateAcceptance,
  isTargetStale,
  refreshConfirmation,
} from '../../src/confirmation/index.ts'
import {
  completeCommand,
  confirmRephrasedMessage,
  confirmTranscript,
  CONTEXT,
  createCard,
  createContext,
  MOM_HOME,
  MOM_MOBILE,
} from './fixtures.ts'

describe('createConfirmation', () => {
  test('returns null for speech that is not a command', () => {
    expect(confirmTranscript('What is the weather like')).toBeNull()
  })

  test.each([
    ['Call Mom', 'mom'],
    ['Call Bob', 'robert'],
  ])('"%s" selects the only match', (transcript, contactId) => {
    expect(confirmTranscript(transcript).recipient.contactId).toBe(contactId)
  })

  test.each(['Call John', 'Call Zebedee'])('"%s" selects nobody', (transcript) => {
    expect(confirmTranscript(transcript).recipient).toBeNull()
  })

  test('offers a relation field without selecting it', () => {
    expect(confirmTranscript('Call my wife')).toMatchObject({
      recipient: null,
      candidates: [{ contactId: 'anna', relation: { ownerName: 'Robert Hale' } }],
    })
  })

  test('selects a relative whom the user has chosen for that word before', () => {
    const history = [completeCommand('Call Anna', { contactQuery: 'wife' })]
    const { recipient } = confirmTranscript('Call my wife', createContext({ history }))
    expect(recipient.contactId).toBe('anna')
  })

  test('makes a spoken number the target', () => {
    const { recipient } = confirmTranscript('Call 415 555 0199', createContext({ index: null }))
    expect(recipient).toMatchObject({ contactId: null, target: { value: '4155550199' } })
  })

  test.each([
    ['Text Anna that I am late', 'signal'],
    ['Text Anna on Telegram that I am late', 'telegram'],
    ['Message bea@example.com that I am late', 'mail'],
    ['Call Anna', 'phone'],
    ['Call Anna on Viber', 'viber'],
  ])('"%s" uses %s when the default messenger is Signal', (transcript, channel) => {
    const context = createContext({ defaultMessenger: 'signal' })
    expect(confirmTranscript(transcript, context).channel).toBe(channel)
  })

  test('ignores a server channel that cannot carry a message', () => {
    expect(confirmRephrasedMessage({ channel: 'phone' }).channel).toBe('messages')
  })

  test('keeps the exact words of a rephrased message', () => {
    expect(confirmRephrasedMessage()).toMatchObject({
      isBasicParsing: false,
      messageText: 'I love you',
      textVersions: { exact: 'I love her' },
    })
  })

  test('passes the body through unchanged without the server', () => {
    expect(confirmTranscript('Tell Anna that I love her')).toMatchObject({
      isBasicParsing: true,
      messageText: 'I love her',
      textVersions: null,
    })
  })

  test.each(['Call Mom', 'Call John', 'Call my wife', 'Text Anna hello', 'Call 415 555 0199'])(
    '"%s" survives serialisation',
    (transcript) => {
      const confirmation = confirmTranscript(transcript)
      const storedValue = JSON.parse(JSON.stringify(confirmation))
      expect(v.parse(confirmationSchema, storedValue)).toEqual(confirmation)
    }
  )

  test.each([
    ['Call Mom', [MOM_MOBILE]],
    ['Call John', null],
  ])('"%s" stores no number except the selected one', (transcript, expected) => {
    expect(JSON.stringify(confirmTranscript(transcript)).match(/\+1[\d ]+/g)).toEqual(expected)
  })
})

describe('createRepeatConfirmation', () => {
  test.each([
    'Call Mom at work',
    'FaceTime audio Mom',
    'Call Mom on Viber',
    'Email Anna that I am late',
    'Text 415 555 0199 on WhatsApp that I am late',
  ])('reproduces the handoff of "%s"', (transcript) => {
    const { plan } = evaluateAcceptance(confirmTranscript(transcript), CONTEXT)
    expect(evaluateAcceptance(createRepeatConfirmation(plan.command), CONTEXT).plan).toEqual(plan)
  })
})

describe('refreshConfirmation', () => {
  const repeatedCall = createRepeatConfirmation(completeCommand('Call Mom'))

  test('settles where the name ends once contacts are available', () => {
    const transcript = 'text mary ann dinner is ready'
    const confirmation = confirmTranscript(transcript, createContext({ index: null }))
    expect(refreshConfirmation(confirmation, CONTEXT)).toMatchObject({
      recipient: { contactId: 'mary-ann' },
      messageText: expect.stringMatching(/^dinner is ready$/i),
    })
  })

  test('selects a number that was added to a contact without one', () => {
    const context = createContext({ cards: [createCard('priya', 'Priya', MOM_HOME)] })
    const { recipient } = refreshConfirmation(confirmTranscript('Call Priya'), context)
    expect(recipient.target.value).toBe(MOM_HOME)
  })

  test('follows a contact whose id has changed', () => {
    const context = createContext({ cards: [createCard('new-id', 'Mom', MOM_MOBILE)] })
    expect(refreshConfirmation(repeatedCall, context).recipient.contactId).toBe('new-id')
  })

  test('follows a contact who was renamed', () => {
    const context = createContext({ cards: [createCard('mom', 'Mum', '(415) 555-0101')] })
    expect(refreshConfirmation(repeatedCall, context).recipient.displayName).toBe('Mum')
  })

  test.each([
    ['the number has changed', [createCard('mom', 'Mom', MOM_HOME)]],
    ['the contact was deleted', []],
    ['the id belongs to another person', [createCard('mom', 'Plumber', MOM_HOME)]],
  ])('keeps the recipient, marked as stale, when %s', (_, cards) => {
    const context = createContext({ cards })
    const confirmation = refreshConfirmation(repeatedCall, context)
    expect(confirmation.recipient).toEqual(repeatedCall.recipient)
    expect(isTargetStale(confirmation, context)).toBe(true)
  })

  test('does not report a stale target when contacts are unavailable', () => {
    expect(isTargetStale(repeatedCall, createContext({ index: null }))).toBe(false)
  })
})
