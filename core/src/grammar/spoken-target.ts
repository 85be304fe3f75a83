import type { Match } from './phrase-table.ts'
import type { CommandParse } from './types.ts'
import type { Utterance } from './utterance.ts'

export type SpokenTarget = NonNullable<CommandParse['spokenTarget']>

const MIN_PHONE_DIGITS = 3
const MAX_EMAIL_WORDS = 16
/** A North American or Ukrainian number, national or international, or the E.164 maximum. */
const COMPLETE_NUMBER_PATTERN = /^(?:\+?380\d{9}|\+?1\d{10}|(?!380|00|1)\d{10}|\+?\d{15,})$/
const EMAIL_PATTERN = /^[^@]+@[^@.]+(?:\.[^@.]+)+$/

/**
 * Matches a dictated phone number or e-mail address. With `isBodyExpected`, a complete number ends
 * the match, so that a body can start with a digit.
 */
export function matchSpokenTarget(
  utterance: Utterance,
  start: number,
  isBodyExpected: boolean
): Match<SpokenTarget> | null {
  return matchPhoneNumber(utterance, start, isBodyExpected) ?? matchEmailAddress(utterance, start)
}

function matchPhoneNumber(
  utterance: Utterance,
  start: number,
  isBodyExpected: boolean
): Match<SpokenTarget> | null {
  const { words, lexicon } = utterance
  const hasPlus = (lexicon.symbolNames.match(words, start)?.value ?? words[start]?.key) === '+'
  let value = hasPlus ? '+' : ''
  let end = hasPlus ? start + 1 : start
  for (let group = matchDigits(utterance, end); group; group = matchDigits(utterance, end)) {
    value += group.value
    end = group.end
    const endsWithLocalNumber = /\d{3}-\d{4}$/.test(words[end - 1]?.text ?? '')
    if (isBodyExpected && (endsWithLocalNumber || COMPLETE_NUMBER_PATTERN.test(value))) break
  }
  const digitCount = value.replace('+', '').length
  return digitCount >= MIN_PHONE_DIGITS ? { value: { kind: 'phone', value }, end } : null
}

function matchDigits(utterance: Utterance, start: number): Match<string> | null {
  const { words, lexicon } = utterance
  const key = words[start]?.key ?? ''
  if (/^\+?[\d.]+$/.test(key)) return { value: key.replaceAll('.', ''), end: start + 1 }
  const repeater = lexicon.digitRepeaters.match(words, start)
  const numeral = matchCompoundNumeral(utterance, repeater?.end ?? start)
  return numeral && { value: String(numeral.value).repeat(repeater?.value ?? 1), end: numeral.end }
}

/** Matches "five", "sixty seven", "eight hundred" or "сто двадцять три". */
function matchCompoundNumeral({ words, lexicon }: Utterance, start: number): Match<number> | null {
  const first = lexicon.numerals.match(words, start)
  if (!first) return null
  const multiplier = lexicon.numeralMultipliers.match(words, first.end)
  if (multiplier) return { value: first.value * multiplier.value, end: multiplier.end }

  let sum = first
  for (;;) {
    const next = lexicon.numerals.match(words, sum.end)
    if (!next || !canAddNumeral(sum.value, next.value)) return sum
    sum = { value: sum.value + next.value, end: next.end }
  }
}

/** True when `addend` fills the trailing zeros of `sum`, as 7 does in 60 and 20 does in 100. */
function canAddNumeral(sum: number, addend: number): boolean {
  if (sum === 0 || addend === 0) return false
  if (sum % 100 === 0) return addend < 100
  return sum % 10 === 0 && sum % 100 !== 10 && addend < 10
}

/** Matches "anna@example.com" or "anna dot lee at example dot com". */
function matchEmailAddress(
  { words, lexicon }: Utterance,
  start: number
): Match<SpokenTarget> | null {
  let address = words[start]?.text ?? ''
  let end = start + 1
  while (end < start + MAX_EMAIL_WORDS) {
    const symbol =
      words[end]?.key === '+' ? { value: '+', end: end + 1 } : lexicon.symbolNames.match(words, end)
    const part = symbol && words[symbol.end]
    if (!part || (EMAIL_PATTERN.test(address) && symbol.value !== '.')) break
    address += symbol.value + part.text
    end = symbol.end + 1
  }
  return EMAIL_PATTERN.test(address)
    ? { value: { kind: 'email', value: address.toLowerCase() }, end }
    : null
}
