import { describe, expect, test } from 'vitest'
import {
  evaluateAcceptance,
  findFallbackChannel,
  getRemainingStep,
} from '../../src/confirmation/index.ts'
import { confirmTranscript, CONTEXT, createContext } from './fixtures.ts'

describe('getRemainingStep', () => {
  test.each([
    ['Call Mom', null],
    ['Call Robert', 'dial-suffix'],
    ['Call Mom on Viber', 'start-call'],
    ['Text Anna on WhatsApp hello', 'send'],
    ['Text Anna on Signal hello', 'paste'],
    ['Text Anna on Viber hello', 'pick-recipient-with-copy'],
    ['Text Ruth on WhatsApp hello', 'pick-recipient'],
    ['Text Ruth on Signal hello', 'pick-recipient-and-paste'],
  ])('of "%s" is %s', (transcript, expected) => {
    const { plan } = evaluateAcceptance(confirmTranscript(transcript), CONTEXT)
    expect(getRemainingStep(plan)).toBe(expected)
  })
})

describe('findFallbackChannel', () => {
  test.each([
    ['Text Anna on Viber hello', { unavailableChannels: ['viber'] }, 'messages'],
    ['Text Anna on Viber', { unavailableChannels: ['viber'] }, 'messages'],
    ['Text Anna on Viber hello', { unavailableChannels: ['viber', 'messages'] }, 'mail'],
    ['Text Priya hello', {}, 'mail'],
    ['Email Mom hello', {}, 'messages'],
    ['Call Mom on Viber', {}, 'phone'],
    ['FaceTime Mom', { platform: 'android' }, 'phone'],
    ['Call Priya', {}, 'facetime'],
    ['Call Priya', { platform: 'android' }, null],
  ])('for "%s" with %j is %s', (transcript, overrides, expected) => {
    const context = createContext(overrides)
    expect(findFallbackChannel(confirmTranscript(transcript), context)).toBe(expected)
  })
})
