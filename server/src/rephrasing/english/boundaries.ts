import { getRecentKeys, type Segment, type SegmentBoundary } from '../segments.ts'
import {
  createPunctuation,
  createWordSet,
  getKey,
  isSentenceStart,
  isSentenceTerminator,
  MAX_SCAN_LENGTH,
  skipWhile,
  type BodyToken,
} from '../tokens.ts'
import { findFiniteVerb, startsDefiniteSubject } from './clause-structure.ts'
import { COORDINATORS, WH_WORDS } from './function-words.ts'
import { hasTag } from './lexicon.ts'
import { classifyMood } from './mood.ts'
import { describePronoun } from './pronouns.ts'
import { findInfinitiveMarker } from './requests.ts'

const CONNECTORS = createWordSet(', and or also then oh plus but please')
const REPORTING_VERBS = createWordSet('ask tell remind let')
/** After one of these, "and that" continues a nested report. */
const NESTED_REPORT_MARKERS = createWordSet('that said says')
/** After one of these, "and ask" continues the same action: "call the shop and ask if it's open". */
const CONTACT_VERBS = createWordSet('call phone ring text email message contact go stop visit talk')
const INFINITIVE_GOVERNORS = createWordSet("to will can should i'll we'll")
/** Nouns that follow "to" with no determiner and are also verbs. */
const BARE_DESTINATIONS = createWordSet('work school bed')

/** Matches the start of a further speech act: "and ask if…", "and that…", "and not to…". */
export function matchBoundary(
  tokens: readonly BodyToken[],
  index: number,
  current: Segment
): SegmentBoundary | null {
  const contentIndex = skipWhile(tokens, index, (key) => CONNECTORS.has(key))
  if (isReportingVerb(tokens, contentIndex)) {
    return matchReportingVerb(tokens, contentIndex, current)
  }

  const conjunction = tokens.slice(index, contentIndex)
  if (!current.isIntroduced || !conjunction.some(({ key }) => COORDINATORS.has(key))) return null
  if (current.mood === 'question') {
    return isEmbeddedQuestion(tokens, contentIndex)
      ? { mood: 'question', conjunction, contentIndex }
      : null
  }
  if (isFurtherStatement(tokens, contentIndex, current)) {
    return { mood: 'statement', conjunction, contentIndex: contentIndex + 1 }
  }
  return isFurtherRequest(tokens, contentIndex, current)
    ? { mood: 'request', conjunction, contentIndex }
    : null
}

/** True for "ask", "tell", "remind" or "let" after a connector or at the start of a later sentence. */
export function isReportingVerb(tokens: readonly BodyToken[], index: number): boolean {
  return (
    index > 0 &&
    REPORTING_VERBS.has(getKey(tokens, index)) &&
    (CONNECTORS.has(getKey(tokens, index - 1)) || isSentenceStart(tokens, index))
  )
}

function matchReportingVerb(
  tokens: readonly BodyToken[],
  verbIndex: number,
  current: Segment
): SegmentBoundary | null {
  const verb = getKey(tokens, verbIndex)
  const hasObject =
    tokens[verbIndex + 1]?.isRecipient === true &&
    describePronoun(tokens, verbIndex + 1)?.role === 'object'
  let contentIndex = verbIndex + (hasObject ? 2 : 1)
  if (verb === 'let') {
    if (getKey(tokens, contentIndex) !== 'know') return null
    contentIndex += 1
  }
  const verbClass = verb === 'ask' ? 'ask' : 'tell'
  const mood = classifyMood(tokens, contentIndex, { verbClass, introducer: 'none' })
  if (!hasObject && mood !== 'question') return null
  if (continuesAction(tokens, verbIndex, current, hasObject)) return null
  if (mood === 'statement') {
    if (getKey(tokens, contentIndex) === 'that') contentIndex += 1
    if (findFiniteVerb(tokens, contentIndex) === null) return null
  }
  return {
    mood,
    conjunction: endsInCondition(current) ? [createPunctuation(',')] : null,
    contentIndex,
  }
}

/** In "if he is, tell him to call" the new speech act completes the sentence before it. */
function endsInCondition(segment: Segment): boolean {
  const keys = getRecentKeys(segment)
  const isConditionalSentence =
    !segment.isIntroduced && keys[0] === 'if' && !isSentenceTerminator(keys.at(-1) ?? '')
  return isConditionalSentence || keys.at(-2) === 'if'
}

/** True when the verb at `verbIndex` belongs to the message: "I'll call and ask if it's open". */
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
    (key, index) => INFINITIVE_GOVERNORS.has(key) && keys[index + 1] !== 'be'
  )
  const rest = tokens.slice(verbIndex, verbIndex + MAX_SCAN_LENGTH)
  return hasInfinitive && !rest.some((token) => token.isRecipient)
}

/** False for a conditional clause, which a second clause follows: "if not, call me". */
function isEmbeddedQuestion(tokens: readonly BodyToken[], index: number): boolean {
  const opener = getKey(tokens, index)
  if (opener !== 'if') return opener === 'whether' || WH_WORDS.has(opener)
  const end = skipWhile(tokens, index, (key) => key !== ',' && !isSentenceTerminator(key))
  return getKey(tokens, end) !== ',' && !['so', 'not'].includes(getKey(tokens, index + 1))
}

function isFurtherStatement(
  tokens: readonly BodyToken[],
  index: number,
  current: Segment
): boolean {
  return (
    getKey(tokens, index) === 'that' &&
    startsDefiniteSubject(tokens, index + 1) &&
    !getRecentKeys(current).some((key) => NESTED_REPORT_MARKERS.has(key))
  )
}

function isFurtherRequest(tokens: readonly BodyToken[], index: number, current: Segment): boolean {
  const markerIndex = findInfinitiveMarker(tokens, index)
  if (markerIndex === null) return false
  const verb = getKey(tokens, markerIndex + 1)
  if (!hasTag(verb, 'VB') || BARE_DESTINATIONS.has(verb)) return false
  // In "I want to eat and to sleep" the second "to" is coordinated with the first.
  return current.mood === 'request' || !getRecentKeys(current).includes('to')
}
