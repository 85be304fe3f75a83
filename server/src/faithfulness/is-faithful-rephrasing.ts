import { isDeepStrictEqual } from 'node:util'
import type { Language } from '@sayso/core/command'
import type { RephraseInput } from '../rephrasing/index.ts'
import { ENGLISH_RULES } from './english-rules.ts'
import type { LanguageRules } from './types.ts'
import { UKRAINIAN_RULES } from './ukrainian-rules.ts'

interface Comparison {
  rules: LanguageRules
  spokenWords: string[]
  /** The built-in text, or the spoken words reordered as a direct question. */
  referenceWords: string[]
  modelWords: string[]
}

const RULES: Record<Language, LanguageRules> = { en: ENGLISH_RULES, uk: UKRAINIAN_RULES }
/** In words, between a subject and its verb. */
const MAX_SUBJECT_DISTANCE = 8

/**
 * True when `modelText` differs from `builtInText` only in which pronouns mean the recipient, or in
 * the word order of a question. Edits are allowlisted, so numbers, names, negations and all other
 * words must be identical.
 */
export function isFaithfulRephrasing(
  { body, language }: RephraseInput,
  { builtInText, modelText }: { builtInText: string; modelText: string }
): boolean {
  const rules = RULES[language]
  if (!hasSameLineBreaks(builtInText, modelText, rules)) return false

  const spokenWords = splitComparableWords(body.correctedText, rules)
  const modelWords = splitComparableWords(modelText, rules)
  const questions = body.verbClass === 'ask' ? rules.listDirectQuestions(spokenWords) : []

  return [splitComparableWords(builtInText, rules), ...questions].some((referenceWords) =>
    matchesReference({ rules, spokenWords, referenceWords, modelWords })
  )
}

/** Compares the word count of each line after the first, where a question may gain or lose a word. */
function hasSameLineBreaks(builtInText: string, modelText: string, rules: LanguageRules): boolean {
  const [builtInWordCounts, modelWordCounts] = [builtInText, modelText].map((text) =>
    text
      .split('\n')
      .slice(1)
      .map((line) => splitComparableWords(line, rules).length)
  )
  return isDeepStrictEqual(builtInWordCounts, modelWordCounts)
}

function splitComparableWords(text: string, rules: LanguageRules): string[] {
  // A final period is the only punctuation that cannot change the meaning.
  return rules.splitWords(text.replace(/\.$/, ''))
}

function matchesReference(comparison: Comparison): boolean {
  const { referenceWords, modelWords } = comparison
  return (
    modelWords.length === referenceWords.length &&
    modelWords.every(
      (word, index) => word === referenceWords[index] || isAllowedEdit(comparison, index)
    )
  )
}

function isAllowedEdit(comparison: Comparison, index: number): boolean {
  const { spokenWords, referenceWords, modelWords } = comparison
  const modelWord = getLowerCaseWord(modelWords, index)
  const referenceWord = getLowerCaseWord(referenceWords, index)
  if (listSecondPersonForms(referenceWord, comparison, index).includes(modelWord)) return true

  // The reverse edit may only restore the spoken word. Rephrasing adds and removes words at the
  // start of a text, so that word is at the same offset from the end.
  const spokenWord = getLowerCaseWord(spokenWords, index - modelWords.length)
  return (
    modelWord === spokenWord &&
    listSecondPersonForms(modelWord, comparison, index).includes(referenceWord)
  )
}

function listSecondPersonForms(word: string, comparison: Comparison, index: number): string[] {
  const { rules } = comparison
  const pronouns = rules.secondPersonPronouns.get(word)
  if (pronouns) return pronouns
  return hasEditedSubject(comparison, index) ? rules.listSecondPersonVerbs(word) : []
}

function hasEditedSubject(comparison: Comparison, verbIndex: number): boolean {
  const { rules, referenceWords, modelWords } = comparison
  return modelWords.some(
    (word, index) =>
      Math.abs(index - verbIndex) <= MAX_SUBJECT_DISTANCE &&
      word !== referenceWords[index] &&
      rules.subjectPronouns.has(word.toLowerCase()) &&
      rules.canBeVerbOfSubject(modelWords, verbIndex, index)
  )
}

function getLowerCaseWord(words: string[], index: number): string {
  return words.at(index)?.toLowerCase() ?? ''
}
