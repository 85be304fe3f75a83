import { listCommandParses } from '@sayso/core/grammar'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { getCandidateIds } from '../contacts/fixtures.ts'
import { resolvePeople, resolveTranscript } from './fixtures.ts'

function createResponse(contactQuery, messageText) {
  return { action: 'message', contactQuery, channel: null, messageText, confidence: 0.9 } as const
}

const callResponse = { ...createResponse('Mom', null), action: 'call', channel: 'phone' } as const

describe('without a server response', () => {
  test('reported speech passes through unchanged', () => {
    const { command } = resolveTranscript('Tell Anna that I love her', ['Anna'])
    expect(command).toMatchObject({ messageText: 'I love her', source: 'local' })
  })

  test('the exact words include an app name that was read as the channel', () => {
    const { exactText } = resolveTranscript('Tell Anna I bought the tickets on Telegram', ['Anna'])
    expect(exactText).toBe('I bought the tickets on Telegram')
  })

  test('a non-command gives null', () => {
    expect(resolveTranscript('What time is it', ['Anna'])).toBeNull()
  })
})

describe('the end of the name', () => {
  test.each([
    ['text mary ann dinner is ready', ['Mary Ann Lee', 'Mary'], 'dinner is ready'],
    ['text mary ann is here', ['Mary'], 'ann is here'],
    ['text bob kingsley see you soon', ['Robert Kingsley', 'Bob'], 'see you soon'],
    ['text anna read this', ['Anna', 'Anna Reed'], 'read this'],
    ['text jo see you soon', ['Jo', 'Josie'], 'see you soon'],
    ['text anna I love you', ['Anna', 'Anna I. Smith'], 'I love you'],
    ['text rachel yoga is cancelled', ['Rachel Yoga'], 'yoga is cancelled'],
    ['text mike plumber the sink leaks', ['Mike Plumber', 'Mike'], 'the sink leaks'],
    ['text greg from now on knock', ['Greg from conference'], 'from now on knock'],
    ['напиши олегу сантехніку кран тече', ['Олег Сантехнік', 'Олег'], 'кран тече'],
    ['напиши юрію сусід знову шумить', ['Юрій сусід'], 'сусід знову шумить'],
  ])('"%s" goes to the first of %j', (transcript, names, text) => {
    const { command, exactText, match } = resolveTranscript(transcript, names)
    expect(getCandidateIds(match)).toEqual([names[0]])
    expect([command.messageText, exactText]).toEqual([text, text])
  })

  test.each(['Call John Baker', "Tell John Baker that I'm late", 'Tell Mom John is here'])(
    '"%s" does not offer John Smith',
    (transcript) => {
      expect(resolvePeople(transcript, ['John Smith']).ids).toEqual([])
    }
  )
})

describe('with a server response', () => {
  test('the rephrased text comes with the exact words', () => {
    const response = createResponse('Anna', 'I love you')
    expect(resolveTranscript('Tell Anna that I love her', ['Anna'], response)).toMatchObject({
      command: { ...response, source: 'server' },
      exactText: 'I love her',
    })
  })

  test('a word moves from the text to the name', () => {
    const response = createResponse('mary', 'Ann dinner is ready')
    const { command } = resolveTranscript('text mary ann dinner is ready', ['Mary Ann'], response)
    expect(command).toMatchObject({
      contactQuery: 'mary ann',
      messageText: 'Dinner is ready',
      source: 'server',
    })
  })

  test('a word moves from the name to the text', () => {
    const response = createResponse('mary ann', 'Called twice')
    const { command } = resolveTranscript('text mary ann called twice', ['Mary'], response)
    expect(command).toMatchObject({
      contactQuery: 'mary',
      messageText: 'Ann called twice',
      source: 'server',
    })
  })

  test('a text that was rephrased without its subject is replaced by the exact words', () => {
    const response = createResponse('mary ann', 'Lost your keys')
    const { command } = resolveTranscript('tell mary ann lost her keys', ['Mary'], response)
    expect(command).toMatchObject({ messageText: 'ann lost her keys', source: 'local' })
  })

  test('a text that does not start with the moved word is replaced by the exact words', () => {
    const response = createResponse('mary', 'Dinner is ready, Ann')
    const { command } = resolveTranscript('text mary ann dinner is ready', ['Mary Ann'], response)
    expect(command).toMatchObject({ messageText: 'dinner is ready', source: 'local' })
  })

  test('a name that was not spoken is ignored', () => {
    const response = createResponse('Ruth', 'I love you')
    const { command } = resolveTranscript('Tell Anna that I love her', ['Anna', 'Ruth'], response)
    expect(command).toMatchObject({ contactQuery: 'Anna', source: 'local' })
  })

  test('the grammar supplies what the response cannot carry', () => {
    expect(resolveTranscript('Call Mom at work', ['Mom'], callResponse).numberLabel).toBe('work')
  })

  test('a command that only the server understood is not sure', () => {
    expect(resolveTranscript('What did Mom say', ['Mom'], callResponse)).toMatchObject({
      command: { source: 'server' },
      match: { candidates: [{ person: { id: 'Mom' } }], isSure: false },
    })
  })
})

describe('calls', () => {
  test.each(['Call Mom tomorrow', 'Call Mom and Dad'])(
    '"%s" has unused words and is not sure',
    (transcript) => {
      expect(resolvePeople(transcript, ['Mom', 'Dad']).isSure).toBe(false)
    }
  )

  test('a saved name can explain the remaining words', () => {
    expect(resolvePeople('Call Mom and Dad', ['Mom', 'Mom & Dad'])).toEqual({
      ids: ['Mom & Dad'],
      isSure: true,
    })
  })

  test('spoken digits are the target and match no card', () => {
    expect(resolveTranscript('Call 911', ['Garage 911'])).toMatchObject({
      spokenTarget: { kind: 'phone', value: '911' },
      match: { candidates: [], isSure: false },
    })
  })

  test('a saved name that is also a number word is the contact', () => {
    expect(resolveTranscript('Подзвони на СТО', ['Микола СТО'])).toMatchObject({
      spokenTarget: null,
      match: { candidates: [{ person: { id: 'Микола СТО' } }] },
    })
  })
})

test('every spoken word is in the name or the text, wherever the server ended the name', () => {
  const word = fc.constantFrom('mary', 'ann', 'lee', 'bob', 'yoga', 'dinner', 'is', 'ready')
  const words = fc.array(word, { maxLength: 5 }).map((rest) => ['mary', ...rest].join(' '))
  const names = fc.subarray(['Mary', 'Mary Ann', 'Mary Ann Lee', 'Mary Yoga', 'Marianne', 'Robert'])
  fc.assert(
    fc.property(words, names, fc.nat(), (words, names, parseIndex) => {
      const parses = listCommandParses(`text ${words}`, 'en')
      const { contactQuery, body } = parses[parseIndex % parses.length]
      const response = createResponse(contactQuery, body?.exactText ?? null)
      const { command } = resolveTranscript(`text ${words}`, names, response)
      expect(`${command.contactQuery} ${command.messageText ?? ''}`.trim()).toBe(words)
    })
  )
})
