import type { ReactElement } from 'react'

export interface FullScreenAdRequest {
  /** Aborted only while the ad is loading. The adapter then rejects and never opens the ad. */
  signal: AbortSignal
  /** Called when the ad appears. */
  onOpen(): void
}

export type RewardedResult = 'completed' | 'closed'

/** An ad network. Every method rejects when it has no ad to show. */
export interface Ads {
  /** Resolves to a loaded banner that is at most 50 points high. */
  showBanner(): Promise<ReactElement>
  /** Resolves when the ad closes, or without calling `onOpen` if the network skips it. */
  maybeShowInterstitial(request: FullScreenAdRequest): Promise<void>
  /** Resolves when the ad closes. */
  showRewarded(request: FullScreenAdRequest): Promise<RewardedResult>
}
