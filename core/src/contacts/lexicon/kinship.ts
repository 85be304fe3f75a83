import { parseSynonymTable } from './synonym-table.ts'

// "Жена" is omitted because its dative is also the dative of the name Женя.
const RELATIVES = parseSynonymTable(`
  mother mom mum mommy mummy momma mama mamma mam ma мама мати матуся мамуся мамочка мамуля матінка ненька
  father dad daddy papa pa pop pops тато батько татусь татко таточко татусик папа батя
  wife wifey дружина жінка дружинонька
  husband hubby чоловік муж
  sister sis сестра сестричка сестричко сеструня
  brother bro брат братик братішка
  son син синок синочок синуля
  daughter донька дочка доня донечка доця
  grandmother grandma granny gran grandmom gramma nana бабуся баба бабця бабуня бабуля бабушка
  grandfather grandpa granddad grandad gramps grampa дідусь дід дідо дідуньо дедушка
  aunt auntie aunty тітка тьотя тітонька тетя
  uncle дядько дядя вуйко
  cousin кузен
  cousin кузина
  nephew племінник небіж
  niece племінниця небога
  grandson онук внук
  granddaughter онука онучка внучка
  godmother хрещена хресна
  godfather хрещений хресний
  stepmother stepmom stepmum мачуха
  stepfather stepdad вітчим
  boyfriend хлопець
  girlfriend дівчина
  parents folks батьки
  кум
  кума
  теща
  тесть
  свекруха
  свекор
`)

const HONORIFICS = parseSynonymTable(`
  doctor dr доктор
  professor prof професор
  mister mr
  missus mrs
  miss ms
  reverend rev
  junior jr
  senior sr
  coach
  pastor
  sir
  пан
  пані
`)

/** Words that address books use as relation labels, where they differ from the spoken word. */
const RELATION_LABELS = parseSynonymTable(`
  spouse wife
  spouse husband
  partner boyfriend
  partner girlfriend
  partner партнер партнерка
  parent mother
  parent father
  child son
  child daughter
  child kid дитина
  sibling brother
  sibling sister
  manager boss supervisor начальник начальниця керівник керівниця шеф бос менеджер
  assistant secretary асистент асистентка помічник помічниця секретар
  friend buddy друг подруга
  colleague coworker колега
`)

const ELDER_RELATIVES = new Set(['grandmother', 'grandfather', 'aunt', 'uncle'])
/** Relations that a card nearly always states from the user's own point of view. */
const EPITHETS = new Set([
  'cousin',
  'colleague',
  'coworker',
  'manager',
  'кум',
  'кума',
  'колега',
  'менеджер',
])

/** Lists the words, in both languages, that mean the same relative or honorific as `word`. */
export function listKinshipSynonyms(word: string): readonly string[] {
  return RELATIVES.get(word) ?? HONORIFICS.get(word) ?? []
}

/** Lists the relation labels that `word` can refer to: "wife" gives "spouse" too. */
export function listRelationLabels(word: string): string[] {
  const synonyms = [word, ...listKinshipSynonyms(word)]
  return [...synonyms, ...synonyms.flatMap((synonym) => RELATION_LABELS.get(synonym) ?? [])]
}

/** True for a word that can precede a name, as in "Dr. Patel", "Aunt Linda" or "friend Sam". */
export function isTitle(word: string): boolean {
  return listKinshipSynonyms(word).length > 0 || RELATION_LABELS.has(word)
}

/** True when `word`, at `wordIndex` of a card's name, describes the named person: "Aunt Linda". */
export function isFormOfAddress(word: string, wordIndex: number): boolean {
  if (EPITHETS.has(word)) return true
  return (
    wordIndex === 0 && listKinshipSynonyms(word).some((synonym) => ELDER_RELATIVES.has(synonym))
  )
}

/** True for a word that relates one person to another, such as "aunt" or "assistant". */
export function isRelationWord(word: string): boolean {
  return isTitle(word) && !HONORIFICS.has(word)
}
