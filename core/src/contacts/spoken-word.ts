import type { Language } from '../command/index.ts'
import {
  GRAMMATICAL_CASES,
  listUkrainianLemmas,
  type GrammaticalCase,
  type Lemma,
} from './spelling/declension.ts'

/** A normalized word of a query. */
export interface SpokenWord {
  text: string
  /** The word itself, then the dictionary forms that it can be derived from. */
  lemmas: Lemma[]
}

export function analyzeWords(words: readonly string[], language: Language): SpokenWord[] {
  return words.map((text, wordIndex) => {
    // A first word in -а or -я always declines, so unchanged it is nominative. Any other word can
    // be indeclinable, as a woman's surname or a foreign name is, and then fits every case.
    const isNominative = wordIndex === 0 && /[ая]$/.test(text)
    const unchanged: Lemma = {
      text,
      cases: isNominative ? ['nominative'] : GRAMMATICAL_CASES,
      isRegular: true,
    }
    return { text, lemmas: [unchanged, ...(language === 'uk' ? listUkrainianLemmas(text) : [])] }
  })
}

/** Lists the cases that the ending of `word` can mark, assuming that the word declines. */
export function listMarkedCases(word: SpokenWord): GrammaticalCase[] {
  return ['nominative', ...word.lemmas.slice(1).flatMap((lemma) => lemma.cases)]
}
