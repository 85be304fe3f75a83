import * as v from 'valibot'
import {
  ACTIONS,
  CHANNELS,
  LANGUAGES,
  NUMBER_LABELS,
  parseResponseSchema,
  type Action,
  type Channel,
  type Messenger,
  type Platform,
} from '../command/index.ts'
import type { ContactIndex } from '../contacts/index.ts'

const recipientSchema = v.object({
  /** Null for a dictated or typed number or address. */
  contactId: v.nullable(v.string()),
  displayName: v.string(),
  /** Null when the contact has no target that the channel supports. */
  target: v.nullable(
    v.object({
      kind: v.picklist(['phone', 'email']),
      value: v.string(),
      label: v.nullable(v.string()),
    })
  ),
})
export type Recipient = v.InferOutput<typeof recipientSchema>

/**
 * The state of Confirm, as stored in the draft. Of the address book it holds the recipient's name
 * and selected target, and references to the candidates. The rest is read from the index.
 */
export const confirmationSchema = v.object({
  spokenText: v.string(),
  /** The inputs for resolving `spokenText` against another index. Null for a repeated command. */
  parse: v.nullable(
    v.object({ language: v.picklist(LANGUAGES), serverResponse: v.nullable(parseResponseSchema) })
  ),
  isBasicParsing: v.boolean(),
  action: v.picklist(ACTIONS),
  /** A `call` has a messenger as its channel when one was named, as in "Call Mom on Viber". */
  channel: v.picklist(CHANNELS),
  isAudioOnly: v.boolean(),
  contactQuery: v.string(),
  numberLabel: v.nullable(v.picklist(NUMBER_LABELS)),
  /** Best first. */
  candidates: v.array(
    v.object({
      contactId: v.string(),
      relation: v.nullable(v.object({ label: v.string(), ownerName: v.string() })),
    })
  ),
  /** Null while the user has to choose, search or type. */
  recipient: v.nullable(recipientSchema),
  isSureMatch: v.boolean(),
  /** Opens the messenger's own chat picker. Telegram cannot find a user who hides their number. */
  usesChatPicker: v.boolean(),
  /** The content of the field for searching contacts or typing a number. */
  recipientInput: v.string(),
  messageText: v.string(),
  /** The two versions that `messageText` can switch between. Null when it was not rephrased. */
  textVersions: v.nullable(
    v.object({
      exact: v.string(),
      rephrased: v.string(),
      selected: v.picklist(['exact', 'rephrased']),
    })
  ),
})
export type Confirmation = v.InferOutput<typeof confirmationSchema>

/** The part that does not change while the user types the message. */
export type CommandDetails = Omit<Confirmation, 'messageText'>

/** The fields of a history entry that describe the command. */
export interface CompletedCommand {
  spokenText: string
  action: Action
  contactQuery: string
  /** Null for a dictated or typed number or address. */
  contactId: string | null
  contactName: string
  target: string
  channel: Channel
  isAudioOnly: boolean
  messageText: string | null
}

export interface ConfirmationContext {
  /** Null when the address book is unavailable. */
  index: ContactIndex | null
  /** Newest first. */
  history: readonly CompletedCommand[]
  defaultMessenger: Messenger
  platform: Platform
  /** The ISO 3166-1 alpha-2 code that applies to numbers without a country code. */
  region: string
  /** The channels whose links the device is known not to open. */
  unavailableChannels?: readonly Channel[]
}
