import { describe, expect, it } from 'vitest'
import { parseCommand } from '../../src/grammar/index.ts'

const parseBody = (transcript: string) => parseCommand(transcript, 'en')?.body

describe('spokenText', () => {
  it.each([
    ['Tell Tess I bought the tickets on Telegram', 'I bought the tickets on Telegram'],
    ['Text Tess tell her I said hi', 'tell her I said hi'],
    ['Text Tess that dress is great', 'that dress is great'],
    ['Text Tess that says a lot', 'that says a lot'],
    ['Tell Tess by email is fine', 'by email is fine'],
    ["Send a text saying I'm loyal to Tess", "I'm loyal to Tess"],
    ['Напиши Остапу в телеграмі пишуть що буде дощ', 'в телеграмі пишуть що буде дощ'],
    ['Напиши Остапу що на вечерю', 'що на вечерю'],
  ])('restores the ambiguous words of %j', (transcript, spokenText) => {
    expect(parseBody(transcript)?.spokenText).toBe(spokenText)
  })

  it.each([
    'Tell Tess that I left',
    'Text Tess on Viber I left',
    'Text Tess and tell her I left',
    'Text Tess saying I left',
    'Text Tess I left, via Viber',
  ])('omits the unambiguous command words of %j', (transcript) => {
    expect(parseBody(transcript)?.spokenText).toBe('I left')
  })
})

describe('punctuation', () => {
  it.each([':)', '???', ':D', ';) see you', 'milk\neggs\n\nbread'])(
    'keeps the body %j as typed',
    (text) => {
      expect(parseBody(`Text Tess ${text}`)).toMatchObject({ exactText: text, correctedText: text })
    }
  )

  it('keeps the marker of the first list item', () => {
    expect(parseBody('Text Tess:\n- milk\n- eggs')?.exactText).toBe('- milk\n- eggs')
  })

  it.each(['Text Tess.', 'Text Tess!', 'Can you text Tess ?'])(
    'finds no body in %j',
    (transcript) => {
      expect(parseBody(transcript)).toBeNull()
    }
  )

  it.each([
    ['Can you tell Gus he missed the bus?', 'he missed the bus'],
    ["Could you text Gus I'm home?", "I'm home"],
    ['Можеш написати Ярині що я вийшла?', 'я вийшла'],
  ])("drops the command's question mark from %j", (transcript, correctedText) => {
    expect(parseBody(transcript)?.correctedText).toBe(correctedText)
  })

  it.each([
    'Can you text Gus are you home?',
    'Can you text Gus you home?',
    'Can you text Gus pizza tonight?',
    'Can you tell Gus I left. Coming?',
    'Tell Gus he missed the bus?',
  ])("keeps the body's question mark in %j", (transcript) => {
    expect(parseBody(transcript)?.correctedText).toMatch(/\?$/)
  })

  it.each([
    ["Tell Tess. That I'm. Running late", "I'm running late"],
    ['Ask Tess if. Gus is home', 'if Gus is home'],
    ['Напиши мамі буду о. Сьомій', 'буду о сьомій'],
  ])('removes the full stop inside a sentence of %j', (transcript, correctedText) => {
    expect(parseBody(transcript)?.correctedText).toBe(correctedText)
  })

  it.each(['I left. Call me', 'gate A. Hurry'])('keeps the full stop in %j', (text) => {
    expect(parseBody(`Text Tess ${text}`)?.correctedText).toBe(text)
  })
})
