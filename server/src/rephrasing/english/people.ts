import type { Gender, NounMention } from '../coreference.ts'
import {
  createWordSet,
  getKey,
  getPhrase,
  hasNameCapital,
  isSentenceStart,
  skipWhile,
  tokenizeBody,
  type BodyToken,
} from '../tokens.ts'
import type { Recipient, RephraseInput } from '../types.ts'
import {
  AUXILIARIES,
  DETERMINERS,
  hasVerbClitic,
  isMedialAdverb,
  splitClitic,
  TIME_WORDS,
} from './function-words.ts'
import { getCategories, hasTag, isAnimateNoun, isCommonWord } from './lexicon.ts'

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
const UNISEX_NAMES = createWordSet(`
  alex ali andy angel ashley cameron chris dana jackie jean jess jo kelly kim lee leslie riley robin
  ronnie sam sandy sasha terry tracy
`)
const PLURAL_RECIPIENTS = createWordSet('parents grandparents folks kids neighbors neighbours and')
const OTHER_ANIMATE_NOUNS = createWordSet(`
  cousin kid roommate neighbour nurse coach client vet dentist babysitter buddy dog puppy cat kitten
  ex bestie ceo gp tech uber lyft oldest eldest youngest horse pony bird bunny rabbit
`)
const HOLIDAYS = createWordSet('christmas thanksgiving easter halloween hanukkah eid diwali')
/** Heads of compounds such as "dentist appointment", which introduce no person. */
const COMPOUND_HEADS = createWordSet('appointment office visit food shower day note')
const IMPERSONAL_CATEGORIES = createWordSet('Month Organization Demonym Country Expression')
const COPULA_AND_DETERMINER =
  /\b(?:s?he's|i'm|(?:s?he|i) (?:is|am|was)) (?:such |not )?(?:an?|the|my)(?: \w+)?$/
const MAX_COPULA_DISTANCE = 5
const LOCATIVE_PREPOSITIONS = createWordSet('at in on near via')

export function describeRecipient({ contactQuery }: RephraseInput): Recipient {
  const keys = tokenizeBody(contactQuery).map((token) => token.key)
  if (keys.some((key) => PLURAL_RECIPIENTS.has(key))) return { gender: 'plural', isPlural: true }
  // In "Anna's husband" the head follows the possessor. In "Anna James" the surname is ignored.
  const head = keys[keys.findLastIndex((key) => key.endsWith("'s")) + 1] ?? ''
  return { gender: getWordGender(head), isPlural: false }
}

/** Returns the person whose name or noun starts at `index`. "Aunt Linda" is one mention. */
export function createPersonMention(
  tokens: readonly BodyToken[],
  index: number
): NounMention | null {
  if (!isPersonWord(tokens, index) || continuesName(tokens, index)) return null
  const end = skipWhile(tokens, index + 1, (_key, wordIndex) => continuesName(tokens, wordIndex))
  // "at the dentist" names a place.
  const isPlace = getPhrase(tokens, index - 2).startsWith('at the ')
  if (isPlace || isPredicateNoun(tokens, index) || COMPOUND_HEADS.has(getKey(tokens, end)))
    return null

  const isJointSubject =
    getPhrase(tokens, end).startsWith('and i ') && isSentenceStart(tokens, index)
  const keys = tokens.slice(index, end).map(({ key }) => splitClitic(key).host)
  const gender = keys.map(getWordGender).find((value) => value !== null) ?? null
  return {
    type: 'noun',
    gender,
    isSalient: gender !== null || !keys.every((key) => isRoleNoun(key) || isAnimateNoun(key)),
    isSubject:
      isJointSubject || isSingularVerb(getKey(tokens, skipWhile(tokens, end, isMedialAdverb))),
  }
}

