import type { Gender, NounMention } from '../coreference.ts'
import {
  createWordSet,
  getKey,
  hasNameCapital,
  isSentenceStart,
  skipWhile,
  type BodyToken,
} from '../tokens.ts'
import { getAdjectivePlural } from './adjectives.ts'
import { isInvariableWord, NOMINATIVE_PRONOUNS } from './function-words.ts'
import {
  canBeOblique,
  followsPreposition,
  isJointSubject,
  isModifier,
  isPredicateNoun,
  precedesSubjectPronoun,
} from './noun-context.ts'
import { PERSONAL_ADJECTIVE_STEMS } from './noun-lexicon.ts'
import { lookUpNoun, readNominal, type NounReading } from './nouns.ts'
import { getVerbForm } from './verbs.ts'

/** Words that look like nouns but that no pronoun refers to. */
const NON_REFERENTIAL_WORDS = createWordSet(`
  день тиждень місяць рік вечір ранок ніч годину годин хвилину хвилин гривень грн
  раз два один одну кілька пару правда уваги
  мій моя мою наш наша нашу свій своя свою цей ця цю той ту весь вся всю такий така таку кожен кожну
  молодець п'ять шість сім вісім дев'ять десять
  понеділок вівторок середу четвер п'ятницю суботу неділю
`)

const LOCATIVE_PREPOSITIONS = createWordSet('у в на до')
const CONSONANT_ENDING = /[б-джзй-нп-тф-щь]$/
const OBLIQUE_ENDING = /(?:[уюиії]|ом)$/
const ADJECTIVE_ENDING = /(?:[иі]й|ь?ого|ь?ому|[иі]м|ь?ої|ь?ою|[аяую])$/
/** Suffixes that mostly form nouns for people, with any singular ending. */
const AGENT_NOUN = /..(?:ник|ниц|щик|олог|[иі]стк?|[аеои]рк)(?:[аяуюиі]|ом|ові|[ое]ю)?$/
/** A masculine name of a profession also denotes a woman: "дзвонила лікар". */
const PROFESSION = /^(?:лікар|директор|менеджер|бухгалтер|тренер|терапевт|педіатр|нотаріус|.+олог)/

/** Returns the noun at `index` as a possible antecedent, or null when no pronoun would refer to it. */
export function createNounMention(tokens: readonly BodyToken[], index: number): NounMention | null {
  const key = getKey(tokens, index)
  if (NON_REFERENTIAL_WORDS.has(key) || getAdjectivePlural(key)) return null
  if (isPredicateNoun(tokens, index)) return null
  if (isPersonalAdjective(tokens, index)) return createAdjectiveMention(key)
  const isListed = lookUpNoun(key).length > 0
  if (!isListed && isName(tokens, index)) return createNameMention(tokens, index)
  if (
    !isListed &&
    isModifier(key) &&
    !(key.endsWith('ою') && precedesSubjectPronoun(tokens, index))
  )
    return null

  const readings = readNominal(tokens, index)
  if (readings.some((reading) => reading.isAnimate)) {
    return createPersonMention(tokens, index, readings)
  }
  if (readings.length === 0) return null
  if (!isListed && AGENT_NOUN.test(key)) {
    return { type: 'noun', gender: null, isSalient: true, isSubject: false }
  }
  if (followsPreposition(tokens, index) && !precedesSubjectPronoun(tokens, index)) return null
  return isListed
    ? createThingMention(tokens, index, readings)
    : createUnlistedMention(tokens, index)
}

function createPersonMention(
  tokens: readonly BodyToken[],
  index: number,
  readings: readonly NounReading[]
): NounMention {
  const singulars = readings.filter(({ nounClass }) => nounClass !== 'plural')
  const canBeWoman =
    PROFESSION.test(getKey(tokens, index)) &&
    ![-1, 1].some((offset) => getVerbForm(getKey(tokens, index + offset)) === 'pastMasculine')
  return {
    type: 'noun',
    gender: canBeWoman ? null : getGender(singulars),
    isSalient: true,
    isSubject:
      isJointSubject(tokens, index) ||
      (singulars.length > 0 ? singulars : readings).some(
        (reading) => reading.case === 'nominative'
      ),
  }
}

