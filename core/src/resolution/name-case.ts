import { splitWords, type GrammaticalCase } from '../contacts/index.ts'

type CaseRule = readonly [pattern: RegExp, cases: readonly GrammaticalCase[]]

/** These words govern the name only when they directly precede it. */
const PREPOSITION_RULES: CaseRule[] = [
  [/^(?:до|для)$/, ['genitive']],
  [/^[ув]$/, ['genitive', 'accusative']],
  [/^на$/, ['accusative']],
  [/^(?:з|зі|із)$/, ['instrumental']],
  [/^(?:номер|телефон|мобільний|робочий|домашній|пошту)$/, ['genitive', 'dative', 'nominative']],
]

/** The nominative is included because people also say a name exactly as it is saved. */
const VERB_RULES: CaseRule[] = [
  [/звон|телефону|пиш|писа|каж|каза|переда|нагада|надішл|відправ/, ['dative', 'nominative']],
  [/^(?:за|с|роз)пита/, ['accusative', 'genitive', 'nominative']],
  [/^(?:наб[еи]?р|викли(?:ч|ка)|попрос|сповіст|поперед)/, ['accusative', 'dative', 'nominative']],
]

const DEFAULT_CASES: readonly GrammaticalCase[] = ['dative', 'accusative', 'nominative']
const POSSESSIVE_PRONOUN = /^(?:мо|сво|наш)(?:го|єї|їм|єю|ого|ої|им|ою)$/

/**
 * Returns the cases, most usual first, in which the Ukrainian `transcript` can have the name
 * `contactQuery`. "Олександру" is a man after "подзвони" and a woman after "попроси".
 */
export function inferNameCases(
  transcript: string,
  contactQuery: string
): readonly GrammaticalCase[] {
  const text = ` ${splitWords(transcript).join(' ')} `
  const nameIndex = Math.max(text.indexOf(` ${splitWords(contactQuery).join(' ')} `), 0)
  const precedingWords = text
    .slice(0, nameIndex)
    .split(' ')
    .filter((word) => !POSSESSIVE_PRONOUN.test(word))
    .reverse()
  return (
    findCases(precedingWords.slice(0, 1), PREPOSITION_RULES) ??
    findCases(precedingWords, VERB_RULES) ??
    DEFAULT_CASES
  )
}

function findCases(
  words: readonly string[],
  rules: readonly CaseRule[]
): readonly GrammaticalCase[] | null {
  for (const word of words) {
    const rule = rules.find(([pattern]) => pattern.test(word))
    if (rule) return rule[1]
  }
  return null
}
