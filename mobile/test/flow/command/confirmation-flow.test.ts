import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { createMockContacts, loadTestRuntime } from '../../support/test-runtime'
import {
  completeCommand,
  deferNextCall,
  flushPromises,
  getConfirmState,
  getDraft,
  getHistory,
  getOpenedUrls,
  submitTranscript,
} from './command-driver'

let runtime
beforeEach(async () => {
  vi.useFakeTimers()
  runtime = await loadTestRuntime()
})
afterEach(() => vi.useRealTimers())

describe('the contacts permission', () => {
  beforeEach(async () => {
    runtime = await loadTestRuntime({ contacts: createMockContacts(undefined, 'undetermined') })
  })

  test('is not requested before the first Confirm', async () => {
    await submitTranscript(runtime, 'Good morning')
    expect(runtime.contacts.requestPermission).not.toHaveBeenCalled()
  })

  test('once granted, matches the name on the open Confirm', async () => {
    runtime.contacts.requestPermission.mockResolvedValue('granted')
    await submitTranscript(runtime, 'Call Mom')
    expect(getConfirmState(runtime).confirmation.recipient.contactId).toBe('mom')
  })

  test('once denied, leaves Confirm open without a recipient', async () => {
    runtime.contacts.requestPermission.mockResolvedValue('denied')
    await submitTranscript(runtime, 'Call Mom')
    expect(getConfirmState(runtime)).toMatchObject({
      status: 'open',
      isAwaitingContacts: false,
      confirmation: { recipient: null },
    })
  })
})

describe('a successful handoff', () => {
  test('adds a history entry', async () => {
    expect(await completeCommand(runtime, 'Text Anna on Telegram that I am late')).toEqual({
      id: expect.any(String),
      spokenText: 'Text Anna on Telegram that I am late',
      action: 'message',
      isAudioOnly: false,
      contactQuery: 'Anna',
      contactId: 'anna',
      contactName: 'Anna',
      target: '+1 415 555 0132',
      channel: 'telegram',
      messageText: 'I am late',
      createdAt: new Date().toISOString(),
      deletedAt: null,
    })
  })

  test('deletes the draft and dismisses Confirm', async () => {
    await completeCommand(runtime, 'Call Mom')
    expect(getDraft(runtime)).toBeNull()
    expect(runtime.navigator.dismissModals).toHaveBeenCalledOnce()
  })

  test('opens the link only after the history entry is written', async () => {
    await submitTranscript(runtime, 'Call Mom')
    const resolveWrite = deferNextCall(vi.spyOn(runtime.storage, 'setItem'))
    const acceptance = runtime.confirmationFlow.acceptConfirmation()
    await flushPromises()
    expect(getOpenedUrls(runtime)).toEqual([])

    resolveWrite()
    await acceptance
    expect(getOpenedUrls(runtime)).toEqual(['tel:+14155550101'])
  })

  test('happens once however often accept is pressed', async () => {
    await submitTranscript(runtime, 'Call Mom')
    const { acceptConfirmation } = runtime.confirmationFlow
    await Promise.all([acceptConfirmation(), acceptConfirmation()])
    await acceptConfirmation()
    expect(getOpenedUrls(runtime)).toHaveLength(1)
    expect(getHistory(runtime)).toHaveLength(1)
  })

  test.each([
    ['Signal', [['I am late']]],
    ['Viber', [['I am late']]],
    ['WhatsApp', []],
  ])('to %s writes %j to the clipboard', async (app, expectedCalls) => {
    await completeCommand(runtime, `Text Anna on ${app} that I am late`)
    expect(runtime.linkOpener.copyText.mock.calls).toEqual(expectedCalls)
  })

  test('is not prevented by full storage', async () => {
    vi.spyOn(runtime.storage, 'setItem').mockRejectedValue(new Error('Storage is full'))
    await completeCommand(runtime, 'Call Mom')
    expect(getOpenedUrls(runtime)).toHaveLength(1)
  })

  test('is not prevented by a rejected canOpenUrl', async () => {
    runtime.linkOpener.canOpenUrl.mockRejectedValue(new Error('Undeclared scheme'))
    await completeCommand(runtime, 'Text Anna on WhatsApp that I am late')
    expect(getOpenedUrls(runtime)).toHaveLength(1)
  })

  test('does not close a command that was opened in the meantime', async () => {
    await submitTranscript(runtime, 'Call Mom')
    const resolveOpen = deferNextCall(runtime.linkOpener.openUrl)
    const acceptance = runtime.confirmationFlow.acceptConfirmation()
    await submitTranscript(runtime, 'Call Anna')
    resolveOpen()
    await acceptance

    expect(getConfirmState(runtime).status).toBe('open')
    expect(getDraft(runtime).transcript).toBe('Call Anna')
  })
})

