import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { systemLaunchLinks } from '../../device/launch-links'
import { createHistoryEntry, createStorageWithRecords } from '../support/records'
import { createMockLifecycle, createMockRecognizer, loadTestRuntime } from '../support/test-runtime'
import {
  completeCommand,
  flushPromises,
  getConfirmState,
  getDraft,
  getOpenedUrls,
  getUsedCount,
  submitTranscript,
} from './command/command-driver'

// Models expo-linking: native code stores the newest link, then emits `url` to any listeners.
const nativeLinking = vi.hoisted(() => ({ storedUrl: null, listeners: [] }))
vi.mock('expo-linking', () => ({
  getLinkingURL: () => nativeLinking.storedUrl,
  clearInitialURL: () => (nativeLinking.storedUrl = null),
  addEventListener: (_type, listener) => nativeLinking.listeners.push(listener),
}))

const LISTEN_LINK = 'sayso://?listen=1'
const REPEAT_MESSAGE_LINK = 'sayso://?repeat=entry-1'
const REPEAT_CALL_LINK = 'sayso://?repeat=entry-2'

function deliverLink(url) {
  nativeLinking.storedUrl = url
  for (const listener of nativeLinking.listeners) listener({ url })
}

function loadApp(overrides) {
  nativeLinking.listeners = []
  const storage = createStorageWithRecords({
    'history/entry-1': createHistoryEntry(1),
    'history/entry-2': createHistoryEntry(2, {
      action: 'call',
      channel: 'phone',
      messageText: null,
    }),
  })
  return loadTestRuntime({ launchLinks: systemLaunchLinks, storage, ...overrides })
}

async function mountApp(overrides) {
  const runtime = await loadApp(overrides)
  runtime.launchFlow.attachNavigator()
  await flushPromises()
  return runtime
}

function exhaustAllowance({ allowanceFlow }) {
  while (allowanceFlow.hasCommandsLeft()) allowanceFlow.consumeCommand()
}

const getRecognitionCount = ({ recognizer }) => recognizer.startRecognition.mock.calls.length
const getOrbStatus = ({ stores }) => stores.listening.getState().orb.status

beforeEach(() => {
  vi.useFakeTimers({ now: new Date(2027, 0, 8, 12) })
  nativeLinking.storedUrl = null
  nativeLinking.listeners = []
})
afterEach(() => vi.useRealTimers())

