/** The edits that a model may make in one language. Table entries are in lower case. */
export interface LanguageRules {
  /** Returns the words, numbers, symbols and punctuation marks of `text`. */
  splitWords(text: string): string[]
  /** Third-person pronouns, each with the second-person pronouns that can replace it. */
  secondPersonPronouns: Map<string, string[]>
  /** Second- and third-person subject pronouns. */
  subjectPronouns: Set<string>
  /** Returns the second-person forms that `word` would have if it were a third-person verb. */
  listSecondPersonVerbs(word: string): string[]
  canBeVerbOfSubject(words: string[], verbIndex: number, subjectIndex: number): boolean
  /** Returns each word order in which `spokenWords` could be asked as a direct question. */
  listDirectQuestions(spokenWords: string[]): string[][]
}
