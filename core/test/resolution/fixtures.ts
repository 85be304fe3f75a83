import type { ParseResponse } from '@sayso/core/command'
import { resolveCommand } from '@sayso/core/resolution'
import { createIndex, getCandidateIds } from '../contacts/fixtures.ts'

export function resolveTranscript(transcript, cards, serverResponse: ParseResponse | null = null) {
  const language = /[а-я]/i.test(transcript) ? 'uk' : 'en'
  return resolveCommand({
    transcript,
    language,
    serverResponse,
    index: createIndex(...cards),
    pastChoices: [],
  })
}

export function resolvePeople(transcript, cards) {
  const { match } = resolveTranscript(transcript, cards)
  return { ids: getCandidateIds(match), isSure: match.isSure }
}
