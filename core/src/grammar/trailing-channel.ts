import type { BodyLink } from './body-link.ts'
import type { Features } from './lexicon/types.ts'
import { matchChannel } from './modifiers.ts'
import { hasAnyPhrase } from './phrase-table.ts'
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
): { start: number; features: Features; isCertain: boolean } | null {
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
    const isPartOfSentence =
      instructionStart === null
        ? lexicon.ambiguousChannels.has(words, start)
        : isInstructionForRecipient(utterance, link, start)
    const belongsToBody = isPartOfSentence || isAboutApp(utterance, link.bodyStart, start)
    if (belongsToBody) return null
    const isCertain = instructionStart === null && hasPauseBefore(utterance, start)
    return { start, features: channel.value, isCertain }
  }
  return null
}

function isAboutApp(utterance: Utterance, bodyStart: number, channelStart: number): boolean {
  const { words, lexicon } = utterance
  const contextIndexes = listIndexes(
    Math.max(bodyStart, channelStart - CONTEXT_WORD_COUNT),
    channelStart + 1
  )
  const sentenceStart =
    contextIndexes.filter((index) => isSentenceStart(utterance, index)).at(-1) ?? 0
  const sentenceIndexes = contextIndexes.filter(
    (index) => index >= sentenceStart && index < channelStart
  )
  if (sentenceIndexes.some((index) => lexicon.appActivityVerbs.has(words, index))) return true
  if (hasPauseBefore(utterance, channelStart)) return false
  return (
    lexicon.appContentWords.has(words, channelStart - 1) ||
    isPredicate(utterance, bodyStart, channelStart)
  )
}

/** True when the app completes "to be": "she's on Viber", "is she still on Viber". */
function isPredicate(utterance: Utterance, bodyStart: number, channelStart: number): boolean {
  const { words, lexicon } = utterance
  if (!lexicon.locativePrepositions.has(words, channelStart)) return false
  const skippedWords = [lexicon.subjects, lexicon.roles, lexicon.negations, lexicon.adverbs]
  let index = channelStart - 1
  while (index >= bodyStart && !lexicon.copulas.has(words, index)) {
    const isLocation = lexicon.roles.match(words, index)?.value === 'location'
    if (isLocation || !hasAnyPhrase(words, index, skippedWords)) return false
    index--
  }
  return true
}

/** True for "send it" in "to sign it and send it by email" and "I will send it by email". */
function isInstructionForRecipient(utterance: Utterance, link: BodyLink, start: number): boolean {
  const { words, lexicon } = utterance
  if (isSentenceStart(utterance, start)) return false
  const isRequest = lexicon.requestMarkers.has(words, link.bodyStart)
  const continuesClause = hasAnyPhrase(words, start - 1, [
    lexicon.subjects,
    lexicon.auxiliaries,
    lexicon.negations,
    lexicon.adverbs,
    lexicon.verbConnectors,
  ])
  return isRequest || (continuesClause && !hasPauseBefore(utterance, start))
}
