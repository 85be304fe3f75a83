import { LANGUAGES, type Action, type Channel, type Platform } from '@sayso/core/command'
import type { ContactIndex } from '@sayso/core/contacts'
import { resolveCommand } from '@sayso/core/resolution'
import { interpretCommand } from '@sayso/server/interpretation'
import * as v from 'valibot'

export const commandInputSchema = v.object({ text: v.string(), language: v.picklist(LANGUAGES) })
export type CommandInput = v.InferOutput<typeof commandInputSchema>

export interface UnderstandOptions {
  index: ContactIndex
  /** Skips the server's interpretation, as when the phone is offline. */
  isBasic: boolean
  platform: Platform
}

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

const NON_COMMAND: Understanding = {
  action: 'none',
  contactQuery: null,
  channel: null,
  messageText: null,
  people: [],
  sure: false,
  url: null,
}

/** Runs one transcript through the server's interpretation and the app's Confirm model. */
export async function understandCommand(
  { text: transcript, language }: CommandInput,
  { index, isBasic }: UnderstandOptions
): Promise<Understanding> {
  const serverResponse = isBasic ? null : await interpretCommand({ transcript, language })
  const resolved = resolveCommand({ transcript, language, serverResponse, index, pastChoices: [] })
  if (!resolved) return NON_COMMAND
  const { action, contactQuery, channel, messageText } = resolved.command
  const people = resolved.match.candidates.map(({ person }) => person.id)
  const sure = action !== 'message' && resolved.match.isSure
  return { action, contactQuery, channel, messageText, people, sure, url: null }
}
