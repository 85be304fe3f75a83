import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { createHistoryEntry } from '../support/records'
import { loadTestRuntime } from '../support/test-runtime'
import { completeCommand, getOpenedUrls } from './command/command-driver'

let runtime

const getFeed = () => runtime.widgets.publishFeed.mock.lastCall[0]
const getFeedIds = () => getFeed().commands.map(({ id }) => id)
const addEntry = (index, overrides) =>
  runtime.stores.history.addEntry(createHistoryEntry(index, overrides))

beforeEach(async () => {
  vi.useFakeTimers()
  runtime = await loadTestRuntime()
  await addEntry(1)
})
afterEach(() => vi.useRealTimers())

test('a command holds only its id, name and channel', () => {
  expect(getFeed()).toEqual({
    language: 'en',
    commands: [{ id: 'entry-1', name: 'Anna', channel: 'whatsapp' }],
  })
})

test('the feed is published at launch', async () => {
  runtime = await loadTestRuntime({ storage: runtime.storage })
  expect(getFeedIds()).toEqual(['entry-1'])
})

test('the feed holds the newest four commands', async () => {
  for (const index of [2, 3, 4, 5]) await addEntry(index)
  expect(getFeedIds()).toEqual(['entry-5', 'entry-4', 'entry-3', 'entry-2'])
})

test('a deleted entry leaves the feed immediately', () => {
  runtime.historyFlow.deleteEntry('entry-1')
  expect(getFeedIds()).toEqual([])
})

test('Undo returns the entry to the feed', () => {
  runtime.historyFlow.deleteEntry('entry-1')
  runtime.historyFlow.undoDeletion()
  expect(getFeedIds()).toEqual(['entry-1'])
})

test('clearing History clears the feed', async () => {
  await runtime.historyFlow.clearHistory()
  expect(getFeedIds()).toEqual([])
})

test('a change of language is published', () => {
  runtime.stores.settings.setState({ language: 'uk' })
  expect(getFeed().language).toBe('uk')
})

test('an unchanged feed is not published again', () => {
  runtime.widgets.publishFeed.mockClear()
  runtime.stores.settings.setState({ theme: 'dark' })
  runtime.appLifecycle.setStatus('background')
  expect(runtime.widgets.publishFeed).not.toHaveBeenCalled()
})

test.each([
  { contactId: null, contactName: '112', target: '112' },
  { contactName: '911', target: '911' },
  { contactName: '(415) 555-0132', target: '+14155550132' },
  { contactName: 'Plumber 067 123 45 67', target: '+380671234567' },
  { contactName: 'anna@example.com', target: '+14155550132' },
])('the name $contactName is withheld', async (overrides) => {
  await addEntry(2, overrides)
  expect(getFeed().commands[0].name).toBeNull()
})

test.each(['Taxi 838', 'Мама', '❤️', 'Bob @ work'])('the name %s is shown', async (contactName) => {
  await addEntry(2, { contactName })
  expect(getFeed().commands[0].name).toBe(contactName)
})

test('a command succeeds although the widget adapter throws', async () => {
  runtime.widgets.publishFeed.mockImplementation(() => {
    throw new Error('Widget update failed')
  })
  await completeCommand(runtime, 'Call Mom')
  expect(getOpenedUrls(runtime)).toEqual(['tel:+14155550101'])
})

test('a failed publication is retried when the app leaves the foreground', async () => {
  runtime.widgets.publishFeed.mockClear().mockRejectedValueOnce(new Error('Widget update failed'))
  await runtime.historyFlow.clearHistory()
  runtime.appLifecycle.setStatus('background')
  expect(runtime.widgets.publishFeed).toHaveBeenCalledTimes(2)
})
