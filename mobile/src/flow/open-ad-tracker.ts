import type { Ads, FullScreenAdRequest } from '@/ports/ads'

/** Wraps `ads` so that `setAdOpen` is called when a full-screen ad opens and when it closes. */
export function trackOpenAds(ads: Ads, setAdOpen: (isOpen: boolean) => void): Ads {
  function trackAd<Result>(
    request: FullScreenAdRequest,
    showAd: (trackedRequest: FullScreenAdRequest) => Promise<Result>
  ): Promise<Result> {
    let isClosed = false
    function onOpen(): void {
      // A network can report twice, and the second report can follow the close.
      if (isClosed) return
      setAdOpen(true)
      request.onOpen()
    }
    return showAd({ ...request, onOpen }).finally(() => {
      isClosed = true
      setAdOpen(false)
    })
  }

  return {
    showBanner: () => ads.showBanner(),
    maybeShowInterstitial: (request) =>
      trackAd(request, (tracked) => ads.maybeShowInterstitial(tracked)),
    showRewarded: (request) => trackAd(request, (tracked) => ads.showRewarded(tracked)),
  }
}
