import { SCORES } from './scores.ts'
import type { GrammaticalCase } from './spelling/declension.ts'
import type { SpokenWord } from './spoken-word.ts'
import type { TermMatcher } from './term-matchers.ts'
import { findTerms, type Term, type Vocabulary } from './vocabulary.ts'

export interface TermMatch {
  score: number
  /** The grammatical cases in which the spoken word can mean the term. */
  cases: readonly GrammaticalCase[]
  isFirstNameOnly: boolean
}

/** Finds the terms that `word` can mean, each with its most trusted match. */
export function matchWord(
  vocabulary: Vocabulary,
  word: SpokenWord,
  matchers: readonly TermMatcher[]
): Map<Term, TermMatch> {
  const matches = new Map<Term, TermMatch>()
  for (const { text, cases, isRegular } of word.lemmas) {
    if (!isRegular) {
      const match = { score: SCORES.relatedForm, cases, isFirstNameOnly: false }
      addMatches(matches, findTerms(vocabulary, [text]), match)
      continue
    }
    for (const { score, isFirstNameOnly = false, find } of matchers) {
      addMatches(matches, find(vocabulary, text), { score, cases, isFirstNameOnly })
    }
  }
  return matches
}

function addMatches(matches: Map<Term, TermMatch>, terms: readonly Term[], match: TermMatch): void {
  for (const term of terms) {
    const previous = matches.get(term)
    if (!previous || match.score > previous.score) {
      matches.set(term, match)
    } else if (match.score === previous.score) {
      matches.set(term, { ...previous, cases: [...previous.cases, ...match.cases] })
    }
  }
}
