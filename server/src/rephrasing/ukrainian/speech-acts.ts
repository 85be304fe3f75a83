import type { MessageBody } from '@sayso/core/grammar'
import type { Mood, Segment, SegmentBoundary } from '../segments.ts'
import {
  createWordSet,
  getKey,
  isSentenceStart,
  MAX_SCAN_LENGTH,
  skipWhile,
  type BodyToken,
} from '../tokens.ts'
import { splitClauses } from './clauses.ts'
import {
  isInvariableWord,
  isPreposition,
  isRequestMarker,
  JUSSIVE_MARKERS,
  PURPOSE_MARKERS,
  QUESTION_WORDS,
} from './function-words.ts'
import { createNounMention } from './noun-mentions.ts'

const CONNECTORS = createWordSet(', і й та а але ще також заодно потім тому тож то')
const ASK_VERBS = createWordSet('спитай запитай спитайте запитайте спроси дізнайся уточни попроси')
const TELL_VERBS = createWordSet('скажи скажіть передай передайте нагадай нагадайте напиши додай')
/** With one of these an infinitive states or asks something: "їхати треба", "купити хліб чи ні". */
const PREDICATIVES = createWordSet(`
  треба потрібно можна варто слід пора нема немає нічого ніде пізно рано далеко довго важко чи ?
`)
/** A reassurance is meant for the recipient even when another person was just mentioned. */
const REASSURANCES = createWordSet('хвилюється переживає турбується нервує чекає')

export function getReportingClass(key: string): 'ask' | 'tell' | null {
  if (ASK_VERBS.has(key)) return 'ask'
  return TELL_VERBS.has(key) ? 'tell' : null
}

/** Classifies the speech act that starts at `index` and follows a verb of `verbClass`. */
export function classifyMood(
  tokens: readonly BodyToken[],
  index: number,
  verbClass: MessageBody['verbClass']
): Mood {
  const key = getKey(tokens, index)
  const questionKey = isPreposition(key) ? getKey(tokens, index + 1) : key
  if (key === 'чи' || (verbClass === 'ask' && QUESTION_WORDS.has(questionKey))) return 'question'
  return startsRequest(tokens.slice(index, index + MAX_SCAN_LENGTH)) ? 'request' : 'statement'
}

/** Matches the start of a further speech act: "і спитай чи…", "і що…", "хай…". */
export function matchBoundary(
  tokens: readonly BodyToken[],
  index: number,
  current: Segment
): SegmentBoundary | null {
  const nextIndex = skipWhile(tokens, index, (key) => CONNECTORS.has(key))
  const key = getKey(tokens, nextIndex)
  const startsSentence = isSentenceStart(tokens, index)
  if (getReportingClass(key) && (nextIndex > index || startsSentence)) {
    return matchReportingVerb(tokens, nextIndex, current)
  }

  const connectors = tokens.slice(index, nextIndex)
  const isCoordinated = connectors.some((token) => /^(?:і|й|та|а|але)$/.test(token.key))
  const conjunction = startsSentence ? null : connectors
  if (key === 'що' && isCoordinated && current.mood !== 'question' && current.isIntroduced) {
    const isNested = hasRecentKey(current, (recentKey) => QUESTION_WORDS.has(recentKey))
    return isNested || startsSentence
      ? null
      : { mood: 'statement', conjunction, contentIndex: nextIndex + 1 }
  }
  if (!isRequestMarker(key) || classifyMood(tokens, nextIndex, 'tell') !== 'request') return null
  const isRequest = JUSSIVE_MARKERS.has(key)
    ? current.mood === 'request' || !followsPerson(tokens, nextIndex)
    : isCoordinated && (current.mood === 'request' || !hasRecentKey(current, isRequestMarker))
  return isRequest ? { mood: 'request', conjunction, contentIndex: nextIndex } : null
}

function matchReportingVerb(
  tokens: readonly BodyToken[],
  verbIndex: number,
  current: Segment
): SegmentBoundary | null {
  const contentIndex = skipWhile(
    tokens,
    verbIndex + 1,
    (key, index) =>
      key === ',' ||
      (/^[ув]$/.test(key) && tokens[index + 1]?.isRecipient === true) ||
      (tokens[index]?.isRecipient === true && !/^в[іо]н/.test(key))
  )
  const verbClass = getReportingClass(getKey(tokens, verbIndex)) ?? 'tell'
  // After an imperative of the message's own, "і спитай" is addressed to the recipient too.
  const recentClauses = splitClauses(current.tokens.slice(-MAX_SCAN_LENGTH))
  if (recentClauses.some((clause) => clause.verb?.form === 'imperative')) return null
  const mood = classifyMood(tokens, contentIndex, verbClass)
  if (mood !== 'statement') return { mood, conjunction: null, contentIndex }
  const hasComplementizer = /^[щш]о$/.test(getKey(tokens, contentIndex))
  return hasComplementizer ? { mood, conjunction: null, contentIndex: contentIndex + 1 } : null
}

function startsRequest(tokens: readonly BodyToken[]): boolean {
  const opener = getKey(tokens, 0)
  const clauses = splitClauses(tokens)
  const forms = clauses.flatMap((clause) => clause.verb?.form ?? [])
  if (JUSSIVE_MARKERS.has(opener)) return forms.some((form) => form.startsWith('third'))
  if (PURPOSE_MARKERS.has(opener))
    return forms[0] !== 'infinitive' && forms.slice(0, 2).some((form) => form.startsWith('past'))

  const [first] = clauses
  const verbIndex = skipWhile(tokens, 0, (key) => isInvariableWord(key) || key === ',')
  if (first?.verb?.index !== verbIndex || first.verb.form !== 'infinitive') return false
  return !tokens
    .slice(0, first.end + 1)
    .some(
      ({ key }, index) =>
        PREDICATIVES.has(key) &&
        getKey(tokens, index + 1) !== 'не' &&
        getKey(tokens, verbIndex - 1) !== 'не'
    )
}

/** In "Тарас спить, хай відпочиває" the omitted subject is the person just mentioned. */
function followsPerson(tokens: readonly BodyToken[], markerIndex: number): boolean {
  if (getKey(tokens, markerIndex + 1) === 'не' && REASSURANCES.has(getKey(tokens, markerIndex + 2)))
    return false
  const start = Math.max(0, markerIndex - MAX_SCAN_LENGTH)
  return tokens
    .slice(start, markerIndex)
    .some((_token, offset) => createNounMention(tokens, start + offset)?.isAnimate)
}

function hasRecentKey(segment: Segment, predicate: (key: string) => boolean): boolean {
  return segment.tokens.slice(-MAX_SCAN_LENGTH).some((token) => predicate(token.key))
}
