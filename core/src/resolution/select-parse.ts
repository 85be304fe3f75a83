import { deduplicateCandidates, SCORES, splitWords, type ContactMatch } from '../contacts/index.ts'
import type { CommandParse } from '../grammar/index.ts'
import { canBeMessageWord } from './message-word.ts'

export interface MatchedParse {
  parse: CommandParse
  match: ContactMatch
}

/** Settles where the name ends. `defaultParse` stands unless the address book favors another. */
export function selectParse(
  defaultParse: MatchedParse,
  alternatives: readonly MatchedParse[]
): MatchedParse {
  let selected = defaultParse
  for (const alternative of [...alternatives].sort(compareNameLengths)) {
    if (compareNameLengths(alternative, selected) > 0) {
      if (shouldExtendName(selected, alternative)) selected = keepMessageWord(selected, alternative)
    } else if (shouldShortenName(selected, alternative)) {
      selected = alternative
    } else {
      selected = keepMessageWord(alternative, selected)
    }
  }
  return selected
}

/** A longer name takes words from the message, so a guess about those words is not enough. */
function shouldExtendName(current: MatchedParse, { parse, match }: MatchedParse): boolean {
  if (match.score < SCORES.relatedForm) return false
  if (match.score >= Math.min(current.match.score, SCORES.namePart)) return true

  // "Bob Kingsley" is Robert Kingsley, but "(text) Anna read (this)" is not Anna Reed.
  const lastWord = splitWords(parse.contactQuery).at(-1) ?? ''
  return match.candidates.some(({ person }) => splitWords(person.displayName).includes(lastWord))
}

function shouldShortenName(current: MatchedParse, shorter: MatchedParse): boolean {
  return current.match.score <= SCORES.partialQuery && shorter.match.score > current.match.score
}

/**
 * Returns `longer`, unless its name can have taken a word of the message. The word then stays in
 * the message, and the people of both readings are offered.
 */
function keepMessageWord(shorter: MatchedParse, longer: MatchedParse): MatchedParse {
  const takesBodyWords =
    shorter.parse.body !== null &&
    longer.parse.contactQuery.startsWith(`${shorter.parse.contactQuery} `)
  if (!takesBodyWords || !canBeMessageWord(shorter.parse, longer.parse)) return longer

  const candidates = deduplicateCandidates([
    ...shorter.match.candidates,
    ...longer.match.candidates,
  ])
  const isSure = shorter.match.isSure && candidates.length === 1
  return { parse: shorter.parse, match: { ...shorter.match, candidates, isSure } }
}

function compareNameLengths(first: MatchedParse, second: MatchedParse): number {
  return first.parse.contactQuery.length - second.parse.contactQuery.length
}
