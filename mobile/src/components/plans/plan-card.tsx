import type { Tier } from '@sayso/core/allowance'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { mergeClassNames } from '@/lib/merge-class-names'
import { useAllowance } from '@/lib/use-allowance'
import { useRuntime } from '@/lib/use-runtime'
import { listPlanFeatures } from './plan-features'

interface PlanCardProps {
  tier: Tier
  /** Replaced by a badge on the current plan. */
  price?: ReactNode
  isHighlighted?: boolean
  /** The purchase controls. */
  children?: ReactNode
}

export function PlanCard({ tier, price, isHighlighted, children }: PlanCardProps): ReactNode {
  const { t } = useTranslation()
  const hasAdNetwork = useRuntime().ads !== undefined
  const isCurrent = useAllowance().tier === tier
  return (
    <Card
      testID={`plan-${tier}`}
      className={mergeClassNames('gap-3 p-4', isHighlighted && 'border-primary')}>
      <View className="gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" aria-level={2} variant="heading">
            {t(`plans.tiers.${tier}`)}
          </Text>
          {isCurrent ? <Badge label={t('plans.currentPlan')} /> : price}
        </View>
        {listPlanFeatures(t, tier, hasAdNetwork).map((feature) => (
          <View key={feature} className="flex-row items-center gap-2">
            <Icon icon={Check} size={16} color="primary" />
            <Text variant="caption" className="flex-1">
              {feature}
            </Text>
          </View>
        ))}
      </View>
      {children}
    </Card>
  )
}
