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
import type { Confirmation, ConfirmationContext } from './types.ts'

const MAX_SEARCH_RESULTS = 20

/** Returns the search results while `recipientInput` has text, and otherwise the spoken matches. */
export function listCandidates(
  { candidates, recipientInput }: Confirmation,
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
  confirmation: Confirmation,
  { region }: ConfirmationContext
): Target | null {
  const target = createTarget(confirmation.recipientInput)
  return parseAddress(target, region) && isSelectable(target, confirmation) ? target : null
}

/** Returns the rows of the target picker. They include a selected target that no card has. */
export function listTargets(confirmation: Confirmation, context: ConfirmationContext): Target[] {
  const person = findRecipientPerson(confirmation, context)
  const targets = person ? sortTargets(person, confirmation, context) : []
  const selectedTarget = confirmation.recipient?.target
  if (selectedTarget && !findSavedTarget(confirmation, context)) targets.unshift(selectedTarget)
  return targets.filter((target) => isSelectable(target, confirmation))
}

/** True when the selected target came from a contact who no longer has it, or who was deleted. */
export function isTargetStale(confirmation: Confirmation, context: ConfirmationContext): boolean {
  const { recipient } = confirmation
  if (!context.index || !recipient?.contactId || !recipient.target) return false
  return findSavedTarget(confirmation, context) === null
}

/** True when a label was spoken ("at work") and no target that the channel supports has it. */
export function isSpokenLabelMissing(
  confirmation: Confirmation,
  context: ConfirmationContext
): boolean {
  const { channel, numberLabel } = confirmation
  const person = findRecipientPerson(confirmation, context)
  if (!person || numberLabel === null) return false
  return !person.targets.some(
    (target) => supportsTarget(channel, target) && hasLabel(target, numberLabel)
  )
}

/** Returns the address book's current entry for the selected target. */
export function findSavedTarget(
  confirmation: Confirmation,
  context: ConfirmationContext
): Target | null {
  const person = findRecipientPerson(confirmation, context)
  return person && findSelectedTarget(person, confirmation, context)
}

/** Android can reassign ids after a sync, so two of id, name and target have to match. */
export function findRecipientPerson(
  confirmation: Confirmation,
  context: ConfirmationContext
): Person | null {
  const { recipient } = confirmation
  const { index } = context
  if (!index || !recipient?.contactId) return null
  const hasName = (person: Person): boolean => person.displayName === recipient.displayName
  const hasTarget = (person: Person): boolean =>
    findSelectedTarget(person, confirmation, context) !== null

  const personWithId = getPersonById(index, recipient.contactId)
  if (personWithId && (hasName(personWithId) || hasTarget(personWithId))) return personWithId
  const people = searchContacts(index, recipient.displayName, MAX_SEARCH_RESULTS)
  return people.find((person) => hasName(person) && hasTarget(person)) ?? null
}

function findSelectedTarget(
  person: Person,
  { recipient }: Confirmation,
  { region }: ConfirmationContext
): Target | null {
  const value = recipient?.target?.value
  if (value === undefined) return null
  return person.targets.find((target) => hasValue(target, value, region)) ?? null
}

/** A message accepts every target, because selecting one can switch the messenger. */
function isSelectable(target: Target, { action, channel }: Confirmation): boolean {
  return action === 'message' || supportsTarget(channel, target)
}
