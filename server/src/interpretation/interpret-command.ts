import type { ParseRequest, ParseResponse } from '@sayso/core/command'
import { parseCommand } from '@sayso/core/grammar'
import { builtInRephraser, type Rephraser } from './rephraser.ts'

/**
 * Resolves to the reply of `POST /parse`, or to null when `transcript` is not a command. The
 * grammar alone decides the action, contact and channel; `rephraser` supplies only the text.
 */
export async function interpretCommand(
  request: Pick<ParseRequest, 'transcript' | 'language'>,
  rephraser: Rephraser = builtInRephraser,
  signal?: AbortSignal
): Promise<ParseResponse | null> {
  const command = parseCommand(request.transcript, request.language)
  if (!command) return null

  // A typed command may be in a language other than `request.language`.
  const { action, contactQuery, channel, body, confidence, language } = command
  const messageText = body
    ? await rephraser.rephraseMessage({ body, contactQuery, language }, signal)
    : null
  return { action, contactQuery, channel, messageText, confidence }
}
