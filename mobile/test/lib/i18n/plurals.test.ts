import { expect, test, vi } from 'vitest'
import { createI18n } from '@/lib/i18n/create-i18n'

// Hermes lacks these APIs. Vitest runs this callback before the imports above.
vi.hoisted(() => {
  for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale'])
    delete Intl[name]
})

test.each([
  [0, '0 команд на день'],
  [1, '1 команда на день'],
  [2, '2 команди на день'],
  [5, '5 команд на день'],
  [11, '11 команд на день'],
  [12, '12 команд на день'],
  [21, '21 команда на день'],
])('without Intl.PluralRules, the Ukrainian for %i is "%s"', (count, expected) => {
  expect(createI18n('uk').t('plans.features.limit', { count })).toBe(expected)
})
