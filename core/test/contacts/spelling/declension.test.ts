import { matchContact } from '@sayso/core/contacts'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { createIndex, getCandidateIds } from '../fixtures.ts'

const OBLIQUE_CASES = ['genitive', 'dative', 'accusative', 'instrumental'] as const

describe.each([
  ['Ірина', 'Ірини', 'Ірині', 'Ірину', 'Іриною'],
  ['Ольга', 'Ольги', 'Ользі', 'Ольгу', 'Ольгою'],
  ['Оленка', 'Оленки', 'Оленці', 'Оленку', 'Оленкою'],
  ['Явдоха', 'Явдохи', 'Явдосі', 'Явдоху', 'Явдохою'],
  ['Маша', 'Маші', 'Маші', 'Машу', 'Машею'],
  ['Ілля', 'Іллі', 'Іллі', 'Іллю', 'Іллею'],
  ['Марія', 'Марії', 'Марії', 'Марію', 'Марією'],
  ["Дар'я", "Дар'ї", "Дар'ї", "Дар'ю", "Дар'єю"],
  ['Любов', 'Любові', 'Любові', 'Любов', "Любов'ю"],
  ['Тарас', 'Тараса', 'Тарасові', 'Тараса', 'Тарасом'],
  ['Ігор', 'Ігоря', 'Ігореві', 'Ігоря', 'Ігорем'],
  ['Василь', 'Василя', 'Василю', 'Василя', 'Василем'],
  ['Андрій', 'Андрія', 'Андрієві', 'Андрія', 'Андрієм'],
  ['Петро', 'Петра', 'Петру', 'Петра', 'Петром'],
  ['Федір', 'Федора', 'Федору', 'Федора', 'Федором'],
  ['Кравець', 'Кравця', 'Кравцю', 'Кравця', 'Кравцем'],
  ['Стрілець', 'Стрільця', 'Стрільцеві', 'Стрільця', 'Стрільцем'],
  ['Коломієць', 'Коломійця', 'Коломійцю', 'Коломійця', 'Коломійцем'],
  ['Синок', 'Синка', 'Синку', 'Синка', 'Синком'],
  ['Іванов', 'Іванова', 'Іванову', 'Іванова', 'Івановим'],
  ['Іванова', 'Іванової', 'Івановій', 'Іванову', 'Івановою'],
  ['Заліський', 'Заліського', 'Заліському', 'Заліського', 'Заліським'],
  ['Кохана', 'Коханої', 'Коханій', 'Кохану', 'Коханою'],
  ['Сонце', 'Сонця', 'Сонцю', 'Сонце', 'Сонцем'],
  ['Ольга Кравець', 'Ольги Кравець', 'Ользі Кравець', 'Ольгу Кравець', 'Ольгою Кравець'],
  ['Іван Ілліч', 'Івана Ілліча', 'Івану Іллічу', 'Івана Ілліча', 'Іваном Іллічем'],
])('%s', (name, ...forms) => {
  test.each(OBLIQUE_CASES)('is sure in the %s', (grammaticalCase) => {
    const form = forms[OBLIQUE_CASES.indexOf(grammaticalCase)]
    expect(matchContact(createIndex(name), form, 'uk', [], [grammaticalCase]).isSure).toBe(true)
  })
})

test('an invented name declines by the same rules', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^([бдлмнрт][аиу]){2,3}[бдлмнрт]$/), (stem) => {
      const index = createIndex(stem, `${stem}а`)
      expect(getCandidateIds(matchContact(index, `${stem}ові`, 'uk', []))).toEqual([stem])
      expect(getCandidateIds(matchContact(index, `${stem}і`, 'uk', []))).toEqual([`${stem}а`])
    })
  )
})

test.each([
  ['Олександрі', 'Олександр'],
  ['Олександрові', 'Олександра'],
  ['Тому', 'Тім'],
  ['Петрові', 'Петрова'],
  ['Олександру Шевченку', 'Олександра Шевченко'],
])('"%s" is only a guess for %s', (query, name) => {
  const match = matchContact(createIndex(name), query, 'uk', [])
  expect(getCandidateIds(match)).toEqual([name])
  expect(match.isSure).toBe(false)
})

test('"Петрові" is Петро although Петрова is saved', () => {
  const match = matchContact(createIndex('Петрова', 'Петро Савчук'), 'Петрові', 'uk', [])
  expect(getCandidateIds(match)).toEqual(['Петро Савчук'])
})

test('a form of two saved names opens the chooser when the case is unknown', () => {
  const match = matchContact(createIndex('Олександр', 'Олександра'), 'Олександру', 'uk', [])
  expect(getCandidateIds(match).sort()).toEqual(['Олександр', 'Олександра'])
})
