import { createWordSet, getKey, skipWhile, type BodyToken } from '../tokens.ts'
import {
  AUXILIARIES,
  DETERMINERS,
  isMedialAdverb,
  isSubjectPronoun,
  OBJECT_PRONOUNS,
  splitClitic,
  TIME_WORDS,
} from './function-words.ts'
import { getBaseForm, getPrimaryTag, hasTag } from './lexicon.ts'

const CLITIC_EXPANSIONS = new Map([
  ["'m", 'am'],
  ["'re", 'are'],
  ["'ve", 'have'],
  ["'ll", 'will'],
])
/** Participles that are perfect, not passive, after "'s" even with no object. */
const PERFECT_PARTICIPLES = createWordSet(`
  been got gotten had come become arrived landed left eaten slept heard decided forgotten spoken
  talked thought tried happened started returned won called
`)
const TIME_DETERMINERS = createWordSet('this these every all')

/** Returns the full auxiliary for the clitic of the token at `index`: "he's seen it" gives "has". */
export function expandClitic(tokens: readonly BodyToken[], index: number): string {
  const { clitic } = splitClitic(getKey(tokens, index))
  const verbIndex = skipWhile(tokens, index + 1, isMedialAdverb)
  const verb = getKey(tokens, verbIndex)
  if (clitic === "'s") return isPerfectParticiple(tokens, verbIndex) ? 'has' : 'is'
  if (clitic === "'d") {
    return verb === 'better' || (hasTag(verb, 'VBN') && !hasTag(verb, 'VB')) ? 'had' : 'would'
  }
  return CLITIC_EXPANSIONS.get(clitic) ?? ''
}

/** True for an auxiliary. "Has" in "has a car" and "did" in "did the dishes" are main verbs. */
export function isAuxiliary(tokens: readonly BodyToken[], index: number): boolean {
  const key = getKey(tokens, index)
  if (!AUXILIARIES.has(key)) return false
  if (getKey(tokens, index + 1) === 'not') return true
  const complement = getKey(tokens, skipWhile(tokens, index + 1, isMedialAdverb))
  if (getBaseForm(key) === 'have') return hasTag(complement, 'VBN')
  return getBaseForm(key) !== 'do' || /^VBP?$/.test(getPrimaryTag(complement))
}

function isPerfectParticiple(tokens: readonly BodyToken[], index: number): boolean {
  const key = getKey(tokens, index)
  if (PERFECT_PARTICIPLES.has(key)) return true
  const object = tokens[index + 1]
  if (!object || !hasTag(key, 'VBN')) return false
  if (TIME_WORDS.has(object.key) || TIME_DETERMINERS.has(object.key)) return false
  return (
    DETERMINERS.has(object.key) ||
    OBJECT_PRONOUNS.has(object.key) ||
    (object.isCapitalized && !isSubjectPronoun(object.key)) ||
    (!hasTag(key, 'JJ') && getPrimaryTag(object.key).startsWith('NN'))
  )
}