function createThingMention(
  tokens: readonly BodyToken[],
  index: number,
  readings: readonly NounReading[]
): NounMention {
  const key = getKey(tokens, index)
  const isPlural = /[иії]$/.test(key) && !canBeOblique(tokens, index)
  const singulars = readings.filter(
    ({ nounClass }) => nounClass === 'neuter' || (!isPlural && nounClass !== 'plural')
  )
  const gender = getGender(singulars)
  // Among things, only a feminine noun has a nominative that differs from its object cases.
  const isSubject = gender === 'feminine' && /[ая]$/.test(key)
  return { type: 'noun', gender, isSalient: false, isSubject }
}

function createUnlistedMention(tokens: readonly BodyToken[], index: number): NounMention | null {
  const key = getKey(tokens, index)
  // Such a word is more often an adverb than a neuter noun.
  if (/[ое]$/.test(key)) return null
  const singulars = readNominal(tokens, index).filter(({ nounClass }) => nounClass !== 'plural')
  const hasUnknownGender =
    /(?:ь|[ая]х|ей)$/.test(key) || (canBeOblique(tokens, index) && /[аяуюиії]$/.test(key))
  // An unknown noun that acts can be a person: "прораб приїде треба йому заплатити".
  const isAgent =
    singulars.some((reading) => reading.case === 'nominative') &&
    /^(?:thirdSingular|pastMasculine|pastFeminine)$/.test(
      getVerbForm(getKey(tokens, index + 1)) ?? ''
    ) &&
    isSentenceStart(tokens, index)
  return {
    type: 'noun',
    gender: hasUnknownGender ? null : getGender(singulars),
    isSalient: isAgent,
    isSubject: false,
  }
}

function createAdjectiveMention(key: string): NounMention {
  const gender = /(?:ий|ній|го|му|м)$/.test(key) ? 'masculine' : 'feminine'
  return { type: 'noun', gender, isSalient: true, isSubject: /(?:ий|[ая])$/.test(key) }
}

function createNameMention(tokens: readonly BodyToken[], index: number): NounMention | null {
  // An unlisted name after a locative preposition is usually a location: "у Львові", but "у Зоряни".
  const key = getKey(tokens, index)
  const preposition = getKey(tokens, index - 1)
  const isHost = /^[ув]$/.test(preposition) && /[аяи]$/.test(key)
  const isLocation = LOCATIVE_PREPOSITIONS.has(preposition) && !isHost
  if (isLocation && !precedesSubjectPronoun(tokens, index)) return null
  const precedesVerb =
    getVerbForm(getKey(tokens, skipWhile(tokens, index + 1, isInvariableWord))) !== null
  return {
    type: 'noun',
    gender: CONSONANT_ENDING.test(key) ? 'masculine' : null,
    isSalient: true,
    isSubject:
      isJointSubject(tokens, index) ||
      (precedesVerb && !followsPreposition(tokens, index) && !OBLIQUE_ENDING.test(key)),
  }
}

/** A neuter noun counts as masculine, because the two share "його", "йому" and "ним". */
function getGender(singulars: readonly NounReading[]): Gender | null {
  if (singulars.length === 0) return 'plural'
  const feminineCount = singulars.filter(({ nounClass }) => nounClass === 'feminine').length
  if (feminineCount === 0) return 'masculine'
  return feminineCount === singulars.length ? 'feminine' : null
}

function isPersonalAdjective(tokens: readonly BodyToken[], index: number): boolean {
  const key = getKey(tokens, index)
  if (!PERSONAL_ADJECTIVE_STEMS.has(key.replace(ADJECTIVE_ENDING, ''))) return false
  const nextKey = getKey(tokens, index + 1)
  // "вона мала рацію" has the verb, and "вона класна" has a predicate.
  const isPredicate =
    /(?:ий|а)$/.test(key) &&
    ([-2, -1].some((offset) => NOMINATIVE_PRONOUNS.has(getKey(tokens, index + offset))) ||
      getVerbForm(nextKey) === 'infinitive')
  return !isPredicate && !lookUpNoun(nextKey).some((reading) => reading.isAnimate)
}

/** A capital at the start of the body also marks a name, since the command's words precede it. */
function isName(tokens: readonly BodyToken[], index: number): boolean {
  const [first] = tokens
  if (index > 0 || !first) return hasNameCapital(tokens, index)
  return first.isCapitalized && readNominal(tokens, index).length > 0
}
