import { getNationalDigits } from '../phone-number/index.ts'
import type { ContactIndex } from './contact-index.ts'
import type { SearchRecord } from './search-records.ts'
import { hasCyrillic, splitWords } from './spelling/normalization.ts'
import { getRomanizationKey } from './spelling/romanization.ts'
import type { Person } from './types.ts'

type RecordPredicate = (record: SearchRecord) => boolean

/**
 * Finds up to `limit` people as the user types `text`: by word prefixes in either alphabet, by
 * digits of a number or by the start of an address. Blank text lists everybody alphabetically.
 */
export function searchContacts(index: ContactIndex, text: string, limit: number): Person[] {
  const people = new Set<Person>()
  for (const predicate of createPredicates(text.trim())) {
    for (const record of index.searchRecords) {
      if (people.size >= limit) return [...people]
      if (predicate(record)) people.add(record.person)
    }
  }
  return [...people]
}

/** Returns the predicates in the order in which their results are listed. */
function createPredicates(text: string): RecordPredicate[] {
  const words = splitWords(text)
  // Covers blank text, and a name that is only an emoji.
  if (words.length === 0) return [({ person }) => person.displayName.includes(text)]

  const prefixes = words.map((word) => ({
    literal: ` ${word}`,
    romanized: ` ${getRomanizationKey(word) || word}`,
    isCyrillic: hasCyrillic(word),
  }))
  const namePrefix = ` ${words.join(' ')}`
  return [
    (record) => record.words.startsWith(namePrefix),
    (record) => prefixes.every(({ literal }) => record.words.includes(literal)),
    (record) =>
      prefixes.every(
        ({ romanized, isCyrillic }) =>
          (isCyrillic || record.hasCyrillic) && record.romanizationKeys.includes(romanized)
      ),
    createTargetPredicate(text),
  ]
}

function createTargetPredicate(text: string): RecordPredicate {
  if (/^[\d\s()+.-]+$/.test(text)) {
    const digits = getNationalDigits(text)
    return (record) => record.phoneDigits.includes(digits)
  }
  const addressPrefix = ` ${text.toLowerCase()}`
  return (record) => record.addresses.includes(addressPrefix)
}
