import { describe, expect, it } from 'vitest'
import { rephraseCommand } from '../rephrase-command.ts'

describe('a reported statement addresses the recipient', () => {
  it.each([
    ['Tell Anna that she left her keys in my car', 'You left your keys in my car'],
    ['Tell Dad he was right about the tires', 'You were right about the tires'],
    ["Tell Mom she doesn't have to cook tonight", "You don't have to cook tonight"],
    ["Tell Jake he's been a great help", "You've been a great help"],
    ["Tell Emma she's invited to the party", "You're invited to the party"],
    [
      'Tell Ben he always forgets his charger and leaves it here',
      'You always forget your charger and leave it here',
    ],
    ["Tell Grace I'll call her back in ten", "I'll call you back in ten"],
    ['Tell Mia I can drive her home', 'I can drive you home'],
    ['Tell Lucy I owe her 20 dollars', 'I owe you 20 dollars'],
    ["Tell Nora I'll let her know tomorrow", "I'll let you know tomorrow"],
    ['Tell Chloe I bought her flowers', 'I bought you flowers'],
    ['Tell Amy I wish her luck', 'I wish you luck'],
    ["Tell Zoe I'll see her next week", "I'll see you next week"],
    ['Tell Helen I love her new haircut', 'I love your new haircut'],
    ['Tell Ruth the red scarf is hers', 'The red scarf is yours'],
    ['Tell Liam he should be proud of himself', 'You should be proud of yourself'],
    ['Tell my wife I miss her so much', 'I miss you so much'],
    ['Tell my husband his mother called', 'Your mother called'],
    ['Tell Kate that Sarah is looking for her', 'Sarah is looking for you'],
    ["Tell Owen that if he hurries he'll catch the bus", "If you hurry you'll catch the bus"],
    ['Tell Ella the problem is she never answers', 'The problem is you never answer'],
    ['Let Noah know he has a package at the front desk', 'You have a package at the front desk'],
    ['Tell Grandma thank you for her lovely card', 'Thank you for your lovely card'],
    ['Tell Sam I found her wallet', 'I found your wallet'],
    ["Tell Priya I'm waiting for her outside", "I'm waiting for you outside"],
    ['Tell Mom I hope she feels better soon', 'I hope you feel better soon'],
    [
      'Tell Jane she makes me happy and I want to make her happy',
      'You make me happy and I want to make you happy',
    ],
    ['Tell Eric he tries too hard and worries too much', 'You try too hard and worry too much'],
    ['Remind Lily that her flight leaves at 6:45', 'Your flight leaves at 6:45'],
    ["Text Dad I'll meet him at the gate", "I'll meet you at the gate"],
    ['Tell my parents I love them', 'I love you'],
    ['Tell Dad Tom and I will meet him there', 'Tom and I will meet you there'],
    ["Tell Beth I'll help her move on Saturday", "I'll help you move on Saturday"],
    ["Tell Clara I'll pick her up after her class", "I'll pick you up after your class"],
    ["Tell Mom I'm at Costco and I'll call her later", "I'm at Costco and I'll call you later"],
    ['Tell Dad the Uber is waiting for him', 'The Uber is waiting for you'],
    ["Tell Jess I'm in Chicago and I'd love to see her", "I'm in Chicago and I'd love to see you"],
  ])('%s', (transcript, expected) => {
    expect(rephraseCommand(transcript, 'en')).toBe(expected)
  })
})

describe('"her" is told apart as object or possessive', () => {
  it.each([
    ['Tell Anna I gave her book to Tom', 'I gave your book to Tom'],
    ["Tell Anna I'll give her keys back tomorrow", "I'll give your keys back tomorrow"],
    ['Tell Anna I told her mom about it', 'I told your mom about it'],
    ['Tell Anna I missed her call', 'I missed your call'],
    ['Tell Anna I moved her Monday meeting', 'I moved your Monday meeting'],
    ["Tell Anna I'll see her Friday night", "I'll see you Friday night"],
    ["Tell Anna I'll take her shopping", "I'll take you shopping"],
    ['Tell Anna I sent her fifty bucks', 'I sent you fifty bucks'],
  ])('%s', (transcript, expected) => {
    expect(rephraseCommand(transcript, 'en')).toBe(expected)
  })
})

describe('a third party keeps its pronouns', () => {
  it.each([
    ["Tell Anna that Mike said he's late", "Mike said he's late"],
    ["Tell Dad she's fine", "She's fine"],
    ["Tell Bob that Mike said he's late", "Mike said he's late"],
    ['tell bob that mark lost his phone', 'Mark lost his phone'],
    [
      "Tell Dad I called the plumber and he's coming at noon",
      "I called the plumber and he's coming at noon",
    ],
    ['Tell Mom my sister broke her arm', 'My sister broke her arm'],
    ['Tell Jim I walked the dog and fed him', 'I walked the dog and fed him'],
    ['Tell Sara I saw Priya and she says hi', 'I saw Priya and she says hi'],
    ['Ask Tom if he saw him', 'Did you see him?'],
    [
      "Tell Anna I'll call the shop and ask if they're open",
      "I'll call the shop and ask if they're open",
    ],
  ])('%s', (transcript, expected) => {
    expect(rephraseCommand(transcript, 'en')).toBe(expected)
  })
})

