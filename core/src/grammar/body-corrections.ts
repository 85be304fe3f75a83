import { matchCorrectionMarker } from './correction-marker.ts'
import { findCorrection, type Correction } from './correction-rules.ts'
import type { Utterance, Word } from './utterance.ts'

/** How many words the rules see on each side of a marker. A fixed count keeps the time linear. */
const CONTEXT_WORD_COUNT = 12

/** Returns the words of `body` with its self-corrections applied. */
export function applyBodyCorrections(body: Utterance): Word[] {
  const output: Word[] = []
  let index = 0
  while (index < body.words.length) {
    const marker = matchCorrectionMarker(body, index)
    if (!marker || marker.isInterjection) {
      const end = marker?.end ?? index + 1
      output.push(...body.words.slice(index, end))
      index = end
      continue
    }
    // The left context comes from `output`, so that a correction can be corrected again.
    const leftWords = output.splice(-CONTEXT_WORD_COUNT)
    const words = [...leftWords, ...body.words.slice(index, marker.end + CONTEXT_WORD_COUNT)]
    const offset = index - leftWords.length
    const markerEnd = marker.end - offset
    const correction = findCorrection(
      { ...body, words },
      { ...marker, start: leftWords.length, end: markerEnd }
    )
    output.push(...(correction ? applyCorrection(words, correction) : words.slice(0, markerEnd)))
    index = offset + (correction?.end ?? markerEnd)
  }
  return output
}

/** Returns the words up to the end of `correction`. */
function applyCorrection(words: Word[], { start, replacement }: Correction): Word[] {
  const separator = words[start]?.separator ?? ' '
  return [
    ...words.slice(0, start),
    ...replacement.map((word, index) => (index === 0 ? { ...word, separator } : word)),
  ]
}
