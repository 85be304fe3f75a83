import { isIntroducerStart, isQuoteStart, matchLinker, skipComplementizer } from './introducer.ts'
import { QUOTATION } from './lexicon/shared.ts'
import type { Features } from './lexicon/types.ts'
import { matchChannel, matchObject } from './modifiers.ts'
import { hasAnyPhrase, type Match } from './phrase-table.ts'
import { isSentenceStart, type Utterance } from './utterance.ts'
import {
  getGender,
  isCapitalized,
  isClauseOpener,
  isPossessive,
  isPredicateStart,
} from './word-classes.ts'

/** The words between a name and the body: "on Viber and tell her that". */
export interface BodyLink {
  features: Features
  bodyStart: number
  /**
   * The first word that may belong to the message. It precedes `bodyStart` when the link's last
   * words are ambiguous: "(text Anna) that dress is great".
   */
  spokenStart: number
  /** True when the wording shows that the name ends where the link starts. */
  isExplicit: boolean
}

export function matchBodyLink(
  utterance: Utterance,
  nameEnd: number,
  headFeatures: Features
): BodyLink {
  const { words, lexicon } = utterance
  const modifiers = matchMessageModifiers(utterance, nameEnd, headFeatures)
  const linkerStart = skipCommandFillers(utterance, modifiers.end, modifiers.value)
  const phrase = matchLinker(utterance, linkerStart, modifiers.value)
  const linker =
    phrase && !namesThirdParty(utterance, nameEnd, linkerStart, phrase.end) ? phrase : null
  const { value: features, end } = linker
    ? matchMessageModifiers(utterance, linker.end, { ...modifiers.value, ...linker.value })
    : { value: modifiers.value, end: linkerStart }

  if (features.introducer === 'quotation' || isQuoteStart(utterance, end)) {
    return {
      features: { ...features, ...QUOTATION },
      bodyStart: end,
      spokenStart: end,
      isExplicit: true,
    }
  }

  const bodyStart = skipComplementizer(utterance, end, features)
  const hasComplementizer = bodyStart > end
  const isReportedClause = isReportedClauseStart(utterance, end, features)
  const isBodyStartCertain =
    isReportedClause ||
    isClauseOpener(utterance, bodyStart) ||
    (hasComplementizer && features.verbClass !== undefined) ||
    (linker !== null && isPredicateStart(utterance, bodyStart + 1))
  // Without "and", "tell her" can also be an instruction to the recipient.
  const isLinkerAmbiguous =
    linker !== null && !hasAnyPhrase(words, linkerStart, [lexicon.linkers, lexicon.verbConnectors])
  const lastPhraseStart = linker || hasComplementizer ? modifiers.end : nameEnd
  const hasOnlyTrailingApp = !linker && bodyStart === words.length && !hasComplementizer
  return {
    features: hasComplementizer ? { ...features, introducer: 'complementizer' } : features,
    bodyStart,
    spokenStart: isBodyStartCertain && !isLinkerAmbiguous ? bodyStart : lastPhraseStart,
    isExplicit: (bodyStart > nameEnd && !hasOnlyTrailingApp) || isReportedClause,
  }
}

/** Consumes the apps, labels and objects at `start`, and adds them to `initialFeatures`. */
export function matchMessageModifiers(
  utterance: Utterance,
  start: number,
  initialFeatures: Features
): Match<Features> {
  const { words, lexicon } = utterance
  let features = initialFeatures
  let end = start
  while (!features.introducer && !isQuoteStart(utterance, end)) {
    const index = lexicon.fillers.skip(words, end)
    const modifier =
      matchChannelAfterName(utterance, index, features) ??
      matchLabelAfterName(utterance, index, features) ??
      matchObjectAfterName(utterance, index, features)
    if (!modifier) break
    features = { ...features, ...modifier.value }
    end = modifier.end
  }
  return { value: features, end }
}

/** Matches a channel, unless it starts the body: "(text Anna) in signal range now". */
function matchChannelAfterName(
  utterance: Utterance,
  start: number,
  features: Features
): Match<Features> | null {
  const { words, lexicon } = utterance
  const channel = matchChannel(utterance, start, features)
  if (!channel || lexicon.ambiguousChannels.match(words, start)?.value !== 'anywhere')
    return channel
  const isChannel =
    lexicon.fillers.skip(words, channel.end) === words.length ||
    isCapitalized(utterance, channel.end - 1) ||
    isClauseOpener(utterance, channel.end) ||
    isIntroducerStart(utterance, channel.end, features) ||
    lexicon.objects.has(words, channel.end)
  return isChannel ? channel : null
}

/** Matches a number label, unless it starts the body: "(text Anna) at work until six". */
function matchLabelAfterName(
  utterance: Utterance,
  start: number,
  features: Features
): Match<Features> | null {
  const { words, lexicon } = utterance
  if (isPossessive(utterance, start - 1)) return lexicon.bareLabels.match(words, start)
  const label = lexicon.labelPhrases.match(words, start)
  if (!label) return null
  return lexicon.unambiguousLabels.has(words, start) ||
    isIntroducerStart(utterance, label.end, features)
    ? label
    : null
}

/** Matches an object, unless it starts the body: "(text Anna) reply when you can". */
function matchObjectAfterName(
  utterance: Utterance,
  start: number,
  features: Features
): Match<Features> | null {
  const { words, lexicon } = utterance
  if (features.verbClass) return null
  const isNoun = lexicon.indefiniteArticles
    ? lexicon.indefiniteArticles.has(words, start) || isPossessive(utterance, start - 1)
    : lexicon.objects.has(words, start)
  const object = isNoun ? matchObject(utterance, start, features) : null
  if (!object) return null
  const isSubject =
    isPredicateStart(utterance, object.end) && !lexicon.sentenceOpeners.has(words, object.end + 1)
  return isSubject ? null : object
}

/** Skips "please" or "right now" when addressed to the app, but not in "please don't wait up". */
function skipCommandFillers(utterance: Utterance, start: number, features: Features): number {
  const { words, lexicon } = utterance
  if (isQuoteStart(utterance, start) || lexicon.complementizers.has(words, start)) return start
  const end = lexicon.fillers.skip(words, start)
  const isAddressedToApp =
    end === words.length ||
    (isSentenceStart(utterance, end) && !isSentenceStart(utterance, start)) ||
    isIntroducerStart(utterance, end, features) ||
    isReportedClauseStart(utterance, end, features)
  return isAddressedToApp ? end : start
}

/** True when the imperative [`start`, `end`) is about someone else: "(text Dad) tell her". */
function namesThirdParty(
  utterance: Utterance,
  nameEnd: number,
  start: number,
  end: number
): boolean {
  const { words, lexicon } = utterance
  if (!lexicon.verbs.has(words, start) || !lexicon.recipientPronouns.has(words, end - 1))
    return false
  const nameGender = lexicon.objects.has(words, nameEnd - 1)
    ? null
    : getGender(utterance, nameEnd - 1)
  return nameGender !== null && nameGender !== getGender(utterance, end - 1)
}

function isReportedClauseStart(
  { words, lexicon }: Utterance,
  index: number,
  features: Features
): boolean {
  return features.verbClass !== undefined && lexicon.clauseMarkers.has(words, index)
}
