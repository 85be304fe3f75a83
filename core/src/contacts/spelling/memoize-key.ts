/** Enough for the words of one lookup, whose matchers ask for the same keys several times. */
const MAX_CACHE_SIZE = 32

export function memoizeKey(computeKey: (word: string) => string): (word: string) => string {
  const keysByWord = new Map<string, string>()
  return (word) => {
    const cachedKey = keysByWord.get(word)
    if (cachedKey !== undefined) return cachedKey

    if (keysByWord.size >= MAX_CACHE_SIZE) keysByWord.clear()
    const key = computeKey(word)
    keysByWord.set(word, key)
    return key
  }
}
