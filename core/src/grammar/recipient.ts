import type { CommandHead } from './command-head.ts'
import type { Features } from './lexicon/types.ts'
import { matchChannel, matchObject } from './modifiers.ts'
import { hasAnyPhrase, type Match } from './phrase-table.ts'
import { matchSpokenTarget } from './spoken-target.ts'
import type { CommandParse } from './types.ts'
import { hasPauseBefore, joinWords, listIndexes, type Span, type Utterance } from './utterance.ts'
import { isCapitalized, isPersonWord, isPossessive } from './word-classes.ts'

export const MAX_NAME_WORDS = 6

/** Reorders "мамі подзвони" as "подзвони мамі". Returns any other utterance unchanged. */
export function moveLeadingRecipient(utterance: Utterance): Utterance {
  const { words, lexicon } = utterance
  const start = lexicon.determiners.skip(words, lexicon.preambles.skip(words, 0))
  const isDativeName = (index: number): boolean =>
    lexicon.dativePattern?.test(words[index]?.key ?? '') === true && isPersonWord(utterance, index)
  if (!isDativeName(start)) return utterance
  const end = isDativeName(start + 1) ? start + 2 : start + 1
  const verb = lexicon.verbs.match(words, end)
  // A pause makes the name a form of address.
  if (!verb || hasPauseBefore(utterance, end)) return utterance
  // "Мамі дзвонити пізно" is a statement.
  const isStatement =
    verb.value.features.action === 'call' &&
    lexicon.commonWords.has(
      words,
      lexicon.callClosings.skip(words, lexicon.fillers.skip(words, verb.end))
    )
  if (isStatement) return utterance
  return {
    ...utterance,
    words: [...words.slice(end, verb.end), ...words.slice(start, end), ...words.slice(verb.end)],
  }
}

/** True when the word after `head` can start a name: not in "tell me" or "передай сіль". */
export function canStartName(utterance: Utterance, head: CommandHead): boolean {
  const { words, lexicon } = utterance
  const start = head.end
  if (start >= words.length || lexicon.callCancellations.skip(words, start) === words.length)
    return false
  if (lexicon.nonRecipients.has(words, start) && !isAcronym(utterance, start)) return false
  if (
    head.verb.isUsuallyNoun &&
    !isPersonWord(utterance, start) &&
    !lexicon.namePrefixes.has(words, start)
  )
    return false
  return head.features.action === 'message'
    ? canStartMessageRecipient(utterance, start)
    : words.slice(start).some((word) => word.kind !== 'symbol')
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
    const particle =
      head.verb.particle?.match(words, start) ?? head.verb.particle?.match(words, index)
    if (particle)
      return { start, end: particle.end, value: { ...channel?.value, ...particle.value } }
    // Without an article the word is a verb: "have Mom call me".
    const isNoun =
      head.features.action === 'message' ||
      isPossessive(utterance, index - 1) ||
      (lexicon.indefiniteArticles?.has(words, index) ?? true)
    const object =
      head.verb.needsObject && isNoun ? matchObject(utterance, index, head.features) : null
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
export function findNameAfterRole(utterance: Utterance, name: Span): Span | null {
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
  name: Span
): Pick<CommandParse, 'contactQuery' | 'spokenTarget'> {
  const { words, lexicon } = utterance
  const nameWords = words
    .slice(name.start, name.end)
    .map((word, offset) =>
      word.separator === '. ' && hasPauseBefore(utterance, name.start + offset)
        ? { ...word, separator: ' ' }
        : word
    )
  if (nameWords.length === 1 && lexicon.recipientPronouns.has(nameWords, 0))
    return { contactQuery: '', spokenTarget: null }
  const text = balanceBrackets(joinWords(nameWords))
  // The possessive is not part of the name in "Dad's work number", but it is in "Luigi's".
  const isPossessor =
    lexicon.bareLabels.has(words, name.end) || matchObject(utterance, name.end, {}) !== null
  const target = matchSpokenTarget({ ...utterance, words: nameWords }, 0, false)
  return {
    contactQuery: isPossessor ? text.replace(/'s$/i, '') : text,
    spokenTarget: target?.end === nameWords.length ? target.value : null,
  }
}

function canStartMessageRecipient(utterance: Utterance, start: number): boolean {
  const { words, lexicon } = utterance
  if (words[start]?.kind === 'symbol') return false
  if (hasAnyPhrase(words, start, [lexicon.inanimateObjects, lexicon.linkers])) return false
  if (isCapitalized(utterance, start)) return true
  if (lexicon.sentenceOpeners.has(words, start)) return lexicon.ambiguousNames.has(words, start)
  if (lexicon.recipientPattern.test(words[start]?.key ?? '')) return true
  // Recognisers often mishear a case ending, so the words around the name can vouch for it.
  const isMarked =
    lexicon.recipientPrepositions.has(words, start - 1) ||
    lexicon.complementizers.has(words, start + 1)
  return lexicon.dativePattern !== null && (isMarked || lexicon.roles.has(words, start))
}

/** True for "IT" in "call IT support", unless the rest of the name is in capitals too. */
function isAcronym({ words }: Utterance, index: number): boolean {
  return (
    /^\p{Lu}{2,}$/u.test(words[index]?.text ?? '') && /\p{Ll}/u.test(words[index + 1]?.text ?? '')
  )
}

/** Restores the bracket at either end of "(617) 555-0195" or "клініку «Барвінок»". */
function balanceBrackets(name: string): string {
  if (/^[^(]*\)/.test(name)) return `(${name}`
  if (name.lastIndexOf('(') > name.lastIndexOf(')')) return `${name})`
  return name.lastIndexOf('«') > name.lastIndexOf('»') ? `${name}»` : name
}