describe('an Android SMS with an ampersand', () => {
  beforeEach(async () => {
    runtime.linkOpener.getPlatform.mockReturnValue('android')
    await submitTranscript(runtime, 'Text Anna that I need salt & pepper')
  })

  test('reaches the composer whole', async () => {
    await runtime.confirmationFlow.acceptConfirmation()
    const expectedCalls = [['+14155550132', 'I need salt & pepper']]
    expect(runtime.linkOpener.composeSms.mock.calls).toEqual(expectedCalls)
    expect(getOpenedUrls(runtime)).toEqual([])
  })

  test('is complete when the composer opens, before the user returns', async () => {
    deferNextCall(runtime.linkOpener.composeSms)
    const acceptance = runtime.confirmationFlow.acceptConfirmation()
    await flushPromises()
    runtime.appLifecycle.setStatus('background')
    await acceptance
    expect(getDraft(runtime)).toBeNull()
  })
})

describe('a failed handoff', () => {
  test.each([
    ['openUrl', 'ios', 'Text Anna hello', 'open-failed'],
    ['openUrl', 'android', 'Call Mom', 'open-failed'],
    ['openUrl', 'ios', 'Call Mom', 'call-not-started'],
    ['composeSms', 'android', 'Text Anna that it is 50% off', 'open-failed'],
    ['copyText', 'ios', 'Text Anna on Signal hello', 'copy-failed'],
  ])('in %s on %s for "%s" is undone with failure=%s', async (method, platform, text, failure) => {
    runtime.linkOpener.getPlatform.mockReturnValue(platform)
    runtime.linkOpener[method].mockRejectedValue(new Error('Rejected'))
    await completeCommand(runtime, text)

    expect(getConfirmState(runtime)).toMatchObject({ status: 'open', failure })
    expect(getDraft(runtime).transcript).toBe(text)
    expect(getHistory(runtime)).toEqual([])
  })

  test('can be retried', async () => {
    runtime.linkOpener.openUrl.mockRejectedValueOnce(new Error('Rejected'))
    await completeCommand(runtime, 'Text Anna hello')
    await runtime.confirmationFlow.acceptConfirmation()
    expect(getHistory(runtime)).toHaveLength(1)
  })
})

describe('an app that is not installed', () => {
  const uninstallScheme = (scheme) =>
    runtime.linkOpener.canOpenUrl.mockImplementation(async (url) => !url.startsWith(scheme))

  test('is detected when Confirm opens', async () => {
    uninstallScheme('whatsapp:')
    await submitTranscript(runtime, 'Text Anna hello')
    expect(getConfirmState(runtime).unavailableChannels).toEqual(['whatsapp'])
  })

  test('is detected on accept, without opening the link', async () => {
    uninstallScheme('tel:')
    await completeCommand(runtime, 'Call Mom')
    expect(getConfirmState(runtime).unavailableChannels).toEqual(['phone'])
    expect(getOpenedUrls(runtime)).toEqual([])
  })

  test('is checked again when the user returns', async () => {
    uninstallScheme('whatsapp:')
    await submitTranscript(runtime, 'Text Anna on WhatsApp hello')
    runtime.appLifecycle.setStatus('background')
    runtime.linkOpener.canOpenUrl.mockResolvedValue(true)
    runtime.appLifecycle.setStatus('active')
    await flushPromises()
    expect(getConfirmState(runtime).unavailableChannels).toEqual([])
  })
})
