import { MESSENGERS, type Channel, type Messenger } from '../command/index.ts'
import { buildContactIndex } from '../contacts/index.ts'
import { resolveCommand, type ResolutionInput, type ResolvedCommand } from '../resolution/index.ts'
import { selectManualTarget, selectPerson } from './edits.ts'
import { sortCandidates } from './ordering.ts'
import { findRecipientPerson, findSavedTarget } from './recipient.ts'
import { createTarget } from './targets.ts'
import type { CompletedCommand, Confirmation, ConfirmationContext } from './types.ts'

type SpokenCommand = Pick<ResolutionInput, 'transcript' | 'language' | 'serverResponse'>

/** Returns null when `transcript` is not a command. */
export function createConfirmation(
  spokenCommand: SpokenCommand,
  context: ConfirmationContext
): Confirmation | null {
  const { transcript, language, serverResponse } = spokenCommand
  const index = context.index ?? buildContactIndex([], context.region)
  const pastChoices = context.history.flatMap(({ contactId, contactQuery, target }) =>
    contactId === null ? [] : [{ contactId, contactQuery, target }]
  )
  const resolved = resolveCommand({ ...spokenCommand, index, pastChoices })
  if (!resolved) return null

  const { command, match, numberLabel, spokenTarget } = resolved
  const candidates = sortCandidates(match.candidates, numberLabel, context)
  const messageText = command.messageText ?? ''
  const exactText = resolved.exactText ?? messageText
  const isRephrased = exactText.toLowerCase() !== messageText.toLowerCase()
  const confirmation: Confirmation = {
    spokenText: transcript,
    parse: { language, serverResponse },
    isBasicParsing: command.source === 'local',
    action: resolved.callMessenger && command.action === 'facetime' ? 'call' : command.action,
    channel: resolveChannel(resolved, context.defaultMessenger),
    isAudioOnly: resolved.isAudioOnly,
    contactQuery: command.contactQuery,
    numberLabel,
    candidates: candidates.map(({ person, relation }) => ({ contactId: person.id, relation })),
    recipient: null,
    isSureMatch: match.isSure,
    usesChatPicker: false,
    recipientInput: '',
    messageText,
    textVersions: isRephrased
      ? { exact: exactText, rephrased: messageText, selected: 'rephrased' }
      : null,
  }

  if (spokenTarget)
    return selectManualTarget(confirmation, { ...spokenTarget, label: null }, context)
  const onlyCandidate = candidates.length === 1 ? candidates[0] : undefined
  // A relation field can describe someone else's relative, so the user has to choose that person.
  if (!onlyCandidate || onlyCandidate.relation) return confirmation
  return selectPerson(confirmation, onlyCandidate.person, context)
}

/** Uses the stored action, target, channel and text, without parsing or matching. */
export function createRepeatConfirmation(command: CompletedCommand): Confirmation {
  const messageText = command.messageText ?? ''
  return {
    spokenText: command.spokenText,
    parse: null,
    isBasicParsing: false,
    action: command.action,
    channel: command.channel,
    isAudioOnly: command.isAudioOnly,
    contactQuery: command.contactQuery,
    numberLabel: null,
    candidates: [],
    recipient: {
      contactId: command.contactId,
      displayName: command.contactName,
      target: createTarget(command.target),
    },
    isSureMatch: true,
    usesChatPicker: false,
    recipientInput: '',
    messageText,
    textVersions: null,
  }
}

/** Applies the current address book. A selected recipient or target is never replaced by another. */
export function refreshConfirmation(
  confirmation: Confirmation,
  context: ConfirmationContext
): Confirmation {
  const { recipient } = confirmation
  if (!context.index) return confirmation
  if (!recipient) return rematchRecipient(confirmation, context)

  const person = findRecipientPerson(confirmation, context)
  if (!person) return confirmation
  if (!recipient.target) return selectPerson(confirmation, person, context)
  const target = findSavedTarget(confirmation, context) ?? recipient.target
  return {
    ...confirmation,
    recipient: { contactId: person.id, displayName: person.displayName, target },
  }
}

/** Resolves the whole command again, because the address book decides where the name ends. */
function rematchRecipient(confirmation: Confirmation, context: ConfirmationContext): Confirmation {
  const { parse, spokenText, recipientInput } = confirmation
  const rematched = parse && createConfirmation({ ...parse, transcript: spokenText }, context)
  // `recipientInput` is the only field that the user can edit before there is a recipient.
  return rematched ? { ...rematched, recipientInput } : confirmation
}

function resolveChannel(
  { command, callMessenger }: ResolvedCommand,
  defaultMessenger: Messenger
): Channel {
  if (command.action === 'call') return callMessenger ?? 'phone'
  if (command.action === 'facetime') return callMessenger ?? 'facetime'
  return MESSENGERS.find((messenger) => messenger === command.channel) ?? defaultMessenger
}
