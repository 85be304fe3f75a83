import fc from 'fast-check'
import { expect, test } from 'vitest'
import { splitParagraphs } from '@/lib/split-paragraphs'

const textArbitrary = fc.lorem({ mode: 'sentences', maxCount: 40, size: 'max' })

test('a short transcript is one paragraph', () => {
  expect(splitParagraphs({ segments: ['Call'], partial: 'Mom' })).toEqual([
    { finishedText: 'Call ', partialText: 'Mom' },
  ])
})

test('paragraphs hold every character in its original role', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (segment, partial) => {
      const paragraphs = splitParagraphs({ segments: [segment], partial })
      expect(paragraphs.map(({ finishedText }) => finishedText).join('')).toBe(`${segment} `)
      expect(paragraphs.map(({ partialText }) => partialText).join('')).toBe(partial)
    })
  )
})

test('a new word leaves all earlier paragraphs unchanged', () => {
  fc.assert(
    fc.property(textArbitrary, (partial) => {
      const earlierParagraphs = splitParagraphs({ segments: [], partial }).slice(0, -1)
      const paragraphs = splitParagraphs({ segments: [], partial: `${partial} word` })
      expect(paragraphs.slice(0, earlierParagraphs.length)).toEqual(earlierParagraphs)
    })
  )
})
