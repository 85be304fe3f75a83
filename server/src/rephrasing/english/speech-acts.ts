import type { MessageBody } from '@sayso/core/grammar'
import type { Mood, Segment, SegmentBoundary } from '../segments.ts'
import {
  createWordSet,
  getKey,
  isCapitalized,
  isSentenceStart,
  isSentenceTerminator,
  MAX_SCAN_LENGTH,
  skipWhile,
  type BodyToken,
} from '../tokens.ts'
import { findFiniteVerb } from './clause-structure.ts'
import {
  AUXILIARIES,
  DETERMINERS,
  OBJECT_PRONOUNS,
  PREPOSITIONS,
  splitClitic,
  WH_WORDS,
} from './function-words.ts'
import { hasTag } from './lexicon.ts'
import { isPossessiveHer } from './possessive-her.ts'

const CONNECTORS = createWordSet(', and also then oh plus but please')
const REQUEST_MODIFIERS = createWordSet('please kindly not never also just')
const REPORTING_VERBS = createWordSet('ask tell remind let')
/** Sentence adverbials that start with "to" but request nothing. */
const INFINITIVE_IDIOM =
  /^to (?:be (?:honest|fair|clear|frank|safe|sure) (?:,|i|we|it|the|that)\b|tell (?:you )?the truth (?:,|i\b)|answer your question)/
/** After these verbs, "and ask" continues the same action: "call the shop and ask if it's open". */
const CONTACT_VERBS = createWordSet('call phone ring text email message contact go stop visit talk')

/** Classifies the speech act that starts at `index` and follows a verb of `verbClass`. */
export function classifyMood(
  tokens: readonly BodyToken[],
  index: number,
  verbClass: MessageBody['verbClass']
): Mood {
  if (findInfinitiveMarker(tokens, index) !== null) return 'request'
  return verbClass === 'ask' && startsQuestion(tokens, index) ? 'question' : 'statement'
}

/** Returns the index of "to" in a request that starts at `start` ("not to wait"), or null. */
export function findInfinitiveMarker(tokens: readonly BodyToken[], start: number): number | null {
  const index = skipWhile(tokens, start, (key) => REQUEST_MODIFIERS.has(key))
  const verb = tokens[index + 1]
  if (getKey(tokens, index) !== 'to' || verb?.kind !== 'word') return null
  if (DETERMINERS.has(verb.key) || OBJECT_PRONOUNS.has(verb.key) || WH_WORDS.has(verb.key))
    return null
  if (isCapitalized(verb) && !hasTag(verb.key, 'VB')) return null
  const phrase = tokens.slice(index, index + 6).map((token) => token.key)
  return INFINITIVE_IDIOM.test(phrase.join(' ')) ? null : index
}

/** True for "ask", "tell", "remind" or "let" after a connector or at the start of a sentence. */
export function isReportingVerb(tokens: readonly BodyToken[], index: number): boolean {
  return (
    index > 0 &&
    REPORTING_VERBS.has(getKey(tokens, index)) &&
    (CONNECTORS.has(getKey(tokens, index - 1)) || isSentenceStart(tokens, index))
  )
}

/** Matches the start of a further speech act: "and ask if…", "and that…", "and not to…". */
export function matchBoundary(
  tokens: readonly BodyToken[],
  index: number,
  current: Segment
): SegmentBoundary | null {
  const nextIndex = skipWhile(tokens, index, (key) => CONNECTORS.has(key) || key === 'or')
  if (nextIndex === index && !isSentenceStart(tokens, index)) return null
  if (isReportingVerb(tokens, nextIndex)) return matchReportingVerb(tokens, nextIndex, current)

  const conjunction = tokens.slice(index, nextIndex)
  if (!current.isIntroduced || !conjunction.some(({ key }) => /^(?:and|but|or)$/.test(key)))
    return null
  const key = getKey(tokens, nextIndex)
  if (current.mood === 'question') {
    const isQuestion = isEmbeddedQuestion(tokens, nextIndex)
    return isQuestion ? { mood: 'question', conjunction, contentIndex: nextIndex } : null
  }
  if (
    key === 'that' &&
    /^(?:i|we|he|she|they|it|his|her|my|our|the|there)\b/.test(getKey(tokens, nextIndex + 1))
  ) {
    const isCoordinated = getRecentKeys(current).some((recentKey) =>
      /^(?:that|said|says)$/.test(recentKey)
    )
    return isCoordinated ? null : { mood: 'statement', conjunction, contentIndex: nextIndex + 1 }
  }
  const markerIndex = findInfinitiveMarker(tokens, nextIndex)
  if (markerIndex === null || !hasTag(getKey(tokens, markerIndex + 1), 'VB')) return null
  // In "I want to eat and to sleep" or "go to school and to work" the two "to" are coordinated.
  const isCoordinated = getRecentKeys(current).includes('to', current.mood === 'request' ? 2 : 0)
  const isRequest =
    !isCoordinated ||
    (current.mood === 'request' && !/^(?:work|school|bed)$/.test(getKey(tokens, markerIndex + 1)))
  return isRequest ? { mood: 'request', conjunction, contentIndex: nextIndex } : null
}

