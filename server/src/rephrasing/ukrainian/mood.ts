import type { Mood } from '../segments.ts'
import { createWordSet, getKey, MAX_SCAN_LENGTH, skipWhile, type BodyToken } from '../tokens.ts'
import type { ReportingFrame } from '../types.ts'
import { getAdjectivePlural } from './adjectives.ts'
import { hasPreverbalSubject, readVerbForm, splitClauses, type Clause } from './clauses.ts'
import {
  isInvariableWord,
  isPreposition,
  JUSSIVE_MARKERS,
  PREDICATIVES,
  PURPOSE_MARKERS,
  QUESTION_WORDS,
} from './function-words.ts'

/** Directly after an infinitive, one of these makes it the subject of a statement: "їхати далеко". */
const EVALUATIVE_ADVERBS = createWordSet('пізно рано далеко довго важко ніде ніколи нікуди вже ще')

/** Classifies the speech act that starts at `index`. */
export function classifyMood(
  tokens: readonly BodyToken[],
  index: number,
  frame: ReportingFrame
): Mood {
  const key = getKey(tokens, index)
  const questionKey = isPreposition(key) ? getKey(tokens, index + 1) : key
  if (key === 'чи' || (frame.verbClass === 'ask' && QUESTION_WORDS.has(questionKey))) {
    return 'question'
  }
  return isRequest(tokens.slice(index, index + MAX_SCAN_LENGTH), frame) ? 'request' : 'statement'
}

/** In "перевірити чи зачинені двері" the question is the verb's object. */
export function takesQuestion(verb: string): boolean {
  return /^(?:перевір|подив|глян|дізна|спита|запита|уточн|сказа|написа|повідом)/.test(verb)
}

function isRequest(tokens: readonly BodyToken[], frame: ReportingFrame): boolean {
  const opener = getKey(tokens, 0)
  if (JUSSIVE_MARKERS.has(opener)) {
    return tokens.some((_token, index) => readVerbForm(tokens, index)?.startsWith('third'))
  }
  if (PURPOSE_MARKERS.has(opener)) {
    // With an infinitive, "щоб" starts a purpose clause: "щоб встигнути, треба виїхати".
    const forms = splitClauses(tokens).flatMap((clause) => clause.verb?.form ?? [])
    return forms[0] !== 'infinitive' && forms.some((form) => form.startsWith('past'))
  }
  return frame.introducer !== 'complementizer' && isInfinitiveRequest(tokens, frame)
}

function isInfinitiveRequest(tokens: readonly BodyToken[], frame: ReportingFrame): boolean {
  const [clause] = splitClauses(tokens)
  if (clause?.verb?.form !== 'infinitive' || clause.opener !== '') return false
  const verbIndex = clause.verb.index
  // After "напиши" a verbless statement is as likely: "на вечерю смажити нічого".
  const isInitial =
    verbIndex === skipWhile(tokens, 0, (key) => isInvariableWord(key) || key === ',')
  if (!isInitial && (frame.verbClass === 'send' || hasPreverbalPredicate(tokens, clause))) {
    return false
  }
  const isQuestion = ['чи', '?'].includes(getKey(tokens, clause.end))
  const isStatement =
    tokens.slice(0, clause.end).some(({ key }) => PREDICATIVES.has(key)) ||
    (frame.verbClass === 'send' && EVALUATIVE_ADVERBS.has(getKey(tokens, verbIndex + 1)))
  return !isStatement && !(isQuestion && !takesQuestion(getKey(tokens, verbIndex)))
}

/** True when the infinitive depends on an earlier word: "її черга мити посуд", "радий допомогти". */
function hasPreverbalPredicate(tokens: readonly BodyToken[], clause: Clause): boolean {
  return (
    hasPreverbalSubject(tokens, clause) ||
    tokens.slice(0, clause.verb?.index).some(({ key }) => getAdjectivePlural(key) !== null)
  )
}