describe('direct speech keeps its words', () => {
  it.each([
    ['Text Anna she said yes', 'She said yes'],
    ['Text Mark did you see what he posted', 'Did you see what he posted'],
    ['Text Jill to be honest I forgot', 'To be honest I forgot'],
    ["Tell Kate if it rains we'll stay home", "If it rains we'll stay home"],
    ['Ask Kate if it rains will you still come', 'If it rains will you still come?'],
    ['Text Dad: I told him already', 'I told him already'],
    ['Tell Amy I want to eat and to sleep', 'I want to eat and to sleep'],
    ['Text Joe on my way', 'On my way'],
    ['Tell Ben that the code is 4471 not 4417', 'The code is 4471 not 4417'],
    ['Text Bob just to confirm we meet at 5', 'Just to confirm we meet at 5'],
    ["Tell Sarah call her now it's urgent", "Call her now it's urgent"],
    ['Tell Anna she wants to see you', 'She wants to see you'],
  ])('%s', (transcript, expected) => {
    expect(rephraseCommand(transcript, 'en')).toBe(expected)
  })
})

describe('any noun for a person or an animal is an antecedent', () => {
  it.each([
    [
      "Tell Dad the hamster escaped and he's under the couch",
      "The hamster escaped and he's under the couch",
    ],
    ['Tell Dad a cop pulled me over but he let me go', 'A cop pulled me over but he let me go'],
    [
      "Tell Dad someone called and he didn't leave a name",
      "Someone called and he didn't leave a name",
    ],
    ['Tell Dad the little one is sick he has a fever', 'The little one is sick he has a fever'],
  ])('%s', (transcript, expected) => {
    expect(rephraseCommand(transcript, 'en')).toBe(expected)
  })
})

describe('a capital makes a common word a name', () => {
  it.each([
    ['Tell Mom I walked Pepper and she was great', 'I walked Pepper and she was great'],
    ["Tell Mom Shadow is hiding and I can't find her", "Shadow is hiding and I can't find her"],
    [
      "Tell Mom I'm going to Target and I'll call her after",
      "I'm going to Target and I'll call you after",
    ],
  ])('%s', (transcript, expected) => {
    expect(rephraseCommand(transcript, 'en')).toBe(expected)
  })
})

describe('a pronoun in a later clause can refer to the first subject', () => {
  it.each([
    ['Tell Anna Kate is upset go talk to her', 'Kate is upset go talk to her'],
    ['Tell Anna Kate called call her back', 'Kate called call her back'],
    [
      "Tell Anna Kate and I had a fight and I'm not calling her anymore",
      "Kate and I had a fight and I'm not calling her anymore",
    ],
  ])('%s', (transcript, expected) => {
    expect(rephraseCommand(transcript, 'en')).toBe(expected)
  })
})

describe('a dictated event that the recipient would know of is about someone else', () => {
  it.each([
    ['Text Mom I dropped her off', 'I dropped her off'],
    ["Text Mom I'm with her now", "I'm with her now"],
    ['Text Mom I sent her the photos', 'I sent you the photos'],
  ])('%s', (transcript, expected) => {
    expect(rephraseCommand(transcript, 'en')).toBe(expected)
  })
})

describe('"her" is possessive when the verb has another complement', () => {
  it.each([
    ['Tell Anna I hope her back feels better', 'I hope your back feels better'],
    ['Tell Anna I gave her flowers to the nurse', 'I gave your flowers to the nurse'],
  ])('%s', (transcript, expected) => {
    expect(rephraseCommand(transcript, 'en')).toBe(expected)
  })
})

describe('a predicate noun or a greeting is no antecedent', () => {
  it.each([
    ["Tell Mom she's the best mom and I love her", "You're the best mom and I love you"],
    ["Tell Mom I'm an idiot and I miss her", "I'm an idiot and I miss you"],
    ['Tell Mom I said Happy Birthday and I love her', 'I said Happy Birthday and I love you'],
  ])('%s', (transcript, expected) => {
    expect(rephraseCommand(transcript, 'en')).toBe(expected)
  })
})

describe('the object of an imperative is not the recipient', () => {
  it.each([
    [
      'Tell Mike the new hire starts today show him around',
      'The new hire starts today show him around',
    ],
  ])('%s', (transcript, expected) => {
    expect(rephraseCommand(transcript, 'en')).toBe(expected)
  })
})
