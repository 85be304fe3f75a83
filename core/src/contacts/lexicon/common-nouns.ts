import { isTitle } from './kinship.ts'
import { isTradeWord } from './trades.ts'

/** True for a normalized word that describes a contact rather than names it: "uncle", "plumber". */
export function isCommonNoun(word: string): boolean {
  return isTitle(word) || isTradeWord(word)
}
