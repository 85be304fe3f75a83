import { LANGUAGES, type Action, type Channel, type Platform } from '@sayso/core/command'
import {
  canAutoRun,
  createConfirmation,
  evaluateAcceptance,
  type ConfirmationContext,
} from '@sayso/core/confirmation'
import { buildContactIndex, type ContactCard, type ContactIndex } from '@sayso/core/contacts'
import { resolveCommand } from '@sayso/core/resolution'
import { interpretCommand } from '@sayso/server/interpretation'
import * as v from 'valibot'

export const commandInputSchema = v.object({ text: v.string(), language: v.picklist(LANGUAGES) })
export type CommandInput = v.InferOutput<typeof commandInputSchema>

type PhoneContext = ConfirmationContext & { index: ContactIndex }

export interface Understanding {
  action: Action | 'none'
  contactQuery: string | null
  channel: Channel | null
  messageText: string | null
  /** The ids of the contacts that Confirm offers, best first. */
  people: string[]
  /** True when auto-run, if enabled, would start its countdown. */
  sure: boolean
  /** What accepting opens with no further choice. */
  url: string | null
}

const REGION = 'US'
const NON_COMMAND: Understanding = {
  action: 'none',
  contactQuery: null,
  channel: null,
  messageText: null,
  people: [],
  sure: false,
  url: null,
}

/** Returns the state of a phone that has `cards`, default settings and no history. */
export function createPhoneContext(cards: ContactCard[], platform: Platform): PhoneContext {
  return {
    index: buildContactIndex(cards, REGION),
    history: [],
    defaultMessenger: 'messages',
    platform,
    region: REGION,
  }
}

/**
 * Runs one transcript through the server's interpretation and the app's Confirm model. `isBasic`
 * skips the server's part, as when the phone is offline.
 */
export async function understandCommand(
  { text: transcript, language }: CommandInput,
  context: PhoneContext,
  { isBasic = false } = {}
): Promise<Understanding> {
  const serverResponse = isBasic ? null : await interpretCommand({ transcript, language })
  const input = { transcript, language, serverResponse }
  const confirmation = createConfirmation(input, context)
  // `confirmation` has the default messenger applied, so the spoken channel comes from here.
  const resolved = resolveCommand({ ...input, index: context.index, pastChoices: [] })
  if (!confirmation || !resolved) return NON_COMMAND

  const { action, contactQuery, channel, messageText } = resolved.command
  return {
    action,
    contactQuery,
    channel,
    messageText,
    people: confirmation.candidates.map(({ contactId }) => contactId),
    sure: canAutoRun(confirmation, context),
    url: evaluateAcceptance(confirmation, context).plan?.handoff.url ?? null,
  }
}
