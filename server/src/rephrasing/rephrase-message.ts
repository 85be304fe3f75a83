import type { Language } from '@sayso/core/command'
import { markRecipientPronouns } from './coreference.ts'
import { englishRules } from './english/index.ts'
import { joinSegments, splitSegments, type Segment } from './segments.ts'
import { getKey, renderTokens, tokenizeBody, type BodyToken } from './tokens.ts'
import type { LanguageRules, RephraseInput } from './types.ts'
import { ukrainianRules } from './ukrainian/index.ts'

const RULES: Record<Language, LanguageRules> = { en: englishRules, uk: ukrainianRules }

/**
 * Converts a reported message body to direct speech: "if he's home" becomes "Are you home?".
 * Direct speech keeps its words; it only gains an initial capital, and a question mark after "ask".
 */
export function rephraseMessage(input: RephraseInput): string {
  return renderTokens(joinSegments(convertBody(tokenizeBody(input.body.correctedText), input)))
}

/** True when the built-in rules change a word of the body, or leave a pronoun that is unclear. */
export function isReportedSpeech(input: RephraseInput): boolean {
  if (input.body.introducer === 'quotation') return false
  const rules = RULES[input.language]
  const tokens = tokenizeBody(input.body.correctedText)
  const hasSingularPronoun = tokens.some((_token, index) => {
    const pronoun = rules.describePronoun(tokens, index)
    return pronoun !== null && pronoun.gender !== 'plural'
  })
  if (hasSingularPronoun && !rules.addressesRecipient(tokens)) return true
  return joinWordKeys(joinSegments(convertBody(tokens, input))) !== joinWordKeys(tokens)
}

function convertBody(bodyTokens: BodyToken[], input: RephraseInput): Segment[] {
  if (input.body.introducer === 'quotation') {
    return [{ mood: 'statement', tokens: bodyTokens, conjunction: null, isIntroduced: true }]
  }
  const rules = RULES[input.language]
  const { verbClass, introducer } = input.body
  const tokens = addTopicFrame(bodyTokens, input)
  const recipient = rules.describeRecipient(input)
  const mood = rules.classifyMood(tokens, 0, input.body)
  const isDirect = rules.addressesRecipient(tokens)
  // "Tell Anna she won" is reported by its wording; "Text Anna she won" may be dictated verbatim.
  const isReported = verbClass !== 'send' || introducer === 'complementizer' || mood !== 'statement'

  const mentions = isDirect ? [] : rules.listMentions(tokens, mood)
  const markedTokens = markRecipientPronouns(tokens, mentions, {
    recipientGender: recipient.gender,
    isReported,
    subject: mood === 'request' ? 'recipient' : 'unknown',
  })
  const hasSpeechActs = !isDirect && (isReported || markedTokens.some((token) => token.isRecipient))
  const segments = splitSegments(
    markedTokens,
    mood,
    hasSpeechActs ? rules.matchBoundary : () => null
  )
  return segments.map((segment) => ({
    ...segment,
    tokens: rules.convertSegment(segment, recipient),
  }))
}

function addTopicFrame(tokens: BodyToken[], { body, language }: RephraseInput): BodyToken[] {
  const topic = RULES[language].topicFrames.find(
    ({ verbClass, preposition }) =>
      verbClass === body.verbClass && preposition === getKey(tokens, 0)
  )
  if (!topic || body.introducer !== 'none') return tokens
  return [...tokenizeBody(topic.frame), ...tokens.slice(1)]
}

function joinWordKeys(tokens: readonly BodyToken[]): string {
  return tokens
    .filter((token) => token.kind === 'word')
    .map((token) => token.key)
    .join(' ')
}