describe('delivery', () => {
  test('a cold-start link runs once the navigator mounts', async () => {
    deliverLink(LISTEN_LINK)
    const runtime = await loadApp()
    expect(getRecognitionCount(runtime)).toBe(0)
    runtime.launchFlow.attachNavigator()
    expect(getRecognitionCount(runtime)).toBe(1)
  })

  test('a link that arrives during a slow storage read runs after the read', async () => {
    const storage = createStorageWithRecords({ 'history/entry-1': createHistoryEntry(1) })
    const getItem = (key) =>
      new Promise((resolve) => setTimeout(resolve, 5_000, storage.getItem(key)))
    const runtimePromise = mountApp({ storage: { ...storage, getItem } })
    await vi.advanceTimersByTimeAsync(1_000)
    deliverLink(REPEAT_MESSAGE_LINK)
    await vi.advanceTimersByTimeAsync(60_000)
    expect(getConfirmState(await runtimePromise)).toMatchObject({
      status: 'open',
      sourceId: 'entry-1',
    })
  })

  test('a link waits until the app is active', async () => {
    const runtime = await mountApp({ appLifecycle: createMockLifecycle('inactive') })
    deliverLink(LISTEN_LINK)
    expect(getRecognitionCount(runtime)).toBe(0)
    runtime.appLifecycle.setStatus('active')
    expect(getOrbStatus(runtime)).toBe('listening')
  })

  test('a link expires if the app does not become active within 30 seconds', async () => {
    const runtime = await mountApp({ appLifecycle: createMockLifecycle('background') })
    deliverLink(LISTEN_LINK)
    await vi.advanceTimersByTimeAsync(30_001)
    runtime.appLifecycle.setStatus('active')
    expect(getRecognitionCount(runtime)).toBe(0)
  })

  test('the link of a recreated Android activity, which emits no event, waits for its navigator', async () => {
    const runtime = await loadApp()
    const detachNavigator = runtime.launchFlow.attachNavigator()
    detachNavigator()
    nativeLinking.storedUrl = LISTEN_LINK
    runtime.appLifecycle.setStatus('active')
    expect(getRecognitionCount(runtime)).toBe(0)
    runtime.launchFlow.attachNavigator()
    expect(getRecognitionCount(runtime)).toBe(1)
  })

  test('a link does not run again on return from a handoff', async () => {
    deliverLink(REPEAT_MESSAGE_LINK)
    const runtime = await mountApp()
    await runtime.confirmationFlow.acceptConfirmation()
    runtime.appLifecycle.setStatus('background')
    runtime.appLifecycle.setStatus('active')
    expect(getUsedCount(runtime)).toBe(1)
    expect(getConfirmState(runtime).status).toBe('closed')
  })

  test('a link does not run again after a JavaScript reload', async () => {
    deliverLink(LISTEN_LINK)
    await mountApp()
    expect(getRecognitionCount(await mountApp())).toBe(0)
  })

  test('the same link runs again when it is delivered again', async () => {
    deliverLink(REPEAT_MESSAGE_LINK)
    const runtime = await mountApp()
    await runtime.confirmationFlow.acceptConfirmation()
    deliverLink(REPEAT_MESSAGE_LINK)
    expect(getUsedCount(runtime)).toBe(2)
  })

  test('a malformed link only shows Speak', async () => {
    const runtime = await mountApp()
    deliverLink('sayso://confirm?listen=1')
    expect(runtime.navigator.showSpeak).toHaveBeenCalledOnce()
    expect(getRecognitionCount(runtime)).toBe(0)
  })

  test('a link cancels the interstitial that is due on return from a handoff', async () => {
    const runtime = await mountApp({ ads: { maybeShowInterstitial: vi.fn(async () => {}) } })
    for (let index = 0; index < 3; index++) await completeCommand(runtime, 'Call Mom')
    runtime.appLifecycle.setStatus('background')
    deliverLink(LISTEN_LINK)
    runtime.appLifecycle.setStatus('active')
    await vi.advanceTimersByTimeAsync(5_000)
    expect(runtime.ads.maybeShowInterstitial).not.toHaveBeenCalled()
  })
})

describe('a listen link', () => {
  test('starts one recognition when it arrives twice in a row', async () => {
    const runtime = await mountApp()
    deliverLink(LISTEN_LINK)
    deliverLink(LISTEN_LINK)
    expect(getRecognitionCount(runtime)).toBe(1)
    expect(getOrbStatus(runtime)).toBe('listening')
  })

  test('closes Confirm and keeps its command as the draft', async () => {
    const runtime = await mountApp()
    await submitTranscript(runtime, 'Call Mom')
    deliverLink(LISTEN_LINK)
    expect(getConfirmState(runtime).status).toBe('closed')
    expect(getDraft(runtime)).toMatchObject({ transcript: 'Call Mom', state: 'confirming' })
    expect(getOrbStatus(runtime)).toBe('listening')
  })

  test('stops an auto-run countdown', async () => {
    const runtime = await mountApp()
    runtime.stores.settings.setState({ autoRun: true })
    await submitTranscript(runtime, 'Call Mom')
    expect(getConfirmState(runtime).countdown).toBe(3)
    deliverLink(LISTEN_LINK)
    await vi.advanceTimersByTimeAsync(5_000)
    expect(getOpenedUrls(runtime)).toEqual([])
  })

  test('shows Speak with the microphone closed at the daily limit', async () => {
    const runtime = await mountApp()
    exhaustAllowance(runtime)
    deliverLink(LISTEN_LINK)
    expect(runtime.navigator.showSpeak).toHaveBeenCalledOnce()
    expect(getRecognitionCount(runtime)).toBe(0)
  })

  test('keeps the microphone closed when the permission is denied', async () => {
    deliverLink(LISTEN_LINK)
    const runtime = await mountApp({ recognizer: createMockRecognizer('microphone-denied') })
    expect(getRecognitionCount(runtime)).toBe(0)
  })

  test('listens after the permission is granted on a first launch', async () => {
    const recognizer = createMockRecognizer('undetermined')
    recognizer.requestPermission.mockResolvedValue('granted')
    deliverLink(LISTEN_LINK)
    expect(getRecognitionCount(await mountApp({ recognizer }))).toBe(1)
  })
})

