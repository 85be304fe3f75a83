import { describe, expect, test } from 'vitest'
import { listCandidates, listTargets, parseRecipientInput } from '../../src/confirmation/index.ts'
import {
  confirmTranscript,
  CONTEXT,
  createCard,
  createContext,
  MOM_HOME,
  MOM_MOBILE,
} from './fixtures.ts'

describe('listCandidates', () => {
  test.each([
    ['', ['John Carter', 'John Smith']],
    ['rob', ['Robert Hale']],
  ])('with the search text "%s" lists %j', (recipientInput, expected) => {
    const candidates = listCandidates(
      { ...confirmTranscript('Call John'), recipientInput },
      CONTEXT
    )
    expect(candidates.map(({ person }) => person.displayName)).toEqual(expected)
  })
})

describe('listTargets', () => {
  test.each([
    ['Call Anna', ['phone']],
    ['FaceTime Anna', ['phone', 'email']],
    ['Text Anna hello', ['phone', 'email']],
  ])('"%s" lists %j', (transcript, expected) => {
    const targets = listTargets(confirmTranscript(transcript), CONTEXT)
    expect(targets.map(({ kind }) => kind)).toEqual(expected)
  })

  test('lists a stale selected number before the current ones', () => {
    const context = createContext({ cards: [createCard('mom', 'Mom', MOM_HOME)] })
    const targets = listTargets(confirmTranscript('Call Mom'), context)
    expect(targets.map(({ value }) => value)).toEqual([MOM_MOBILE, MOM_HOME])
  })

  test('lists a number once when it is saved with and without its country code', () => {
    const phones = [{ number: '+1 202 555 0110' }, { number: '(202) 555-0110' }]
    const context = createContext({ cards: [{ id: 'ruth', name: 'Ruth', phones }] })
    expect(listTargets(confirmTranscript('Call Ruth', context), context)).toHaveLength(1)
  })
})

describe('parseRecipientInput', () => {
  test.each([
    ['Call Zebedee', ' 415 555 0199 ', 'phone'],
    ['Call Zebedee', '*21*4155550199#', undefined],
    ['Call Zebedee', 'zebedee@example.com', undefined],
    ['Call Zebedee', 'Zeb', undefined],
    ['Text Zebedee that I am late', 'zebedee@example.com', 'email'],
  ])('after "%s" reads "%s" as kind %s', (transcript, recipientInput, expected) => {
    const confirmation = { ...confirmTranscript(transcript), recipientInput }
    expect(parseRecipientInput(confirmation, CONTEXT)?.kind).toBe(expected)
  })
})
