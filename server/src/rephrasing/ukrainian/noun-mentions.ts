import type { Gender, NounMention } from '../coreference.ts'
import { createWordSet, getKey, hasNameCapital, skipWhile, type BodyToken } from '../tokens.ts'
import { getAdjectivePlural } from './adjectives.ts'
import { isInvariableWord, isPreposition } from './function-words.ts'
import { lookUpNoun, readNominal } from './nouns.ts'
import { getVerbForm } from './verbs.ts'

/** Words that look like nouns but that no pronoun refers to. */
const NON_REFERENTIAL_WORDS = createWordSet(`
  день тиждень місяць рік вечір ранок ніч годину годин хвилину хвилин гривень грн
  раз два один одну кілька пару правда уваги
  мій моя мою наш наша нашу свій своя свою цей ця цю той ту весь вся всю такий така таку кожен кожну
  молодець п'ять шість сім вісім дев'ять десять
`)

const LOCATIVE_PREPOSITIONS = createWordSet('у в на до')
const CONSONANT_ENDING = /[б-джзй-нп-тф-щь]$/
const OBLIQUE_ENDING = /(?:[уюиії]|ом)$/
const MODIFIER_ENDING = /(?:[иі]й|ого|ому|ої|[иі]м|її|ою)$/
const GENDERS: Gender[] = ['masculine', 'feminine', 'plural']

/** Returns the noun at `index` as a possible antecedent, or null when no pronoun would refer to it. */
export function createNounMention(tokens: readonly BodyToken[], index: number): NounMention | null {
  const key = getKey(tokens, index)
  if (NON_REFERENTIAL_WORDS.has(key) || getAdjectivePlural(key)) return null
  // "ми з Олею" is part of the speaker's side, not a separate antecedent.
  if (getKey(tokens, index - 2) === 'ми' && getKey(tokens, index - 1) === 'з') return null
  const isListed = lookUpNoun(key).length > 0
  if (!isListed && isName(tokens, index)) return createNameMention(tokens, index)
  if (!isListed && isModifier(key)) return null

  const readings = readNominal(tokens, index)
  const isAnimate = readings.some((reading) => reading.isAnimate)
  if (!isAnimate && followsPreposition(tokens, index)) return null
  // Without a preposition, a thing in -и or -і is a plural rather than an oblique singular.
  const isPluralThing = !isAnimate && /[иії]$/.test(key)
  const [gender, secondGender] = GENDERS.filter(
    (value) =>
      (value === 'plural' || !isPluralThing) &&
      readings.some(({ nounClass }) => nounClass === value)
  )
  if (!gender) return null
  const isNominative = readings.some(
    (reading) => reading.nounClass === gender && reading.case === 'nominative'
  )
  // Only people and listed feminine nouns have a nominative that differs from their object cases.
  const hasDistinctNominative =
    isAnimate || (isListed && gender === 'feminine' && /[ая]$/.test(key))
  return {
    type: 'noun',
    gender: secondGender === 'feminine' ? null : gender,
    isSalient: isAnimate,
    isSubject: isNominative && hasDistinctNominative,
  }
}

export function followsPreposition(tokens: readonly BodyToken[], index: number): boolean {
  const previousKey = getKey(tokens, index - 1)
  return (
    isPreposition(previousKey) ||
    (isModifier(previousKey) && isPreposition(getKey(tokens, index - 2)))
  )
}

function createNameMention(tokens: readonly BodyToken[], index: number): NounMention | null {
  // An unlisted name after a locative preposition is a place: "у Львові".
  if (LOCATIVE_PREPOSITIONS.has(getKey(tokens, index - 1))) return null
  const key = getKey(tokens, index)
  const precedesVerb =
    getVerbForm(getKey(tokens, skipWhile(tokens, index + 1, isInvariableWord))) !== null
  return {
    type: 'noun',
    gender: CONSONANT_ENDING.test(key) ? 'masculine' : null,
    isSalient: true,
    isSubject: precedesVerb && !followsPreposition(tokens, index) && !OBLIQUE_ENDING.test(key),
  }
}

/** A capital at the start of the body also marks a name, since the command's words precede it. */
function isName(tokens: readonly BodyToken[], index: number): boolean {
  const [first] = tokens
  if (index > 0 || !first) return hasNameCapital(tokens, index)
  return first.isCapitalized && readNominal(tokens, index).length > 0
}

function isModifier(key: string): boolean {
  return MODIFIER_ENDING.test(key)
}
