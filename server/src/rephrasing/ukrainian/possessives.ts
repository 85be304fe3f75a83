import { createWordSet, getKey, type BodyToken } from '../tokens.ts'
import type { NounClass } from './declension.ts'
import {
  getGovernedCases,
  isPreposition,
  NOMINATIVE_PRONOUNS,
  PREDICATIVES,
  type Case,
} from './function-words.ts'
import { lookUpNoun, readNominal, type NounReading } from './nouns.ts'
import { getVerbForm } from './verbs.ts'

/** The endings of "тв-" and of "ваш-". */
const ENDINGS: Record<NounClass, Record<Case, [familiar: string, formal: string]>> = {
  masculine: {
    nominative: ['ій', ''],
    accusative: ['ій', ''],
    genitive: ['ого', 'ого'],
    dative: ['оєму', 'ому'],
    locative: ['оєму', 'ому'],
    instrumental: ['оїм', 'им'],
  },
  feminine: {
    nominative: ['оя', 'а'],
    accusative: ['ою', 'у'],
    genitive: ['оєї', 'ої'],
    dative: ['оїй', 'ій'],
    locative: ['оїй', 'ій'],
    instrumental: ['оєю', 'ою'],
  },
  neuter: {
    nominative: ['оє', 'е'],
    accusative: ['оє', 'е'],
    genitive: ['ого', 'ого'],
    dative: ['оєму', 'ому'],
    locative: ['оєму', 'ому'],
    instrumental: ['оїм', 'им'],
  },
  plural: {
    nominative: ['ої', 'і'],
    accusative: ['ої', 'і'],
    genitive: ['оїх', 'их'],
    dative: ['оїм', 'им'],
    locative: ['оїх', 'их'],
    instrumental: ['оїми', 'ими'],
  },
}

/** They start an adverbial after an object pronoun: "чекаю її цілий день". */
const ADVERBIAL_STARTERS = createWordSet(`
  весь всю увесь усю цілий цілу цього цієї цей цю наступного наступної минулого минулої кожного кожен
  кожну годину хвилину пів півгодини хвилин тиждень рік два дві три чотири п'ять десять двадцять кілька
  декілька всім усім сам сама самі перший першим першою востаннє вперше
`)

const PREDICATE_WINDOW = 6

/** Tells possessive "його" or "її" ("її окуляри") from the object pronoun ("я її люблю"). */
export function isPossessive(tokens: readonly BodyToken[], index: number): boolean {
  // After a preposition the object pronoun is "нього" or "неї".
  if (isPreposition(getKey(tokens, index - 1)) || isPredicative(tokens, index)) return true
  if (ADVERBIAL_STARTERS.has(getKey(tokens, index + 1))) return false
  const readings = readPossessedNoun(tokens, index)
  return readings.some(
    (reading) => reading.case !== 'instrumental' || takesInstrumental(tokens, index)
  )
}

/** Returns the form of "твій" or "ваш" that agrees with the possessed noun, or null when unsure. */
export function getPossessiveForm(
  tokens: readonly BodyToken[],
  index: number,
  isPlural: boolean
): string | null {
  const readings = isPredicative(tokens, index)
    ? readPrecedingNoun(tokens, index)
    : readPossessedNoun(tokens, index)
  // A form such as "сестри" is more often the singular of a person than the plural.
  const singularPeople = readings.filter(
    ({ isAnimate, nounClass }) => isAnimate && nounClass !== 'plural'
  )
  const cases = listLikelyCases(tokens, index)
  const hasPluralVerb = /^(?:third|past)Plural$/.test(getVerbForm(getKey(tokens, index + 2)) ?? '')
  const reading =
    (hasPluralVerb ? null : findReading(singularPeople, cases)) ?? findReading(readings, cases)
  if (!reading) return null
  const usesGenitive =
    reading.case === 'accusative' && reading.isAnimate && reading.nounClass === 'masculine'
  const [familiar, formal] = ENDINGS[reading.nounClass][usesGenitive ? 'genitive' : reading.case]
  return isPlural ? `ваш${formal}` : `тв${familiar}`
}

/** Reads the noun after the pronoun at `index`, passing over an adjective before a listed noun. */
function readPossessedNoun(tokens: readonly BodyToken[], index: number): NounReading[] {
  const key = getKey(tokens, index + 1)
  const readings = readNominal(tokens, index + 1)
  if (readings.length === 0 || lookUpNoun(key).length > 0) return readings

  const headReadings = lookUpNoun(getKey(tokens, index + 2))
  const governedCases = getGovernedCases(getKey(tokens, index - 1))
  if (/(?:ій|ого)$/.test(key) && headReadings.length > 0) return headReadings
  // An unlisted word in -о or -е is an adverb unless a noun follows it.
  if (/[ое]$/.test(key) && !governedCases) {
    return headReadings.filter((reading) => reading.nounClass === 'neuter')
  }
  // An object in -а is masculine, since a feminine one would end in -у.
  if (
    /[ая]$/.test(key) &&
    readings[0]?.nounClass === 'feminine' &&
    (governedCases || followsSubjectAndVerb(tokens, index))
  ) {
    return [
      {
        nounClass: 'masculine',
        case: governedCases?.includes('genitive') ? 'genitive' : 'accusative',
        isAnimate: true,
      },
    ]
  }
  // After "в" or "на" an unlisted word in -і is a locative of unknown gender.
  return governedCases?.includes('locative') && /[ії]$/.test(key) ? [] : readings
}

/** True for a final pronoun in a sentence with no verb: "парасолька її". */
function isPredicative(tokens: readonly BodyToken[], index: number): boolean {
  if ((tokens[index + 1]?.kind ?? 'punctuation') !== 'punctuation') return false
  return !tokens
    .slice(Math.max(0, index - PREDICATE_WINDOW), index)
    .some(({ key }) => PREDICATIVES.has(key) || getVerbForm(key) !== null)
}

function readPrecedingNoun(tokens: readonly BodyToken[], index: number): NounReading[] {
  return tokens
    .slice(Math.max(0, index - PREDICATE_WINDOW), index)
    .flatMap(({ key }) => lookUpNoun(key))
}

function followsSubjectAndVerb(tokens: readonly BodyToken[], index: number): boolean {
  const form = getVerbForm(getKey(tokens, index - 1))
  const canAgreeWithFeminine = form === 'pastFeminine' || form === 'thirdSingular'
  return (
    form !== null && (!canAgreeWithFeminine || NOMINATIVE_PRONOUNS.has(getKey(tokens, index - 2)))
  )
}

function listLikelyCases(tokens: readonly BodyToken[], index: number): readonly Case[] {
  const previousKey = getKey(tokens, index - 1)
  const isNegated = getKey(tokens, index - 2) === 'не' && getVerbForm(previousKey) !== null
  if (isNegated || previousKey.startsWith('нема')) {
    return ['genitive', 'accusative', 'nominative', 'dative']
  }
  const directCases: Case[] = getVerbForm(previousKey)
    ? ['accusative', 'nominative']
    : ['nominative', 'accusative']
  return getGovernedCases(previousKey) ?? [...directCases, 'dative', 'genitive', 'instrumental']
}

function findReading(readings: NounReading[], cases: readonly Case[]): NounReading | null {
  return (
    cases.flatMap((nounCase) => readings.filter((reading) => reading.case === nounCase))[0] ?? null
  )
}

/** "скористаюсь її машиною" has a possessive; "заберу її машиною" has an object. */
function takesInstrumental(tokens: readonly BodyToken[], index: number): boolean {
  return /с[яь]$/.test(getKey(tokens, index - 1))
}
