import {
  createWordSet,
  getKey,
  isSentenceTerminator,
  replaceWord,
  skipWhile,
  tokenizeBody,
  type BodyToken,
} from '../tokens.ts'
import { findCoordinatedVerbs } from './agreement.ts'
import { expandClitic, isAuxiliary } from './auxiliaries.ts'
import { findFiniteVerb, findSubjectAfterWhPhrase } from './clause-structure.ts'
import {
  AUXILIARIES,
  COORDINATORS,
  isSubjectPronoun,
  POLAR_MARKERS,
  PREPOSITIONS,
  splitClitic,
  WH_WORDS,
} from './function-words.ts'
import { getBaseForm, hasTag } from './lexicon.ts'

/** Verbs whose past is spelled like the base form. */
const UNMARKED_PAST_VERBS = createWordSet(
  'put set reset read cut let hit hurt quit shut split beat'
)
/** Words between a wh-word and its infinitive: "what time to come". */
const WH_COMPLEMENTS = createWordSet('time much many one')

/** Converts an embedded question to a direct one. A direct question is returned unchanged. */
export function convertQuestion(tokens: BodyToken[]): BodyToken[] {
  const opener = getKey(tokens, 0)
  if (POLAR_MARKERS.has(opener)) return convertPolarQuestion(tokens)
  const whIndex = PREPOSITIONS.has(opener) ? 1 : 0
  if (WH_WORDS.has(getKey(tokens, whIndex))) return convertWhQuestion(tokens, whIndex)
  return tokens
}

function convertPolarQuestion(tokens: BodyToken[]): BodyToken[] {
  if (hasDirectQuestion(tokens)) return tokens
  if (getKey(tokens, 1) !== 'or' || getKey(tokens, 2) !== 'not') {
    return invertClause(tokens.slice(1)) ?? tokens
  }
  const end = tokens.findLastIndex((token) => !isSentenceTerminator(token.key)) + 1
  return (
    invertClause([...tokens.slice(3, end), ...tokens.slice(1, 3), ...tokens.slice(end)]) ?? tokens
  )
}

function convertWhQuestion(tokens: BodyToken[], whIndex: number): BodyToken[] {
  if (getKey(tokens, whIndex) === 'when' && hasDirectQuestion(tokens)) return tokens
  const markerIndex = skipWhile(tokens, whIndex + 1, (key) => WH_COMPLEMENTS.has(key))
  if (getKey(tokens, markerIndex) === 'to' && hasTag(getKey(tokens, markerIndex + 1), 'VB')) {
    return tokens.toSpliced(markerIndex, 1, ...tokenizeBody('should I'))
  }
  const subjectIndex = findSubjectAfterWhPhrase(tokens, whIndex)
  if (subjectIndex === null) return tokens
  const clause = invertClause(tokens.slice(subjectIndex))
  return clause ? [...tokens.slice(0, subjectIndex), ...clause] : tokens
}

/** Moves the auxiliary before the subject, or adds "do". Returns null when `clause` has no verb. */
function invertClause(clause: BodyToken[]): BodyToken[] | null {
  const verbIndex = findFiniteVerb(clause, 0)
  const verb = verbIndex === null ? undefined : clause[verbIndex]
  if (verbIndex === null || !verb) return null

  const { host, clitic } = splitClitic(verb.key)
  if (clitic) {
    const subject = { ...verb, key: host, text: verb.text.slice(0, -clitic.length) }
    return [...tokenizeBody(expandClitic(clause, verbIndex)), ...clause.with(verbIndex, subject)]
  }
  if (isAuxiliary(clause, verbIndex)) {
    const auxiliary = verb.key === 'cannot' ? replaceWord(verb, "can't") : verb
    return [auxiliary, ...clause.toSpliced(verbIndex, 1)]
  }
  return addDoSupport(clause, verbIndex)
}

function addDoSupport(clause: BodyToken[], verbIndex: number): BodyToken[] {
  const auxiliary = chooseDoForm(getKey(clause, verbIndex), getKey(clause, 0))
  const tag = auxiliary === 'did' ? 'VBD' : 'VBZ'
  const verbIndexes = [
    verbIndex,
    ...findCoordinatedVerbs(clause, verbIndex, tag).filter((index) => !isAuxiliary(clause, index)),
  ]
  return [
    ...tokenizeBody(auxiliary),
    ...clause.map((token, index) =>
      verbIndexes.includes(index) ? replaceWord(token, getBaseForm(token.key)) : token
    ),
  ]
}

function chooseDoForm(verb: string, subject: string): 'do' | 'does' | 'did' {
  if (getBaseForm(verb) !== verb) return verb.endsWith('s') ? 'does' : 'did'
  return UNMARKED_PAST_VERBS.has(verb) || (verb === 'cost' && subject === 'it') ? 'did' : 'do'
}

/** True for a conditional clause with its own direct question: "if it rains, will you come". */
function hasDirectQuestion(tokens: readonly BodyToken[]): boolean {
  const verbIndex = findFiniteVerb(tokens, 1) ?? 0
  const auxiliaryIndex = skipWhile(
    tokens,
    verbIndex + 1,
    (key) => !AUXILIARIES.has(key) && !COORDINATORS.has(key) && key !== 'to'
  )
  const subject = getKey(tokens, auxiliaryIndex + 1)
  return (
    AUXILIARIES.has(getKey(tokens, auxiliaryIndex)) && isSubjectPronoun(subject) && subject !== 'it'
  )
}
