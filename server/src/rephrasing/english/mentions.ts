import type { Mention, PronounMention } from '../coreference.ts'
import type { Mood } from '../segments.ts'
import { createWordSet, getKey, getPhrase, type BodyToken } from '../tokens.ts'
import { isReportingVerb } from './boundaries.ts'
import {
  AUXILIARIES,
  COORDINATORS,
  DETERMINERS,
  isClauseOpener,
  splitClitic,
} from './function-words.ts'
import { getBaseForm, getPrimaryTag, hasTag } from './lexicon.ts'
import { createPersonMention } from './people.ts'
import { describePronoun } from './pronouns.ts'

const SPEAKER_PRONOUNS = createWordSet('i we me us')
const OTHER_SUBJECTS = createWordSet('there someone somebody anyone anybody everyone nobody')
/** Words that take a clause with no "that". */
const BRIDGE_WORDS = createWordSet('say think know hope hear guess believe sure')
/** At the start of a body these omit "I" ("miss her"); any other verb there is an imperative. */
const ELLIPTICAL_VERBS = createWordSet('love miss see thank meet hope wish need')
/** After one of these, a request describes what someone else does: "ask Mike if he can". */
const DELEGATING_VERBS = createWordSet('ask tell remind see')
/** In a request these phrases qualify the recipient's own action, whoever else was mentioned. */
const AVAILABILITY_PHRASE =
  /^(?:on \w+ way|(?:when|whenever|if|as) \w+ (?:can|has time|(?:has|gets) a (?:chance|minute|moment))) /
/** In a request these phrases are not about a pet or a professional: "feed the dog before he leaves". */
const ERRAND_PHRASE =
  /^(?:about (?:his|her) \w+|(?:when|before|after) \w+ (?:leaves|goes|gets (?:home|back))) /
const CLAUSE_START: Mention = { type: 'subject', referent: 'unknown' }

/** Lists the people, pronouns and clause starts of `tokens` in order. */
export function listMentions(tokens: readonly BodyToken[], firstMood: Mood): Mention[] {
  const mentions: Mention[] = []
  let isRecipientAction = firstMood === 'request'
  for (const [index, token] of tokens.entries()) {
    const key = splitClitic(token.key).host
    const pronoun = describePronoun(tokens, index)
    isRecipientAction &&= !DELEGATING_VERBS.has(key)
    if (pronoun) {
      const antecedents = isRecipientAction ? getAntecedentsInRequest(tokens, index) : 'any'
      mentions.push({ type: 'pronoun', index, ...pronoun, antecedents })
      // In "wants her to call him" the infinitive has a subject of its own.
      if (getKey(tokens, index + 1) === 'to') mentions.push(CLAUSE_START)
    } else if (SPEAKER_PRONOUNS.has(key)) {
      mentions.push({ type: 'subject', referent: 'speaker' })
    } else if (index === 0 && startsWithImperative(tokens)) {
      mentions.push({ type: 'subject', referent: 'recipient' })
    } else if (startsClause(tokens, index)) {
      mentions.push(CLAUSE_START)
    } else if (getPrimaryTag(key) === 'NNS' && token.text === token.key) {
      mentions.push({ type: 'noun', gender: 'plural', isSalient: false, isSubject: false })
    } else {
      const person = createPersonMention(tokens, index)
      if (person) mentions.push(person)
    }
  }
  return mentions
}

function getAntecedentsInRequest(
  tokens: readonly BodyToken[],
  pronounIndex: number
): PronounMention['antecedents'] {
  const phrase = getPhrase(tokens, pronounIndex - 1)
  if (AVAILABILITY_PHRASE.test(phrase)) return 'none'
  return ERRAND_PHRASE.test(phrase) ? 'salient' : 'any'
}

function startsWithImperative(tokens: readonly BodyToken[]): boolean {
  const verb = getKey(tokens, 0)
  const isBaseForm = hasTag(verb, 'VB') && getBaseForm(verb) === verb
  return isBaseForm && !ELLIPTICAL_VERBS.has(verb) && describePronoun(tokens, 1)?.role === 'object'
}

function startsClause(tokens: readonly BodyToken[], index: number): boolean {
  const { host, clitic } = splitClitic(getKey(tokens, index))
  const nextKey = getKey(tokens, index + 1)
  if (host === 'it') return clitic !== '' || AUXILIARIES.has(nextKey)
  if (COORDINATORS.has(host)) return DETERMINERS.has(nextKey)
  // In "a package waiting for her" the participle has a subject of its own.
  if (getPrimaryTag(host) === 'VBG') {
    return getPrimaryTag(getKey(tokens, index - 1)).startsWith('NN')
  }
  return (
    tokens[index]?.kind === 'punctuation' ||
    isClauseOpener(host) ||
    OTHER_SUBJECTS.has(host) ||
    BRIDGE_WORDS.has(getBaseForm(host)) ||
    isReportingVerb(tokens, index)
  )
}
