import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { normalizeTranscript, tokenize } from '../../src/grammar/index.ts'

describe('normalizeTranscript', () => {
  it.each([
    ['collapses whitespace', ' call\t\u00a0 Mom\n', 'call Mom'],
    ['keeps line breaks', 'milk \r\n\n eggs', 'milk\n\neggs'],
    ['straightens apostrophes', 'I’m Марʼяна', "I'm Мар'яна"],
    ['composes letters', 'Zoe\u0308 Андріи\u0306', 'Zoë Андрій'],
    ['replaces control characters', 'call\0Mom', 'call Mom'],
    ['removes lone surrogates', 'Mom\ud83d', 'Mom'],
    ['keeps emoji sequences', '👩‍👧 ❤️', '👩‍👧 ❤️'],
  ])('%s', (_, transcript, expected) => {
    expect(normalizeTranscript(transcript)).toBe(expected)
  })

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }).map(normalizeTranscript), (text) => {
        expect(normalizeTranscript(text)).toBe(text)
      })
    )
  })
})

describe('tokenize', () => {
  it.each(["don't", "п'ять", 'Mary-Jane', 'AT&T', 'a.b@example.com', '6:30', '1,200.50', '+380'])(
    'keeps %j in one token',
    (text) => {
      expect(tokenize(text).map((token) => token.text)).toEqual([text])
    }
  )

  it('classifies tokens', () => {
    const kinds = tokenize('Так, $5').map((token) => token.kind)
    expect(kinds).toEqual(['word', 'punctuation', 'symbol', 'number'])
  })

  it.each([':)', ';-)', ':D'])('classifies the emoticon %j as one symbol', (text) => {
    expect(tokenize(text)).toMatchObject([{ text, kind: 'symbol' }])
  })

  it('covers every character except whitespace', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const slices = tokenize(text).map(({ start, end }) => text.slice(start, end))
        expect(slices.join('')).toBe(text.replace(/\s/g, ''))
      })
    )
  })
})
