import { listKinshipSynonyms } from './lexicon/kinship.ts'
import { listFullForms, listShortForms, listSiblingForms } from './lexicon/short-forms.ts'
import { isTradeWord, listTradeSynonyms } from './lexicon/trades.ts'
import { SCORES } from './scores.ts'
import { findDerivedNames, findSimilarNames } from './similar-names.ts'
import { hasCyrillic } from './spelling/normalization.ts'
import {
  findHomophones,
  findTerms,
  findTermsByRomanization,
  type Term,
  type Vocabulary,
} from './vocabulary.ts'

/** One way in which the lemma of a spoken word can mean a term. */
export interface TermMatcher {
  score: number
  /** Keeps "Tom" from matching the family name Thomas. */
  isFirstNameOnly?: boolean
  find(vocabulary: Vocabulary, lemma: string): Term[]
}

/** Matchers that find the same name or relative, with no guess. */
export const STRICT_MATCHERS: readonly TermMatcher[] = [
  { score: SCORES.exact, find: (vocabulary, lemma) => findTerms(vocabulary, [lemma]) },
  {
    score: SCORES.kinship,
    find: (vocabulary, lemma) => findTerms(vocabulary, listKinshipSynonyms(lemma)),
  },
  { score: SCORES.transliteration, find: findTransliterations },
  { score: SCORES.transliteration, isFirstNameOnly: true, find: findTranscriptions },
]

export const ALL_MATCHERS: readonly TermMatcher[] = [
  ...STRICT_MATCHERS,
  { score: SCORES.shortForm, isFirstNameOnly: true, find: findFullForms },
  { score: SCORES.homophone, find: findHomophoneNames },
  { score: SCORES.relatedForm, isFirstNameOnly: true, find: findRelatedForms },
  {
    score: SCORES.trade,
    find: (vocabulary, lemma) => findTerms(vocabulary, listTradeSynonyms(lemma)),
  },
  { score: SCORES.similar, find: findSimilarNames },
  { score: SCORES.similar, isFirstNameOnly: true, find: findDerivedNames },
]

const MIN_DISTINCTIVE_KEY_LENGTH = 5

function findTransliterations(vocabulary: Vocabulary, lemma: string): Term[] {
  const terms = findTermsByRomanization(vocabulary, lemma)
  if (hasCyrillic(lemma)) return terms
  // The key equates initial G with H and J with Y: right for Julia and Yulia, not for Gary and Harry.
  return terms.filter(
    ({ isCyrillic, text, romanizationKey }) =>
      isCyrillic || text[0] === lemma[0] || romanizationKey.length >= MIN_DISTINCTIVE_KEY_LENGTH
  )
}

/** Finds the same name written by ear in the other alphabet: Джон and John. */
function findTranscriptions(vocabulary: Vocabulary, lemma: string): Term[] {
  return findHomophoneNames(vocabulary, lemma).filter(
    (term) => term.isCyrillic !== hasCyrillic(lemma)
  )
}

/** Excludes common nouns, so that "Jim" does not find "Chris gym". */
function findHomophoneNames(vocabulary: Vocabulary, lemma: string): Term[] {
  return findHomophones(vocabulary, lemma).filter((term) => !isTradeWord(term.text))
}

function findFullForms(vocabulary: Vocabulary, lemma: string): Term[] {
  const isCyrillic = hasCyrillic(lemma)
  const names = listFullForms(lemma).filter((name) => hasCyrillic(name) === isCyrillic)
  if (isCyrillic) return names.flatMap((name) => findTermsByRomanization(vocabulary, name))
  return names
    .flatMap((name) => findHomophones(vocabulary, name))
    .filter((term) => !term.isCyrillic)
}

/** Includes the full forms of the other language, so that "Dima" finds Dmytro. */
function findRelatedForms(vocabulary: Vocabulary, lemma: string): Term[] {
  const names = [...listFullForms(lemma), ...listShortForms(lemma), ...listSiblingForms(lemma)]
  return names.flatMap((name) => findTransliterations(vocabulary, name))
}
