import { hasReportingFrame, markRecipientPronouns } from '../coreference.ts'
import { splitSegments, type Segment } from '../segments.ts'
import { getKey, tokenizeBody, type BodyToken } from '../tokens.ts'
import type { LanguageRephraser, RephraseInput } from '../types.ts'
import { convertVerbs } from './agreement.ts'
import { listMentions } from './mentions.ts'
import { getRecipientGender } from './people.ts'
import { addressesRecipient, convertPronouns, describePronoun } from './pronouns.ts'
import { convertQuestion } from './questions.ts'
import { convertRequest } from './requests.ts'
import { classifyMood, matchBoundary } from './speech-acts.ts'

export const englishRephraser: LanguageRephraser = { hasCandidatePronoun, convertBody }

function hasCandidatePronoun(tokens: readonly BodyToken[]): boolean {
  const hasSingularPronoun = tokens.some(
    (_token, index) => (describePronoun(tokens, index)?.gender ?? 'plural') !== 'plural'
  )
  return hasSingularPronoun && !addressesRecipient(tokens)
}

function convertBody(
  tokens: readonly BodyToken[],
  { body, contactQuery }: RephraseInput
): Segment[] {
  if (body.verbClass === 'remind' && getKey(tokens, 0) === 'about') {
    tokens = [...tokenizeBody('a reminder'), ...tokens]
  }
  const mood =
    body.introducer === 'complementizer' && body.verbClass !== 'ask'
      ? 'statement'
      : classifyMood(tokens, 0, body.verbClass)
  const isReported = hasReportingFrame(body) || mood !== 'statement'
  const isDirect = addressesRecipient(tokens)
  const markedTokens = markRecipientPronouns(tokens, isDirect ? [] : listMentions(tokens, mood), {
    recipientGender: getRecipientGender(contactQuery),
    isReported,
  })
  const canSplit = !isDirect && (isReported || markedTokens.some((token) => token.isRecipient))
  return splitSegments(markedTokens, mood, canSplit ? matchBoundary : () => null).map(
    (segment) => ({
      ...segment,
      tokens: convertPronouns(convertVerbs(convertMood(segment))),
    })
  )
}

function convertMood({ mood, tokens }: Segment): BodyToken[] {
  if (mood === 'question') return convertQuestion(tokens)
  return mood === 'request' ? convertRequest(tokens) : tokens
}
