import type { CommandHead } from './command-head.ts'
import type { Features } from './lexicon/types.ts'
import { matchChannel, matchObject } from './modifiers.ts'
import type { Match } from './phrase-table.ts'
import { matchSpokenTarget } from './spoken-target.ts'
import type { CommandParse } from './types.ts'
import { joinWords, listIndexes, type Utterance } from './utterance.ts'
import { isCapitalized, isPersonWord } from './word-classes.ts'

export const MAX_NAME_WORDS = 6

/** The words [`start`, `end`) that name the recipient. Empty when nobody was named. */
export interface NameSpan {
  start: number
  end: number
}

/** True when the word after `head` can start a name: not in "tell me" or "передай сіль". */
export function canStartName(utterance: Utterance, head: CommandHead): boolean {
  const { words, lexicon } = utterance
  const word = words[head.end]
  if (!word || word.kind === 'symbol' || lexicon.nonRecipients.has(words, head.end)) return false
  const hasDeterminer = lexicon.determiners.has(words, head.end - 1)
  if (head.verb.isUsuallyNoun && !hasDeterminer && !isPersonWord(utterance, head.end)) return false
  return (
    head.features.action !== 'message' ||
    lexicon.recipientPattern.test(word.key) ||
    isCapitalized(utterance, head.end) ||
    (isPersonWord(utterance, head.end) && lexicon.complementizers.has(words, head.end + 1))
  )
}

/** Returns the end of a recipient whose length is certain: a number, an address or a pronoun. */
export function findFixedNameEnd(utterance: Utterance, head: CommandHead): number | null {
  const { words, lexicon } = utterance
  const target = matchSpokenTarget(utterance, head.end, head.features.action === 'message')
  if (target) return target.end
  const isPossessive = lexicon.roles.has(words, head.end + 1)
  return isPossessive ? null : (lexicon.recipientPronouns.match(words, head.end)?.end ?? null)
}

/** Returns the end of the shortest name at `start`: one word, or a role such as "son in law". */
export function findShortestNameEnd({ words, lexicon }: Utterance, start: number): number {
  return lexicon.roles.match(words, start)?.end ?? start + 1
}

/** Finds what completes a split verb after the name: "(let Anna) know", "(give Anna) a call". */
export function findVerbComplement(
  utterance: Utterance,
  head: CommandHead
): (Match<Features> & { start: number }) | null {
  const { words, lexicon } = utterance
  const firstIndex = findFixedNameEnd(utterance, head) ?? head.end + 1
  for (const start of listIndexes(firstIndex, firstIndex + MAX_NAME_WORDS)) {
    const channel = matchChannel(utterance, start, head.features)
    const index = lexicon.fillers.skip(words, channel?.end ?? start)
    const particle = head.verb.particle?.match(words, index)
    if (particle) return { start, end: particle.end, value: { ...channel?.value } }
    const object = head.verb.needsObject ? matchObject(utterance, index, head.features) : null
    if (object) return { start, end: object.end, value: { ...object.value, ...channel?.value } }
    if (
      channel ||
      lexicon.sentenceOpeners.has(words, start) ||
      lexicon.clauseMarkers.has(words, start)
    )
      break
  }
  return null
}

/** Returns "Mike" for "my brother Mike", who may be saved without the role. */
export function findNameAfterRole(utterance: Utterance, name: NameSpan): NameSpan | null {
  const { words, lexicon } = utterance
  const role = lexicon.roles.match(words, name.start)
  const isApposition =
    role &&
    role.end < name.end &&
    lexicon.determiners.has(words, name.start - 1) &&
    isPersonWord(utterance, role.end)
  return isApposition ? { start: role.end, end: name.end } : null
}

export function describeRecipient(
  utterance: Utterance,
  name: NameSpan
): Pick<CommandParse, 'contactQuery' | 'spokenTarget'> {
  const words = utterance.words.slice(name.start, name.end)
  const isPronoun = words.length === 1 && utterance.lexicon.recipientPronouns.has(words, 0)
  const target = matchSpokenTarget({ ...utterance, words }, 0, false)
  return {
    contactQuery: isPronoun ? '' : balanceBrackets(joinWords(words)),
    spokenTarget: target?.end === words.length ? target.value : null,
  }
}

/** Restores the bracket at either end of "(617) 555-0195" or "клініку «Барвінок»". */
function balanceBrackets(name: string): string {
  if (/^[^(]*\)/.test(name)) return `(${name}`
  if (name.lastIndexOf('(') > name.lastIndexOf(')')) return `${name})`
  return name.lastIndexOf('«') > name.lastIndexOf('»') ? `${name}»` : name
}
