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
  {
    id: 'john-carter',
    name: 'John Carter',
    givenName: 'John',
    familyName: 'Carter',
    phones: [{ label: 'mobile', number: '+1 212 555 0119' }],
  },
  {
    id: 'john-obrien',
    name: 'John O’Brien',
    givenName: 'John',
    familyName: 'O’Brien',
    phones: [{ label: 'work', number: '+1 646 555 0160' }],
    emails: [{ label: 'work', address: 'john.obrien@example.com' }],
  },
  {
    id: 'robert',
    name: 'Robert Hale',
    givenName: 'Robert',
    familyName: 'Hale',
    relations: [{ label: 'sister', name: 'Zoë Laurent' }],
    phones: [
      { label: 'work', number: '+1 617 555 0108 ext. 204' },
      { label: 'mobile', number: '+1 617 555 0175' },
    ],
  },
  {
    id: 'zoe',
    name: 'Zoë Laurent',
    givenName: 'Zoë',
    familyName: 'Laurent',
    phones: [{ label: 'mobile', number: '+1 312 555 0187' }],
  },
  {
    id: 'priya',
    name: 'Priya Sharma',
    givenName: 'Priya',
    familyName: 'Sharma',
    emails: [{ label: 'work', address: 'priya@example.com' }],
  },
  {
    id: 'dentist',
    company: 'Elm Row Dental',
    jobTitle: 'Dentist',
    phones: [{ label: 'main', number: '(206) 555-0150' }],
  },
  {
    id: 'olha',
    name: 'Ольга Коваль',
    givenName: 'Ольга',
    familyName: 'Коваль',
    phones: [
      { label: 'mobile', number: '+380 50 000 0011' },
      { label: 'work', number: '+380 67 000 0012' },
    ],
    emails: [{ label: 'home', address: 'olha@example.com' }],
  },
  { id: 'oleksandr', name: 'Олександр', phones: [{ label: 'mobile', number: '+380 63 000 0013' }] },
  {
    id: 'oleksandra',
    name: 'Олександра',
    phones: [{ label: 'mobile', number: '+380 93 000 0014' }],
  },
  { id: 'ihor', name: 'Ігор', phones: [{ label: 'mobile', number: '+380 97 000 0015' }] },
]
