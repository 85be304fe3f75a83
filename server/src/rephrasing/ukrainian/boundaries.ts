import { getRecentKeys, type Segment, type SegmentBoundary } from '../segments.ts'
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
  COORDINATORS,
  isInvariableWord,
  isRequestMarker,
  JUSSIVE_MARKERS,
  QUESTION_WORDS,
} from './function-words.ts'
import { classifyMood } from './mood.ts'
import { createNounMention } from './noun-mentions.ts'

const CONNECTORS = createWordSet(', і й та а але ще також заодно потім тому тож то')
const ASK_VERBS = createWordSet('спитай запитай спитайте запитайте спроси дізнайся уточни попроси')
const TELL_VERBS = createWordSet('скажи скажіть передай передайте нагадай нагадайте напиши додай')
const COMPLEMENTIZERS = createWordSet('що шо')
/** Negated, these reassure the recipient even when another person was just mentioned. */
const WORRY_VERBS = createWordSet('хвилюється переживає турбується нервує чекає')
const PERSONAL_REFLEXIVE_VERB = /^(?:спус|підніма|збира|[во]дяг|повер|подив|готу|прокида)/

/** Matches the start of a further speech act: "і спитай чи…", "і що…", "хай…". */
export function matchBoundary(
  tokens: readonly BodyToken[],
  index: number,
  current: Segment
): SegmentBoundary | null {
  const contentIndex = skipWhile(tokens, index, (key) => CONNECTORS.has(key))
  const opener = getKey(tokens, contentIndex)
  const startsSentence = isSentenceStart(tokens, index)
  if (isReportingVerb(opener) && (contentIndex > index || startsSentence)) {
    return matchReportingVerb(tokens, contentIndex, current)
  }

  const conjunction = startsSentence ? null : tokens.slice(index, contentIndex)
  const isCoordinated = conjunction?.some(({ key }) => COORDINATORS.has(key)) ?? false
  if (COMPLEMENTIZERS.has(opener) && isCoordinated && isFurtherStatement(current)) {
    return { mood: 'statement', conjunction, contentIndex: contentIndex + 1 }
  }
  // Without a coordinator, "щоб" starts a purpose clause.
  const canStartRequest = JUSSIVE_MARKERS.has(opener) || (isRequestMarker(opener) && isCoordinated)
  return canStartRequest && isFurtherRequest(tokens, contentIndex, current)
    ? { mood: 'request', conjunction, contentIndex }
    : null
}

export function isReportingVerb(key: string): boolean {
  return ASK_VERBS.has(key) || TELL_VERBS.has(key)
}

function matchReportingVerb(
  tokens: readonly BodyToken[],
  verbIndex: number,
  current: Segment
): SegmentBoundary | null {
  // After an imperative of the message's own, "і спитай" is addressed to the recipient too.
  const recentClauses = splitClauses(current.tokens.slice(-MAX_SCAN_LENGTH))
  if (recentClauses.some((clause) => clause.verb?.form === 'imperative')) return null

  const objectIndex = verbIndex + (['у', 'в'].includes(getKey(tokens, verbIndex + 1)) ? 2 : 1)
  const objectEnd = tokens[objectIndex]?.isRecipient ? objectIndex + 1 : verbIndex + 1
  const contentIndex = skipWhile(tokens, objectEnd, (key) => key === ',')
  const verbClass = ASK_VERBS.has(getKey(tokens, verbIndex)) ? 'ask' : 'tell'
  const mood = classifyMood(tokens, contentIndex, { verbClass, introducer: 'none' })
  if (mood !== 'statement') return { mood, conjunction: null, contentIndex }
  const hasComplementizer = COMPLEMENTIZERS.has(getKey(tokens, contentIndex))
  return hasComplementizer ? { mood, conjunction: null, contentIndex: contentIndex + 1 } : null
}

/** False when "і що" asks a question or continues a nested clause. */
function isFurtherStatement(current: Segment): boolean {
  return current.isIntroduced && !getRecentKeys(current).some((key) => QUESTION_WORDS.has(key))
}

function isFurtherRequest(
  tokens: readonly BodyToken[],
  markerIndex: number,
  current: Segment
): boolean {
  const mood = classifyMood(tokens, markerIndex, { verbClass: 'tell', introducer: 'none' })
  if (mood !== 'request') return false
  if (JUSSIVE_MARKERS.has(getKey(tokens, markerIndex))) {
    return (
      JUSSIVE_MARKERS.has(getKey(current.tokens, 0)) || !hasThirdPartySubject(tokens, markerIndex)
    )
  }
  return current.mood === 'request' || !getRecentKeys(current).some(isRequestMarker)
}

/** In "Тарас спить, хай відпочиває" the omitted subject is the person just mentioned. */
function hasThirdPartySubject(tokens: readonly BodyToken[], markerIndex: number): boolean {
  const isReassurance =
    getKey(tokens, markerIndex + 1) === 'не' && WORRY_VERBS.has(getKey(tokens, markerIndex + 2))
  if (isReassurance || tokens[markerIndex + 1]?.isRecipient) return false
  // Most reflexive verbs can be said of a thing too: "файл великий хай качається".
  const verb = getKey(tokens, skipWhile(tokens, markerIndex + 1, isInvariableWord))
  const canDescribeThing = verb.endsWith('ться') && !PERSONAL_REFLEXIVE_VERB.test(verb)
  const start = Math.max(0, markerIndex - MAX_SCAN_LENGTH)
  return tokens.slice(start, markerIndex).some((_token, offset) => {
    const noun = createNounMention(tokens, start + offset)
    return noun !== null && (noun.isSalient || canDescribeThing)
  })
}
