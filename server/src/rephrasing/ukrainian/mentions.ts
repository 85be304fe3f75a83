import type { Mention } from '../coreference.ts'
import { createWordSet, getKey, skipWhile, type BodyToken } from '../tokens.ts'
import { isReportingVerb } from './boundaries.ts'
import { readVerbForm } from './clauses.ts'
import {
  COORDINATORS,
  isClauseOpener,
  isInvariableWord,
  PREDICATIVES,
  SPEAKER_PRONOUNS,
} from './function-words.ts'
import { isJointSubject } from './noun-context.ts'
import { createNounMention } from './noun-mentions.ts'
import { describePronoun } from './pronouns.ts'
import { getVerbForm } from './verbs.ts'

// Beside these verbs a pronoun denotes a person, so an earlier inanimate noun is no antecedent.
const PERSONAL_OBJECT_VERB =
  /^(?:люб|коха|цілу|обійма|обніма|суму|скуч|пиша|віта|запрош|запрос|зустрін|підвез|набер|поговор|чекає$|(?:за|при)?(?:їд|йд)|ід[уе])/
const PERSONAL_SUBJECT_VERB =
  /^(?:хоч|хоті|забу[влд]|зна[єв]|знала|прос|обіця|каза|забра|забира|спуска|заход|приход|зайти|взят|подзвон|замовл|шука)/

const STATE_ADVERBS = createWordSet('погано зле краще гірше легше боляче холодно сумно важко')
const SPEAKER: Mention = { type: 'subject', referent: 'speaker' }

/** Lists the nouns, pronouns and clause starts of `tokens` in order. */
export function listMentions(tokens: readonly BodyToken[]): Mention[] {
  return tokens.flatMap((_token, index) => createMention(tokens, index) ?? [])
}

function createMention(tokens: readonly BodyToken[], index: number): Mention | null {
  const key = getKey(tokens, index)
  const pronoun = describePronoun(tokens, index)
  if (pronoun) {
    const verbPattern = pronoun.role === 'subject' ? PERSONAL_SUBJECT_VERB : PERSONAL_OBJECT_VERB
    const isPerson = [-2, -1, 1, 2].some((offset) =>
      verbPattern.test(getKey(tokens, index + offset))
    )
    return {
      type: 'pronoun',
      index,
      ...pronoun,
      antecedents: isPerson ? 'salient' : pronoun.antecedents,
      suggestsThirdParty: isObjectOfPastVerb(tokens, index),
      isInRunOnClause: isInRunOnClause(tokens, index),
    }
  }
  const noun = createNounMention(tokens, index)
  if (noun) return noun
  if (SPEAKER_PRONOUNS.has(key)) return SPEAKER
  if (getVerbForm(key) === 'firstPerson') {
    // In "ми з Олею заїдемо до неї" Оля remains the subject.
    return [-2, -1].some((offset) => isJointSubject(tokens, index + offset)) ? null : SPEAKER
  }
  if (readVerbForm(tokens, index) === 'imperative' && !isReportingVerb(key)) {
    return { type: 'subject', referent: 'recipient' }
  }
  return index > 0 && startsClause(tokens, index) ? { type: 'subject', referent: 'unknown' } : null
}

function isObjectOfPastVerb(tokens: readonly BodyToken[], index: number): boolean {
  return (
    /^(?:його|її)$/.test(getKey(tokens, index)) &&
    [-1, 1, 2].some((offset) => readVerbForm(tokens, index + offset)?.startsWith('past'))
  )
}

/** True when a predicate follows but no subject precedes: "Тарас у лікарні його забрала швидка". */
function isInRunOnClause(tokens: readonly BodyToken[], index: number): boolean {
  const predicateIndex = skipWhile(
    tokens,
    index + 1,
    (key) => isInvariableWord(key) && !isStateWord(key)
  )
  const form = readVerbForm(tokens, predicateIndex)
  const precedesPredicate =
    isStateWord(getKey(tokens, predicateIndex)) || (form !== null && form !== 'infinitive')
  const subjectIndex = index - (isInvariableWord(getKey(tokens, index - 1)) ? 2 : 1)
  return precedesPredicate && !createNounMention(tokens, subjectIndex)?.isSubject
}

function isStateWord(key: string): boolean {
  return PREDICATIVES.has(key) || STATE_ADVERBS.has(key)
}

function startsClause(tokens: readonly BodyToken[], index: number): boolean {
  const key = getKey(tokens, index)
  // A verb directly after a coordinator shares the previous subject: "зайшов і допоміг йому".
  if (COORDINATORS.has(key)) return key === 'чи' || getVerbForm(getKey(tokens, index + 1)) === null
  return (
    tokens[index]?.kind === 'punctuation' ||
    isClauseOpener(key) ||
    PREDICATIVES.has(key) ||
    isReportingVerb(key)
  )
}
