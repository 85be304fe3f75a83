import { isUpgrade, type PaidTier } from '@sayso/core/allowance'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/ui/button'
import { Callout } from '@/components/ui/callout'
import { Text } from '@/components/ui/text'
import type { BillingFlow, PurchaseStatus } from '@/flow/billing-flow'
import { useTheme } from '@/lib/theme/use-theme'
import { useAllowance } from '@/lib/use-allowance'
import type { Product } from '@/ports/billing'
import { PlanCard } from './plan-card'

interface PaidPlanCardProps {
  tier: PaidTier
  isHighlighted?: boolean
  billingFlow: BillingFlow
  onPurchase(tier: PaidTier): void
}

export function PaidPlanCard({
  tier,
  isHighlighted,
  billingFlow,
  onPurchase,
}: PaidPlanCardProps): ReactNode {
  const { t } = useTranslation()
  const currentTier = useAllowance().tier
  const { catalog, transaction } = useStore(billingFlow.store)
  const [purchaseStatus, setPurchaseStatus] = useState<PurchaseStatus | null>(null)
  const products = catalog.status === 'loaded' ? catalog.products : []
  const product = products.find((candidate) => candidate.tier === tier)
  const isOtherTransactionRunning = transaction !== null && transaction !== tier

  async function purchaseTier(): Promise<void> {
    setPurchaseStatus(null)
    const status = await billingFlow.purchaseTier(tier)
    setPurchaseStatus(status)
    if (status === 'purchased') onPurchase(tier)
  }

  return (
    <PlanCard
      tier={tier}
      price={
        catalog.status === 'loading' ? <PriceSpinner /> : product && <Price product={product} />
      }
      isHighlighted={isHighlighted}>
      {isUpgrade(currentTier, tier) && (
        <>
          {purchaseStatus === 'failed' && (
            <Callout variant="error" message={t('plans.purchaseFailed')} />
          )}
          {purchaseStatus === 'pending' && <Callout message={t('plans.purchasePending')} />}
          <Button
            variant={isHighlighted ? 'primary' : 'outline'}
            label={t('plans.purchase', { tier: t(`plans.tiers.${tier}`) })}
            isLoading={transaction === tier}
            disabled={!product || isOtherTransactionRunning}
            onPress={purchaseTier}
          />
        </>
      )}
    </PlanCard>
  )
}

function Price({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation()
  return (
    <Text variant="caption" color="muted-foreground">
      <Text variant="bodySemibold">{product.price}</Text> {t(`plans.periods.${product.period}`)}
    </Text>
  )
}

function PriceSpinner(): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <ActivityIndicator aria-label={t('plans.loadingPrice')} color={colors['muted-foreground']} />
  )
}
