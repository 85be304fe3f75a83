import { DAILY_LIMITS, hasAds, MAX_REWARDS_PER_DAY, type Tier } from '@sayso/core/allowance'
import type { TFunction } from 'i18next'

export function describeDailyLimit(t: TFunction, tier: Tier): string {
  const count = DAILY_LIMITS[tier]
  return count === Infinity ? t('plans.features.unlimited') : t('plans.features.limit', { count })
}

/** Mentions ads only when the build has an ad network. */
export function listPlanFeatures(t: TFunction, tier: Tier, hasAdNetwork: boolean): string[] {
  const dailyLimit = describeDailyLimit(t, tier)
  if (!hasAdNetwork) return [dailyLimit]
  if (!hasAds(tier)) return [dailyLimit, t('plans.features.noAds')]
  return [
    t('plans.features.withAds', { dailyLimit }),
    t('plans.features.rewards', { rewardCount: MAX_REWARDS_PER_DAY }),
  ]
}
