import { buildContactIndex, matchContact, searchContacts } from '@sayso/core/contacts'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createIndex, getCandidateIds } from './fixtures.ts'

const NAMES = [
  'Mom',
  'José García',
  "Sean O'Brien",
  'John Smith',
  'John Carter',
  'Robert',
  "Мар'яна",
  'Андрій Їжак',
  'Ольга',
  'Oleksandr',
]
const QUERIES = [
  ...NAMES,
  'John',
  'Bob',
  'Shawn',
  "Мар'яні",
  'Андрію Їжаку',
  'Саші',
  'мамі',
  'wife',
]

const language = fc.constantFrom('en', 'uk')
const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.constantFrom(...QUERIES))
const card = fc.record(
  {
    id: fc.uuid(),
    name: text,
    givenName: text,
    familyName: text,
    company: text,
    nicknames: fc.array(text, { maxLength: 2 }),
    relations: fc.array(fc.record({ label: text, name: text }), { maxLength: 2 }),
    phones: fc.array(fc.record({ label: text, number: text }), { maxLength: 2 }),
  },
  { requiredKeys: ['id'] }
)

test('any cards and query give distinct candidates, and a sure match has exactly one', () => {
  fc.assert(
    fc.property(fc.array(card), text, language, (cards, query, language) => {
      const match = matchContact(buildContactIndex(cards, 'US'), query, language, [])
      const people = match.candidates.map((candidate) => candidate.person)
      expect(new Set(people).size).toBe(people.length)
      expect(!match.isSure || people.length === 1).toBe(true)
    })
  )
})

test('any cards and search text give people with a display name', () => {
  fc.assert(
    fc.property(fc.array(card), text, (cards, searchText) => {
      const people = searchContacts(buildContactIndex(cards, 'US'), searchText, 20)
      expect(people.filter((person) => person.displayName.trim() === '')).toEqual([])
    })
  )
})

test('spacing, capitals, apostrophe variants and decomposed letters do not change a match', () => {
  const index = createIndex(...NAMES)
  const respellings = fc.subarray([
    (query) => ` ${query.replaceAll(' ', '\u00a0\t')}\n`,
    (query) => query.toUpperCase(),
    (query) => query.replaceAll("'", 'ʼ'),
    (query) => query.replaceAll("'", '’'),
    (query) => query.normalize('NFD'),
  ])
  fc.assert(
    fc.property(
      fc.constantFrom(...QUERIES),
      respellings,
      language,
      (query, respellings, language) => {
        const respelledQuery = respellings.reduce((result, respell) => respell(result), query)
        expect(matchContact(index, respelledQuery, language, [])).toEqual(
          matchContact(index, query, language, [])
        )
      }
    )
  )
})

test('the order of the cards does not change who is offered', () => {
  const shuffledNames = fc.shuffledSubarray(NAMES, { minLength: NAMES.length })
  const listOfferedIds = (names, query) =>
    getCandidateIds(matchContact(createIndex(...names), query, 'uk', [])).sort()
  fc.assert(
    fc.property(shuffledNames, fc.constantFrom(...QUERIES), (names, query) => {
      expect(listOfferedIds(names, query)).toEqual(listOfferedIds(NAMES, query))
    })
  )
})

test('any saved name, spoken as saved, is a sure match', () => {
  const name = fc.stringMatching(/^([a-z]{1,9}|[а-яіїє]{1,9})( [a-zа-яіїє]{1,9}){0,3}$/)
  fc.assert(
    fc.property(name, language, (name, language) => {
      expect(matchContact(createIndex(name), name, language, []).isSure).toBe(true)
    })
  )
})

test('a query of transcript length matches nobody', () => {
  const longName = 'Ольга '.repeat(1_700)
  expect(matchContact(createIndex(longName), longName, 'uk', []).candidates).toEqual([])
})

test("a call blocker's card keeps its thousands of numbers", () => {
  const phones = Array.from({ length: 5_000 }, (_, index) => ({
    number: `+${12025550000 + index}`,
  }))
  const [person] = searchContacts(createIndex({ id: 'spam', name: 'Spam', phones }), 'spam', 1)
  expect(person.targets).toHaveLength(5_000)
})
