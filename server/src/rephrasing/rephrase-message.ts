import type { Language } from '@sayso/core/command'
import { englishRephraser } from './english/index.ts'
import { joinSegments, type Segment } from './segments.ts'
import { renderTokens, tokenizeBody, type BodyToken } from './tokens.ts'
import type { LanguageRephraser, RephraseInput } from './types.ts'

const REPHRASERS: Record<Language, LanguageRephraser> = {
  en: englishRephraser,
  uk: englishRephraser,
}

/**
 * Converts a reported message body to direct speech: "if he's home" becomes "Are you home?".
 * Direct speech keeps its words; it only gains an initial capital, and a question mark after "ask".
 */
export function rephraseMessage(input: RephraseInput): string {
  return renderTokens(rephraseTokens(tokenizeBody(input.body.correctedText), input))
}

/** True when the built-in rules change a word of the body, or leave a pronoun that is unclear. */
export function isReportedSpeech(input: RephraseInput): boolean {
  const tokens = tokenizeBody(input.body.correctedText)
  if (isQuotation(input)) return false
  return (
    REPHRASERS[input.language].hasCandidatePronoun(tokens) ||
    joinWordKeys(rephraseTokens(tokens, input)) !== joinWordKeys(tokens)
  )
}

function rephraseTokens(tokens: BodyToken[], input: RephraseInput): BodyToken[] {
  const segments: Segment[] = isQuotation(input)
    ? [{ mood: 'statement', tokens, conjunction: null, isIntroduced: true }]
    : REPHRASERS[input.language].convertBody(tokens, input)
  return joinSegments(segments)
}

function isQuotation({ body }: RephraseInput): boolean {
  return (body.introducer as string) === 'quotation'
}

function joinWordKeys(tokens: readonly BodyToken[]): string {
  return tokens
    .filter((token) => token.kind === 'word')
    .map((token) => token.key)
    .join(' ')
}
