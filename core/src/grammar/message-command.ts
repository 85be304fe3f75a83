import { matchBodyLink } from './body-link.ts'
import type { CommandHead } from './command-head.ts'
import { CONFIDENCE } from './confidence.ts'
import type { Features } from './lexicon/types.ts'
import { buildMessageBody } from './message-body.ts'
import { findNameEnd, listOtherNameEnds } from './name-boundary.ts'
import { describeRecipient, findNameAfterRole } from './recipient.ts'
import { findTrailingChannel } from './trailing-channel.ts'
import type { CommandParse, MessageBody } from './types.ts'
import type { Span, Utterance } from './utterance.ts'

/** Returns the interpretations of a message whose name starts at `head.end`, best first. */
export function listMessageParses(utterance: Utterance, head: CommandHead): CommandParse[] {
  const bestEnd = findNameEnd(utterance, head)
  const bestName = { start: head.end, end: bestEnd }
  const otherNames = listOtherNameEnds(utterance, head, bestEnd).map((end) => ({
    start: head.end,
    end,
  }))
  const alternatives = [...otherNames, findNameAfterRole(utterance, bestName)]
    .filter((name) => name !== null)
    .map((name) => ({
      ...buildMessageParse(utterance, head, name),
      confidence: CONFIDENCE.alternative,
    }))
  return [buildMessageParse(utterance, head, bestName), ...alternatives]
}

/** Builds the message to `name`. The link and the body are read from `linkStart` on. */
export function buildMessageParse(
  utterance: Utterance,
  head: CommandHead,
  name: Span,
  linkStart = name.end
): CommandParse {
  const link = matchBodyLink(utterance, linkStart, head.features)
  const trailingChannel = findTrailingChannel(utterance, link)
  const features = { ...link.features, ...trailingChannel?.features }
  const wordCount = utterance.words.length
  const bodyEnd = trailingChannel?.start ?? wordCount
  const body = buildMessageBody(
    utterance,
    features,
    { start: link.bodyStart, end: bodyEnd },
    { start: link.spokenStart, end: trailingChannel?.isCertain ? bodyEnd : wordCount }
  )
  const isNameEndMarked = link.isExplicit || linkStart > name.end
  return {
    ...assembleMessageParse(utterance, name, features, body),
    hasIgnoredWords: name.start > head.end,
    confidence: isNameEndMarked ? CONFIDENCE.explicit : CONFIDENCE.inferred,
  }
}

export function assembleMessageParse(
  utterance: Utterance,
  name: Span,
  features: Features,
  body: MessageBody | null
): CommandParse {
  return {
    action: 'message',
    ...describeRecipient(utterance, name),
    channel: features.messenger ?? null,
    body,
    numberLabel: features.numberLabel ?? null,
    isAudioOnly: false,
    callMessenger: null,
    hasIgnoredWords: false,
    language: utterance.language,
    confidence: CONFIDENCE.inferred,
  }
}
