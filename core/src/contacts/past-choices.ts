import { getPersonById, type ContactIndex } from './contact-index.ts'
import { listKinshipSynonyms } from './lexicon/kinship.ts'
import { splitWords } from './spelling/normalization.ts'
import { analyzeWords, type SpokenWord } from './spoken-word.ts'
import type { Candidate, PastChoice } from './types.ts'

interface ChosenCandidate {
  candidate: Candidate
  contactQuery: string
}

/** Lists the `candidates` that `pastChoices` refer to, in the order of `pastChoices`. */
export function listChosenCandidates(
  index: ContactIndex,
  candidates: readonly Candidate[],
  pastChoices: readonly PastChoice[]
): ChosenCandidate[] {
  const candidatesById = new Map(candidates.map((candidate) => [candidate.person.id, candidate]))
  const candidatesByTarget = new Map<string, Candidate>()
  for (const candidate of candidates) {
    candidate.person.targets.forEach(({ value }) => candidatesByTarget.set(value, candidate))
  }

  const chosenCandidates: ChosenCandidate[] = []
  for (const { contactId, contactQuery, target } of pastChoices) {
    // A sync can change a card's id, and then only the target identifies the person.
    const person = getPersonById(index, contactId)
    const candidate = person ? candidatesById.get(person.id) : candidatesByTarget.get(target)
    if (candidate) chosenCandidates.push({ candidate, contactQuery })
  }
  return chosenCandidates
}

/** True when `pastQuery` has the same words, in any grammatical case or as kinship synonyms. */
export function isSameQuery(pastQuery: string, words: readonly SpokenWord[]): boolean {
  // History does not record the language; the Ukrainian rules leave Latin words unchanged.
  const pastWords = analyzeWords(splitWords(pastQuery), 'uk')
  return (
    pastWords.length === words.length &&
    pastWords.every((pastWord, wordIndex) => {
      const pastLemmas = pastWord.lemmas.flatMap(({ text }) => [text, ...listKinshipSynonyms(text)])
      return words[wordIndex]?.lemmas.some(({ text }) => pastLemmas.includes(text))
    })
  )
}
