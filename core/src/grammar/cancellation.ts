import type { CommandHead } from './command-head.ts'
import { findIndexInRange, listIndexes, type Utterance } from './utterance.ts'
import { isCertainPerson, isNameLike } from './word-classes.ts'

const MAX_CANCELLATION_WORDS = 8

/** True when the speaker withdrew the command: "call Mom, no wait, cancel that". */
export function isCancelled(utterance: Utterance, head: CommandHead): boolean {
  return head.features.action === 'message'
    ? isMessageCancelled(utterance, head.end)
    : isCallCancelled(utterance, head.end)
}

function isMessageCancelled({ words, lexicon }: Utterance, nameStart: number): boolean {
  const firstIndex = Math.max(nameStart, words.length - MAX_CANCELLATION_WORDS)
  return listIndexes(firstIndex, words.length).some(
    (index) =>
      lexicon.messageCancellations.match(words, index)?.end === words.length &&
      !lexicon.verbConnectors.has(words, index - 1)
  )
}

function isCallCancelled(utterance: Utterance, nameStart: number): boolean {
  const { words, lexicon } = utterance
  const purposeStart =
    findIndexInRange(nameStart, words.length, (index) =>
      lexicon.purposeOpeners.has(words, index)
    ) ?? words.length

  return listIndexes(nameStart + 1, words.length).some((index) => {
    const cancellation = lexicon.callCancellations.match(words, index)
    if (!cancellation) return index === words.length - 1 && lexicon.negations.has(words, index)
    if (cancellation.value === 'withdrawal') return index !== purposeStart + 1
    if (cancellation.value === 'ambiguous' && isNameLike(utterance, cancellation.end)) return false
    // Another person is excluded in "подзвони татові, а не мамі".
    const isContrast =
      lexicon.contrastConnectors.has(words, index - 1) &&
      isCertainPerson(utterance, cancellation.end) &&
      words[cancellation.end]?.key !== words[nameStart]?.key
    if (isContrast) return false
    return (
      index < purposeStart ||
      cancellation.end === words.length ||
      lexicon.correctionMarkers.has(words, index - 1)
    )
  })
}
