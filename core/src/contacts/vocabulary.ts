import { appendValue } from './multimap.ts'
import { hasCyrillic } from './spelling/normalization.ts'
import { getConsonantSkeleton, getPhoneticKey } from './spelling/phonetic-key.ts'
import { getRomanizationKey } from './spelling/romanization.ts'
import { getSpellingKey } from './spelling/spelling-key.ts'

/** A distinct word of the address book. Its keys are computed once, however many cards have it. */
export interface Term {
  text: string
  isCyrillic: boolean
  romanizationKey: string
  phoneticKey: string
  spellingKey: string
}

export interface Vocabulary {
  termsByText: Map<string, Term>
  termsByRomanizationKey: Map<string, Term[]>
  termsBySkeleton: Map<string, Term[]>
  termsByPrefix: Map<string, Term[]>
}

const PREFIX_LENGTH = 2

export function createVocabulary(): Vocabulary {
  return {
    termsByText: new Map(),
    termsByRomanizationKey: new Map(),
    termsBySkeleton: new Map(),
    termsByPrefix: new Map(),
  }
}

/** Returns the term for the normalized word `text`, adding it if it is new. */
export function internTerm(vocabulary: Vocabulary, text: string): Term {
  const existingTerm = vocabulary.termsByText.get(text)
  if (existingTerm) return existingTerm

  const term: Term = {
    text,
    isCyrillic: hasCyrillic(text),
    romanizationKey: getRomanizationKey(text),
    phoneticKey: getPhoneticKey(text),
    spellingKey: getSpellingKey(text),
  }
  vocabulary.termsByText.set(text, term)
  appendValue(vocabulary.termsByRomanizationKey, term.romanizationKey, term)
  appendValue(vocabulary.termsBySkeleton, getConsonantSkeleton(term.phoneticKey), term)
  appendValue(vocabulary.termsByPrefix, text.slice(0, PREFIX_LENGTH), term)
  return term
}

export function findTerms(vocabulary: Vocabulary, words: readonly string[]): Term[] {
  return words.map((word) => vocabulary.termsByText.get(word)).filter((term) => term !== undefined)
}

export function findTermsByRomanization(vocabulary: Vocabulary, word: string): Term[] {
  return vocabulary.termsByRomanizationKey.get(getRomanizationKey(word)) ?? []
}

export function findHomophones(vocabulary: Vocabulary, word: string): Term[] {
  const key = getPhoneticKey(word)
  return findTermsBySkeleton(vocabulary, key).filter((term) => term.phoneticKey === key)
}

export function findTermsBySkeleton(vocabulary: Vocabulary, phoneticKey: string): Term[] {
  return vocabulary.termsBySkeleton.get(getConsonantSkeleton(phoneticKey)) ?? []
}

/** Finds the terms that share the first `PREFIX_LENGTH` letters of `word`. */
export function findTermsByPrefix(vocabulary: Vocabulary, word: string): Term[] {
  return vocabulary.termsByPrefix.get(word.slice(0, PREFIX_LENGTH)) ?? []
}

/** Finds the terms whose spelling key contains `substring`. Scans the whole vocabulary. */
export function findTermsByKeySubstring(vocabulary: Vocabulary, substring: string): Term[] {
  return [...vocabulary.termsByText.values()].filter((term) => term.spellingKey.includes(substring))
}
