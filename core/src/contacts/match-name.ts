import { distance } from 'fastest-levenshtein'
import type { Language } from '../command/index.ts'
import { canBeAnotherName, getCaseRank } from './case-agreement.ts'
import type { ContactIndex } from './contact-index.ts'
import { isFormOfAddress, isRelationWord } from './lexicon/kinship.ts'
import { matchEntries, type EntryMatch } from './match-entries.ts'
import { listQueryVariants } from './query-variants.ts'
import { getMinOfferedScore, SCORES } from './scores.ts'
import type { GrammaticalCase } from './spelling/declension.ts'
import { analyzeWords, type SpokenWord } from './spoken-word.ts'
import { ALL_MATCHERS, STRICT_MATCHERS } from './term-matchers.ts'
import type { ContactMatch } from './types.ts'

export interface NameQuery {
  words: readonly SpokenWord[]
  language: Language
  /** The cases that the verb or preposition takes, most usual first. Empty when unknown. */
  expectedCases: readonly GrammaticalCase[]
}

export const NO_MATCH: ContactMatch = { candidates: [], isSure: false, score: 0 }

/** In letters and digits. Longer text is not a name, and matches nobody. */
const MAX_QUERY_LENGTH = 120

/** Matches `query` against names, nicknames and companies. Relation fields are not consulted. */
export function matchName(index: ContactIndex, query: NameQuery): ContactMatch {
  if (query.words.map((word) => word.text).join('').length > MAX_QUERY_LENGTH) return NO_MATCH

  const matches = findMatches(index, query)
  const offeredMatches = sortMatches(selectOfferedMatches(matches, query), query)
  const people = new Set(offeredMatches.map((match) => match.entry.person))
  const [bestMatch] = offeredMatches
  return {
    candidates: [...people].map((person) => ({ person, relation: null })),
    isSure: bestMatch !== undefined && people.size === 1 && isSureMatch(bestMatch, matches, query),
    score: bestMatch?.score ?? 0,
  }
}

/** Runs each looser and slower stage only when it can still change the result. */
function findMatches(index: ContactIndex, query: NameQuery): EntryMatch[] {
  const { words, language, expectedCases } = query
  const strictMatches = matchEntries(index, words, language, STRICT_MATCHERS)
  const hasSavedName = strictMatches.some(
    ({ score, cases }) => score >= SCORES.namePart && getCaseRank(cases, expectedCases) === 0
  )
  if (hasSavedName) return strictMatches

  const matches = matchEntries(index, words, language, ALL_MATCHERS)
  if (matches.some(({ score }) => score >= SCORES.homophone)) return matches

  const variantMatches = listQueryVariants(index.vocabulary, words).flatMap((variant) => {
    const variantWords = analyzeWords(variant.words, language)
    return selectOfferedMatches(matchEntries(index, variantWords, language, ALL_MATCHERS), query)
      .filter((match) => match.score > SCORES.similar)
      .map((match) => ({ ...match, score: Math.min(match.score, variant.maxScore) }))
  })
  return [...matches, ...variantMatches]
}

function selectOfferedMatches(matches: EntryMatch[], query: NameQuery): EntryMatch[] {
  const agreeingMatches = selectBestCase(matches, query)
  const bestScore = agreeingMatches.reduce((best, { score }) => Math.max(best, score), 0)
  const minScore = getMinOfferedScore(bestScore)
  // Олександр and Oleksandr have the same first name, so neither is the only one who has it.
  const includesTransliterations = minScore === SCORES.namePart
  return agreeingMatches.filter(
    ({ score }) =>
      score >= minScore || (includesTransliterations && score === SCORES.transliteration)
  )
}

/** Lets the verb choose between names that share a form. A guess never wins by its case. */
function selectBestCase(matches: EntryMatch[], { expectedCases }: NameQuery): EntryMatch[] {
  const bestRank = matches
    .filter(({ score }) => score >= SCORES.transliteration)
    .reduce((best, { cases }) => Math.min(best, getCaseRank(cases, expectedCases)), Infinity)
  return matches.filter(({ cases }) => getCaseRank(cases, expectedCases) <= bestRank)
}

function sortMatches(matches: EntryMatch[], { words }: NameQuery): EntryMatch[] {
  const spokenText = words.map((word) => word.text).join(' ')
  return matches
    .map((match) => ({ match, spellingDistance: getSpellingDistance(spokenText, match) }))
    .sort(
      (first, second) =>
        second.match.score - first.match.score ||
        second.match.coverage - first.match.coverage ||
        first.spellingDistance - second.spellingDistance
    )
    .map(({ match }) => match)
}

/** A name that starts or ends with `spokenText` is closer than any edit: Frank is Franklin first. */
function getSpellingDistance(spokenText: string, { score, terms }: EntryMatch): number {
  if (score >= SCORES.namePart) return 0
  const name = terms.map((term) => term.text).join(' ')
  const editDistance = distance(spokenText, name)
  const isClipping = name.startsWith(spokenText) || name.endsWith(spokenText)
  return isClipping ? editDistance / name.length : editDistance
}

function isSureMatch(match: EntryMatch, allMatches: EntryMatch[], query: NameQuery): boolean {
  if (match.score < SCORES.firstName) return false
  return !canBeRelativeOfName(match) && !isCaseAmbiguous(match, allMatches, query)
}

/** A card such as "Anna boyfriend" or "Друг Богдана" can belong to the named person's relation. */
function canBeRelativeOfName({ entry, coverage }: EntryMatch): boolean {
  return (
    coverage < SCORES.exact &&
    entry.nameTerms.some(
      ({ text }, termIndex) => isRelationWord(text) && !isFormOfAddress(text, termIndex)
    )
  )
}

function isCaseAmbiguous(
  match: EntryMatch,
  allMatches: EntryMatch[],
  { words, expectedCases }: NameQuery
): boolean {
  const caseRank = getCaseRank(match.cases, expectedCases)
  // "Набери Богдану" is Богдана, but colloquially it is also Богдан.
  const hasLessUsualAlternative = allMatches.some(({ entry, score, cases }) => {
    if (entry.person === match.entry.person || score < SCORES.transliteration) return false
    const otherRank = getCaseRank(cases, expectedCases)
    return caseRank < otherRank && otherRank < expectedCases.length
  })
  return (
    hasLessUsualAlternative || words.some((word) => canBeAnotherName(word, caseRank, expectedCases))
  )
}
