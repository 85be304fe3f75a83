/** A card as the system address book supplies it. Any field except `id` can be absent. */
export interface ContactCard {
  id: string
  name?: string
  givenName?: string
  middleName?: string
  familyName?: string
  nicknames?: string[]
  company?: string
  jobTitle?: string
  /** Reads as "this card's `label` is `name`". */
  relations?: { label: string; name: string }[]
  phones?: { label?: string; number: string }[]
  emails?: { label?: string; address: string }[]
}

/** A phone number or e-mail address. */
export interface Target {
  kind: 'phone' | 'email'
  /** As stored or typed. */
  value: string
  /** A lower-case key for system labels (`mobile`, `home`, `work`); verbatim for custom labels. */
  label: string | null
}

/** One person. Duplicate cards are merged, and so are duplicate targets. */
export interface Person {
  /** The id of the first merged card. */
  id: string
  displayName: string
  targets: Target[]
}

export interface Candidate {
  person: Person
  /**
   * Set when the candidate was found through a relation field on `ownerName`'s card, and History
   * does not yet show that choice. The user has to choose such a candidate even if it is the only one.
   */
  relation: { label: string; ownerName: string } | null
}

export interface ContactMatch {
  /** Best first. Empty opens the search field; more than one opens the chooser. */
  candidates: Candidate[]
  /** True for a single exact match, or a first name that only one person has. */
  isSure: boolean
  /** Orders matches by trust, from 0 (no match) to 1 (exact). */
  score: number
}

/** A person and target that the user accepted for a spoken name, taken from History. */
export interface PastChoice {
  contactId: string
  contactQuery: string
  target: string
}
