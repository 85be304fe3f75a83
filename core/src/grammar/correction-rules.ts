import type { CorrectionMarker } from './correction-marker.ts'
import {
  findIndexInRange,
  hasPauseBefore,
  isSentenceStart,
  listIndexes,
  type Utterance,
  type Word,
} from './utterance.ts'
import { isCapitalized, isFunctionWord, isNameLike, isPredicateStart } from './word-classes.ts'

/** Replaces the words [`start`, `end`) with `replacement`. */
export interface Correction {
  start: number
  end: number
  replacement: Word[]
}

const MAX_PHRASE_WORDS = 4
const MAX_UNIT_WORDS = 2
const NEGATION_SCOPE_WORDS = 6

/**
 * Returns the correction that `marker` signals in `body`. A marker counts only between two parallel
 * phrases, so "I said no, really" has none.
 */
export function findCorrection(body: Utterance, marker: CorrectionMarker): Correction | null {
  return (
    findValueCorrection(body, marker) ??
    findPhraseCorrection(body, marker) ??
    findWordCorrection(body, marker)
  )
}

/** Handles "at six, no, at seven" and "in ten minutes, I mean fifteen". */
function findValueCorrection(body: Utterance, marker: CorrectionMarker): Correction | null {
  const { words, lexicon } = body
  const newStart = findIndexInRange(
    marker.end,
    marker.end + MAX_PHRASE_WORDS,
    (index) => getValueClass(body, index) !== null
  )
  if (newStart === null) return null
  const isSameClass = (index: number): boolean =>
    getValueClass(body, index) === getValueClass(body, newStart)
  const newEnd =
    findIndexInRange(newStart, words.length, (index) => !isSameClass(index)) ?? words.length

  const oldEnd = listIndexes(marker.start - MAX_UNIT_WORDS, marker.start + 1)
    .reverse()
    .find((end) => isSameClass(end - 1))
  if (oldEnd === undefined) return null
  let oldStart = oldEnd - 1
  while (isSameClass(oldStart - 1) && !hasPauseBefore(body, oldStart)) oldStart--

  const leadWords = words.slice(marker.end, newStart)
  const unitWords = words.slice(oldEnd, marker.start)
  const isLeadRepeated = hasWordsAt(words, oldStart - leadWords.length, leadWords)
  const addsPreposition =
    leadWords.length === 1 &&
    lexicon.locativePrepositions.has(words, marker.end) &&
    getValueClass(body, newStart) === 'day'
  if (!isLeadRepeated && !addsPreposition) return null
  const isUnitRepeated = hasWordsAt(words, newEnd, unitWords)
  if (!isUnitRepeated && !isPhraseEnd(body, newEnd)) return null

  const end = isUnitRepeated ? newEnd + unitWords.length : newEnd
  const isName = getValueClass(body, newStart) === 'name'
  if (isName && !(marker.isStrong && isUnitRepeated)) return null
  if ((isName || !marker.isStrong) && isOrdinarySpeech(body, marker, oldStart, end)) return null
  const replacesPreposition =
    !isLeadRepeated && lexicon.locativePrepositions.has(words, oldStart - 1)
  return {
    start: replacesPreposition ? oldStart - 1 : oldStart,
    end,
    replacement: [...words.slice(isLeadRepeated ? newStart : marker.end, newEnd), ...unitWords],
  }
}

/** Handles a phrase that restarts with the same word: "at the cafe, no wait, at the park". */
function findPhraseCorrection(body: Utterance, marker: CorrectionMarker): Correction | null {
  const { words, lexicon } = body
  const firstWord = words[marker.end]
  if (!marker.isStrong || !firstWord) return null
  const start = listIndexes(marker.start - MAX_PHRASE_WORDS, marker.start - 1)
    .reverse()
    .find((index) => words[index]?.key === firstWord.key)
  if (start === undefined) return null

  const isClause = listIndexes(start, marker.start).some(
    (index) =>
      lexicon.subjects.has(words, index) ||
      isPredicateStart(body, index) ||
      (index > start && hasPauseBefore(body, index))
  )
  const maxEnd = marker.end + (marker.start - start) + 1
  const isParallel =
    words[start + 1]?.key === words[marker.end + 1]?.key ||
    listIndexes(marker.end + 2, maxEnd + 1).some((index) => isPhraseEnd(body, index))
  return isParallel && !isClause ? { start, end: marker.end + 1, replacement: [firstWord] } : null
}

/** Handles one word that ends the phrase: "buy milk, I mean bread". */
function findWordCorrection(body: Utterance, marker: CorrectionMarker): Correction | null {
  const { words, lexicon } = body
  const oldIndex = marker.start - 1
  const isContentWord = (index: number): boolean =>
    words[index]?.kind === 'word' &&
    !isFunctionWord(body, index) &&
    !lexicon.adverbs.has(words, index) &&
    !lexicon.commonWordPattern.test(words[index].key) &&
    getValueClass(body, index) === null
  // An unknown word before the old one may be its adjective, as in "skimmed milk".
  const isWholePhrase = oldIndex > 0 && !isNameLike(body, oldIndex - 1)
  const isCorrection =
    marker.isStrong &&
    isWholePhrase &&
    isContentWord(oldIndex) &&
    isContentWord(marker.end) &&
    isPhraseEnd(body, marker.end + 1)
  return isCorrection
    ? { start: oldIndex, end: marker.end + 1, replacement: words.slice(marker.end, marker.end + 1) }
    : null
}

/** True for "I can't do Monday, sorry, Tuesday", "at six, no one came" and "today no, tomorrow". */
function isOrdinarySpeech(
  body: Utterance,
  marker: CorrectionMarker,
  oldStart: number,
  end: number
): boolean {
  const { words, lexicon } = body
  const isNegated = listIndexes(oldStart - NEGATION_SCOPE_WORDS, marker.start).some((index) =>
    lexicon.negations.has(words, index)
  )
  const startsClause =
    !isPhraseEnd(body, end) && (isPredicateStart(body, end) || lexicon.subjects.has(words, end))
  const endsClause =
    isSentenceStart(body, marker.end) ||
    (hasPauseBefore(body, marker.end) && !hasPauseBefore(body, marker.start))
  return isNegated || startsClause || endsClause
}

function getValueClass(body: Utterance, index: number): string | null {
  const { words, lexicon } = body
  const word = words[index]
  if (!word) return null
  if (word.kind === 'number' || /^\p{Sc}/u.test(word.key) || lexicon.numerals.has(words, index))
    return 'number'
  const valueClass = lexicon.valueWords.match(words, index)?.value
  return valueClass ?? (isCapitalized(body, index) && isNameLike(body, index) ? 'name' : null)
}

function isPhraseEnd(body: Utterance, index: number): boolean {
  return index === body.words.length || hasPauseBefore(body, index)
}

function hasWordsAt(words: Word[], start: number, expectedWords: Word[]): boolean {
  return expectedWords.every((word, offset) => words[start + offset]?.key === word.key)
}
