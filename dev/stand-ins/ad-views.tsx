import Megaphone from 'lucide-react-native/icons/megaphone'
import { useEffect, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Text } from '@/components/ui/text'
import { adControls, openAdStore, type OpenAd } from './ads'

const AD_TITLES = { interstitial: 'Interstitial ad', rewarded: 'Rewarded ad' }

export function FakeBanner(): ReactNode {
  return (
    <View className="flex-1 items-center justify-center bg-muted">
      <Text variant="caption" color="muted-foreground">
        Banner ad
      </Text>
    </View>
  )
}

/** Covers the app while a full-screen ad is open. */
export function AdOverlay(): ReactNode {
  const ad = useStore(openAdStore, (state) => state.ad)
  if (!ad) return null
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={AD_TITLES[ad.kind]}
      className="absolute inset-0 bg-card">
      {ad.kind === 'rewarded' ? <RewardedAd ad={ad} /> : <InterstitialAd ad={ad} />}
    </View>
  )
}

function InterstitialAd({ ad }: { ad: OpenAd }): ReactNode {
  return (
    <EmptyState
      icon={Megaphone}
      title={AD_TITLES.interstitial}
      body="A stand-in for the ad network.">
      <Button label="Close ad" onPress={() => ad.closeAd('closed')} />
    </EmptyState>
  )
}

function RewardedAd({ ad }: { ad: OpenAd }): ReactNode {
  const [remainingSeconds, setRemainingSeconds] = useState(adControls.getState().rewardedSeconds)
  const isFinished = remainingSeconds === 0
  useEffect(() => {
    if (remainingSeconds === 0) return
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1_000)
    return () => clearTimeout(timer)
  }, [remainingSeconds])

  return (
    <EmptyState
      icon={Megaphone}
      title={AD_TITLES.rewarded}
      body={isFinished ? 'Watched to the end.' : `The reward is yours in ${remainingSeconds} s.`}>
      {isFinished ? (
        <Button label="Collect reward" onPress={() => ad.closeAd('completed')} />
      ) : (
        <Button variant="outline" label="Close early" onPress={() => ad.closeAd('closed')} />
      )}
    </EmptyState>
  )
}
