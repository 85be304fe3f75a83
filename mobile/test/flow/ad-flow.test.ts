import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { createEntitlement, createStorageWithRecords } from '../support/records'
import { loadTestRuntime } from '../support/test-runtime'

const rejectRequest = () => Promise.reject(new Error('No ad is available'))

function loadRuntimeWithAds(overrides = {}, tier = 'free') {
  const ads = {
    maybeShowInterstitial: vi.fn(async ({ onOpen }) => onOpen()),
    showRewarded: vi.fn(async ({ onOpen }) => {
      onOpen()
      return 'completed'
    }),
    ...overrides,
  }
  const storage = createStorageWithRecords({ entitlement: createEntitlement(tier) })
  return loadTestRuntime({ ads, storage })
}

beforeEach(() => vi.useFakeTimers({ now: new Date(2027, 0, 8, 12) }))
afterEach(() => vi.useRealTimers())

describe('rewarded ad', () => {
  const getRewardCount = (stores) => stores.usage.getState().rewardedGranted
  const completeAfter = (delayMs) =>
    new Promise((resolve) => setTimeout(resolve, delayMs, 'completed'))

  test('a completed ad grants one command', async () => {
    const { adFlow, allowanceFlow } = await loadRuntimeWithAds()
    await adFlow.watchRewardedAd()
    expect(allowanceFlow.getCurrentAllowance().remainingCount).toBe(4)
  })

  test('a third ad is not requested on the same day', async () => {
    const { adFlow, ads } = await loadRuntimeWithAds()
    for (let index = 0; index < 3; index++) await adFlow.watchRewardedAd()
    expect(ads.showRewarded).toHaveBeenCalledTimes(2)
  })

  test('a double tap grants one command', async () => {
    const { adFlow, stores } = await loadRuntimeWithAds()
    await Promise.all([adFlow.watchRewardedAd(), adFlow.watchRewardedAd()])
    expect(getRewardCount(stores)).toBe(1)
  })

  test('an ad that reports twice grants one command', async () => {
    const showRewarded = ({ onOpen }) =>
      new Promise((resolve) => {
        for (const delayMs of [100, 200]) {
          setTimeout(onOpen, delayMs)
          setTimeout(resolve, delayMs, 'completed')
        }
      })
    const { adFlow, stores } = await loadRuntimeWithAds({ showRewarded })
    void adFlow.watchRewardedAd()
    await vi.advanceTimersByTimeAsync(200)
    expect(getRewardCount(stores)).toBe(1)
  })

  test.each([
    ['closed early', async () => 'closed', 'adClosedEarly'],
    ['unavailable', rejectRequest, 'adUnavailable'],
  ])('an ad that is %s gives a notice and no command', async (_, showRewarded, expectedNotice) => {
    const { adFlow, stores } = await loadRuntimeWithAds({ showRewarded })
    await adFlow.watchRewardedAd()
    expect(stores.notice.getState().code).toBe(expectedNotice)
    expect(getRewardCount(stores)).toBe(0)
  })

  test('a slow ad gives a notice and no command', async () => {
    const { adFlow, stores } = await loadRuntimeWithAds({
      showRewarded: () => completeAfter(9_000),
    })
    void adFlow.watchRewardedAd()
    await vi.advanceTimersByTimeAsync(9_000)
    expect(stores.notice.getState().code).toBe('adUnavailable')
    expect(getRewardCount(stores)).toBe(0)
  })

  test('an ad that is not open after 8 seconds is aborted', async () => {
    const showRewarded = vi.fn(() => completeAfter(9_000))
    const { adFlow } = await loadRuntimeWithAds({ showRewarded })
    void adFlow.watchRewardedAd()
    await vi.advanceTimersByTimeAsync(8_000)
    expect(showRewarded.mock.lastCall[0].signal.aborted).toBe(true)
  })

  test('the load timeout does not apply to an ad that is playing', async () => {
    const showRewarded = ({ onOpen }) => {
      onOpen()
      return completeAfter(30_000)
    }
    const { adFlow, stores } = await loadRuntimeWithAds({ showRewarded })
    void adFlow.watchRewardedAd()
    await vi.advanceTimersByTimeAsync(30_000)
    expect(getRewardCount(stores)).toBe(1)
  })

  test.each(['medium', 'master'])('no ad is requested on %s', async (tier) => {
    const { adFlow, ads } = await loadRuntimeWithAds({}, tier)
    await adFlow.watchRewardedAd()
    expect(ads.showRewarded).not.toHaveBeenCalled()
  })
})

