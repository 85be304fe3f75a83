import type { Gender } from '../coreference.ts'
import {
  createWordSet,
  getKey,
  isCapitalized,
  isSentenceStart,
  tokenizeBody,
  type BodyToken,
} from '../tokens.ts'
import type { Recipient, RephraseInput } from '../types.ts'
import { AUXILIARIES, DETERMINERS, hasVerbClitic, splitClitic } from './function-words.ts'
import { getCategories, hasTag, isCommonWord } from './lexicon.ts'

// The lexicon has no gender for kinship words, titles, or names that are also common words.
const MASCULINE_NOUNS = createWordSet(`
  dad daddy father papa grandpa granddad grandad grandfather brother bro son grandson
  uncle nephew husband hubby boyfriend stepdad stepfather father-in-law brother-in-law son-in-law
  man guy boy gentleman mr mister sir
`)
const FEMININE_NOUNS = createWordSet(`
  mom mommy mum mummy mother mama momma grandma granny gran nana grandmother sister sis daughter
  granddaughter aunt auntie aunty niece wife wifey girlfriend stepmom stepmother mother-in-law
  sister-in-law daughter-in-law woman lady girl waitress nanny mrs ms
`)
const MASCULINE_NAMES = createWordSet('bill bob chuck frank grant jack mark max nick ray rob will')
const FEMININE_NAMES = createWordSet('april dawn faith grace hope joy june rose sue victoria')
const UNISEX_NAMES = createWordSet('alex ali chris dana jess jo kim lee robin sam sasha terry')
const PLURAL_RECIPIENTS = createWordSet('parents grandparents folks kids neighbors neighbours and')
const OTHER_ANIMATE_NOUNS = createWordSet(`
  cousin kid roommate neighbour nurse coach client vet dentist babysitter buddy dog puppy cat kitten
`)
const LOCATIVE_PREPOSITIONS = createWordSet('at in on near via')

export function describeRecipient({ contactQuery }: RephraseInput): Recipient {
  const keys = tokenizeBody(contactQuery).map((token) => token.key)
  if (keys.some((key) => PLURAL_RECIPIENTS.has(key))) return { gender: 'plural', isPlural: true }
  // In "Anna's husband" the head follows the possessor. In "Anna James" the surname is ignored.
  const head = keys[keys.findLastIndex((key) => key.endsWith("'s")) + 1] ?? ''
  return { gender: getWordGender(head), isPlural: false }
}

export function getWordGender(key: string): Gender | null {
  if (UNISEX_NAMES.has(key)) return null
  const categories = getCategories(key)
  if (MASCULINE_NOUNS.has(key) || MASCULINE_NAMES.has(key)) return 'masculine'
  if (FEMININE_NOUNS.has(key) || FEMININE_NAMES.has(key)) return 'feminine'
  if (categories.includes('MaleName')) return 'masculine'
  return categories.includes('FemaleName') ? 'feminine' : null
}

/** True when the token at `index` is a name or a noun that "he" or "she" could refer to. */
export function isPersonWord(tokens: readonly BodyToken[], index: number): boolean {
  const token = tokens[index]
  if (token?.kind !== 'word' || token.key === 'i' || hasVerbClitic(token.key)) return false
  const key = splitClitic(token.key).host
  const categories = getCategories(key)
  if (MASCULINE_NOUNS.has(key) || FEMININE_NOUNS.has(key)) return true
  if (OTHER_ANIMATE_NOUNS.has(key)) return true
  if (categories.includes('Actor')) {
    const isNoun = !hasTag(key, 'VB') || DETERMINERS.has(getKey(tokens, index - 1))
    return isNoun && !categories.includes('Plural')
  }

  const hasNameCapital = isCapitalized(token) && !isSentenceStart(tokens, index)
  const nextKey = getKey(tokens, index + 1)
  const precedesVerb = AUXILIARIES.has(nextKey) || hasTag(nextKey, 'VBD', 'VBZ')
  if (getWordGender(key) || categories.some((tag) => tag.endsWith('Name') || tag === 'Person')) {
    if (!isCommonWord(key) || hasNameCapital) return true
    return precedesVerb && !hasTag(nextKey, 'VB')
      ? !hasModifier(tokens, index)
      : isCapitalized(token) && precedesVerb
  }
  // A word that no lexicon lists is taken for a name, unless its context suggests a thing or place.
  if (categories.length > 0 || isCommonWord(key) || AUXILIARIES.has(key)) return false
  const isCommonNoun = hasTag(`${key}s`, 'NNS', 'VBZ') || hasTag(key, 'NNS', 'RB')
  return (hasNameCapital || !isCommonNoun) && !hasModifier(tokens, index)
}

function hasModifier(tokens: readonly BodyToken[], index: number): boolean {
  const key = getKey(tokens, index - 1)
  return LOCATIVE_PREPOSITIONS.has(key) || (DETERMINERS.has(key) && key !== 'that')
}
