/** The values of `CommandParse.confidence`. They rank interpretations and are not probabilities. */
export const CONFIDENCE = {
  /** The wording marks where the name ends. */
  explicit: 0.95,
  /** The end of the name is inferred from word classes. */
  inferred: 0.8,
  /** The interpretation leaves spoken words unused, or names nobody. */
  partial: 0.6,
  /** Plausible only if the address book has that name. */
  alternative: 0.4,
} as const