describe('interstitial', () => {
  async function emitStatuses({ appLifecycle }, statuses) {
    for (const status of statuses) appLifecycle.setStatus(status)
    await vi.advanceTimersByTimeAsync(1_000)
  }

  async function completeHandoffs(runtime, handoffCount) {
    for (let index = 0; index < handoffCount; index++) {
      runtime.adFlow.scheduleInterstitial()
      await emitStatuses(runtime, ['background', 'active'])
    }
  }

  async function loadRuntimeAtThirdHandoff(overrides) {
    const runtime = await loadRuntimeWithAds(overrides)
    await completeHandoffs(runtime, 2)
    runtime.adFlow.scheduleInterstitial()
    return runtime
  }

  test.each([
    [2, 0],
    [3, 1],
    [5, 1],
    [6, 2],
  ])('%i handoffs show %i', async (handoffCount, expectedCount) => {
    const runtime = await loadRuntimeWithAds()
    await completeHandoffs(runtime, handoffCount)
    expect(runtime.ads.maybeShowInterstitial).toHaveBeenCalledTimes(expectedCount)
  })

  test('the handoff count survives a restart', async () => {
    const runtime = await loadRuntimeWithAds()
    await completeHandoffs(runtime, 2)
    await completeHandoffs(await loadTestRuntime({ ads: runtime.ads, storage: runtime.storage }), 1)
    expect(runtime.ads.maybeShowInterstitial).toHaveBeenCalledOnce()
  })

  test.each(['medium', 'master'])('none is shown on %s', async (tier) => {
    const runtime = await loadRuntimeWithAds({}, tier)
    await completeHandoffs(runtime, 20)
    expect(runtime.ads.maybeShowInterstitial).not.toHaveBeenCalled()
  })

  test('one is shown for a handoff that is reported after the app has left', async () => {
    const runtime = await loadRuntimeWithAds()
    await completeHandoffs(runtime, 2)
    await emitStatuses(runtime, ['background'])
    runtime.adFlow.scheduleInterstitial()
    await emitStatuses(runtime, ['active'])
    expect(runtime.ads.maybeShowInterstitial).toHaveBeenCalledOnce()
  })

  test('one is shown after a long call', async () => {
    const runtime = await loadRuntimeAtThirdHandoff()
    await emitStatuses(runtime, ['background'])
    await vi.advanceTimersByTimeAsync(600_000)
    await emitStatuses(runtime, ['active'])
    expect(runtime.ads.maybeShowInterstitial).toHaveBeenCalledOnce()
  })

  test("none is shown when iOS's call prompt closes", async () => {
    const runtime = await loadRuntimeAtThirdHandoff()
    await emitStatuses(runtime, ['inactive', 'active'])
    expect(runtime.ads.maybeShowInterstitial).not.toHaveBeenCalled()
  })

  test('none is shown on a return that is unrelated to the handoff', async () => {
    const runtime = await loadRuntimeAtThirdHandoff()
    await vi.advanceTimersByTimeAsync(10_000)
    await emitStatuses(runtime, ['background', 'active'])
    expect(runtime.ads.maybeShowInterstitial).not.toHaveBeenCalled()
  })

  test('none is shown when a launch link arrives just after the return', async () => {
    const runtime = await loadRuntimeAtThirdHandoff()
    setTimeout(runtime.adFlow.cancelInterstitial, 300)
    await emitStatuses(runtime, ['background', 'active'])
    expect(runtime.ads.maybeShowInterstitial).not.toHaveBeenCalled()
  })

  test.each([
    ['it is cancelled', (runtime) => runtime.adFlow.cancelInterstitial()],
    ['the app leaves again', (runtime) => runtime.appLifecycle.setStatus('background')],
    ['it is slow', () => vi.advanceTimersByTime(1_500)],
  ])('a loading one is aborted when %s', async (_, interruptLoad) => {
    const maybeShowInterstitial = vi.fn(() => new Promise(() => {}))
    const runtime = await loadRuntimeAtThirdHandoff({ maybeShowInterstitial })
    await emitStatuses(runtime, ['background', 'active'])
    const { signal } = maybeShowInterstitial.mock.lastCall[0]
    expect(signal.aborted).toBe(false)
    interruptLoad(runtime)
    expect(signal.aborted).toBe(true)
  })

  test('one that failed is requested again after the next handoff', async () => {
    const runtime = await loadRuntimeWithAds({ maybeShowInterstitial: vi.fn(rejectRequest) })
    await completeHandoffs(runtime, 4)
    expect(runtime.ads.maybeShowInterstitial).toHaveBeenCalledTimes(2)
  })
})
