import type { Language } from '../command/index.ts'
import type { ContactEntry } from './contact-entry.ts'
import type { ContactIndex } from './contact-index.ts'
import { matchWord, type TermMatch } from './match-word.ts'
import { SCORES } from './scores.ts'
import { GRAMMATICAL_CASES, type GrammaticalCase } from './spelling/declension.ts'
import type { SpokenWord } from './spoken-word.ts'
import type { TermMatcher } from './term-matchers.ts'
import type { Term } from './vocabulary.ts'

export interface EntryMatch {
  entry: ContactEntry
  score: number
  /** The score that the matched words would have if each were exact. */
  coverage: number
  /** The grammatical cases on which all the words agree. */
  cases: readonly GrammaticalCase[]
  /** The matched term of each spoken word. */
  terms: Term[]
}

/** Finds the entries that have a separate matching term for every one of `words`. */
export function matchEntries(
  index: ContactIndex,
  words: readonly SpokenWord[],
  language: Language,
  matchers: readonly TermMatcher[]
): EntryMatch[] {
  const wordMatches: Map<Term, TermMatch>[] = []
  for (const word of words) {
    const matches = matchWord(index.vocabulary, word, matchers)
    if (matches.size === 0) return []
    wordMatches.push(matches)
  }

  // An entry must match every word, so the word with the fewest entries gives all the candidates.
  const [entries = []] = wordMatches
    .map((matches) =>
      [...matches.keys()].flatMap(({ text }) => index.entriesByWord.get(text) ?? [])
    )
    .sort((first, second) => first.length - second.length)
  return [...new Set(entries)]
    .map((entry) => matchEntry(entry, wordMatches, language))
    .filter((match) => match !== null)
}

function matchEntry(
  entry: ContactEntry,
  wordMatches: readonly Map<Term, TermMatch>[],
  language: Language
): EntryMatch | null {
  const unusedTerms = entry.nameTerms.concat(entry.companyTerms)
  const terms: Term[] = []
  let cases: readonly GrammaticalCase[] = GRAMMATICAL_CASES
  let wordScore: number = SCORES.exact

  for (const matches of wordMatches) {
    const best = findBestTerm(entry, unusedTerms, matches)
    if (!best) return null
    unusedTerms.splice(unusedTerms.indexOf(best.term), 1)
    terms.push(best.term)
    cases = cases.filter((grammaticalCase) => best.match.cases.includes(grammaticalCase))
    wordScore = Math.min(wordScore, best.match.score)
  }

  if (terms.length === 1 && terms.some(({ text }) => entry.dependentWords.includes(text)))
    return null

  const coverage = getCoverage(entry, terms, language)
  // Words that disagree in case are not a form of this name: "Олександру Шевченку" is a man.
  const score = cases.length > 0 ? combineScores(wordScore, coverage) : SCORES.similar
  return { entry, score, coverage, cases, terms }
}

function findBestTerm(
  entry: ContactEntry,
  terms: readonly Term[],
  matches: ReadonlyMap<Term, TermMatch>
): { term: Term; match: TermMatch } | null {
  let best: { term: Term; match: TermMatch } | null = null
  for (const term of terms) {
    const match = matches.get(term)
    if (!match || (match.isFirstNameOnly && !canBeFirstName(entry, term))) continue
    if (!best || match.score > best.match.score) best = { term, match }
  }
  return best
}

/** Ukrainian cards often have the family name first, so any Cyrillic word qualifies. */
function canBeFirstName({ firstNames, wholeNames }: ContactEntry, term: Term): boolean {
  const nicknames = wholeNames.slice(1)
  return term.isCyrillic || [...firstNames, ...nicknames].some((name) => name[0] === term)
}

function getCoverage(entry: ContactEntry, terms: readonly Term[], language: Language): number {
  if (entry.wholeNames.some((name) => isSameName(name, terms, language))) return SCORES.exact
  if (entry.firstNames.some((name) => isSameName(name, terms, language))) return SCORES.firstName
  return terms.every((term) => entry.nameTerms.includes(term)) ? SCORES.namePart : SCORES.company
}

/** Ukrainian puts the family name on either side; in English, James Taylor is not Taylor James. */
function isSameName(first: readonly Term[], second: readonly Term[], language: Language): boolean {
  if (first.length !== second.length) return false
  return first.every((term, termIndex) =>
    language === 'uk' ? second.includes(term) : second[termIndex] === term
  )
}

function combineScores(wordScore: number, coverage: number): number {
  const isKinshipPart = wordScore === SCORES.kinship && coverage < SCORES.exact
  return Math.min(isKinshipPart ? SCORES.kinshipPart : wordScore, coverage)
}
