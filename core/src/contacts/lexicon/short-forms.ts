import { appendValue } from '../multimap.ts'
import { hasCyrillic } from '../spelling/normalization.ts'
import { romanizeWord } from '../spelling/romanization.ts'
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
  row.fullForms.forEach((name) => appendValue(ROWS_BY_FULL_FORM, getLookupKey(name), row))
  row.shortForms.forEach((name) => appendValue(ROWS_BY_SHORT_FORM, getLookupKey(name), row))
}

/** Lists the names that `name` is a short form of: Bob gives Robert. */
export function listFullForms(name: string): string[] {
  return ROWS_BY_SHORT_FORM.get(getLookupKey(name))?.flatMap((row) => row.fullForms) ?? []
}

/** Lists the short forms of the full name `name`: Robert gives Bob. */
export function listShortForms(name: string): string[] {
  return ROWS_BY_FULL_FORM.get(getLookupKey(name))?.flatMap((row) => row.shortForms) ?? []
}

/** Lists the other short forms of a short form (Саша, Сашко) or spellings of a full form. */
export function listSiblingForms(name: string): string[] {
  const key = getLookupKey(name)
  const siblings = [
    ...(ROWS_BY_FULL_FORM.get(key)?.flatMap((row) => row.fullForms) ?? []),
    ...(ROWS_BY_SHORT_FORM.get(key)?.flatMap((row) => row.shortForms) ?? []),
  ]
  // A Bob is also called Bobby, but a Betty is not called Lisa.
  const prefix = key.slice(0, SIBLING_PREFIX_LENGTH)
  return siblings.filter(
    (sibling) => hasCyrillic(sibling) || getLookupKey(sibling).startsWith(prefix)
  )
}

/** Folds Cathy, Kathy and Kathie. The tables load at launch, so this is cheaper than a phonetic key. */
function getLookupKey(name: string): string {
  return romanizeWord(name)
    .replace(/[iy]e$|(?<!o)e[ey]$|y/g, 'i')
    .replace(/x/g, 'ks')
    .replace(/c(?![eih])/g, 'k')
    .replace(/(.)\1/g, '$1')
}
