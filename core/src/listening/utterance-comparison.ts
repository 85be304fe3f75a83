/** With fewer words than this, an ordinary revision can replace a whole partial. */
const MIN_STABLE_WORD_COUNT = 4

export function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? []
}

export function hasWordPrefix(words: string[], prefix: string[]): boolean {
  return prefix.every((word, index) => normalizeWord(word) === normalizeWord(words[index] ?? ''))
}

/** The size of the symmetric difference of two word multisets. */
export function countWordDifferences(leftWords: string[], rightWords: string[]): number {
  const counts = new Map<string, number>()
  for (const word of leftWords.map(normalizeWord)) counts.set(word, (counts.get(word) ?? 0) + 1)
  for (const word of rightWords.map(normalizeWord)) counts.set(word, (counts.get(word) ?? 0) - 1)
  return [...counts.values()].reduce((total, count) => total + Math.abs(count), 0)
}

/**
 * After a pause, iOS 18 can restart its partial text without a final for the previous text.
 * A revision keeps most of `previousWords`, whereas a restart is much shorter or shares no word.
 */
export function startsNewUtterance(
  previousWords: string[],
  nextWords: string[],
  isAfterPause: boolean
): boolean {
  const isMuchShorter = nextWords.length * 2 <= previousWords.length
  const isUnrelated =
    isAfterPause &&
    countWordDifferences(previousWords, nextWords) === previousWords.length + nextWords.length
  if (!isMuchShorter && !isUnrelated) return false
  // Covers joined words ("face time", "FaceTime") and a word that is still growing.
  if (normalizeWord(nextWords.join('')).startsWith(normalizeWord(previousWords.join(''))))
    return false

  // Number formatting also shortens text: "four one five" becomes "415".
  const hasDigits = nextWords.some((word) => /\d/.test(word))
  const hasSameFirstWord = hasWordPrefix(previousWords, nextWords.slice(0, 1))
  if (hasSameFirstWord) return isAfterPause && !hasDigits
  return isAfterPause || (previousWords.length >= MIN_STABLE_WORD_COUNT && !hasDigits)
}

/** Recognisers revise case and punctuation freely, so comparisons ignore both. */
function normalizeWord(word: string): string {
  return word.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '')
}
