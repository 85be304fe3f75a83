// Faults that users reported against other voice dialers and contact libraries.
import { searchContacts } from '@sayso/core/contacts'
import { expect, test } from 'vitest'
import { createIndex } from '../contacts/fixtures.ts'
import { resolvePeople, resolveTranscript } from './fixtures.ts'

const namelessCard = { id: 'nameless', phones: [{ number: '+1 202 555 0111' }] }

test('a first name heads the chooser, and the same family name stays reachable', () => {
  expect(resolvePeople('Call Taylor', ['Dana Taylor', 'Taylor Brooks'])).toEqual({
    ids: ['Taylor Brooks', 'Dana Taylor'],
    isSure: false,
  })
})

test('an unusual name is never a sure match for the closest contact', () => {
  expect(resolvePeople('Call Alec', ['Alex Ward']).isSure).toBe(false)
})

test.each([
  ['Подзвони Ользі', 'Ольга'],
  ['Набери Ігоря', 'Ігор'],
])('"%s" finds %s with no chooser', (transcript, name) => {
  expect(resolvePeople(transcript, ['Ольга', 'Олег', 'Ігор'])).toEqual({
    ids: [name],
    isSure: true,
  })
})

test('a number saved with and without its country code is one number', () => {
  const phones = [{ number: '+1 202 555 0110' }, { number: '(202) 555-0110' }]
  const { match } = resolveTranscript('Call Ruth', [{ id: 'ruth', name: 'Ruth', phones }])
  expect(match.candidates).toMatchObject([{ person: { targets: [{ value: '+1 202 555 0110' }] } }])
})

test('a nameless card does not affect matching', () => {
  expect(resolvePeople('Call Ruth', [namelessCard, 'Ruth'])).toEqual({
    ids: ['Ruth'],
    isSure: true,
  })
})

test('search lists a nameless card by its number', () => {
  const people = searchContacts(createIndex(namelessCard, 'Ruth'), '', 10)
  expect(people.map((person) => person.displayName)).toEqual(['Ruth', '+1 202 555 0111'])
})
