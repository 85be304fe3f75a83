import type { Mood } from '../segments.ts'
import { createWordSet, getKey, replaceWord, type BodyToken } from '../tokens.ts'
import { getAdjectivePlural } from './adjectives.ts'
import { hasPreverbalSubject, isRunOnClause, readVerbForm, type Clause } from './clauses.ts'
import type { VerbForm } from './conjugation.ts'
import { isRequestMarker } from './function-words.ts'
import { getPastPlural, getSecondPerson } from './verbs.ts'

/** Verbs whose subject can only be a person, so that a noun beside them is their object. */
const PERSONAL_VERBS = createWordSet(`
  хоче захоче зможе знає пам'ятає думає планує збирається встигне встигає любить матиме забере купить
  візьме отримає побачить прочитає закінчить дізнається вирішить знайде принесе привезе
`)
/** Verbs whose omitted subject is the recipient, provided that the clause has no other candidate. */
const ACTIVITY_VERBS = createWordSet(`
  приїде прийде доїде дійде виїде вийде поїде піде зайде заїде під'їде прилетить їде йде іде приїжджає
  повернеться повертається звільниться прокинеться добереться приземлиться почувається робить спить
  подзвонить передзвонить встане сяде виїжджатиме виходитиме їхатиме йтиме робитиме може має
`)
const IMPERSONAL_VERBS = createWordSet(`
  здається значить хочеться доведеться вдасться вистачить вистачає бракує подобається болить щастить
  пощастить виходить коштує стосується темніє
`)
/** Words that make a clause with "буде" impersonal. */
const IMPERSONAL_MARKERS = createWordSet('можна треба потрібно зручно йому їй мені нам час')
const RELATIVE_SUBJECTS = createWordSet('який яка яке які')
const PERSON_LOCATIONS = createWordSet('вдома удома дома місці поруч роботі')

/**
 * Returns the clauses whose subject is the recipient: named by a pronoun, shared with the previous
 * clause, or omitted in a question or request, as in "коли приїде".
 */
export function findRecipientClauses(
  tokens: readonly BodyToken[],
  clauses: readonly Clause[],
  mood: Mood
): Clause[] {
  let hasRecipientTopic = mood !== 'statement'
  let followsRecipientClause = false
  return clauses.filter((clause) => {
    const isRecipientClause =
      clause.subject === 'recipient' ||
      (hasRecipientTopic && omitsPersonalSubject(tokens, clause, followsRecipientClause))
    // Without a verb, a noun is no object: "де маршрутка коли приїде".
    const hasOtherTopic =
      clause.subject === 'other' ||
      (clause.subject === 'possible' && !clause.verb && clause.opener !== '')
    if (isRecipientClause || hasOtherTopic) hasRecipientTopic = isRecipientClause
    if (clause.verb || clause.subject !== 'none') followsRecipientClause = isRecipientClause
    return isRecipientClause
  })
}

/** Makes the predicate of each of `clauses` agree with "ти", or with "ви" when `isPlural`. */
export function convertPredicates(
  tokens: readonly BodyToken[],
  clauses: readonly Clause[],
  isPlural: boolean
): BodyToken[] {
  const converted = [...tokens]
  for (const { start, end, verb } of clauses) {
    for (const [offset, token] of tokens.slice(start, end).entries()) {
      const form = verb?.index === start + offset ? verb.form : null
      const key = getAgreeingForm(token.key, form, isPlural)
      if (key) converted[start + offset] = replaceWord(token, key)
    }
  }
  return converted
}

/** "буде вдома" and "буде їхати" are said of a person; "буде дощ" and "буде зручно" are not. */
export function hasPersonalComplement(
  tokens: readonly BodyToken[],
  { start, end }: Clause
): boolean {
  const keys = tokens.slice(start, end).map((token) => token.key)
  if (keys.some((key) => IMPERSONAL_MARKERS.has(key))) return false
  return keys.some(
    (key, offset) =>
      PERSON_LOCATIONS.has(key) ||
      getAdjectivePlural(key) !== null ||
      readVerbForm(tokens, start + offset) === 'infinitive'
  )
}

/** Returns null when `key` needs no change. The past and adjectives agree only in number. */
function getAgreeingForm(key: string, form: VerbForm | null, isPlural: boolean): string | null {
  if (form === 'thirdSingular') return getSecondPerson(key, isPlural)
  if (!isPlural) return null
  if (form === 'thirdPlural') return getSecondPerson(key, isPlural)
  return form === 'pastMasculine' || form === 'pastFeminine'
    ? getPastPlural(key)
    : getAdjectivePlural(key)
}

function omitsPersonalSubject(
  tokens: readonly BodyToken[],
  clause: Clause,
  followsRecipientClause: boolean
): boolean {
  const { verb, subject, opener } = clause
  if (!verb || subject === 'other' || RELATIVE_SUBJECTS.has(opener) || isRequestMarker(opener)) {
    return false
  }
  const key = getKey(tokens, verb.index)
  if (PERSONAL_VERBS.has(key)) return true
  if (isRunOnClause(clause)) return false
  // "якщо вийде" means "if it works out".
  if (IMPERSONAL_VERBS.has(key) || (key === 'вийде' && opener.startsWith('як'))) return false
  if (key === 'буде') return subject === 'none' && hasPersonalComplement(tokens, clause)
  if (followsRecipientClause && opener === '') return !hasPreverbalSubject(tokens, clause)
  return subject === 'none' && (ACTIVITY_VERBS.has(key) || verb.form.startsWith('past'))
}
