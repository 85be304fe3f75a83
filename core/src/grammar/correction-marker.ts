import type { Utterance } from './utterance.ts'

/** A run of words [`start`, `end`) such as "oh no, wait". */
export interface CorrectionMarker {
  start: number
  end: number
  /** False when the words are also common in ordinary speech: "no", "sorry". */
  isStrong: boolean
}

export function matchCorrectionMarker(
  { words, lexicon }: Utterance,
  start: number
): CorrectionMarker | null {
  let end = start
  let isStrong = false
  for (;;) {
    const phrase = lexicon.correctionMarkers.match(words, end)
    if (!phrase || phrase.value === 'exempt') return end > start ? { start, end, isStrong } : null
    isStrong ||= phrase.value === 'strong'
    end = phrase.end
  }
}
