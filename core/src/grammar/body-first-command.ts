import { matchBodyLink } from './body-link.ts'
import { matchCommandHead, type CommandHead } from './command-head.ts'
import { QUOTATION } from './lexicon/shared.ts'
import { buildMessageBody } from './message-body.ts'
import { assembleMessageParse } from './message-command.ts'
import { MAX_NAME_WORDS } from './recipient.ts'
import type { CommandParse } from './types.ts'
import { findIndexInRange, hasPauseBefore, listIndexes, type Utterance } from './utterance.ts'
import { isPersonWord } from './word-classes.ts'

/** The name, a preposition and determiner before it, and an app or "please" after it. */
const MAX_RECIPIENT_WORDS = MAX_NAME_WORDS + 4
/** A single word before a command is more often a form of address than a body. */
const MIN_BODY_WORDS = 2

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
    const end =
      findIndexInRange(start, words.length, (index) => !isPersonWord(utterance, index)) ??
      words.length
    const suffix = matchBodyLink(utterance, end, head.features)
    if (end === start || suffix.bodyStart < words.length) continue
    const body =
      bodyEnd === placeholder?.end
        ? null
        : buildMessageBody(utterance, bodyStart, bodyEnd, features)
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
    const parse = head && parseBodyFirstCommand(utterance, head)
    if (parse && !parse.body)
      return { ...parse, body: buildMessageBody(utterance, 0, start, QUOTATION) }
  }
  return null
}
