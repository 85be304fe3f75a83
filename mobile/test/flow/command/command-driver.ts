import { randomUUID } from 'node:crypto'
import { vi } from 'vitest'

/** Runs every promise callback that does not wait for a later timer. Requires fake timers. */
export const flushPromises = () => vi.advanceTimersByTimeAsync(0)

export function storeDraft(runtime, transcript) {
  const draft = {
    id: randomUUID(),
    transcript,
    segments: [transcript],
    language: 'en',
    updatedAt: new Date().toISOString(),
    state: 'recording',
  }
  runtime.stores.draft.setState({ draft })
  return draft
}

export function submitDraft(runtime, signal = new AbortController().signal) {
  return runtime.commandFlow.submitDraft(signal, { allowsAutoRun: true })
}

export async function submitTranscript(runtime, transcript) {
  storeDraft(runtime, transcript)
  const result = await submitDraft(runtime)
  await flushPromises()
  return result
}

/** Submits and accepts `transcript`, and returns its history entry. */
export async function completeCommand(runtime, transcript) {
  await submitTranscript(runtime, transcript)
  await runtime.confirmationFlow.acceptConfirmation()
  return getHistory(runtime)[0]
}

/** Makes the next call of `mock` wait, and returns the function that resolves it. */
export function deferNextCall(mock) {
  let resolveCall
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)))
  return resolveCall
}

export const getConfirmState = (runtime) => runtime.stores.confirmation.getState()
export const getDraft = (runtime) => runtime.stores.draft.getState().draft
export const getHistory = (runtime) => runtime.stores.history.getState().entries
export const getUsedCount = (runtime) => runtime.stores.usage.getState().commandsUsed
export const getOpenedUrls = (runtime) => runtime.linkOpener.openUrl.mock.calls.flat()
