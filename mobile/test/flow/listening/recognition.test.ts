import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { loadSpeakDriver } from '../../support/speak-driver'

const advanceTime = (durationMs) => vi.advanceTimersByTimeAsync(durationMs)

let app
beforeEach(async () => {
  vi.useFakeTimers()
  app = await loadSpeakDriver()
})
afterEach(() => vi.useRealTimers())

async function failRecognition(code) {
  app.emitError(code)
  app.emitEnd()
  await advanceTime(800)
}

describe('restarts', () => {
  test('an unrequested end appends a segment and starts a new recognition', async () => {
    await app.startDictation('Text Anna')
    app.emitFinal('Text Anna.')
    app.emitEnd()
    app.emitStart()
    app.emitPartial('I left')
    expect(app.stores.listening.getState().transcript).toMatchObject({
      segments: ['Text Anna.'],
      partial: 'I left',
    })
  })

  test('a restart does not change the orb', async () => {
    await app.startDictation('Text Anna')
    const orbs = new Set([app.getOrb()])
    app.stores.listening.subscribe(({ orb }) => orbs.add(orb))
    app.emitEnd()
    app.emitStart()
    expect(orbs.size).toBe(1)
  })

  test('a partial with no final becomes the segment', async () => {
    await app.startDictation('Text Anna')
    app.emitEnd()
    expect(app.stores.listening.getState().transcript.segments).toEqual(['Text Anna'])
  })

  test('an event from an earlier recognition is ignored', async () => {
    await app.startDictation('Text Anna')
    const [firstRequest] = app.recognizer.startRecognition.mock.lastCall
    app.emitEnd()
    firstRequest.onEvent({ type: 'final', text: 'Text Hannah' })
    expect(app.getText()).toBe('Text Anna')
  })

  test('repeated silence is not a failure', async () => {
    await app.startDictation('Text Anna')
    for (let index = 0; index < 5; index += 1) {
      await failRecognition('no-speech')
      app.emitStart()
      await advanceTime(5_000)
    }
    expect(app.getOrb().status).toBe('listening')
  })

  test('a new dictation waits for the end of the previous recognition', async () => {
    await app.startDictation('Call')
    app.listeningFlow.cancelCommand()
    app.tapOrb()
    expect(app.recognizer.startRecognition).toHaveBeenCalledTimes(1)
    app.emitEnd()
    expect(app.recognizer.startRecognition).toHaveBeenCalledTimes(2)
  })

  test('audio is released after the last recognition only', async () => {
    await app.startDictation('Call Mom')
    app.emitEnd()
    app.emitStart()
    app.tapOrb()
    expect(app.recognizer.releaseAudio).not.toHaveBeenCalled()
    app.emitEnd()
    expect(app.recognizer.releaseAudio).toHaveBeenCalledOnce()
  })
})

describe('after the user finishes', () => {
  const listParsedTranscripts = () =>
    app.parseClient.requestParse.mock.calls.map(([request]) => request.transcript)

  beforeEach(async () => {
    await app.startDictation('Call Tom')
    app.tapOrb()
    await advanceTime(799)
  })

  test('a late final is parsed', () => {
    app.emitFinal('Call Mom')
    expect(listParsedTranscripts()).toEqual(['Call Mom'])
  })

  test('the end event parses the partial', () => {
    app.emitEnd()
    expect(listParsedTranscripts()).toEqual(['Call Tom'])
  })

  test('the partial is parsed after 800 ms', async () => {
    await advanceTime(1)
    expect(listParsedTranscripts()).toEqual(['Call Tom'])
  })
})

describe('failures', () => {
  beforeEach(async () => {
    await app.startDictation('Text Anna that I left')
    app.emitEnd()
  })

  test('a retry is delayed', async () => {
    app.emitError('busy')
    app.emitEnd()
    expect(app.recognizer.startRecognition).toHaveBeenCalledTimes(2)
    await advanceTime(250)
    expect(app.recognizer.startRecognition).toHaveBeenCalledTimes(3)
  })

  test('listening resumes with its words after one failure', async () => {
    await failRecognition('busy')
    app.emitPartial('the office')
    expect(app.getText()).toBe('Text Anna that I left the office')
  })

  test.each([
    ['busy', 'microphone-unavailable'],
    ['network', 'network'],
    ['failed', 'failed'],
    ['no-speech', 'failed'],
  ])('three immediate %s failures show the %s error', async (code, cause) => {
    for (let index = 0; index < 3; index += 1) await failRecognition(code)
    await advanceTime(60_000)
    expect(app.getOrb()).toEqual({ status: 'error', cause })
    expect(app.recognizer.startRecognition).toHaveBeenCalledTimes(4)
  })

  test.each(['microphone-unavailable', 'language-unavailable', 'service-unavailable'])(
    '%s is not retried',
    async (code) => {
      await failRecognition(code)
      expect(app.getOrb()).toEqual({ status: 'error', cause: code })
    }
  )

  test('a tap after a recogniser error continues from the words', async () => {
    await failRecognition('microphone-unavailable')
    await app.startDictation('the office')
    expect(app.getText()).toBe('Text Anna that I left the office')
  })

  test('a recogniser that sends no events ends in an error', async () => {
    await advanceTime(20_000)
    expect(app.getOrb()).toEqual({ status: 'error', cause: 'failed' })
  })

  test('a recognition that starts after its timeout is aborted', async () => {
    await advanceTime(20_000)
    app.recognizer.abortRecognition.mockClear()
    app.emitStart()
    expect(app.recognizer.abortRecognition).toHaveBeenCalledOnce()
  })
})

describe('limits', () => {
  test('two minutes without a new word close the microphone and send nothing', async () => {
    await app.startDictation('Call Mom')
    await advanceTime(119_499)
    expect(app.getOrb().status).toBe('listening')
    await advanceTime(1)
    expect(app.recognizer.abortRecognition).toHaveBeenCalledOnce()
    expect(app.getDraft().transcript).toBe('Call Mom')
    expect(app.parseClient.requestParse).not.toHaveBeenCalled()
  })

  test('the transcript limit finishes listening and says why', async () => {
    await app.startDictation('Tell Anna '.padEnd(10_001, 'la'))
    expect(app.recognizer.stopRecognition).toHaveBeenCalledOnce()
    expect(app.stores.notice.getState().code).toBe('transcriptLimitReached')
  })

  test('words beyond the transcript limit reach Confirm', async () => {
    await app.startDictation(`Tell Anna that ${'we are late and '.repeat(625)}goodbye`)
    await advanceTime(1_000)
    expect(JSON.stringify(app.getDraft().confirmation)).toContain('late and goodbye')
  })
})
