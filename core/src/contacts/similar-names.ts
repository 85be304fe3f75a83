import { distance } from 'fastest-levenshtein'
import { DIMINUTIVE_SUFFIX, findUnclippedNames } from './english-clippings.ts'
import { isCommonNoun } from './lexicon/common-nouns.ts'
import { hasCyrillic } from './spelling/normalization.ts'
import { getPhoneticKey, haveCloseVowels } from './spelling/phonetic-key.ts'
import {
  getUkrainianStem,
  listUkrainianBaseNames,
  listUkrainianDiminutives,
} from './spelling/ukrainian-stems.ts'
import {
  findHomophones,
  findTerms,
  findTermsByPrefix,
  findTermsByRomanization,
  findTermsBySkeleton,
  type Term,
  type Vocabulary,
} from './vocabulary.ts'

/** Shorter words that differ by one letter are usually different names: Mark and Mary. */
const MIN_NEAR_SPELLING_LENGTH = 6

/** Finds the names that a recognizer can have misheard or misspelled as `lemma`. */
export function findSimilarNames(vocabulary: Vocabulary, lemma: string): Term[] {
  if (!isProperName(lemma)) return []
  return [
    ...findOtherLanguageSoundAlikes(vocabulary, lemma),
    ...findOtherPronunciations(vocabulary, lemma),
    ...findNearSpellings(vocabulary, lemma),
  ].filter((term) => isProperName(term.text))
}

/** Finds by rule the full forms and diminutives that the tables of short forms lack. */
export function findDerivedNames(vocabulary: Vocabulary, lemma: string): Term[] {
  if (!isProperName(lemma)) return []
  const terms = hasCyrillic(lemma)
    ? findUkrainianDerivatives(vocabulary, lemma)
    : findUnclippedNames(vocabulary, lemma)
  return terms.filter((term) => isProperName(term.text))
}

/** A recognizer writes a foreign name by ear: "Кетрін" for Katherine. */
function findOtherLanguageSoundAlikes(vocabulary: Vocabulary, lemma: string): Term[] {
  const key = getPhoneticKey(lemma)
  return findTermsBySkeleton(vocabulary, key).filter(
    (term) => term.isCyrillic !== hasCyrillic(lemma) && haveCloseVowels(term.phoneticKey, key)
  )
}

/** The letter e can sound like "ee" at the end of a name or a syllable: Jesse, Lena. */
function findOtherPronunciations(vocabulary: Vocabulary, lemma: string): Term[] {
  const spellings = [
    lemma.replace(/(?<=[^aeiouy])e$/, 'ie'),
    lemma.replace(/^([^aeiouy]+)e(?=[^aeiouy]a$)/, '$1i'),
    lemma.replace(/^([^aeiouy]+)(?:i|ee)(?=[^aeiouy]a$)/, '$1e'),
  ].filter((spelling) => spelling !== lemma)
  return [
    ...spellings.flatMap((spelling) => findHomophones(vocabulary, spelling)),
    ...findTerms(vocabulary, [lemma.replace(DIMINUTIVE_SUFFIX, 'e')]),
  ]
}

function findNearSpellings(vocabulary: Vocabulary, lemma: string): Term[] {
  return findTermsByPrefix(vocabulary, lemma).filter(
    ({ text }) =>
      Math.max(text.length, lemma.length) >= MIN_NEAR_SPELLING_LENGTH &&
      Math.abs(text.length - lemma.length) <= 1 &&
      distance(text, lemma) === 1
  )
}

/** Тарасик finds Тарас, and Олена finds Оленка. */
function findUkrainianDerivatives(vocabulary: Vocabulary, lemma: string): Term[] {
  const stem = getUkrainianStem(lemma)
  if (!stem) return []
  return [
    ...listUkrainianBaseNames(stem).flatMap((name) => findTermsByRomanization(vocabulary, name)),
    ...findTerms(vocabulary, listUkrainianDiminutives(stem)),
  ]
}

/** Keeps a guess from linking a name and a common noun, or two numbers. */
function isProperName(word: string): boolean {
  return !isCommonNoun(word) && !/\d/.test(word)
}
