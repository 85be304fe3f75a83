import type { Language } from '@sayso/core/command'
import type { MessageBody } from '../../../core/src/grammar/types.ts'

export interface RephraseInput {
  body: MessageBody
  contactQuery: string
  language: Language
}

const FINAL_OBJECT_PRONOUN = /\b(?:her|him)(?=[.!?]*$)/i

/** Converts a reported message body to direct speech: "I love her" becomes "I love you". */
export function rephraseMessage(input: RephraseInput): string {
  return input.body.correctedText.replace(FINAL_OBJECT_PRONOUN, 'you')
}

/** True when the body may contain reported speech. */
export function isReportedSpeech(input: RephraseInput): boolean {
  return FINAL_OBJECT_PRONOUN.test(input.body.correctedText)
}
