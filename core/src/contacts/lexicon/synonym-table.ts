import { appendValue } from '../multimap.ts'

/** Splits `table` into one row per non-empty line and one word per space. */
export function parseRows(table: string): string[][] {
  return table
    .trim()
    .split(/\n+/)
    .map((line) => line.trim().split(' '))
}

/** Maps each word of `table` to the words of the rows that contain it, itself included. */
export function parseSynonymTable(table: string): ReadonlyMap<string, readonly string[]> {
  const synonymsByWord = new Map<string, string[]>()
  for (const row of parseRows(table)) {
    for (const word of row) row.forEach((synonym) => appendValue(synonymsByWord, word, synonym))
  }
  return synonymsByWord
}
