import { appendValue } from '../multimap.ts'

export const GRAMMATICAL_CASES = [
  'nominative',
  'genitive',
  'dative',
  'accusative',
  'instrumental',
] as const
export type GrammaticalCase = (typeof GRAMMATICAL_CASES)[number]

/** A dictionary form that a spoken word can be derived from. */
export interface Lemma {
  text: string
  /** The cases in which `text` takes the spoken form. */
  cases: readonly GrammaticalCase[]
  /** False for a derivation that only some names have: Кота is Кіт, but Тома is not Тім. */
  isRegular: boolean
}

/** A stem pattern, then the endings in the order of `GRAMMATICAL_CASES`; "/" separates variants. */
type Paradigm = readonly [RegExp, string, string, string, string, string]

const CONSONANT = /[бвгджзклмнпрстфхцчшщ]$/
const SIBILANT = /[жчшщ]$/
const VOWEL = /[аеєиіїоуюя]$/

const PARADIGMS: Paradigm[] = [
  [CONSONANT, 'а', 'и', 'і', 'у', 'ою'], // Ірина, Микола
  [SIBILANT, 'а', 'і', 'і', 'у', 'ею'], // Саша
  [/./, 'га', 'ги', 'зі', 'гу', 'гою'], // Ольга
  [/./, 'ка', 'ки', 'ці', 'ку', 'кою'], // Оленка
  [/./, 'ха', 'хи', 'сі', 'ху', 'хою'], // Солоха
  [CONSONANT, 'я', 'і', 'і', 'ю', 'ею'], // Леся, Ілля
  [/./, 'я', 'ї', 'ї', 'ю', 'єю'], // Марія, Дар'я
  [CONSONANT, '', 'а', 'у/ові', 'а', 'ом'], // Тарас
  [SIBILANT, '', 'а', 'у/еві', 'а', 'ем'], // Петрович
  [/р$/, '', 'я', 'ю/еві', 'я', 'ем'], // Ігор
  [/[еєиіїо][вн]$/, '', 'а', 'у', 'а', 'им'], // Іванов, Ковалишин
  [CONSONANT, 'ь', 'я', 'ю/еві', 'я', 'ем'], // Василь
  [VOWEL, 'й', 'я', 'ю/єві', 'я', 'єм'], // Андрій
  [/[бв]$/, 'ей', 'я', 'ю/єві', 'я', 'єм'], // Соловей
  [/[^аеєиіїоуюяь]$/, 'о', 'а', 'у/ові', 'а', 'ом'], // Петро, Шевченко
  [CONSONANT, 'ьо', 'я', 'ю/ьові/еві', 'я', 'ьом/ем'], // Кузьо
  [/[цщ]$/, 'е', 'я/а', 'ю/у/еві', 'е', 'ем'], // Сонце
  [/^(?:любов|есфір|естер)$/, '', 'і', 'і', '', 'ю'],
  [/..[ео]л$/, 'ь', 'і', 'і', 'ь', 'лю'], // Нінель
  [/^мат$/, 'и', 'ері', 'ері', 'ір', 'ірю'],
  [CONSONANT, 'ий', 'ого', 'ому', 'ого', 'им'], // Заліський
  [CONSONANT, 'ой', 'ого', 'ому', 'ого', 'им'], // Толстой
  [CONSONANT, 'ій', 'ього', 'ьому', 'ього', 'ім'], // Задорожній
  [VOWEL, 'їй', 'його', 'йому', 'його', 'їм'], // Безкраїй
  [CONSONANT, 'а', 'ої', 'ій', 'у', 'ою'], // Заліська, Іванова
  [CONSONANT, 'ая', 'ої', 'ій', 'у/ую', 'ою'], // Толстая
  [/[^ео]н$/, 'я', 'ьої', 'ій', 'ю', 'ьою'], // Задорожня
  [/...[дк]$/, 'и', 'ів', 'ам', 'ів', 'ами'], // Батьки, Сусіди
]

