import { afterEach, expect, test, vi } from 'vitest'
import { buildHistoryItems } from '@/components/history/history-items'
import { createHistoryEntry } from '../../support/records'

afterEach(() => vi.unstubAllEnvs())

test('entries are grouped by local date, not by UTC date', () => {
  vi.stubEnv('TZ', 'Europe/Kyiv')
  const entries = ['2027-01-08T10:00:00Z', '2027-01-07T22:00:00Z', '2027-01-07T21:59:00Z'].map(
    (createdAt, index) => createHistoryEntry(index, { createdAt })
  )
  expect(buildHistoryItems(entries)).toMatchObject([
    { key: 'day-2027-01-08' },
    { key: 'entry-0', isFirstOfDay: true, isLastOfDay: false },
    { key: 'entry-1', isFirstOfDay: false, isLastOfDay: true },
    { key: 'day-2027-01-07' },
    { key: 'entry-2', isFirstOfDay: true, isLastOfDay: true },
  ])
})