function matchReportingVerb(
  tokens: readonly BodyToken[],
  verbIndex: number,
  current: Segment
): SegmentBoundary | null {
  const verb = getKey(tokens, verbIndex)
  const object = tokens[verbIndex + 1]
  const hasObject =
    object?.isRecipient === true &&
    /^(?:him|her|them)$/.test(object.key) &&
    !(object.key === 'her' && isPossessiveHer(tokens, verbIndex + 1))
  let contentIndex = verbIndex + (hasObject ? 2 : 1)
  if (verb === 'let') {
    if (getKey(tokens, contentIndex) !== 'know') return null
    contentIndex += 1
  }
  const mood = classifyMood(tokens, contentIndex, verb === 'ask' ? 'ask' : 'tell')
  if (!hasObject && (verb !== 'ask' || mood !== 'question')) return null
  if (continuesAction(tokens, verbIndex, current, hasObject)) return null
  if (mood === 'statement') {
    if (getKey(tokens, contentIndex) === 'that') contentIndex += 1
    if (findFiniteVerb(tokens, contentIndex) === null) return null
  }
  return { mood, conjunction: null, contentIndex }
}

/** True when the verb at `verbIndex` is the speaker's or recipient's own: "I'll call and ask if…". */
function continuesAction(
  tokens: readonly BodyToken[],
  verbIndex: number,
  current: Segment,
  hasObject: boolean
): boolean {
  const keys = getRecentKeys(current)
  if (isSentenceTerminator(keys.at(-1) ?? '')) return false
  if (keys.some((key) => CONTACT_VERBS.has(key)) && !keys.includes('me')) {
    return !hasObject || current.mood !== 'request'
  }
  if (hasObject || current.mood === 'question') return false
  const hasInfinitive = keys.some(
    (key, index) => /^(?:to|will|can|should)$|'ll$/.test(key) && keys[index + 1] !== 'be'
  )
  const rest = tokens.slice(verbIndex, verbIndex + MAX_SCAN_LENGTH)
  return hasInfinitive && !rest.some((token) => token.isRecipient)
}

/** False for a conditional or temporal clause, which a second clause follows: "if not, call me". */
function isEmbeddedQuestion(tokens: readonly BodyToken[], index: number): boolean {
  const key = getKey(tokens, index)
  if (key !== 'if') return key === 'whether' || WH_WORDS.has(key)
  const end = skipWhile(
    tokens,
    index,
    (nextKey) => nextKey !== ',' && !isSentenceTerminator(nextKey)
  )
  return getKey(tokens, end) !== ',' && !/^(?:so|not)$/.test(getKey(tokens, index + 1))
}

function startsQuestion(tokens: readonly BodyToken[], index: number): boolean {
  const key = splitClitic(getKey(tokens, index)).host
  return (
    /^(?:if|whether)$/.test(key) ||
    WH_WORDS.has(key) ||
    (AUXILIARIES.has(key) && (key !== "don't" || getKey(tokens, index + 1) === 'you')) ||
    (PREPOSITIONS.has(key) && WH_WORDS.has(getKey(tokens, index + 1)))
  )
}

function getRecentKeys(segment: Segment): string[] {
  return segment.tokens.slice(-MAX_SCAN_LENGTH).map((token) => token.key)
}
