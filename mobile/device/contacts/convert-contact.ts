import type { ContactCard } from '@sayso/core/contacts'
import type { ContactDetails } from 'expo-contacts'

/** Despite the library's types, any field can be absent, null or empty. */
type NativeContact = { id: string } & {
  [Field in keyof ContactDetails]?: ContactDetails[Field] | null
}

/** iOS wraps the system labels that expo-contacts does not know, as in `_$!<Car>!$_`. */
const WRAPPED_LABEL_PATTERN = /^_\$!<(.*)>!\$_$/

/** Platform-specific labels, mapped to the label that a user would say for them. */
const LABEL_ALIASES = new Map([
  ['iPhone', 'mobile'],
  ['workMobile', 'work'],
  ['companyMain', 'work'],
])

const FAX_LABELS = ['faxHome', 'faxWork', 'otherFax']

export function convertContact(contact: NativeContact): ContactCard {
  // iOS reports one `nickname`, and Android reports nicknames as `extraNames`.
  const nicknames = [contact.nickname, ...(contact.extraNames ?? []).map(({ name }) => name)]
  return {
    id: contact.id,
    name: normalizeText(contact.fullName),
    givenName: normalizeText(contact.givenName),
    middleName: normalizeText(contact.middleName),
    familyName: normalizeText(contact.familyName),
    nicknames: nicknames.flatMap((nickname) => normalizeText(nickname) ?? []),
    company: normalizeText(contact.company),
    jobTitle: normalizeText(contact.jobTitle),
    relations: (contact.relations ?? []).flatMap((relation) => {
      const label = normalizeLabel(relation.label)
      const name = normalizeText(relation.name)
      return label && name ? { label, name } : []
    }),
    phones: (contact.phones ?? []).flatMap((phone) => {
      const number = normalizeText(phone.number)
      const isFax = FAX_LABELS.includes(phone.label ?? '')
      return number && !isFax ? { label: normalizeLabel(phone.label), number } : []
    }),
    emails: (contact.emails ?? []).flatMap((email) => {
      const address = normalizeText(email.address)
      return address ? { label: normalizeLabel(email.label), address } : []
    }),
  }
}

function normalizeText(text: string | null | undefined): string | undefined {
  return text?.trim() || undefined
}

function normalizeLabel(nativeLabel: string | null | undefined): string | undefined {
  const label = normalizeText(nativeLabel)
  if (label === undefined) return undefined
  return LABEL_ALIASES.get(label) ?? WRAPPED_LABEL_PATTERN.exec(label)?.[1]?.toLowerCase() ?? label
}
