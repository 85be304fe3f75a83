import { isValidElement } from 'react'
import { describe, expect, test, vi } from 'vitest'

function createRequest() {
  const controller = new AbortController()
  return { controller, request: { signal: controller.signal, onOpen: vi.fn() } }
}

/** Resolves when the ad has opened. `result` is the adapter's pending promise. */
function openAd(ads, method) {
  return new Promise((resolve) => {
    const onOpen = () => setTimeout(() => resolve({ result }))
    const result = ads[method]({ signal: new AbortController().signal, onOpen })
  })
}

/**
 * The behaviour that the app requires of an `Ads` adapter. `createHarness` returns the adapter,
 * with ads available, and functions that act as the network and as the user.
 */
export function describeAdsContract(createHarness) {
  describe('Ads contract', () => {
    test('showBanner resolves to a React element', async () => {
      expect(isValidElement(await createHarness().ads.showBanner())).toBe(true)
    })

    test('showRewarded resolves to "completed" for an ad that was watched to its end', async () => {
      const { ads, completeAd } = createHarness()
      const { result } = await openAd(ads, 'showRewarded')
      completeAd()
      expect(await result).toBe('completed')
    })

    test('showRewarded resolves to "closed" for an ad that was closed early', async () => {
      const { ads, closeAd } = createHarness()
      const { result } = await openAd(ads, 'showRewarded')
      closeAd()
      expect(await result).toBe('closed')
    })

    test('maybeShowInterstitial resolves when the ad closes', async () => {
      const { ads, closeAd } = createHarness()
      const { result } = await openAd(ads, 'maybeShowInterstitial')
      closeAd()
      await expect(result).resolves.toBeUndefined()
    })

    test.each(['showBanner', 'maybeShowInterstitial', 'showRewarded'])(
      '%s rejects when no ad is available',
      async (method) => {
        const { ads, makeAdsUnavailable } = createHarness()
        makeAdsUnavailable()
        await expect(ads[method](createRequest().request)).rejects.toThrow()
      }
    )

    test.each(['maybeShowInterstitial', 'showRewarded'])(
      '%s does not open an ad whose request was aborted',
      async (method) => {
        const { controller, request } = createRequest()
        const result = createHarness().ads[method](request)
        controller.abort()
        await expect(result).rejects.toThrow()
        expect(request.onOpen).not.toHaveBeenCalled()
      }
    )
  })
}
