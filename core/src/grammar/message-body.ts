import { applyBodyCorrections } from './body-corrections.ts'
import type { Features } from './lexicon/types.ts'
import type { MessageBody } from './types.ts'
import { joinWords, type Utterance } from './utterance.ts'

const CLOSING_QUOTES: Record<string, string> = { '"': '"', "'": "'", '“': '”', '„': '“', '«': '»' }

/** Returns the body made of the words [`start`, `end`), or null when there are none. */
export function buildMessageBody(
  utterance: Utterance,
  start: number,
  end: number,
  features: Features
): MessageBody | null {
  const { text } = utterance
  const words = utterance.words.slice(start, end)
  const [firstWord] = words
  const lastWord = words.at(-1)
  if (!firstWord || !lastWord) return null

  const prefix = getAttachedPrefix(firstWord.separator)
  const suffix =
    utterance.words[end]?.separator.replace(/[ ,;:—–-]/g, '') ?? text.slice(lastWord.end)
  const correctedWords = applyBodyCorrections({ ...utterance, words })
  return {
    exactText: removeEnclosingQuotes(prefix + text.slice(firstWord.start, lastWord.end) + suffix),
    correctedText: removeEnclosingQuotes(prefix + joinWords(correctedWords) + suffix),
    verbClass: features.verbClass ?? 'send',
    introducer: features.introducer ?? 'none',
  }
}

/** Returns the punctuation that belongs to the next word, as in "-5", "#1" or an opening quote. */
function getAttachedPrefix(separator: string): string {
  const spaceIndex = separator.lastIndexOf(' ')
  return spaceIndex >= 0
    ? separator.slice(spaceIndex + 1).replace(/^[,:;]/, '')
    : separator.replace(/^[,.:;!?…—–]+/, '')
}

/** Removes the quotes around the whole of `text`. Recognisers often omit the closing one. */
function removeEnclosingQuotes(text: string): string {
  const closingQuote = CLOSING_QUOTES[text.charAt(0)]
  if (!closingQuote) return text
  const content = text.slice(1)
  const closingIndex = content.replace(/'(?=\p{L})/gu, ' ').indexOf(closingQuote)
  if (closingIndex < 0) return content
  const isEnclosed = closingIndex > 0 && /^[.!?]?$/.test(content.slice(closingIndex + 1))
  return isEnclosed ? content.slice(0, closingIndex) : text
}
