import { hasAnyPhrase } from './phrase-table.ts'
import { hasPauseBefore, type Utterance } from './utterance.ts'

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

/** Returns the index after the run of person words at `start`. */
export function skipPersonWords(utterance: Utterance, start: number): number {
  let end = start
  while (isPersonWord(utterance, end)) end++
  return end
}

/** True for "Anna" and "mom", but not for "anna", which could be any word missing from the lexicon. */
export function isCertainPerson(utterance: Utterance, index: number): boolean {
  const role = utterance.lexicon.roles.match(utterance.words, index)
  if (role) return role.value !== 'location'
  return (
    isCapitalized(utterance, index) &&
    isPersonWord(utterance, index) &&
    !isPossessive(utterance, index)
  )
}

/** Returns the gender that a recipient's name or a pronoun shows, or null when it shows none. */
export function getGender(
  { words, lexicon }: Utterance,
  index: number
): 'feminine' | 'masculine' | null {
  const key = words[index]?.key ?? ''
  if (lexicon.femininePattern.test(key)) return 'feminine'
  return lexicon.masculinePattern.test(key) ? 'masculine' : null
}

/** True when a new clause probably starts at `index`. */
export function isClauseOpener(utterance: Utterance, index: number): boolean {
  const { words, lexicon } = utterance
  return (
    hasPauseBefore(utterance, index) ||
    (lexicon.auxiliaries.has(words, index) && lexicon.subjects.has(words, index + 1)) ||
    hasAnyPhrase(words, index, [
      lexicon.sentenceOpeners,
      lexicon.determiners,
      lexicon.questionWords,
    ])
  )
}

/** True for "Smith" in "John. Smith": a recogniser adds a full stop wherever the speaker pauses. */
export function isNameAfterStop(utterance: Utterance, index: number): boolean {
  const { words, lexicon } = utterance
  return (
    words[index]?.separator === '. ' &&
    isNameLike(utterance, index) &&
    !lexicon.roles.has(words, index) &&
    lexicon.roles.match(words, index - 1)?.value !== 'standalone'
  )
}

export function isPossessive({ words }: Utterance, index: number): boolean {
  return words[index]?.key.endsWith("'s") ?? false
}
