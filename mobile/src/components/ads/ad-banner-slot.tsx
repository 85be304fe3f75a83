import { hasAds } from '@sayso/core/allowance'
import { useEffect, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useAllowance } from '@/lib/use-allowance'
import { useRuntime } from '@/lib/use-runtime'
import type { Ads } from '@/ports/ads'
import { AdErrorBoundary } from './ad-error-boundary'

/** Has a fixed height, so a banner that loads late or fails does not move the orb. */
export function AdBannerSlot(): ReactNode {
  const { ads } = useRuntime()
  const { tier } = useAllowance()

  if (!ads || !hasAds(tier)) return null
  return (
    <View className="h-[50px] overflow-hidden">
      <AdErrorBoundary>
        <AdBanner ads={ads} />
      </AdErrorBoundary>
    </View>
  )
}

function AdBanner({ ads }: { ads: Ads }): ReactNode {
  const [banner, setBanner] = useState<ReactNode>(null)
  useEffect(() => {
    ads.showBanner().then(setBanner, () => setBanner(null))
  }, [ads])
  return banner
}
