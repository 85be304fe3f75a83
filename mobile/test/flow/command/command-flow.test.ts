import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { loadTestRuntime } from '../../support/test-runtime'
import {
  completeCommand,
  deferNextCall,
  flushPromises,
  getConfirmState,
  getDraft,
  getUsedCount,
  storeDraft,
  submitDraft,
  submitTranscript,
} from './command-driver'

let runtime
beforeEach(async () => {
  vi.useFakeTimers()
  runtime = await loadTestRuntime()
})
afterEach(() => vi.useRealTimers())

const editText = (messageText) =>
  runtime.confirmationFlow.editConfirmation((current) => ({ ...current, messageText }))

describe('submitDraft', () => {
  test('counts the command and opens Confirm', async () => {
    expect(await submitTranscript(runtime, 'Call Mom')).toBe('confirming')
    expect(getUsedCount(runtime)).toBe(1)
    expect(runtime.navigator.showConfirm).toHaveBeenCalledOnce()
  })

  test('uses the text from the server', async () => {
    runtime.parseClient.requestParse.mockResolvedValue({
      action: 'message',
      contactQuery: 'Anna',
      channel: null,
      messageText: 'I love you',
      confidence: 0.9,
    })
    await submitTranscript(runtime, 'Tell Anna that I love her')
    expect(getConfirmState(runtime).confirmation.messageText).toBe('I love you')
  })

  test.each([' ', 'What time is it'])('does not count "%s"', async (transcript) => {
    expect(await submitTranscript(runtime, transcript)).toBe('not-a-command')
    expect(getUsedCount(runtime)).toBe(0)
  })

  test('changes nothing when it is aborted before the reply', async () => {
    const resolveParse = deferNextCall(runtime.parseClient.requestParse)
    const draft = storeDraft(runtime, 'Call Mom')
    const controller = new AbortController()
    const submission = submitDraft(runtime, controller.signal)
    controller.abort()
    resolveParse(null)

    expect(await submission).toBe('aborted')
    expect(getDraft(runtime)).toEqual(draft)
    expect(getUsedCount(runtime)).toBe(0)
  })

  test('does not overwrite a draft that replaced the submitted one', async () => {
    storeDraft(runtime, 'Call Mom')
    const submission = submitDraft(runtime)
    const newDraft = storeDraft(runtime, 'Text Anna')

    expect(await submission).toBe('aborted')
    expect(getDraft(runtime)).toEqual(newDraft)
  })

  test('keeps the words and does not open Confirm at the daily limit', async () => {
    runtime.stores.usage.setState({ commandsUsed: 3 })
    expect(await submitTranscript(runtime, 'Call Mom')).toBe('limit-reached')
    expect(getDraft(runtime)).toMatchObject({ transcript: 'Call Mom', state: 'parsed' })
    expect(runtime.navigator.showConfirm).not.toHaveBeenCalled()
  })
})

describe('restoreConfirmation', () => {
  test('restores the edits after a restart', async () => {
    await submitTranscript(runtime, 'Text Anna that I am late')
    editText('I am very late')
    const restartedRuntime = await loadTestRuntime({ storage: runtime.storage })
    restartedRuntime.commandFlow.restoreConfirmation()
    await flushPromises()

    expect(getConfirmState(restartedRuntime).confirmation).toMatchObject({
      recipient: { contactId: 'anna' },
      messageText: 'I am very late',
    })
  })

  test('does not count a cancelled command again, even at the limit', async () => {
    runtime.stores.usage.setState({ commandsUsed: 2 })
    await submitTranscript(runtime, 'Call Mom')
    runtime.commandFlow.closeConfirmation()

    expect(runtime.commandFlow.restoreConfirmation()).toBe('confirming')
    expect(getUsedCount(runtime)).toBe(3)
  })

  test('counts a draft that the limit had stopped', async () => {
    runtime.stores.usage.setState({ commandsUsed: 3 })
    await submitTranscript(runtime, 'Call Mom')
    runtime.allowanceFlow.grantReward()

    expect(runtime.commandFlow.restoreConfirmation()).toBe('confirming')
    expect(getUsedCount(runtime)).toBe(4)
  })
})

