import type { Action, Channel, Messenger } from '../command/index.ts'
import type { Person, Target } from '../contacts/index.ts'
import { supportsTarget } from '../handoff/index.ts'
import { findDefaultTarget } from './ordering.ts'
import { findRecipientPerson } from './recipient.ts'
import { formatTarget } from './targets.ts'
import type { Confirmation, ConfirmationContext } from './types.ts'

const CALL_CHANNEL_ACTIONS: Partial<Record<Channel, Action>> = {
  phone: 'call',
  facetime: 'facetime',
}

export function selectPerson(
  confirmation: Confirmation,
  person: Person,
  context: ConfirmationContext
): Confirmation {
  const target = findDefaultTarget(person, confirmation, context)
  return {
    ...confirmation,
    recipient: { contactId: person.id, displayName: person.displayName, target },
    usesChatPicker: false,
    recipientInput: '',
  }
}

/** Makes a dictated or typed number or address the recipient. */
export function selectManualTarget(
  confirmation: Confirmation,
  target: Target,
  context: ConfirmationContext
): Confirmation {
  const recipient = { contactId: null, displayName: formatTarget(target, context.region), target }
  return selectTarget({ ...confirmation, recipient, recipientInput: target.value }, target, context)
}

/** Also switches a message to a messenger that supports `target`. */
export function selectTarget(
  confirmation: Confirmation,
  target: Target,
  { defaultMessenger }: ConfirmationContext
): Confirmation {
  const { action, channel, recipient } = confirmation
  const keepsChannel = action !== 'message' || supportsTarget(channel, target)
  return {
    ...confirmation,
    channel: keepsChannel ? channel : findMessengerForTarget(target, defaultMessenger),
    recipient: recipient && { ...recipient, target },
    usesChatPicker: false,
  }
}

/** Also replaces a target that `channel` does not support. */
export function selectChannel(
  confirmation: Confirmation,
  channel: Channel,
  context: ConfirmationContext
): Confirmation {
  const action = CALL_CHANNEL_ACTIONS[channel] ?? confirmation.action
  const updated: Confirmation = {
    ...confirmation,
    action,
    channel,
    isAudioOnly: false,
    usesChatPicker: false,
  }
  const target = confirmation.recipient?.target
  if (target && supportsTarget(channel, target)) return updated
  const person = findRecipientPerson(confirmation, context)
  return person ? selectPerson(updated, person, context) : updated
}

/** Switches between the exact words and the rephrased text. Each version keeps its own edits. */
export function toggleExactText(confirmation: Confirmation): Confirmation {
  const { messageText, textVersions } = confirmation
  if (!textVersions) return confirmation
  const selected = textVersions.selected === 'exact' ? 'rephrased' : 'exact'
  return {
    ...confirmation,
    messageText: textVersions[selected],
    textVersions: { ...textVersions, [textVersions.selected]: messageText, selected },
  }
}

function findMessengerForTarget(target: Target, defaultMessenger: Messenger): Messenger {
  if (supportsTarget(defaultMessenger, target)) return defaultMessenger
  return target.kind === 'email' ? 'mail' : 'messages'
}
