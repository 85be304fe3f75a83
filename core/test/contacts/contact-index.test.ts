import {
  buildContactIndex,
  createContactIndexBuilder,
  getPersonById,
  searchContacts,
} from '@sayso/core/contacts'
import { describe, expect, test } from 'vitest'
import { createCard, createIndex } from './fixtures.ts'

const mobile = { label: 'mobile', number: '+1 202 555 0110' }
const work = { label: 'work', number: '+1 202 555 0120' }

function listPeople(...cards) {
  return searchContacts(createIndex(...cards), '', 10)
}

describe('duplicates', () => {
  const duplicates = [
    { id: 'first', name: 'Ruth Cole', phones: [mobile] },
    { id: 'second', name: 'COLE Ruth', phones: [{ number: '(202) 555-0110' }, work] },
  ]

  test('cards with one name and a shared number are one person with all the numbers', () => {
    expect(listPeople(...duplicates)).toMatchObject([
      { id: 'first', targets: [{ value: mobile.number }, { value: work.number }] },
    ])
  })

  test("any merged card's id finds the person", () => {
    expect(getPersonById(createIndex(...duplicates), 'second')?.id).toBe('first')
  })

  test('a shared address merges cards, whatever its case', () => {
    const people = listPeople(
      { id: 'first', name: 'Ruth', emails: [{ address: 'ruth@example.com' }] },
      { id: 'second', name: 'Ruth', emails: [{ address: 'Ruth@Example.com' }] }
    )
    expect(people).toMatchObject([{ targets: [{ value: 'ruth@example.com' }] }])
  })

  test('a card without targets merges with its namesake', () => {
    const people = listPeople(
      { id: 'first', name: 'Ruth' },
      { id: 'second', name: 'Ruth', phones: [mobile] }
    )
    expect(people).toMatchObject([{ targets: [{ value: mobile.number }] }])
  })

  test('a card without targets does not merge with its reversed name', () => {
    const people = listPeople(
      { id: 'first', name: 'Taylor James' },
      { id: 'second', name: 'James Taylor', phones: [mobile] }
    )
    expect(people).toHaveLength(2)
  })

  test('namesakes with different numbers stay separate', () => {
    const people = listPeople(
      { id: 'first', name: 'Ruth', phones: [mobile] },
      { id: 'second', name: 'Ruth', phones: [work] }
    )
    expect(people).toHaveLength(2)
  })

  test('people who share a landline stay separate', () => {
    const people = listPeople(
      { id: 'mom', name: 'Mom', phones: [work] },
      { id: 'dad', name: 'Dad', phones: [work] }
    )
    expect(people).toHaveLength(2)
  })

  test('a merged number keeps the form with a country code', () => {
    const [ruth] = listPeople({
      id: 'ruth',
      name: 'Ruth',
      phones: [{ number: '202 555 0110' }, mobile],
    })
    expect(ruth.targets).toEqual([{ kind: 'phone', value: mobile.number, label: 'mobile' }])
  })
})

test.each([
  [{ name: ' Lucy  Gray ' }, 'Lucy Gray'],
  [{ name: '', givenName: 'Lucy', familyName: 'Gray' }, 'Lucy Gray'],
  [{ nicknames: ['Moose'] }, 'Moose'],
  [{ company: 'Larkfield Labs' }, 'Larkfield Labs'],
  [{ emails: [{ address: 'lucy@example.com' }] }, 'lucy@example.com'],
])('the display name of %j is "%s"', (fields, displayName) => {
  expect(listPeople({ id: 'card', ...fields })).toMatchObject([{ displayName }])
})

test.each([
  ['Mobile', 'mobile'],
  ['_$!<Pager>!$_', 'pager'],
  ['Київстар', 'Київстар'],
  ['', null],
])('the label "%s" becomes %s', (label, expectedLabel) => {
  const [person] = listPeople({ id: 'card', phones: [{ ...mobile, label }] })
  expect(person.targets[0].label).toBe(expectedLabel)
})

test('a card with no name and no target is omitted', () => {
  expect(listPeople({ id: 'empty', phones: [{ number: ' ' }] })).toEqual([])
})

test('an unknown id gives null', () => {
  expect(getPersonById(createIndex('Ruth'), 'unknown')).toBeNull()
})

test('building in batches gives the same index', () => {
  const cards = ['Ruth', 'Ольга', 'Anna Smith', 'Ruth', 'Ігор'].map(createCard)
  const builder = createContactIndexBuilder('US')
  builder.addCards(cards.slice(0, 2))
  builder.addCards(cards.slice(2))
  expect(builder.buildIndex()).toEqual(buildContactIndex(cards, 'US'))
})
