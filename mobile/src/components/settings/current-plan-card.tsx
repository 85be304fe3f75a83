import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useStore } from 'zustand'
import { describeDailyLimit } from '@/components/plans/plan-features'
import { ActionRow } from '@/components/ui/action-row'
import { Card, CardDivider } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import type { BillingFlow } from '@/flow/billing-flow'
import { useAllowance } from '@/lib/use-allowance'
import { useRuntime } from '@/lib/use-runtime'

export function CurrentPlanCard(): ReactNode {
  const { t } = useTranslation()
  const { billingFlow } = useRuntime()
  const { tier } = useAllowance()
  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => router.navigate('/plans')}
        className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-3 active:bg-muted">
        <View className="shrink">
          <Text variant="bodyMedium">{t(`plans.tiers.${tier}`)}</Text>
          <Text variant="caption" color="muted-foreground">
            {describeDailyLimit(t, tier)}
          </Text>
        </View>
        <Text variant="captionMedium" color="primary">
          {t('allowance.viewPlans')}
        </Text>
      </Pressable>
      {billingFlow && <RestorePurchasesRow billingFlow={billingFlow} />}
    </Card>
  )
}

function RestorePurchasesRow({ billingFlow }: { billingFlow: BillingFlow }): ReactNode {
  const { t } = useTranslation()
  const isRestoring = useStore(billingFlow.store, (state) => state.transaction === 'restore')
  return (
    <>
      <CardDivider />
      <ActionRow
        label={t('plans.restore')}
        isLoading={isRestoring}
        onPress={billingFlow.restorePurchases}
      />
    </>
  )
}
