import {
  createWordSet,
  getKey,
  replaceWord,
  skipWhile,
  tokenizeBody,
  type BodyToken,
} from '../tokens.ts'
import type { Recipient } from '../types.ts'
import { hasPersonalComplement } from './agreement.ts'
import { hasPreverbalSubject, readVerbForm, type Clause } from './clauses.ts'
import type { VerbForm } from './conjugation.ts'
import {
  COORDINATORS,
  isRequestMarker,
  JUSSIVE_MARKERS,
  NOMINATIVE_PRONOUNS,
  PURPOSE_MARKERS,
} from './function-words.ts'
import { takesQuestion } from './mood.ts'
import { addressesRecipient } from './pronouns.ts'
import { analyzeVerb, getImperative } from './verbs.ts'

/** Intransitive verbs: a noun beside one of them is its subject, as in "щоб звіт був готовий". */
const INTRANSITIVE_VERB = /^(?:бу[влд]|працю|сто[яї]|леж|прийш|прийд|приїх|приїд|пройш|пройд)/
/** With these verbs "хай" makes a wish. */
const WISH_VERBS = createWordSet('щастить пощастить живе береже')
/** After "хай", the omitted subject of these verbs is as likely a thing: "суп на плиті хай постоїть". */
const PROCESS_VERB =
  /^(?:по|до|ви|від|про|під|о|за|на|роз)?(?:стоїть|лежить|висить|сохне|кипить|горить|холоне|стигне|мокне|тане|працює|підходить|(?:вари|пече|гріє|заряди|заряджає|морози|морожує|вітри|вітрює|пере|лиши|лишає)ться)$/

/**
 * Returns the clauses of a request that become imperatives: the first, and those coordinated with
 * it. There are none when the first clause has a subject other than the recipient, or when the last
 * can also be a statement: "щоб відкрив двері забув ключі".
 */
export function findImperativeClauses(
  tokens: readonly BodyToken[],
  clauses: readonly Clause[],
  recipient: Recipient
): Clause[] {
  let forms = listRequestForms(getKey(tokens, 0), recipient)
  const imperativeClauses: Clause[] = []
  let isAmbiguous = false
  for (const clause of clauses) {
    const { start, opener, verb } = clause
    const hasRequestForm = verb !== null && forms.includes(verb.form)
    // A comma closes a subordinate clause, so the request resumes after it.
    if (getKey(tokens, start) === ',' && getKey(tokens, start + 1) === 'і') isAmbiguous = false
    const isSubordinate = opener !== '' && (start > 0 || !isRequestMarker(opener))
    if (isSubordinate || isEmbeddedQuestion(tokens, clause, imperativeClauses.at(-1))) {
      // In "яку взяв і не віддав" the last verb may belong to either clause.
      isAmbiguous ||= hasRequestForm && start > 0
    } else if (hasOtherSubject(tokens, clause)) {
      if (imperativeClauses.length === 0) break
      isAmbiguous = true
    } else if (hasRequestForm && !isAmbiguous) {
      imperativeClauses.push(clause)
      forms = [verb.form]
      // In "перестати пити і курити" the last infinitive may depend on the first.
      isAmbiguous = verb.form === 'infinitive' && countInfinitives(tokens, clause) > 1
    }
  }
  // A list of requests has a coordinator before its last item.
  const lastClause = imperativeClauses.slice(1).at(-1)
  return lastClause && !COORDINATORS.has(getFirstWord(tokens, lastClause)) ? [] : imperativeClauses
}

/**
 * Converts a request to the imperative: "щоб він купив молока" becomes "купи молока". Returns null
 * when `clauses` is empty or one of their verbs has no known imperative.
 */
export function convertRequest(
  tokens: readonly BodyToken[],
  clauses: readonly Clause[],
  isPlural: boolean
): BodyToken[] | null {
  if (clauses.length === 0) return null
  const converted: (BodyToken | null)[] = [...tokens]
  for (const { start, end, verb } of clauses) {
    for (const [offset, token] of tokens.slice(start, end).entries()) {
      if (token.isRecipient && NOMINATIVE_PRONOUNS.has(token.key)) converted[start + offset] = null
      if (verb?.index !== start + offset) continue
      const analysis = analyzeVerb(token.key)
      const imperative =
        analysis && getImperative(analysis, isPlural || verb.form.endsWith('Plural'))
      if (!imperative) return null
      converted[verb.index] = replaceWord(token, imperative)
    }
  }

  const request = converted.filter((token) => token !== null)
  return request.slice(skipWhile(request, 0, (key) => isRequestMarker(key) || key === ','))
}

/** Makes a sentence of a request that has no imperative. One with "хай" is a sentence already. */
export function addRequestFrame(tokens: BodyToken[]): BodyToken[] {
  const opener = getKey(tokens, 0)
  if (JUSSIVE_MARKERS.has(opener) || addressesRecipient(tokens)) return tokens
  return [...tokenizeBody(PURPOSE_MARKERS.has(opener) ? 'прошу,' : 'прошу'), ...tokens]
}

function listRequestForms(opener: string, { gender, isPlural }: Recipient): VerbForm[] {
  if (JUSSIVE_MARKERS.has(opener)) return [gender === 'plural' ? 'thirdPlural' : 'thirdSingular']
  if (!PURPOSE_MARKERS.has(opener)) return ['infinitive']
  const forms: VerbForm[] = isPlural ? ['pastPlural'] : []
  if (gender === null || gender === 'masculine') forms.push('pastMasculine')
  if (gender === null || gender === 'feminine') forms.push('pastFeminine')
  return forms
}

function isEmbeddedQuestion(
  tokens: readonly BodyToken[],
  clause: Clause,
  mainClause: Clause | undefined
): boolean {
  return (
    getFirstWord(tokens, clause) === 'чи' &&
    takesQuestion(getKey(tokens, mainClause?.verb?.index ?? -1))
  )
}

function getFirstWord(tokens: readonly BodyToken[], { start }: Clause): string {
  return getKey(tokens, getKey(tokens, start) === ',' ? start + 1 : start)
}

function hasOtherSubject(tokens: readonly BodyToken[], clause: Clause): boolean {
  const { subject, verb } = clause
  if (!verb || subject === 'other') return subject === 'other'
  const key = getKey(tokens, verb.index)
  if (WISH_VERBS.has(key)) return true
  if (subject === 'recipient') return false
  if (PROCESS_VERB.test(key) || (key === 'буде' && !hasPersonalComplement(tokens, clause)))
    return true
  if (subject !== 'possible' || verb.form === 'infinitive') return false
  return INTRANSITIVE_VERB.test(key) || (/с[яь]$/.test(key) && hasPreverbalSubject(tokens, clause))
}

function countInfinitives(tokens: readonly BodyToken[], { start, end }: Clause): number {
  return tokens
    .slice(start, end)
    .filter((_token, offset) => readVerbForm(tokens, start + offset) === 'infinitive').length
}
