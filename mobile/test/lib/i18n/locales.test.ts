import { describe, expect, test } from 'vitest'
import * as en from '@/lib/i18n/locales/en'
import * as uk from '@/lib/i18n/locales/uk'

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/

const STRINGS = { en: flattenStrings(en), uk: flattenStrings(uk) }

describe.each(['en', 'uk'])('%s', (language) => {
  const strings = STRINGS[language]

  test('has every English key, with exactly the plural forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()
    const expectedKeys = Object.keys(STRINGS.en).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
    )
    expect(new Set(Object.keys(strings))).toEqual(new Set(expectedKeys))
  })

  test('has no empty string', () => {
    expect(Object.keys(strings).filter((key) => strings[key].trim() === '')).toEqual([])
  })

  test('has plural forms for every string that contains a count', () => {
    const countedKeys = Object.keys(strings).filter((key) =>
      listPlaceholders(strings[key]).includes('count')
    )
    expect(countedKeys.filter((key) => !PLURAL_SUFFIX.test(key))).toEqual([])
  })
})

// A Ukrainian string may omit a placeholder, such as a name that it would have to decline.
test('no Ukrainian string has a placeholder that its English string lacks', () => {
  for (const [key, text] of Object.entries(STRINGS.uk)) {
    const englishText = STRINGS.en[key.replace(PLURAL_SUFFIX, '_other')]
    expect(listPlaceholders(englishText), key).toEqual(
      expect.arrayContaining(listPlaceholders(text))
    )
  }
})

test('no Ukrainian string is an untranslated English phrase', () => {
  const isEnglishPhrase = (text) => /[a-z] [a-z]/i.test(text) && !/\p{Script=Cyrillic}/u.test(text)
  expect(Object.values(STRINGS.uk).filter(isEnglishPhrase)).toEqual([])
})

/** Maps dotted keys to strings. */
function flattenStrings(node, prefix = '') {
  const entries = Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : Object.entries(flattenStrings(value, `${prefix}${name}.`))
  )
  return Object.fromEntries(entries)
}

function listPlaceholders(text) {
  return [...new Set(text.match(/(?<=\{\{)\w+/g))].sort()
}
