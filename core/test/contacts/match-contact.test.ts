import { matchContact } from '@sayso/core/contacts'
import { describe, expect, test } from 'vitest'
import { createIndex, getCandidateIds } from './fixtures.ts'

function summarizeMatch(query, cards) {
  const language = /[а-я]/i.test(query) ? 'uk' : 'en'
  const match = matchContact(createIndex(...cards), query, language, [])
  return { ids: getCandidateIds(match), isSure: match.isSure }
}

describe('sure matches', () => {
  test.each([
    ['mom', 'Mom'],
    ['Jose Garcia', 'José García'],
    ['Soren Lukasz', 'Søren Łukasz'],
    ['Rachel Yoga', '🌸Rachel  Yoga '],
    ['Sean O’Brien', "Sean O'Brien"],
    ['Мар’яна', 'Марʼяна'],
    ['Mary Jane', 'Mary-Jane Ellis'],
    ['AJ', 'A.J. Walker'],
    ['Paws and Claws', 'Paws & Claws'],
    ['Doctor Patel', 'Dr. Patel'],
    ['Priya', 'Priya Sharma'],
    ['Linda', 'Aunt Linda'],
    ['Mum', 'Mom'],
    ['мамі', 'Mom'],
    ['Grandma', 'Бабуся ❤️'],
    ['матері', 'Мама'],
    ['Андрію Мельнику', 'Мельник Андрій'],
    ["Jake's mom", "Jake's Mom"],
    ['мамі Олі', 'Мама Олі'],
    ['Галі', 'Бабуся Галя'],
  ])('"%s" is %s', (query, name) => {
    expect(summarizeMatch(query, [name, 'Zed Other'])).toEqual({ ids: [name], isSure: true })
  })

  test('a Latin letter inside a Cyrillic name is read as its homoglyph', () => {
    expect(summarizeMatch('Ігорю', ['\u0049гор']).isSure).toBe(true)
  })

  test('a nickname field is an exact match', () => {
    const card = { id: 'nathaniel', name: 'Nathaniel Reed', nicknames: ['Moose'] }
    expect(summarizeMatch('Moose', [card])).toEqual({ ids: ['nathaniel'], isSure: true })
  })

  test('the given and family names match without the middle name', () => {
    const card = { id: 'ada', givenName: 'Ada', middleName: 'May', familyName: 'King' }
    expect(summarizeMatch('Ada King', [card])).toEqual({ ids: ['ada'], isSure: true })
  })
})

describe('guesses are offered but never sure', () => {
  test.each([
    ['family name', 'Sharma', 'Priya Sharma'],
    ['reversed English name', 'Taylor James', 'James Taylor'],
    ['short form', 'Bob', 'Robert Kingsley'],
    ['short form with a family name', 'Bob Kingsley', 'Robert Kingsley'],
    ['respelled short form', 'Cathie', 'Kathryn Wu'],
    ['Ukrainian short form', 'Каті', 'Катерина Бойко'],
    ['short form in the other alphabet', 'Дімі', 'Dmytro Hrabar'],
    ['full form', 'William', 'Bill Foster'],
    ['start of a name', 'Sid', 'Siddharth Rao'],
    ['two-letter start of a name', 'Ed', 'Edison Cruz'],
    ['short form of a base name', 'Pip', 'Philippine Roux'],
    ['diminutive of an ending', 'Ellie', 'Donatella Ricci'],
    ['ph spelled as f', 'Filo', 'Philomena'],
    ['end of a name', 'Lita', 'Carmelita Diaz'],
    ['diminutive', 'Остапчику', 'Остап'],
    ['saved diminutive', 'Олені', 'Оленка'],
    ['Latin card', 'Олександру', 'Oleksandr Bondarenko'],
    ['Russian romanization', 'Сергієві', 'Sergey Lysenko'],
    ['Russian spelling', 'Ірині', 'Ирина'],
    ['Latin card', 'Анні', 'Anna'],
    ['Cyrillic card', 'Olga', 'Ольга Кравець'],
    ['English name in Ukrainian', 'Майку', 'Mike'],
    ['English name with another vowel', 'Кетрін', 'Katherine Wu'],
    ['sound-alike', 'Jon', 'John Smith'],
    ['sound-alike', 'Jeff', 'Geoff Hall'],
    ['sound-alike', 'Caitlin', 'Katelyn'],
    ['sound-alike', 'Ashleigh', 'Ashley'],
    ['sound-alike', 'Chloey', 'Chloe'],
    ['sound-alike', 'Zoey', 'Zoë'],
    ['one wrong letter', 'Robert Kinsley', 'Robert Kingsley'],
    ['joined words', 'Maryjane', 'Mary-Jane Ellis'],
    ['split word', 'De Shawn', 'DeShawn'],
    ['trade', 'plumber', 'Mike Plumber'],
    ['trade synonym', 'dentist', 'Bright Molar Dental'],
    ['trade in the other language', 'сантехніку', 'Mike Plumber'],
    ['generic noun', 'pizza place', "Luigi's Pizza"],
    ['unsaved title', 'Uncle Bob', 'Bob Jones'],
    ['preposition', 'Chris from the gym', 'Chris gym'],
    ["possibly a named person's relation", 'Anna', 'Anna boyfriend'],
    ["possibly a named person's relation", 'Богдана', 'Друг Богдана'],
    ["a child's teacher", 'teacher', "Emma's teacher"],
    ['first word of a business', 'home', 'Home Depot'],
  ])('%s: "%s" offers %s', (_kind, query, name) => {
    expect(summarizeMatch(query, [name, 'Zed Other'])).toEqual({ ids: [name], isSure: false })
  })

  test('a company narrows a first name', () => {
    const card = { id: 'smith', name: 'John Smith', company: 'Larkfield Labs' }
    expect(summarizeMatch('John from Larkfield', [card, 'John Carter'])).toEqual({
      ids: ['smith'],
      isSure: false,
    })
  })

  test('a job title matches', () => {
    const card = { id: 'ruth', name: 'Ruth Cole', jobTitle: 'Attorney' }
    expect(summarizeMatch('lawyer', [card])).toEqual({ ids: ['ruth'], isSure: false })
  })
})

