import { expect, it } from 'vitest'
import { parseCommand } from '../../../src/grammar/index.ts'

const parseUkrainian = (transcript: string) => parseCommand(transcript, 'uk')

it.each([
  ['Подзвони, будь ласка, бабусі.', 'бабусі'],
  ['набери тата', 'тата'],
  ['Передзвони Остапові', 'Остапові'],
  ['мені треба подзвонити моїй сестрі', 'сестрі'],
  ['Давай наберемо Ярину', 'Ярину'],
  ['Слухай а можеш набрати Остапа', 'Остапа'],
  ['Подзвони до мами', 'мами'],
  ['позвони мамі пожалуйста', 'мамі'],
  ["З'єднай мене з Остапом", 'Остапом'],
  ['Зроби дзвінок Ярині', 'Ярині'],
  ['дзвінок мамі', 'мамі'],
  ['Подзвони додому', 'додому'],
  ['Подзвони на роботу', 'роботу'],
  ['Подзвони в стоматологію', 'стоматологію'],
  ['Виклич таксі', 'таксі'],
  ['Подзвони Марії Степанівні', 'Марії Степанівні'],
  ['Подзвони John Smith', 'John Smith'],
  ['Подзвони пані Оксані', 'пані Оксані'],
  ['Подзвони-но мамі', 'мамі'],
  ['Будь ласка набери мою маму', 'маму'],
  ['Можеш будь ласка подзвонити Назару', 'Назару'],
  ['Хочу поговорити з мамою', 'мамою'],
  ['Мамі подзвони', 'Мамі'],
  ['Дзвони татові', 'татові'],
  ['Звякни куму', 'куму'],
  ['Набери Нову пошту', 'Нову пошту'],
  ['Подзвони на Нову пошту', 'Нову пошту'],
  ['Подзвони у швидку', 'швидку'],
  ['Подзвони Назару з роботи', 'Назару з роботи'],
])('finds the recipient in %j', (transcript, contactQuery) => {
  expect(parseUkrainian(transcript)).toMatchObject({
    action: 'call',
    contactQuery,
    hasIgnoredWords: false,
  })
})

it.each([
  ['Подзвони татові на роботу', 'татові', 'work'],
  ['Подзвони мамі на домашній', 'мамі', 'home'],
  ['Набери робочий номер Остапа', 'Остапа', 'work'],
  ['Подзвони Назару на мобілку', 'Назару', 'mobile'],
])('finds the number label in %j', (transcript, contactQuery, numberLabel) => {
  expect(parseUkrainian(transcript)).toMatchObject({ contactQuery, numberLabel })
})

it.each([
  ['Фейстайм мамі', 'мамі', false],
  ['Подзвони мамі по фейстайму', 'мамі', false],
  ['Набери маму по відео', 'маму', false],
  ['Відеодзвінок з бабусею', 'бабусею', false],
  ['Подзвони Остапу по FaceTime аудіо', 'Остапу', true],
  ['Набери по фейс тайму сестру', 'сестру', false],
  ['Аудіодзвінок по фейстайму мамі', 'мамі', true],
])('chooses FaceTime video or audio for %j', (transcript, contactQuery, isAudioOnly) => {
  expect(parseUkrainian(transcript)).toMatchObject({
    action: 'facetime',
    contactQuery,
    isAudioOnly,
  })
})

it.each([
  ['Подзвони Ярині у вайбері', 'Ярині', 'viber'],
  ['набери по телеграму остапа', 'остапа', 'telegram'],
  ['Подзвони мамі по відео у вайбері', 'мамі', 'viber'],
  ['Зроби відеодзвінок у телеграмі Назару', 'Назару', 'telegram'],
])('finds the messenger in %j', (transcript, contactQuery, callMessenger) => {
  expect(parseUkrainian(transcript)).toMatchObject({ contactQuery, callMessenger })
})

it.each([
  ['Подзвони мамі завтра', 'мамі'],
  ['Подзвони Назару і скажи що я не прийду', 'Назару'],
])('reports the unused words of %j', (transcript, contactQuery) => {
  expect(parseUkrainian(transcript)).toMatchObject({ contactQuery, hasIgnoredWords: true })
})

it.each([
  ["Набери нуль шістдесят сім сто двадцять три сорок п'ять нуль нуль", '0671234500'],
  ['Подзвони на номер +380 50 000 00 12', '+380500000012'],
  ['Подзвони на 103', '103'],
  ['набери сто два', '102'],
])('reads the number in %j', (transcript, phoneNumber) => {
  expect(parseUkrainian(transcript)?.spokenTarget).toEqual({ kind: 'phone', value: phoneNumber })
})

it.each([
  ['Подзвони мамі ой ні татові', 'call', 'татові'],
  ['Подзвони мамі, тобто бабусі', 'call', 'бабусі'],
])('follows the self-correction in %j', (transcript, action, contactQuery) => {
  expect(parseUkrainian(transcript)).toMatchObject({ action, contactQuery })
})

it.each([
  'Не дзвони мамі, подзвони татові',
  'Подзвони не мамі а татові',
  'Подзвони татові а не мамі',
])('skips the excluded person in %j', (transcript) => {
  expect(parseUkrainian(transcript)).toMatchObject({ action: 'call', contactQuery: 'татові' })
})

it('keeps a call whose reason has a negation', () => {
  expect(parseUkrainian('Подзвони мамі бо вона не відповідає')?.contactQuery).toBe('мамі')
})
