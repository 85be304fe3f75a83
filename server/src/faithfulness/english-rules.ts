import { expandClitic } from '../rephrasing/english/auxiliaries.ts'
import {
  AUXILIARIES,
  hasVerbClitic,
  isMedialAdverb,
  splitClitic,
} from '../rephrasing/english/function-words.ts'
import { getBaseForm } from '../rephrasing/english/lexicon.ts'
import { tokenizeBody } from '../rephrasing/tokens.ts'
import { listDirectQuestions } from './english-questions.ts'
import type { LanguageRules } from './types.ts'

const IRREGULAR_SECOND_PERSON_VERBS = new Map([
  ['is', 'are'],
  ["isn't", "aren't"],
  ['was', 'were'],
  ["wasn't", "weren't"],
  ["hasn't", "haven't"],
  ["doesn't", "don't"],
])

export const ENGLISH_RULES: LanguageRules = {
  splitWords(text) {
    const tokens = tokenizeBody(text)
    return tokens.flatMap((token, index) =>
      hasVerbClitic(token.key)
        ? [splitClitic(token.text).host, expandClitic(tokens, index)]
        : [token.text]
    )
  },

  secondPersonPronouns: new Map([
    ['he', ['you']],
    ['she', ['you']],
    ['they', ['you']],
    ['him', ['you']],
    ['her', ['you', 'your']],
    ['them', ['you']],
    ['his', ['your', 'yours']],
    ['hers', ['yours']],
    ['their', ['your']],
    ['theirs', ['yours']],
    ['himself', ['yourself']],
    ['herself', ['yourself']],
    ['themselves', ['yourselves']],
  ]),

  subjectPronouns: new Set(['you', 'he', 'she', 'they']),

  listSecondPersonVerbs(word) {
    const irregularForm = IRREGULAR_SECOND_PERSON_VERBS.get(word)
    if (irregularForm) return [irregularForm]
    return word.endsWith('s') ? [getBaseForm(word)] : []
  },

  // Many plural nouns are also verbs ("tickets"), so only the verb's own position qualifies.
  canBeVerbOfSubject(words, verbIndex, subjectIndex) {
    if (verbIndex === subjectIndex - 1)
      return AUXILIARIES.has(words[verbIndex]?.toLowerCase() ?? '')
    const interveningWords = words.slice(subjectIndex + 1, verbIndex)
    return verbIndex > subjectIndex && interveningWords.every(isMedialAdverb)
  },

  listDirectQuestions,
}
