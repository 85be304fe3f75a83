import { memoizeKey } from './memoize-key.ts'
import { applyRewriteRules, type RewriteRule } from './rewrite-rules.ts'

// prettier-ignore
const LATIN_BY_CYRILLIC: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', є: 'ie', ж: 'zh', з: 'z', и: 'i', і: 'i', ї: 'i',
  й: 'i', к: 'k', л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f',
  х: 'kh', ц: 'ts', ч: 'ch', ш: 'sh', щ: 'shch', ь: '', ю: 'iu', я: 'ia', ъ: '', ы: 'i', э: 'e',
}

/** Removes the differences between the romanization systems that people use. */
const VARIANT_RULES: RewriteRule[] = [
  [/ah$/, 'a'],
  [/[jy]/g, 'i'],
  [/x/g, 'ks'],
  [/w/g, 'v'],
  [/ph/g, 'f'],
  [/th/g, 't'],
  [/tz/g, 'ts'],
  [/shch/g, 'sch'],
  [/kh|gh?|ch(?=r)/g, 'h'],
  [/c(?![hei])/g, 'k'],
  [/([a-z])\1+/g, '$1'],
  [/ie(?!$)/g, 'e'],
  [/(?:ei|ie)$/, 'i'],
]

export function romanizeWord(word: string): string {
  let romanized = ''
  for (const letter of word) romanized += LATIN_BY_CYRILLIC[letter] ?? letter
  return romanized
}

/** Returns one key for a name in either alphabet: Сергій, Сергей, Serhii and Sergey share it. */
export const getRomanizationKey = memoizeKey((word) =>
  applyRewriteRules(romanizeWord(word), VARIANT_RULES)
)
