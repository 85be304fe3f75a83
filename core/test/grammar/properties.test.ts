import fc from 'fast-check'
import { expect, it } from 'vitest'
import { LANGUAGES, MAX_TRANSCRIPT_LENGTH } from '../../src/command/index.ts'
import { listCommandParses, normalizeTranscript, parseCommand } from '../../src/grammar/index.ts'

const splitWords = (text: string) => text.split(/\s+/)
const createSentence = (word: fc.Arbitrary<string>) =>
  fc.array(word, { minLength: 1, maxLength: 10 }).map((words) => words.join(' '))

const PLAIN_WORDS =
  splitWords(`call text tell ask send let know give a the my to and her me that if saying please
  Mom Tess at work message 5 six plus dot подзвони напиши скажи мамі Остапу що чи щоб і на номер`)
const SIGNAL_WORDS = splitWords(
  `no wait sorry I mean cancel on Viber um ні ой вайбері , . : " « @ + 😀 \0 \ud83d`
)

const language = fc.constantFrom(...LANGUAGES)
const commandStart = fc.constantFrom(
  '',
  'Call',
  'Text Tess',
  'Send a text to',
  'Let',
  'Набери',
  'Напиши мамі'
)
const grammarText = createSentence(fc.constantFrom(...PLAIN_WORDS, ...SIGNAL_WORDS))
const anyText = fc.oneof(grammarText, fc.string({ unit: 'binary' }))
const call = fc.constantFrom(
  'call Mom',
  'give Tess a call',
  'FaceTime Dad',
  'call Gus at work',
  'dial 555 0143',
  'call Gus and Tess'
)

it('takes every body verbatim from the transcript, whatever the input', () => {
  fc.assert(
    fc.property(commandStart, anyText, language, (start, rest, language) => {
      const transcript = `${start} ${rest}`
      for (const { body } of listCommandParses(transcript, language)) {
        expect(normalizeTranscript(transcript)).toContain(body?.exactText ?? '')
      }
    })
  )
})

it.each(['no ', 'six no ', 'on Viber ', 'please ', '5 ', '.', 'a', '\u0301', '😀'])(
  'parses a transcript of the maximum length that repeats %j',
  (unit) => {
    const transcript = 'Text Tess that I said '.padEnd(MAX_TRANSCRIPT_LENGTH, unit)
    expect(parseCommand(transcript, 'en')?.contactQuery).toBe('Tess')
  }
)

it('keeps every word of exactText in spokenText', () => {
  fc.assert(
    fc.property(
      commandStart,
      createSentence(fc.constantFrom(...PLAIN_WORDS)),
      language,
      (start, rest, language) => {
        const body = parseCommand(`${start} ${rest}`, language)?.body
        expect(body?.spokenText ?? '').toContain(body?.exactText ?? '')
      }
    )
  )
})

it('keeps command words inside a body', () => {
  fc.assert(
    fc.property(createSentence(fc.constantFrom(...PLAIN_WORDS)), (words) => {
      const text = `we ${words}`
      expect(parseCommand(`Tell Tess that ${text}`, 'en')?.body).toMatchObject({
        exactText: text,
        correctedText: text,
      })
    })
  )
})

it('ignores spacing, letter case, apostrophe style and Unicode composition', () => {
  const command = fc.constantFrom(
    "Tell Zoë Laurent on Viber that I'm late",
    "Call José's work number",
    "Text Renée don't wait up",
    'Give Uncle Ray a call',
    'Нагадай Ярині полити квіти',
    "Напиши Мар'яні що я її чекаю",
    'Зателефонуй Андрієві на мобільний'
  )
  const distortions = fc.subarray([
    (text: string) => ` ${text.replaceAll(' ', '\u00a0 \t')}\n`,
    (text: string) => text.toLowerCase(),
    (text: string) => text.toUpperCase(),
    (text: string) => text.replace(/\s\p{Ll}/gu, (initial) => initial.toUpperCase()),
    (text: string) => text.replaceAll("'", '’'),
    (text: string) => text.normalize('NFD'),
  ])
  const serializeParse = (transcript: string) =>
    JSON.stringify(parseCommand(transcript, 'en')).toLowerCase()
  fc.assert(
    fc.property(command, distortions, (transcript, steps) => {
      const distorted = steps.reduce((text: string, distort) => distort(text), transcript)
      expect(serializeParse(distorted)).toBe(serializeParse(transcript))
    })
  )
})

it('rejects a negated call', () => {
  const preamble = fc.constantFrom('', 'please', 'ok so', 'could you')
  const negation = fc.constantFrom("don't", 'dont', 'do not', 'not', 'never', "I don't want to")
  fc.assert(
    fc.property(preamble, negation, call, (...parts) => {
      expect(parseCommand(parts.join(' '), 'en')).toBeNull()
    })
  )
})

it('rejects a cancelled call', () => {
  const separator = fc.constantFrom(' ', ', ', '. ', ' no wait ', ', actually ', ' um ')
  const cancellation = fc.constantFrom(
    'cancel',
    'cancel that',
    'never mind',
    "don't",
    'stop',
    'no',
    'not now',
    'scratch that'
  )
  fc.assert(
    fc.property(call, separator, cancellation, (...parts) => {
      expect(parseCommand(parts.join(''), 'en')).toBeNull()
    })
  )
})

it('reads any sequence of spoken digits', () => {
  const digitNames = splitWords('zero one two three four five six seven eight nine')
  fc.assert(
    fc.property(fc.array(fc.nat(9), { minLength: 3, maxLength: 15 }), (digits) => {
      const transcript = `dial ${digits.map((digit) => digitNames[digit]).join(' ')}`
      expect(parseCommand(transcript, 'en')?.spokenTarget?.value).toBe(digits.join(''))
    })
  )
})
