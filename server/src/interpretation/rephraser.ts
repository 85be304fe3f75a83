import { rephraseMessage, type RephraseInput } from '../rephrasing/index.ts'

export interface Rephraser {
  /** Resolves to the message text. `signal` aborts when the client disconnects. */
  rephraseMessage(input: RephraseInput, signal?: AbortSignal): Promise<string>
}

export const builtInRephraser: Rephraser = {
  rephraseMessage: async (input) => rephraseMessage(input),
}
