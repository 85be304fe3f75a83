import { createWordSet, getKey, skipWhile, type BodyToken } from '../tokens.ts'
import {
  AUXILIARIES,
  COORDINATORS,
  DETERMINERS,
  hasVerbClitic,
  isClauseOpener,
  isSubjectPronoun,
  OBJECT_PRONOUNS,
  PREPOSITIONS,
  TIME_WORDS,
} from './function-words.ts'
import { getBaseForm, getPrimaryTag, hasTag } from './lexicon.ts'
import { isPersonWord } from './people.ts'

/** Verbs whose first object is a person: "give her money", "wish her luck". */
const DITRANSITIVE_VERBS = createWordSet('give owe wish tell lend offer promise teach remind venmo')
/** Verbs that take a person only before a typical gift: "got her flowers", but "got her message". */
const BENEFACTIVE_VERBS = createWordSet('get buy bring make send order cook save leave bake')
const GIFT_NOUNS = createWordSet(`
  flowers roses tickets money cash dinner lunch breakfast coffee tea food soup pizza cookies
  chocolate chocolates candy presents gifts directions hugs kisses
`)
/** Verbs that take an object and a bare infinitive: "let her know". */
const CAUSATIVE_VERBS = createWordSet('let make help')
/** Verbs that take a clause but no personal object: "hope her back is better". */
const CLAUSAL_VERBS = createWordSet('hope hoping think guess')
const PERCEPTION_VERBS = createWordSet('see hear watch')
const TRANSPORT_VERBS = createWordSet('drive take walk bring get send want need welcome')
const ACTIVITY_GERUNDS = createWordSet('shopping dancing swimming fishing camping skiing bowling')
const DEICTIC_ADJECTIVES = createWordSet('next last first')
const TIME_NOUNS = createWordSet('week weekend month year night time thing summer winter')
const DURATION_NOUNS = createWordSet('times minutes hours days')
const EVENT_NOUNS = createWordSet('meeting appointment class lesson shift flight')
const ADVERBIAL_NOUNS = createWordSet(
  'lots loads tons anyway everyday downtown uptown waiting goodbye goodnight hello hi'
)

/** Tells possessive "her" ("her keys") from object "her" ("call her") at `index`. */
export function isPossessiveHer(tokens: readonly BodyToken[], index: number): boolean {
  const next = tokens[index + 1]
  if (!next || next.kind === 'punctuation') return false
  const previousKey = getKey(tokens, index - 1)
  if (!canGovernObject(tokens, index - 1)) return !COORDINATORS.has(next.key)

  const verb = getBaseForm(previousKey)
  const afterNextKey = getKey(tokens, index + 2)
  if (next.key === 'own' || (next.key.endsWith('day') && EVENT_NOUNS.has(afterNextKey))) return true
  if (next.key === 'home') return !TRANSPORT_VERBS.has(verb) || isNoun(afterNextKey)
  if (next.key === 'back') {
    return PREPOSITIONS.has(previousKey) || verb === 'hurt' || isNoun(afterNextKey)
  }
  if (verb === 'take' && ACTIVITY_GERUNDS.has(next.key)) return isNoun(afterNextKey)
  if (DEICTIC_ADJECTIVES.has(next.key) && TIME_NOUNS.has(afterNextKey)) return false
  if (CAUSATIVE_VERBS.has(verb) && hasTag(next.key, 'VB') && next.key !== 'bed') return false
  if (PERCEPTION_VERBS.has(verb) && getPrimaryTag(next.key) === 'VB') return false
  if (BENEFACTIVE_VERBS.has(verb) && GIFT_NOUNS.has(next.key)) return false
  if (DITRANSITIVE_VERBS.has(verb)) return hasSecondComplement(tokens, index, verb)
  if (next.kind !== 'word' || getPrimaryTag(next.key) === 'CD') {
    return PREPOSITIONS.has(previousKey) && !DURATION_NOUNS.has(afterNextKey)
  }
  return startsNounPhrase(tokens, index + 1)
}

/** True when the words from `index` are optional adjectives and a noun, with no determiner. */
export function startsNounPhrase(tokens: readonly BodyToken[], index: number): boolean {
  const headIndex = skipWhile(tokens, index, isNounModifier)
  if (isNoun(getKey(tokens, headIndex))) return true
  // "her meeting" and "her present" are nouns that the lexicon lists first as something else.
  const key = getKey(tokens, index)
  return !isFunctionWord(key) && hasTag(key, 'NN', 'NNS') && !hasTag(key, 'RB', 'RBR')
}

function canGovernObject(tokens: readonly BodyToken[], index: number): boolean {
  const key = getKey(tokens, index)
  if (tokens[index]?.kind !== 'word' || isClauseOpener(key) || hasVerbClitic(key)) return false
  if (CLAUSAL_VERBS.has(key)) return false
  return !AUXILIARIES.has(key) || getBaseForm(key) === 'have'
}

/** "give her sister a ride" and "give her keys to Tom" have a complement after the noun. */
function hasSecondComplement(tokens: readonly BodyToken[], index: number, verb: string): boolean {
  const noun = tokens[index + 1]
  if (!noun || !isNoun(noun.key) || noun.isCapitalized) return false
  const key = getKey(tokens, index + 2)
  // In "give her tickets to the game" the phrase with "to" names no receiver.
  if (GIFT_NOUNS.has(noun.key)) {
    return key === 'to' && [3, 4].some((offset) => isPersonWord(tokens, index + offset))
  }
  // In "tell her dinner is ready" the noun is the subject of a clause.
  if (verb === 'tell' || verb === 'remind') return !AUXILIARIES.has(key)
  return (
    DETERMINERS.has(key) ||
    key === 'back' ||
    (key === 'to' && !hasTag(getKey(tokens, index + 3), 'VB'))
  )
}

function isNounModifier(key: string): boolean {
  return !isFunctionWord(key) && /^(?:JJ|VB[DGN]|CD)/.test(getPrimaryTag(key))
}

function isNoun(key: string): boolean {
  return !isFunctionWord(key) && key !== 'right' && getPrimaryTag(key).startsWith('NN')
}

function isFunctionWord(key: string): boolean {
  return (
    [DETERMINERS, PREPOSITIONS, AUXILIARIES, OBJECT_PRONOUNS, TIME_WORDS, ADVERBIAL_NOUNS].some(
      (words) => words.has(key)
    ) ||
    isSubjectPronoun(key) ||
    hasVerbClitic(key)
  )
}
