import { expect, test, vi } from 'vitest'
import { deleteExpiredDraft, loadDraftStore } from '@/stores/draft-store'
import { createRecordStorage } from '@/stores/persistence/record-storage'
import { createMemoryStorage } from '../support/memory-storage'

const DAY_MS = 24 * 60 * 60 * 1000
const DRAFT = {
  id: 'draft-id',
  transcript: 'Call Mom',
  segments: ['Call Mom'],
  language: 'en',
  updatedAt: '2027-01-08T12:00:00.000Z',
  state: 'recording',
}

test.each([
  [DAY_MS - 1, DRAFT],
  [DAY_MS, null],
])('a draft aged %i ms is stored only while it is under 24 hours old', async (ageMs, expected) => {
  const records = createRecordStorage(createMemoryStorage(), vi.fn())
  const store = await loadDraftStore(records)
  store.setState({ draft: DRAFT })
  deleteExpiredDraft(store, Date.parse(DRAFT.updatedAt) + ageMs)

  const reloadedStore = await loadDraftStore(records)
  expect(reloadedStore.getState().draft).toEqual(expected)
})
