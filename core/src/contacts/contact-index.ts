import type { Language } from '../command/index.ts'
import type { ContactCard, ContactMatch, PastChoice, Person, Target } from './types.ts'

export interface ContactIndex {
  region: string
  entries: { person: Person; words: string[] }[]
}

export interface ContactIndexBuilder {
  addCards(cards: readonly ContactCard[]): void
  buildIndex(): ContactIndex
}

export function createContactIndexBuilder(region: string): ContactIndexBuilder {
  const index: ContactIndex = { region, entries: [] }
  return {
    addCards(cards) {
      for (const person of cards.map(createPerson)) {
        index.entries.push({ person, words: splitWords(person.displayName) })
      }
    },
    buildIndex: () => index,
  }
}

export function buildContactIndex(cards: readonly ContactCard[], region: string): ContactIndex {
  const builder = createContactIndexBuilder(region)
  builder.addCards(cards)
  return builder.buildIndex()
}

export function getPersonById(index: ContactIndex, id: string): Person | null {
  return index.entries.find((entry) => entry.person.id === id)?.person ?? null
}

export function matchContact(
  index: ContactIndex,
  query: string,
  _language: Language,
  _pastChoices: readonly PastChoice[]
): ContactMatch {
  const words = splitWords(query)
  const candidates = index.entries
    .filter((entry) => words.length > 0 && words.every((word, i) => entry.words[i] === word))
    .map(({ person }) => ({ person, relation: null }))
  return { candidates, isSure: candidates.length === 1, score: Math.min(candidates.length, 1) }
}

export function searchContacts(index: ContactIndex, text: string, limit: number): Person[] {
  const prefixes = splitWords(text)
  return index.entries
    .filter(({ words }) => prefixes.every((prefix) => words.some((w) => w.startsWith(prefix))))
    .slice(0, limit)
    .map((entry) => entry.person)
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []
}

function createPerson({ id, name, phones = [], emails = [] }: ContactCard): Person {
  const targets: Target[] = [
    ...phones.map((p): Target => ({ kind: 'phone', value: p.number, label: p.label ?? null })),
    ...emails.map((e): Target => ({ kind: 'email', value: e.address, label: e.label ?? null })),
  ]
  return { id, displayName: name ?? targets[0]?.value ?? '', targets }
}
