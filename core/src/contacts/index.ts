export {
  buildContactIndex,
  createContactIndexBuilder,
  getPersonById,
  type ContactIndex,
} from './contact-index.ts'
export { isCommonNoun } from './lexicon/common-nouns.ts'
export { isGivenName } from './lexicon/short-forms.ts'
export { deduplicateCandidates, matchContact } from './match-contact.ts'
export { NO_MATCH } from './match-name.ts'
export { SCORES } from './scores.ts'
export { searchContacts } from './search-contacts.ts'
export type { GrammaticalCase } from './spelling/declension.ts'
export { haveSameWords, splitWords } from './spelling/normalization.ts'
export type * from './types.ts'
