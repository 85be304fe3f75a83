/** Letters that Unicode does not decompose, and ґ, which recognizers write as г. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  ґ: 'г',
}

/** A keyboard without a Ukrainian layout leaves Latin letters in Cyrillic words. */
const CYRILLIC_HOMOGLYPHS: Record<string, string> = {
  a: 'а',
  c: 'с',
  e: 'е',
  i: 'і',
  o: 'о',
  p: 'р',
  x: 'х',
  y: 'у',
}

/**
 * Splits `text` into lower-case words without diacritics, apostrophes, punctuation or emoji.
 * Dotted initials ("A.J.") form one word. Й and ї are kept, because declension depends on them.
 */
export function splitWords(text: string): string[] {
  // Most names need nothing more, and indexing calls this several times for each card.
  const lowerCaseText = text.toLowerCase()
  if (/^[a-z ]*$|^[а-яєії ]*$/.test(lowerCaseText)) return lowerCaseText.match(/\S+/g) ?? []

  const normalizedText = text
    // Symbols go first, because NFKD would expand some of them to letters.
    .replace(/[\p{So}\u2139]|\d\ufe0f?\u20e3/gu, ' ')
    .replace(/['`´ʹʻʼ‘’′\p{Cf}]/gu, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/и\u0306/g, 'й')
    .replace(/і\u0308/g, 'ї')
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøłđðþıςґ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/(?<!\p{L})(\p{L})\.\s*(?=\p{L}(?!\p{L}))/gu, '$1')
    .replace(/&/g, ' and ')
  return (normalizedText.match(/\p{L}+|\p{N}+/gu) ?? []).map(replaceHomoglyphs)
}

export function haveSameWords(first: string, second: string): boolean {
  return splitWords(first).join(' ') === splitWords(second).join(' ')
}

/** `text` must be lower-case. */
export function hasCyrillic(text: string): boolean {
  return /[а-яєії]/.test(text)
}

function replaceHomoglyphs(word: string): string {
  if (!hasCyrillic(word)) return word
  return word.replace(/[aceiopxy]/g, (letter) => CYRILLIC_HOMOGLYPHS[letter] ?? letter)
}
