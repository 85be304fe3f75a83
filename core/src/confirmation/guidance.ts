import { evaluateAcceptance, isMessengerCall, type HandoffPlan } from './acceptance.ts'
import { selectChannel } from './edits.ts'
import type { Confirmation, ConfirmationContext } from './types.ts'

const CALL_FALLBACKS = ['phone', 'facetime'] as const
const MESSAGE_FALLBACKS = ['messages', 'mail'] as const
type FallbackChannel = (typeof CALL_FALLBACKS | typeof MESSAGE_FALLBACKS)[number]

/** What remains for the user to do in the other app. */
type RemainingStep =
  | 'send'
  | 'paste'
  | 'pick-recipient'
  | 'pick-recipient-with-copy'
  | 'pick-recipient-and-paste'
  | 'start-call'
  | 'dial-suffix'

export function getRemainingStep({ handoff, address, command }: HandoffPlan): RemainingStep | null {
  const { hasRecipient, textTransport } = handoff
  if (isMessengerCall(command)) return 'start-call'
  if (textTransport === null) return address.omittedSuffix ? 'dial-suffix' : null
  if (textTransport === 'clipboard') return hasRecipient ? 'paste' : 'pick-recipient-and-paste'
  if (textTransport === 'link-and-clipboard') return 'pick-recipient-with-copy'
  return hasRecipient ? 'send' : 'pick-recipient'
}

/** Returns another built-in channel that can reach the recipient, or null. */
export function findFallbackChannel(
  confirmation: Confirmation,
  context: ConfirmationContext
): FallbackChannel | null {
  const channels = confirmation.action === 'message' ? MESSAGE_FALLBACKS : CALL_FALLBACKS
  const fallback = channels.find((channel) => {
    if (channel === confirmation.channel) return false
    const { blocker } = evaluateAcceptance(selectChannel(confirmation, channel, context), context)
    return blocker === null || blocker.field === 'text'
  })
  return fallback ?? null
}
