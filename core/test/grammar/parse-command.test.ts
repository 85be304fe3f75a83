import { describe, expect, it } from 'vitest'
import { listCommandParses, parseCommand } from '../../src/grammar/index.ts'

describe('body metadata', () => {
  it.each([
    ['Text Tess I left', 'send'],
    ['Let Tess know I left', 'tell'],
    ['Text Tess and tell her I left', 'tell'],
    ['Message Tess asking if she left', 'ask'],
    ['Text Tess to remind her about lunch', 'remind'],
    ['Попроси Остапа вийти', 'ask'],
  ])('gives %j the verb class %s', (transcript, verbClass) => {
    expect(parseCommand(transcript, 'en')?.body?.verbClass).toBe(verbClass)
  })

  it.each([
    ['Text Tess I left', 'none'],
    ['Text Tess that I left', 'complementizer'],
    ['Text Tess saying I left', 'quotative'],
    ['Text Tess: I left', 'quotation'],
    ['Text Tess saying “I left”', 'quotation'],
  ])('gives %j the introducer %s', (transcript, introducer) => {
    expect(parseCommand(transcript, 'en')?.body).toMatchObject({ introducer, exactText: 'I left' })
  })

  it('keeps hesitations and self-corrections in exactText', () => {
    const body = parseCommand('Text Tess come at, um, six, no, seven', 'en')?.body
    expect(body).toMatchObject({
      exactText: 'come at, um, six, no, seven',
      correctedText: 'come at seven',
    })
  })
})

describe('language', () => {
  it('is that of the wording when it differs from the requested one', () => {
    expect(parseCommand('Подзвони Остапу', 'en')).toMatchObject({ action: 'call', language: 'uk' })
  })
})

describe('listCommandParses', () => {
  it.each([
    [
      'text mary ann dinner is ready',
      { contactQuery: 'mary ann', body: { exactText: 'dinner is ready' } },
    ],
    ['text gus risotto', { contactQuery: 'gus', body: { exactText: 'risotto' } }],
    ['Call Gus work', { contactQuery: 'Gus work', numberLabel: null }],
    ['Call Mom and Dad', { contactQuery: 'Mom and Dad', hasIgnoredWords: false }],
    ['Call Gus from accounting', { contactQuery: 'Gus', hasIgnoredWords: true }],
    ['Call Gus. Whatever.', { contactQuery: 'Gus', hasIgnoredWords: true }],
    ['Call my brother Gus', { contactQuery: 'Gus', hasIgnoredWords: true }],
  ])('offers another name boundary for %j', (transcript, expected) => {
    const alternatives = listCommandParses(transcript, 'en').slice(1)
    expect(
      alternatives.find((parse) => parse.contactQuery === expected.contactQuery)
    ).toMatchObject(expected)
  })

  it.each([
    ['Call John Baker', 'John Baker'],
    ["Text John Baker I'm late", 'John Baker'],
    ['tell john baker that i left', 'john baker'],
    ['напиши остапу коваленку що я вийшов', 'остапу коваленку'],
  ])('never separates the surname in %j', (transcript, name) => {
    expect(listCommandParses(transcript, 'en').map((parse) => parse.contactQuery)).toEqual([name])
  })
})
