import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { loadTestRuntime } from '../support/test-runtime'

const MINUTE_MS = 60_000

beforeEach(() => {
  vi.stubEnv('TZ', 'Europe/Kyiv')
  vi.useFakeTimers({ now: new Date('2027-01-08T23:29:30+02:00') })
})

afterEach(() => {
  vi.useRealTimers()
  vi.unstubAllEnvs()
})

async function loadRuntimeAtLimit() {
  const runtime = await loadTestRuntime()
  for (let index = 0; index < 3; index++) runtime.allowanceFlow.consumeCommand()
  return runtime
}

test('a fresh install accepts three commands and refuses the fourth', async () => {
  const { allowanceFlow } = await loadTestRuntime()
  const results = Array.from({ length: 4 }, () => allowanceFlow.consumeCommand())
  expect(results).toEqual([true, true, true, false])
})

test('the count survives a restart', async () => {
  const { storage } = await loadRuntimeAtLimit()
  const { allowanceFlow } = await loadTestRuntime({ storage })
  expect(allowanceFlow.hasCommandsLeft()).toBe(false)
})

test('the usage store is reset at launch on a later day', async () => {
  const { storage } = await loadRuntimeAtLimit()
  vi.setSystemTime('2027-01-09T08:00:00+02:00')
  const { stores } = await loadTestRuntime({ storage })
  expect(stores.usage.getState().commandsUsed).toBe(0)
})

test.each([
  ['an ordinary day', '2027-01-08T23:29:30+02:00', '2027-01-09T00:00:00+02:00'],
  ['a 23-hour day', '2027-03-28T00:30:00+02:00', '2027-03-29T00:00:00+03:00'],
  ['a 25-hour day', '2027-10-31T00:30:00+03:00', '2027-11-01T00:00:00+02:00'],
])('the usage store is reset exactly at midnight after %s', async (_, startTime, midnight) => {
  vi.setSystemTime(startTime)
  const { stores } = await loadRuntimeAtLimit()
  vi.advanceTimersByTime(Date.parse(midnight) - Date.now() - 1)
  expect(stores.usage.getState().commandsUsed).toBe(3)
  vi.advanceTimersByTime(1)
  expect(stores.usage.getState().commandsUsed).toBe(0)
})

test('the usage store is reset on return to the foreground, before any timer fires', async () => {
  const { stores, appLifecycle } = await loadRuntimeAtLimit()
  appLifecycle.setStatus('background')
  vi.setSystemTime('2027-01-09T08:00:00+02:00')
  appLifecycle.setStatus('active')
  expect(stores.usage.getState().commandsUsed).toBe(0)
})

test('a command after midnight is accepted before any timer fires', async () => {
  const { allowanceFlow } = await loadRuntimeAtLimit()
  vi.setSystemTime('2027-01-09T00:00:00+02:00')
  expect(allowanceFlow.consumeCommand()).toBe(true)
})

test('a time zone with a later date resets the usage store within a minute', async () => {
  const { stores } = await loadRuntimeAtLimit()
  vi.stubEnv('TZ', 'Asia/Tokyo')
  vi.advanceTimersByTime(MINUTE_MS)
  expect(stores.usage.getState()).toMatchObject({ date: '2027-01-09', commandsUsed: 0 })
})

test('a time zone with an earlier date resets nothing until its own midnight', async () => {
  vi.setSystemTime('2027-01-09T01:00:00+02:00')
  const { allowanceFlow } = await loadRuntimeAtLimit()
  vi.stubEnv('TZ', 'Europe/London')
  vi.advanceTimersByTime(59 * MINUTE_MS)
  expect(allowanceFlow.hasCommandsLeft()).toBe(false)
  vi.advanceTimersByTime(MINUTE_MS)
  expect(allowanceFlow.hasCommandsLeft()).toBe(true)
})
