import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { createMockContacts, loadTestRuntime } from '../../support/test-runtime'
import {
  completeCommand,
  deferNextCall,
  flushPromises,
  getConfirmState,
  getOpenedUrls,
  storeDraft,
  submitTranscript,
} from './command-driver'

const createMom = (number) => ({ id: 'mom', name: 'Mom', phones: [{ number }] })
const CARDS = [createMom('+1 415 555 0101')]
const CHANGED_CARDS = [createMom('+1 415 555 0199')]

let runtime
beforeEach(async () => {
  vi.useFakeTimers()
  runtime = await loadAutoRunRuntime('granted')
})
afterEach(() => vi.useRealTimers())

async function loadAutoRunRuntime(permission) {
  const loadedRuntime = await loadTestRuntime({ contacts: createMockContacts(CARDS, permission) })
  loadedRuntime.stores.settings.setState({ autoRun: true })
  return loadedRuntime
}

function changeMomsNumber() {
  runtime.contacts.readCards.mockResolvedValue(CHANGED_CARDS)
  runtime.contactIndexFlow.reloadIndex()
}

function leaveAndReturn(status) {
  runtime.appLifecycle.setStatus(status)
  runtime.appLifecycle.setStatus('active')
}

test('calls after 3 seconds', async () => {
  await submitTranscript(runtime, 'Call Mom')
  await vi.advanceTimersByTimeAsync(2_999)
  expect(getOpenedUrls(runtime)).toEqual([])
  await vi.advanceTimersByTimeAsync(1)
  expect(getOpenedUrls(runtime)).toEqual(['tel:+14155550101'])
})

test('fires once, also when the call prompt is declined', async () => {
  runtime.linkOpener.openUrl.mockRejectedValue(new Error('Declined'))
  await submitTranscript(runtime, 'Call Mom')
  await vi.advanceTimersByTimeAsync(30_000)
  expect(getOpenedUrls(runtime)).toHaveLength(1)
})

test('does not start when auto-run is off', async () => {
  runtime.stores.settings.setState({ autoRun: false })
  await submitTranscript(runtime, 'Call Mom')
  expect(getConfirmState(runtime).countdown).toBeNull()
})

test.each([
  ['a touch', () => runtime.confirmationFlow.stopCountdown()],
  ['an edit', () => runtime.confirmationFlow.editConfirmation((current) => current)],
  ['Cancel', () => runtime.commandFlow.closeConfirmation()],
  ['leaving the app', () => leaveAndReturn('background')],
  ['an incoming call', () => leaveAndReturn('inactive')],
  ['a change of the number', changeMomsNumber],
])('is cancelled by %s', async (_, interruptCountdown) => {
  await submitTranscript(runtime, 'Call Mom')
  await vi.advanceTimersByTimeAsync(2_000)
  interruptCountdown()
  await vi.advanceTimersByTimeAsync(30_000)
  expect(getOpenedUrls(runtime)).toEqual([])
})

test('does not start for a restored draft', async () => {
  await submitTranscript(runtime, 'Call Mom')
  runtime.commandFlow.closeConfirmation()
  runtime.commandFlow.restoreConfirmation()
  await flushPromises()
  expect(getConfirmState(runtime).countdown).toBeNull()
})

test('does not start for a restored dictation that is continued', async () => {
  storeDraft(runtime, 'Call Mom')
  runtime.listeningFlow.restoreDraft()
  runtime.listeningFlow.submitText()
  await flushPromises()
  expect(getConfirmState(runtime)).toMatchObject({ status: 'open', countdown: null })
})

test('starts for a repeated call', async () => {
  const entry = await completeCommand(runtime, 'Call Mom')
  runtime.commandFlow.repeatCommand(entry.id)
  await flushPromises()
  expect(getConfirmState(runtime).countdown).toBe(3)
})

test('does not start for a repeated call whose number has changed', async () => {
  const entry = await completeCommand(runtime, 'Call Mom')
  changeMomsNumber()
  runtime.commandFlow.repeatCommand(entry.id)
  await flushPromises()
  expect(getConfirmState(runtime).countdown).toBeNull()
})

test('starts after the contacts dialog, which does not count as leaving the app', async () => {
  runtime = await loadAutoRunRuntime('undetermined')
  const answerDialog = deferNextCall(runtime.contacts.requestPermission)
  await submitTranscript(runtime, 'Call Mom')
  runtime.contacts.getPermission.mockResolvedValue('granted')
  leaveAndReturn('background')
  answerDialog('granted')
  await flushPromises()
  expect(getConfirmState(runtime).countdown).toBe(3)
})

test('does not start after a touch while contacts were loading', async () => {
  const entry = await completeCommand(runtime, 'Call Mom')
  const resolveRead = deferNextCall(runtime.contacts.readCards)
  runtime.contactIndexFlow.reloadIndex()
  runtime.commandFlow.repeatCommand(entry.id)
  runtime.confirmationFlow.stopCountdown()
  resolveRead(CARDS)
  await flushPromises()
  expect(getConfirmState(runtime).countdown).toBeNull()
})
