import { appendValue } from '../multimap.ts'
import { hasCyrillic } from '../spelling/normalization.ts'
import { getSpellingKey } from '../spelling/spelling-key.ts'
import { ENGLISH_SHORT_FORMS } from './english-short-forms.ts'
import { parseRows } from './synonym-table.ts'
import { UKRAINIAN_SHORT_FORMS } from './ukrainian-short-forms.ts'

interface NameRow {
  fullForms: string[]
  shortForms: string[]
}

const SIBLING_PREFIX_LENGTH = 3

const ROWS_BY_FULL_FORM = new Map<string, NameRow[]>()
const ROWS_BY_SHORT_FORM = new Map<string, NameRow[]>()

for (const [fullForms = '', ...shortForms] of parseRows(
  ENGLISH_SHORT_FORMS + UKRAINIAN_SHORT_FORMS
)) {
  const row = { fullForms: fullForms.split('/'), shortForms }
  row.fullForms.forEach((name) => appendValue(ROWS_BY_FULL_FORM, getSpellingKey(name), row))
  row.shortForms.forEach((name) => appendValue(ROWS_BY_SHORT_FORM, getSpellingKey(name), row))
}

/** Lists the names that `name` is a short form of: Bob gives Robert. */
export function listFullForms(name: string): string[] {
  return ROWS_BY_SHORT_FORM.get(getSpellingKey(name))?.flatMap((row) => row.fullForms) ?? []
}

export function isKnownFullForm(name: string): boolean {
  return ROWS_BY_FULL_FORM.has(getSpellingKey(name))
}

export function isGivenName(name: string): boolean {
  return isKnownFullForm(name) || ROWS_BY_SHORT_FORM.has(getSpellingKey(name))
}

/** Robert gives Bob. Omits forms that are also full names: a card "Anna" is rarely a Savannah. */
export function listShortForms(name: string): string[] {
  const rows = ROWS_BY_FULL_FORM.get(getSpellingKey(name)) ?? []
  return rows.flatMap((row) => row.shortForms).filter((shortForm) => !isKnownFullForm(shortForm))
}

/** Lists the other short forms of a short form (Саша, Сашко) or spellings of a full form. */
export function listSiblingForms(name: string): string[] {
  const key = getSpellingKey(name)
  const siblings = [
    ...(ROWS_BY_FULL_FORM.get(key)?.flatMap((row) => row.fullForms) ?? []),
    ...(ROWS_BY_SHORT_FORM.get(key)?.flatMap((row) => row.shortForms) ?? []),
  ]
  // A Bob is also called Bobby, but a Betty is not called Lisa.
  const prefix = key.slice(0, SIBLING_PREFIX_LENGTH)
  return siblings.filter(
    (sibling) => hasCyrillic(sibling) || getSpellingKey(sibling).startsWith(prefix)
  )
}
