import { isTradeWord, SCORES, splitWords, type ContactMatch } from '../contacts/index.ts'
import type { CommandParse } from '../grammar/index.ts'

export interface MatchedParse {
  parse: CommandParse
  match: ContactMatch
}

const PREDICATE_START =
  /^(?:is|was|has|will|starts|ends)(?:n't)? (?!(?:it|there|that|this|the|you|your)\b)/i

/** Settles where the name ends. `defaultParse` stands unless the address book favors another. */
export function selectParse(
  defaultParse: MatchedParse,
  alternatives: readonly MatchedParse[]
): MatchedParse {
  let selected = defaultParse
  for (const alternative of [...alternatives].sort(compareNameLengths)) {
    const isBetter =
      compareNameLengths(alternative, selected) > 0
        ? shouldExtendName(selected, alternative)
        : shouldShortenName(selected, alternative)
    if (isBetter) selected = alternative
  }
  return selected
}

/** A longer name takes words from the message, so a guess about those words is not enough. */
function shouldExtendName(current: MatchedParse, { parse, match }: MatchedParse): boolean {
  if (match.score < SCORES.relatedForm) return false

  const lastWord = splitWords(parse.contactQuery).at(-1) ?? ''
  // "Yoga" is the subject of "text Rachel yoga is cancelled", even if the card is "Rachel Yoga".
  if (isTradeWord(lastWord) && PREDICATE_START.test(parse.body?.exactText ?? '')) return false

  if (match.score >= Math.min(current.match.score, SCORES.namePart)) return true
  // "Bob Kingsley" is Robert Kingsley, but "(text) Anna read (this)" is not Anna Reed.
  return match.candidates.some(({ person }) => splitWords(person.displayName).includes(lastWord))
}

function shouldShortenName(current: MatchedParse, shorter: MatchedParse): boolean {
  return current.match.score <= SCORES.partialQuery && shorter.match.score > current.match.score
}

function compareNameLengths(first: MatchedParse, second: MatchedParse): number {
  return first.parse.contactQuery.length - second.parse.contactQuery.length
}
