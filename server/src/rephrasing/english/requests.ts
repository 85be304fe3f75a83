import { getKey, tokenizeBody, type BodyToken } from '../tokens.ts'
import { findInfinitiveMarker } from './speech-acts.ts'

/** Converts an infinitive to an imperative: "not to wait" and "to not wait" become "don't wait". */
export function convertRequest(tokens: BodyToken[]): BodyToken[] {
  const markerIndex = findInfinitiveMarker(tokens, 0)
  if (markerIndex === null) return tokens
  const imperative = tokens.toSpliced(markerIndex, 1)
  const negationIndex = /^(?:please|kindly|also|just)$/.test(getKey(imperative, 0)) ? 1 : 0
  if (getKey(imperative, negationIndex) !== 'not') return imperative
  return imperative.toSpliced(negationIndex, 1, ...tokenizeBody("don't"))
}
