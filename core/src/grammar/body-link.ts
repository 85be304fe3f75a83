import type { Features } from './lexicon/types.ts'
import { matchChannel, matchObject } from './modifiers.ts'
import type { Match } from './phrase-table.ts'
import { hasPauseBefore, isSentenceStart, type Utterance } from './utterance.ts'
import { isPredicateStart } from './word-classes.ts'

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
      matchChannel(utterance, index, features) ?? matchAmbiguousModifier(utterance, index, features)
    if (!modifier) break
    features = { ...features, ...modifier.value }
    end = modifier.end
  }
  return { value: features, end }
}

/** Matches a label or an object, unless it starts the body: "(text Anna) at work until six". */
function matchAmbiguousModifier(
  utterance: Utterance,
  start: number,
  features: Features
): Match<Features> | null {
  const { words, lexicon } = utterance
  const label = lexicon.labelPhrases.match(words, start)
  if (label) return isIntroducerStart(utterance, label.end, features) ? label : null

  const object =
    lexicon.determiners.has(words, start) || lexicon.complementizers.has(words, start)
      ? null
      : matchObject(utterance, start, features)
  if (!object) return null
  const isComplete =
    object.end === words.length ||
    hasPauseBefore(utterance, object.end) ||
    isIntroducerStart(utterance, object.end, features) ||
    lexicon.sentenceOpeners.has(words, object.end) ||
    lexicon.clauseMarkers.has(words, object.end) ||
    matchChannel(utterance, object.end, features) !== null
  const isSubject = features.verbClass !== undefined || isPredicateStart(utterance, object.end)
  return isComplete || (object.value.messenger === 'messages' && !isSubject) ? object : null
}

/** Skips "please" or "right now" when addressed to the app, but not in "please don't wait up". */
function skipCommandFillers(utterance: Utterance, start: number, features: Features): number {
  const { words, lexicon } = utterance
  if (isQuoteStart(utterance, start)) return start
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
  const clauseLinker = lexicon.clauseLinkers.match(words, start)
  const precedesClause =
    clauseLinker &&
    [lexicon.clauseMarkers, lexicon.subjects].some((table) => table.has(words, clauseLinker.end))
  return lexicon.sendLinkers.match(words, start) ?? (precedesClause ? clauseLinker : null)
}

function skipComplementizer(
  { words, lexicon }: Utterance,
  start: number,
  features: Features
): number {
  // After "запитай", "що" means "what".
  if (features.verbClass === 'ask' && lexicon.clauseMarkers.has(words, start)) return start
  const complementizer = lexicon.complementizers.match(words, start)
  return complementizer?.value ? complementizer.end : start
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
