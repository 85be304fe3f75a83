import { tokenize } from '@sayso/core/grammar'
import type { LanguageRules } from './types.ts'

const SINGULAR_POSSESSIVES =
  'твій твоя твоє твої твого твоєї твоїх твоєму твоїй твоїм твою твоєю твоїми'.split(' ')

const VERB_ENDINGS: [thirdPerson: RegExp, secondPerson: string][] = [
  [/(?<=..[еє])$/u, 'ш'],
  [/(?<=[иї])ть$/u, 'ш'],
  [/(?<=[еєиї])ться$/u, 'шся'],
]

export const UKRAINIAN_RULES: LanguageRules = {
  splitWords: (text) => tokenize(text).map((token) => token.text),

  secondPersonPronouns: new Map([
    ['він', ['ти']],
    ['вона', ['ти']],
    ['його', ['тебе', ...SINGULAR_POSSESSIVES]],
    ['її', ['тебе', ...SINGULAR_POSSESSIVES]],
    ['нього', ['тебе']],
    ['неї', ['тебе']],
    ['йому', ['тобі']],
    ['їй', ['тобі']],
    ['ньому', ['тобі']],
    ['ній', ['тобі']],
    ['ним', ['тобою']],
    ['нею', ['тобою']],
  ]),

  subjectPronouns: new Set(['ти', 'він', 'вона']),

  listSecondPersonVerbs: (word) =>
    VERB_ENDINGS.map(([thirdPerson, secondPerson]) => word.replace(thirdPerson, secondPerson)),

  // Word order is free, so the verb may be anywhere in the subject's clause.
  canBeVerbOfSubject(words, verbIndex, subjectIndex) {
    const span = words.slice(Math.min(verbIndex, subjectIndex), Math.max(verbIndex, subjectIndex))
    return !span.some((word) => /^\p{P}/u.test(word))
  },

  // A Ukrainian question keeps the word order of the built-in text.
  listDirectQuestions: () => [],
}
