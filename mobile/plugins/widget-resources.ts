import type { Language } from '@sayso/core/command'
import * as en from '../src/lib/i18n/locales/en'
import * as uk from '../src/lib/i18n/locales/uk'

export const TRANSLATIONS: Record<Language, Pick<typeof en, 'channels' | 'common' | 'widgets'>> = {
  en,
  uk,
}

export const WIDGET_FONT_PATHS = [
  require.resolve('@expo-google-fonts/geist/500Medium/Geist_500Medium.ttf'),
  require.resolve('@expo-google-fonts/literata/500Medium/Literata_500Medium.ttf'),
]
