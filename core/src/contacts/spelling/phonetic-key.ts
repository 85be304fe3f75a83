import { memoizeKey } from './memoize-key.ts'
import { hasCyrillic } from './normalization.ts'
import { applyRewriteRules, type RewriteRule } from './rewrite-rules.ts'
import { romanizeWord } from './romanization.ts'

// Soundex and Metaphone drop vowels, so they equate John, Jane and Joan. These keys keep the first
// and the final vowel. Notation: A, I and O are the vowels of "Kate", "Mike" and "Joan", S is "sh"
// or "ch", and _ is an unstressed vowel.

const ENGLISH_CONSONANT_RULES: RewriteRule[] = [
  [/^sean/, 'shawn'],
  [/^geof/, 'jef'],
  [/^stephen$/, 'steven'],
  [/^(z|chl)oe$/, '$1oey'],
  [/^mc/, 'mac'],
  [/^k(?=n)|^w(?=r)/, ''],
  [/ph/g, 'f'],
  [/x/g, 'ks'],
  [/cqu|que$/g, 'k'],
  [/qu/g, 'kw'],
  [/ch(?=[lr])|(?<=[aeiouy])ch(?=[ao]|$)/g, 'k'],
  [/[st]?ch|sh|(?<=[aeiouyr])[ct]i(?=a)/g, 'S'],
  [/c(?=[eiy])|z/g, 's'],
  [/[cq]/g, 'k'],
  [/dg(?=[eiy])|(?<!g)g(?=[eiy])/g, 'j'],
  [/eigh$/, 'ee'],
  [/g?h(?![aeiouy])|(?<=[aeiouygjkrtw])h/g, ''],
]

const ENGLISH_VOWEL_RULES: RewriteRule[] = [
  // A silent e lengthens the vowel of a one-syllable name.
  [/^([^aeiouy]*)a([^aeiouy])e(s?)$/, '$1A$2$3'],
  [/^([^aeiouy]*)[iy]([^aeiouy])e(s?)$/, '$1I$2$3'],
  [/^([^aeiouy]*)o([^aeiouy])e(s?)$/, '$1O$2$3'],
  [/^([^aeiouy]*)e([^aeiouy])e$/, '$1i$2'],
  [/([aeiouy][^aeiouy]+)e$/, '$1'],
  [/(?:ea|[iuy])r(?=[^aeiouyr]|r?$)/g, 'er'],
  [/e[ey]$|ie|ee|ea(?!$)|ei(?=[dlt])/g, 'i'],
  [/aye$|a[eiy]|e[iy]/g, 'A'],
  [/y/g, 'i'],
  [/oo|ou|e[uw]|ue$/g, 'u'],
  [/a[uw]/g, 'o'],
  [/oa(?!$)|o[ew]?$/g, 'O'],
  [/Ar|ar+(?=[aeiouAO])/g, 'er'],
  // Spelling does not show whether an open first syllable is long: Kaitlyn, Katelyn, Amy, Aimee.
  [/A(?=[^aeiouAIO]+[aeiouAO])/, 'a'],
]

const ROMANIZED_UKRAINIAN_RULES: RewriteRule[] = [
  [/d?zh/g, 'j'],
  [/shch|[cs]h/g, 'S'],
  [/kh/g, 'h'],
  [/ei/g, 'A'],
  [/ai/g, 'I'],
  [/ou|o$/g, 'O'],
  [/(?<=[^aeiou])iu/g, 'u'],
]

const REDUCTION_RULES: RewriteRule[] = [
  [/(\D)\1+/g, '$1'],
  [/(?<=[aeiouAIO][^aeiouAIO]{0,5})[aeiouAIO]{1,3}(?=[^aeiouAIO])/g, '_'],
  // An unstressed vowel is not pronounced before r or l and another vowel: Barbara, Barbra.
  [/(?<=[^aeiouAIOlr])_(?=[lr][aeiouAIO_])/g, ''],
]

const ENGLISH_RULES = [...ENGLISH_CONSONANT_RULES, ...ENGLISH_VOWEL_RULES, ...REDUCTION_RULES]
const UKRAINIAN_RULES = [...ROMANIZED_UKRAINIAN_RULES, ...REDUCTION_RULES]

const SKELETON_RULES: RewriteRule[] = [
  [/w/g, 'v'],
  [/z/g, 's'],
  [/h/g, 'g'],
  [/[aeiouAIO_]+/g, '_'],
  [/(?<!^)_(?!$)/g, ''],
]

/** Vowels that replace each other when a name changes language: Sam and Сем, Peter and Пітер. */
const CLOSE_VOWEL_PAIRS = ['ae', 'aA', 'eA', 'ei', 'iI', 'oO']

/** Returns one key for the spellings of a pronunciation, such as Jon and John. */
export const getPhoneticKey = memoizeKey((word) =>
  hasCyrillic(word)
    ? applyRewriteRules(romanizeWord(word), UKRAINIAN_RULES)
    : applyRewriteRules(word, ENGLISH_RULES)
)

/** Reduces `phoneticKey` to the consonants that both languages share and its outer vowels. */
export function getConsonantSkeleton(phoneticKey: string): string {
  return applyRewriteRules(phoneticKey, SKELETON_RULES)
}

/** True when the keys have equally many syllables and a similar first vowel. */
export function haveCloseVowels(firstKey: string, secondKey: string): boolean {
  if (countSyllables(firstKey) !== countSyllables(secondKey)) return false
  const first = getFirstVowel(firstKey)
  const second = getFirstVowel(secondKey)
  return (
    first === second ||
    CLOSE_VOWEL_PAIRS.includes(first + second) ||
    CLOSE_VOWEL_PAIRS.includes(second + first)
  )
}

function countSyllables(phoneticKey: string): number {
  return phoneticKey.match(/[aeiouAIO_]+/g)?.length ?? 0
}

function getFirstVowel(phoneticKey: string): string {
  return /[aeiouAIO]/.exec(phoneticKey)?.[0] ?? ''
}
