import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { selectVisibleEntries } from '@/stores/history-store'
import { createHistoryEntry } from '../support/records'
import { loadTestRuntime } from '../support/test-runtime'

const getVisibleIds = ({ stores }) =>
  selectVisibleEntries(stores.history.getState()).map(({ id }) => id)
const isStored = ({ storage }, id) => storage.items.has(`sayso/history/${id}`)
const restartApp = ({ storage }) => loadTestRuntime({ storage })

let runtime

beforeEach(async () => {
  vi.useFakeTimers()
  runtime = await loadTestRuntime()
  for (const index of [1, 2, 3]) await runtime.stores.history.addEntry(createHistoryEntry(index))
})
afterEach(() => vi.useRealTimers())

test('a deleted entry is hidden immediately', () => {
  runtime.historyFlow.deleteEntry('entry-2')
  expect(getVisibleIds(runtime)).toEqual(['entry-3', 'entry-1'])
})

test('Undo within 5 seconds restores the entry at its index', () => {
  runtime.historyFlow.deleteEntry('entry-2')
  vi.advanceTimersByTime(4_999)
  runtime.historyFlow.undoDeletion()
  expect(getVisibleIds(runtime)).toEqual(['entry-3', 'entry-2', 'entry-1'])
})

test('a deleted entry is purged from storage after 5 seconds', () => {
  runtime.historyFlow.deleteEntry('entry-2')
  vi.advanceTimersByTime(5_000)
  expect(isStored(runtime, 'entry-2')).toBe(false)
})

test('a restored entry survives the timeout and a restart', async () => {
  runtime.historyFlow.deleteEntry('entry-2')
  runtime.historyFlow.undoDeletion()
  vi.advanceTimersByTime(5_000)
  expect(getVisibleIds(await restartApp(runtime))).toContain('entry-2')
})

test('Undo restores the latest of several deletions', () => {
  runtime.historyFlow.deleteEntry('entry-3')
  runtime.historyFlow.deleteEntry('entry-1')
  runtime.historyFlow.undoDeletion()
  expect(getVisibleIds(runtime)).toEqual(['entry-2', 'entry-1'])
})

test('each deletion has its own 5 seconds', () => {
  runtime.historyFlow.deleteEntry('entry-1')
  vi.advanceTimersByTime(3_000)
  runtime.historyFlow.deleteEntry('entry-2')
  vi.advanceTimersByTime(3_000)
  runtime.historyFlow.undoDeletion()
  runtime.historyFlow.undoDeletion()
  expect(getVisibleIds(runtime)).toEqual(['entry-3', 'entry-2'])
})

test('one Undo reverts a deletion that was requested twice', () => {
  runtime.historyFlow.deleteEntry('entry-2')
  runtime.historyFlow.deleteEntry('entry-2')
  runtime.historyFlow.undoDeletion()
  vi.advanceTimersByTime(5_000)
  expect(getVisibleIds(runtime)).toContain('entry-2')
})

test('a restart during Undo purges the entry', async () => {
  runtime.historyFlow.deleteEntry('entry-2')
  expect(isStored(await restartApp(runtime), 'entry-2')).toBe(false)
})

test('a deletion whose timer was suspended is purged on return to the foreground', () => {
  runtime.historyFlow.deleteEntry('entry-2')
  vi.setSystemTime(Date.now() + 5_000)
  runtime.appLifecycle.setStatus('active')
  expect(isStored(runtime, 'entry-2')).toBe(false)
})

test('cleared history stays empty after a restart', async () => {
  await runtime.historyFlow.clearHistory()
  expect(getVisibleIds(await restartApp(runtime))).toEqual([])
})

test('clearing the history also erases the words of a corrupt entry', async () => {
  runtime.storage.items.set('sayso/history/entry-2', '{"version":1,"data":{"spokenText":"Tell Anna')
  await (await restartApp(runtime)).historyFlow.clearHistory()
  expect([...runtime.storage.items.values()].join()).not.toContain('Tell Anna')
})

test('Undo restores nothing after the history is cleared', async () => {
  runtime.historyFlow.deleteEntry('entry-2')
  await runtime.historyFlow.clearHistory()
  runtime.historyFlow.undoDeletion()
  expect(getVisibleIds(runtime)).toEqual([])
})
