import { createWordSet } from '../tokens.ts'
import { getPrimaryTag } from './lexicon.ts'

export const WH_WORDS = createWordSet('what which who whom whose where when why how')
export const POLAR_MARKERS = createWordSet('if whether')
export const COORDINATORS = createWordSet('and but or then')
const SUBORDINATORS = createWordSet(`
  that if whether because cause so while until till unless although though since once as
  whenever wherever whatever
`)
const SUBJECT_PRONOUNS = createWordSet('i you he she it we they')
export const OBJECT_PRONOUNS = createWordSet(`
  me you him her it us them anything something everything nothing anyone someone everyone
  anybody somebody everybody
`)
export const DETERMINERS = createWordSet(`
  a an the this that these those my your his her its our their some any no every each another
  all both enough
`)
export const PREPOSITIONS = createWordSet(`
  about above across after against along around at before behind below beside between by down
  during for from in inside into like near of off on onto out outside over past than through to
  toward towards under up upon via with within without
`)
export const AUXILIARIES = createWordSet(`
  am is are was were do does did have has had can could will would shall should may might must
  isn't aren't wasn't weren't don't doesn't didn't haven't hasn't hadn't can't cannot couldn't
  won't wouldn't shouldn't mustn't isnt arent wasnt werent dont doesnt didnt havent hasnt cant wont
`)
export const TIME_WORDS = createWordSet(`
  today tonight tomorrow yesterday now later soon earlier yet again asap sometime anytime
  monday tuesday wednesday thursday friday saturday sunday
`)

const MEDIAL_ADVERBS = createWordSet(`
  not never ever always often sometimes still just already also even almost only all both maybe
  kinda seldom
`)
const CLITIC_HOSTS = createWordSet(`
  i you he she it we they there that everything everyone everybody anything anyone anybody
  something someone somebody what who where when why how
`)

/** True for an adverb that can stand between a subject and its verb. */
export function isMedialAdverb(key: string): boolean {
  return MEDIAL_ADVERBS.has(key) || (key.endsWith('ly') && getPrimaryTag(key) === 'RB')
}

export function isClauseOpener(key: string): boolean {
  return SUBORDINATORS.has(key) || WH_WORDS.has(key)
}

/** Splits "he's" into its host "he" and its clitic "'s". The clitic is empty when there is none. */
export function splitClitic(key: string): { host: string; clitic: string } {
  const apostropheIndex = key.search(/'(?:s|m|re|ve|ll|d)$/)
  if (apostropheIndex < 0) return { host: key, clitic: '' }
  return { host: key.slice(0, apostropheIndex), clitic: key.slice(apostropheIndex) }
}

/** True for "he's" and "Anna'll". False for "Anna's", which may be a possessive. */
export function hasVerbClitic(key: string): boolean {
  const { host, clitic } = splitClitic(key)
  return clitic !== '' && (clitic !== "'s" || CLITIC_HOSTS.has(host))
}

export function isSubjectPronoun(key: string): boolean {
  return SUBJECT_PRONOUNS.has(splitClitic(key).host)
}

/** True for a subject pronoun that cannot be an object, unlike "it" and "you". */
export function isNominativePronoun(key: string): boolean {
  return isSubjectPronoun(key) && !OBJECT_PRONOUNS.has(key)
}
