import { expect, it } from 'vitest'
import { tokenize } from '../../src/grammar/index.ts'
import { createPhraseSet, PhraseTable } from '../../src/grammar/phrase-table.ts'

it('matches the longest phrase', () => {
  const verbs = createPhraseSet('(call|ring) [up]')
  expect(verbs.match(tokenize('please ring up Mom'), 1)?.end).toBe(3)
})

it('does not match the prefix of a phrase', () => {
  expect(createPhraseSet('video call').match(tokenize('video game'), 0)).toBeNull()
})

it('expands groups inside a word', () => {
  expect(createPhraseSet('вайбер[і|ом]').has(tokenize('вайбером'), 0)).toBe(true)
})

it('matches a contraction typed without its apostrophe', () => {
  expect(createPhraseSet("don't").has(tokenize('dont'), 0)).toBe(true)
})

it('gives a phrase the value of its last entry', () => {
  const table = new PhraseTable([
    ['one|two', 1],
    ['two', 2],
  ])
  expect(table.match(tokenize('two'), 0)?.value).toBe(2)
})

it('skips consecutive phrases', () => {
  expect(createPhraseSet('ok|could you').skip(tokenize('ok could you call'), 0)).toBe(3)
})
