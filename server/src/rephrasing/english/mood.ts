import type { Mood } from '../segments.ts'
import { getKey, type BodyToken } from '../tokens.ts'
import type { ReportingFrame } from '../types.ts'
import {
  AUXILIARIES,
  POLAR_MARKERS,
  PREPOSITIONS,
  splitClitic,
  WH_WORDS,
} from './function-words.ts'
import { findInfinitiveMarker } from './requests.ts'

/** Classifies the speech act that starts at `index`. */
export function classifyMood(
  tokens: readonly BodyToken[],
  index: number,
  frame: ReportingFrame
): Mood {
  if (frame.introducer !== 'complementizer' && findInfinitiveMarker(tokens, index) !== null) {
    return 'request'
  }
  return frame.verbClass === 'ask' && startsQuestion(tokens, index) ? 'question' : 'statement'
}

function startsQuestion(tokens: readonly BodyToken[], index: number): boolean {
  const key = splitClitic(getKey(tokens, index)).host
  const nextKey = getKey(tokens, index + 1)
  if (key === "don't") return nextKey === 'you'
  return (
    POLAR_MARKERS.has(key) ||
    WH_WORDS.has(key) ||
    AUXILIARIES.has(key) ||
    (PREPOSITIONS.has(key) && WH_WORDS.has(nextKey))
  )
}
