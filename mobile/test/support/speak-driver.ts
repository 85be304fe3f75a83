import { getTranscriptText } from '@sayso/core/listening'
import { vi } from 'vitest'
import { loadTestRuntime } from './test-runtime'

/** A test runtime with shorthands for the inputs and state of Speak. Requires fake timers. */
export async function loadSpeakDriver(overrides = {}) {
  const runtime = await loadTestRuntime(overrides)
  const { listeningFlow, recognizer, stores } = runtime
  await vi.advanceTimersByTimeAsync(100)

  function tapOrb() {
    listeningFlow.pressOrb()
    listeningFlow.releaseOrb()
  }

  const emitStart = () => recognizer.emitEvent({ type: 'start' })
  const emitPartial = (text) => recognizer.emitEvent({ type: 'partial', text })
  return {
    ...runtime,
    tapOrb,
    emitStart,
    emitPartial,
    emitFinal: (text) => recognizer.emitEvent({ type: 'final', text }),
    emitError: (code) => recognizer.emitEvent({ type: 'error', code }),
    emitEnd: () => recognizer.emitEvent({ type: 'end' }),
    /** Starts listening by `gesture`, recognises `text` as a partial, and lets half a second pass. */
    async startDictation(text, gesture = 'tap') {
      if (gesture === 'tap') tapOrb()
      else listeningFlow.pressOrb()
      emitStart()
      emitPartial(text)
      await vi.advanceTimersByTimeAsync(500)
    },
    getOrb: () => stores.listening.getState().orb,
    getText: () => getTranscriptText(stores.listening.getState().transcript),
    getDraft: () => stores.draft.getState().draft,
    getUsedCount: () => stores.usage.getState().commandsUsed,
  }
}
