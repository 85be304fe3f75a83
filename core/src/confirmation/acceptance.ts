import { MAX_MESSAGE_LENGTH, type Channel } from '../command/index.ts'
import type { Target } from '../contacts/index.ts'
import {
  buildHandoff,
  getPrimaryTargetKind,
  parseAddress,
  supportsPlatform,
  supportsTarget,
  type Address,
  type Handoff,
} from '../handoff/index.ts'
import { findSavedTarget, isSpokenLabelMissing } from './recipient.ts'
import type { CompletedCommand, Confirmation, ConfirmationContext } from './types.ts'

/** Why a command cannot be accepted, and which field the user has to change. */
type Blocker =
  | { field: 'channel'; code: 'not-installed' | 'calls-unavailable' | 'facetime-unavailable' }
  | { field: 'target'; code: `${'no' | 'invalid'}-${Target['kind']}` }
  | { field: 'text'; code: 'empty-text' | 'text-too-long' }

export interface HandoffPlan {
  handoff: Handoff
  address: Address
  /** What History records. */
  command: CompletedCommand
}

type Acceptance = { plan: HandoffPlan; blocker: null } | { plan: null; blocker: Blocker }

/** Returns what accepting would open, or why accepting is not possible. */
export function evaluateAcceptance(
  confirmation: Confirmation,
  { platform, region, unavailableChannels = [] }: ConfirmationContext
): Acceptance {
  const { action, channel, contactQuery, isAudioOnly, recipient, spokenText } = confirmation
  if (!supportsPlatform(channel, platform) || unavailableChannels.includes(channel)) {
    return blockAcceptance(createChannelBlocker(channel))
  }

  const target = recipient?.target
  if (!target || !supportsTarget(channel, target)) {
    return blockAcceptance({ field: 'target', code: `no-${getPrimaryTargetKind(channel)}` })
  }
  const address = parseAddress(target, region)
  if (!address) return blockAcceptance({ field: 'target', code: `invalid-${target.kind}` })

  const messageText = action === 'message' ? confirmation.messageText : null
  const text = messageText ?? ''
  if (messageText?.trim() === '') return blockAcceptance({ field: 'text', code: 'empty-text' })
  if (text.length > MAX_MESSAGE_LENGTH) {
    return blockAcceptance({ field: 'text', code: 'text-too-long' })
  }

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
export function isMessengerCall({
  action,
  channel,
}: Pick<Confirmation, 'action' | 'channel'>): boolean {
  return action === 'call' && channel !== 'phone'
}

function createChannelBlocker(channel: Channel): Blocker {
  if (channel === 'phone') return { field: 'channel', code: 'calls-unavailable' }
  if (channel === 'facetime') return { field: 'channel', code: 'facetime-unavailable' }
  return { field: 'channel', code: 'not-installed' }
}

function blockAcceptance(blocker: Blocker): Acceptance {
  return { plan: null, blocker }
}
