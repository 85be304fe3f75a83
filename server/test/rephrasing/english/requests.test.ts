import { describe, expect, it } from 'vitest'
import { rephraseCommand } from '../rephrase-command.ts'

describe('a reported request becomes an imperative', () => {
  it.each([
    ['Tell Dad not to wait for me', "Don't wait for me"],
    ['Tell Mia to please lock the door', 'Please lock the door'],
    ['Tell Jack to never do that again', 'Never do that again'],
    ['Tell Ann to not forget her passport', "Don't forget your passport"],
    ['Tell Rob to buy eggs and not to be late', "Buy eggs and don't be late"],
    ['Ask Mom to call Grandma when she can', 'Call Grandma when you can'],
    ['Tell Ed to pick up the baby on his way home', 'Pick up the baby on your way home'],
    ['Tell Ava to text me when she lands', 'Text me when you land'],
    ['Remind Dad to take his pills before he goes to bed', 'Take your pills before you go to bed'],
    [
      'Tell Bob to call the plumber and ask if he can come today',
      'Call the plumber and ask if he can come today',
    ],
    ['Tell Bob to feed the dog before he leaves', 'Feed the dog before you leave'],
    ['Tell Bob when he gets home to call me', 'When you get home call me'],
    ['Tell Bob to go to the store and to the bank', 'Go to the store and to the bank'],
  ])('%s', (transcript, expected) => {
    expect(rephraseCommand(transcript, 'en')).toBe(expected)
  })
})

describe('each speech act of a body is converted', () => {
  it.each([
    ["Tell Anna that I'm late and ask if she ate", "I'm late. Did you eat?"],
    ["Tell Tim I'm outside and tell him to hurry", "I'm outside. Hurry"],
    ["Ask Mom if she's home and tell her I'm coming over", "Are you home? I'm coming over"],
    ["Tell Kate that I'm fine and that she shouldn't worry", "I'm fine and you shouldn't worry"],
    [
      "Tell Luke I'm stuck in traffic and to start without me",
      "I'm stuck in traffic and start without me",
    ],
    ['Tell Mom we landed. Ask her if she can pick us up.', 'We landed. Can you pick us up?'],
    [
      "Ask Tom if he's home. If he is, tell him to feed the cat.",
      'Are you home? If you are, feed the cat.',
    ],
  ])('%s', (transcript, expected) => {
    expect(rephraseCommand(transcript, 'en')).toBe(expected)
  })
})

describe('a coordinated "not" is converted only in the request itself', () => {
  it.each([
    ['Tell Mike to bring his passport and not lose it', "Bring your passport and don't lose it"],
    ['Tell Mike to try to relax and not think about it', 'Try to relax and not think about it'],
  ])('%s', (transcript, expected) => {
    expect(rephraseCommand(transcript, 'en')).toBe(expected)
  })
})
