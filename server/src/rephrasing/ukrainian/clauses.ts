import {
  createWordSet,
  getKey,
  getPhrase,
  hasNameCapital,
  isSentenceTerminator,
  type BodyToken,
} from '../tokens.ts'
import { getAdjectivePlural } from './adjectives.ts'
import type { VerbForm } from './conjugation.ts'
import {
  COORDINATORS,
  isClauseOpener,
  isInvariableWord,
  isPreposition,
  NOMINATIVE_PRONOUNS,
} from './function-words.ts'
import { followsPreposition } from './noun-context.ts'
import { createNounMention } from './noun-mentions.ts'
import { lookUpNoun, readNominal } from './nouns.ts'
import { describePronoun } from './pronouns.ts'
import { analyzeVerb, getVerbForm } from './verbs.ts'

/** A run of tokens between conjunctions or punctuation, with at most one finite verb. */
export interface Clause {
  start: number
  end: number
  /** The subordinating word that opens it, or an empty string. */
  opener: string
  /** The finite verb, or else the first infinitive. */
  verb: { index: number; form: VerbForm } | null
  /** `possible` marks a noun that could be either the subject or the object. */
  subject: 'recipient' | 'other' | 'possible' | 'none'
}

/** In ascending order of precedence. */
const SUBJECTS: Clause['subject'][] = ['none', 'possible', 'other', 'recipient']
const NEUTER_PRONOUNS = createWordSet('все усе це щось')
const POSTVERBAL_PRONOUNS = createWordSet('він вона воно вони хтось')
const PARENTHETICAL_WORDS = createWordSet('будь ласка мабуть напевно звісно здається')

/** Fixed phrases in which a subordinating word opens no clause. */
const ADVERBIAL_PHRASE =
  /^(?:а?ні (?:в|з|про|за) \S+|як (?:можна|слід|завжди)|поки що|(?:щоб|хай) поки|тільки що)(?= )/

/** Splits `tokens` into clauses, which cover all of them. */
export function splitClauses(tokens: readonly BodyToken[]): Clause[] {
  let clause = createClause(0)
  const clauses = [clause]
  let hasContent = false
  for (const [index, token] of tokens.entries()) {
    const form = readVerbForm(tokens, index)
    const subject = readSubject(tokens, index, form)
    const isConnector = isClauseConnector(tokens, index)
    const hasFiniteVerb = clause.verb !== null && clause.verb.form !== 'infinitive'
    // Unpunctuated speech starts a clause with only a new subject pronoun or a second finite verb.
    const startsClause = isConnector
      ? hasContent
      : (hasFiniteVerb && form !== null && form !== 'infinitive') ||
        (NOMINATIVE_PRONOUNS.has(token.key) && hasOwnSubject(clause, token, index))
    if (startsClause) {
      clause = createClause(index)
      clauses.push(clause)
      hasContent = false
    }
    clause.end = index + 1
    hasContent ||= !isConnector
    if (isConnector && isClauseOpener(token.key)) clause.opener = token.key
    if (form && (!clause.verb || form !== 'infinitive')) clause.verb = { index, form }
    if (SUBJECTS.indexOf(subject) > SUBJECTS.indexOf(clause.subject)) clause.subject = subject
  }
  return clauses
}

/** Returns the verb form of the token at `index`, unless its context shows that it is no verb. */
export function readVerbForm(tokens: readonly BodyToken[], index: number): VerbForm | null {
  const key = getKey(tokens, index)
  if (isPreposition(getKey(tokens, index - 1)) || getKey(tokens, index + 1) === 'ласка') return null
  const form = getVerbForm(key)
  if (form === null || hasNameCapital(tokens, index) || lookUpNoun(key).length > 0) return null
  // A name that starts a sentence can have the ending of a verb: "Броніслав".
  if (tokens[index]?.isCapitalized && form.startsWith('past') && !analyzeVerb(key)) return null
  // Beside a finite verb "мала" is a girl: "що робить мала".
  if (
    key === 'мала' &&
    [-1, 1].some((offset) => getVerbForm(getKey(tokens, index + offset)) === 'thirdSingular')
  )
    return null
  if (key !== 'може') return isInvariableWord(key) ? null : form
  // Before a finite verb "може" means "perhaps".
  const nextForm = getVerbForm(getKey(tokens, index + 1))
  return nextForm && nextForm !== 'infinitive' ? null : form
}

/** True when a possible subject precedes the verb, where it is rarely the object: "і автобус чекає". */
export function hasPreverbalSubject(
  tokens: readonly BodyToken[],
  { start, verb }: Clause
): boolean {
  return tokens
    .slice(start, verb?.index)
    .some((_token, offset) => readSubject(tokens, start + offset, null) !== 'none')
}

/**
 * True when no conjunction or punctuation precedes the verb of `clause`. Its subject can then be
 * the speaker, or the last noun of the previous clause: "хай виходить таксі чекає".
 */
export function isRunOnClause({ start, verb }: Clause): boolean {
  return start > 0 && verb?.index === start
}

function createClause(start: number): Clause {
  return { start, end: start, opener: '', verb: null, subject: 'none' }
}

function isClauseConnector(tokens: readonly BodyToken[], index: number): boolean {
  const key = getKey(tokens, index)
  // The commas around a parenthetical word separate no clauses.
  if (key === ',') {
    return ![-1, 1].some((offset) => PARENTHETICAL_WORDS.has(getKey(tokens, index + offset)))
  }
  if (!isClauseOpener(key)) return COORDINATORS.has(key) || isSentenceTerminator(key)
  return ![-2, -1, 0].some((offset) => {
    const wordCount = ADVERBIAL_PHRASE.exec(getPhrase(tokens, index + offset))?.[0].split(
      ' '
    ).length
    return wordCount !== undefined && wordCount > -offset
  })
}

/** A third-person pronoun can follow its verb ("чи зможе вона"); "я" after a verb starts a clause. */
function hasOwnSubject(clause: Clause, pronoun: BodyToken, index: number): boolean {
  if (clause.subject === 'recipient' || clause.subject === 'other') return true
  if (!clause.verb) return false
  // In "перенести диван він важкий" an object separates the pronoun from the verb.
  const followsObject = !pronoun.isRecipient && index > clause.verb.index + 1
  return followsObject || !POSTVERBAL_PRONOUNS.has(pronoun.key)
}

function readSubject(
  tokens: readonly BodyToken[],
  index: number,
  form: VerbForm | null
): Clause['subject'] {
  if (form) return form === 'firstPerson' ? 'other' : 'none'
  const key = getKey(tokens, index)
  if (NOMINATIVE_PRONOUNS.has(key)) return tokens[index]?.isRecipient ? 'recipient' : 'other'
  if (key === 'хто' || createNounMention(tokens, index)?.isSubject) return 'other'
  if (NEUTER_PRONOUNS.has(key)) return 'possible'
  if (
    describePronoun(tokens, index) ||
    followsPreposition(tokens, index) ||
    getAdjectivePlural(key)
  )
    return 'none'
  const isNominativeSingular = readNominal(tokens, index).some(
    (reading) => reading.case === 'nominative' && reading.nounClass !== 'plural'
  )
  return isNominativeSingular ? 'possible' : 'none'
}
