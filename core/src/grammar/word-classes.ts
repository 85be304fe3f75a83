import { hasAnyPhrase } from './phrase-table.ts'
import type { Utterance } from './utterance.ts'

/** Ordinary text has up to this many capitalized words and no other: "Text Anna Lee". */
const MAX_CAPITALIZED_WORDS = 3

/** True for "Anna", but not for "anna" or "ANNA": text in one case says nothing about names. */
export function isCapitalized({ words, hasLowerCaseWord }: Utterance, index: number): boolean {
  const isTitleCase = !hasLowerCaseWord && words.length > MAX_CAPITALIZED_WORDS
  return !isTitleCase && /^\p{Lu}(?:$|.*\p{Ll})/u.test(words[index]?.text ?? '')
}

export function isSurname({ words, lexicon }: Utterance, index: number): boolean {
  return (
    lexicon.surnamePattern.test(words[index]?.key ?? '') && !lexicon.commonWords.has(words, index)
  )
}

/** True for a finite verb or an adverb, which makes the word before it a subject. */
export function isPredicateStart({ words, lexicon }: Utterance, index: number): boolean {
  return (
    lexicon.predicateOpeners.has(words, index) ||
    lexicon.predicatePattern.test(words[index]?.key ?? '')
  )
}

/** True for a word that is not part of a name even when it is capitalized. */
export function isFunctionWord({ words, lexicon }: Utterance, index: number): boolean {
  return hasAnyPhrase(words, index, [
    lexicon.nonRecipients,
    lexicon.sentenceOpeners,
    lexicon.determiners,
    lexicon.negations,
  ])
}

/** True for a word that is more probably a name than ordinary vocabulary. */
export function isNameLike(utterance: Utterance, index: number): boolean {
  const { words, lexicon } = utterance
  const word = words[index]
  if (word?.kind !== 'word' || isFunctionWord(utterance, index)) return false
  const vocabulary = [
    lexicon.commonWords,
    lexicon.inanimateObjects,
    lexicon.verbs,
    lexicon.predicateOpeners,
    lexicon.copulas,
    lexicon.valueWords,
    lexicon.numerals,
    lexicon.fillers,
    lexicon.correctionMarkers,
    lexicon.callCancellations,
  ]
  if (hasAnyPhrase(words, index, vocabulary)) return false
  if (isCapitalized(utterance, index) || isSurname(utterance, index)) return true
  return !lexicon.commonWordPattern.test(word.key) && !lexicon.predicatePattern.test(word.key)
}

/** True for a word that can name a person on its own: a name or a role such as "Mom". */
export function isPersonWord(utterance: Utterance, index: number): boolean {
  const { words, lexicon } = utterance
  return (
    lexicon.roles.has(words, index) ||
    lexicon.ambiguousNames.has(words, index) ||
    isNameLike(utterance, index)
  )
}

export function isPossessive({ words }: Utterance, index: number): boolean {
  return words[index]?.key.endsWith("'s") ?? false
}
