import type { ContactEntry } from './contact-entry.ts'
import type { Person, Target } from './types.ts'

/** The searchable text of one card. A space precedes each word, so " " + prefix finds a prefix. */
export interface SearchRecord {
  person: Person
  sortKey: string
  words: string
  romanizationKeys: string
  hasCyrillic: boolean
  phoneDigits: string
  addresses: string
}

/** The code points of these letters follow я, but in the alphabet they follow е and и. */
const SORT_KEYS_BY_LETTER: Record<string, string> = { є: 'е\ufffe', і: 'и\ufffe', ї: 'и\uffff' }

export function insertSearchRecord(
  records: SearchRecord[],
  entry: ContactEntry,
  targets: readonly Target[]
): void {
  const record = createSearchRecord(entry, targets)
  records.splice(findInsertionIndex(records, record.sortKey), 0, record)
}

function createSearchRecord(entry: ContactEntry, targets: readonly Target[]): SearchRecord {
  const terms = [...entry.nameTerms, ...entry.companyTerms]
  const phones = targets.filter((target) => target.kind === 'phone')
  const emails = targets.filter((target) => target.kind === 'email')
  return {
    person: entry.person,
    sortKey: getSortKey(entry),
    words: joinWords(terms.map((term) => term.text)),
    romanizationKeys: joinWords(terms.map((term) => term.romanizationKey)),
    hasCyrillic: terms.some((term) => term.isCyrillic),
    phoneDigits: joinWords(phones.map(({ value }) => value.replace(/\D/g, ''))),
    addresses: joinWords(emails.map(({ value }) => value.toLowerCase())),
  }
}

function joinWords(words: string[]): string {
  return ['', ...words].join(' ')
}

/** Names that do not start with a letter sort last, as they do in the system address book. */
function getSortKey({ wholeNames: [displayTerms = []], person }: ContactEntry): string {
  const name = displayTerms.map((term) => term.text).join(' ')
  if (!/^\p{L}/u.test(name)) return `\uffff${person.displayName}`
  return name.replace(/[єії]/g, (letter) => SORT_KEYS_BY_LETTER[letter] ?? letter)
}

/** Binary search for the index after the last record whose key is not greater than `sortKey`. */
function findInsertionIndex(records: readonly SearchRecord[], sortKey: string): number {
  let low = 0
  let high = records.length
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if ((records[middle]?.sortKey ?? '') <= sortKey) low = middle + 1
    else high = middle
  }
  return low
}
