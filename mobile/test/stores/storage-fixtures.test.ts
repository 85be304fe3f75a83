// The fixtures are what version 1 of each record wrote on users' phones. Never edit them to make a
// test pass: migrate the old record, and add a directory of fixtures for the new version.
import { describe, expect, test } from 'vitest'
import confirmingDraft from '../fixtures/storage-v1/draft-confirming.json'
import parsedDraft from '../fixtures/storage-v1/draft-parsed.json'
import recordingDraft from '../fixtures/storage-v1/draft-recording.json'
import records from '../fixtures/storage-v1/records.json'
import { createMemoryStorage } from '../support/memory-storage'
import { loadTestRuntime } from '../support/test-runtime'

/** Local noon on the date of the fixtures. */
const clock = { now: () => Date.parse('2027-01-08T12:00') }

function loadFixture(fixture) {
  const items = Object.entries(fixture).map(([key, record]) => [key, JSON.stringify(record)])
  return loadTestRuntime({ clock, storage: createMemoryStorage(Object.fromEntries(items)) })
}

describe('storage version 1', () => {
  test.each([
    ['settings', 'settings'],
    ['usage', 'usage'],
    ['entitlement', 'entitlement'],
    ['ad-frequency', 'adFrequency'],
  ])('loads every field of the %s record', async (key, storeName) => {
    const { stores } = await loadFixture(records)
    expect(stores[storeName].getState()).toMatchObject(records[`sayso/${key}`].data)
  })

  test('loads the install id', async () => {
    const { stores } = await loadFixture(records)
    expect(stores.installId).toBe(records['sayso/install-id'].data)
  })

  test('loads every field of the history entries', async () => {
    const [olderEntry, newerEntry] = Object.entries(records)
      .filter(([key]) => key.startsWith('sayso/history/'))
      .map(([, record]) => record.data)
    const { stores } = await loadFixture(records)
    expect(stores.history.getState().entries).toMatchObject([newerEntry, olderEntry])
  })

  test.each([
    ['recording', recordingDraft],
    ['parsed', parsedDraft],
    ['confirming', confirmingDraft],
  ])('loads every field of a %s draft', async (state, fixture) => {
    const { stores } = await loadFixture({ ...records, ...fixture })
    expect(stores.draft.getState().draft).toMatchObject({ ...fixture['sayso/draft'].data, state })
  })
})
