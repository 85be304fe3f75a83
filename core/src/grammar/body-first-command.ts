import { matchBodyLink } from './body-link.ts'
import { matchCommandHead, type CommandHead } from './command-head.ts'
import { QUOTATION } from './lexicon/shared.ts'
import type { Features } from './lexicon/types.ts'
import { buildMessageBody } from './message-body.ts'
import { assembleMessageParse } from './message-command.ts'
import { canStartName, MAX_NAME_WORDS } from './recipient.ts'
import type { CommandParse } from './types.ts'
import { hasPauseBefore, listIndexes, type Span, type Utterance } from './utterance.ts'
import { skipPersonWords } from './word-classes.ts'

/** The name, a preposition and determiner before it, and an app or "please" after it. */
const MAX_RECIPIENT_WORDS = MAX_NAME_WORDS + 4
/** A single word before a command is more often a form of address than a body. */
const MIN_BODY_WORDS = 2
/** How many words can separate a verb from its "to": "gave the car keys to". */
const MAX_GOAL_DISTANCE = 4

/** Parses a message that names its recipient last: "say hi to Anna", "передай привіт мамі". */
export function parseBodyFirstCommand(
  utterance: Utterance,
  head: CommandHead
): CommandParse | null {
  const { words, lexicon } = utterance
  if (head.features.action !== 'message' || !(head.verb.allowsBodyFirst || head.hasObject))
    return null
  const placeholder = lexicon.bodyPlaceholders.match(words, head.end)
  const { features, bodyStart } = matchBodyLink(utterance, head.end, head.features)
  // Without this check "send fifty dollars to Anna" would be a message.
  const opener = lexicon.sentenceOpeners.match(words, bodyStart)
  if (!placeholder && !opener && !features.introducer) return null

  const firstIndex = Math.max(head.end + 1, words.length - MAX_RECIPIENT_WORDS)
  for (const bodyEnd of listIndexes(firstIndex, words.length)) {
    const preposition = lexicon.dativePrepositions.match(words, bodyEnd)
    const followsGreeting = bodyEnd === opener?.end && !lexicon.subjects.has(words, bodyStart)
    if (!preposition && !(lexicon.dativePattern && followsGreeting)) continue
    const start = lexicon.determiners.skip(words, preposition?.end ?? bodyEnd)
    const end = skipPersonWords(utterance, start)
    const suffix = matchBodyLink(utterance, end, head.features)
    if (end === start || suffix.bodyStart < words.length) continue
    const bodySpan = { start: bodyStart, end: bodyEnd }
    const isBodyEndCertain = followsGreeting || hasPauseBefore(utterance, bodyEnd)
    if (!isBodyEndCertain && isGoalPhrase(utterance, bodySpan, features)) continue
    const body =
      bodyEnd === placeholder?.end
        ? null
        : buildMessageBody(utterance, features, bodySpan, {
            start: bodyStart,
            end: isBodyEndCertain ? bodyEnd : end,
          })
    return assembleMessageParse(
      utterance,
      { start, end },
      { ...features, ...suffix.features },
      body
    )
  }
  return null
}

/** Parses a command that follows its body: "I'm running late, send that to Anna". */
export function parseTrailingCommand(utterance: Utterance): CommandParse | null {
  const wordCount = utterance.words.length
  for (const start of listIndexes(
    Math.max(MIN_BODY_WORDS, wordCount - MAX_RECIPIENT_WORDS),
    wordCount
  )) {
    const head = hasPauseBefore(utterance, start) ? matchCommandHead(utterance, start) : null
    const parse =
      head && (parseBodyFirstCommand(utterance, head) ?? parseBareTellCommand(utterance, head))
    if (parse && !parse.body)
      return { ...parse, body: buildMessageBody(utterance, QUOTATION, { start: 0, end: start }) }
  }
  return null
}

/** Parses the end of "I'm stuck in traffic, tell Anna" or "we landed, let Mom know". */
function parseBareTellCommand(utterance: Utterance, head: CommandHead): CommandParse | null {
  const { words, lexicon } = utterance
  const { verb, features } = head
  if (
    features.verbClass !== 'tell' ||
    features.impliedText ||
    !lexicon.sentenceOpeners.has(words, 0) ||
    lexicon.negations.has(words, 0)
  )
    return null
  const name = { start: head.end, end: skipPersonWords(utterance, head.end) }
  const verbEnd = verb.particle ? verb.particle.match(words, name.end)?.end : name.end
  if (name.end === name.start || verbEnd === undefined || !canStartName(utterance, head))
    return null
  const suffix = matchBodyLink(utterance, verbEnd, features)
  return suffix.bodyStart === words.length
    ? assembleMessageParse(utterance, name, suffix.features, null)
    : null
}

/** True when the preposition at `end` continues the body: "I'm going (to Boston)". */
function isGoalPhrase(
  { words, lexicon }: Utterance,
  { start, end }: Span,
  features: Features
): boolean {
  if (lexicon.roles.match(words, end + 1)?.value === 'location') return true
  for (const index of listIndexes(Math.max(start, end - MAX_GOAL_DISTANCE), end).reverse()) {
    if (lexicon.dativePrepositions.has(words, index)) return false
    const goal = lexicon.goalWords.match(words, index)?.value
    // Without "saying", only a recipient makes "send I'm on my way to Anna" a command.
    if (goal) return goal === 'required' || features.introducer !== undefined
  }
  return false
}
