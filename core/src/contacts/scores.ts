/** The kinds of match, in falling order of trust. A name scores as its weakest word. */
export const SCORES = {
  /** The whole display name or nickname, in any grammatical case. */
  exact: 1,
  /** A synonym of a whole name that is a kinship word: "Mum" for Mom. */
  kinship: 0.95,
  firstName: 0.9,
  /** Any other words of the name, such as the family name. */
  namePart: 0.85,
  /** A synonym of part of the name: "grandfather" for Grandpa Joe. */
  kinshipPart: 0.75,
  relation: 0.7,
  shortForm: 0.65,
  transliteration: 0.6,
  homophone: 0.55,
  /** A full name for a saved short form, or another short form of the same name. */
  relatedForm: 0.5,
  company: 0.45,
  trade: 0.4,
  /** A match after a title or a generic noun of the query was ignored. */
  partialQuery: 0.35,
  /** A shared stem, a clipped name or a one-letter difference. */
  similar: 0.3,
} as const

/** Ranges of scores that are too close to choose between, so they share a chooser. */
const CHOOSER_RANGES = [
  { max: SCORES.firstName, min: SCORES.namePart },
  { max: SCORES.shortForm, min: SCORES.homophone },
]

/** Returns the lowest score that is offered beside a match with `bestScore`. */
export function getMinOfferedScore(bestScore: number): number {
  const range = CHOOSER_RANGES.find(({ min, max }) => min <= bestScore && bestScore <= max)
  return range?.min ?? bestScore
}
