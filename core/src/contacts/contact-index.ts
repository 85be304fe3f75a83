import { getCardName, listCardTargets, unwrapLabel } from './card-fields.ts'
import { createContactEntry, type ContactEntry } from './contact-entry.ts'
import { appendValue } from './multimap.ts'
import { createPersonRegistry } from './person-registry.ts'
import { insertSearchRecord, type SearchRecord } from './search-records.ts'
import { splitWords } from './spelling/normalization.ts'
import type { ContactCard, Person } from './types.ts'
import { createVocabulary, type Vocabulary } from './vocabulary.ts'

/** Opaque outside this module. */
export interface ContactIndex {
  vocabulary: Vocabulary
  entriesByWord: Map<string, ContactEntry[]>
  relationsByLabel: Map<string, RelationField[]>
  peopleByCardId: Map<string, Person>
  /** In alphabetical order. */
  searchRecords: SearchRecord[]
}

/** Reads as "`owner`'s `label` is `name`". */
export interface RelationField {
  owner: Person
  label: string
  name: string
}

interface ContactIndexBuilder {
  /** Takes time in proportion to `cards.length`, so the caller can yield between batches. */
  addCards(cards: readonly ContactCard[]): void
  /** Takes constant time. Add no cards afterwards. */
  buildIndex(): ContactIndex
}

/** `region` is the ISO 3166-1 alpha-2 code that applies to numbers without a country code. */
export function buildContactIndex(cards: readonly ContactCard[], region: string): ContactIndex {
  const builder = createContactIndexBuilder(region)
  builder.addCards(cards)
  return builder.buildIndex()
}

/** Builds the same index as `buildContactIndex`, in batches. */
export function createContactIndexBuilder(region: string): ContactIndexBuilder {
  const registerPerson = createPersonRegistry(region)
  const index: ContactIndex = {
    vocabulary: createVocabulary(),
    entriesByWord: new Map(),
    relationsByLabel: new Map(),
    peopleByCardId: new Map(),
    searchRecords: [],
  }

  function addCard(card: ContactCard): void {
    const name = getCardName(card)
    const targets = listCardTargets(card)
    const displayName = name || targets[0]?.value
    if (!displayName) return

    const nameWords = splitWords(name)
    const nameKey = [...nameWords].sort().join(' ') || name
    const person = registerPerson({ id: card.id, displayName, targets }, nameKey)
    const entry = createContactEntry(card, nameWords, person, index.vocabulary)

    index.peopleByCardId.set(card.id, person)
    for (const term of new Set([...entry.nameTerms, ...entry.companyTerms])) {
      appendValue(index.entriesByWord, term.text, entry)
    }
    for (const relation of card.relations ?? []) {
      const label = unwrapLabel(relation.label)
      const field = { owner: person, label, name: relation.name }
      appendValue(index.relationsByLabel, splitWords(label).join(' '), field)
    }
    insertSearchRecord(index.searchRecords, entry, targets)
  }

  return { addCards: (cards) => cards.forEach(addCard), buildIndex: () => index }
}

/** `id` can be the id of any of the person's merged cards. */
export function getPersonById(index: ContactIndex, id: string): Person | null {
  return index.peopleByCardId.get(id) ?? null
}
