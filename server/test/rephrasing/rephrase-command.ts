import type { Language } from '@sayso/core/command'
import { parseCommand } from '@sayso/core/grammar'
import { rephraseMessage, type RephraseInput } from '../../src/rephrasing/index.ts'

export function createInput(transcript: string, language: Language): RephraseInput {
  const parse = parseCommand(transcript, language)
  if (!parse?.body) throw new Error(`transcript has no message body: ${transcript}`)
  return { body: parse.body, contactQuery: parse.contactQuery, language }
}

export function rephraseCommand(transcript: string, language: Language): string {
  return rephraseMessage(createInput(transcript, language))
}
