import type { Language, ParsedCommand, ParseResponse } from '../command/index.ts'
import type { ContactIndex, ContactMatch, PastChoice } from '../contacts/index.ts'
import type { CommandParse } from '../grammar/types.ts'

export interface ResolutionInput {
  transcript: string
  language: Language
  /** Null when the server was unreachable, timed out or answered with an error status. */
  serverResponse: ParseResponse | null
  index: ContactIndex
  /** Newest first. */
  pastChoices: readonly PastChoice[]
}

export interface ResolvedCommand extends Pick<
  CommandParse,
  'numberLabel' | 'isAudioOnly' | 'callMessenger' | 'spokenTarget'
> {
  command: ParsedCommand
  /** The message exactly as spoken, or null when the command has no body. */
  exactText: string | null
  match: ContactMatch
}
