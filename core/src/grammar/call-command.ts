import type { CommandHead } from './command-head.ts'
import { CONFIDENCE } from './confidence.ts'
import type { Features } from './lexicon/types.ts'
import { matchChannel } from './modifiers.ts'
import type { Match } from './phrase-table.ts'
import {
  describeRecipient,
  findNameAfterRole,
  findShortestNameEnd,
  MAX_NAME_WORDS,
} from './recipient.ts'
import type { CommandParse } from './types.ts'
import { hasPauseBefore, listIndexes, type Span, type Utterance } from './utterance.ts'
import { isNameAfterStop } from './word-classes.ts'

/** Returns the interpretations of a call whose name starts at `head.end`, best first. */
export function listCallParses(utterance: Utterance, head: CommandHead): CommandParse[] {
  const { words, lexicon } = utterance
  const { features, end: start } = head
  const nameEnds = listIndexes(
    findShortestNameEnd(utterance, start),
    Math.min(start + MAX_NAME_WORDS, words.length) + 1
  )
  const findSuffixEnd = (end: number): number => matchCallSuffix(utterance, end, features).end
  const bestEnd = nameEnds.find((end) => isCallEnd(utterance, findSuffixEnd(end)))
  if (bestEnd === undefined || lexicon.inanimateObjects.skip(words, start) >= bestEnd) return []
  // "Phone battery is low" is a statement.
  if (lexicon.copulas.has(words, bestEnd) && !lexicon.sentenceOpeners.has(words, bestEnd)) return []

  const bestName = { start, end: bestEnd }
  const longerEnds = lexicon.fillers.has(words, bestEnd)
    ? []
    : nameEnds.filter((end) => end > bestEnd && findSuffixEnd(end) === words.length).slice(0, 2)
  const shorterEnds = nameEnds.filter(
    (end) =>
      end < bestEnd && (lexicon.nameConnectors.has(words, end) || hasPauseBefore(utterance, end))
  )
  const otherNames = [...longerEnds, ...shorterEnds]
    .filter(
      (end) => !lexicon.connectives.has(words, end - 1) && !lexicon.fillers.has(words, end - 1)
    )
    .map((end) => ({ start, end }))
  const alternatives = [...otherNames, findNameAfterRole(utterance, bestName)]
    .filter((name) => name !== null)
    .map((name) => ({
      ...buildCallParse(utterance, head, name),
      confidence: CONFIDENCE.alternative,
    }))
  return [buildCallParse(utterance, head, bestName), ...alternatives]
}

/** Builds the call to `name`. Labels and apps are read from `suffixStart` on. */
export function buildCallParse(
  utterance: Utterance,
  head: CommandHead,
  name: Span,
  suffixStart = name.end
): CommandParse {
  const { words, language } = utterance
  const { value: features, end } = matchCallSuffix(utterance, suffixStart, head.features)
  const { contactQuery, spokenTarget } = describeRecipient(utterance, name)
  const isFaceTime = features.action === 'facetime'
  const hasIgnoredWords = end < words.length || name.start > head.end
  return {
    action: isFaceTime ? 'facetime' : 'call',
    contactQuery,
    channel: isFaceTime ? 'facetime' : 'phone',
    body: null,
    numberLabel: features.numberLabel ?? null,
    isAudioOnly: isFaceTime && features.isAudioOnly === true,
    callMessenger: features.messenger ?? null,
    spokenTarget,
    hasIgnoredWords,
    language,
    confidence: hasIgnoredWords || !contactQuery ? CONFIDENCE.partial : CONFIDENCE.explicit,
  }
}

/** Consumes the labels, apps and politeness at `start`, and adds them to `initialFeatures`. */
export function matchCallSuffix(
  utterance: Utterance,
  start: number,
  initialFeatures: Features
): Match<Features> {
  const { words, lexicon } = utterance
  let features = initialFeatures
  let end = start
  for (;;) {
    const modifier =
      matchChannel(utterance, end, features) ??
      lexicon.labelPhrases.match(words, end) ??
      lexicon.bareLabels.match(words, end)
    const phrase =
      modifier ?? lexicon.fillers.match(words, end) ?? lexicon.callClosings.match(words, end)
    if (!phrase) return { value: features, end }
    features = { ...features, ...modifier?.value }
    end = phrase.end
  }
}

/** True at the end of the transcript and at a remark: "(call Mom) and ask about dinner". */
function isCallEnd(utterance: Utterance, index: number): boolean {
  const { words, lexicon } = utterance
  if (index === words.length) return true
  if (hasPauseBefore(utterance, index)) return !isNameAfterStop(utterance, index)
  if (lexicon.nameConnectors.has(words, index) || lexicon.nameConnectors.has(words, index - 1))
    return false
  return lexicon.nonRecipients.has(words, index) || lexicon.determiners.has(words, index)
}
