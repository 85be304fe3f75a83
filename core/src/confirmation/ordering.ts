import type { NumberLabel } from '../command/index.ts'
import type { Candidate, Person, Target } from '../contacts/index.ts'
import { supportsTarget } from '../handoff/index.ts'
import { hasLabel, hasValue, isFaxOrPager } from './targets.ts'
import type { CommandDetails, ConfirmationContext } from './types.ts'

/** Orders by spoken label, then by last use. Ties keep the matcher's order. */
export function sortCandidates(
  candidates: readonly Candidate[],
  numberLabel: NumberLabel | null,
  { history }: ConfirmationContext
): Candidate[] {
  return sortByScores(candidates, ({ person }) => [
    Number(person.targets.some((target) => hasLabel(target, numberLabel))),
    scoreRecency(history, (command) => command.contactId === person.id),
  ])
}

/** Puts numbers before e-mail addresses, and orders each by spoken label, last use, then mobile. */
export function sortTargets(
  person: Person,
  { action, numberLabel }: CommandDetails,
  { history, region }: ConfirmationContext
): Target[] {
  // Only the same action counts, so that a call to a landline does not send the next message there.
  const commands = history.filter((command) => command.action === action)
  return sortByScores(person.targets, (target) => [
    Number(target.kind === 'phone'),
    Number(hasLabel(target, numberLabel)),
    scoreRecency(
      commands,
      (command) => command.contactId === person.id && hasValue(target, command.target, region)
    ),
    Number(hasLabel(target, 'mobile')),
    Number(!isFaxOrPager(target)),
  ])
}

/** Returns the first of the person's targets that the channel supports. */
export function findDefaultTarget(
  person: Person,
  details: CommandDetails,
  context: ConfirmationContext
): Target | null {
  const targets = sortTargets(person, details, context)
  return targets.find((target) => supportsTarget(details.channel, target)) ?? null
}

/** Returns 0 when no item matches, and a higher score for a match nearer the start. */
function scoreRecency<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): number {
  const index = items.findIndex(isMatch)
  return index === -1 ? 0 : items.length - index
}

/** A stable descending sort. Each score breaks ties in the scores before it. */
function sortByScores<Item>(items: readonly Item[], getScores: (item: Item) => number[]): Item[] {
  return items
    .map((item) => ({ item, scores: getScores(item) }))
    .sort((first, second) => compareScores(first.scores, second.scores))
    .map(({ item }) => item)
}

function compareScores(first: number[], second: number[]): number {
  const differences = first.map((score, index) => (second[index] ?? 0) - score)
  return differences.find((difference) => difference !== 0) ?? 0
}
