import type { GrammaticalCase } from './spelling/declension.ts'
import { listMarkedCases, type SpokenWord } from './spoken-word.ts'

/** Forms of the name types that have a masculine and a feminine: Богдан and Богдана. */
const PAIRED_NAME_FORM = /(?:(?:слав|мир|мил|люб|лад|[аеиіоя]н|[еєо]в|[дто]р|вл|ел)[ау]|і[яю])$/

/**
 * Returns the index of the first of `expectedCases` that is among `cases`, or
 * `expectedCases.length` when none is. Lower is better.
 */
export function getCaseRank(
  cases: readonly GrammaticalCase[],
  expectedCases: readonly GrammaticalCase[]
): number {
  const rank = expectedCases.findIndex((expectedCase) => cases.includes(expectedCase))
  return rank === -1 ? expectedCases.length : rank
}

/**
 * True when `word`, matched with `caseRank`, fits the verb better as a form of another name.
 * "Подзвони Олександру" names Олександр, even if only Олександра is saved.
 */
export function canBeAnotherName(
  word: SpokenWord,
  caseRank: number,
  expectedCases: readonly GrammaticalCase[]
): boolean {
  if (getCaseRank(listMarkedCases(word), expectedCases) >= caseRank) return false
  const isUngrammatical = caseRank === expectedCases.length
  return isUngrammatical || PAIRED_NAME_FORM.test(word.text)
}