/** Each rule restores the vowel that a closed final syllable changes or loses before an ending. */
const STEM_CHANGES: [pattern: RegExp, replacement: string, isRegular: boolean][] = [
  [/(?<=..[^аеєиіїоуюяь])ь?о([^аеєиіїоуюяй]ь?)$/, 'і$1', true], // Федора: Федір
  [/(?<=...)е(в|дь)$/, 'і$1', true], // Ковалева: Ковалів
  [/єв$/, 'їв', true], // Гордієва: Гордіїв
  [/([^аеєиіїоуюяйь])ь?([цн]ь)$/, '$1е$2', true], // Кравця: Кравець
  [/йць$/, 'єць', true], // Коломійця: Коломієць
  [/([^аеєиіїоуюя])к$/, '$1ок', true], // Вовчка: Вовчок
  [/ь?[ое]([^аеєиіїоуюя]{1,3})$/, 'і$1', false], // Кота: Кіт
  [/([^аеєиіїоуюяйь])ь?([бвклмнрст]ь?)$/, '$1е$2', false], // Орла: Орел
  [/([^аеєиіїоуюяйь])([лмнрт]ь?)$/, '$1о$2', false], // Нігтя: Ніготь
  [/е([вн])ць$/, '$1ець', false], // Шевця: Швець
]

interface EndingRule {
  stemPattern: RegExp
  lemmaEnding: string
  grammaticalCase: GrammaticalCase
}

/** Its dative is Петровій, and Петрові is Петро. Only a few such words decline as nouns: Голова. */
const FEMININE_SURNAME = /...[оеє]ва$/
const MIN_STEM_LENGTH = 2
const MAX_ENDING_LENGTH = 4
const RULES_BY_ENDING = groupRulesByEnding()

/**
 * Lists every lemma of which the normalized Ukrainian `word` is an oblique case. Most are not real
 * names; the address book selects among them.
 */
export function listUkrainianLemmas(word: string): Lemma[] {
  const lemmas = new Map<string, Lemma>()
  const minStemLength = Math.max(MIN_STEM_LENGTH, word.length - MAX_ENDING_LENGTH)
  for (let stemLength = minStemLength; stemLength < word.length; stemLength++) {
    const stem = word.slice(0, stemLength)
    for (const rule of RULES_BY_ENDING.get(word.slice(stemLength)) ?? []) {
      if (!rule.stemPattern.test(stem)) continue
      const text = stem + rule.lemmaEnding
      const cases = [...(lemmas.get(text)?.cases ?? []), rule.grammaticalCase]
      const isRegular = !(FEMININE_SURNAME.test(text) && word.endsWith('і'))
      lemmas.set(text, { text, cases, isRegular })
    }
  }
  const unchangedStemLemmas = [...lemmas.values()]
  return [...unchangedStemLemmas, ...unchangedStemLemmas.flatMap(listChangedStemLemmas)]
}

function listChangedStemLemmas({ text, cases }: Lemma): Lemma[] {
  if (VOWEL.test(text)) return []
  return STEM_CHANGES.filter(([pattern]) => pattern.test(text)).map(
    ([pattern, replacement, isRegular]) => ({
      text: text.replace(pattern, replacement),
      cases,
      isRegular,
    })
  )
}

function groupRulesByEnding(): Map<string, EndingRule[]> {
  const rulesByEnding = new Map<string, EndingRule[]>()
  for (const [stemPattern, ...endings] of PARADIGMS) {
    const lemmaEnding = endings[0]
    GRAMMATICAL_CASES.forEach((grammaticalCase, caseIndex) => {
      for (const ending of endings[caseIndex]?.split('/') ?? []) {
        if (ending === lemmaEnding) continue
        appendValue(rulesByEnding, ending, { stemPattern, lemmaEnding, grammaticalCase })
      }
    })
  }
  return rulesByEnding
}
