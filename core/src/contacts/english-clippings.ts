import { isGivenName, isKnownFullForm, listFullForms } from './lexicon/short-forms.ts'
import { getSpellingKey } from './spelling/spelling-key.ts'
import {
  findHomophones,
  findTermsByKeySubstring,
  findTermsByPrefix,
  type Term,
  type Vocabulary,
} from './vocabulary.ts'

export const DIMINUTIVE_SUFFIX = /(?<=[^aeiou])(?:ie|e[ey]|[iy])$/

/** In a spelling key, -y and -ie are both -i. */
const KEY_ENDING = /(?<=[aeiou][^aeiou]+)i$|(?<=.{3})e$|(?<=.{3}[^i])[ao]$/
/** Endings, as spelling keys, that derive one name from another: Paul, Paulette. */
const DERIVATIONAL_ENDING = /^(?:i?a|e|[au]s|(?:an|el|en|et|in)[ae])$/
const MIN_BASE_LENGTH = 4
const MIN_CLIPPING_LENGTH = 3

/** Finds by rule the full names of an English short form that the table lacks. */
export function findUnclippedNames(vocabulary: Vocabulary, name: string): Term[] {
  if (name.length < MIN_CLIPPING_LENGTH) {
    // Two letters count only as a known short form and the start of a name: Ed for Edison.
    return isGivenName(name) ? findTermsByPrefix(vocabulary, name) : []
  }
  return [
    ...findBySuffixChange(vocabulary, name),
    ...findByDerivation(vocabulary, name),
    ...findByDiminutiveOfEnding(vocabulary, name),
    ...findBySubstring(vocabulary, name),
  ]
}

/** A short form can gain or lose "-y": the table's Libby implies Lib, and its Bart implies Barty. */
function findBySuffixChange(vocabulary: Vocabulary, name: string): Term[] {
  if (isKnownFullForm(name)) return []
  const otherForm = DIMINUTIVE_SUFFIX.test(name) ? name.replace(DIMINUTIVE_SUFFIX, '') : `${name}y`
  return listFullForms(otherForm).flatMap((fullForm) => findHomophones(vocabulary, fullForm))
}

/** A derived name shares the short forms of its base: the table's Philip gives Philippine a Pip. */
function findByDerivation(vocabulary: Vocabulary, name: string): Term[] {
  if (isKnownFullForm(name)) return []
  return listFullForms(name)
    .map((fullForm) => getSpellingKey(fullForm).replace(/[ae]$/, ''))
    .filter((base) => base.length >= MIN_BASE_LENGTH)
    .flatMap((base) =>
      findTermsByKeySubstring(vocabulary, base).filter(
        ({ spellingKey, isCyrillic }) =>
          !isCyrillic &&
          spellingKey.startsWith(base) &&
          DERIVATIONAL_ENDING.test(spellingKey.slice(base.length))
      )
    )
}

/** Any name in -ella, -etta or -anne can be shortened to Ellie, Ettie or Annie. */
function findByDiminutiveOfEnding(vocabulary: Vocabulary, name: string): Term[] {
  const stem = name.replace(DIMINUTIVE_SUFFIX, '')
  if (stem === name || !/^[aeiou](.)\1$/.test(stem)) return []
  return findTermsByKeySubstring(vocabulary, getSpellingKey(stem)).filter(({ text }) =>
    ['a', 'e'].some((vowel) => text.endsWith(stem + vowel))
  )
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
