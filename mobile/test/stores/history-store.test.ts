import { expect, test } from 'vitest'
import { createHistoryEntry, createStorageWithRecords } from '../support/records'
import { loadTestRuntime } from '../support/test-runtime'

const ANDROID_STORAGE_LIMIT_BYTES = 6 * 1024 * 1024

function createHistoryStorage(entryCount) {
  const entries = Array.from({ length: entryCount }, (_, index) => createHistoryEntry(index))
  return createStorageWithRecords(
    Object.fromEntries(entries.map((entry) => [`history/${entry.id}`, entry]))
  )
}

const loadHistory = async (storage) => (await loadTestRuntime({ storage })).stores.history
const getIds = (history) => history.getState().entries.map(({ id }) => id)

test('entries are loaded newest first', async () => {
  expect(getIds(await loadHistory(createHistoryStorage(3)))).toEqual([
    'entry-2',
    'entry-1',
    'entry-0',
  ])
})

test('an added entry is unchanged after a restart', async () => {
  const storage = createHistoryStorage(0)
  const entry = createHistoryEntry(0, { messageText: 'ї'.repeat(2_000) })
  await (await loadHistory(storage)).addEntry(entry)
  expect((await loadHistory(storage)).getState().entries).toEqual([entry])
})

test('the 201st entry evicts the oldest', async () => {
  const history = await loadHistory(createHistoryStorage(200))
  const initialIds = getIds(history)
  await history.addEntry(createHistoryEntry(200))
  expect(getIds(history)).toEqual(['entry-200', ...initialIds.slice(0, 199)])
})

test('an entry added to a full history after the clock was set back is kept', async () => {
  const storage = createHistoryStorage(200)
  await (await loadHistory(storage)).addEntry(createHistoryEntry(-1, { id: 'new' }))
  expect(getIds(await loadHistory(storage))).toContain('new')
})

test('removeEntry restores the entry that addEntry evicted', async () => {
  const storage = createHistoryStorage(200)
  const history = await loadHistory(storage)
  const initialIds = getIds(history)
  await history.addEntry(createHistoryEntry(200))
  await history.removeEntry('entry-200')
  expect(getIds(await loadHistory(storage))).toEqual(initialIds)
})

test('an eviction that was interrupted is completed at launch', async () => {
  const storage = createHistoryStorage(201)
  await loadHistory(storage)
  expect(storage.items.has('sayso/history/entry-0')).toBe(false)
})

test.each([
  ['truncated JSON', '{"version":1,"data":{"id":'],
  [
    'an invalid field',
    JSON.stringify({ version: 1, data: createHistoryEntry(1, { channel: 'fax' }) }),
  ],
  ['an unknown version', JSON.stringify({ version: 2, data: createHistoryEntry(1) })],
])('a record with %s does not affect the other entries', async (_, json) => {
  const storage = createHistoryStorage(3)
  storage.items.set('sayso/history/entry-1', json)
  expect(getIds(await loadHistory(storage))).toEqual(['entry-2', 'entry-0'])
})

test('a failed read of one record does not affect the other entries', async () => {
  const storage = createHistoryStorage(3)
  const getItem = (key) =>
    key.endsWith('entry-1') ? Promise.reject(new Error('Read failed')) : storage.getItem(key)
  expect(getIds(await loadHistory({ ...storage, getItem }))).toEqual(['entry-2', 'entry-0'])
})

test("200 entries of the maximum length use under half of Android's storage limit", async () => {
  const storage = createHistoryStorage(0)
  const history = await loadHistory(storage)
  const longestTexts = { spokenText: '’'.repeat(10_000), messageText: '’'.repeat(2_000) }
  for (let index = 0; index < 200; index++)
    await history.addEntry(createHistoryEntry(index, longestTexts))
  const byteCount = Buffer.byteLength([...storage.items].flat().join(''))
  expect(byteCount).toBeLessThan(ANDROID_STORAGE_LIMIT_BYTES / 2)
})
