import { hasAds } from '@sayso/core/allowance'
import type { AllowanceFlow } from './allowance-flow'
import type { FlowContext } from './flow-context'

const HANDOFFS_PER_INTERSTITIAL = 3
/** If the app enters the background later than this, the handoff was not the cause. */
const BACKGROUND_TIMEOUT_MS = 10_000
/** A launch link can arrive just after the app becomes active, and it cancels the interstitial. */
const RETURN_DELAY_MS = 600
/** Short, because a late interstitial would interrupt whatever the user does next. */
const LOAD_TIMEOUT_MS = 1_500

type Phase = 'idle' | 'awaiting-background' | 'awaiting-return' | 'loading'

export interface InterstitialScheduler {
  /** Counts a handoff. If an interstitial is due, it appears when the user returns to the app. */
  scheduleInterstitial(): void
  /** Cancels a scheduled or loading interstitial. It remains due after the next handoff. */
  cancelInterstitial(): void
}

export function createInterstitialScheduler(
  { ads, appLifecycle, stores }: FlowContext,
  allowanceFlow: AllowanceFlow
): InterstitialScheduler {
  let phase: Phase = 'idle'
  let phaseTimer: ReturnType<typeof setTimeout> | undefined
  let loadController: AbortController | null = null

  function setPhase(nextPhase: Phase): void {
    clearTimeout(phaseTimer)
    loadController = null
    phase = nextPhase
  }

  function scheduleInterstitial(): void {
    if (!ads || !hasAds(allowanceFlow.getCurrentAllowance().tier)) return
    const handoffsSinceInterstitial = stores.adFrequency.getState().handoffsSinceInterstitial + 1
    stores.adFrequency.setState({ handoffsSinceInterstitial })
    if (handoffsSinceInterstitial < HANDOFFS_PER_INTERSTITIAL) return
    if (appLifecycle.getStatus() === 'background') return setPhase('awaiting-return')
    setPhase('awaiting-background')
    phaseTimer = setTimeout(cancelInterstitial, BACKGROUND_TIMEOUT_MS)
  }

  function cancelInterstitial(): void {
    loadController?.abort()
    setPhase('idle')
  }

  async function showInterstitial(): Promise<void> {
    if (!ads || !hasAds(allowanceFlow.getCurrentAllowance().tier)) return setPhase('idle')
    loadController = new AbortController()
    phaseTimer = setTimeout(cancelInterstitial, LOAD_TIMEOUT_MS)
    await ads
      .maybeShowInterstitial({ signal: loadController.signal, onOpen: recordInterstitial })
      // The user did not ask for this ad, so its failure is not reported.
      .catch(() => undefined)
  }

  function recordInterstitial(): void {
    setPhase('idle')
    stores.adFrequency.setState({ handoffsSinceInterstitial: 0 })
  }

  // Only `background` means that the other app opened: iOS's call prompt makes the app `inactive`.
  appLifecycle.onChange((status) => {
    if (phase === 'awaiting-background' && status === 'background') {
      setPhase('awaiting-return')
    } else if (phase === 'awaiting-return' && status === 'active') {
      setPhase('loading')
      phaseTimer = setTimeout(showInterstitial, RETURN_DELAY_MS)
    } else if (phase === 'loading' && status === 'background') {
      cancelInterstitial()
    }
  })

  return { scheduleInterstitial, cancelInterstitial }
}
