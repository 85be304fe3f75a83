/// <reference path="./wink.d.ts" />
import nlp from 'compromise/two'
import winkLemmatizer from 'wink-lemmatizer'
import winkLexicon from 'wink-lexicon'
import { createWordSet } from '../tokens.ts'

// Words are looked up one at a time: a full compromise parse costs more than the rest of a request.
const { lexicon: COMPROMISE_LEXICON } = (
  nlp.model() as { one: { lexicon: Record<string, string | string[]> } }
).one
const CATEGORIES = new Map(
  Object.entries(COMPROMISE_LEXICON).map(([word, tags]) => [word, [tags].flat()])
)

/** Verbs that are newer than WordNet. */
const MODERN_VERBS = createWordSet('text facetime venmo whatsapp skype uber rsvp unsubscribe')
const CLOSED_CLASS_TAGS = createWordSet('DT CC IN TO PRP PRP$')
const ANIMATE_SENSES = createWordSet('noun.person noun.animal')
/** Senses that many animate nouns also have: a contractor is a firm, and a raccoon is a fur. */
const COMPATIBLE_SENSES = createWordSet('noun.group noun.body noun.possession noun.substance')
const SHORT_VOWEL_STEM = /^[^aeiou]+[aeiou][^aeiouwxy]$/

export function getPrimaryTag(key: string): string {
  return getTags(key)[0] ?? ''
}

export function hasTag(key: string, ...tags: string[]): boolean {
  return getTags(key).some((tag) => tags.includes(tag))
}

/** Returns the compromise tags of `key`, such as FemaleName, Actor or City. */
export function getCategories(key: string): readonly string[] {
  return CATEGORIES.get(key) ?? []
}

/** True when `key` is a common word, whether or not it is also a name. */
export function isCommonWord(key: string): boolean {
  return key in winkLexicon.lexicon || getBaseForm(key) !== key
}

/** True when WordNet lists the noun `key` as a person or an animal, and not as an everyday thing. */
export function isAnimateNoun(key: string): boolean {
  const { wnSenses, wnWords, wnWordSenses } = winkLexicon
  const nounSenses = (wnWordSenses[wnWords[key] ?? -1] ?? [])
    .map((senseIndex) => wnSenses[senseIndex] ?? '')
    .filter((sense) => sense.startsWith('noun.'))
  return (
    nounSenses.some((sense) => ANIMATE_SENSES.has(sense)) &&
    nounSenses.every((sense) => ANIMATE_SENSES.has(sense) || COMPATIBLE_SENSES.has(sense))
  )
}

/** Returns the base form of the verb `key`, or `key` itself when it is no inflected verb. */
export function getBaseForm(key: string): string {
  const lemma = winkLemmatizer.verb(key)
  // The lemmatizer reads "hoped" as a form of "hop", whose past would double the consonant.
  if (key === `${lemma}ed` && SHORT_VOWEL_STEM.test(lemma)) return `${lemma}e`
  if (lemma !== key || !/(?:s|ed)$/.test(key)) return lemma
  return [key.slice(0, -1), key.slice(0, -2)].find((stem) => MODERN_VERBS.has(stem)) ?? key
}

/** Returns the Penn Treebank tags that `key` can have, the most frequent first. */
function getTags(key: string): readonly string[] {
  const tags = winkLexicon.lexicon[key] ?? guessTags(key)
  // The further tags of a closed-class word are noise from the corpus: "a" is listed as a participle.
  return CLOSED_CLASS_TAGS.has(tags[0] ?? '') && key !== 'like' ? tags.slice(0, 1) : tags
}

function guessTags(key: string): readonly string[] {
  if (/^\d/.test(key) || getCategories(key).includes('Cardinal')) return ['CD']
  if (!/^\p{L}/u.test(key)) return []
  if (getBaseForm(key) === key) {
    if (key.endsWith('ly') && !getCategories(key).some((tag) => tag !== 'Adverb')) return ['RB']
    if (getCategories(key).includes('Adjective')) return ['JJ']
    if (winkLemmatizer.noun(key) !== key) return ['NNS']
    return getBaseForm(`${key}s`) === key ? ['NN', 'VB', 'VBP'] : ['NN']
  }
  if (key.endsWith('ing')) return ['VBG']
  if (key.endsWith('s')) return winkLemmatizer.noun(key) === key ? ['VBZ'] : ['NNS', 'VBZ']
  return /[ewr]n$/.test(key) ? ['VBN'] : ['VBD', 'VBN']
}
