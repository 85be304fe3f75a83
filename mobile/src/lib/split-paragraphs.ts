import { getTranscriptText, type Transcript } from '@sayso/core/listening'

/** 200 to 400 characters up to a sentence end, else up to the next space, else the remainder. */
const PARAGRAPH_PATTERN = /[^]{200,400}?[.!?] |[^]{400}\S* |[^]+/g

export interface Paragraph {
  finishedText: string
  partialText: string
}

/** Splits a transcript so that a new word changes, and lays out again, only the last paragraph. */
export function splitParagraphs(transcript: Transcript): Paragraph[] {
  const text = getTranscriptText(transcript)
  const partialStartIndex = text.length - transcript.partial.length
  return Array.from(text.matchAll(PARAGRAPH_PATTERN), ({ 0: paragraph, index }) => {
    const finishedLength = Math.max(partialStartIndex - index, 0)
    return {
      finishedText: paragraph.slice(0, finishedLength),
      partialText: paragraph.slice(finishedLength),
    }
  })
}
