import { arePhoneNumbersEqual, getNumberSuffix } from '../phone-number/index.ts'
import { appendValue } from './multimap.ts'
import { haveSameWords } from './spelling/normalization.ts'
import type { Person, Target } from './types.ts'

/**
 * Returns the registered person that `person` duplicates, after merging its targets, or else a new
 * one. `nameKey` is equal for equal names.
 */
type RegisterPerson = (person: Person, nameKey: string) => Person

/**
 * Two cards are one person when they have the same name and either share a target or one has no
 * target. Namesakes with different numbers stay separate, because they can be different people.
 */
export function createPersonRegistry(region: string): RegisterPerson {
  const firstPersonByName = new Map<string, Person>()
  // Parsing a number is slow, so only the targets in one bucket are compared.
  const buckets = new Map<string, { owner: Person; target: Target }[]>()

  function findEqualTargets(target: Target, nameKey: string): { owner: Person; target: Target }[] {
    const bucket = buckets.get(getBucketKey(target, nameKey)) ?? []
    if (target.kind === 'email') return bucket
    return bucket.filter((stored) =>
      arePhoneNumbersEqual(stored.target.value, target.value, region)
    )
  }

  function findDuplicate({ displayName, targets }: Person, nameKey: string): Person | undefined {
    const namesake = firstPersonByName.get(nameKey)
    if (!namesake) return undefined
    if (namesake.targets.length === 0 || targets.length === 0) {
      // With no shared target, only the word order tells James Taylor from Taylor James.
      return haveSameWords(namesake.displayName, displayName) ? namesake : undefined
    }
    return targets.flatMap((target) => findEqualTargets(target, nameKey))[0]?.owner
  }

  function addTarget(owner: Person, target: Target, nameKey: string): void {
    const stored = findEqualTargets(target, nameKey).find((stored) => stored.owner === owner)
    if (!stored) {
      owner.targets.push(target)
      appendValue(buckets, getBucketKey(target, nameKey), { owner, target })
      return
    }
    stored.target.label ??= target.label
    // The form with a country code works in every region.
    if (target.value.startsWith('+') && !stored.target.value.startsWith('+')) {
      stored.target.value = target.value
    }
  }

  return (person, nameKey) => {
    const owner = findDuplicate(person, nameKey) ?? { ...person, targets: [] }
    if (!firstPersonByName.has(nameKey)) firstPersonByName.set(nameKey, owner)
    person.targets.forEach((target) => addTarget(owner, target, nameKey))
    return owner
  }
}

function getBucketKey({ kind, value }: Target, nameKey: string): string {
  return `${nameKey}:${kind}:${kind === 'phone' ? getNumberSuffix(value) : value.toLowerCase()}`
}
