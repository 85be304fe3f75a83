import { matchBodyLink } from './body-link.ts'
import type { CommandHead } from './command-head.ts'
import { matchObject } from './modifiers.ts'
import { hasAnyPhrase } from './phrase-table.ts'
import { findShortestNameEnd, MAX_NAME_WORDS } from './recipient.ts'
import { findIndexInRange, hasPauseBefore, listIndexes, type Utterance } from './utterance.ts'
import {
  isCapitalized,
  isClauseOpener,
  isFunctionWord,
  isNameAfterStop,
  isNameLike,
  isPersonWord,
  isPossessive,
  isPredicateStart,
  isSurname,
} from './word-classes.ts'

/** Returns the most probable end of the name of a message's recipient. */
export function findNameEnd(utterance: Utterance, head: CommandHead): number {
  const shortestEnd = findShortestNameEnd(utterance, head.end)
  const longestEnd = findLongestNameEnd(utterance, head, shortestEnd)
  if (longestEnd === shortestEnd) return shortestEnd
  const isMarked = matchBodyLink(utterance, longestEnd, head.features).isExplicit
  if (isMarked && isWholeName(utterance, head, shortestEnd, longestEnd)) return longestEnd
  return (
    findIndexInRange(shortestEnd, longestEnd, (index) => !continuesName(utterance, head, index)) ??
    longestEnd
  )
}

/** Returns the possible ends of the name other than `bestEnd`, for the address book to settle. */
export function listOtherNameEnds(
  utterance: Utterance,
  head: CommandHead,
  bestEnd: number
): number[] {
  const shortestEnd = findShortestNameEnd(utterance, head.end)
  return listIndexes(shortestEnd, findLongestNameEnd(utterance, head, shortestEnd) + 1).filter(
    (end) => {
      if (end === bestEnd || isFunctionWord(utterance, end - 1)) return false
      return end > bestEnd || !isCertainNameWord(utterance, head, end, bestEnd)
    }
  )
}

/** Moving such a word into the body would offer John Smith for "tell John Baker that I left". */
function isCertainNameWord(
  utterance: Utterance,
  head: CommandHead,
  index: number,
  nameEnd: number
): boolean {
  if (isCapitalized(utterance, index) || isSurname(utterance, index))
    return isClauseStart(utterance, head, nameEnd)
  if (!head.features.verbClass || isCapitalized(utterance, head.end)) return false
  const link = matchBodyLink(utterance, nameEnd, head.features)
  // A preposition can also continue a body: "tell john kudos to the team".
  return (
    link.isExplicit &&
    (link.bodyStart > nameEnd || !utterance.lexicon.connectives.has(utterance.words, nameEnd))
  )
}

/** A name never extends past a pause, most function words or an explicit link to the body. */
function findLongestNameEnd(utterance: Utterance, head: CommandHead, shortestEnd: number): number {
  const { words, lexicon } = utterance
  const limit = Math.min(head.end + MAX_NAME_WORDS - 1, words.length)
  const innerWords = [lexicon.nameConnectors, lexicon.verbConnectors, lexicon.determiners]
  const isLastNameWord = (index: number): boolean =>
    isNameAfterStop(utterance, index) &&
    index + 1 < words.length &&
    isClauseStart(utterance, head, index + 1)
  const isBoundary = (index: number): boolean =>
    (hasPauseBefore(utterance, index) && !isLastNameWord(index)) ||
    (isPossessive(utterance, index - 1) && matchObject(utterance, index, head.features) !== null) ||
    words[index]?.kind === 'symbol' ||
    (isFunctionWord(utterance, index) && !hasAnyPhrase(words, index, innerWords)) ||
    matchBodyLink(utterance, index, head.features).isExplicit
  return findIndexInRange(shortestEnd, limit, isBoundary) ?? limit
}

/** True when all the words in [`start`, `end`), which an explicit link follows, can be a name. */
function isWholeName(utterance: Utterance, head: CommandHead, start: number, end: number): boolean {
  const { words, lexicon } = utterance
  for (const index of listIndexes(start, end)) {
    const connector = lexicon.nameConnectors.match(words, index)
    if (connector) return connector.end === end - 1
    if (isPossessive(utterance, index)) return false
    const joinsTwoNames =
      lexicon.verbConnectors.has(words, index) &&
      index + 1 < end &&
      isPersonWord(utterance, index + 1) &&
      !lexicon.clauseMarkers.has(words, index)
    if (joinsTwoNames) return index + 2 === end
    const isName = isCapitalized(utterance, index)
      ? !isFunctionWord(utterance, index) &&
        (head.features.verbClass !== undefined || isPersonWord(utterance, index))
      : isNameLike(utterance, index) &&
        (head.features.verbClass !== undefined || !isCapitalized(utterance, head.end))
    if (!isName && !completesName(utterance, index)) return false
  }
  return true
}

/** Decides whether `words[index]` belongs to the name when nothing marks the start of the body. */
function continuesName(utterance: Utterance, head: CommandHead, index: number): boolean {
  const { words, lexicon } = utterance
  if (completesName(utterance, index)) return true
  if (hasPauseBefore(utterance, index)) return isSurname(utterance, index)
  const previousRole = lexicon.roles.match(words, index - 1)?.value
  // "My soccer coach" is one name.
  const isQualifiedRole =
    !previousRole &&
    lexicon.determiners.has(words, index - 2) &&
    lexicon.roles.match(words, index)?.value === 'title'
  if (isQualifiedRole && !isCapitalized(utterance, index))
    return !isPredicateStart(utterance, index + 1)
  if (
    (previousRole && previousRole !== 'title') ||
    !isNameLike(utterance, index) ||
    isPossessive(utterance, index)
  )
    return false
  if (isSurname(utterance, index)) return true
  if (!isCapitalized(utterance, index)) {
    const isInflectedAsName = lexicon.dativePattern?.test(words[index]?.key ?? '') ?? true
    return (
      isInflectedAsName &&
      !isCapitalized(utterance, index - 1) &&
      isClauseStart(utterance, head, index + 1)
    )
  }
  // "Bill" is the subject of the body in "text Mark Bill is late" and "text Mark Bill and I left".
  const isSubject =
    isPredicateStart(utterance, index + 1) || lexicon.connectives.has(words, index + 1)
  return !isSubject || isClauseStart(utterance, head, index + 1)
}

/** True for the second word of "Mr Lee", "little sister" and "Anna's mom". */
function completesName(utterance: Utterance, index: number): boolean {
  const followsPrefix =
    utterance.lexicon.namePrefixes.has(utterance.words, index - 1) ||
    isPossessive(utterance, index - 1)
  return followsPrefix && !isFunctionWord(utterance, index)
}

/** True when the words from `index` on are a complete body, or there are none. */
function isClauseStart(utterance: Utterance, head: CommandHead, index: number): boolean {
  const { words, lexicon } = utterance
  const link = matchBodyLink(utterance, index, head.features)
  return (
    link.isExplicit ||
    link.bodyStart === words.length ||
    isClauseOpener(utterance, index) ||
    (head.features.verbClass === 'ask' && lexicon.auxiliaries.has(words, index))
  )
}
