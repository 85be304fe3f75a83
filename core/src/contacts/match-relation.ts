import type { ContactIndex, RelationField } from './contact-index.ts'
import { listRelationLabels } from './lexicon/kinship.ts'
import { matchName, type NameQuery } from './match-name.ts'
import { SCORES } from './scores.ts'
import { splitWords } from './spelling/normalization.ts'
import { analyzeWords, listMarkedCases, type SpokenWord } from './spoken-word.ts'
import type { Candidate } from './types.ts'

/** Finds the people that relation fields name for "wife", "Sarah's husband" or "брату Тараса". */
export function matchRelation(index: ContactIndex, query: NameQuery): Candidate[] {
  const fields = [...findFields(index, query.words), ...findOwnedFields(index, query)]
  const matchedNames = new Set<string>()
  return fields.flatMap(({ owner, label, name }) => {
    if (matchedNames.has(name)) return []
    matchedNames.add(name)
    // The field holds free text in the nominative, so no Ukrainian lemmas are derived from it.
    const words = analyzeWords(splitWords(name), 'en')
    return findNamedPeople(index, { words, language: 'en', expectedCases: [] })
      .filter(({ person }) => person !== owner)
      .map(({ person }) => ({ person, relation: { label, ownerName: owner.displayName } }))
  })
}

function findFields(index: ContactIndex, words: readonly SpokenWord[]): RelationField[] {
  const labels =
    words.length === 1
      ? words.flatMap((word) => word.lemmas).flatMap((lemma) => listRelationLabels(lemma.text))
      : [words.map((word) => word.text).join(' ')]
  return [...new Set(labels)].flatMap((label) => index.relationsByLabel.get(label) ?? [])
}

/** The owner precedes the relation word in English, and follows it in Ukrainian. */
function findOwnedFields(index: ContactIndex, { words, language }: NameQuery): RelationField[] {
  if (words.length < 2) return []
  const fields = findFields(index, language === 'uk' ? words.slice(0, 1) : words.slice(-1))
  if (fields.length === 0) return []

  const ownerWords =
    language === 'uk' ? getGenitiveOwner(words.slice(1)) : getPossessiveOwner(words.slice(0, -1))
  const owners = findNamedPeople(index, {
    words: ownerWords,
    language,
    expectedCases: ['genitive'],
  })
  return fields.filter((field) => owners.some(({ person }) => person === field.owner))
}

function getGenitiveOwner(words: SpokenWord[]): SpokenWord[] {
  return words[0] && listMarkedCases(words[0]).includes('genitive') ? words : []
}

function getPossessiveOwner(words: SpokenWord[]): SpokenWord[] {
  const text = words.map((word) => word.text).join(' ')
  return text.endsWith('s') ? analyzeWords(splitWords(text.slice(0, -1)), 'en') : []
}

function findNamedPeople(index: ContactIndex, query: NameQuery): Candidate[] {
  const { candidates, score } = matchName(index, query)
  return score >= SCORES.relatedForm ? candidates : []
}
