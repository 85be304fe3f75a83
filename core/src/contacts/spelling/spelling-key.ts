import { memoizeKey } from './memoize-key.ts'
import { applyRewriteRules, type RewriteRule } from './rewrite-rules.ts'
import { romanizeWord } from './romanization.ts'

const SPELLING_RULES: RewriteRule[] = [
  [/[iy]e$|(?<!o)e[ey]$|y/g, 'i'],
  [/x/g, 'ks'],
  [/ph/g, 'f'],
  [/ch(?=r)/g, 'k'],
  [/ah$/, 'a'],
  [/^ch(?!r)/, 'sh'],
  [/c(?![eih])/g, 'k'],
  [/(.)\1/g, '$1'],
]

/** Returns one key for Cathy, Kathy and Kathie. Unlike a phonetic key, it keeps every vowel. */
export const getSpellingKey = memoizeKey((word) =>
  applyRewriteRules(romanizeWord(word), SPELLING_RULES)
)
