// Neither package ships type declarations.

declare module 'wink-lexicon' {
  const winkLexicon: {
    /** Penn Treebank tags by lower-case word, the most frequent tag first. */
    lexicon: Record<string, readonly string[] | undefined>
  }
  export default winkLexicon
}

declare module 'wink-lemmatizer' {
  /** Each function returns its argument when WordNet has no lemma for it. */
  const winkLemmatizer: Record<'noun' | 'verb', (word: string) => string>
  export default winkLemmatizer
}
