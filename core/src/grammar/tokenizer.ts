export interface Token {
  /** As written: `source.slice(start, end)`. */
  text: string
  /** `text` in lower case, for lookups. */
  key: string
  /** `number` starts with a digit or "+". `symbol` covers emoji, emoticons, currency signs and the rest. */
  kind: 'word' | 'number' | 'punctuation' | 'symbol'
  start: number
  end: number
}

// An alphanumeric run with its inner connectors (' - _ @ & . and, between digits, , : /), an
// emoticon between spaces, or any other character.
const TOKEN_PATTERN =
  /(?:\+(?=\d))?[\p{L}\p{N}](?:[\p{L}\p{N}\p{M}]|['_@&.-](?=[\p{L}\p{N}])|(?<=\d)[,:/](?=\d))*|(?<!\S)[:;]'?-?(?:[()]+|[DPp*/])(?!\S)|\S/gu

// A run of whitespace or control characters, other than a single space.
const IRREGULAR_WHITESPACE_PATTERN = /[\s\p{Cc}]{2,}|(?! )[\s\p{Cc}]/gu

// NFC takes quadratic time on a run of combining marks. Unicode's stream-safe limit is 30.
const EXCESS_MARKS_PATTERN = /(\p{M}{30})\p{M}+/gu

/**
 * Returns `transcript` in NFC with straight apostrophes and single spaces. Line breaks are kept;
 * other control characters, invisible formatting marks and lone surrogates are removed. Idempotent.
 */
export function normalizeTranscript(transcript: string): string {
  return transcript
    .replace(/[\p{Cs}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/gu, '')
    .replace(IRREGULAR_WHITESPACE_PATTERN, (whitespace) => whitespace.replace(/[^\n]/g, '') || ' ')
    .replace(EXCESS_MARKS_PATTERN, '$1')
    .normalize('NFC')
    .replace(/[‘’ʼ`´]/g, "'")
    .trim()
}

/**
 * Splits normalized `text` into tokens. Contractions, hyphenated words, e-mail addresses and
 * numbers such as "6:30" or "1,200.50" are one token each.
 */
export function tokenize(text: string): Token[] {
  // `matchAll` would clone the pattern on every call, which costs more than a short command's matching.
  const tokens: Token[] = []
  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    tokens.push({
      text: match[0],
      key: match[0].toLowerCase(),
      kind: classifyToken(match[0]),
      start: match.index,
      end: match.index + match[0].length,
    })
  }
  return tokens
}

function classifyToken(text: string): Token['kind'] {
  if (/^\p{L}/u.test(text)) return 'word'
  if (/^\+?\p{N}/u.test(text)) return 'number'
  return /^\p{P}$/u.test(text) ? 'punctuation' : 'symbol'
}
