import { describe, expect, test } from 'vitest'
import { canAutoRun, evaluateAcceptance } from '../../src/confirmation/index.ts'
import { confirmTranscript, CONTEXT, createContext } from './fixtures.ts'

describe('evaluateAcceptance', () => {
  test.each([
    ['Call John', {}, 'no-phone'],
    ['Call Priya', {}, 'no-phone'],
    ['Email Mom that I am late', {}, 'no-email'],
    ['Call Voicemail', {}, 'invalid-phone'],
    ['Text Anna', {}, 'empty-text'],
    ['FaceTime Mom', { platform: 'android' }, 'facetime-unavailable'],
    ['Call Mom', { unavailableChannels: ['phone'] }, 'calls-unavailable'],
    ['Text Anna on Viber hello', { unavailableChannels: ['viber'] }, 'not-installed'],
  ])('blocks "%s" with %j as %s', (transcript, overrides, code) => {
    const acceptance = evaluateAcceptance(confirmTranscript(transcript), createContext(overrides))
    expect(acceptance).toMatchObject({ plan: null, blocker: { code } })
  })

  test.each([
    ['only white space', ' \n', 'empty-text'],
    ['2,000 characters', 'a'.repeat(2_000), undefined],
    ['2,001 characters', 'a'.repeat(2_001), 'text-too-long'],
  ])('checks a text of %s', (_, messageText, code) => {
    const confirmation = { ...confirmTranscript('Text Anna'), messageText }
    expect(evaluateAcceptance(confirmation, CONTEXT).blocker?.code).toBe(code)
  })

  test('opens the chat picker of Telegram on request', () => {
    const confirmation = { ...confirmTranscript('Text Anna on Telegram Hi'), usesChatPicker: true }
    expect(evaluateAcceptance(confirmation, CONTEXT).plan.handoff.url).toBe('tg://msg?text=Hi')
  })
})

describe('canAutoRun', () => {
  test.each(['Call Mom', 'Call Mom at work', 'Call Alex', 'Call John Smith', 'FaceTime Anna'])(
    'allows "%s"',
    (transcript) => {
      expect(canAutoRun(confirmTranscript(transcript), CONTEXT)).toBe(true)
    }
  )

  test.each([
    ['a message', 'Text Mom that I am late'],
    ['several matches', 'Call John'],
    ['a short form', 'Call Bob'],
    ['a similar name', 'Call Alec'],
    ['a relation field', 'Call my wife'],
    ['spoken digits', 'Call 415 555 0101'],
    ['a spoken label without a number', 'Call Anna at work'],
    ['a call in a messenger', 'Call Mom on Viber'],
    ['a contact without a number', 'Call Priya'],
    ['a service code', 'Call Voicemail'],
  ])('refuses %s', (_, transcript) => {
    expect(canAutoRun(confirmTranscript(transcript), CONTEXT)).toBe(false)
  })

  test('refuses FaceTime on Android', () => {
    const context = createContext({ platform: 'android' })
    expect(canAutoRun(confirmTranscript('FaceTime Anna'), context)).toBe(false)
  })
})
