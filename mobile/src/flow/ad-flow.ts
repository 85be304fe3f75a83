import { hasAds } from '@sayso/core/allowance'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { FullScreenAdRequest } from '@/ports/ads'
import type { AllowanceFlow } from './allowance-flow'
import type { FlowContext } from './flow-context'

const HANDOFFS_PER_INTERSTITIAL = 3
/** A launch link can arrive just after the app becomes active, and it cancels the interstitial. */
const INTERSTITIAL_DELAY_MS = 600
/** Short, because a late interstitial would interrupt whatever the user does next. */
const INTERSTITIAL_LOAD_TIMEOUT_MS = 1_500
const REWARDED_LOAD_TIMEOUT_MS = 8_000

/** Decides when full-screen ads appear. Without an `ads` adapter, no method has an effect. */
export interface AdFlow {
  rewardedAdStore: StoreApi<{ isInProgress: boolean }>
  /** Grants one command if the ad is completed. Ignored while another one is in progress. */
  watchRewardedAd(): Promise<void>
  /** Counts a handoff. If an interstitial is due, it appears when the user returns to the app. */
  scheduleInterstitial(): void
  /** Cancels a scheduled or loading interstitial. It remains due after the next handoff. */
  cancelInterstitial(): void
}

export function createAdFlow(context: FlowContext, allowanceFlow: AllowanceFlow): AdFlow {
  const { ads, appLifecycle, stores } = context
  const { showNotice } = stores.notice.getState()
  const rewardedAdStore = createStore(() => ({ isInProgress: false }))
  let interstitialPhase: 'idle' | 'awaiting-background' | 'awaiting-return' | 'loading' = 'idle'
  let interstitialTimer: ReturnType<typeof setTimeout> | undefined
  let interstitialController: AbortController | null = null

  async function watchRewardedAd(): Promise<void> {
    if (!ads || rewardedAdStore.getState().isInProgress) return
    if (!allowanceFlow.getCurrentAllowance().canEarnReward) return
    rewardedAdStore.setState({ isInProgress: true })
    try {
      const result = await requestAd(
        (request) => ads.showRewarded(request),
        REWARDED_LOAD_TIMEOUT_MS
      )
      if (result === 'completed') allowanceFlow.grantReward()
      else showNotice('adClosedEarly')
    } catch {
      showNotice('adUnavailable')
    } finally {
      rewardedAdStore.setState({ isInProgress: false })
    }
  }

  function scheduleInterstitial(): void {
    if (!ads || !hasAds(allowanceFlow.getCurrentAllowance().tier)) return
    cancelInterstitial()
    const handoffsSinceInterstitial = stores.adFrequency.getState().handoffsSinceInterstitial + 1
    stores.adFrequency.setState({ handoffsSinceInterstitial })
    if (handoffsSinceInterstitial < HANDOFFS_PER_INTERSTITIAL) return
    interstitialPhase =
      appLifecycle.getStatus() === 'background' ? 'awaiting-return' : 'awaiting-background'
  }

  function cancelInterstitial(): void {
    clearTimeout(interstitialTimer)
    interstitialController?.abort()
    interstitialController = null
    interstitialPhase = 'idle'
  }

  function showInterstitial(): void {
    if (!ads || !hasAds(allowanceFlow.getCurrentAllowance().tier)) return
    interstitialController = new AbortController()
    interstitialTimer = setTimeout(cancelInterstitial, INTERSTITIAL_LOAD_TIMEOUT_MS)
    ads
      .maybeShowInterstitial({ signal: interstitialController.signal, onOpen: recordInterstitial })
      // The user did not ask for this ad, so its failure is not reported.
      .catch(() => undefined)
  }

  function recordInterstitial(): void {
    clearTimeout(interstitialTimer)
    interstitialController = null
    interstitialPhase = 'idle'
    stores.adFrequency.setState({ handoffsSinceInterstitial: 0 })
  }

  // Only `background` means that the other app opened: iOS's call prompt makes the app `inactive`.
  appLifecycle.onChange((status) => {
    if (interstitialPhase === 'awaiting-background' && status === 'background') {
      interstitialPhase = 'awaiting-return'
    } else if (interstitialPhase === 'awaiting-return' && status === 'active') {
      interstitialPhase = 'loading'
      interstitialTimer = setTimeout(showInterstitial, INTERSTITIAL_DELAY_MS)
    } else if (interstitialPhase === 'loading' && status === 'background') {
      cancelInterstitial()
    }
  })

  return { rewardedAdStore, watchRewardedAd, scheduleInterstitial, cancelInterstitial }
}

/** Rejects, and aborts the request, unless the ad opens within `loadTimeoutMs`. */
function requestAd<Result>(
  showAd: (request: FullScreenAdRequest) => Promise<Result>,
  loadTimeoutMs: number
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController()
    const timer = setTimeout(() => {
      controller.abort()
      reject(new Error(`The ad did not open within loadTimeoutMs=${loadTimeoutMs}`))
    }, loadTimeoutMs)
    const clearTimer = (): void => clearTimeout(timer)
    showAd({ signal: controller.signal, onOpen: clearTimer })
      .finally(clearTimer)
      .then(resolve, reject)
  })
}
