import type { BodyLink } from './body-link.ts'
import type { Features } from './lexicon/types.ts'
import { matchChannel } from './modifiers.ts'
import {
  findIndexInRange,
  hasPauseBefore,
  isSentenceStart,
  listIndexes,
  type Utterance,
} from './utterance.ts'

const MAX_CHANNEL_WORDS = 7
const MAX_INSTRUCTION_WORDS = 5
/** How many words before an app's name can show that the message is about the app. */
const CONTEXT_WORD_COUNT = 7

/**
 * Finds a channel that is named after the body: "I landed, on Viber". Returns null when the app
 * may belong to the message, as in "I saw it on Viber": a wrong channel is easier to notice and
 * to change than missing words.
 */
export function findTrailingChannel(
  utterance: Utterance,
  link: BodyLink
): { start: number; features: Features } | null {
  const { words, lexicon, text } = utterance
  const endsInsideQuotes = /["”»][.!?]?$/.test(text.slice(-2))
  if (link.features.messenger || endsInsideQuotes) return null

  const firstIndex = Math.max(link.bodyStart + 1, words.length - MAX_CHANNEL_WORDS)
  for (const channelStart of listIndexes(firstIndex, words.length)) {
    const channel = matchChannel(utterance, channelStart, link.features)
    if (!channel?.value.messenger || lexicon.fillers.skip(words, channel.end) < words.length)
      continue
    const instructionStart = findIndexInRange(
      Math.max(link.bodyStart + 1, channelStart - MAX_INSTRUCTION_WORDS),
      channelStart,
      (index) => lexicon.sendInstructions.match(words, index)?.end === channelStart
    )
    const start = instructionStart ?? channelStart
    const belongsToBody =
      isAboutApp(utterance, link.bodyStart, start) ||
      (instructionStart !== null && isInstructionForRecipient(utterance, link, start))
    return belongsToBody ? null : { start, features: channel.value }
  }
  return null
}

function isAboutApp(utterance: Utterance, bodyStart: number, channelStart: number): boolean {
  const { words, lexicon } = utterance
  const contextStart = Math.max(bodyStart, channelStart - CONTEXT_WORD_COUNT)
  // Stays true while only pronouns and adverbs precede the app: "is she still on Viber".
  let isPredicate = !hasPauseBefore(utterance, channelStart)
  for (let index = channelStart - 1; index >= contextStart; index--) {
    if (isSentenceStart(utterance, index + 1)) return false
    if (lexicon.appContextWords.has(words, index)) return true
    const startsShortQuestion =
      index === bodyStart &&
      channelStart - index <= 3 &&
      lexicon.auxiliaries.has(words, index) &&
      !lexicon.subjects.has(words, index + 1)
    if (lexicon.copulas.has(words, index) && (isPredicate || startsShortQuestion)) return true
    isPredicate &&= [lexicon.subjects, lexicon.negations, lexicon.adverbs].some((table) =>
      table.has(words, index)
    )
  }
  return isPredicate
}

/** True for "send it" in "to sign it and send it by email" and "I will send it by email". */
function isInstructionForRecipient(utterance: Utterance, link: BodyLink, start: number): boolean {
  const { words, lexicon } = utterance
  if (isSentenceStart(utterance, start)) return false
  const isRequest = lexicon.requestMarkers.has(words, link.bodyStart)
  const continuesClause = [
    lexicon.subjects,
    lexicon.auxiliaries,
    lexicon.negations,
    lexicon.adverbs,
    lexicon.verbConnectors,
  ].some((table) => table.has(words, start - 1))
  return isRequest || (continuesClause && !hasPauseBefore(utterance, start))
}
