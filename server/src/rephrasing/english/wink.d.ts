// Neither package ships type declarations.

declare module 'wink-lexicon' {
  const winkLexicon: {
    /** Penn Treebank tags by lower-case word, the most frequent tag first. */
    lexicon: Record<string, readonly string[] | undefined>
    /** The index of each WordNet lemma in `wnWordSenses`. */
    wnWords: Record<string, number | undefined>
    /** The indexes in `wnSenses` of each lemma's senses. */
    wnWordSenses: readonly (readonly number[])[]
    /** WordNet's semantic classes, such as "noun.person". */
    wnSenses: readonly string[]
  }
  export default winkLexicon
}

declare module 'wink-lemmatizer' {
  /** Each function returns its argument when WordNet has no lemma for it. */
  const winkLemmatizer: Record<'noun' | 'verb', (word: string) => string>
  export default winkLemmatizer
}
