import type { PaidTier } from '@sayso/core/allowance'
import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/ui/button'
import { Callout } from '@/components/ui/callout'
import { Text } from '@/components/ui/text'
import type { BillingFlow } from '@/flow/billing-flow'
import { PaidPlanCard } from './paid-plan-card'
import { PlanCard } from './plan-card'
import { PurchaseSuccess } from './purchase-success'

export function PlanOffers({ billingFlow }: { billingFlow: BillingFlow }): ReactNode {
  const { t } = useTranslation()
  const { catalog, transaction } = useStore(billingFlow.store)
  const [purchasedTier, setPurchasedTier] = useState<PaidTier | null>(null)
  useEffect(() => void billingFlow.loadProducts(), [billingFlow])

  if (purchasedTier) return <PurchaseSuccess tier={purchasedTier} />
  return (
    <ScrollView contentContainerClassName="grow gap-3 px-4 pb-4">
      {catalog.status === 'failed' && (
        <Callout
          variant="error"
          message={t('plans.pricesFailed')}
          action={{ label: t('common.tryAgain'), onPress: billingFlow.loadProducts }}
        />
      )}
      <PlanCard tier="free" />
      <PaidPlanCard tier="medium" billingFlow={billingFlow} onPurchase={setPurchasedTier} />
      <PaidPlanCard
        tier="master"
        isHighlighted
        billingFlow={billingFlow}
        onPurchase={setPurchasedTier}
      />
      <View className="grow justify-end">
        <Button
          variant="ghost"
          size="medium"
          label={t('plans.restore')}
          isLoading={transaction === 'restore'}
          onPress={billingFlow.restorePurchases}
        />
        <Text variant="caption" color="muted-foreground" className="text-center">
          {t('plans.renewalTerms')}
        </Text>
      </View>
    </ScrollView>
  )
}
