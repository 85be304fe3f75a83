import { isGivenName, isKnownFullForm, listFullForms } from './lexicon/short-forms.ts'
import { getSpellingKey } from './spelling/spelling-key.ts'
import {
  findHomophones,
  findTermsByKeySubstring,
  type Term,
  type Vocabulary,
} from './vocabulary.ts'

export const DIMINUTIVE_SUFFIX = /(?<=[^aeiou])(?:ie|e[ey]|[iy])$/

/** In a spelling key, -y and -ie are both -i. */
const KEY_ENDING = /(?<=[aeiou][^aeiou]+)i$|(?<=.{3})e$|(?<=.{4})[ao]$/
const MIN_CLIPPING_LENGTH = 3

/** Finds by rule the full names of an English short form that the table lacks. */
export function findUnclippedNames(vocabulary: Vocabulary, name: string): Term[] {
  if (name.length < MIN_CLIPPING_LENGTH) return []
  return [...findBySuffixChange(vocabulary, name), ...findBySubstring(vocabulary, name)]
}

/** A short form can gain or lose "-y": the table's Libby implies Lib, and its Bart implies Barty. */
function findBySuffixChange(vocabulary: Vocabulary, name: string): Term[] {
  if (isKnownFullForm(name)) return []
  const otherForm = DIMINUTIVE_SUFFIX.test(name) ? name.replace(DIMINUTIVE_SUFFIX, '') : `${name}y`
  return listFullForms(otherForm).flatMap((fullForm) => findHomophones(vocabulary, fullForm))
}

/**
 * A short form keeps the start (Sid), the end (Nita) or an inner syllable (Woody) of a name. The
 * rules are stricter for a name that the table has: Mary is not Martin, and Dan is not Jordan.
 */
function findBySubstring(vocabulary: Vocabulary, name: string): Term[] {
  const key = getSpellingKey(name)
  const stem = key.replace(KEY_ENDING, '')
  const isFullForm = isKnownFullForm(name)
  const minLength = isGivenName(name) ? MIN_CLIPPING_LENGTH + 1 : MIN_CLIPPING_LENGTH
  const canBeInnerSyllable = /^[^aeiou]/.test(stem) && stem.length >= minLength

  return findTermsByKeySubstring(vocabulary, stem).filter(({ text, spellingKey, isCyrillic }) => {
    if (isCyrillic) return false
    if (spellingKey.startsWith(stem)) return !isFullForm || text.startsWith(name)
    return canBeInnerSyllable || (name.length >= minLength && spellingKey.endsWith(key))
  })
}
