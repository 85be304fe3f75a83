import { normalizeTranscript, tokenize } from '@sayso/core/grammar'

const CONTRACTION_REPLACEMENTS: [RegExp, string][] = [
  [/\b(?:can't|cannot)\b/g, 'can not'],
  [/\bwon't\b/g, 'will not'],
  [/\blet's\b/g, 'let us'],
  [/n't\b/g, ' not'],
  [/'m\b/g, ' am'],
  [/'re\b/g, ' are'],
  [/'ll\b/g, ' will'],
  [/'ve\b/g, ' have'],
  [/'([sd])\b/g, ' $1'],
]
const AMBIGUOUS_CONTRACTIONS = new Map([
  ['s', ['is', 'has']],
  ['d', ['would', 'had']],
])

/** Ignores case, punctuation outside numbers, apostrophe style, contractions and "please". */
export function areTextsEquivalent(first: string, second: string): boolean {
  const firstWords = listComparableWords(first)
  const secondWords = listComparableWords(second)
  return (
    firstWords.length === secondWords.length &&
    firstWords.every((word, index) => areWordsEquivalent(word, secondWords[index] ?? ''))
  )
}

function areWordsEquivalent(first: string, second: string): boolean {
  return first === second || isContractionOf(first, second) || isContractionOf(second, first)
}

function isContractionOf(contraction: string, word: string): boolean {
  return AMBIGUOUS_CONTRACTIONS.get(contraction)?.includes(word) ?? false
}

function listComparableWords(text: string): string[] {
  const expandedText = CONTRACTION_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normalizeTranscript(text).toLowerCase()
  )
  return tokenize(expandedText)
    .filter(({ kind, key }) => kind !== 'punctuation' && key !== 'please')
    .flatMap(({ kind, key }) => (kind === 'word' ? key.replace(/['.]/g, '').split('-') : [key]))
}
