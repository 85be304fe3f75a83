import type { Features, Verb } from './lexicon/types.ts'
import { matchChannel, matchObject } from './modifiers.ts'
import type { Match } from './phrase-table.ts'
import { hasPauseBefore, type Utterance } from './utterance.ts'
import { isPersonWord, skipPersonWords } from './word-classes.ts'

/** Everything before the recipient's name: "could you send a text on Viber to my". */
export interface CommandHead {
  verb: Verb
  features: Features
  hasObject: boolean
  /** The index at which the name starts. */
  end: number
}

/** The implied verb of a command that starts with its object: "video call Mom". */
const IMPLIED_VERB: Verb = { features: {}, isUsuallyNoun: true }

/** Returns the head of the command at `start`, or null when no command starts there. */
export function matchCommandHead(utterance: Utterance, start: number): CommandHead | null {
  const { words, lexicon } = utterance
  const preambleEnd = skipPreambles(utterance, start)
  const channel = matchChannel(utterance, preambleEnd, {}) ?? matchAppLaunch(utterance, preambleEnd)
  const verbStart = channel
    ? skipPreambles(utterance, lexicon.verbConnectors.skip(words, channel.end))
    : preambleEnd
  let head = matchVerb(utterance, verbStart, channel?.value ?? {})
  if (!head) return null
  for (let next = extendHead(utterance, head); next; next = extendHead(utterance, head)) head = next

  const prepositionEnd = lexicon.recipientPrepositions.match(words, head.end)?.end ?? head.end
  return { ...head, end: lexicon.determiners.skip(words, prepositionEnd) }
}

function skipPreambles(utterance: Utterance, start: number): number {
  const { words, lexicon } = utterance
  // Only a pause tells "no, call Dad" from "no call today".
  const markerEnd = lexicon.correctionMarkers.skip(words, start)
  let index = hasPauseBefore(utterance, markerEnd) ? markerEnd : start
  for (;;) {
    const preambleEnd = lexicon.preambles.match(words, index)?.end ?? index
    // "Try" is a preamble in "try text Mom", and starts the verb in "try calling Mom" and "try Mom".
    const verbEnd = lexicon.verbs.match(words, index)?.end ?? index
    const precedesVerb = preambleEnd > index && lexicon.verbs.has(words, preambleEnd)
    if (preambleEnd <= verbEnd && !precedesVerb) return index
    index = preambleEnd
  }
}

/** Matches "open WhatsApp" in "open WhatsApp and tell Anna". */
function matchAppLaunch({ words, lexicon }: Utterance, start: number): Match<Features> | null {
  const launchVerb = lexicon.appLaunchVerbs.match(words, start)
  return launchVerb && lexicon.apps.match(words, launchVerb.end)
}

function matchVerb(utterance: Utterance, start: number, features: Features): CommandHead | null {
  const { words, lexicon } = utterance
  if (lexicon.nonCommands.has(words, start)) return null
  const verb = lexicon.verbs.match(words, start)
  // "The call with Anna" and "my message to Bob" start statements.
  const object = lexicon.determiners.has(words, start) ? null : matchObject(utterance, start, {})
  if (object && object.end > (verb?.end ?? start)) {
    return {
      verb: IMPLIED_VERB,
      features: { ...object.value, ...features },
      hasObject: true,
      end: object.end,
    }
  }
  return (
    verb && {
      verb: verb.value,
      features: { ...verb.value.features, ...features },
      hasObject: false,
      end: verb.end,
    }
  )
}

/** Returns `head` with the next phrase before the name added, or null when there is none. */
function extendHead(utterance: Utterance, head: CommandHead): CommandHead | null {
  const { words, lexicon } = utterance
  const filler =
    lexicon.fillers.match(words, head.end) ?? lexicon.nameFillers.match(words, head.end)
  if (filler) return { ...head, end: filler.end }

  const modifier =
    matchChannel(utterance, head.end, head.features) ?? matchLeadingLabel(utterance, head)
  if (modifier)
    return { ...head, features: { ...head.features, ...modifier.value }, end: modifier.end }

  const object = head.hasObject ? null : matchObject(utterance, head.end, head.features)
  if (object)
    return {
      ...head,
      features: { ...head.features, ...object.value },
      hasObject: true,
      end: object.end,
    }

  return skipNegatedName(utterance, head) ?? matchSecondVerb(utterance, head)
}

/** Skips "not Mom but" in "call not Mom but Dad". */
function skipNegatedName(utterance: Utterance, head: CommandHead): CommandHead | null {
  const { words, lexicon } = utterance
  const negation = lexicon.negations.match(words, head.end)
  if (!negation || !isPersonWord(utterance, negation.end)) return null
  const connector = lexicon.contrastConnectors.match(
    words,
    skipPersonWords(utterance, negation.end)
  )
  return connector && { ...head, end: connector.end }
}

/** A label with no name after it is the name itself, as in "подзвони на роботу". */
function matchLeadingLabel(
  { words, lexicon }: Utterance,
  head: CommandHead
): Match<Features> | null {
  const label = lexicon.labelPhrases.match(words, head.end)
  return label && lexicon.fillers.skip(words, label.end) < words.length ? label : null
}

/** Matches the verb that takes over in "send a text and tell Anna" or "call, no, text Anna". */
function matchSecondVerb(utterance: Utterance, head: CommandHead): CommandHead | null {
  const { words, lexicon } = utterance
  const markerEnd = lexicon.correctionMarkers.skip(words, head.end)
  const isRepeated = words[head.end]?.key === words[head.end - 1]?.key
  if (markerEnd > head.end || isRepeated) return matchVerb(utterance, markerEnd, {})

  const participle =
    head.features.action === 'message' && lexicon.participles.match(words, head.end)
  if (participle) {
    const { value: verb, end } = participle
    return { verb, features: { ...head.features, ...verb.features }, hasObject: false, end }
  }

  const connector = lexicon.verbConnectors.match(words, head.end)
  const second = connector && matchVerb(utterance, connector.end, {})
  if (!second?.features.verbClass || head.features.action !== 'message') return null
  return { ...second, features: { ...head.features, ...second.features } }
}
