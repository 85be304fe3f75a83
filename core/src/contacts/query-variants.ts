import { isTitle } from './lexicon/kinship.ts'
import { SCORES } from './scores.ts'
import { listMarkedCases, type SpokenWord } from './spoken-word.ts'
import type { Vocabulary } from './vocabulary.ts'

/** A rewritten query, whose matches are trusted no more than `maxScore`. */
interface QueryVariant {
  words: string[]
  maxScore: number
}

/** Nouns that follow a business's name or trade: "the pizza place", "the dentist's office". */
const GENERIC_NOUNS = new Set(['office', 'place', 'shop', 'store', 'company', 'guy', 'lady'])

export function listQueryVariants(
  vocabulary: Vocabulary,
  spokenWords: readonly SpokenWord[]
): QueryVariant[] {
  const words = spokenWords.map((word) => word.text)
  const respacedQueries = [...joinAdjacentWords(words), ...splitCompoundWords(vocabulary, words)]
  const shortenedQueries = [...removeTitle(spokenWords), ...removeGenericNoun(words)]
  return [
    ...respacedQueries.map((words) => ({ words, maxScore: SCORES.homophone })),
    ...removePrepositions(words).map((words) => ({ words, maxScore: SCORES.company })),
    ...shortenedQueries.map((words) => ({ words, maxScore: SCORES.partialQuery })),
  ]
}

/** "Mary Anne" can be Marianne, and "A J" can be A.J., but the N of "John N" is an initial. */
function joinAdjacentWords(words: readonly string[]): string[][] {
  return words.flatMap((word, wordIndex) => {
    const nextWord = words[wordIndex + 1]
    if (!nextWord || (nextWord.length === 1 && word.length > 1)) return []
    return [[...words.slice(0, wordIndex), word + nextWord, ...words.slice(wordIndex + 2)]]
  })
}

/** "Maryjane" can be Mary-Jane. */
function splitCompoundWords({ termsByText }: Vocabulary, words: readonly string[]): string[][] {
  const queries: string[][] = []
  words.forEach((word, wordIndex) => {
    for (let splitIndex = 1; splitIndex < word.length; splitIndex++) {
      const parts = [word.slice(0, splitIndex), word.slice(splitIndex)]
      if (!parts.every((part) => termsByText.has(part))) continue
      queries.push([...words.slice(0, wordIndex), ...parts, ...words.slice(wordIndex + 1)])
    }
  })
  return queries
}

/**
 * "Uncle Bob" can be saved as Bob. The title must agree in case with the name: "брату Тарасу" is
 * Taras, but "брату Тараса" is his brother.
 */
function removeTitle([title, ...name]: readonly SpokenWord[]): string[][] {
  if (!title || !name[0]) return []
  const titleCases = title.lemmas.filter(({ text }) => isTitle(text)).flatMap(({ cases }) => cases)
  const nameCases = listMarkedCases(name[0])
  const hasAgreement = titleCases.some((titleCase) => nameCases.includes(titleCase))
  return hasAgreement ? [name.map((word) => word.text)] : []
}

function removeGenericNoun(words: readonly string[]): string[][] {
  if (words.length < 2 || !GENERIC_NOUNS.has(words.at(-1) ?? '')) return []
  const name = words.slice(0, -1)
  const nameWithoutPossessive = name.join(' ').replace(/s$/, '').split(' ')
  return [name, nameWithoutPossessive]
}

/** "Chris from the gym" can be saved as "Chris gym", or have the gym as his company. */
function removePrepositions(words: readonly string[]): string[][] {
  const query = words.join(' ')
  const shortenedQuery = query.replace(/ (?:(?:from|at|of) (?:the )?|the |з |із |зі )/g, ' ')
  return shortenedQuery === query ? [] : [shortenedQuery.split(' ')]
}
