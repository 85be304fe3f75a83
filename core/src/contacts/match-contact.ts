import type { Language } from '../command/index.ts'
import type { ContactIndex } from './contact-index.ts'
import { matchName } from './match-name.ts'
import { matchRelation } from './match-relation.ts'
import { isSameQuery, listChosenCandidates } from './past-choices.ts'
import { SCORES } from './scores.ts'
import type { GrammaticalCase } from './spelling/declension.ts'
import { splitWords } from './spelling/normalization.ts'
import { analyzeWords, type SpokenWord } from './spoken-word.ts'
import type { Candidate, ContactMatch, PastChoice, Person } from './types.ts'

/**
 * Finds the people that the spoken name `query` can mean. `pastChoices` is newest first.
 * `expectedCases` are the Ukrainian cases that the command's verb takes, most usual first.
 */
export function matchContact(
  index: ContactIndex,
  query: string,
  language: Language,
  pastChoices: readonly PastChoice[],
  expectedCases: readonly GrammaticalCase[] = []
): ContactMatch {
  const nameQuery = { words: analyzeWords(splitWords(query), language), language, expectedCases }
  const nameMatch = matchName(index, nameQuery)
  const match =
    nameMatch.score >= SCORES.kinship
      ? nameMatch
      : addRelatives(nameMatch, matchRelation(index, nameQuery))
  return applyPastChoices(index, match, nameQuery.words, pastChoices)
}

/** Keeps the first candidate of each person. */
export function deduplicateCandidates(candidates: readonly Candidate[]): Candidate[] {
  const candidatesByPerson = new Map<Person, Candidate>()
  for (const candidate of candidates) {
    if (!candidatesByPerson.has(candidate.person))
      candidatesByPerson.set(candidate.person, candidate)
  }
  return [...candidatesByPerson.values()]
}

/** Relatives follow cards that have the word in their name, and replace guesses. */
function addRelatives(nameMatch: ContactMatch, relatives: Candidate[]): ContactMatch {
  if (relatives.length === 0) return nameMatch
  const namedCandidates = nameMatch.score > SCORES.relation ? nameMatch.candidates : []
  return {
    candidates: deduplicateCandidates([...namedCandidates, ...relatives]),
    isSure: false,
    score: Math.max(nameMatch.score, SCORES.relation),
  }
}

function applyPastChoices(
  index: ContactIndex,
  match: ContactMatch,
  words: readonly SpokenWord[],
  pastChoices: readonly PastChoice[]
): ContactMatch {
  const hasRelatives = match.candidates.some((candidate) => candidate.relation)
  const opensChooser = match.candidates.length > 1 || hasRelatives
  if (!opensChooser || pastChoices.length === 0) return match

  const choices = listChosenCandidates(index, match.candidates, pastChoices)
  const choiceForQuery = choices.find(({ contactQuery }) => isSameQuery(contactQuery, words))
  if (hasRelatives && choiceForQuery) {
    return { ...match, candidates: [{ person: choiceForQuery.candidate.person, relation: null }] }
  }

  const orderedChoices = choiceForQuery ? [choiceForQuery, ...choices] : choices
  const chosenCandidates = orderedChoices.map(({ candidate }) => candidate)
  return { ...match, candidates: deduplicateCandidates([...chosenCandidates, ...match.candidates]) }
}
