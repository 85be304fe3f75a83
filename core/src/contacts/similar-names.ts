import { distance } from 'fastest-levenshtein'
import { isTitle } from './lexicon/kinship.ts'
import { listFullForms, listShortForms } from './lexicon/short-forms.ts'
import { isTradeWord } from './lexicon/trades.ts'
import { hasCyrillic } from './spelling/normalization.ts'
import { getPhoneticKey, haveCloseFirstVowels } from './spelling/phonetic-key.ts'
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
  findTermsBySubstring,
  type Term,
  type Vocabulary,
} from './vocabulary.ts'

/** Shorter words that differ by one letter are usually different names: Mark and Mary. */
const MIN_NEAR_SPELLING_LENGTH = 6
const MIN_CLIPPING_LENGTH = 3
const DIMINUTIVE_SUFFIX = /(?<=[^aeiou])(?:ie|ey|[iy])$/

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
    : [...findFullFormsByStem(vocabulary, lemma), ...findUnclippedNames(vocabulary, lemma)]
  return terms.filter((term) => isProperName(term.text))
}

/** A recognizer writes a foreign name by ear: "Кетрін" for Katherine. */
function findOtherLanguageSoundAlikes(vocabulary: Vocabulary, lemma: string): Term[] {
  const key = getPhoneticKey(lemma)
  return findTermsBySkeleton(vocabulary, key).filter(
    (term) => term.isCyrillic !== hasCyrillic(lemma) && haveCloseFirstVowels(term.phoneticKey, key)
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

/** Any short form can gain or lose "-y": the table's Peggy implies Peg, and its Bart implies Barty. */
function findFullFormsByStem(vocabulary: Vocabulary, lemma: string): Term[] {
  const otherForm = DIMINUTIVE_SUFFIX.test(lemma)
    ? lemma.replace(DIMINUTIVE_SUFFIX, '')
    : `${lemma}y`
  return listFullForms(otherForm).flatMap((name) => findHomophones(vocabulary, name))
}

/** An English short form keeps the start (Sid), the end (Nita) or a syllable (Woody) of a name. */
function findUnclippedNames(vocabulary: Vocabulary, lemma: string): Term[] {
  if (lemma.length < MIN_CLIPPING_LENGTH) return []
  const stem = getEnglishStem(lemma)
  // A name that the tables know is probably not an unusual clipping: Mary is not Martin, Dan is not Jordan.
  const isKnownFullName = listShortForms(lemma).length > 0
  const isKnownName = isKnownFullName || listFullForms(lemma).length > 0
  const canBeEnd = !isKnownName || lemma.length > MIN_CLIPPING_LENGTH
  const canBeSyllable =
    /^[^aeiou]/.test(stem) && stem.length >= MIN_CLIPPING_LENGTH + Number(isKnownName)

  return findTermsBySubstring(vocabulary, stem).filter(({ text }) => {
    if (text.startsWith(stem)) return !isKnownFullName
    return (canBeEnd && text.endsWith(lemma)) || canBeSyllable
  })
}

/** Removes the ending of a short form, and the consonant that it doubles: Maddie gives "mad". */
function getEnglishStem(name: string): string {
  return name
    .replace(DIMINUTIVE_SUFFIX, '')
    .replace(/(?<=..[^aeiou])(?<!^.(.)\1)[ao]$/, '')
    .replace(/(.)\1$|(c)k$/, '$1$2')
}

/** Keeps a guess from linking a name and a common noun, or two numbers. */
function isProperName(word: string): boolean {
  return !isTitle(word) && !isTradeWord(word) && !/\d/.test(word)
}
