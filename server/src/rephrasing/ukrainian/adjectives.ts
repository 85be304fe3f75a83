import { createWordSet } from '../tokens.ts'

/** Stems of adjectives and determiners that are said of a person. */
const PERSONAL_STEMS = createWordSet(`
  вільн зайнят готов прав неправ згодн повинн винн голодн хвор здоров жив рад щаслив вдячн впевнен певн
  сам одн втомлен запрошен записан потрібн найкращ чудов гарн красив розумн обережн уважн присутн
  задоволен знайом сердит ображен змушен здатн ласкав добр перш наступн
`)
const SHORT_FORM_STEMS = new Map([
  ['повинен', 'повинн'],
  ['винен', 'винн'],
  ['згоден', 'згодн'],
  ['певен', 'певн'],
  ['потрібен', 'потрібн'],
  ['сам', 'сам'],
])

/** Returns the plural of a nominative singular adjective said of a person, or null for other words. */
export function getAdjectivePlural(key: string): string | null {
  const stem = SHORT_FORM_STEMS.get(key) ?? /^(.+)(?:ий|а)$/.exec(key)?.[1]
  return stem && PERSONAL_STEMS.has(stem) ? `${stem}і` : null
}
