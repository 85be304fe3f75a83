import type { PaidTier } from '@sayso/core/allowance'
import { router } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { useAnnouncement } from '@/lib/use-announcement'
import { describeDailyLimit } from './plan-features'

export function PurchaseSuccess({ tier }: { tier: PaidTier }): ReactNode {
  const { t } = useTranslation()
  const title = t('plans.success.title', { tier: t(`plans.tiers.${tier}`) })
  useAnnouncement(title)
  return (
    <EmptyState
      icon={Check}
      title={title}
      body={t('plans.success.body', { dailyLimit: describeDailyLimit(t, tier) })}>
      <Button label={t('plans.success.done')} onPress={() => router.back()} />
    </EmptyState>
  )
}
