import { matchContact } from '../contacts/index.ts'
import { listCommandParses } from '../grammar/index.ts'
import type { ResolutionInput, ResolvedCommand } from './types.ts'

/** Returns null when `transcript` is not a command. */
export function resolveCommand(input: ResolutionInput): ResolvedCommand | null {
  const { transcript, language, serverResponse, index, pastChoices } = input
  const [parse] = listCommandParses(transcript, language)
  if (!parse) return null
  const { action, contactQuery, channel, confidence, body, ...details } = parse
  const exactText = body?.exactText ?? null
  return {
    ...details,
    command: serverResponse
      ? { ...serverResponse, source: 'server' }
      : { action, contactQuery, channel, messageText: exactText, confidence, source: 'local' },
    exactText,
    match: matchContact(index, contactQuery, language, pastChoices),
  }
}
