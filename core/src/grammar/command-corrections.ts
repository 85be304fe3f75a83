import { matchBodyLink, matchMessageModifiers } from './body-link.ts'
import { matchCallSuffix } from './call-command.ts'
import { matchCommandHead, type CommandHead } from './command-head.ts'
import { matchCorrectionMarker, type CorrectionMarker } from './correction-marker.ts'
import { matchChannel } from './modifiers.ts'
import { findNameEnd } from './name-boundary.ts'
import { hasAnyPhrase } from './phrase-table.ts'
import { canStartName, findFixedNameEnd, findVerbComplement, MAX_NAME_WORDS } from './recipient.ts'
import { findIndexInRange, type Utterance, type Word } from './utterance.ts'
import { isCapitalized, isPersonWord, isPredicateStart } from './word-classes.ts'

/**
 * Applies the first correction of the verb, the recipient or the channel, and returns the words
 * that the speaker meant. Returns null when there is no such correction.
 */
export function applyCommandCorrection(utterance: Utterance, head: CommandHead): Word[] | null {
  if (!canStartName(utterance, head)) return null
  return head.features.action === 'message'
    ? correctMessage(utterance, head)
    : correctCall(utterance, head)
}

/** Returns the command at `index`, with `previousName` in place of a pronoun or a missing name. */
export function restartCommand(
  utterance: Utterance,
  index: number,
  previousName: Word[]
): Word[] | null {
  const { words, lexicon } = utterance
  const cancellation = lexicon.callCancellations.match(words, index)
  const start = cancellation?.value === 'withdrawal' ? cancellation.end : index
  const head = matchCommandHead(utterance, start)
  if (!head) return null
  const pronoun = lexicon.recipientPronouns.match(words, head.end)
  const omitsName = !cancellation && lexicon.callClosings.skip(words, head.end) === words.length
  if (pronoun || omitsName) {
    return [
      ...words.slice(start, head.end),
      ...previousName,
      ...words.slice(pronoun?.end ?? words.length),
    ]
  }
  return canStartName(utterance, head) ? words.slice(start) : null
}

function correctCall(utterance: Utterance, head: CommandHead): Word[] | null {
  const { words, lexicon } = utterance
  const searchStart = findFixedNameEnd(utterance, head) ?? head.end + 1
  const markerStart = findIndexInRange(searchStart, words.length, (index) =>
    hasAnyPhrase(words, index, [lexicon.verbConnectors, lexicon.correctionMarkers])
  )
  const marker = markerStart === null ? null : matchCorrectionMarker(utterance, markerStart)
  if (!marker) return null
  const findSuffixEnd = (index: number): number =>
    matchCallSuffix(utterance, index, head.features).end
  // "No video" is a label.
  if (findSuffixEnd(marker.start) > marker.start) return null

  const nameEnd = findIndexInRange(
    head.end + 1,
    Math.min(marker.start, head.end + MAX_NAME_WORDS),
    (index) => findSuffixEnd(index) === marker.start
  )
  const restartedWords = restartCommand(
    utterance,
    marker.end,
    words.slice(head.end, nameEnd ?? marker.start)
  )
  if (restartedWords) return restartedWords
  const correctsModifier =
    matchChannel(utterance, marker.end, head.features) !== null ||
    lexicon.labelPhrases.has(words, marker.end) ||
    (nameEnd !== null && lexicon.bareLabels.has(words, marker.end))
  if (correctsModifier) return removeWords(words, marker.start, marker.end)
  // Anything but a new name withdraws the call: "call Mom, no, thanks".
  const nameStart = skipToName(utterance, marker.end)
  const hasNewName =
    isPersonWord(utterance, nameStart) ||
    findFixedNameEnd(utterance, { ...head, end: nameStart }) !== null
  return hasNewName ? removeWords(words, head.end, nameStart) : []
}

function correctMessage(utterance: Utterance, head: CommandHead): Word[] | null {
  const { words } = utterance
  const nameEnd = findNameEnd(utterance, head)
  const modifiersEnd = matchMessageModifiers(utterance, nameEnd, head.features).end
  const marker = matchCorrectionMarker(utterance, modifiersEnd)
  if (!marker) return null

  if (modifiersEnd > nameEnd) {
    if (matchChannel(utterance, marker.end, head.features))
      return removeWords(words, nameEnd, marker.end)
    // The preposition is kept for "on Viber, no, Telegram".
    if (isBareAppCorrection(utterance, head, marker))
      return removeWords(words, nameEnd + 1, marker.end)
  }
  const restartedWords = restartCommand(utterance, marker.end, words.slice(head.end, nameEnd))
  if (restartedWords)
    return marker.isStrong || repeatsName(utterance, head, marker) ? restartedWords : null

  const nameStart = skipToName(utterance, marker.end)
  if (!isReplacementName(utterance, head, marker, nameStart)) return null
  return [
    ...words.slice(0, head.end),
    ...words.slice(nameEnd, modifiersEnd),
    ...words.slice(nameStart),
  ]
}

function isBareAppCorrection(
  utterance: Utterance,
  head: CommandHead,
  marker: CorrectionMarker
): boolean {
  const app = utterance.lexicon.apps.match(utterance.words, marker.end)
  // "No signal here" is a message.
  return (
    app !== null &&
    (marker.isStrong ||
      app.value.messenger !== 'signal' ||
      matchBodyLink(utterance, app.end, head.features).isExplicit)
  )
}

function repeatsName(utterance: Utterance, head: CommandHead, marker: CorrectionMarker): boolean {
  const { words } = utterance
  const secondHead = matchCommandHead(utterance, marker.end)
  return secondHead !== null && words[secondHead.end]?.key === words[head.end]?.key
}

/** Tells "tell Anna, sorry, Sarah that I left" from "tell Anna sorry, Sarah is late". */
function isReplacementName(
  utterance: Utterance,
  head: CommandHead,
  marker: CorrectionMarker,
  nameStart: number
): boolean {
  if (!isPersonWord(utterance, nameStart)) return false
  const { words, lexicon } = utterance
  const role = lexicon.roles.match(words, nameStart)?.value
  const isRole = role !== undefined && role !== 'location'
  if (isCapitalized(utterance, head.end) && !isCapitalized(utterance, nameStart) && !isRole)
    return false
  const newHead = { ...head, end: nameStart }
  const nameEnd = findNameEnd(utterance, newHead)
  const isMarked =
    matchBodyLink(utterance, nameEnd, head.features).isExplicit ||
    findVerbComplement(utterance, newHead)?.start === nameEnd
  if (isMarked) return true
  if (marker.isStrong) return !isPredicateStart(utterance, nameEnd)
  // The same name is a form of address: "text Mom sorry Mom I'm late".
  const isAnotherName =
    (isRole || isCapitalized(utterance, nameStart)) &&
    words[nameStart]?.key !== words[head.end]?.key
  const isInflectedAsRecipient = lexicon.dativePattern?.test(words[nameStart]?.key ?? '') ?? true
  return isAnotherName && isInflectedAsRecipient && lexicon.subjects.has(words, nameEnd)
}

function skipToName({ words, lexicon }: Utterance, start: number): number {
  return lexicon.determiners.skip(words, lexicon.recipientPrepositions.skip(words, start))
}

function removeWords(words: Word[], start: number, end: number): Word[] {
  return [...words.slice(0, start), ...words.slice(end)]
}
