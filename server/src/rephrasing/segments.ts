import {
  capitalizeWord,
  createPunctuation,
  getKey,
  isSentenceStart,
  isSentenceTerminator,
  MAX_SCAN_LENGTH,
  type BodyToken,
} from './tokens.ts'

export type Mood = 'statement' | 'question' | 'request'

/** One speech act of a body. "I'm late and ask if she ate" has a statement and a question. */
export interface Segment {
  mood: Mood
  tokens: BodyToken[]
  /** The tokens that join it to the previous segment, or null when it starts a sentence. */
  conjunction: BodyToken[] | null
  /** False for a further sentence that no reporting word introduces. Its case is preserved. */
  isIntroduced: boolean
}

/** The reporting words between two segments, such as "and ask her". */
export interface SegmentBoundary extends Pick<Segment, 'mood' | 'conjunction'> {
  /** The index of the first token of the new segment. */
  contentIndex: number
}

export type BoundaryMatcher = (
  tokens: readonly BodyToken[],
  index: number,
  currentSegment: Segment
) => SegmentBoundary | null

/** Splits `tokens` at each sentence start and at each boundary that `matchBoundary` reports. */
export function splitSegments(
  tokens: readonly BodyToken[],
  firstMood: Mood,
  matchBoundary: BoundaryMatcher
): Segment[] {
  let current: Segment = { mood: firstMood, tokens: [], conjunction: null, isIntroduced: true }
  const segments = [current]
  let contentIndex = 0
  for (const [index, token] of tokens.entries()) {
    const boundary: SegmentBoundary | null =
      index > contentIndex ? matchBoundary(tokens, index, current) : null
    if (boundary) {
      const { mood, conjunction } = boundary
      current = { mood, tokens: [], conjunction, isIntroduced: true }
      segments.push(current)
      contentIndex = boundary.contentIndex
    } else if (index > contentIndex && token.kind === 'word' && isSentenceStart(tokens, index)) {
      current = { mood: 'statement', tokens: [], conjunction: null, isIntroduced: false }
      segments.push(current)
    }
    if (index >= contentIndex) current.tokens.push(token)
  }
  return segments
}

export function getRecentKeys(segment: Segment): string[] {
  return segment.tokens.slice(-MAX_SCAN_LENGTH).map((token) => token.key)
}

/** Concatenates `segments`, with a capital and a terminator for each sentence that rephrasing made. */
export function joinSegments(segments: readonly Segment[]): BodyToken[] {
  return segments.flatMap((segment, index) => {
    const next = segments[index + 1]
    const tokens = segment.conjunction
      ? [...segment.conjunction, ...segment.tokens]
      : capitalizeSegment(segment)
    if (next?.conjunction) return tokens
    if (segment.mood === 'question') return terminateSentence(tokens, '?')
    return next ? terminateSentence(tokens, '.') : tokens
  })
}

function capitalizeSegment({ tokens, isIntroduced }: Segment): BodyToken[] {
  const [first] = tokens
  if (!first || !isIntroduced) return tokens
  return tokens.with(0, { ...first, text: capitalizeWord(first.text) })
}

function terminateSentence(tokens: BodyToken[], terminator: '.' | '?'): BodyToken[] {
  const lastKey = getKey(tokens, tokens.length - 1)
  const replacesPeriod = terminator === '?' && lastKey === '.'
  if (lastKey === '' || (isSentenceTerminator(lastKey) && !replacesPeriod)) return tokens
  const endsInAbbreviation = /^[ap]\.m$/.test(getKey(tokens, tokens.length - 2))
  return [
    ...(replacesPeriod && !endsInAbbreviation ? tokens.slice(0, -1) : tokens),
    createPunctuation(terminator),
  ]
}
