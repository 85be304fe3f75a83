import { expect, test } from 'vitest'
import { createDateFormats, formatActionAndChannel } from '@/components/history/history-formats'
import { createI18n } from '@/lib/i18n/create-i18n'
import { createHistoryEntry } from '../../support/records'

function createFormats(locale, uses24HourClock = false) {
  return createDateFormats({
    t: createI18n(locale).t,
    locale,
    today: '2027-01-08',
    uses24HourClock,
  })
}

test.each([
  ['en', '2027-01-08T00:00', 'Today'],
  ['en', '2027-01-07T23:59', 'Yesterday'],
  ['en', '2027-01-06T12:00', 'Wed, January 6'],
  ['en', '2026-12-31T12:00', 'December 31, 2026'],
  ['uk', '2027-01-07T00:00', 'Учора'],
  ['uk', '2027-01-06T12:00', 'ср, 6 січня'],
])('the %s day heading of %s is "%s"', (locale, localTime, expected) => {
  expect(createFormats(locale).formatDay(Date.parse(localTime))).toBe(expected)
})

test.each([
  ['en', false, /^6:42\sPM$/],
  ['en', true, /^18:42$/],
  ['uk', false, /^18:42$/],
])('the %s time with uses24HourClock=%s matches %s', (locale, uses24HourClock, expected) => {
  const { formatTime } = createFormats(locale, uses24HourClock)
  expect(formatTime(Date.parse('2027-01-08T18:42'))).toMatch(expected)
})

test.each([
  [{ action: 'call', channel: 'phone' }, 'Call, Phone'],
  [{ action: 'facetime', channel: 'facetime' }, 'Video, FaceTime'],
  [{ action: 'facetime', channel: 'facetime', isAudioOnly: true }, 'Audio, FaceTime'],
  [{ action: 'message', channel: 'whatsapp' }, 'Message, WhatsApp'],
])('%o is described as "%s"', (fields, expected) => {
  expect(formatActionAndChannel(createI18n('en').t, createHistoryEntry(0, fields))).toBe(expected)
})
