import { DAILY_LIMITS } from '@sayso/core/allowance'
import { router } from 'expo-router'
import Play from 'lucide-react-native/icons/play'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useAllowance } from '@/lib/use-allowance'
import { useRuntime } from '@/lib/use-runtime'

export function OutOfCommandsCard(): ReactNode {
  const { t } = useTranslation()
  const { ads, adFlow } = useRuntime()
  const { tier, canEarnReward } = useAllowance()
  const isAdInProgress = useStore(adFlow.rewardedAdStore, (state) => state.isInProgress)
  return (
    <Card className="px-4 pb-3 pt-2.5">
      <Text role="heading" aria-level={2} variant="heading">
        {t('allowance.outOfCommands')}
      </Text>
      <Text variant="caption" color="muted-foreground">
        {t('allowance.resetAtMidnight', { count: DAILY_LIMITS[tier] })}
      </Text>
      <View className="mt-2 flex-row flex-wrap gap-2">
        {ads && canEarnReward && (
          <Button
            variant="outline"
            size="small"
            icon={Play}
            label={t('allowance.watchAd')}
            isLoading={isAdInProgress}
            onPress={adFlow.watchRewardedAd}
            className="grow-[2] px-2"
          />
        )}
        <Button
          size="small"
          label={t('allowance.viewPlans')}
          onPress={() => router.navigate('/plans')}
          className="grow px-2"
        />
      </View>
    </Card>
  )
}
