import { getCardName } from './card-fields.ts'
import { listDependentWords } from './dependent-words.ts'
import { isCommonNoun } from './lexicon/common-nouns.ts'
import { isTitle } from './lexicon/kinship.ts'
import { splitWords } from './spelling/normalization.ts'
import type { ContactCard, Person } from './types.ts'
import { internTerm, type Term, type Vocabulary } from './vocabulary.ts'

/** The words of one card. Duplicate cards have separate entries and share a `person`. */
export interface ContactEntry {
  person: Person
  /** The display name, then each nickname. */
  wholeNames: Term[][]
  /** The first name: alone, with the middle name and with the family name. */
  firstNames: Term[][]
  /** Every word of the name fields and nicknames. */
  nameTerms: Term[]
  /** Every word of the company and job title. */
  companyTerms: Term[]
  /** The words of the display name that match only together with another word. */
  dependentWords: string[]
}

/** `nameWords` are the words of the card's display name. */
export function createContactEntry(
  card: ContactCard,
  nameWords: string[],
  person: Person,
  vocabulary: Vocabulary
): ContactEntry {
  const internTerms = (words: string[]): Term[] => words.map((word) => internTerm(vocabulary, word))

  const nicknames = (card.nicknames ?? []).map(splitWords)
  const givenName = splitField(card.givenName)
  const middleName = splitField(card.middleName)
  const familyName = splitField(card.familyName)
  const firstNames =
    givenName.length > 0
      ? [givenName, [...givenName, ...middleName], [...givenName, ...familyName]]
      : []
  const otherWords = new Set([...givenName, ...middleName, ...familyName, ...nicknames.flat()])
  nameWords.forEach((word) => otherWords.delete(word))

  return {
    person,
    wholeNames: [nameWords, ...nicknames].map(internTerms),
    firstNames: [inferFirstName(card), ...firstNames]
      .filter((words) => !words.every(isCommonNoun))
      .map(internTerms),
    nameTerms: internTerms([...nameWords, ...otherWords]),
    companyTerms: internTerms([...splitField(card.company), ...splitField(card.jobTitle)]),
    dependentWords: listDependentWords(person.displayName, nameWords),
  }
}

/**
 * People type whole phrases into one field, so the first name is the first space-separated part
 * that is not a title: "Aunt Linda" gives Linda, and "Mary-Jane Ellis" gives Mary Jane.
 */
function inferFirstName(card: ContactCard): string[] {
  const { givenName, familyName, company } = card
  const cardName = getCardName(card)
  if (!givenName && (familyName || cardName === company?.trim())) return []

  const name = givenName ? [givenName, familyName].join(' ') : cardName
  for (const part of name.split(/[\s(,/]+/)) {
    const words = splitWords(part)
    if (!words.every(isTitle)) return words
  }
  return []
}

function splitField(field: string | undefined): string[] {
  return field ? splitWords(field) : []
}
