import { describe, expect, it } from 'vitest'
import { isReportedSpeech } from '../../src/rephrasing/index.ts'
import { createInput, rephraseCommand } from './rephrase-command.ts'

describe('rephraseMessage', () => {
  it('keeps the spacing of symbols and addresses', () => {
    expect(rephraseCommand('Tell Bob that he owes $4.50 (see a.io/x?y=1)', 'en')).toBe(
      'You owe $4.50 (see a.io/x?y=1)'
    )
  })

  it('keeps typed line breaks', () => {
    expect(rephraseCommand('Text Anna milk\neggs\n\nbread', 'en')).toBe('Milk\neggs\n\nbread')
  })

  it('does not capitalize a mixed-case first word', () => {
    expect(rephraseCommand('Tell Bob that iPhone cases are on sale', 'en')).toBe(
      'iPhone cases are on sale'
    )
  })

  it('keeps upper-case text in upper case', () => {
    expect(rephraseCommand('TELL BOB THAT HE IS LATE', 'en')).toBe('YOU ARE LATE')
  })

  it('takes no word of a title-case body for a name', () => {
    expect(rephraseCommand('Скажи Олі Що Я Її Чекаю', 'uk')).toBe('Я Тебе Чекаю')
  })

  it.each([
    ['Remind Bob about his appointment', 'en', 'A reminder about your appointment'],
    ['Ask Bob about the tickets', 'en', 'What about the tickets?'],
    ['Нагадай Олі про її таблетки', 'uk', 'Нагадую про твої таблетки'],
  ] as const)('makes a sentence of the topic in "%s"', (transcript, language, expected) => {
    expect(rephraseCommand(transcript, language)).toBe(expected)
  })
})

describe('isReportedSpeech', () => {
  it.each([
    ['Tell Nora that I miss her', 'en'],
    ['Ask Bob if the shop is open', 'en'],
    ['Tell Bob that Mike said he is late', 'en'],
    ['Скажи Олегу щоб купив хліба', 'uk'],
  ] as const)('is true for "%s"', (transcript, language) => {
    expect(isReportedSpeech(createInput(transcript, language))).toBe(true)
  })

  it.each([
    ['Tell Nora that I am outside', 'en'],
    ['Ask Bob did you see what he posted', 'en'],
    ['Text Dad: I told him already', 'en'],
    ['Напиши Олегу купи хліба', 'uk'],
  ] as const)('is false for "%s"', (transcript, language) => {
    expect(isReportedSpeech(createInput(transcript, language))).toBe(false)
  })
})
