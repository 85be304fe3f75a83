import type { BodyToken } from './tokens.ts'

/** The agreement class of a noun or pronoun. Plurals have no gender in either language. */
export type Gender = 'masculine' | 'feminine' | 'plural'

export interface NounMention {
  type: 'noun'
  /** Null for a singular noun of unknown gender. */
  gender: Gender | null
  /** True for a name or a relative. False for a thing, and for an English pet or role noun. */
  isSalient: boolean
  isSubject: boolean
}

export interface PronounMention {
  type: 'pronoun'
  index: number
  gender: Gender
  /** An `object` cannot refer to the subject of its own clause; an `oblique` ("with him") can. */
  role: 'subject' | 'object' | 'oblique' | 'possessive' | 'reflexive'
  /** Which earlier nouns it could refer to instead of the recipient. */
  antecedents: 'any' | 'salient' | 'none'
  /** True when the clause would be no news to the recipient if it were about them: "I found her". */
  suggestsThirdParty: boolean
  /** True when it can belong to a new clause that no conjunction or punctuation marks. */
  isInRunOnClause: boolean
}

/** The start of a clause, or a subject that is neither a noun nor a third-person pronoun. */
interface SubjectMention {
  type: 'subject'
  referent: 'recipient' | 'speaker' | 'unknown'
}

export type Mention = NounMention | PronounMention | SubjectMention

interface DiscourseState {
  recipientGender: Gender | null
  /** True once the command's wording or an earlier pronoun shows that the speech is reported. */
  isReported: boolean
  hasSpeaker: boolean
  subject: NounMention | SubjectMention['referent']
  salientCounts: Record<Gender, number>
  otherCounts: Record<Gender, number>
}

/**
 * Sets `isRecipient` on each pronoun of `mentions` that can only refer to the recipient. A pronoun
 * with another possible antecedent is left unmarked.
 */
export function markRecipientPronouns(
  tokens: readonly BodyToken[],
  mentions: readonly Mention[],
  context: Pick<DiscourseState, 'recipientGender' | 'isReported' | 'subject'>
): BodyToken[] {
  const state: DiscourseState = {
    ...context,
    hasSpeaker: false,
    salientCounts: { masculine: 0, feminine: 0, plural: 0 },
    otherCounts: { masculine: 0, feminine: 0, plural: 0 },
  }
  const recipientIndexes = new Set<number>()
  for (const mention of mentions) {
    if (mention.type === 'subject') {
      state.subject = mention.referent
      state.hasSpeaker ||= mention.referent === 'speaker'
    } else if (mention.type === 'noun') {
      addAntecedent(state, mention)
    } else if (refersToRecipient(state, mention)) {
      recipientIndexes.add(mention.index)
      state.recipientGender = mention.gender
      state.isReported = true
      if (mention.role === 'subject') state.subject = 'recipient'
    } else {
      addAntecedent(state, describeThirdParty(state, mention))
    }
  }
  return tokens.map((token, index) =>
    recipientIndexes.has(index) ? { ...token, isRecipient: true } : token
  )
}

function refersToRecipient(state: DiscourseState, pronoun: PronounMention): boolean {
  const { gender, role, antecedents } = pronoun
  const { subject } = state
  if (!listGenders(state.recipientGender).includes(gender)) return false
  if (!state.isReported && !impliesReportedSpeech(state, pronoun)) return false
  if (subject === 'recipient' && role === 'reflexive') return true
  if (subject === 'recipient' && role === 'object') return false
  if (antecedents === 'none') return true

  // In "Sarah called her" the subject is not a possible antecedent: that would be "herself".
  const excludesSubject =
    role === 'object' &&
    !pronoun.isInRunOnClause &&
    typeof subject === 'object' &&
    listGenders(subject.gender).includes(gender) &&
    (subject.isSalient || antecedents === 'any')
  const otherCount = antecedents === 'any' ? state.otherCounts[gender] : 0
  return state.salientCounts[gender] + otherCount === (excludesSubject ? 1 : 0)
}

/** "I'll call him" and "his package came" are reports. "He said yes" and "call him" may be verbatim. */
function impliesReportedSpeech(state: DiscourseState, pronoun: PronounMention): boolean {
  if (pronoun.role === 'possessive') return true
  return pronoun.role !== 'subject' && state.hasSpeaker && !pronoun.suggestsThirdParty
}

/** An unmarked pronoun introduces a salient person unless an earlier noun accounts for it. */
function describeThirdParty(state: DiscourseState, pronoun: PronounMention): NounMention {
  const { gender, role, antecedents } = pronoun
  const isSalient = antecedents !== 'any' || state.otherCounts[gender] === 0
  return { type: 'noun', gender, isSalient, isSubject: role === 'subject' }
}

function addAntecedent(state: DiscourseState, noun: NounMention): void {
  const counts = noun.isSalient ? state.salientCounts : state.otherCounts
  for (const gender of listGenders(noun.gender)) counts[gender] += 1
  if (noun.isSubject) state.subject = noun
}

function listGenders(gender: Gender | null): Gender[] {
  return gender ? [gender] : ['masculine', 'feminine']
}
