import type { Gender, PronounMention } from '../coreference.ts'
import { createWordSet, getKey, replaceWord, type BodyToken } from '../tokens.ts'
import { getPossessiveForm, isPossessive } from './possessives.ts'
import { getVerbForm } from './verbs.ts'

type PronounFeatures = Pick<PronounMention, 'gender' | 'role' | 'antecedents'>

interface PronounEntry extends PronounFeatures {
  familiar: string
  formal: string
}

// A dative or possessive pronoun nearly always denotes a person; the others may denote a thing.
const THIRD_PERSON_PRONOUNS = new Map([
  ...listEntries('він вона вони', {
    role: 'subject',
    antecedents: 'any',
    familiar: 'ти',
    formal: 'ви',
  }),
  ...listEntries('його її їх', {
    role: 'object',
    antecedents: 'any',
    familiar: 'тебе',
    formal: 'вас',
  }),
  ...listEntries('нього неї них', {
    role: 'object',
    antecedents: 'any',
    familiar: 'тебе',
    formal: 'вас',
  }),
  ...listEntries('йому їй їм', {
    role: 'object',
    antecedents: 'salient',
    familiar: 'тобі',
    formal: 'вам',
  }),
  ...listEntries('ним нею ними', {
    role: 'object',
    antecedents: 'any',
    familiar: 'тобою',
    formal: 'вами',
  }),
  ...listEntries('ньому ній', {
    role: 'object',
    antecedents: 'any',
    familiar: 'тобі',
    formal: 'вас',
  }),
])
const SECOND_PERSON_PRONOUNS = createWordSet('ти тебе тобі тобою ви вас вам вами')
const SECOND_PERSON_POSSESSIVE = /^(?:твій|тво[яюєї](?:му|ї|й|м|ю|х|ми)?|твого|ваш.{0,3})$/

/** Returns the features of the third-person pronoun at `index`, or null for any other token. */
export function describePronoun(
  tokens: readonly BodyToken[],
  index: number
): PronounFeatures | null {
  const entry = THIRD_PERSON_PRONOUNS.get(getKey(tokens, index))
  if (!entry) return null
  const { gender, role, antecedents } = entry
  if (/^(?:його|її|їх)$/.test(getKey(tokens, index)) && isPossessive(tokens, index)) {
    return { gender, role: 'possessive', antecedents: 'salient' }
  }
  // "у нього" often starts a clause about the previous subject: "Тарас хворіє у нього температура".
  const isPossessor = /^[ув]$/.test(getKey(tokens, index - 1))
  return { gender, role: isPossessor ? 'oblique' : role, antecedents }
}

/** True when `tokens` already address the recipient with a second-person pronoun or verb. */
export function addressesRecipient(tokens: readonly BodyToken[]): boolean {
  return tokens.some(
    ({ key }) =>
      SECOND_PERSON_PRONOUNS.has(key) ||
      SECOND_PERSON_POSSESSIVE.test(key) ||
      (/(?:ш|те|си)(?:с[яь])?$/.test(key) && getVerbForm(key) === 'secondPerson')
  )
}

/**
 * Replaces each pronoun marked `isRecipient` with a form of "ти", or of "ви" when `isPlural`. A
 * possessive whose agreement is unknown stays as spoken.
 */
export function convertPronouns(tokens: readonly BodyToken[], isPlural: boolean): BodyToken[] {
  return tokens.map((token, index) => {
    const entry = THIRD_PERSON_PRONOUNS.get(token.key)
    if (!token.isRecipient || !entry) return token
    if (describePronoun(tokens, index)?.role === 'possessive') {
      return replaceWord(token, getPossessiveForm(tokens, index, isPlural) ?? token.key)
    }
    return replaceWord(token, isPlural ? entry.formal : entry.familiar)
  })
}

/** `forms` lists the masculine, feminine and plural form, in that order. */
function listEntries(forms: string, entry: Omit<PronounEntry, 'gender'>): [string, PronounEntry][] {
  const genders: Gender[] = ['masculine', 'feminine', 'plural']
  return forms
    .split(' ')
    .map((form, index) => [form, { ...entry, gender: genders[index] ?? 'plural' }])
}
