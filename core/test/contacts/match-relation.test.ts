import { matchContact } from '@sayso/core/contacts'
import { expect, test } from 'vitest'
import { createIndex, getCandidateIds } from './fixtures.ts'

const index = createIndex(
  'Anna',
  'Sarah Miller',
  'Priya Sharma',
  {
    id: 'me',
    name: 'Me',
    relations: [
      { label: 'wife', name: 'Anna' },
      { label: '_$!<Manager>!$_', name: 'Priya' },
      { label: 'father', name: 'Nobody Saved' },
    ],
  },
  { id: 'thomas', name: 'Thomas Miller', relations: [{ label: 'spouse', name: 'Sarah Miller' }] }
)

function createChoice(contactId, contactQuery) {
  return { contactId, contactQuery, target: '' }
}

test("a relation word offers every card's relative and names the card", () => {
  expect(matchContact(index, 'wife', 'en', []).candidates).toMatchObject([
    { person: { id: 'Anna' }, relation: { label: 'wife', ownerName: 'Me' } },
    { person: { id: 'Sarah Miller' }, relation: { label: 'spouse', ownerName: 'Thomas Miller' } },
  ])
})

test.each([
  ['boss', 'en'],
  ['начальниці', 'uk'],
] as const)('"%s" finds the manager, who is not sure', (query, language) => {
  expect(matchContact(index, query, language, [])).toMatchObject({
    candidates: [{ person: { id: 'Priya Sharma' }, relation: { label: 'manager' } }],
    isSure: false,
  })
})

test('a relative without a card is not offered', () => {
  expect(matchContact(index, 'Dad', 'en', []).candidates).toEqual([])
})

test.each([
  ["Thomas's wife", 'en'],
  ['дружині Томаса', 'uk'],
] as const)('"%s" reads only the named card', (query, language) => {
  expect(getCandidateIds(matchContact(index, query, language, []))).toEqual(['Sarah Miller'])
})

test('a card named with the word beats a relation field', () => {
  const owner = { id: 'anna', name: 'Anna', relations: [{ label: 'mother', name: 'Ruth' }] }
  const match = matchContact(createIndex('Ruth', 'Mom', owner), 'mother', 'en', [])
  expect(getCandidateIds(match)).toEqual(['Mom'])
})

test.each(['wife', 'дружину'])(
  'a past choice for "%s" settles the word, but is not sure',
  (word) => {
    expect(matchContact(index, 'wife', 'en', [createChoice('Anna', word)])).toMatchObject({
      candidates: [{ person: { id: 'Anna' }, relation: null }],
      isSure: false,
    })
  }
)

test('the newest choice for the word wins', () => {
  const choices = [createChoice('Sarah Miller', 'wife'), createChoice('Anna', 'wife')]
  expect(getCandidateIds(matchContact(index, 'wife', 'en', choices))).toEqual(['Sarah Miller'])
})

test('a past command by name only orders the relatives', () => {
  const match = matchContact(index, 'wife', 'en', [createChoice('Sarah Miller', 'Sarah')])
  expect(getCandidateIds(match)).toEqual(['Sarah Miller', 'Anna'])
})
