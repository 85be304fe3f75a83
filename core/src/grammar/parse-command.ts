import { LANGUAGES, type Language } from '../command/index.ts'
import { parseBodyFirstCommand, parseTrailingCommand } from './body-first-command.ts'
import { matchBodyLink } from './body-link.ts'
import { buildCallParse, listCallParses } from './call-command.ts'
import { isCancelled } from './cancellation.ts'
import { applyCommandCorrection } from './command-corrections.ts'
import { matchCommandHead, type CommandHead } from './command-head.ts'
import { CONFIDENCE } from './confidence.ts'
import { buildMessageParse, listMessageParses } from './message-command.ts'
import { findNameEnd } from './name-boundary.ts'
import { removeNegatedCommand } from './negated-command.ts'
import {
  canStartName,
  findFixedNameEnd,
  findVerbComplement,
  moveLeadingRecipient,
} from './recipient.ts'
import { normalizeTranscript } from './tokenizer.ts'
import type { CommandParse } from './types.ts'
import { createUtterance, type Utterance } from './utterance.ts'
import { listVagueParses } from './vague-command.ts'
import { isPersonWord } from './word-classes.ts'

/** Each correction parses the command again, so a limit keeps the time linear. */
const MAX_COMMAND_CORRECTIONS = 4

/** Returns the best interpretation of `transcript`, or null when it is not a command. */
export function parseCommand(transcript: string, language: Language): CommandParse | null {
  return listCommandParses(transcript, language)[0] ?? null
}

/**
 * Returns the best interpretation first, then those that differ in which words are the name.
 * Returns none for a non-command. The wording of `language` is tried before that of the others.
 */
export function listCommandParses(transcript: string, language: Language): CommandParse[] {
  const text = normalizeTranscript(transcript)
  for (const candidate of new Set([language, ...LANGUAGES])) {
    const utterance = moveLeadingRecipient(removeNegatedCommand(createUtterance(text, candidate)))
    const head = matchCommandHead(utterance, 0)
    // An app's name is the same in every language, so it is no evidence of another one.
    if (head && (candidate === language || !head.verb.isUsuallyNoun))
      return parseUtterance(utterance, 0)
    const trailingCommand = parseTrailingCommand(utterance)
    if (trailingCommand) return [trailingCommand]
  }
  return []
}

function parseUtterance(utterance: Utterance, correctionCount: number): CommandParse[] {
  const head = matchCommandHead(utterance, 0)
  if (!head || correctionCount > MAX_COMMAND_CORRECTIONS) return []
  const correctedWords = applyCommandCorrection(utterance, head)
  if (correctedWords)
    return parseUtterance({ ...utterance, words: correctedWords }, correctionCount + 1)
  if (isCancelled(utterance, head)) return []

  const bodyFirstParse = parseBodyFirstCommand(utterance, head)
  if (bodyFirstParse) return [bodyFirstParse]
  const fixedNameEnd = findFixedNameEnd(utterance, head)
  if (fixedNameEnd === null && !canStartName(utterance, head))
    return parseWithoutName(utterance, head)

  if (!head.hasObject) {
    const isSplitVerb = head.verb.needsObject ?? head.verb.particle !== undefined
    const complement = isSplitVerb && findVerbComplement(utterance, head)
    if (complement) {
      const features = { ...head.features, ...complement.value }
      return [buildParse(utterance, { ...head, features }, complement.start, complement.end)]
    }
    if (head.verb.isVague) return listVagueParses(utterance, head)
    if (isSplitVerb && !hasDictatedBody(utterance, head, fixedNameEnd)) return []
  }
  if (fixedNameEnd !== null) return [buildParse(utterance, head, fixedNameEnd)]
  return head.features.action === 'message'
    ? listMessageParses(utterance, head)
    : listCallParses(utterance, head)
}

/** Accepts "make a call" and "send a text saying hello", but no bare verb and no "tell me". */
function parseWithoutName(utterance: Utterance, head: CommandHead): CommandParse[] {
  if (!head.hasObject || head.verb.isUsuallyNoun) return []
  const parse = buildParse(utterance, head, head.end)
  const isComplete = !parse.hasIgnoredWords && parse.body?.introducer !== 'none'
  return isComplete ? [{ ...parse, confidence: CONFIDENCE.partial }] : []
}

/** Tells "send Anna I'm late" and "send to Anna on Viber" from "send Anna fifty dollars". */
function hasDictatedBody(
  utterance: Utterance,
  head: CommandHead,
  fixedNameEnd: number | null
): boolean {
  if (!head.verb.allowsBodyFirst || (fixedNameEnd === null && !isPersonWord(utterance, head.end)))
    return false
  const link = matchBodyLink(utterance, fixedNameEnd ?? findNameEnd(utterance, head), head.features)
  return (
    link.isExplicit ||
    link.features.messenger !== undefined ||
    utterance.lexicon.sentenceOpeners.has(utterance.words, link.bodyStart)
  )
}

function buildParse(
  utterance: Utterance,
  head: CommandHead,
  nameEnd: number,
  restStart = nameEnd
): CommandParse {
  const build = head.features.action === 'message' ? buildMessageParse : buildCallParse
  return build(utterance, head, { start: head.end, end: nameEnd }, restStart)
}
