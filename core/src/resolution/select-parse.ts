import { isCommonNoun, SCORES, splitWords, type ContactMatch } from '../contacts/index.ts'
import type { CommandParse } from '../grammar/index.ts'
import { isBodyStartMarked } from './body-start.ts'

export interface MatchedParse {
  parse: CommandParse
  match: ContactMatch
}

/** English text that continues a noun: "is cancelled", "at six". "Is it ready" stands alone. */
const NOUN_CONTINUATION =
  /^(?:(?:is|was|has|will)(?:n't)? (?!(?:it|there|that|this|the|my|you|your) )|(?:starts|ends|at|in|on|today|tonight|tomorrow)\b(?! my ))/i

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
  if (parse.channel === current.parse.channel && isSubjectOfBody(lastWord, parse)) return false

  if (match.score >= Math.min(current.match.score, SCORES.namePart)) return true
  // "Bob Kingsley" is Robert Kingsley, but "(text) Anna read (this)" is not Anna Reed.
  return match.candidates.some(({ person }) => splitWords(person.displayName).includes(lastWord))
}

/** "Yoga" starts the message in "text Rachel yoga is cancelled", even if the card is "Rachel Yoga". */
function isSubjectOfBody(word: string, { body, language }: CommandParse): boolean {
  if (!body || isBodyStartMarked(body) || !isCommonNoun(word)) return false
  // The lexicon has nominatives, and a Ukrainian noun that belongs to the name would be declined.
  return language === 'uk' || NOUN_CONTINUATION.test(body.exactText)
}

function shouldShortenName(current: MatchedParse, shorter: MatchedParse): boolean {
  return current.match.score <= SCORES.partialQuery && shorter.match.score > current.match.score
}

function compareNameLengths(first: MatchedParse, second: MatchedParse): number {
  return first.parse.contactQuery.length - second.parse.contactQuery.length
}
