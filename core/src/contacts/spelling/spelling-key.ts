import { applyRewriteRules, type RewriteRule } from './rewrite-rules.ts'
import { romanizeWord } from './romanization.ts'

const SPELLING_RULES: RewriteRule[] = [
  [/[iy]e$|(?<!o)e[ey]$|y/g, 'i'],
  [/x/g, 'ks'],
  [/^ch(?!r)/, 'sh'],
  [/c(?![eih])/g, 'k'],
  [/(.)\1/g, '$1'],
]

/** Returns one key for Cathy, Kathy and Kathie. Unlike a phonetic key, it keeps every vowel. */
export function getSpellingKey(word: string): string {
  return applyRewriteRules(romanizeWord(word), SPELLING_RULES)
}
