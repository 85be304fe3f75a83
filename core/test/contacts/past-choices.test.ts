import { matchContact } from '@sayso/core/contacts'
import { expect, test } from 'vitest'
import { createIndex, getCandidateIds } from './fixtures.ts'

const index = createIndex('John Smith', 'John Carter', 'John Park')

test('the last choice heads the chooser, which still opens', () => {
  const choice = { contactId: 'John Carter', contactQuery: 'John', target: '' }
  const match = matchContact(index, 'John', 'en', [choice])
  expect(getCandidateIds(match)).toEqual(['John Carter', 'John Smith', 'John Park'])
  expect(match.isSure).toBe(false)
})

test('a choice for the same words precedes a newer choice for other words', () => {
  const match = matchContact(index, 'John', 'en', [
    { contactId: 'John Carter', contactQuery: 'Carter', target: '' },
    { contactId: 'John Park', contactQuery: 'john', target: '' },
  ])
  expect(getCandidateIds(match)).toEqual(['John Park', 'John Carter', 'John Smith'])
})

test('the target identifies the person after the card id changed', () => {
  const choice = { contactId: 'old-id', contactQuery: 'John', target: '+1 202 555 0102' }
  expect(getCandidateIds(matchContact(index, 'John', 'en', [choice]))[0]).toBe('John Park')
})
