import { describe, expect, it } from 'vitest'
import {
  analyzeVerb,
  getImperative,
  getPastPlural,
  getSecondPerson,
} from '../../../src/rephrasing/ukrainian/verbs.ts'

describe('getImperative', () => {
  it.each([
    ['прочитав', 'прочитай', 'прочитайте'],
    ['зробила', 'зроби', 'зробіть'],
    ['поставить', 'постав', 'поставте'],
    ['ходити', 'ходи', 'ходіть'],
    ['заходити', 'заходь', 'заходьте'],
    ['кинув', 'кинь', 'киньте'],
    ['натиснула', 'натисни', 'натисніть'],
    ['відсканувати', 'відскануй', 'відскануйте'],
    ['забувати', 'забувай', 'забувайте'],
    ['спробував', 'спробуй', 'спробуйте'],
    ['підійшов', 'підійди', 'підійдіть'],
    ['розібрався', 'розберися', 'розберіться'],
    ["з'їла", "з'їж", "з'їжте"],
  ])('conjugates %s as %s and %s', (word, singular, plural) => {
    const verb = analyzeVerb(word)!
    expect([getImperative(verb, false), getImperative(verb, true)]).toEqual([singular, plural])
  })

  it('returns null for a verb with no imperative', () => {
    expect(getImperative(analyzeVerb('зміг')!, false)).toBeNull()
  })
})

describe('analyzeVerb', () => {
  it.each(['кімнати', 'салати', 'квіти', 'рукав', 'слив', 'помідорів', 'правила'])(
    'returns null for the noun %s',
    (word) => {
      expect(analyzeVerb(word)).toBeNull()
    }
  )
})

describe('getSecondPerson', () => {
  it.each([
    ['їде', 'їдеш', 'їдете'],
    ['стоїть', 'стоїш', 'стоїте'],
    ['дивиться', 'дивишся', 'дивитеся'],
    ['передасть', 'передаси', 'передасте'],
    ['деплоїть', 'деплоїш', 'деплоїте'],
  ])('conjugates %s as %s and %s', (word, singular, plural) => {
    expect([getSecondPerson(word, false), getSecondPerson(word, true)]).toEqual([singular, plural])
  })
})

describe('getPastPlural', () => {
  it.each([
    ['допоміг', 'допомогли'],
    ['прийшла', 'прийшли'],
    ['зареєструвався', 'зареєструвалися'],
  ])('converts %s to %s', (word, expected) => {
    expect(getPastPlural(word)).toBe(expected)
  })
})
