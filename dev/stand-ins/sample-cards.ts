import type { ContactCard } from '@sayso/core/contacts'

// All names, numbers and addresses are fictional.
export const SAMPLE_CARDS: ContactCard[] = [
  {
    id: 'mom',
    name: 'Mom',
    phones: [
      { label: 'mobile', number: '+1 415 555 0101' },
      { label: 'home', number: '+1 415 555 0144' },
    ],
  },
  { id: 'dad', name: 'Dad', phones: [{ label: 'mobile', number: '+1 415 555 0102' }] },
  {
    id: 'anna',
    name: 'Anna',
    phones: [{ label: 'mobile', number: '+1 415 555 0132' }],
    emails: [{ label: 'home', address: 'anna@example.com' }],
  },
]
