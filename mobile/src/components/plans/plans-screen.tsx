import { TIERS } from '@sayso/core/allowance'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { Screen } from '@/components/screen/screen'
import { Callout } from '@/components/ui/callout'
import { useRuntime } from '@/lib/use-runtime'
import { PlanCard } from './plan-card'
import { PlanOffers } from './plan-offers'

export function PlansScreen(): ReactNode {
  const { t } = useTranslation()
  const { billingFlow } = useRuntime()
  return (
    <Screen
      title={t('plans.title')}
      closeButton={{ label: t('common.close'), onPress: () => router.back() }}>
      {billingFlow ? (
        <PlanOffers billingFlow={billingFlow} />
      ) : (
        <ScrollView tabIndex={0} contentContainerClassName="gap-3 px-4 pb-4">
          <Callout message={t('plans.unavailable')} />
          {TIERS.map((tier) => (
            <PlanCard key={tier} tier={tier} />
          ))}
        </ScrollView>
      )}
    </Screen>
  )
}