describe('repeatCommand', () => {
  let entry
  beforeEach(async () => {
    entry = await completeCommand(runtime, 'Text Anna on Viber that I am outside')
    vi.clearAllMocks()
  })

  test('opens the stored text without asking the server', () => {
    runtime.commandFlow.repeatCommand(entry.id)
    expect(getConfirmState(runtime)).toMatchObject({
      status: 'open',
      confirmation: { channel: 'viber', messageText: 'I am outside' },
    })
    expect(runtime.parseClient.requestParse).not.toHaveBeenCalled()
  })

  test('counts each repeat', () => {
    runtime.commandFlow.repeatCommand(entry.id)
    runtime.commandFlow.closeConfirmation()
    runtime.commandFlow.repeatCommand(entry.id)
    expect(getUsedCount(runtime)).toBe(3)
  })

  test('counts a double tap once', () => {
    runtime.commandFlow.repeatCommand(entry.id)
    runtime.commandFlow.repeatCommand(entry.id)
    expect(getUsedCount(runtime)).toBe(2)
  })

  test('leaves an unfinished draft unchanged', async () => {
    await submitTranscript(runtime, 'Text Mom that I am late')
    const draft = getDraft(runtime)
    runtime.commandFlow.repeatCommand(entry.id)
    editText('I am inside')
    await runtime.confirmationFlow.acceptConfirmation()
    expect(getDraft(runtime)).toEqual(draft)
  })

  test('keeps edited text as a counted draft', () => {
    runtime.commandFlow.repeatCommand(entry.id)
    editText('I am')
    editText('I am inside')
    runtime.commandFlow.closeConfirmation()
    expect(getDraft(runtime)).toMatchObject({
      state: 'confirming',
      confirmation: { messageText: 'I am inside' },
    })
  })

  test('deletes the draft of edited text after the handoff', async () => {
    runtime.commandFlow.repeatCommand(entry.id)
    editText('I am inside')
    await runtime.confirmationFlow.acceptConfirmation()
    expect(getDraft(runtime)).toBeNull()
  })

  test('shows a notice for an unknown id and counts nothing', () => {
    runtime.commandFlow.repeatCommand('unknown-id')
    expect(runtime.stores.notice.getState().code).toBe('repeatNotFound')
    expect(getUsedCount(runtime)).toBe(1)
  })

  test('treats a deleted entry as unknown', async () => {
    await runtime.stores.history.setDeletedAt(entry.id, new Date().toISOString())
    runtime.commandFlow.repeatCommand(entry.id)
    expect(runtime.stores.notice.getState().code).toBe('repeatNotFound')
  })

  test('shows Speak instead of Confirm at the daily limit', () => {
    runtime.stores.usage.setState({ commandsUsed: 3 })
    runtime.commandFlow.repeatCommand(entry.id)
    expect(runtime.navigator.showSpeak).toHaveBeenCalledOnce()
    expect(runtime.navigator.showConfirm).not.toHaveBeenCalled()
  })
})

test('an edit is saved after the open draft has expired', async () => {
  await submitTranscript(runtime, 'Text Mom that I am late')
  vi.setSystemTime(Date.now() + 25 * 3_600_000)
  runtime.appLifecycle.setStatus('active')
  editText('I am home')
  expect(getDraft(runtime).confirmation.messageText).toBe('I am home')
})

describe('isSureCall', () => {
  test.each([
    ['Call Mom', 'en', true],
    ['Подзвони мамі', 'uk', true],
    ['Call', 'en', false],
    ['Text Mom hello', 'en', false],
    ['Good morning', 'en', false],
  ])('for "%s" in %s is %s', async (transcript, language, expected) => {
    await runtime.contactIndexFlow.waitForIndex()
    expect(runtime.commandFlow.isSureCall(transcript, language)).toBe(expected)
  })
})
