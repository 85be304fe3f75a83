import type { Language } from '../command/index.ts'
import { LEXICONS } from './lexicon/index.ts'
import type { Lexicon } from './lexicon/types.ts'
import { tokenize, type Token } from './tokenizer.ts'

/** A token other than punctuation. Its `key` has no hyphens, so that "e-mail" equals "email". */
export interface Word extends Token {
  /** The spaces and punctuation between the previous word and this one. */
  separator: string
}

export interface Utterance {
  /** The normalized transcript. */
  text: string
  /** The words of `text`, without hesitations. */
  words: Word[]
  /** False when every word after the first is capitalized, so that capitals identify no name. */
  hasLowerCaseWord: boolean
  language: Language
  lexicon: Lexicon
}

/** The words [`start`, `end`) of an utterance. */
export interface Span {
  start: number
  end: number
}

export function createUtterance(text: string, language: Language): Utterance {
  const lexicon = LEXICONS[language]
  const words = removeHesitations(splitWords(text), lexicon)
  const hasLowerCaseWord = words.slice(1).some((word) => /^\p{Ll}/u.test(word.text))
  return { text, words, hasLowerCaseWord, language, lexicon }
}

/** Returns the text of `words` with the punctuation between them. */
export function joinWords(words: Word[]): string {
  return words.map((word, index) => (index === 0 ? '' : word.separator) + word.text).join('')
}

export function hasPauseBefore({ words, lexicon }: Utterance, index: number): boolean {
  const separator = words[index]?.separator ?? ''
  if (separator.trim() !== '.') return /[\n,.:;!?…—–"“-]| '/.test(separator)
  const followsAbbreviation =
    words[index - 1]?.key.length === 1 || lexicon.namePrefixes.has(words, index - 1)
  return !followsAbbreviation
}

export function isSentenceStart({ words }: Utterance, index: number): boolean {
  return /[\n.!?…]/.test(words[index]?.separator ?? '')
}

/** True for "hey, could you text Anna", which a recogniser ends with a question mark. */
export function isPhrasedAsQuestion({ words, lexicon }: Utterance): boolean {
  const preambleEnd = lexicon.preambles.skip(words, 0)
  return listIndexes(0, preambleEnd).some((index) => lexicon.questionPreambles.has(words, index))
}

/** Returns the first index in [`start`, `end`) that satisfies `predicate`. */
export function findIndexInRange(
  start: number,
  end: number,
  predicate: (index: number) => boolean
): number | null {
  for (let index = start; index < end; index++) if (predicate(index)) return index
  return null
}

/** Returns the integers in [`start`, `end`). */
export function listIndexes(start: number, end: number): number[] {
  const indexes: number[] = []
  for (let index = start; index < end; index++) indexes.push(index)
  return indexes
}

function splitWords(source: string): Word[] {
  const tokens = tokenize(source).filter((token) => token.kind !== 'punctuation')
  return tokens.map(({ text, key, kind, start, end }, index) => ({
    text,
    key: key.replaceAll('-', ''),
    kind,
    start,
    end,
    separator: source.slice(tokens[index - 1]?.end ?? 0, start),
  }))
}

function removeHesitations(words: Word[], lexicon: Lexicon): Word[] {
  const keptWords: Word[] = []
  let removedSeparator: string | null = null
  words.forEach((word, index) => {
    if (lexicon.hesitations.match(words, index)?.value) {
      removedSeparator ??= word.separator
      return
    }
    keptWords.push(
      removedSeparator === null
        ? word
        : { ...word, separator: mergeSeparators(removedSeparator, word.separator) }
    )
    removedSeparator = null
  })
  return keptWords
}

/** Drops the commas that only set off a hesitation, and keeps any other punctuation. */
function mergeSeparators(before: string, after: string): string {
  if (!/^,? ?$/.test(after)) return after
  return before.trim() === ',' && after.trim() === ',' ? ' ' : before
}
