import type { Features } from './lexicon/types.ts'
import { matchChannel, matchObject } from './modifiers.ts'
import { hasAnyPhrase, type Match } from './phrase-table.ts'
import { isSentenceStart, type Utterance } from './utterance.ts'
import { isPossessive, isPredicateStart } from './word-classes.ts'

/** The words between a name and the body: "on Viber and tell her that". */
export interface BodyLink {
  features: Features
  bodyStart: number
  /** True when the wording shows that the name ends where the link starts. */
  isExplicit: boolean
}

export function matchBodyLink(
  utterance: Utterance,
  nameEnd: number,
  headFeatures: Features
): BodyLink {
  const { words } = utterance
  const modifiers = matchMessageModifiers(utterance, nameEnd, headFeatures)
  const linkerStart = skipCommandFillers(utterance, modifiers.end, modifiers.value)
  const linker = matchLinker(utterance, linkerStart, modifiers.value)
  const { value: features, end } = linker
    ? matchMessageModifiers(utterance, linker.end, { ...modifiers.value, ...linker.value })
    : { value: modifiers.value, end: linkerStart }

  if (features.introducer === 'quotation' || isQuoteStart(utterance, end)) {
    return { features: { ...features, introducer: 'quotation' }, bodyStart: end, isExplicit: true }
  }
  const complementizerEnd = skipComplementizer(utterance, end, features)
  if (complementizerEnd > end) {
    return {
      features: { ...features, introducer: 'complementizer' },
      bodyStart: complementizerEnd,
      isExplicit: true,
    }
  }
  const hasOnlyTrailingApp = !linker && end === words.length
  const isExplicit =
    (end > nameEnd && !hasOnlyTrailingApp) || isReportedClauseStart(utterance, end, features)
  return { features, bodyStart: end, isExplicit }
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
      matchChannel(utterance, index, features) ??
      matchLabelAfterName(utterance, index, features) ??
      matchObjectAfterName(utterance, index, features)
    if (!modifier) break
    features = { ...features, ...modifier.value }
    end = modifier.end
  }
  return { value: features, end }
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

function matchLinker(
  utterance: Utterance,
  start: number,
  features: Features
): Match<Features> | null {
  const { words, lexicon } = utterance
  if (isQuoteStart(utterance, start)) return null
  const linker = lexicon.linkers.match(words, start)
  if (linker || features.verbClass) return linker

  const sendLinker = lexicon.sendLinkers.match(words, start)
  if (sendLinker) return sendLinker.value && { value: sendLinker.value, end: sendLinker.end }

  const clauseLinker = lexicon.clauseLinkers.match(words, start)
  if (!clauseLinker) return null
  const clauseOpeners =
    clauseLinker.value.verbClass === 'ask'
      ? [lexicon.clauseMarkers, lexicon.auxiliaries, lexicon.recipientPrepositions]
      : [lexicon.subjects]
  const precedesClause =
    isQuoteStart(utterance, clauseLinker.end) ||
    hasAnyPhrase(words, clauseLinker.end, clauseOpeners)
  return precedesClause ? clauseLinker : null
}

function skipComplementizer(
  { words, lexicon }: Utterance,
  start: number,
  features: Features
): number {
  // After "запитай", "що" always means "what".
  if (features.verbClass === 'ask' && lexicon.clauseMarkers.has(words, start)) return start
  const phrase = lexicon.complementizers.match(words, start)
  if (phrase?.value === 'complementizer') return phrase.end
  return phrase?.value === 'interrogative' && features.verbClass ? start + 1 : start
}

function isIntroducerStart(utterance: Utterance, index: number, features: Features): boolean {
  return (
    isQuoteStart(utterance, index) ||
    matchLinker(utterance, index, features) !== null ||
    skipComplementizer(utterance, index, features) > index
  )
}

function isReportedClauseStart(
  { words, lexicon }: Utterance,
  index: number,
  features: Features
): boolean {
  return features.verbClass !== undefined && lexicon.clauseMarkers.has(words, index)
}

function isQuoteStart({ words }: Utterance, index: number): boolean {
  return /:(?![()-])|["“„«]$| '$/.test(words[index]?.separator ?? '')
}
