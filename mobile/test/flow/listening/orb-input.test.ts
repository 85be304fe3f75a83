import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { loadSpeakDriver } from '../../support/speak-driver'

const advanceTime = (durationMs) => vi.advanceTimersByTimeAsync(durationMs)

let app
beforeEach(async () => {
  vi.useFakeTimers()
  app = await loadSpeakDriver()
})
afterEach(() => vi.useRealTimers())

describe('tap and hold', () => {
  test('recognition starts on press-down', () => {
    app.listeningFlow.pressOrb()
    expect(app.recognizer.startRecognition).toHaveBeenCalledOnce()
  })

  test.each([
    [399, 'listening'],
    [400, 'awaiting-final'],
  ])('a release after %i ms leaves the orb %s', async (durationMs, expectedStatus) => {
    app.listeningFlow.pressOrb()
    app.emitStart()
    await advanceTime(durationMs)
    app.listeningFlow.releaseOrb()
    expect(app.getOrb().status).toBe(expectedStatus)
  })

  test.each([
    [299, 'listening'],
    [300, 'awaiting-final'],
  ])('a second tap after %i ms leaves the orb %s', async (intervalMs, expectedStatus) => {
    app.tapOrb()
    app.emitStart()
    await advanceTime(intervalMs)
    app.tapOrb()
    expect(app.getOrb().status).toBe(expectedStatus)
  })

  test('a bounce that becomes a hold finishes on release', async () => {
    app.tapOrb()
    await app.startDictation('Call Mom', 'hold')
    app.listeningFlow.releaseOrb()
    expect(app.recognizer.stopRecognition).toHaveBeenCalledOnce()
  })

  test('a bounce of the finishing tap does not dismiss the error', async () => {
    await app.startDictation('')
    app.tapOrb()
    app.emitEnd()
    app.tapOrb()
    expect(app.getOrb()).toEqual({ status: 'error', cause: 'nothing-heard' })
  })

  test('a cancelled hold closes the microphone, keeps the draft and sends nothing', async () => {
    await app.startDictation('Call Mom', 'hold')
    app.listeningFlow.cancelOrbPress()
    await advanceTime(1_000)
    expect(app.recognizer.abortRecognition).toHaveBeenCalledOnce()
    expect(app.getDraft().transcript).toBe('Call Mom')
    expect(app.parseClient.requestParse).not.toHaveBeenCalled()
  })

  test('a short hold with no words shows a hint instead of an error', async () => {
    await app.startDictation('', 'hold')
    app.listeningFlow.releaseOrb()
    app.emitEnd()
    expect(app.getOrb()).toEqual({ status: 'idle', showsHoldHint: true })
  })

  test('a hold of one second with no words is an error', async () => {
    await app.startDictation('', 'hold')
    await advanceTime(500)
    app.listeningFlow.releaseOrb()
    app.emitEnd()
    expect(app.getOrb()).toEqual({ status: 'error', cause: 'nothing-heard' })
  })

  test.each(['releaseOrb', 'cancelCommand'])(
    '%s before the start event stops recognition once it starts',
    async (method) => {
      app.listeningFlow.pressOrb()
      await advanceTime(500)
      app.listeningFlow[method]()
      expect(app.recognizer.abortRecognition).not.toHaveBeenCalled()
      app.emitStart()
      expect(app.recognizer.abortRecognition).toHaveBeenCalledOnce()
    }
  )
})

describe('haptics', () => {
  test('the first haptic waits for the microphone to open', () => {
    app.tapOrb()
    expect(app.playHaptic).not.toHaveBeenCalled()
    app.emitStart()
    expect(app.playHaptic.mock.calls).toEqual([['light']])
  })

  test('a hold plays one haptic each for the start, the threshold and the release', async () => {
    await app.startDictation('Call Mom', 'hold')
    app.listeningFlow.releaseOrb()
    expect(app.playHaptic.mock.calls).toEqual([['light'], ['light'], ['light']])
  })

  test('an error plays the error haptic', () => {
    app.tapOrb()
    app.emitError('microphone-unavailable')
    expect(app.playHaptic.mock.calls).toEqual([['error']])
  })
})

describe('while processing', () => {
  beforeEach(async () => {
    app.parseClient.requestParse.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 2_000, null))
    )
    await app.startDictation('Call Mom')
    app.tapOrb()
    app.emitEnd()
    await advanceTime(500)
  })

  test('a tap is ignored', () => {
    app.tapOrb()
    expect(app.getOrb().status).toBe('parsing')
  })

  test('Cancel returns to idle with the draft', () => {
    app.listeningFlow.cancelCommand()
    expect(app.getOrb().status).toBe('idle')
    expect(app.getDraft()).toMatchObject({ transcript: 'Call Mom', state: 'recording' })
  })

  test('the reply to a cancelled parse is not confirmed or counted', async () => {
    app.listeningFlow.cancelCommand()
    await advanceTime(3_000)
    expect(app.navigator.showConfirm).not.toHaveBeenCalled()
    expect(app.getUsedCount()).toBe(0)
  })

  test('the reply to a cancelled parse does not end the next parse', async () => {
    app.listeningFlow.cancelCommand()
    app.listeningFlow.restoreDraft()
    app.listeningFlow.submitText()
    await advanceTime(1_600)
    expect(app.getOrb().status).toBe('parsing')
  })
})

describe('launch links', () => {
  test('two links in a row start one recognition', () => {
    app.listeningFlow.startListening()
    app.listeningFlow.startListening()
    expect(app.recognizer.startRecognition).toHaveBeenCalledOnce()
  })

  test('the late final of a finished dictation does not enter the one that a link starts', async () => {
    await app.startDictation('Call Mom')
    app.tapOrb()
    app.listeningFlow.startListening()
    app.emitFinal('Call Mom')
    expect(app.getText()).toBe('')
  })

  test('a link while listening keeps the dictation', async () => {
    await app.startDictation('Call')
    app.listeningFlow.startListening()
    expect([app.getOrb().status, app.getText()]).toEqual(['listening', 'Call'])
  })
})

test.each(['pressOrb', 'startListening'])(
  '%s at the daily limit leaves the microphone closed',
  (method) => {
    app.stores.usage.setState({ commandsUsed: 3 })
    app.listeningFlow[method]()
    expect(app.recognizer.startRecognition).not.toHaveBeenCalled()
  }
)

describe('with auto-run on', () => {
  beforeEach(() => app.stores.settings.setState({ autoRun: true }))

  test('a sure call finishes after 1.5 s without a new word', async () => {
    await app.startDictation('Call Mom')
    await advanceTime(999)
    expect(app.getOrb().status).toBe('listening')
    await advanceTime(1)
    expect(app.getOrb().status).toBe('awaiting-final')
  })

  test('a sure call is dialled without another touch', async () => {
    await app.startDictation('Call Mom')
    await advanceTime(6_000)
    expect(app.linkOpener.openUrl.mock.calls).toEqual([['tel:+14155550101']])
  })

  test.each([
    ['a message', 'Tell Anna that I am late', 'tap'],
    ['an unknown name', 'Call Zebediah', 'tap'],
    ['a held orb', 'Call Mom', 'hold'],
  ])('%s does not finish by itself', async (_description, text, gesture) => {
    await app.startDictation(text, gesture)
    await advanceTime(10_000)
    expect(app.getOrb().status).toBe('listening')
  })
})

test('with auto-run off, a sure call does not finish by itself', async () => {
  await app.startDictation('Call Mom')
  await advanceTime(10_000)
  expect(app.getOrb().status).toBe('listening')
})
