import { describe, expect, test } from 'vitest'
import { resolvePeople } from './fixtures.ts'

describe('with a masculine and a feminine name saved', () => {
  const names = ['Богдан Остапчук', 'Богдана']

  test.each([
    ['Подзвони Богдану', 'Богдан Остапчук'],
    ['Подзвони Богдані', 'Богдана'],
    ['Подзвони до Богдана', 'Богдан Остапчук'],
    ['Подзвони Богдана', 'Богдана'],
    ['Набери Богдана Остапчука', 'Богдан Остапчук'],
  ])('"%s" is sure of %s', (transcript, name) => {
    expect(resolvePeople(transcript, names)).toEqual({ ids: [name], isSure: true })
  })

  test.each([
    ['Набери Богдана', 'Богдан Остапчук'],
    ['Набери Богдану', 'Богдана'],
  ])('"%s" offers %s, but colloquially it can be the other', (transcript, name) => {
    expect(resolvePeople(transcript, names)).toEqual({ ids: [name], isSure: false })
  })

  test.each([
    ['Скажи Богдану що я тут', 'Богдан Остапчук'],
    ['Запитай Богдану чи все добре', 'Богдана'],
    ['Запитай у Богдана чи все добре', 'Богдан Остапчук'],
  ])('"%s" goes to %s', (transcript, name) => {
    expect(resolvePeople(transcript, names).ids).toEqual([name])
  })
})

test.each([
  ['Подзвони Олександру', 'Олександра'],
  ['Подзвони Олександрі', 'Олександр'],
  ['Набери Олександру', 'Олександр'],
  ['Набери Олександра', 'Олександра'],
  ['Подзвони Валерію', 'Валерія'],
  ['Подзвони Владу', 'Влада'],
  ['Набери Іванова', 'Іванова'],
  ['Подзвони Олександру Шевченко', 'Олександра Шевченко'],
  ['Набери Олександру Шевченко', 'Олександр Шевченко'],
])('"%s" is not sure when only %s is saved', (transcript, name) => {
  expect(resolvePeople(transcript, [name])).toEqual({ ids: [name], isSure: false })
})

test.each([
  ['Набери Тарасу', 'Тарас'],
  ['Набери мамі', 'Мама'],
  ['Набери Ольга', 'Ольга'],
  ['Подзвони Оксана', 'Оксана'],
])('the colloquial "%s" is sure, since it can only be %s', (transcript, name) => {
  expect(resolvePeople(transcript, [name])).toEqual({ ids: [name], isSure: true })
})

test('a romanized name in the right case beats a Cyrillic one in the wrong case', () => {
  expect(resolvePeople('Подзвони Олександру', ['Олександра', 'Oleksandr']).ids).toEqual([
    'Oleksandr',
  ])
})
