import type { Mention, PronounMention } from '../coreference.ts'
import type { Mood } from '../segments.ts'
import { createWordSet, getKey, getPhrase, type BodyToken } from '../tokens.ts'
import { isReportingVerb } from './boundaries.ts'
import {
  AUXILIARIES,
  COORDINATORS,
  DETERMINERS,
  hasVerbClitic,
  isClauseOpener,
  isMedialAdverb,
  PREPOSITIONS,
  splitClitic,
  TIME_WORDS,
} from './function-words.ts'
import { getBaseForm, getPrimaryTag, hasTag } from './lexicon.ts'
import { createPersonMention, isPersonWord } from './people.ts'
import { describePronoun } from './pronouns.ts'

const SPEAKER_PRONOUNS = createWordSet('i we me us')
const OTHER_SUBJECTS = createWordSet('there anyone anybody everyone nobody')
const INDEFINITE_PEOPLE = createWordSet('someone somebody')
const INFINITIVE_MARKERS = createWordSet('to gonna wanna')
/** Past actions that their object can be unaware of: "I sent him the photos". */
const REMOTE_ACTION_VERBS = createWordSet(`
  send leave buy get make order book save miss call text email pay venmo add invite try
`)
/** Words that take a clause with no "that". */
const BRIDGE_WORDS = createWordSet('say think know hope hear guess believe sure')
/** At the start of a clause these omit "I" ("miss her"); any other verb there is an imperative. */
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
      mentions.push({
        type: 'pronoun',
        index,
        ...pronoun,
        antecedents,
        suggestsThirdParty: describesSharedEvent(tokens, index),
        isInRunOnClause: isInRunOnClause(tokens, index),
      })
      // In "wants her to call him" the infinitive has a subject of its own.
      if (getKey(tokens, index + 1) === 'to') mentions.push(CLAUSE_START)
    } else if (SPEAKER_PRONOUNS.has(key)) {
      // In "Tom and I will meet him" Tom remains the subject.
      const previous = mentions.at(-1)
      const isJointSubject =
        previous?.type === 'noun' &&
        previous.isSubject &&
        getKey(tokens, index - 1) === 'and' &&
        isPersonWord(tokens, index - 2)
      if (!isJointSubject) mentions.push({ type: 'subject', referent: 'speaker' })
    } else if (INDEFINITE_PEOPLE.has(key)) {
      mentions.push({ type: 'noun', gender: null, isSalient: false, isSubject: true })
    } else if (isImperative(tokens, index)) {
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

/** True when nothing links the pronoun's verb to the subject: "Kate is upset go talk to her". */
function isInRunOnClause(tokens: readonly BodyToken[], pronounIndex: number): boolean {
  const verbIndex = findGovernorIndex(tokens, pronounIndex)
  if (!hasTag(getKey(tokens, verbIndex), 'VB', 'VBD')) return false
  const linkIndex = verbIndex - (isMedialAdverb(getKey(tokens, verbIndex - 1)) ? 2 : 1)
  const link = getKey(tokens, linkIndex)
  const isLinked =
    [AUXILIARIES, COORDINATORS, DETERMINERS, INFINITIVE_MARKERS].some((words) => words.has(link)) ||
    hasVerbClitic(link) ||
    INDEFINITE_PEOPLE.has(link) ||
    isPersonWord(tokens, linkIndex)
  return !isLinked
}

/** True for "I dropped her off" and "I'm with her", which the person concerned already knows. */
function describesSharedEvent(tokens: readonly BodyToken[], pronounIndex: number): boolean {
  if (/^(?:i'm|am|we're|are) with /.test(getPhrase(tokens, pronounIndex - 2))) return true
  const verb = getKey(tokens, findGovernorIndex(tokens, pronounIndex))
  const baseForm = getBaseForm(verb)
  return (
    hasTag(verb, 'VBD', 'VBN') && !REMOTE_ACTION_VERBS.has(baseForm) && getPrimaryTag(verb) !== 'VB'
  )
}

/** Returns the index of the word whose object the pronoun is, directly or through a preposition. */
function findGovernorIndex(tokens: readonly BodyToken[], pronounIndex: number): number {
  return pronounIndex - (PREPOSITIONS.has(getKey(tokens, pronounIndex - 1)) ? 2 : 1)
}

function getAntecedentsInRequest(
  tokens: readonly BodyToken[],
  pronounIndex: number
): PronounMention['antecedents'] {
  const phrase = getPhrase(tokens, pronounIndex - 1)
  if (AVAILABILITY_PHRASE.test(phrase)) return 'none'
  return ERRAND_PHRASE.test(phrase) ? 'salient' : 'any'
}

function isImperative(tokens: readonly BodyToken[], index: number): boolean {
  const previousKey = getKey(tokens, index - 1)
  if (index > 0 && previousKey !== 'please' && !TIME_WORDS.has(previousKey)) return false
  if (isReportingVerb(tokens, index)) return false
  const verb = getKey(tokens, index)
  const isBaseForm = hasTag(verb, 'VB') && getBaseForm(verb) === verb
  return (
    isBaseForm &&
    !ELLIPTICAL_VERBS.has(verb) &&
    describePronoun(tokens, index + 1)?.role === 'object'
  )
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
