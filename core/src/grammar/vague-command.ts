import { listCallParses } from './call-command.ts'
import type { CommandHead } from './command-head.ts'
import { CONFIDENCE } from './confidence.ts'
import { MESSAGE } from './lexicon/shared.ts'
import { listMessageParses } from './message-command.ts'
import type { CommandParse } from './types.ts'
import type { Utterance } from './utterance.ts'
import { isCertainPerson } from './word-classes.ts'

/**
 * Parses a command whose verb names no action. The words after the name decide it: "contact Anna
 * and tell her I left" is a message, and "try Anna on her cell" is a call.
 */
export function listVagueParses(utterance: Utterance, head: CommandHead): CommandParse[] {
  const { words, lexicon } = utterance
  const namesPerson =
    isCertainPerson(utterance, head.end) || lexicon.unambiguousLabels.has(words, head.end + 1)
  if (!namesPerson) return []

  const messages = listMessageParses(utterance, {
    ...head,
    features: { ...head.features, ...MESSAGE },
  })
  const [message] = messages
  const verbClass = message?.body?.verbClass ?? 'send'
  if (message?.channel || verbClass !== 'send') return messages

  const [call] = listCallParses(utterance, head)
  if (!call || call.hasIgnoredWords) return []
  const isCallCertain = call.numberLabel !== null || call.action === 'facetime'
  return [isCallCertain ? call : { ...call, hasIgnoredWords: true, confidence: CONFIDENCE.partial }]
}
