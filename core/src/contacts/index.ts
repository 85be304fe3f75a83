export {
  buildContactIndex,
  createContactIndexBuilder,
  getPersonById,
  type ContactIndex,
  type ContactIndexBuilder,
} from './contact-index.ts'
export { isCommonNoun } from './lexicon/common-nouns.ts'
export { matchContact, NO_MATCH } from './match-contact.ts'
export { SCORES } from './scores.ts'
export { searchContacts } from './search-contacts.ts'
export type { GrammaticalCase } from './spelling/declension.ts'
export { haveSameWords, splitWords } from './spelling/normalization.ts'
export type * from './types.ts'
