import type { Gender, Mention, PronounMention } from '../coreference.ts'
import type { Mood } from '../segments.ts'
import { createWordSet, getKey, skipWhile, type BodyToken } from '../tokens.ts'
import { AUXILIARIES, isClauseOpener, isMedialAdverb, splitClitic } from './function-words.ts'
import { getBaseForm, getPrimaryTag, hasTag } from './lexicon.ts'
import { getWordGender, isPersonWord } from './people.ts'
import { describePronoun } from './pronouns.ts'
import { isReportingVerb } from './speech-acts.ts'

const SPEAKER_PRONOUNS = createWordSet('i we me us')
const OTHER_SUBJECTS = createWordSet('they there someone somebody anyone anybody everyone nobody')
/** Verbs that take a clause with no "that". */
const BRIDGE_VERBS = createWordSet('say think know hope hear guess believe sure')
/** After these prepositions a plain pronoun can refer to the subject: "he took it with him". */
const LOCATIVE_PREPOSITIONS = createWordSet('with on behind near beside around')
/** Heads of compounds such as "dentist appointment", which introduce no person. */
const COMPOUND_HEADS = createWordSet('appointment office visit food shower day note')

/** Lists the people, pronouns and clause starts of `tokens` in order. */
export function listMentions(tokens: readonly BodyToken[], firstMood: Mood): Mention[] {
  const isRequest = firstMood === 'request'
  const mentions: Mention[] = isRequest ? [{ type: 'subject', referent: 'recipient' }] : []
  let hasThirdPartySubject = false
  for (const [index, token] of tokens.entries()) {
    const key = splitClitic(token.key).host
    const pronoun = describePronoun(tokens, index)
    if (pronoun) {
      const isFormula = isRequest && !hasThirdPartySubject && isRequestFormula(tokens, index)
      mentions.push(createPronounMention(tokens, index, pronoun, isFormula))
      // In "wants her to call him" the infinitive has a subject of its own.
      if (getKey(tokens, index + 1) === 'to')
        mentions.push({ type: 'subject', referent: 'unknown' })
    } else if (SPEAKER_PRONOUNS.has(key)) {
      mentions.push({ type: 'subject', referent: 'speaker' })
    } else if (startsClause(tokens, index)) {
      mentions.push({ type: 'subject', referent: 'unknown' })
    } else if (isPersonWord(tokens, index)) {
      const person = createPersonMention(tokens, index)
      mentions.push(...person)
      hasThirdPartySubject ||= getKey(tokens, index + 1) === 'to'
    } else if (getPrimaryTag(key) === 'NNS') {
      mentions.push({ type: 'noun', gender: 'plural', isAnimate: true, isSubject: false })
    }
    hasThirdPartySubject ||= key === 'ask' || key === 'see'
  }
  return mentions
}

function createPronounMention(
  tokens: readonly BodyToken[],
  index: number,
  { gender, role }: Pick<PronounMention, 'gender' | 'role'>,
  isFormula: boolean
): PronounMention {
  const isOblique = role === 'object' && LOCATIVE_PREPOSITIONS.has(getKey(tokens, index - 1))
  const antecedents = isFormula ? 'none' : 'animate'
  return { type: 'pronoun', index, gender, role: isOblique ? 'oblique' : role, antecedents }
}

/** Adjacent person words ("Aunt Linda") give one mention, which the first of them creates. */
function createPersonMention(tokens: readonly BodyToken[], index: number): Mention[] {
  const continuesName = (_key: string, wordIndex: number): boolean =>
    isPersonWord(tokens, wordIndex) &&
    isPersonWord(tokens, wordIndex - 1) &&
    !getKey(tokens, wordIndex - 1).endsWith("'s")
  if (continuesName('', index)) return []
  const end = skipWhile(tokens, index + 1, continuesName)
  if (COMPOUND_HEADS.has(getKey(tokens, end))) return []

  const genders = tokens.slice(index, end).map(({ key }) => getWordGender(splitClitic(key).host))
  const gender: Gender | null = genders.find((value) => value !== null) ?? null
  const verbKey = getKey(tokens, skipWhile(tokens, end, isMedialAdverb))
  const isSubject = AUXILIARIES.has(verbKey) || hasTag(verbKey, 'VBD', 'VBZ')
  return [{ type: 'noun', gender, isAnimate: true, isSubject }]
}

function startsClause(tokens: readonly BodyToken[], index: number): boolean {
  const key = splitClitic(getKey(tokens, index)).host
  if (key === 'it')
    return getKey(tokens, index) !== key || AUXILIARIES.has(getKey(tokens, index + 1))
  return (
    tokens[index]?.kind === 'punctuation' ||
    isClauseOpener(key) ||
    OTHER_SUBJECTS.has(key) ||
    BRIDGE_VERBS.has(getBaseForm(key)) ||
    isReportingVerb(tokens, index)
  )
}

/** In a request, "on his way" and "when she can" qualify the recipient's own action. */
function isRequestFormula(tokens: readonly BodyToken[], index: number): boolean {
  const phrase = [-1, 1, 2, 3].map((offset) => getKey(tokens, index + offset)).join(' ')
  return /^(?:on way|(?:when|whenever|if|as) (?:can|has time|(?:has|gets) a (?:chance|minute|moment))) /.test(
    `${phrase} `
  )
}
