import * as nativeContacts from 'expo-contacts'
import { beforeEach, describe, expect, test, vi } from 'vitest'
import { createSystemContacts } from '../../device/contacts/system-contacts'

vi.mock('expo-contacts', () => ({
  ContactField: new Proxy({}, { get: (_target, name) => name }),
  Contact: { getAllDetails: vi.fn(async () => []), presentAccessPicker: vi.fn() },
  addContactsChangeListener: vi.fn(),
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
}))

async function readCard(details) {
  nativeContacts.Contact.getAllDetails.mockResolvedValueOnce([{ id: '1', ...details }])
  const [card] = await createSystemContacts().readCards()
  return card
}

beforeEach(() => vi.clearAllMocks())

describe('readCards', () => {
  test('converts a complete iOS contact', async () => {
    const card = await readCard({
      fullName: 'Robert J. Hale',
      givenName: 'Robert',
      middleName: 'J.',
      familyName: 'Hale',
      nickname: 'Bobby',
      company: 'Hale Plumbing',
      jobTitle: 'Plumber',
      relations: [{ id: 'r', label: 'wife', name: 'Anna' }],
      phones: [{ id: 'p', label: 'home', number: '(415) 555-0101' }],
      emails: [{ id: 'e', label: 'work', address: 'bob@example.com' }],
    })
    expect(card).toEqual({
      id: '1',
      name: 'Robert J. Hale',
      givenName: 'Robert',
      middleName: 'J.',
      familyName: 'Hale',
      nicknames: ['Bobby'],
      company: 'Hale Plumbing',
      jobTitle: 'Plumber',
      relations: [{ label: 'wife', name: 'Anna' }],
      phones: [{ label: 'home', number: '(415) 555-0101' }],
      emails: [{ label: 'work', address: 'bob@example.com' }],
    })
  })

  test('reads Android nicknames from extraNames', async () => {
    const card = await readCard({ extraNames: [{ name: 'Мама' }, { name: null }, { name: 'Mum' }] })
    expect(card.nicknames).toEqual(['Мама', 'Mum'])
  })

  test.each([undefined, null, '', '  '])('omits fields whose value is %j', async (value) => {
    const card = await readCard({
      fullName: value,
      nickname: value,
      relations: [{ label: 'mother', name: value }],
      phones: [
        { label: 'home', number: value },
        { label: value, number: '112' },
      ],
      emails: [{ address: value }],
    })
    expect(card).toEqual({
      id: '1',
      nicknames: [],
      relations: [],
      phones: [{ number: '112' }],
      emails: [],
    })
  })

  test('accepts null in place of a list', async () => {
    const card = await readCard({ extraNames: null, relations: null, phones: null, emails: null })
    expect(card).toEqual({ id: '1', nicknames: [], relations: [], phones: [], emails: [] })
  })

  test.each([
    ['iPhone', 'mobile'],
    ['workMobile', 'work'],
    ['_$!<Car>!$_', 'car'],
    ['Київстар', 'Київстар'],
    ['constructor', 'constructor'],
  ])('converts the label %s to %s', async (label, expectedLabel) => {
    const card = await readCard({ phones: [{ label, number: '112' }] })
    expect(card.phones[0].label).toBe(expectedLabel)
  })

  test('omits fax numbers', async () => {
    const card = await readCard({ phones: [{ label: 'faxWork', number: '415 555 0199' }] })
    expect(card.phones).toEqual([])
  })

  test('requests both nickname fields and no notes', async () => {
    await readCard({})
    const [fields] = nativeContacts.Contact.getAllDetails.mock.lastCall
    expect(fields).toEqual(expect.arrayContaining(['NICKNAME', 'EXTRA_NAMES']))
    expect(fields).not.toContain('NOTE')
  })
})

test.each([
  [{ granted: true, status: 'granted' }, 'granted'],
  [{ granted: true, status: 'granted', accessPrivileges: 'all' }, 'granted'],
  [{ granted: true, status: 'granted', accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, status: 'undetermined' }, 'undetermined'],
  [{ granted: false, status: 'denied' }, 'denied'],
])('converts the permission response %j to %s', async (response, expectedPermission) => {
  nativeContacts.getPermissionsAsync.mockResolvedValue(response)
  nativeContacts.requestPermissionsAsync.mockResolvedValue(response)
  const contacts = createSystemContacts()
  expect(await contacts.getPermission()).toBe(expectedPermission)
  expect(await contacts.requestPermission()).toBe(expectedPermission)
})

describe('onChange', () => {
  test('registers no native observer until a read has succeeded', async () => {
    const contacts = createSystemContacts()
    contacts.onChange(vi.fn())
    nativeContacts.Contact.getAllDetails.mockRejectedValueOnce(new Error('Permission denied'))
    await expect(contacts.readCards()).rejects.toThrow('Permission denied')
    expect(nativeContacts.addContactsChangeListener).not.toHaveBeenCalled()
  })

  test('reports a change once after several reads', async () => {
    const contacts = createSystemContacts()
    const listener = vi.fn()
    contacts.onChange(listener)
    await contacts.readCards()
    await contacts.readCards()
    for (const [observer] of nativeContacts.addContactsChangeListener.mock.calls) observer()
    expect(listener).toHaveBeenCalledOnce()
  })
})
