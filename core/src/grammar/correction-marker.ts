import type { Utterance } from './utterance.ts'

/** A run of words [`start`, `end`) such as "oh no, wait". */
export interface CorrectionMarker {
  start: number
  end: number
  /** False when the words are also common in ordinary speech: "no", "sorry". */
  isStrong: boolean
  /** True for "wait" or "oh" with no other marker. */
  isInterjection: boolean
}

export function matchCorrectionMarker(
  { words, lexicon }: Utterance,
  start: number
): CorrectionMarker | null {
  let end = start
  let isStrong = false
  let isInterjection = true
  for (;;) {
    const phrase = lexicon.correctionMarkers.match(words, end)
    if (!phrase || phrase.value === 'exempt')
      return end > start ? { start, end, isStrong, isInterjection } : null
    isStrong ||= phrase.value === 'strong'
    isInterjection &&= phrase.value === 'interjection'
    end = phrase.end
  }
}
