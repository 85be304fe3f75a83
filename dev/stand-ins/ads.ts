import type { ReactElement } from 'react'
import { createStore } from 'zustand/vanilla'
import type { Ads, RewardedResult } from '@/ports/ads'
import { createControlStore } from './control-store'

const LOAD_DELAYS_MS = { ready: 200, slow: 20_000, unavailable: 200 }

interface AdControls {
  /** Read at launch. `absent` passes no adapter, as the release entry does. */
  adapter: 'present' | 'absent'
  availability: keyof typeof LOAD_DELAYS_MS
  /** `interactive` shows the ad. The other values are returned without showing it. */
  rewardedResult: 'interactive' | RewardedResult
  rewardedSeconds: number
}

export const adControls = createControlStore<AdControls>('ads', {
  adapter: 'present',
  availability: 'ready',
  rewardedResult: 'interactive',
  rewardedSeconds: 5,
})

export interface OpenAd {
  kind: 'interstitial' | 'rewarded'
  closeAd(result: RewardedResult): void
}

/** The full-screen ad that `AdOverlay` renders. */
export const openAdStore = createStore<{ ad: OpenAd | null }>(() => ({ ad: null }))

/** `banner` is a parameter so that this module loads in Node, without React Native. */
export function createFakeAds(banner: ReactElement): Ads {
  return {
    async showBanner() {
      await loadAd()
      return banner
    },

    async maybeShowInterstitial({ signal, onOpen }) {
      await loadAd(signal)
      onOpen()
      await presentAd('interstitial')
    },

    async showRewarded({ signal, onOpen }) {
      await loadAd(signal)
      onOpen()
      const { rewardedResult } = adControls.getState()
      return rewardedResult === 'interactive' ? presentAd('rewarded') : rewardedResult
    },
  }
}

async function loadAd(signal?: AbortSignal): Promise<void> {
  const { availability } = adControls.getState()
  await new Promise((resolve) => setTimeout(resolve, LOAD_DELAYS_MS[availability]))
  if (signal?.aborted) throw new Error('The ad request was aborted')
  if (availability === 'unavailable') throw new Error('The ad network returned no ad')
}

function presentAd(kind: OpenAd['kind']): Promise<RewardedResult> {
  return new Promise((resolve) => {
    function closeAd(result: RewardedResult): void {
      openAdStore.setState({ ad: null })
      resolve(result)
    }
    openAdStore.setState({ ad: { kind, closeAd } })
  })
}
