import { LANGUAGES, MAX_TRANSCRIPT_LENGTH, type Language } from '@sayso/core/command'
import { normalizeTranscript, tokenize } from '@sayso/core/grammar'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  isReportedSpeech,
  rephraseMessage,
  type RephraseInput,
} from '../../src/rephrasing/index.ts'

const NUMBERS = ['7', '6:30', '42.50', '0417']
const NAMES = ['Mike', 'Sarah', 'Priya', 'Тарас', 'Оксану', 'Зоряні', 'Броніслав', 'Людмила']
const NEGATION = /^(?:not|no|never|cannot|\w+n't|не|ні|ніколи)$/
const CONTACT_QUERIES = {
  en: ['Anna', 'Dad', 'Sam', 'parents', ''],
  uk: ['Олі', 'татові', 'Саші', 'Ганну Петрівну', 'батькам', ''],
}
const PHRASES = {
  en: `if|whether|whether or not|to|not to|never|when|what|which|how much|who|that|and|but|or|and ask|and
    tell her|and let him know|and that|he|she|he's|she'd|her|his|him|herself|they|I|it|the|is|isn't|was|has|
    does|doesn't|did|can|cannot|won't|not|no|wants|left|seen|call|keys|home|late|about|for|please|,|.|?|
    constructor`,
  uk: `чи|щоб|хай|що|коли|де|і|але|і що|і щоб|і спитай|і скажи їй|він|вона|вони|його|її|йому|нею|до неї|я|
    мені|не|ні|ніколи|купив|забрала|прийшов|купить|може|буде|хвилюється|купити|задеплоїв|ключі|машину|
    вдома|вільна|в|про|будь ласка|,|.|?`,
}

describe.each(LANGUAGES)('rephrasing in %s', (language) => {
  const phrase = fc.constantFrom(...PHRASES[language].split('|'), ...NUMBERS, ...NAMES)
  const sentence = fc.array(phrase, { maxLength: 14 }).map((phrases) => phrases.join(' '))
  const input = createInputArbitrary(language, sentence)

  it('returns a non-empty message for any non-empty text', () => {
    const text = fc.oneof(sentence, fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }))
    fc.assert(
      fc.property(createInputArbitrary(language, text), (value) => {
        expect(rephraseMessage(value) === '').toBe(value.body.correctedText === '')
      })
    )
  })

  it('terminates on a repetitive body of the maximum length', () => {
    const longText = sentence.map((text) => ''.padEnd(MAX_TRANSCRIPT_LENGTH, `${text} 7 `))
    for (const value of fc.sample(createInputArbitrary(language, longText), 20)) {
      expect(rephraseMessage(value)).toContain('7')
    }
  })

  it.each([
    ['number', (word: string) => /\d/.test(word)],
    ['name', (word: string) => NAMES.some((name) => name.toLowerCase() === word)],
  ])('never adds or drops a %s', (_kind, predicate) => {
    fc.assert(
      fc.property(input, (value) => {
        expect(listWords(rephraseMessage(value)).filter(predicate)).toEqual(
          listWords(value.body.correctedText).filter(predicate)
        )
      })
    )
  })

  it('never adds or drops a negation', () => {
    fc.assert(
      fc.property(input, (value) => {
        expect(countNegations(rephraseMessage(value))).toBe(
          countNegations(value.body.correctedText)
        )
      })
    )
  })

  it('changes no word of a body that is not reported speech', () => {
    fc.assert(
      fc.property(input, (value) => {
        fc.pre(!isReportedSpeech(value))
        expect(listWords(rephraseMessage(value))).toEqual(listWords(value.body.correctedText))
      })
    )
  })
})

function createInputArbitrary(
  language: Language,
  text: fc.Arbitrary<string>
): fc.Arbitrary<RephraseInput> {
  return fc
    .record({
      bodyText: text.map(normalizeTranscript),
      contactQuery: fc.constantFrom(...CONTACT_QUERIES[language]),
      verbClass: fc.constantFrom('tell', 'ask', 'remind', 'send'),
      introducer: fc.constantFrom('none', 'none', 'complementizer', 'quotative', 'quotation'),
    })
    .map(({ bodyText, contactQuery, verbClass, introducer }) => ({
      body: { exactText: bodyText, correctedText: bodyText, verbClass, introducer },
      contactQuery,
      language,
    }))
}

function listWords(text: string): string[] {
  return tokenize(text)
    .filter((token) => token.kind !== 'punctuation')
    .map((token) => token.key)
}

function countNegations(text: string): number {
  return listWords(text).filter((word) => NEGATION.test(word)).length
}
