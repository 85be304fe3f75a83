import type { Segment } from '../segments.ts'
import { getKey, type BodyToken } from '../tokens.ts'
import type { LanguageRules, Recipient } from '../types.ts'
import { convertPredicates, findRecipientClauses } from './agreement.ts'
import { matchBoundary } from './boundaries.ts'
import { splitClauses } from './clauses.ts'
import { JUSSIVE_MARKERS } from './function-words.ts'
import { listMentions } from './mentions.ts'
import { classifyMood } from './mood.ts'
import { describeRecipient } from './people.ts'
import { addressesRecipient, convertPronouns, describePronoun } from './pronouns.ts'
import { addRequestFrame, convertRequest, findImperativeClauses } from './requests.ts'

export const ukrainianRules: LanguageRules = {
  topicFrames: [
    { verbClass: 'remind', preposition: 'про', frame: 'нагадую про' },
    { verbClass: 'ask', preposition: 'про', frame: 'хочу спитати про' },
  ],
  describeRecipient,
  describePronoun,
  addressesRecipient,
  classifyMood,
  listMentions,
  matchBoundary,
  convertSegment,
}

function convertSegment({ mood, tokens }: Segment, recipient: Recipient): BodyToken[] {
  const { isPlural } = recipient
  if (mood === 'statement' && !tokens.some((token) => token.isRecipient)) return tokens
  const clauses = splitClauses(tokens)
  const recipientClauses = findRecipientClauses(tokens, clauses, mood)
  if (mood !== 'request') {
    return convertPronouns(convertPredicates(tokens, recipientClauses, isPlural), isPlural)
  }

  const imperativeClauses = findImperativeClauses(tokens, clauses, recipient)
  const imperativeClauseSet = new Set(imperativeClauses)
  const otherClauses = recipientClauses.filter((clause) => !imperativeClauseSet.has(clause))
  const agreedTokens = convertPredicates(tokens, otherClauses, isPlural)
  const request = convertRequest(agreedTokens, imperativeClauses, isPlural)
  if (request) return convertPronouns(request, isPlural)

  // "хай" takes no verb in the second person, so such a request stays as spoken.
  const hasRecipientSubject = imperativeClauses.length > 0 || clauses[0]?.subject === 'recipient'
  if (hasRecipientSubject && JUSSIVE_MARKERS.has(getKey(tokens, 0))) return tokens
  return convertPronouns(
    addRequestFrame(convertPredicates(agreedTokens, imperativeClauses, isPlural)),
    isPlural
  )
}
