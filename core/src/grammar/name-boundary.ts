import { matchBodyLink } from './body-link.ts'
import type { CommandHead } from './command-head.ts'
import { findShortestNameEnd, MAX_NAME_WORDS } from './recipient.ts'
import { findIndexInRange, hasPauseBefore, listIndexes, type Utterance } from './utterance.ts'
import {
  isCapitalized,
  isFunctionWord,
  isNameLike,
  isPersonWord,
  isPredicateStart,
  isSurname,
} from './word-classes.ts'

/** Returns the indexes at which the name of a message's recipient can end, most probable first. */
export function listNameEnds(utterance: Utterance, head: CommandHead): [number, ...number[]] {
  const shortestEnd = findShortestNameEnd(utterance, head.end)
  const longestEnd = findLongestNameEnd(utterance, head, shortestEnd)
  const isMarked =
    matchBodyLink(utterance, longestEnd, head.features).isExplicit &&
    isWholeName(utterance, head, shortestEnd, longestEnd)
  const bestEnd = isMarked
    ? longestEnd
    : (findIndexInRange(
        shortestEnd,
        longestEnd,
        (index) => !continuesName(utterance, head, index)
      ) ?? longestEnd)

  // Moving an evident surname into the body would offer "John Smith" for "John Baker".
  const isBodyStartEvident = isMarked || isClauseStart(utterance, head, bestEnd)
  const splitsName = (end: number): boolean =>
    end < bestEnd &&
    isBodyStartEvident &&
    (isCapitalized(utterance, end) ||
      isSurname(utterance, end) ||
      (isMarked && isReportingVerbWithPlainName(utterance, head)))
  const otherEnds = listIndexes(shortestEnd, longestEnd + 1).filter(
    (end) =>
      end !== bestEnd &&
      !splitsName(end) &&
      (end === shortestEnd || !isFunctionWord(utterance, end - 1))
  )
  return [bestEnd, ...otherEnds]
}

/** A name never extends past a pause, a subject pronoun or an explicit link to the body. */
function findLongestNameEnd(utterance: Utterance, head: CommandHead, shortestEnd: number): number {
  const { words, lexicon } = utterance
  const limit = Math.min(head.end + MAX_NAME_WORDS - 1, words.length)
  const isBoundary = (index: number): boolean =>
    hasPauseBefore(utterance, index) ||
    words[index]?.kind === 'symbol' ||
    lexicon.subjects.has(words, index) ||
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
    if (!isName && !lexicon.namePrefixes.has(words, index - 1)) return false
  }
  return true
}

/** Decides whether `words[index]` belongs to the name when nothing marks the start of the body. */
function continuesName(utterance: Utterance, head: CommandHead, index: number): boolean {
  const { words, lexicon } = utterance
  if (lexicon.namePrefixes.has(words, index - 1)) return !isFunctionWord(utterance, index)
  const previousRole = lexicon.roles.match(words, index - 1)?.value
  if (
    previousRole === 'standalone' ||
    !isNameLike(utterance, index) ||
    isPossessive(utterance, index)
  )
    return false
  if (isSurname(utterance, index)) return true
  if (!isCapitalized(utterance, index)) {
    return !isCapitalized(utterance, index - 1) && isClauseStart(utterance, head, index + 1)
  }
  // "Bill" is the subject of the body in "text Mark Bill is late" and "text Mark Bill and I left".
  const isSubject =
    isPredicateStart(utterance, index + 1) || lexicon.connectives.has(words, index + 1)
  return !isSubject || isClauseStart(utterance, head, index + 1)
}

/** True when the words from `index` on are a complete body, or there are none. */
function isClauseStart(utterance: Utterance, head: CommandHead, index: number): boolean {
  const { words, lexicon } = utterance
  const link = matchBodyLink(utterance, index, head.features)
  if (link.isExplicit || link.bodyStart === words.length || hasPauseBefore(utterance, index))
    return true
  const isQuestion =
    lexicon.auxiliaries.has(words, index) &&
    (head.features.verbClass === 'ask' || lexicon.subjects.has(words, index + 1))
  return (
    isQuestion ||
    [lexicon.sentenceOpeners, lexicon.determiners, lexicon.questionWords].some((table) =>
      table.has(words, index)
    )
  )
}

function isReportingVerbWithPlainName(utterance: Utterance, head: CommandHead): boolean {
  return head.features.verbClass !== undefined && !isCapitalized(utterance, head.end)
}

function isPossessive({ words }: Utterance, index: number): boolean {
  return words[index]?.key.endsWith("'s") ?? false
}
