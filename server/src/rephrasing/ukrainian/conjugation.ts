import { IRREGULAR_VERBS } from './irregular-verbs.ts'
import {
  BARE_IMPERATIVE_VERBS,
  NASAL_SUFFIX_VERBS,
  PREFIXED_BARE_IMPERATIVE_VERBS,
  SYLLABIC_IMPERATIVE_VERBS,
  VOWEL_STEM_VERBS,
} from './regular-verbs.ts'

/** The principal parts of a verb, without -ся. */
export interface Paradigm {
  infinitive: string
  thirdSingular: string
  imperative: string | null
  pastMasculine: string
  pastFeminine: string
}

export type VerbForm =
  keyof Paradigm | 'pastPlural' | 'pastNeuter' | 'thirdPlural' | 'firstPerson' | 'secondPerson'

const FIRST_PERSON_ALTERNATIONS: [RegExp, string][] = [
  [/зд$/, 'жджу'],
  [/ст$/, 'щу'],
  [/д$/, 'джу'],
  [/т$/, 'чу'],
  [/з$/, 'жу'],
  [/с$/, 'шу'],
  [/[бпвмф]$/, '$&лю'],
  [/[жчшщ]$/, '$&у'],
]

export function listParadigms(): Paradigm[] {
  return [
    ...IRREGULAR_VERBS.split(',').map(parseIrregularVerb),
    ...[...VOWEL_STEM_VERBS].map((verb) => buildParadigm(verb, verb.slice(0, -2), 'є', 'й')),
    ...[...SYLLABIC_IMPERATIVE_VERBS].map((verb) =>
      buildParadigm(verb, verb.slice(0, -3), 'ить', 'и')
    ),
    ...[...BARE_IMPERATIVE_VERBS].map(conjugateBareImperativeVerb),
    // кинути: кинь, but вимкнути: вимкни.
    ...[...NASAL_SUFFIX_VERBS].map((verb) =>
      buildParadigm(verb, verb.slice(0, -3), 'е', /[иуюя]нути$/.test(verb) ? 'ь' : 'и')
    ),
  ]
}

/** Lists the paradigms that replace those of `listParadigms` after a prefix. */
export function listPrefixedParadigms(): Paradigm[] {
  return [...PREFIXED_BARE_IMPERATIVE_VERBS].map(conjugateBareImperativeVerb)
}

/** Conjugates a verb in -увати or -ювати from `stem`, which ends in its у or ю. */
export function conjugateSuffixedVerb(stem: string): Paradigm {
  return buildParadigm(`${stem}вати`, stem, 'є', 'й')
}

/** Lists every recognized form of `paradigm`. */
export function listForms(paradigm: Paradigm): [word: string, form: VerbForm][] {
  const { infinitive, thirdSingular, imperative, pastMasculine, pastFeminine } = paradigm
  const pastStem = pastFeminine.slice(0, -1)
  const secondPlural = buildSecondPerson(thirdSingular, true)
  const forms: [string, VerbForm][] = [
    [infinitive, 'infinitive'],
    [thirdSingular, 'thirdSingular'],
    [buildThirdPlural(thirdSingular), 'thirdPlural'],
    [pastMasculine, 'pastMasculine'],
    [pastFeminine, 'pastFeminine'],
    [`${pastStem}о`, 'pastNeuter'],
    [`${pastStem}и`, 'pastPlural'],
    [buildFirstSingular(thirdSingular), 'firstPerson'],
    [secondPlural.replace(/с?те$/, 'мо'), 'firstPerson'],
    [buildSecondPerson(thirdSingular, false), 'secondPerson'],
    [secondPlural, 'secondPerson'],
  ]
  if (!imperative) return forms
  return [...forms, [imperative, 'imperative'], [buildPluralImperative(imperative), 'imperative']]
}

export function buildSecondPerson(thirdSingular: string, isPlural: boolean): string {
  if (thirdSingular.endsWith('сть')) return thirdSingular.slice(0, -2) + (isPlural ? 'те' : 'и')
  return thirdSingular.replace(/ть$/, '') + (isPlural ? 'те' : 'ш')
}

export function buildPluralImperative(imperative: string): string {
  return imperative.endsWith('и') ? `${imperative.slice(0, -1)}іть` : `${imperative}те`
}

function buildFirstSingular(thirdSingular: string): string {
  if (thirdSingular.endsWith('сть')) return `${thirdSingular.slice(0, -3)}м`
  if (!thirdSingular.endsWith('ть')) return thirdSingular.replace(/е$/, 'у').replace(/є$/, 'ю')
  const stem = thirdSingular.slice(0, -3)
  const alternation = FIRST_PERSON_ALTERNATIONS.find(([ending]) => ending.test(stem))
  return alternation ? stem.replace(...alternation) : `${stem}ю`
}

function buildThirdPlural(thirdSingular: string): string {
  if (thirdSingular.endsWith('сть')) {
    return thirdSingular.replace('дасть', 'дадуть').replace(/сть$/, 'дять')
  }
  if (!thirdSingular.endsWith('ть')) return `${buildFirstSingular(thirdSingular)}ть`
  const stem = thirdSingular.slice(0, -3)
  return /[жчшщ]$/.test(stem) ? `${stem}ать` : `${stem.replace(/[бпвмф]$/, '$&л')}ять`
}

function conjugateBareImperativeVerb(infinitive: string): Paradigm {
  const stem = infinitive.slice(0, -3)
  return buildParadigm(infinitive, stem, 'ить', /[дтзслн]$/.test(stem) ? 'ь' : '')
}

function parseIrregularVerb(entry: string): Paradigm {
  const [infinitive = '', thirdSingular = '', imperative = '', ...past] = entry.trim().split(' ')
  const regular = buildParadigm(infinitive, '', thirdSingular, imperative)
  const [pastMasculine = regular.pastMasculine, pastFeminine = regular.pastFeminine] = past
  return {
    ...regular,
    imperative: imperative === '-' ? null : imperative,
    pastMasculine,
    pastFeminine,
  }
}

function buildParadigm(
  infinitive: string,
  stem: string,
  thirdEnding: string,
  imperativeEnding: string
): Paradigm {
  const pastStem = infinitive.slice(0, -2)
  return {
    infinitive,
    thirdSingular: stem + thirdEnding,
    imperative: stem + imperativeEnding,
    pastMasculine: `${pastStem}в`,
    pastFeminine: `${pastStem}ла`,
  }
}
