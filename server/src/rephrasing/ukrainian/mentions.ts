import type { Mention } from '../coreference.ts'
import type { Mood } from '../segments.ts'
import { getKey, type BodyToken } from '../tokens.ts'
import { isClauseOpener, SPEAKER_PRONOUNS } from './function-words.ts'
import { createNounMention } from './noun-mentions.ts'
import { describePronoun } from './pronouns.ts'
import { getReportingClass } from './speech-acts.ts'
import { getVerbForm } from './verbs.ts'

/** Verbs whose object is a person, so that an earlier inanimate noun is no antecedent. */
const PERSONAL_VERB =
  /^(?:люб|коха|цілу|обійма|обніма|суму|скуч|пиша|віта|запрош|запрос|зустрін|підвез|заїд|поговор)/

/** Lists the nouns, pronouns and clause starts of `tokens` in order. */
export function listMentions(tokens: readonly BodyToken[], firstMood: Mood): Mention[] {
  const mentions: Mention[] =
    firstMood === 'request' ? [{ type: 'subject', referent: 'recipient' }] : []
  for (const [index, { key, kind }] of tokens.entries()) {
    const pronoun = describePronoun(tokens, index)
    const noun = pronoun ? null : createNounMention(tokens, index)
    if (pronoun) {
      const antecedents = hasPersonalVerb(tokens, index) ? 'animate' : pronoun.antecedents
      mentions.push({ type: 'pronoun', index, ...pronoun, antecedents })
    } else if (noun) {
      mentions.push(noun)
    } else if (SPEAKER_PRONOUNS.has(key) || key === 'мені' || getVerbForm(key) === 'firstPerson') {
      mentions.push({ type: 'subject', referent: 'speaker' })
    } else if (
      index > 0 &&
      (kind === 'punctuation' || isClauseOpener(key) || getReportingClass(key))
    ) {
      mentions.push({ type: 'subject', referent: 'unknown' })
    }
  }
  return mentions
}

function hasPersonalVerb(tokens: readonly BodyToken[], index: number): boolean {
  return [-2, -1, 1, 2].some((offset) => PERSONAL_VERB.test(getKey(tokens, index + offset)))
}
