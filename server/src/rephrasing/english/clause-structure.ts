import { createWordSet, getKey, MAX_SCAN_LENGTH, skipWhile, type BodyToken } from '../tokens.ts'
import {
  AUXILIARIES,
  DETERMINERS,
  hasVerbClitic,
  isClauseOpener,
  isMedialAdverb,
  isNominativePronoun,
  isSubjectPronoun,
  OBJECT_PRONOUNS,
  PREPOSITIONS,
} from './function-words.ts'
import { getBaseForm, getPrimaryTag, hasTag } from './lexicon.ts'
import { isPersonWord } from './people.ts'

/** After a pronoun, these extend the subject: "he and Maria", "you guys". */
const COMPOUND_SUBJECT_WORDS = createWordSet('and or guys')
const PRONOMINAL_DETERMINERS = createWordSet('this that these those all both')
const OTHER_SUBJECTS = createWordSet('there everyone everybody everything')
const RELATIVE_PRONOUNS = createWordSet('that who which')
const WH_PRONOUNS = createWordSet('who what which whose')
const WH_DETERMINERS = createWordSet('what which whose many much')
const WH_INTENSIFIERS = createWordSet('else exactly')
/** Nouns that complete a wh-phrase, so that a bare noun after them is the subject. */
const WH_NOUNS = createWordSet('time day date year size color colour floor room gate')

/**
 * Returns the index of the subject that follows the wh-phrase at `whIndex`. Returns null when the
 * wh-phrase is itself the subject ("who called") or the clause is already inverted ("where is he").
 */
export function findSubjectAfterWhPhrase(
  tokens: readonly BodyToken[],
  whIndex: number
): number | null {
  let index = skipWhile(tokens, whIndex + 1, (key) => WH_INTENSIFIERS.has(key))
  if (getKey(tokens, whIndex) === 'how' && isDegreeWord(getKey(tokens, index))) {
    index += getKey(tokens, index + 1) === 'away' ? 2 : 1
  }
  if (WH_DETERMINERS.has(getKey(tokens, index - 1))) {
    index = skipWhile(tokens, index, (_key, wordIndex) => continuesWhPhrase(tokens, wordIndex))
  }
  const key = getKey(tokens, index)
  if (startsDefiniteSubject(tokens, index)) return index
  if (AUXILIARIES.has(key) || !/^(?:NN|JJ)/.test(getPrimaryTag(key))) return null
  const canBeSubject = WH_PRONOUNS.has(getKey(tokens, whIndex))
  return canBeSubject && hasTag(key, 'VBZ', 'VBD') ? null : index
}

/**
 * Returns the index of the finite verb of the subject at `subjectIndex`, or of the token whose
 * clitic is that verb. Returns null when the words form no clause.
 */
export function findFiniteVerb(tokens: readonly BodyToken[], subjectIndex: number): number | null {
  const subject = getKey(tokens, subjectIndex)
  if (hasVerbClitic(subject)) return subjectIndex
  if (PREPOSITIONS.has(subject) || (isClauseOpener(subject) && subject !== 'that')) return null
  if (isSubjectPronoun(subject) && !COMPOUND_SUBJECT_WORDS.has(getKey(tokens, subjectIndex + 1))) {
    const index = skipWhile(tokens, subjectIndex + 1, isMedialAdverb)
    return canBeFiniteVerb(getKey(tokens, index)) ? index : null
  }
  return findVerbAfterNounPhrase(tokens, subjectIndex) ?? findNounClitic(tokens, subjectIndex)
}

export function startsDefiniteSubject(tokens: readonly BodyToken[], index: number): boolean {
  const key = getKey(tokens, index)
  return (
    isSubjectPronoun(key) ||
    hasVerbClitic(key) ||
    DETERMINERS.has(key) ||
    OTHER_SUBJECTS.has(key) ||
    isPersonWord(tokens, index)
  )
}

