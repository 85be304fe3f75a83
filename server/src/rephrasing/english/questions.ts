import {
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
import { AUXILIARIES, PREPOSITIONS, splitClitic, WH_WORDS } from './function-words.ts'
import { getBaseForm, hasTag } from './lexicon.ts'

/** Converts an embedded question to a direct one. A direct question is returned unchanged. */
export function convertQuestion(tokens: BodyToken[]): BodyToken[] {
  const opener = getKey(tokens, 0)
  if (opener === 'if' || opener === 'whether') return convertPolarQuestion(tokens)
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
  const markerIndex = skipWhile(tokens, whIndex + 1, (key) => /^(?:time|much|many|one)$/.test(key))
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
  const auxiliary = chooseDoForm(clause, verbIndex)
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

function chooseDoForm(clause: readonly BodyToken[], verbIndex: number): 'do' | 'does' | 'did' {
  const verb = getKey(clause, verbIndex)
  if (getBaseForm(verb) !== verb) return verb.endsWith('s') ? 'does' : 'did'
  // The past of "put", "set" and "read" is spelled like the base form.
  return /^(?:put|set|reset|read|cut|let|hit|hurt|quit|shut|split|beat)$/.test(verb) ||
    (verb === 'cost' && getKey(clause, 0) === 'it')
    ? 'did'
    : 'do'
}

/** True for a conditional clause with its own direct question: "if it rains, will you come". */
function hasDirectQuestion(tokens: readonly BodyToken[]): boolean {
  const verbIndex = findFiniteVerb(tokens, 1) ?? 0
  return tokens.some(
    ({ key }, index) =>
      index > verbIndex + (splitClitic(getKey(tokens, verbIndex)).clitic ? 1 : 0) &&
      AUXILIARIES.has(key) &&
      !/^(?:and|or|but|so|to)$/.test(getKey(tokens, index - 1)) &&
      !tokens.slice(verbIndex, index).some((token) => token.key === 'and') &&
      /^(?:you|he|she|we|i)$/.test(getKey(tokens, index + 1))
  )
}
