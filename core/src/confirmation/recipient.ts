import {
  getPersonById,
  searchContacts,
  type Candidate,
  type Person,
  type Target,
} from '../contacts/index.ts'
import { parseAddress, supportsTarget } from '../handoff/index.ts'
import { sortTargets } from './ordering.ts'
import { createTarget, hasLabel, hasValue } from './targets.ts'
import type { CommandDetails, ConfirmationContext } from './types.ts'

const MAX_SEARCH_RESULTS = 20

/** Returns the search results while `recipientInput` has text, and otherwise the spoken matches. */
export function listCandidates(
  { candidates, recipientInput }: CommandDetails,
  { index }: ConfirmationContext
): Candidate[] {
  if (!index) return []
  if (recipientInput.trim() !== '') {
    const people = searchContacts(index, recipientInput, MAX_SEARCH_RESULTS)
    return people.map((person) => ({ person, relation: null }))
  }
  return candidates.flatMap(({ contactId, relation }) => {
    const person = getPersonById(index, contactId)
    return person ? [{ person, relation }] : []
  })
}

/** Returns `recipientInput` as a target, or null when the command cannot be sent to it. */
export function parseRecipientInput(
  details: CommandDetails,
  { region }: ConfirmationContext
): Target | null {
  const target = createTarget(details.recipientInput)
  return parseAddress(target, region) && isSelectable(target, details) ? target : null
}

/** Returns a contact's rows in the target picker. They include a selected target that is stale. */
export function listTargets(details: CommandDetails, context: ConfirmationContext): Target[] {
  if (!details.recipient?.contactId) return []
  const person = findRecipientPerson(details, context)
  const targets = person ? sortTargets(person, details, context) : []
  const selectedTarget = details.recipient.target
  if (selectedTarget && !findSavedTarget(details, context)) targets.unshift(selectedTarget)
  return targets.filter((target) => isSelectable(target, details))
}

/** True when the selected target came from a contact who no longer has it, or who was deleted. */
export function isTargetStale(details: CommandDetails, context: ConfirmationContext): boolean {
  const { recipient } = details
  if (!context.index || !recipient?.contactId || !recipient.target) return false
  return findSavedTarget(details, context) === null
}

/** True when a label was spoken ("at work") and no target that the channel supports has it. */
export function isSpokenLabelMissing(
  details: CommandDetails,
  context: ConfirmationContext
): boolean {
  const { channel, numberLabel } = details
  const person = findRecipientPerson(details, context)
  if (!person || numberLabel === null) return false
  return !person.targets.some(
    (target) => supportsTarget(channel, target) && hasLabel(target, numberLabel)
  )
}

/** Returns the address book's current entry for the selected target. */
export function findSavedTarget(
  details: CommandDetails,
  context: ConfirmationContext
): Target | null {
  const person = findRecipientPerson(details, context)
  return person && findSelectedTarget(person, details, context)
}

/** Android can reassign ids after a sync, so two of id, name and target have to match. */
export function findRecipientPerson(
  details: CommandDetails,
  context: ConfirmationContext
): Person | null {
  const { recipient } = details
  const { index } = context
  if (!index || !recipient?.contactId) return null
  const hasName = (person: Person): boolean => person.displayName === recipient.displayName
  const hasTarget = (person: Person): boolean =>
    findSelectedTarget(person, details, context) !== null

  const personWithId = getPersonById(index, recipient.contactId)
  if (personWithId && (hasName(personWithId) || hasTarget(personWithId))) return personWithId
  const people = searchContacts(index, recipient.displayName, MAX_SEARCH_RESULTS)
  return people.find((person) => hasName(person) && hasTarget(person)) ?? null
}

function findSelectedTarget(
  person: Person,
  { recipient }: CommandDetails,
  { region }: ConfirmationContext
): Target | null {
  const value = recipient?.target?.value
  if (value === undefined) return null
  return person.targets.find((target) => hasValue(target, value, region)) ?? null
}

/** A message accepts every target, because selecting one can switch the messenger. */
function isSelectable(target: Target, { action, channel }: CommandDetails): boolean {
  return action === 'message' || supportsTarget(channel, target)
}
