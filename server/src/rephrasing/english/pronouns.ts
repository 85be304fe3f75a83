import type { PronounMention } from '../coreference.ts'
import { createWordSet, getKey, replaceWord, type BodyToken } from '../tokens.ts'
import { expandClitic } from './auxiliaries.ts'
import {
  AUXILIARIES,
  COORDINATORS,
  isClauseOpener,
  isSubjectPronoun,
  PREPOSITIONS,
  splitClitic,
  TIME_WORDS,
} from './function-words.ts'
import { isPossessiveHer, startsNounPhrase } from './possessive-her.ts'

type PronounFeatures = Pick<PronounMention, 'gender' | 'role'>

const THIRD_PERSON_PRONOUNS = new Map<string, PronounFeatures & { secondPerson: string }>([
  ['he', { gender: 'masculine', role: 'subject', secondPerson: 'you' }],
  ['him', { gender: 'masculine', role: 'object', secondPerson: 'you' }],
  ['his', { gender: 'masculine', role: 'possessive', secondPerson: 'your' }],
  ['himself', { gender: 'masculine', role: 'reflexive', secondPerson: 'yourself' }],
  ['she', { gender: 'feminine', role: 'subject', secondPerson: 'you' }],
  ['her', { gender: 'feminine', role: 'object', secondPerson: 'you' }],
  ['hers', { gender: 'feminine', role: 'possessive', secondPerson: 'yours' }],
  ['herself', { gender: 'feminine', role: 'reflexive', secondPerson: 'yourself' }],
  ['they', { gender: 'plural', role: 'subject', secondPerson: 'you' }],
  ['them', { gender: 'plural', role: 'object', secondPerson: 'you' }],
  ['their', { gender: 'plural', role: 'possessive', secondPerson: 'your' }],
  ['theirs', { gender: 'plural', role: 'possessive', secondPerson: 'yours' }],
  ['themselves', { gender: 'plural', role: 'reflexive', secondPerson: 'yourselves' }],
])
const SECOND_PERSON_PRONOUNS = createWordSet('you your yours yourself yourselves u ya')
/** After these prepositions a plain pronoun can refer to the subject: "he took it with him". */
const LOCATIVE_PREPOSITIONS = createWordSet('with on behind near beside around of')
/** Words after which "his" often stands for a whole noun phrase: "can I borrow his for a day". */
const ELLIPSIS_GOVERNORS = createWordSet("is it's are was were be not all of than use take borrow")
const FINAL_ADVERBS = createWordSet('too anyway forever')

/** Returns the features of the third-person pronoun at `index`, or null for any other token. */
export function describePronoun(
  tokens: readonly BodyToken[],
  index: number
): PronounFeatures | null {
  const key = getKey(tokens, index)
  if (key === 'her' && isPossessiveHer(tokens, index)) {
    return { gender: 'feminine', role: 'possessive' }
  }
  const entry = THIRD_PERSON_PRONOUNS.get(splitClitic(key).host)
  if (!entry) return null
  const isOblique = entry.role === 'object' && LOCATIVE_PREPOSITIONS.has(getKey(tokens, index - 1))
  return { gender: entry.gender, role: isOblique ? 'oblique' : entry.role }
}

/** True when `tokens` already call the recipient "you".  */
export function addressesRecipient(tokens: readonly BodyToken[]): boolean {
  return tokens.some(
    ({ key }, index) =>
      SECOND_PERSON_PRONOUNS.has(splitClitic(key).host) && !isCourtesyFormula(tokens, index)
  )
}

/** Replaces each pronoun marked `isRecipient` with its second-person form. */
export function convertPronouns(tokens: readonly BodyToken[]): BodyToken[] {
  return tokens.map((token, index) =>
    token.isRecipient ? replaceWord(token, getSecondPersonForm(tokens, index)) : token
  )
}

/** "Thank you" and a closing "see you" or "love you" also occur in reported speech. */
function isCourtesyFormula(tokens: readonly BodyToken[], index: number): boolean {
  const verb = getKey(tokens, index - 1)
  const startsClause =
    tokens[index - 2]?.kind === 'punctuation' || getKey(tokens, index - 2) === 'and'
  return verb === 'thank' || (startsClause && (verb === 'see' || verb === 'love'))
}

function getSecondPersonForm(tokens: readonly BodyToken[], index: number): string {
  const { host, clitic } = splitClitic(getKey(tokens, index))
  if (clitic === "'s") return expandClitic(tokens, index) === 'has' ? "you've" : "you're"
  if (host === 'her' && isPossessiveHer(tokens, index)) return 'your'
  if (host === 'his' && isIndependentPossessive(tokens, index)) return 'yours'
  return (THIRD_PERSON_PRONOUNS.get(host)?.secondPerson ?? host) + clitic
}

function isIndependentPossessive(tokens: readonly BodyToken[], index: number): boolean {
  const next = tokens[index + 1]
  if (!next || next.kind === 'punctuation') return true
  if (TIME_WORDS.has(next.key)) return !startsNounPhrase(tokens, index + 2)
  const canEndPhrase = ELLIPSIS_GOVERNORS.has(getKey(tokens, index - 1))
  return (
    (canEndPhrase && PREPOSITIONS.has(next.key)) ||
    (AUXILIARIES.has(next.key) && next.key !== 'will') ||
    COORDINATORS.has(next.key) ||
    FINAL_ADVERBS.has(next.key) ||
    isClauseOpener(next.key) ||
    isSubjectPronoun(next.key)
  )
}
