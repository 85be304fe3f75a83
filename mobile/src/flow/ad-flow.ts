import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Ads, RewardedResult } from '@/ports/ads'
import type { AllowanceFlow } from './allowance-flow'
import type { FlowContext } from './flow-context'
import { createInterstitialScheduler, type InterstitialScheduler } from './interstitial-scheduler'
import { trackOpenAds } from './open-ad-tracker'

const REWARDED_LOAD_TIMEOUT_MS = 8_000

/** Decides when full-screen ads appear. Without an `ads` adapter, no method has an effect. */
export interface AdFlow extends InterstitialScheduler {
  rewardedAdStore: StoreApi<{ isInProgress: boolean }>
  /** True while a full-screen ad covers the app. */
  openAdStore: StoreApi<boolean>
  /** Grants one command if the ad is completed. Ignored while another one is in progress. */
  watchRewardedAd(): Promise<void>
}

export function createAdFlow(context: FlowContext, allowanceFlow: AllowanceFlow): AdFlow {
  const openAdStore = createStore<boolean>(() => false)
  const ads = context.ads && trackOpenAds(context.ads, openAdStore.setState)
  const { showNotice } = context.stores.notice.getState()
  const rewardedAdStore = createStore(() => ({ isInProgress: false }))

  async function watchRewardedAd(): Promise<void> {
    if (!ads || rewardedAdStore.getState().isInProgress) return
    if (!allowanceFlow.getCurrentAllowance().canEarnReward) return
    rewardedAdStore.setState({ isInProgress: true })
    try {
      const result = await requestRewardedAd(ads)
      if (result !== 'completed') return showNotice('adClosedEarly')
      const isGranted = allowanceFlow.grantReward()
      if (isGranted) showNotice('rewardGranted')
    } catch {
      showNotice('adUnavailable')
    } finally {
      rewardedAdStore.setState({ isInProgress: false })
    }
  }

  return {
    ...createInterstitialScheduler({ ...context, ads }, allowanceFlow),
    openAdStore,
    rewardedAdStore,
    watchRewardedAd,
  }
}

/** Rejects, and aborts the request, unless the ad opens within `REWARDED_LOAD_TIMEOUT_MS`. */
function requestRewardedAd(ads: Ads): Promise<RewardedResult> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController()
    const timer = setTimeout(() => {
      controller.abort()
      reject(new Error(`The rewarded ad did not open within ${REWARDED_LOAD_TIMEOUT_MS} ms`))
    }, REWARDED_LOAD_TIMEOUT_MS)
    const clearTimer = (): void => clearTimeout(timer)
    ads
      .showRewarded({ signal: controller.signal, onOpen: clearTimer })
      .finally(clearTimer)
      .then(resolve, reject)
  })
}
