import type { Segment } from '../segments.ts'
import type { BodyToken } from '../tokens.ts'
import type { LanguageRules } from '../types.ts'
import { convertVerbs } from './agreement.ts'
import { matchBoundary } from './boundaries.ts'
import { listMentions } from './mentions.ts'
import { classifyMood } from './mood.ts'
import { describeRecipient } from './people.ts'
import { addressesRecipient, convertPronouns, describePronoun } from './pronouns.ts'
import { convertQuestion } from './questions.ts'
import { convertRequest } from './requests.ts'

export const englishRules: LanguageRules = {
  topicFrames: [
    { verbClass: 'remind', preposition: 'about', frame: 'a reminder about' },
    { verbClass: 'ask', preposition: 'about', frame: 'what about' },
    { verbClass: 'ask', preposition: 'for', frame: 'can I have' },
  ],
  describeRecipient,
  describePronoun,
  addressesRecipient,
  classifyMood,
  listMentions,
  matchBoundary,
  convertSegment,
}

function convertSegment(segment: Segment): BodyToken[] {
  return convertPronouns(convertVerbs(convertWordOrder(segment)))
}

function convertWordOrder({ mood, tokens }: Segment): BodyToken[] {
  if (mood === 'question') return convertQuestion(tokens)
  return mood === 'request' ? convertRequest(tokens) : tokens
}
