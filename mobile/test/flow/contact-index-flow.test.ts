import { getPersonById } from '@sayso/core/contacts'
import { afterEach, expect, test, vi } from 'vitest'
import { createMockContacts, loadTestRuntime } from '../support/test-runtime'
import { deferNextCall } from './command/command-driver'

const NEW_CARDS = [{ id: 'ruth', name: 'Ruth', phones: [{ number: '+1 202 555 0110' }] }]

afterEach(() => vi.useRealTimers())

const getIndex = (runtime) => runtime.stores.contactIndex.getState().index

async function loadIndexedRuntime(overrides) {
  const runtime = await loadTestRuntime(overrides)
  await runtime.contactIndexFlow.waitForIndex()
  return runtime
}

test('indexes the address book at launch', async () => {
  expect(getPersonById(getIndex(await loadIndexedRuntime()), 'mom').displayName).toBe('Mom')
})

test.each(['undetermined', 'denied'])('reads nothing while access is %s', async (permission) => {
  const runtime = await loadIndexedRuntime({ contacts: createMockContacts([], permission) })
  expect(runtime.contacts.readCards).not.toHaveBeenCalled()
})

test.each([
  ['a change event', ({ contacts }) => contacts.onChange.mock.lastCall[0]()],
  ['the access picker', ({ contactIndexFlow }) => contactIndexFlow.extendLimitedAccess()],
  [
    'a return from the background',
    ({ appLifecycle }) => ['background', 'inactive', 'active'].forEach(appLifecycle.setStatus),
  ],
])('reloads after %s', async (_, triggerReload) => {
  const runtime = await loadIndexedRuntime()
  runtime.contacts.readCards.mockResolvedValue(NEW_CARDS)
  await triggerReload(runtime)
  await runtime.contactIndexFlow.waitForIndex()
  expect(getPersonById(getIndex(runtime), 'ruth').displayName).toBe('Ruth')
})

test('does not reload after a system dialog', async () => {
  const runtime = await loadIndexedRuntime()
  runtime.appLifecycle.setStatus('inactive')
  runtime.appLifecycle.setStatus('active')
  expect(runtime.contacts.readCards).toHaveBeenCalledOnce()
})

test('combines the requests made during a load into one further load', async () => {
  const runtime = await loadIndexedRuntime()
  runtime.contacts.readCards.mockClear()
  for (let count = 0; count < 5; count++) runtime.contactIndexFlow.reloadIndex()
  await runtime.contactIndexFlow.waitForIndex()
  expect(runtime.contacts.readCards).toHaveBeenCalledTimes(2)
})

test('keeps the last index when a read fails', async () => {
  const runtime = await loadIndexedRuntime()
  const index = getIndex(runtime)
  runtime.contacts.readCards.mockRejectedValue(new Error('The provider is unavailable'))
  runtime.contactIndexFlow.reloadIndex()
  await runtime.contactIndexFlow.waitForIndex()
  expect(getIndex(runtime)).toBe(index)
})

test('discards the index when access is revoked during a load', async () => {
  const runtime = await loadIndexedRuntime()
  const resolveRead = deferNextCall(runtime.contacts.readCards)
  runtime.contactIndexFlow.reloadIndex()
  runtime.stores.permissions.setState({ contacts: 'denied' })
  resolveRead(NEW_CARDS)
  await runtime.contactIndexFlow.waitForIndex()
  expect(getIndex(runtime)).toBeNull()
})

test('lets other tasks run while it indexes a large address book', async () => {
  vi.useFakeTimers()
  const cards = Array.from({ length: 1_000 }, (_, id) => ({ id: `${id}`, name: `Person ${id}` }))
  const runtime = await loadTestRuntime({ contacts: createMockContacts(cards) })
  await vi.advanceTimersToNextTimerAsync()
  expect(getIndex(runtime)).toBeNull()

  await vi.advanceTimersByTimeAsync(1_000)
  expect(getPersonById(getIndex(runtime), '999').displayName).toBe('Person 999')
})
