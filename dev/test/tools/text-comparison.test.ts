import { expect, it } from 'vitest'
import { areTextsEquivalent } from '../../tools/text-comparison'

it.each([
  ['Are you home?', 'are you home'],
  ['I’m late', 'I am late'],
  ["I can't come", 'I cannot come'],
  ["She's left", 'she has left'],
  ['Please wait', 'wait'],
  ['О п’ятій', "о п'ятій"],
])('equates %j with %j', (first, second) => {
  expect(areTextsEquivalent(first, second)).toBe(true)
})

it.each([
  ['$42.50', '$4250'],
  ["I can't come", 'I can come'],
  ['she is left', 'she has left'],
  ['wait', 'wait here'],
])('distinguishes %j from %j', (first, second) => {
  expect(areTextsEquivalent(first, second)).toBe(false)
})
