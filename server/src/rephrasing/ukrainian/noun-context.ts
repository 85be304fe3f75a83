import { createWordSet, getKey, getPhrase, type BodyToken } from '../tokens.ts'
import { isPreposition } from './function-words.ts'

const MODIFIER_ENDING = /(?:[иі]й|ого|ому|ої|[иі]м|її|ою)$/
const NEGATIONS = createWordSet('не нема немає')
/** At most two words come first, and none of them starts a further report or a request. */
const SUBJECT_PRONOUN_AHEAD =
  /^(?:(?![шщ]об? |(?:не)?хай )\S+ ){0,2}(?:він|вона|[ув] (?:нього|неї)) /

/** True for the name in "ми з Олею", which is part of the subject. */
export function isJointSubject(tokens: readonly BodyToken[], index: number): boolean {
  return getKey(tokens, index - 2) === 'ми' && /^(?:з|із|зі)$/.test(getKey(tokens, index - 1))
}

export function followsPreposition(tokens: readonly BodyToken[], index: number): boolean {
  const previousKey = getKey(tokens, index - 1)
  return (
    isPreposition(previousKey) ||
    (isModifier(previousKey) && isPreposition(getKey(tokens, index - 2)))
  )
}

/** True after a preposition or a negation, and for a possible partitive: "купив сметани вона там". */
export function canBeOblique(tokens: readonly BodyToken[], index: number): boolean {
  return (
    followsPreposition(tokens, index) ||
    (/[иії]$/.test(getKey(tokens, index)) && /^(?:вона|її)$/.test(getKey(tokens, index + 1))) ||
    [-2, -1].some((offset) => NEGATIONS.has(getKey(tokens, index + offset)))
  )
}

/** A noun in an adverbial is an antecedent only for a subject: "я в автобусі він стоїть". */
export function precedesSubjectPronoun(tokens: readonly BodyToken[], index: number): boolean {
  return SUBJECT_PRONOUN_AHEAD.test(getPhrase(tokens, index + 1))
}

/** True for the noun in "вона красуня", which describes the subject and introduces nobody. */
export function isPredicateNoun(tokens: readonly BodyToken[], index: number): boolean {
  return (
    getKey(tokens, index - 1) === 'вона' &&
    /[ая]$/.test(getKey(tokens, index)) &&
    !tokens[index]?.isCapitalized
  )
}

export function isModifier(key: string): boolean {
  return MODIFIER_ENDING.test(key)
}
