import { describe, expect, test } from 'vitest'
import { resolvePeople, resolveTranscript } from './fixtures.ts'

describe('a word of the card that can start the message stays in it', () => {
  test.each([
    ['Text Chris park the car', 'Chris Park', 'park the car'],
    ['text chris park the car', 'Chris Park', 'park the car'],
    ['Text Chris park if you can', 'Chris Park', 'park if you can'],
    ['Text Dana drill is in the shed', 'Dana Drill', 'drill is in the shed'],
    ['Text Tim wait for me', 'Tim Wait', 'wait for me'],
    ['Tell Grandma Jo is coming', 'Grandma Jo', 'Jo is coming'],
    ['Напиши Ігорю вода закінчилась', 'Ігор Вода', 'вода закінчилась'],
    ['напиши івану хліб купив', 'Іван Хліб', 'хліб купив'],
    ['Напиши Миколі ключі в мене', 'Микола Ключі', 'ключі в мене'],
  ])('"%s" with %s saved', (transcript, name, expectedText) => {
    expect(resolveTranscript(transcript, [name]).command.messageText).toBe(expectedText)
  })
})

describe('a capital, an ending or the next words show that a word is part of the name', () => {
  test.each([
    ['Text Chris Park the car is ready', 'Chris Park', 'the car is ready'],
    ["text chris park I'm late", 'Chris Park', "I'm late"],
    ['text chris park are you coming', 'Chris Park', 'are you coming'],
    ['text john smith running late', 'John Smith', 'running late'],
    ['Text Maple Street school Ada is sick', 'Maple Street School', 'Ada is sick'],
    ['напиши ользі кравець буду пізно', 'Ольга Кравець', 'буду пізно'],
    ['Попередь Андрія Шевчука буде дощ', 'Андрій Шевчук', 'буде дощ'],
  ])('"%s" with %s saved', (transcript, name, expectedText) => {
    expect(resolveTranscript(transcript, [name]).command.messageText).toBe(expectedText)
  })
})

test.each([
  ['Text Chris park the car', ['Chris', 'Chris Park']],
  ['Скажи мамі Андрія не буде', ['Мама', 'Мама Андрія']],
])('"%s" offers the people of both readings', (transcript, names) => {
  expect(resolvePeople(transcript, names)).toEqual({ ids: names, isSure: false })
})
