import { tokenize, type Token } from '@sayso/core/grammar'

/** A token of a message body. It has no source offsets, so steps can move or replace it. */
export interface BodyToken extends Pick<Token, 'text' | 'key' | 'kind'> {
  /** The white space before the token, with any typed line breaks. */
  leadingSpace: string
  /** False throughout a body in upper case or title case, where a capital marks nothing. */
  isCapitalized: boolean
  /** True for a third-person pronoun that refers to the recipient of the message. */
  isRecipient: boolean
}

/** The bound on every scan for context, which keeps rephrasing linear in the length of the body. */
export const MAX_SCAN_LENGTH = 24

const MAX_PHRASE_LENGTH = 8
const TITLE_ABBREVIATIONS = createWordSet('mr mrs ms dr prof st vs вул просп пров буд кв м ім')
const SENTENCE_TERMINATORS = createWordSet('. ! ? …')

/** Builds a set from whitespace-separated `words`. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/))
}

/** Tokenizes `text`. The period of a title such as "Dr." is part of that token's text. */
export function tokenizeBody(text: string): BodyToken[] {
  const tokens: BodyToken[] = []
  const hasLowerCaseWord = /(?:^| )\p{Ll}/u.test(text)
  let previousEnd = 0
  for (const { text: tokenText, key, kind, start, end } of tokenize(text)) {
    const leadingSpace = tokens.length === 0 ? ' ' : text.slice(previousEnd, start)
    const previous = tokens.at(-1)
    if (key === '.' && !leadingSpace && previous && TITLE_ABBREVIATIONS.has(previous.key)) {
      previous.text += '.'
    } else {
      const isCapitalized = hasLowerCaseWord && tokenText.charAt(0) !== key.charAt(0)
      tokens.push({
        text: tokenText,
        key,
        kind,
        leadingSpace,
        isCapitalized,
        isRecipient: false,
      })
    }
    previousEnd = end
  }
  return tokens
}

export function createPunctuation(mark: string): BodyToken {
  return {
    text: mark,
    key: mark,
    kind: 'punctuation',
    leadingSpace: '',
    isCapitalized: false,
    isRecipient: false,
  }
}

export function renderTokens(tokens: readonly BodyToken[]): string {
  return tokens
    .map((token, index) => (index > 0 ? token.leadingSpace + token.text : token.text))
    .join('')
}

/** Returns a copy of `token` with lower-case `key` as its text, in the letter case of `token`. */
export function replaceWord(token: BodyToken, key: string): BodyToken {
  if (token.text === token.key) return { ...token, key, text: key }
  const isUpperCase = token.text === token.text.toUpperCase()
  return { ...token, key, text: isUpperCase ? key.toUpperCase() : capitalizeWord(key) }
}

/** Capitalizes a lower-case word. Mixed-case words ("iPhone") and addresses are unchanged. */
export function capitalizeWord(word: string): string {
  return /^[\p{Ll}'-]+$/u.test(word) ? word.charAt(0).toUpperCase() + word.slice(1) : word
}

/** True for a capitalized word inside a sentence. */
export function hasNameCapital(tokens: readonly BodyToken[], index: number): boolean {
  return tokens[index]?.isCapitalized === true && !isSentenceStart(tokens, index)
}

export function isSentenceTerminator(key: string): boolean {
  return SENTENCE_TERMINATORS.has(key)
}

export function isSentenceStart(tokens: readonly BodyToken[], index: number): boolean {
  return index === 0 || isSentenceTerminator(getKey(tokens, index - 1))
}

/** Returns the key at `index`, or an empty string when `index` is out of range. */
export function getKey(tokens: readonly BodyToken[], index: number): string {
  return index < 0 ? '' : (tokens[index]?.key ?? '')
}

/** Returns the next few keys from `start`, each followed by a space, for matching a fixed phrase. */
export function getPhrase(tokens: readonly BodyToken[], start: number): string {
  return tokens
    .slice(Math.max(0, start), start + MAX_PHRASE_LENGTH)
    .map((token) => `${token.key} `)
    .join('')
}

/** Returns the first index from `start` whose key fails `isSkipped`, within `MAX_SCAN_LENGTH`. */
export function skipWhile(
  tokens: readonly BodyToken[],
  start: number,
  isSkipped: (key: string, index: number) => boolean
): number {
  const limit = Math.min(tokens.length, start + MAX_SCAN_LENGTH)
  let index = start
  while (index < limit && isSkipped(getKey(tokens, index), index)) index += 1
  return index
}
