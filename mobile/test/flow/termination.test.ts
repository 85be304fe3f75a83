import fc from 'fast-check'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { createMemoryStorage } from '../support/memory-storage'
import { loadSpeakDriver } from '../support/speak-driver'

const WORDS = 'Text Anna that the train is late. Start dinner without me'.split(' ')
const WORD_INTERVAL_MS = 170
const SCENARIO_DURATION_MS = 9_000

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

const waitMs = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs))

/** Dictates, edits and hands off two messages, then deletes both and undoes one deletion. */
async function runScenario(app, expected) {
  for (const editedText of ['First edit', 'Second edit']) {
    app.tapOrb()
    for (const [index, word] of WORDS.entries()) {
      app.emitPartial(WORDS.slice(0, index + 1).join(' '))
      expected.spokenWords.push({ word, time: Date.now() })
      await waitMs(WORD_INTERVAL_MS)
    }
    app.tapOrb()
    app.emitEnd()
    await waitMs(600)
    app.confirmationFlow.editConfirmation((current) => ({ ...current, messageText: editedText }))
    expected.editedText = editedText
    await waitMs(600)
    await app.confirmationFlow.acceptConfirmation()
    Object.assign(expected, {
      spokenWords: [],
      editedText: null,
      historyTexts: [editedText, ...expected.historyTexts],
    })
    await waitMs(300)
  }
  for (const entry of app.stores.history.getState().entries) {
    app.historyFlow.deleteEntry(entry.id)
    expected.historyTexts.shift()
    await waitMs(800)
  }
  app.historyFlow.undoDeletion()
  expected.historyTexts.push('First edit')
}

/** Terminates the app at 50 random times in the scenario, and passes each relaunch to `assertState`. */
function checkAfterTermination(assertState) {
  const property = fc.asyncProperty(fc.noBias(fc.nat(SCENARIO_DURATION_MS)), async (elapsedMs) => {
    const app = await loadSpeakDriver()
    const expected = { spokenWords: [], editedText: null, historyTexts: [] }
    void runScenario(app, expected)
    await vi.advanceTimersByTimeAsync(elapsedMs)
    vi.clearAllTimers()
    const terminatedAt = Date.now()
    const storage = createMemoryStorage(Object.fromEntries(app.storage.items))
    assertState(await loadSpeakDriver({ storage }), { ...expected, terminatedAt })
  })
  return fc.assert(property, { numRuns: 50 })
}

test('termination loses at most the last 500 ms of speech', () =>
  checkAfterTermination((app, { spokenWords, terminatedAt }) => {
    const expectedWords = spokenWords
      .filter(({ time }) => time <= terminatedAt - 500)
      .map(({ word }) => word)
    const savedWords = app.getDraft()?.transcript.split(' ') ?? []
    expect(savedWords.slice(0, expectedWords.length)).toEqual(expectedWords)
  }))

test('termination loses no edit on Confirm', () =>
  checkAfterTermination((app, { editedText }) => {
    if (editedText !== null) expect(app.getDraft().confirmation.messageText).toBe(editedText)
  }))

test('termination neither loses a history entry nor revives a deleted one', () =>
  checkAfterTermination((app, { historyTexts }) => {
    expect(app.stores.history.getState().entries.map(({ messageText }) => messageText)).toEqual(
      historyTexts
    )
  }))
