// With the `u` flag, a surrogate pair is one code point and does not match.
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu

/** Like `encodeURIComponent`, but replaces a lone surrogate with U+FFFD instead of throwing. */
export function percentEncode(text: string): string {
  return encodeURIComponent(text.replace(LONE_SURROGATES, '\uFFFD'))
}
