const MIN_STEM_LENGTH = 3

const UKRAINIAN_ENDINGS = ['', 'а', 'я', 'о', 'ь', 'й', 'ія']
// prettier-ignore
const UKRAINIAN_DIMINUTIVE_SUFFIXES = [
  'онька', 'енька', 'очка', 'ечка', 'єчка', 'йчик', 'ьчик', 'чик', 'уся', 'юся', 'усь', 'уня', 'юня',
  'йка', 'йко', 'ька', 'ько', 'ик', 'ка', 'ко',
]
const UKRAINIAN_SUFFIXES = [...UKRAINIAN_DIMINUTIVE_SUFFIXES, 'а', 'я', 'о', 'ь', 'й', '']

/** Removes an ending or a diminutive suffix: Тарасик gives "тарас". Null for a very short name. */
export function getUkrainianStem(lemma: string): string | null {
  const suffix = UKRAINIAN_SUFFIXES.find(
    (suffix) => lemma.endsWith(suffix) && lemma.length - suffix.length >= MIN_STEM_LENGTH
  )
  return suffix === undefined ? null : lemma.slice(0, lemma.length - suffix.length)
}

export function listUkrainianBaseNames(stem: string): string[] {
  return UKRAINIAN_ENDINGS.map((ending) => stem + ending)
}

export function listUkrainianDiminutives(stem: string): string[] {
  return UKRAINIAN_DIMINUTIVE_SUFFIXES.map((suffix) => stem + suffix)
}
