// Hermes has no Intl.PluralRules, and without it i18next selects wrong Ukrainian plural forms.
import 'intl-pluralrules'
import type { Language } from '@sayso/core/command'
import { createInstance, type i18n } from 'i18next'
import * as en from './locales/en'
import * as uk from './locales/uk'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance()
  void instance.init({
    lng: language,
    resources: { en: { translation: { ...en } }, uk: { translation: { ...uk } } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as literal entities.
    interpolation: { escapeValue: false },
  })
  return instance
}
