import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { loadSpeakDriver } from '../../support/speak-driver'
import { createMockRecognizer } from '../../support/test-runtime'

let app
let resolveRequest
beforeEach(async () => {
  vi.useFakeTimers()
  app = await loadSpeakDriver({ recognizer: createMockRecognizer('undetermined') })
  app.recognizer.requestPermission.mockReturnValue(
    new Promise((resolve) => (resolveRequest = resolve))
  )
})
afterEach(() => vi.useRealTimers())

/** The dialog deactivates the app, and the request resolves before the app is active again. */
async function answerDialog(permission, activationDelayMs = 200) {
  app.appLifecycle.setStatus('background')
  await vi.advanceTimersByTimeAsync(3_000)
  app.recognizer.getPermission.mockResolvedValue(permission)
  resolveRequest(permission)
  await vi.advanceTimersByTimeAsync(activationDelayMs)
  expect(app.recognizer.startRecognition).not.toHaveBeenCalled()
  app.appLifecycle.setStatus('active')
  await vi.advanceTimersByTimeAsync(0)
}

test('permission is not requested before the first press', () => {
  expect(app.recognizer.requestPermission).not.toHaveBeenCalled()
})

test('a tap listens once permission is granted', async () => {
  app.tapOrb()
  await answerDialog('granted')
  expect(app.getOrb().status).toBe('listening')
})

test('a hold returns to idle once permission is granted', async () => {
  app.listeningFlow.pressOrb()
  await answerDialog('granted')
  expect(app.getOrb().status).toBe('idle')
})

test('a denial is stored for the Permission screen', async () => {
  app.tapOrb()
  await answerDialog('microphone-denied')
  expect([app.getOrb().status, app.stores.permissions.getState().speech]).toEqual([
    'idle',
    'microphone-denied',
  ])
})

test('a user who leaves after granting does not return to an open microphone', async () => {
  app.tapOrb()
  await answerDialog('granted', 60_000)
  expect(app.getOrb().status).toBe('idle')
})
