export interface Match<Value> {
  value: Value
  /** The index of the first word after the match. */
  end: number
}

interface TrieNode<Value> {
  value?: Value
  children: Map<string, TrieNode<Value>>
}

type KeyedWords = readonly { key: string }[]
type Entry<Value> = readonly [pattern: string, value: Value]

/**
 * Maps phrases to values. In a pattern, `|` separates alternatives, `( )` groups them and `[ ]` is
 * optional: "(call|ring) [up]" stands for four phrases. A later entry overrides an earlier one.
 */
export class PhraseTable<Value> {
  private readonly entries: readonly Entry<Value>[]
  private root: TrieNode<Value> | undefined

  constructor(entries: readonly Entry<Value>[]) {
    this.entries = entries
  }

  /** Returns the longest phrase that starts at `words[start]`. */
  match(words: KeyedWords, start: number): Match<Value> | null {
    // Built on first use, so that the lexicons add nothing to the app's launch time.
    this.root ??= buildTrie(this.entries)
    let longestMatch: Match<Value> | null = null
    let node = this.root.children.get(words[start]?.key ?? '')
    for (let end = start + 1; node; end++) {
      if (node.value !== undefined) longestMatch = { value: node.value, end }
      node = node.children.get(words[end]?.key ?? '')
    }
    return longestMatch
  }

  has(words: KeyedWords, start: number): boolean {
    return this.match(words, start) !== null
  }

  /** Returns the index after the run of consecutive phrases at `start`. */
  skip(words: KeyedWords, start: number): number {
    let end = start
    for (let match = this.match(words, end); match; match = this.match(words, end)) end = match.end
    return end
  }
}

export type PhraseSet = PhraseTable<true>

export function createPhraseSet(...patterns: string[]): PhraseSet {
  return new PhraseTable(patterns.map((pattern) => [pattern, true]))
}

/** True when a phrase of any of `tables` starts at `words[start]`. */
export function hasAnyPhrase(
  words: KeyedWords,
  start: number,
  tables: PhraseTable<unknown>[]
): boolean {
  return tables.some((table) => table.has(words, start))
}

function buildTrie<Value>(entries: readonly Entry<Value>[]): TrieNode<Value> {
  const root: TrieNode<Value> = { children: new Map() }
  for (const [pattern, value] of entries) {
    for (const phrase of expandPattern(pattern)) {
      insertPhrase(root, phrase, value)
      // Typed text often omits apostrophes: "dont", "im".
      if (phrase.includes("'")) insertPhrase(root, phrase.replaceAll("'", ''), value)
    }
  }
  return root
}

function insertPhrase<Value>(root: TrieNode<Value>, phrase: string, value: Value): void {
  let node = root
  for (const key of phrase.trim().split(/\s+/)) {
    const child = node.children.get(key) ?? { children: new Map() }
    node.children.set(key, child)
    node = child
  }
  node.value = value
}

function expandPattern(pattern: string): string[] {
  return expandAlternatives(pattern.split(/([()[\]|])/).reverse())
}

/** Pops `symbols` up to the closing bracket of the current group and returns the group's phrases. */
function expandAlternatives(symbols: string[]): string[] {
  const phrases: string[] = []
  let prefixes = ['']
  for (let symbol = symbols.pop(); symbol !== undefined; symbol = symbols.pop()) {
    if (symbol === ')' || symbol === ']') break
    if (symbol === '|') {
      phrases.push(...prefixes)
      prefixes = ['']
      continue
    }
    const suffixes = symbol === '(' || symbol === '[' ? expandAlternatives(symbols) : [symbol]
    if (symbol === '[') suffixes.push('')
    prefixes = prefixes.flatMap((prefix) => suffixes.map((suffix) => prefix + suffix))
  }
  return [...phrases, ...prefixes]
}
