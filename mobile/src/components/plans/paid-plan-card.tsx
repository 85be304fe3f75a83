import { isUpgrade, type PaidTier } from '@sayso/core/allowance'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/ui/button'
import { Callout } from '@/components/ui/callout'
import type { BillingFlow, PurchaseStatus } from '@/flow/billing-flow'
import { useAllowance } from '@/lib/use-allowance'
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
  const isLoading = catalog.status === 'loading' || transaction === tier

  async function purchaseTier(): Promise<void> {
    setPurchaseStatus(null)
    const status = await billingFlow.purchaseTier(tier)
    setPurchaseStatus(status)
    if (status === 'purchased') onPurchase(tier)
  }

  return (
    <PlanCard tier={tier} product={product} isHighlighted={isHighlighted}>
      {isUpgrade(currentTier, tier) && (
        <>
          {purchaseStatus === 'failed' && (
            <Callout variant="error" message={t('plans.purchaseFailed')} />
          )}
          {purchaseStatus === 'pending' && <Callout message={t('plans.purchasePending')} />}
          <Button
            variant={isHighlighted ? 'primary' : 'outline'}
            label={t('plans.purchase', { tier: t(`plans.tiers.${tier}`) })}
            isLoading={isLoading}
            disabled={!isLoading && (!product || transaction !== null)}
            onPress={purchaseTier}
          />
        </>
      )}
    </PlanCard>
  )
}
