import { describe, expect, test } from 'vitest'
import { selectChannel, selectTarget, toggleExactText } from '../../src/confirmation/index.ts'
import { confirmRephrasedMessage, confirmTranscript, CONTEXT, createContext } from './fixtures.ts'

const ANNA_NUMBER = { kind: 'phone', value: '+1 415 555 0132', label: 'mobile' }
const ANNA_EMAIL = { kind: 'email', value: 'anna@example.com', label: null }

describe('selectChannel', () => {
  test('selects the e-mail address for Mail', () => {
    const { recipient } = selectChannel(confirmTranscript('Text Anna hello'), 'mail', CONTEXT)
    expect(recipient.target).toEqual(ANNA_EMAIL)
  })

  test('keeps a number that the new messenger supports', () => {
    const confirmation = selectTarget(confirmTranscript('Text Mom hello'), ANNA_NUMBER, CONTEXT)
    expect(selectChannel(confirmation, 'viber', CONTEXT).recipient.target).toEqual(ANNA_NUMBER)
  })

  test('turns FaceTime audio into a phone call', () => {
    const confirmation = selectChannel(confirmTranscript('FaceTime audio Mom'), 'phone', CONTEXT)
    expect(confirmation).toMatchObject({ action: 'call', channel: 'phone', isAudioOnly: false })
  })

  test('does not carry the chat picker over to another messenger', () => {
    const confirmation = { ...confirmTranscript('Text Anna on Telegram hi'), usesChatPicker: true }
    expect(selectChannel(confirmation, 'whatsapp', CONTEXT).usesChatPicker).toBe(false)
  })
})

describe('selectTarget', () => {
  test('switches a message to Mail for an e-mail address', () => {
    const confirmation = confirmTranscript('Text Anna on WhatsApp hello')
    expect(selectTarget(confirmation, ANNA_EMAIL, CONTEXT).channel).toBe('mail')
  })

  test.each([
    ['viber', 'viber'],
    ['mail', 'messages'],
  ])('with the default messenger %s switches Mail to %s for a number', (messenger, expected) => {
    const context = createContext({ defaultMessenger: messenger })
    const confirmation = confirmTranscript('Email Anna hello')
    expect(selectTarget(confirmation, ANNA_NUMBER, context).channel).toBe(expected)
  })
})

describe('toggleExactText', () => {
  test('replaces the rephrased text with the exact words', () => {
    expect(toggleExactText(confirmRephrasedMessage()).messageText).toBe('I love her')
  })

  test('keeps the edits of both versions', () => {
    const exact = toggleExactText({ ...confirmRephrasedMessage(), messageText: 'I love you so' })
    const rephrased = toggleExactText({ ...exact, messageText: 'I love her!' })
    expect([rephrased.messageText, toggleExactText(rephrased).messageText]).toEqual([
      'I love you so',
      'I love her!',
    ])
  })

  test('restores the edited text when toggled back', () => {
    const confirmation = { ...confirmRephrasedMessage(), messageText: 'I love you so much' }
    expect(toggleExactText(toggleExactText(confirmation)).messageText).toBe('I love you so much')
  })
})
