import { hasNameCapital, type BodyToken } from '../tokens.ts'
import { GUESSED_ENDINGS, selectDeclension, type Declension, type NounClass } from './declension.ts'
import { isFunctionWord, type Case } from './function-words.ts'
import {
  EPICENE_PEOPLE,
  FEMININE_PEOPLE,
  FEMININE_THINGS,
  INDECLINABLE_NOUNS,
  MASCULINE_PEOPLE,
  MASCULINE_THINGS,
  NEUTER_THINGS,
  PLURAL_NOUNS,
} from './noun-lexicon.ts'
import { getVerbForm } from './verbs.ts'

/** One way to read a noun or adjective form. */
export interface NounReading {
  nounClass: NounClass
  case: Case
  isAnimate: boolean
}

const MAX_ENDING_LENGTH = 3
const VELAR_ALTERNATIONS: Record<string, string> = { к: 'ц', г: 'з', х: 'с' }

const STEMS = new Map<string, { declension: Declension; isAnimate: boolean }[]>()
indexNouns([...MASCULINE_PEOPLE, ...EPICENE_PEOPLE], 'masculine', true)
indexNouns([...FEMININE_PEOPLE, ...EPICENE_PEOPLE], 'feminine', true)
indexNouns([...MASCULINE_THINGS], 'masculine', false)
indexNouns([...FEMININE_THINGS], 'feminine', false)
indexNouns([...NEUTER_THINGS], 'neuter', false)

/** Returns the readings of a listed noun, or none for any other word. */
export function lookUpNoun(key: string): NounReading[] {
  if (INDECLINABLE_NOUNS.has(key)) {
    return createReadings('neuter', ['nominative', 'accusative', 'genitive', 'locative'], false)
  }
  if (PLURAL_NOUNS.has(key)) return createReadings('plural', ['nominative', 'accusative'], false)
  const readings: NounReading[] = []
  for (
    let length = Math.max(2, key.length - MAX_ENDING_LENGTH);
    length <= key.length;
    length += 1
  ) {
    for (const { declension, isAnimate } of STEMS.get(key.slice(0, length)) ?? []) {
      for (const [ending, nounClass, ...cases] of declension) {
        if (ending.test(key.slice(length))) {
          readings.push(...createReadings(nounClass, cases, isAnimate))
        }
      }
    }
  }
  return readings
}

/**
 * Returns the readings of the token at `index` as a noun or an adjective. An unlisted word is read
 * by its ending, and as a name when it has a capital inside a sentence.
 */
export function readNominal(tokens: readonly BodyToken[], index: number): NounReading[] {
  const token = tokens[index]
  if (token?.kind !== 'word' || isFunctionWord(token.key)) return []
  const readings = lookUpNoun(token.key)
  if (readings.length > 0) return readings
  const isName = hasNameCapital(tokens, index)
  if (!isName && getVerbForm(token.key)) return []
  const [, nounClass, ...cases] = GUESSED_ENDINGS.find(([ending]) => ending.test(token.key)) ?? []
  return nounClass ? createReadings(nounClass, cases, isName) : []
}

function createReadings(nounClass: NounClass, cases: Case[], isAnimate: boolean): NounReading[] {
  return cases.map((nounCase) => ({ nounClass, case: nounCase, isAnimate }))
}

function indexNouns(entries: string[], nounClass: NounClass, isAnimate: boolean): void {
  for (const entry of entries) {
    const [lemma = '', obliqueStem] = entry.split('/')
    const stem = lemma.replace(/[аяоеьй]$/, '')
    const declension = selectDeclension(lemma, nounClass, isAnimate)
    // A velar alternates before -і: сумка, сумці.
    const alternatedStem = stem.replace(/[кгх]$/, (velar) => VELAR_ALTERNATIONS[velar] ?? velar)
    for (const key of new Set([
      stem,
      obliqueStem ?? (lemma.endsWith('а') ? alternatedStem : stem),
    ])) {
      STEMS.set(key, [...(STEMS.get(key) ?? []), { declension, isAnimate }])
    }
  }
}
