import {
  createWordSet,
  getKey,
  getPhrase,
  skipWhile,
  tokenizeBody,
  type BodyToken,
} from '../tokens.ts'
import { DETERMINERS, isNominativePronoun, OBJECT_PRONOUNS, WH_WORDS } from './function-words.ts'
import { getPrimaryTag, hasTag } from './lexicon.ts'

const REQUEST_MODIFIERS = createWordSet('please kindly not never also')
/** Phrases that start with "to" but request nothing. */
const INFINITIVE_IDIOM =
  /^to (?:(?:be (?:honest|fair|clear|frank|safe|sure)|tell (?:you )?the truth) (?:,|i|we|it|the)[' ]|answer your |do list )/
/** A time clause that can precede a request: "when he gets home to call me". */
const FRONTED_CLAUSE =
  /^(?:when|once|after|before|as soon as) s?he (?:gets (?:home|back|there|in)|lands|arrives|leaves|wakes up)(?: ,)?(?= )/

/** Converts an infinitive to an imperative: "not to wait" and "to not wait" become "don't wait". */
export function convertRequest(tokens: BodyToken[]): BodyToken[] {
  const markerIndex = findInfinitiveMarker(tokens, 0)
  if (markerIndex === null) return tokens
  const imperative = convertCoordinatedNegation(tokens.toSpliced(markerIndex, 1))
  const negationIndex =
    getKey(tokens, markerIndex - 1) === 'not'
      ? markerIndex - 1
      : skipWhile(imperative, markerIndex, (key) => key === 'please')
  if (getKey(imperative, negationIndex) !== 'not') return imperative
  return imperative.toSpliced(negationIndex, 1, ...tokenizeBody("don't"))
}

/** Returns the index of "to" in a request that starts at `start` ("not to wait"), or null. */
export function findInfinitiveMarker(tokens: readonly BodyToken[], start: number): number | null {
  const frontedLength = FRONTED_CLAUSE.exec(getPhrase(tokens, start))?.[0].split(' ').length ?? 0
  const index = skipWhile(tokens, start + frontedLength, (key) => REQUEST_MODIFIERS.has(key))
  const verb = tokens[index + 1]
  if (getKey(tokens, index) !== 'to' || !verb || !canBeInfinitive(verb)) return null
  return INFINITIVE_IDIOM.test(getPhrase(tokens, index)) ? null : index
}

/** "Bring it and not lose it" takes "don't", unless "not" can belong to a nested verb or clause. */
function convertCoordinatedNegation(tokens: BodyToken[]): BodyToken[] {
  const index = skipWhile(
    tokens,
    0,
    (key, keyIndex) =>
      key !== 'to' &&
      !isNominativePronoun(key) &&
      !getPhrase(tokens, keyIndex).startsWith('and not ')
  )
  const verb = getKey(tokens, index + 2)
  if (
    getKey(tokens, index) !== 'and' ||
    getKey(tokens, index + 1) !== 'not' ||
    getPrimaryTag(verb) !== 'VB'
  )
    return tokens
  return tokens.toSpliced(index + 1, 1, ...tokenizeBody("don't"))
}

/** An unlisted lower-case word counts as a verb ("to venmo me"); a capitalized one is a name. */
function canBeInfinitive(token: BodyToken): boolean {
  const { key, kind } = token
  if (kind !== 'word' || DETERMINERS.has(key) || OBJECT_PRONOUNS.has(key) || WH_WORDS.has(key)) {
    return false
  }
  return !token.isCapitalized || hasTag(key, 'VB')
}