describe('a repeat link', () => {
  test('waits for a tap before a call when auto-run is off', async () => {
    deliverLink(REPEAT_CALL_LINK)
    const runtime = await mountApp()
    await vi.advanceTimersByTimeAsync(10_000)
    expect(getConfirmState(runtime).status).toBe('open')
    expect(getOpenedUrls(runtime)).toEqual([])
  })

  test('starts the full countdown only when the app is active', async () => {
    const runtime = await mountApp({ appLifecycle: createMockLifecycle('background') })
    runtime.stores.settings.setState({ autoRun: true })
    deliverLink(REPEAT_CALL_LINK)
    await vi.advanceTimersByTimeAsync(10_000)
    runtime.appLifecycle.setStatus('active')
    await flushPromises()
    expect(getConfirmState(runtime).countdown).toBe(3)
    expect(getOpenedUrls(runtime)).toEqual([])
  })

  test('waits for a tap before a message even when auto-run is on', async () => {
    const runtime = await mountApp()
    runtime.stores.settings.setState({ autoRun: true })
    deliverLink(REPEAT_MESSAGE_LINK)
    await vi.advanceTimersByTimeAsync(10_000)
    expect(getConfirmState(runtime).status).toBe('open')
    expect(getOpenedUrls(runtime)).toEqual([])
  })

  test('counts nothing and shows a notice for an unknown id', async () => {
    deliverLink('sayso://?repeat=unknown')
    const runtime = await mountApp()
    expect(getUsedCount(runtime)).toBe(0)
    expect(runtime.stores.notice.getState().code).toBe('repeatNotFound')
  })

  test('does not open Confirm at the daily limit', async () => {
    const runtime = await mountApp()
    exhaustAllowance(runtime)
    deliverLink(REPEAT_CALL_LINK)
    expect(getConfirmState(runtime).status).toBe('closed')
  })

  test('closes the microphone and keeps the dictated words', async () => {
    deliverLink(LISTEN_LINK)
    const runtime = await mountApp()
    runtime.recognizer.emitEvent({ type: 'start' })
    runtime.recognizer.emitEvent({ type: 'partial', text: 'Tell Mom that' })
    deliverLink(REPEAT_CALL_LINK)
    expect(getOrbStatus(runtime)).toBe('idle')
    expect(getDraft(runtime).transcript).toBe('Tell Mom that')
  })
})

describe.each([
  ['a rewarded ad', ({ adFlow }) => void adFlow.watchRewardedAd()],
  [
    'an interstitial',
    ({ adFlow, appLifecycle }) => {
      for (let index = 0; index < 3; index += 1) adFlow.scheduleInterstitial()
      appLifecycle.setStatus('background')
      appLifecycle.setStatus('active')
    },
  ],
])('with %s', (_description, openAd) => {
  async function mountAppWithOpenAd() {
    const showAd = vi.fn(({ onOpen }) => {
      onOpen()
      return new Promise((resolve) => setTimeout(resolve, 5_000, 'closed'))
    })
    const runtime = await mountApp({ ads: { showRewarded: showAd, maybeShowInterstitial: showAd } })
    openAd(runtime)
    await vi.advanceTimersByTimeAsync(1_000)
    return runtime
  }

  test('a link waits until the ad has closed', async () => {
    const { recognizer } = await mountAppWithOpenAd()
    deliverLink(LISTEN_LINK)
    expect(recognizer.startRecognition).not.toHaveBeenCalled()
    await vi.advanceTimersByTimeAsync(5_000)
    expect(recognizer.startRecognition).toHaveBeenCalledOnce()
  })

  test('an open event after the ad has closed does not block links', async () => {
    const { ads, recognizer } = await mountAppWithOpenAd()
    await vi.advanceTimersByTimeAsync(5_000)
    ads.showRewarded.mock.lastCall[0].onOpen()
    deliverLink(LISTEN_LINK)
    expect(recognizer.startRecognition).toHaveBeenCalledOnce()
  })
})
