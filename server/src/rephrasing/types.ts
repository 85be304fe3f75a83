import type { Language } from '@sayso/core/command'
import type { MessageBody } from '@sayso/core/grammar'
import type { Gender, Mention, PronounMention } from './coreference.ts'
import type { BoundaryMatcher, Mood, Segment } from './segments.ts'
import type { BodyToken } from './tokens.ts'

export interface RephraseInput {
  body: MessageBody
  contactQuery: string
  language: Language
}

/** The reporting verb of a speech act and the word that introduces it. */
export type ReportingFrame = Pick<MessageBody, 'verbClass' | 'introducer'>

export interface Recipient {
  /** Null when the name could be either. */
  gender: Gender | null
  /** True for several people, and for the formal Ukrainian "ви". */
  isPlural: boolean
}

/** The language-specific steps of rephrasing, in the order in which they run. */
export interface LanguageRules {
  /** A body that is only a topic ("remind Dad about the dentist") gets `frame` for `preposition`. */
  topicFrames: { verbClass: MessageBody['verbClass']; preposition: string; frame: string }[]
  describeRecipient(input: RephraseInput): Recipient
  describePronoun(
    tokens: readonly BodyToken[],
    index: number
  ): Pick<PronounMention, 'gender'> | null
  addressesRecipient(tokens: readonly BodyToken[]): boolean
  classifyMood(tokens: readonly BodyToken[], index: number, frame: ReportingFrame): Mood
  listMentions(tokens: readonly BodyToken[], firstMood: Mood): Mention[]
  matchBoundary: BoundaryMatcher
  convertSegment(segment: Segment, recipient: Recipient): BodyToken[]
}