describe('order of trust', () => {
  test.each([
    ['Anna', 'Anna', 'Anna Smith'],
    ['Mom', 'Mom', 'Мама'],
    ['Mum', 'Mom', 'Mum of Alex'],
    ['Bob', 'Bob Jones', 'Robert'],
    ['Олі', 'Ольга Кравець', 'Мама Олі'],
    ['Jon', 'Jon Park', 'John'],
    ['сантехніку', 'Олег Сантехнік', 'Mike Plumber'],
  ])('"%s" offers %s and not %s', (query, expectedName, otherName) => {
    expect(summarizeMatch(query, [otherName, expectedName]).ids).toEqual([expectedName])
  })
})

test('a name that starts with the short form heads the chooser', () => {
  expect(summarizeMatch('Frank', ['Francis', 'Franklin']).ids).toEqual(['Franklin', 'Francis'])
})

describe('several people', () => {
  test.each([
    ['John', ['John Smith', 'John Carter']],
    ['Андрію', ['Андрій Шевчук', 'Мельник Андрій']],
    ['Тарасу', ['Тарас Коваль', 'Taras Hrabar']],
    ['Джону', ['Джон Бариста', 'John Smith']],
    ['Linda', ['Aunt Linda', 'Linda Park']],
  ])('"%s" opens the chooser', (query, names) => {
    expect(summarizeMatch(query, names)).toEqual({ ids: names, isSure: false })
  })
})

describe('unknown names', () => {
  test.each([
    ['Jane', 'John Smith'],
    ['Joan', 'John Smith'],
    ['Mary', 'Mark Davis'],
    ['Gary', 'Harry'],
    ['Harold', 'Gary'],
    ['Mario', 'Mary'],
    ['Amy', 'Emily'],
    ['Dan', 'Jordan Lee'],
    ['Tom', 'Sarah Thomas'],
    ['Jim', 'Chris gym'],
    ['Betty', 'Lisa'],
    ['Nick', 'Мельник Андрій'],
    ['John Baker', 'John Smith'],
    ['Івану', 'Yevhen Moroz'],
    ['Марії', 'Марко'],
    ['Ользі', 'Олег'],
    ['Erna', 'Ірина'],
    ['брату Тараса', 'Тарас'],
    ['', 'Anna'],
    ['❤️', 'Anna ❤️'],
  ])('"%s" does not offer %s', (query, name) => {
    expect(summarizeMatch(query, [name])).toEqual({ ids: [], isSure: false })
  })
})

describe("a card for somebody else's relation", () => {
  test.each([
    ['Mom', "Anna's Mom"],
    ['Jake', "Jake's Mom"],
    ['James', "James' teacher"],
    ['sister', 'Beth sister of Tom'],
    ['mother', 'Mother-in-law'],
    ['дружині', 'Дружина Петра'],
    ['Максима', 'Бабуся Максима'],
    ['Олі', 'Хлопець Олі'],
  ])('"%s" does not offer %s', (query, name) => {
    expect(summarizeMatch(query, [name]).ids).toEqual([])
  })
})
