import { MAX_MESSAGE_LENGTH } from '../command/index.ts'
import {
  buildHandoff,
  parseAddress,
  supportsPlatform,
  supportsTarget,
  type Address,
  type Handoff,
} from '../handoff/index.ts'
import { findSavedTarget, isSpokenLabelMissing } from './recipient.ts'
import type { CompletedCommand, Confirmation, ConfirmationContext } from './types.ts'

/** Why a command cannot be accepted as it stands. */
export type Blocker =
  | 'no-recipient'
  | 'unsupported-platform'
  | 'no-target'
  | 'invalid-target'
  | 'empty-text'
  | 'text-too-long'

export interface HandoffPlan {
  handoff: Handoff
  address: Address
  /** What History records. */
  command: CompletedCommand
}

export type Acceptance = { plan: HandoffPlan; blocker: null } | { plan: null; blocker: Blocker }

/** Returns what accepting would open, or why accepting is not possible. */
export function evaluateAcceptance(
  confirmation: Confirmation,
  { platform, region }: ConfirmationContext
): Acceptance {
  const { action, channel, contactQuery, isAudioOnly, recipient, spokenText } = confirmation
  if (!recipient) return { plan: null, blocker: 'no-recipient' }
  if (!supportsPlatform(channel, platform)) return { plan: null, blocker: 'unsupported-platform' }

  const { target } = recipient
  if (!target || !supportsTarget(channel, target)) return { plan: null, blocker: 'no-target' }
  const address = parseAddress(target, region)
  if (!address) return { plan: null, blocker: 'invalid-target' }

  const messageText = action === 'message' ? confirmation.messageText : null
  const text = messageText ?? ''
  if (messageText?.trim() === '') return { plan: null, blocker: 'empty-text' }
  if (text.length > MAX_MESSAGE_LENGTH) return { plan: null, blocker: 'text-too-long' }

  const e164 = confirmation.usesChatPicker ? null : address.e164
  const handoff = buildHandoff({
    channel,
    platform,
    address: { ...address, e164 },
    text,
    isAudioOnly,
  })
  const command: CompletedCommand = {
    spokenText,
    action,
    contactQuery,
    contactId: recipient.contactId,
    contactName: recipient.displayName,
    target: target.value,
    channel,
    isAudioOnly,
    messageText,
  }
  return { plan: { handoff, address, command }, blocker: null }
}

/** True when auto-run, if enabled, may start the countdown for a command that was just opened. */
export function canAutoRun(confirmation: Confirmation, context: ConfirmationContext): boolean {
  return (
    confirmation.isSureMatch &&
    confirmation.action !== 'message' &&
    !isMessengerCall(confirmation) &&
    findSavedTarget(confirmation, context) !== null &&
    !isSpokenLabelMissing(confirmation, context) &&
    evaluateAcceptance(confirmation, context).plan !== null
  )
}

/** No link starts a call in a messenger, so accepting only opens the chat. */
export function isMessengerCall({ action, channel }: Confirmation): boolean {
  return action === 'call' && channel !== 'phone'
}
