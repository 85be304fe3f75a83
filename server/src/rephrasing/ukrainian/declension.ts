import type { Case } from './function-words.ts'

export type NounClass = 'masculine' | 'feminine' | 'neuter' | 'plural'

export type Declension = [ending: RegExp, nounClass: NounClass, ...cases: Case[]][]

const PLURAL_ENDINGS: Declension = [
  [/^[иії]$/, 'plural', 'nominative', 'accusative'],
  [/^(?:[ії]в|ей)$/, 'plural', 'genitive'],
  [/^[ая]м$/, 'plural', 'dative'],
  [/^[ая]х$/, 'plural', 'locative'],
  [/^[аяь]ми$/, 'plural', 'instrumental'],
]
const A_STEM_ENDINGS: Declension = [
  [/^[ая]$/, 'feminine', 'nominative'],
  [/^[ую]$/, 'feminine', 'accusative'],
  [/^[иії]$/, 'feminine', 'genitive'],
  [/^[ії]$/, 'feminine', 'dative', 'locative'],
  [/^[оеє]ю$/, 'feminine', 'instrumental'],
]
const MASCULINE_ENDINGS: Declension = [
  [/^[ьйо]?$/, 'masculine', 'nominative', 'accusative'],
  [/^[аяую]$/, 'masculine', 'genitive'],
  [/^(?:[ую]|[оеє]ві)$/, 'masculine', 'dative', 'locative'],
  [/^[ії]$/, 'masculine', 'locative'],
  [/^[оеє]м$/, 'masculine', 'instrumental'],
]
const MASCULINE_ANIMATE_ENDINGS: Declension = [
  [/^[ьйо]?$/, 'masculine', 'nominative'],
  [/^[ая]$/, 'masculine', 'accusative', 'genitive'],
  [/^(?:[ую]|[оеє]ві)$/, 'masculine', 'dative'],
  [/^[оеє]м$/, 'masculine', 'instrumental'],
]
const FEMININE_CONSONANT_ENDINGS: Declension = [
  [/^ь?$/, 'feminine', 'nominative', 'accusative'],
  [/^і$/, 'feminine', 'genitive', 'dative', 'locative'],
]
const NEUTER_ENDINGS: Declension = [
  [/^[оея]$/, 'neuter', 'nominative', 'accusative'],
  [/^[ая]$/, 'neuter', 'genitive'],
  [/^а$/, 'plural', 'nominative', 'accusative'],
  [/^[іїую]$/, 'neuter', 'locative'],
  [/^[оея]м$/, 'neuter', 'instrumental'],
]
/** Endings of unlisted nouns and of adjectives. Only the first row that matches applies. */
export const GUESSED_ENDINGS: Declension = [
  [/ий$/, 'masculine', 'nominative', 'accusative'],
  [/ого$/, 'masculine', 'genitive'],
  [/ому$/, 'masculine', 'dative', 'locative'],
  [/ої$/, 'feminine', 'genitive'],
  [/(?:[аяьиі]ми)$/, 'plural', 'instrumental'],
  [/(?:[аяиі]х|[ії]в|ей)$/, 'plural', 'genitive', 'locative'],
  [/[оеєи]м$/, 'masculine', 'instrumental'],
  [/[оеє]ю$/, 'feminine', 'instrumental'],
  [/(?:нн|тт|лл|сс|чч)я$|[ое]$/, 'neuter', 'nominative', 'accusative', 'genitive'],
  [/ість$/, 'feminine', 'nominative', 'accusative'],
  [/[ая]$/, 'feminine', 'nominative'],
  [/[ую]$/, 'feminine', 'accusative'],
  [/[иії]$/, 'plural', 'nominative', 'accusative'],
  [/[б-щьa-z]$/, 'masculine', 'nominative', 'accusative'],
]

/** Returns the endings that the stem of `lemma` takes. */
export function selectDeclension(
  lemma: string,
  nounClass: NounClass,
  isAnimate: boolean
): Declension {
  let singular = isAnimate ? MASCULINE_ANIMATE_ENDINGS : MASCULINE_ENDINGS
  if (nounClass === 'neuter') singular = NEUTER_ENDINGS
  else if (/[ая]$/.test(lemma))
    singular = A_STEM_ENDINGS.map(([ending, , ...cases]) => [ending, nounClass, ...cases])
  else if (nounClass === 'feminine') singular = FEMININE_CONSONANT_ENDINGS
  return [...singular, ...PLURAL_ENDINGS]
}
