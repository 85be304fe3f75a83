import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { loadSpeakDriver } from '../../support/speak-driver'

const advanceTime = (durationMs) => vi.advanceTimersByTimeAsync(durationMs)

let app
beforeEach(async () => {
  vi.useFakeTimers()
  app = await loadSpeakDriver()
})
afterEach(() => vi.useRealTimers())

describe('saving', () => {
  test('steady speech is saved every 500 ms', async () => {
    const saveTimes = []
    app.stores.draft.subscribe(() => saveTimes.push(Date.now()))
    app.tapOrb()
    for (let wordCount = 1; wordCount <= 14; wordCount += 1) {
      app.emitPartial('word '.repeat(wordCount))
      await advanceTime(110)
    }
    expect(saveTimes.map((time) => time - saveTimes[0])).toEqual([0, 500, 1_000, 1_500])
  })

  test.each([
    ['the background', () => app.appLifecycle.setStatus('background')],
    ['a phone call', () => app.emitError('interrupted')],
    ['another tab', () => app.listeningFlow.interruptListening()],
  ])('%s ends listening and writes the draft at once', (_description, interrupt) => {
    app.tapOrb()
    app.emitPartial('Call')
    app.emitPartial('Call Mom')
    interrupt()
    expect([app.getOrb().status, app.getDraft().transcript]).toEqual(['idle', 'Call Mom'])
  })

  test('a return from the background does not listen', async () => {
    await app.startDictation('Call Mom')
    app.appLifecycle.setStatus('background')
    app.emitEnd()
    app.appLifecycle.setStatus('active')
    await advanceTime(5_000)
    expect(app.recognizer.startRecognition).toHaveBeenCalledOnce()
  })
})

describe('with a draft from an earlier launch', () => {
  beforeEach(async () => {
    await app.startDictation('Text Anna that I left')
    app.appLifecycle.setStatus('background')
    app = await loadSpeakDriver({ storage: app.storage })
  })

  test('listening without a word keeps the draft', async () => {
    await app.startDictation('')
    app.listeningFlow.cancelCommand()
    expect(app.getDraft().transcript).toBe('Text Anna that I left')
  })

  test('the first new word replaces the draft', async () => {
    await app.startDictation('Call')
    expect(app.getDraft().transcript).toBe('Call')
  })

  test('Restore shows the words without listening', () => {
    app.listeningFlow.restoreDraft()
    expect([app.getOrb().status, app.getText()]).toEqual(['restored', 'Text Anna that I left'])
  })

  test('dictation after Restore extends the same draft', async () => {
    const { id } = app.getDraft()
    app.listeningFlow.restoreDraft()
    await app.startDictation('the office')
    expect(app.getDraft()).toMatchObject({ id, transcript: 'Text Anna that I left the office' })
  })

  test('Continue opens Confirm', async () => {
    app.listeningFlow.restoreDraft()
    app.listeningFlow.submitText()
    await advanceTime(100)
    expect(app.navigator.showConfirm).toHaveBeenCalledOnce()
  })

  test('Discard removes the stored draft', async () => {
    app.listeningFlow.discardDraft()
    expect((await loadSpeakDriver({ storage: app.storage })).getDraft()).toBeNull()
  })

  test.each([
    [23, true],
    [24, false],
  ])('after %i hours, the draft exists at launch: %s', async (hourCount, expected) => {
    vi.setSystemTime(Date.now() + hourCount * 3_600_000)
    expect((await loadSpeakDriver({ storage: app.storage })).getDraft() !== null).toBe(expected)
  })
})

test('a restored draft never auto-runs', async () => {
  await app.startDictation('Call Mom')
  app.listeningFlow.cancelCommand()
  app.stores.settings.setState({ autoRun: true })
  app.listeningFlow.restoreDraft()
  app.listeningFlow.submitText()
  await advanceTime(10_000)
  expect(app.navigator.showConfirm).toHaveBeenCalledOnce()
  expect(app.linkOpener.openUrl).not.toHaveBeenCalled()
})

describe('after speech that is not a command', () => {
  beforeEach(async () => {
    await app.startDictation('What is the weather like')
    app.tapOrb()
    app.emitEnd()
    await advanceTime(500)
  })

  test('the error keeps the words on screen', () => {
    expect([app.getOrb().cause, app.getText()]).toEqual([
      'not-a-command',
      'What is the weather like',
    ])
  })

  test('nothing is counted', () => {
    expect(app.getUsedCount()).toBe(0)
  })

  test('a tap starts a new transcript', async () => {
    await app.startDictation('Call Mom')
    expect(app.getText()).toBe('Call Mom')
  })

  test('typed text is parsed as a command', async () => {
    app.listeningFlow.startTyping()
    app.listeningFlow.editText('Call')
    app.listeningFlow.editText('Call Mom')
    app.listeningFlow.submitText()
    await advanceTime(100)
    expect(app.getDraft()).toMatchObject({ transcript: 'Call Mom', state: 'confirming' })
  })

  test('typing survives a visit to another app', () => {
    app.listeningFlow.startTyping()
    app.appLifecycle.setStatus('background')
    expect(app.getOrb().status).toBe('typing')
  })

  test('erasing the typed text deletes the draft', () => {
    app.listeningFlow.startTyping()
    app.listeningFlow.editText('')
    app.listeningFlow.cancelCommand()
    expect(app.getDraft()).toBeNull()
  })
})
