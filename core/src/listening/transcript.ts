import {
  countWordDifferences,
  hasWordPrefix,
  splitWords,
  startsNewUtterance,
} from './utterance-comparison.ts'

/** A partial result that follows at least this much silence can be the start of a new utterance. */
const UTTERANCE_PAUSE_MS = 1_000

export interface Transcript {
  /** Finished text. */
  segments: string[]
  /** Text that the recogniser may still revise. */
  partial: string
  /** The index of the first segment that the current recognition produced. */
  recognitionStartIndex: number
}

export function createTranscript(text: string): Transcript {
  const segments = text.trim() === '' ? [] : [text.trim()]
  return { segments, partial: '', recognitionStartIndex: segments.length }
}

export function getTranscriptText({ segments, partial }: Transcript): string {
  return (partial === '' ? segments : [...segments, partial]).join(' ')
}

export function beginRecognitionText(transcript: Transcript): Transcript {
  return { ...transcript, recognitionStartIndex: transcript.segments.length }
}

export function commitPartial(transcript: Transcript): Transcript {
  if (transcript.partial === '') return transcript
  return { ...transcript, segments: [...transcript.segments, transcript.partial], partial: '' }
}

export function applyPartial(transcript: Transcript, text: string, silenceMs: number): Transcript {
  const words = removeCommittedPrefix(transcript, splitWords(text))
  if (words.length === 0) return transcript
  const isAfterPause = silenceMs >= UTTERANCE_PAUSE_MS
  const isNewUtterance = startsNewUtterance(splitWords(transcript.partial), words, isAfterPause)
  return { ...(isNewUtterance ? commitPartial(transcript) : transcript), partial: words.join(' ') }
}

export function applyFinal(transcript: Transcript, text: string): Transcript {
  if (isDuplicateFinal(transcript, splitWords(text))) return transcript
  // A final always follows silence, so the silence is no evidence of a new utterance.
  return commitPartial(applyPartial(transcript, text, 0))
}

/** iOS can deliver one final several times. A phrase that is really repeated has partials between. */
function isDuplicateFinal(transcript: Transcript, words: string[]): boolean {
  if (transcript.partial !== '') return false
  const segments = getRecognitionSegments(transcript)
  return [segments.at(-1) ?? '', segments.join(' ')]
    .map(splitWords)
    .some((committed) => committed.length === words.length && hasWordPrefix(words, committed))
}

/** iOS can deliver a result that repeats all of the recognition's finished text before the new words. */
function removeCommittedPrefix(transcript: Transcript, words: string[]): string[] {
  const committedWords = splitWords(getRecognitionSegments(transcript).join(' '))
  if (committedWords.length === 0 || words.length <= committedWords.length) return words
  if (!hasWordPrefix(words, committedWords)) return words

  const newWords = words.slice(committedWords.length)
  const partialWords = splitWords(transcript.partial)
  const isCumulative =
    countWordDifferences(newWords, partialWords) < countWordDifferences(words, partialWords)
  return isCumulative ? newWords : words
}

function getRecognitionSegments({ segments, recognitionStartIndex }: Transcript): string[] {
  return segments.slice(recognitionStartIndex)
}
