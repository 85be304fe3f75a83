import { createWordSet, getKey, replaceWord, skipWhile, type BodyToken } from '../tokens.ts'
import {
  AUXILIARIES,
  COORDINATORS,
  DETERMINERS,
  isClauseOpener,
  isMedialAdverb,
  isNominativePronoun,
  OBJECT_PRONOUNS,
  splitClitic,
  WH_WORDS,
} from './function-words.ts'
import { getBaseForm, getPrimaryTag, hasTag } from './lexicon.ts'

const SECOND_PERSON_AUXILIARIES = new Map([
  ['is', 'are'],
  ['was', 'were'],
  ['has', 'have'],
  ['does', 'do'],
  ["isn't", "aren't"],
  ["wasn't", "weren't"],
  ["hasn't", "haven't"],
  ["doesn't", "don't"],
  ['isnt', "aren't"],
  ['wasnt', "weren't"],
  ['hasnt', "haven't"],
  ['doesnt', "don't"],
])

/** Further words that can separate a subject from its verb. */
const SUBJECT_ADJUNCTS = createWordSet('no longer now sure himself herself')
const INANIMATE_SUBJECTS = createWordSet('it there that this')

/** Puts each verb whose subject is the recipient's "he" or "she" in the second person. */
export function convertVerbs(tokens: readonly BodyToken[]): BodyToken[] {
  const verbIndexes = new Set(
    tokens.flatMap((token, index) =>
      token.isRecipient && isNominativePronoun(token.key) ? findVerbs(tokens, index) : []
    )
  )
  return tokens.map((token, index) => {
    if (!verbIndexes.has(index)) return token
    const auxiliary = SECOND_PERSON_AUXILIARIES.get(token.key)
    if (auxiliary) return replaceWord(token, auxiliary)
    return /[^s]s$/.test(token.key) ? replaceWord(token, getBaseForm(token.key)) : token
  })
}

/**
 * Returns the indexes of verbs with `tag` that share the subject of the verb at `verbIndex`, such as
 * "needs" in "he works late and needs a ride".
 */
export function findCoordinatedVerbs(
  tokens: readonly BodyToken[],
  verbIndex: number,
  tag: 'VBZ' | 'VBD'
): number[] {
  const end = skipWhile(
    tokens,
    verbIndex + 1,
    (key) => !isNominativePronoun(key) && (!isClauseOpener(key) || key === 'so')
  )
  const indexes: number[] = []
  let followsCoordinator = false
  for (let index = verbIndex + 1; index < end; index += 1) {
    const key = getKey(tokens, index)
    if (isMedialAdverb(key)) continue
    if (followsCoordinator && isVerbWithTag(tokens, index, tag)) indexes.push(index)
    // A finite verb with no coordinator before it has another subject: "he thinks Tom is here".
    else if (!followsCoordinator && isFiniteVerb(tokens, index)) break
    followsCoordinator = COORDINATORS.has(key) || key === ','
  }
  return indexes
}

function findVerbs(tokens: readonly BodyToken[], subjectIndex: number): number[] {
  if (splitClitic(getKey(tokens, subjectIndex)).clitic) {
    return findCoordinatedVerbs(tokens, subjectIndex, 'VBZ')
  }
  const verbIndex = skipWhile(
    tokens,
    subjectIndex + 1,
    (key) => isMedialAdverb(key) || SUBJECT_ADJUNCTS.has(key)
  )
  const coordinatedIndexes = findCoordinatedVerbs(tokens, verbIndex, 'VBZ')
  if (!isInverted(tokens, subjectIndex, verbIndex)) return [verbIndex, ...coordinatedIndexes]
  // After a question, "and is" starts another question: "is he home and is the door locked".
  return [
    subjectIndex - 1,
    ...coordinatedIndexes.filter((index) => !AUXILIARIES.has(getKey(tokens, index))),
  ]
}

/** Tells "is he coming" from "the problem is he forgot", where "is" has another subject. */
function isInverted(
  tokens: readonly BodyToken[],
  subjectIndex: number,
  verbIndex: number
): boolean {
  const previousKey = getKey(tokens, subjectIndex - 1)
  if (!AUXILIARIES.has(previousKey)) return false
  if (subjectIndex === 1 || WH_WORDS.has(getKey(tokens, subjectIndex - 2))) return true
  if (isFiniteVerb(tokens, verbIndex)) return false
  if (previousKey !== 'is' && previousKey !== 'was') return true
  const verb = getKey(tokens, verbIndex)
  if (AUXILIARIES.has(verb)) return false
  const hasNounSubject = [3, 4].some((offset) =>
    DETERMINERS.has(getKey(tokens, subjectIndex - offset))
  )
  return !(hasNounSubject && hasTag(verb, 'VBD', 'VBZ'))
}

function isVerbWithTag(tokens: readonly BodyToken[], index: number, tag: string): boolean {
  const key = getKey(tokens, index)
  const nextKey = getKey(tokens, index + 1)
  // "and is it far" starts a question with a subject of its own.
  if (AUXILIARIES.has(key)) return tag === 'VBZ' && !INANIMATE_SUBJECTS.has(nextKey)
  if (!hasTag(key, tag)) return false
  if (tag === 'VBD') return !hasTag(key, 'JJ') || !getPrimaryTag(nextKey).startsWith('NN')
  // A plural noun ("milk and drinks") has no object, and follows another noun.
  const followsVerbPhrase =
    hasTag(getKey(tokens, index - 2), 'RB') || isNominativePronoun(getKey(tokens, index - 3))
  const hasObject =
    OBJECT_PRONOUNS.has(nextKey) || (DETERMINERS.has(nextKey) && !INANIMATE_SUBJECTS.has(nextKey))
  return getPrimaryTag(key) === tag || hasObject || followsVerbPhrase
}

function isFiniteVerb(tokens: readonly BodyToken[], index: number): boolean {
  const key = getKey(tokens, index)
  const isNoun = DETERMINERS.has(getKey(tokens, index - 1))
  return SECOND_PERSON_AUXILIARIES.has(key) || (getPrimaryTag(key) === 'VBZ' && !isNoun)
}
