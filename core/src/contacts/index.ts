export {
  buildContactIndex,
  createContactIndexBuilder,
  getPersonById,
  matchContact,
  searchContacts,
  type ContactIndex,
  type ContactIndexBuilder,
} from './contact-index.ts'
export type * from './types.ts'
