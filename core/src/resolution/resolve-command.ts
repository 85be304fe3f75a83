import type { ParsedCommand, ParseResponse } from '../command/index.ts'
import { haveSameWords, matchContact, NO_MATCH, SCORES } from '../contacts/index.ts'
import { listCommandParses, type CommandParse } from '../grammar/index.ts'
import { moveNameBoundary } from './move-name-boundary.ts'
import { inferNameCases } from './name-case.ts'
import { selectParse, type MatchedParse } from './select-parse.ts'
import type { ResolutionInput, ResolvedCommand } from './types.ts'

/**
 * Combines the server's response, the on-device grammar and the address book into what Confirm
 * shows. Returns null when neither the server nor the grammar found a command.
 */
export function resolveCommand(input: ResolutionInput): ResolvedCommand | null {
  const { transcript, language, serverResponse } = input
  const parses = listCommandParses(transcript, language)
  const [defaultParse, ...alternatives] = parses.map((parse) => matchParse(parse, input))
  if (!defaultParse) return serverResponse && resolveServerResponse(serverResponse, input)

  const { parse, match } = selectParse(defaultParse, alternatives)
  const isServerInAgreement = !serverResponse || serverResponse.action === parse.action
  return {
    command: createCommand(parse, parses, serverResponse),
    exactText: parse.body?.spokenText ?? null,
    numberLabel: parse.numberLabel,
    isAudioOnly: parse.isAudioOnly,
    callMessenger: parse.callMessenger,
    spokenTarget: parse.spokenTarget,
    match: { ...match, isSure: match.isSure && !parse.hasIgnoredWords && isServerInAgreement },
  }
}

function matchParse(parse: CommandParse, input: ResolutionInput): MatchedParse {
  const { contactQuery, language, spokenTarget } = parse
  const expectedCases = language === 'uk' ? inferNameCases(input.transcript, contactQuery) : []
  const match = matchContact(input.index, contactQuery, language, input.pastChoices, expectedCases)
  if (!spokenTarget) return { parse, match }

  // A number that was transcribed in words can be a saved name: "СТО" is a garage, not 100.
  const isSavedName = !/[\d@]/.test(contactQuery) && match.score >= SCORES.namePart
  return isSavedName
    ? { parse: { ...parse, spokenTarget: null }, match }
    : { parse, match: NO_MATCH }
}

function createCommand(
  selectedParse: CommandParse,
  parses: readonly CommandParse[],
  response: ParseResponse | null
): ParsedCommand {
  const serverParse = response && parses.find((parse) => isSameInterpretation(parse, response))
  const adaptedResponse = serverParse && moveNameBoundary(response, serverParse, selectedParse)
  if (adaptedResponse) return { ...adaptedResponse, source: 'server' }

  const { action, contactQuery, channel, body, confidence } = selectedParse
  const messageText = body?.exactText ?? null
  return { action, contactQuery, channel, messageText, confidence, source: 'local' }
}

function isSameInterpretation(parse: CommandParse, response: ParseResponse): boolean {
  return (
    parse.action === response.action && haveSameWords(parse.contactQuery, response.contactQuery)
  )
}

/** A newer server can understand wording that this grammar does not. Nothing here can verify it. */
function resolveServerResponse(response: ParseResponse, input: ResolutionInput): ResolvedCommand {
  const match = matchContact(input.index, response.contactQuery, input.language, input.pastChoices)
  return {
    command: { ...response, source: 'server' },
    exactText: null,
    numberLabel: null,
    isAudioOnly: false,
    callMessenger: null,
    spokenTarget: null,
    match: { ...match, isSure: false },
  }
}