function findVerbAfterNounPhrase(tokens: readonly BodyToken[], start: number): number | null {
  const limit = Math.min(tokens.length, start + MAX_SCAN_LENGTH)
  let ambiguousIndex: number | null = null
  for (let index = start + 1; index < limit; index += 1) {
    const key = getKey(tokens, index)
    const previousKey = getKey(tokens, index - 1)
    if (RELATIVE_PRONOUNS.has(key) || (isNominativePronoun(key) && previousKey !== 'and')) {
      if (ambiguousIndex !== null) break
      index = findRelativeClauseVerb(tokens, index)
    } else if (tokens[index]?.kind === 'punctuation' || isClauseOpener(key)) {
      break
    } else if (AUXILIARIES.has(key) && previousKey !== 'to') {
      return index
    } else if (canEndSubject(previousKey) && agreesWithSubject(tokens, index)) {
      const nextKey = getKey(tokens, index + 1)
      if (AUXILIARIES.has(nextKey)) continue
      const hasObject = DETERMINERS.has(nextKey) || OBJECT_PRONOUNS.has(nextKey)
      if (hasObject || getPrimaryTag(key).startsWith('VB')) return index
      // "the test results" and "the printer works" are told apart by whether a verb follows.
      if (ambiguousIndex === null || ambiguousIndex === index - 1) ambiguousIndex = index
    }
  }
  return ambiguousIndex
}

/** With no other verb in the clause, the "'s" of "dinner's ready" is the verb. */
function findNounClitic(tokens: readonly BodyToken[], start: number): number | null {
  const index = skipWhile(tokens, start, (key) => !key.endsWith("'s"))
  return getKey(tokens, index).endsWith("'s") ? index : null
}

/** Returns the index of the last verb of the relative clause at `start`: "she has ordered". */
function findRelativeClauseVerb(tokens: readonly BodyToken[], start: number): number {
  const verbIndex = skipWhile(
    tokens,
    start + 1,
    (key) => isSubjectPronoun(key) || isMedialAdverb(key)
  )
  const nextKey = getKey(tokens, verbIndex + 1)
  const hasMainVerb = !AUXILIARIES.has(nextKey) && hasTag(nextKey, 'VB', 'VBN', 'VBG')
  return AUXILIARIES.has(getKey(tokens, verbIndex)) && hasMainVerb ? verbIndex + 1 : verbIndex
}

function canEndSubject(key: string): boolean {
  if (PRONOMINAL_DETERMINERS.has(key)) return true
  return !DETERMINERS.has(key) && !PREPOSITIONS.has(key) && key !== 'and' && !key.endsWith("'s")
}

function agreesWithSubject(tokens: readonly BodyToken[], verbIndex: number): boolean {
  const verb = getKey(tokens, verbIndex)
  if (isInflectedFiniteVerb(verb) || hasTag(verb, 'VBD')) return true
  const previousKey = getKey(tokens, verbIndex - 1)
  const canBePlural =
    hasTag(previousKey, 'NNS') ||
    isMedialAdverb(previousKey) ||
    getKey(tokens, verbIndex - 2) === 'and'
  return /^VBP?$/.test(getPrimaryTag(verb)) || (canBePlural && hasTag(verb, 'VB', 'VBP'))
}

function canBeFiniteVerb(key: string): boolean {
  return (
    AUXILIARIES.has(key) ||
    key === 'wanna' ||
    isInflectedFiniteVerb(key) ||
    hasTag(key, 'VB', 'VBP', 'VBD')
  )
}

function isInflectedFiniteVerb(key: string): boolean {
  return /(?:s|ed)$/.test(key) && getBaseForm(key) !== key
}

function isDegreeWord(key: string): boolean {
  return !DETERMINERS.has(key) && /^(?:JJ|RB|VBN)/.test(getPrimaryTag(key)) && key !== 'there'
}

function continuesWhPhrase(tokens: readonly BodyToken[], index: number): boolean {
  const key = getKey(tokens, index)
  const previousKey = getKey(tokens, index - 1)
  if (key === 'of' || previousKey === 'of' || DETERMINERS.has(previousKey)) return true
  if (tokens[index]?.kind === 'punctuation' || AUXILIARIES.has(key)) return false
  if (isSubjectPronoun(key) || DETERMINERS.has(key)) return false
  if (isNominativePronoun(getKey(tokens, index + 1))) {
    return hasTag(key, 'NN', 'NNS', 'CD', 'JJR', 'RBR')
  }
  if (WH_NOUNS.has(previousKey)) return false
  // "which" needs a noun, so a name after it is a modifier: "which Costco location".
  if (startsDefiniteSubject(tokens, index) && previousKey !== 'which') return false
  return /^(?:NN|JJ|CD)/.test(getPrimaryTag(key))
}
