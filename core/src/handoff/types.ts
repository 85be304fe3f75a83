import type { Channel, Platform } from '../command/index.ts'

/** A validated number or e-mail address that is safe to put in a link. */
export interface Address {
  /** Digits with an optional leading "+", or a percent-encoded e-mail address. */
  value: string
  /** Null for an e-mail address, and for a number that is not valid in the device's region. */
  e164: string | null
  /** The extension or tones that follow the number. Links omit them. */
  omittedSuffix: string | null
}

export interface HandoffRequest {
  channel: Channel
  platform: Platform
  address: Address
  /** Empty for a call, and for opening a chat without a message. */
  text: string
  isAudioOnly: boolean
}

/**
 * How the text reaches the other app. `link-and-clipboard` is for apps that sometimes drop the text
 * of a link. `sms-intent` replaces the link with an Android intent.
 */
export type TextTransport = 'link' | 'link-and-clipboard' | 'clipboard' | 'sms-intent'

export interface Handoff {
  url: string
  /** False when the user picks the recipient in the other app. */
  hasRecipient: boolean
  /** Null when there is no text. */
  textTransport: TextTransport | null
}
