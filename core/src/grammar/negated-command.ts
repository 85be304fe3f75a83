import { restartCommand } from './command-corrections.ts'
import { matchCommandHead } from './command-head.ts'
import { MAX_NAME_WORDS } from './recipient.ts'
import { findIndexInRange, hasPauseBefore, type Utterance } from './utterance.ts'
import { isCertainPerson, isPersonWord, isPossessive, skipPersonWords } from './word-classes.ts'

/** Returns "call Dad" for "don't call Mom, call Dad". Returns any other utterance unchanged. */
export function removeNegatedCommand(utterance: Utterance): Utterance {
  const { words, lexicon } = utterance
  const negationStart = lexicon.correctionMarkers.skip(words, lexicon.preambles.skip(words, 0))
  const negation = lexicon.callCancellations.match(words, negationStart)
  const head = negation?.value === 'negation' ? matchCommandHead(utterance, negation.end) : null
  if (!head) return utterance

  const lastIndex = Math.min(skipPersonWords(utterance, head.end), head.end + MAX_NAME_WORDS)
  const nameEnd = findIndexInRange(head.end + 1, lastIndex + 1, (index) =>
    isNewCommandStart(utterance, index)
  )
  if (nameEnd === null) return utterance
  // The negation covers both verbs in "don't let Mom call Dad" and "don't call Mom and text Dad".
  const takesVerbPhrase = head.verb.needsObject ?? head.features.verbClass !== undefined
  const isNegatedToo =
    lexicon.verbConnectors.has(words, nameEnd) ||
    (takesVerbPhrase && !hasPauseBefore(utterance, nameEnd))
  if (isNegatedToo) return utterance
  return {
    ...utterance,
    words: restartCommand(utterance, nameEnd, words.slice(head.end, nameEnd)) ?? words,
  }
}

/** Tells "(don't call Mom) phone Dad" from "(don't call Mom's) phone anymore". */
function isNewCommandStart(utterance: Utterance, index: number): boolean {
  const head = matchCommandHead(utterance, index)
  if (!head || isPossessive(utterance, index - 1)) return false
  const isRecipient = hasPauseBefore(utterance, index) ? isPersonWord : isCertainPerson
  return (
    isRecipient(utterance, head.end) ||
    utterance.lexicon.recipientPronouns.has(utterance.words, head.end)
  )
}
