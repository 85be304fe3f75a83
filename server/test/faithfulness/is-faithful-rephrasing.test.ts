import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { isFaithfulRephrasing } from '../../src/faithfulness/index.ts'

describe('an English statement', () => {
  const example = {
    spokenText: "she owes Mark $20 for 2 tickets and I can't pay her",
    builtInText: "You owe Mark $20 for 2 tickets and I can't pay you",
  }

  it('accepts the built-in text with a final period', () => {
    expect(checkModelText(example, `${example.builtInText}.`)).toBe(true)
  })

  it.each([
    ['a changed number', '$20', '$200'],
    ['a spelled-out number', '2 tickets', 'two tickets'],
    ['swapped numbers', '20 for 2', '2 for 20'],
    ['a changed currency', '$', '€'],
    ['a changed name', 'Mark', 'Mike'],
    ['a name in lower case', 'Mark', 'mark'],
    ['a dropped negation', "can't", 'can'],
    ['an added negation', 'owe', "don't owe"],
    ['a synonym', 'pay', 'repay'],
    ['a changed tense', 'owe', 'owed'],
    ['a changed modal', "can't", "won't"],
    ['a plural made singular', 'tickets', 'ticket'],
    ['swapped speaker and recipient', "I can't pay you", "you can't pay me"],
    ['a pronoun that was not spoken', 'pay you', 'pay him'],
    ['a verb that disagrees with its subject', 'owe', 'owes'],
    ['an added question mark', 'pay you', 'pay you?'],
    ['an added comma', "can't pay", "can't, pay"],
    ['an added greeting', 'You owe', 'Hi! You owe'],
    ['an added emoji', 'pay you', 'pay you 🙂'],
  ])('rejects %s', (_description, original, replacement) => {
    const modelText = example.builtInText.replace(original, () => replacement)
    expect(checkModelText(example, modelText)).toBe(false)
  })

  it.each([
    ['Bring your keys\nno rush', true],
    ['Bring your keys no rush', false],
    ['Bring your keys no\nrush', false],
  ])('judges the line break in %j to be %s', (modelText, expected) => {
    const twoLines = {
      spokenText: 'to bring her keys\nno rush',
      builtInText: 'Bring your keys\nno rush',
    }
    expect(checkModelText(twoLines, modelText)).toBe(expected)
  })

  it('rejects an empty text', () => {
    expect(checkModelText(example, '')).toBe(false)
  })

  it('rejects every other selection and order of the same words', () => {
    const words = example.builtInText.split(' ')
    fc.assert(
      fc.property(fc.shuffledSubarray(words, { minLength: words.length - 1 }), (modelWords) => {
        const modelText = modelWords.join(' ')
        expect(checkModelText(example, modelText)).toBe(modelText === example.builtInText)
      })
    )
  })
})

describe('English pronouns', () => {
  it.each([
    ['Sue says she still needs her coat', 'Sue says you still need your coat'],
    ["Sue thinks she's right", "Sue thinks you're right"],
    ["Tom knows he wasn't there", "Tom knows you weren't there"],
  ])('accepts turning what the built-in text left in "%s"', (spokenText, modelText) => {
    expect(checkModelText({ spokenText, builtInText: spokenText }, modelText)).toBe(true)
  })

  it('accepts restoring a spoken pronoun and its verb', () => {
    const example = {
      spokenText: 'the vet called and he wants his money',
      builtInText: 'The vet called and you want your money',
    }
    expect(checkModelText(example, 'The vet called and he wants his money')).toBe(true)
  })

  it.each([
    ['Sue loves you', 'Sue loves her'],
    ['Sue has the tickets he bought', 'Sue has the ticket you bought'],
    ['Sue says he bought tickets', 'Sue says you bought ticket'],
    ['Sue says he paid', 'Sue says you pay'],
  ])('rejects changing "%s" to "%s"', (spokenText, modelText) => {
    expect(checkModelText({ spokenText, builtInText: spokenText }, modelText)).toBe(false)
  })
})

describe('an English question that the built-in text words differently', () => {
  it.each([
    ["if he's home", 'Is he home?', true],
    ['whether her blue coat is dry', 'Is your blue coat dry?', true],
    ['when the last train left', 'When did the last train leave?', true],
    ['how many eggs she needs', 'How many eggs do you need?', true],
    ['if she is not coming', 'Are you not coming?', true],
    ['if she is not coming', 'Are you coming?', false],
    ['if she likes it', 'Did you like it?', false],
    ['if she liked it', 'Do you like it?', false],
    ['if she can come', 'Will you come?', false],
    ['if the kids play', 'Does the kid play?', false],
    ['if she is home', 'You are home', false],
    ['if she is home', 'If she is home', false],
    ['what 2 plus 2 is', '4', false],
  ])('judges "%s" as "%s" to be %s', (spokenText, modelText, expected) => {
    const example = { spokenText, builtInText: 'Other wording?', verbClass: 'ask' }
    expect(checkModelText(example, modelText)).toBe(expected)
  })

  it('rejects turning a condition into a question', () => {
    const example = { spokenText: 'if she is late we go', builtInText: 'If you are late we go' }
    expect(checkModelText(example, 'Are you late we go?')).toBe(false)
  })
})

describe('a Ukrainian statement', () => {
  const spokenText = 'Оля каже, що вона не встигне і помиляється щодо її планів'
  const example = { spokenText, builtInText: spokenText, language: 'uk' }

  it.each([
    ['Оля каже, що ти не встигнеш і помиляєшся щодо твоїх планів', true],
    ['Оля каже, що ти не встигнеш і помиляєшся щодо її планів', true],
    ['Оля каже, що ти встигнеш і не помиляєшся щодо її планів', false],
    ['Оля каже, що ти не встигла і помиляєшся щодо її планів', false],
    ['Оля кажеш, що ти не встигнеш і помиляєшся щодо її планів', false],
    ['Юля каже, що ти не встигнеш і помиляєшся щодо її планів', false],
    ['Оля говорит, что ты не успеешь и ошибаешься насчёт её планов', false],
  ])('judges "%s" to be %s', (modelText, expected) => {
    expect(checkModelText(example, modelText)).toBe(expected)
  })
})

describe('a Ukrainian request', () => {
  const example = {
    spokenText: 'щоб купив йому ліки',
    builtInText: 'Купи тобі ліки',
    language: 'uk',
  }

  it.each([
    ['Купи йому ліки', true],
    ['Купив йому ліки', false],
    ['Продай йому ліки', false],
  ])('judges "%s" to be %s', (modelText, expected) => {
    expect(checkModelText(example, modelText)).toBe(expected)
  })
})

function checkModelText(
  { spokenText, builtInText, language = 'en', verbClass = 'tell' },
  modelText
) {
  const body = { exactText: spokenText, correctedText: spokenText, verbClass, introducer: 'none' }
  return isFaithfulRephrasing({ body, contactQuery: 'Sam', language }, { builtInText, modelText })
}
