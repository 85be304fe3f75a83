import type { Language } from '../../command/index.ts'
import { ENGLISH_PHRASES } from './en-phrases.ts'
import { ENGLISH_WORDS } from './en-words.ts'
import type { Lexicon } from './types.ts'
import { UKRAINIAN_PHRASES } from './uk-phrases.ts'
import { UKRAINIAN_WORDS } from './uk-words.ts'

export const LEXICONS: Record<Language, Lexicon> = {
  en: { ...ENGLISH_PHRASES, ...ENGLISH_WORDS },
  uk: { ...UKRAINIAN_PHRASES, ...UKRAINIAN_WORDS },
}
