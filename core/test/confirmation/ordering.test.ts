import { describe, expect, test } from 'vitest'
import {
  completeCommand,
  confirmTranscript,
  createCard,
  createContext,
  MOM_HOME,
  MOM_MOBILE,
  MOM_WORK,
} from './fixtures.ts'

describe('the selected number', () => {
  const afterHomeCall = createContext({ history: [completeCommand('Call Mom at home')] })
  const getNumber = (transcript, context) =>
    confirmTranscript(transcript, context).recipient.target.value

  test('is the mobile by default', () => {
    expect(getNumber('Call Mom')).toBe(MOM_MOBILE)
  })

  test('is the last used one before the mobile', () => {
    expect(getNumber('Call Mom', afterHomeCall)).toBe(MOM_HOME)
  })

  test('has the spoken label before the last used one, and is not a fax', () => {
    expect(getNumber('Call Mom at work', afterHomeCall)).toBe(MOM_WORK)
  })

  test('of a message is not affected by a call to a landline', () => {
    expect(getNumber('Text Mom that I am late', afterHomeCall)).toBe(MOM_MOBILE)
  })
})

describe('the chooser', () => {
  const listIds = (transcript, context) =>
    confirmTranscript(transcript, context).candidates.map(({ contactId }) => contactId)

  test('starts with the last used person', () => {
    const context = createContext({ history: [completeCommand('Call John Smith')] })
    expect(listIds('Call John', context)).toEqual(['john-smith', 'john-carter'])
  })

  test('puts the spoken label before the last used person', () => {
    const context = createContext({ history: [completeCommand('Call John Carter')] })
    expect(listIds('Call John at work', context)).toEqual(['john-smith', 'john-carter'])
  })

  test('puts a first name before the same word as a surname', () => {
    const cards = [
      createCard('dana', 'Dana Taylor', MOM_HOME),
      createCard('taylor', 'Taylor Brooks', MOM_WORK, 'work'),
    ]
    expect(listIds('Call Taylor', createContext({ cards }))[0]).toBe('taylor')
  })
})