/** True when the token at `index` is a name or a noun that "he" or "she" could refer to. */
export function isPersonWord(tokens: readonly BodyToken[], index: number): boolean {
  const token = tokens[index]
  if (
    token?.kind !== 'word' ||
    token.key === 'i' ||
    hasVerbClitic(token.key) ||
    HOLIDAYS.has(token.key)
  )
    return false
  const key = splitClitic(token.key).host
  if (MASCULINE_NOUNS.has(key) || FEMININE_NOUNS.has(key)) return true
  if (isCommonWordUsedAsName(tokens, index)) return true
  const previousKey = getKey(tokens, index - 1)
  if (isRoleNoun(key)) return !hasTag(key, 'VB') || DETERMINERS.has(previousKey)
  if (key === 'one') return previousKey === 'little'
  if (hasDeterminer(tokens, index) && isAnimateNoun(key)) return true

  const hasCapital = hasNameCapital(tokens, index)
  if (isListedName(key)) {
    // "mark" and "bill" are names in lower case only where they are the subject.
    const isSubject =
      isSingularVerb(getKey(tokens, index + 1)) && !hasTag(getKey(tokens, index + 1), 'VBP')
    return !isCommonWord(key) || hasCapital || (isSubject && !hasModifier(tokens, index))
  }
  // A word that no lexicon lists is taken for a name, unless its context suggests a thing or place.
  const isListed = getCategories(key).length > 0 || isCommonWord(key) || AUXILIARIES.has(key)
  const isRareNoun = hasTag(`${key}s`, 'NNS', 'VBZ') || hasTag(key, 'NNS', 'RB')
  return !isListed && (hasCapital || !isRareNoun) && !hasModifier(tokens, index)
}

/** Only the capital shows that Pepper or Summer is a name. "To Target" and "New Year" are not. */
function isCommonWordUsedAsName(tokens: readonly BodyToken[], index: number): boolean {
  if (!tokens[index]?.isCapitalized) return false
  const key = getKey(tokens, index)
  const isImpersonal =
    TIME_WORDS.has(key) || getCategories(key).some((tag) => IMPERSONAL_CATEGORIES.has(tag))
  const isCity = getCategories(key).includes('City') && getKey(tokens, index - 1) !== 'with'
  const isInTitle = [tokens[index - 1], tokens[index + 1]].some(
    (token) => token?.isCapitalized && splitClitic(token.key).host !== 'i'
  )
  if (isImpersonal || isCity || isInTitle || !hasTag(key, 'NN', 'JJ')) return false
  // The command's words precede the body, so its first word has no capital by default.
  if (index === 0) return isSingularVerb(getKey(tokens, 1))
  return (
    hasNameCapital(tokens, index) &&
    !hasModifier(tokens, index) &&
    getKey(tokens, index - 1) !== 'to'
  )
}

/** True for the noun in "she's the best mom", which describes the subject and introduces nobody. */
function isPredicateNoun(tokens: readonly BodyToken[], index: number): boolean {
  const precedingKeys = tokens
    .slice(Math.max(0, index - MAX_COPULA_DISTANCE), index)
    .map(({ key }) => key)
  return COPULA_AND_DETERMINER.test(precedingKeys.join(' '))
}

function hasDeterminer(tokens: readonly BodyToken[], index: number): boolean {
  const previousKey = getKey(tokens, index - 1)
  return (
    DETERMINERS.has(previousKey) ||
    (DETERMINERS.has(getKey(tokens, index - 2)) && hasTag(previousKey, 'JJ'))
  )
}

function getWordGender(key: string): Gender | null {
  if (UNISEX_NAMES.has(key)) return null
  if (MASCULINE_NOUNS.has(key) || MASCULINE_NAMES.has(key)) return 'masculine'
  if (FEMININE_NOUNS.has(key) || FEMININE_NAMES.has(key)) return 'feminine'
  const categories = getCategories(key)
  if (categories.includes('MaleName')) return 'masculine'
  return categories.includes('FemaleName') ? 'feminine' : null
}

function isListedName(key: string): boolean {
  return (
    getWordGender(key) !== null ||
    getCategories(key).some((tag) => tag.endsWith('Name') || tag === 'Person')
  )
}

function isRoleNoun(key: string): boolean {
  const categories = getCategories(key)
  return (
    OTHER_ANIMATE_NOUNS.has(key) || (categories.includes('Actor') && !categories.includes('Plural'))
  )
}

function continuesName(tokens: readonly BodyToken[], index: number): boolean {
  return (
    isPersonWord(tokens, index) &&
    isPersonWord(tokens, index - 1) &&
    !getKey(tokens, index - 1).endsWith("'s")
  )
}

function isSingularVerb(key: string): boolean {
  return AUXILIARIES.has(key) || hasTag(key, 'VBD', 'VBZ')
}

function hasModifier(tokens: readonly BodyToken[], index: number): boolean {
  const key = getKey(tokens, index - 1)
  return LOCATIVE_PREPOSITIONS.has(key) || (DETERMINERS.has(key) && key !== 'that')
}
