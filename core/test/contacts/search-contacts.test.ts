import { searchContacts } from '@sayso/core/contacts'
import { expect, test } from 'vitest'
import { createIndex } from './fixtures.ts'

const index = createIndex(
  'Taylor Brooks',
  'Dana Taylor',
  'Harry',
  'Zoë ❤️',
  'Oleksandr',
  'Яна',
  'Ігор',
  { id: 'Ольга', name: 'Ольга', phones: [{ number: '067 000 12 34' }] },
  { id: 'nameless', phones: [{ number: '+44 7700 900107' }] },
  { id: 'Євген', name: 'Євген', company: 'Larkfield', emails: [{ address: 'moroz@example.com' }] }
)

function searchIds(text, limit = 20) {
  return searchContacts(index, text, limit).map((person) => person.id)
}

test('blank text lists everybody in alphabetical order, nameless cards last', () => {
  expect(searchIds(' ').join(', ')).toBe(
    'Dana Taylor, Harry, Oleksandr, Taylor Brooks, Zoë ❤️, Євген, Ігор, Ольга, Яна, nameless'
  )
})

test('the limit caps the results', () => {
  expect(searchIds('', 2)).toEqual(['Dana Taylor', 'Harry'])
})

test.each([
  ['the start of a name before a later word', 'tay', ['Taylor Brooks', 'Dana Taylor']],
  ['prefixes in any order', 'tay d', ['Dana Taylor']],
  ['no diacritics', 'ZOE', ['Zoë ❤️']],
  ['the same alphabet first', 'ол', ['Ольга', 'Oleksandr']],
  ['any romanization', 'igo', ['Ігор']],
  ['a company', 'lark', ['Євген']],
  ['an address', 'moroz@ex', ['Євген']],
  ['digits inside a number', '12 34', ['Ольга']],
  ['a national number for an international one', '07700 9', ['nameless']],
  ['an international number for a national one', '+380 67 000', ['Ольга']],
  ['an emoji', '❤️', ['Zoë ❤️']],
])('finds %s', (_kind, text, expectedIds) => {
  expect(searchIds(text)).toEqual(expectedIds)
})

test.each(['aylor', 'gar', '.*', '('])('"%s" finds nobody', (text) => {
  expect(searchIds(text)).toEqual([])
})
