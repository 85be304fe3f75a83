import type { Features } from './lexicon/types.ts'
import { hasAnyPhrase, type Match } from './phrase-table.ts'
import { isPhrasedAsQuestion, type Utterance } from './utterance.ts'
import { isCertainPerson } from './word-classes.ts'

/** True when a quote, a linker or a complementizer starts at `index`. */
export function isIntroducerStart(
  utterance: Utterance,
  index: number,
  features: Features
): boolean {
  return (
    isQuoteStart(utterance, index) ||
    matchLinker(utterance, index, features) !== null ||
    skipComplementizer(utterance, index, features) > index
  )
}

export function isQuoteStart({ words }: Utterance, index: number): boolean {
  return /:(?![()-])|["“„«]$|\s'$/.test(words[index]?.separator ?? '')
}

/** Matches a phrase that introduces the body: "saying", "and ask her". */
export function matchLinker(
  utterance: Utterance,
  start: number,
  features: Features
): Match<Features> | null {
  const { words, lexicon } = utterance
  if (isQuoteStart(utterance, start)) return null
  const linker = lexicon.linkers.match(words, start)
  if (linker || features.verbClass) return linker

  const sendLinker = lexicon.sendLinkers.match(words, start)
  if (sendLinker) return sendLinker.value && { value: sendLinker.value, end: sendLinker.end }

  const clauseLinker = lexicon.clauseLinkers.match(words, start)
  return clauseLinker && precedesClause(utterance, clauseLinker) ? clauseLinker : null
}

export function skipComplementizer(
  utterance: Utterance,
  start: number,
  features: Features
): number {
  const { words, lexicon, text } = utterance
  const phrase = lexicon.complementizers.match(words, start)
  if (!phrase || phrase.value === 'literal') return start
  // "Що" means "what" after "запитай", and in a dictated question.
  const isDictatedQuestion =
    !features.verbClass &&
    /^[^,.!]*\?$/.test(text.slice(words[start]?.start)) &&
    !isPhrasedAsQuestion(utterance)
  if (
    (features.verbClass === 'ask' || isDictatedQuestion) &&
    lexicon.clauseMarkers.has(words, start)
  )
    return start
  if (phrase.value === 'complementizer') return phrase.end
  return features.verbClass ? start + 1 : start
}

function precedesClause(utterance: Utterance, { value, end }: Match<Features>): boolean {
  const { words, lexicon } = utterance
  if (isQuoteStart(utterance, end)) return true
  if (value.verbClass !== 'ask') return lexicon.subjects.has(words, end)
  // "Ask for the address" is addressed to the app, and "ask for Mike" to the recipient.
  const preposition = lexicon.recipientPrepositions.match(words, end)
  return (
    hasAnyPhrase(words, end, [lexicon.clauseMarkers, lexicon.auxiliaries]) ||
    (preposition !== null && !isCertainPerson(utterance, preposition.end))
  )
}
