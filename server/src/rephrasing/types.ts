import type { Language } from '@sayso/core/command'
import type { MessageBody } from '@sayso/core/grammar'
import type { Segment } from './segments.ts'
import type { BodyToken } from './tokens.ts'

export interface RephraseInput {
  body: MessageBody
  contactQuery: string
  language: Language
}

/** The language-specific part of rephrasing. */
export interface LanguageRephraser {
  /** True when `tokens` have a third-person pronoun and do not address the recipient directly. */
  hasCandidatePronoun(tokens: readonly BodyToken[]): boolean
  /** Returns the segments of `tokens` in direct speech. */
  convertBody(tokens: readonly BodyToken[], input: RephraseInput): Segment[]
}
