import type { Features } from './lexicon/types.ts'
import {
  hasPauseBefore,
  isPhrasedAsQuestion,
  listIndexes,
  type Span,
  type Utterance,
  type Word,
} from './utterance.ts'
import { isPersonWord, isPredicateStart } from './word-classes.ts'

const CLOSING_QUOTES: Record<string, string> = { '"': '"', "'": "'", '“': '”', '„': '“', '«': '»' }

/**
 * Returns the words of `body` without the full stops that a recogniser adds at a pause inside a
 * sentence: "I'm. Running late" becomes "I'm running late".
 */
export function removeFalseStops(body: Utterance): Word[] {
  const { words, lexicon } = body
  return words.map((word, index) => {
    const previousText = words[index - 1]?.text ?? ''
    // A capital letter is a label, as in "gate A. Hurry".
    const isFalseStop =
      word.separator === '. ' &&
      lexicon.nonFinalWords.has(words, index - 1) &&
      !/^\p{Lu}+$/u.test(previousText)
    if (!isFalseStop) return word
    const lowerCaseWord = { ...word, text: word.text.toLowerCase(), separator: ' ' }
    const keepsCapital =
      !/^\p{Lu}[\p{Ll}']*$/u.test(word.text) ||
      /^I(?:'|$)/.test(word.text) ||
      isPersonWord({ ...body, words: [lowerCaseWord] }, 0)
    return keepsCapital ? { ...word, separator: ' ' } : lowerCaseWord
  })
}

/** True when the final "?" ends the command, not the body: "Can you tell Bill I left?". */
export function hasCommandQuestionMark(
  utterance: Utterance,
  { start, end }: Span,
  { verbClass, introducer }: Features
): boolean {
  const { text, words, lexicon } = utterance
  if (!text.endsWith('?') || !isPhrasedAsQuestion(utterance)) return false
  if (verbClass === 'ask' || introducer === 'quotation') return false

  const indexes = listIndexes(start, end)
  const mayBeQuestion =
    lexicon.questionWords.has(words, start) ||
    indexes.some(
      (index) =>
        (index > start && hasPauseBefore(utterance, index)) ||
        (lexicon.auxiliaries.has(words, index) &&
          (index === start || lexicon.subjects.has(words, index + 1)))
    )
  if (mayBeQuestion) return false
  // Direct speech can ask without question wording: "pizza tonight?", "you home?".
  const isReported = verbClass !== undefined || introducer === 'complementizer'
  const isStatement =
    lexicon.sentenceOpeners.has(words, start) ||
    indexes.some((index) => isPredicateStart(utterance, index))
  return isReported || (isStatement && !lexicon.addresseePronouns.has(words, start))
}

/** Removes the quotes around the whole of `text`. Recognisers often omit the closing one. */
export function removeEnclosingQuotes(text: string): string {
  const closingQuote = CLOSING_QUOTES[text.charAt(0)]
  if (!closingQuote) return text
  const content = text.slice(1)
  const closingIndex = content.replace(/'(?=\p{L})/gu, ' ').indexOf(closingQuote)
  if (closingIndex < 0) return content
  const isEnclosed = closingIndex > 0 && /^[.!?]?$/.test(content.slice(closingIndex + 1))
  return isEnclosed ? content.slice(0, closingIndex) : text
}
