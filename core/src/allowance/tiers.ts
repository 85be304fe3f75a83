/** In ascending order of what they include. */
export const TIERS = ['free', 'medium', 'master'] as const
export type Tier = (typeof TIERS)[number]
export type PaidTier = Exclude<Tier, 'free'>

export const DAILY_LIMITS: Record<Tier, number> = { free: 3, medium: 12, master: Infinity }

export const MAX_REWARDS_PER_DAY = 2

export function hasAds(tier: Tier): boolean {
  return tier === 'free'
}

export function isUpgrade(currentTier: Tier, targetTier: Tier): boolean {
  return TIERS.indexOf(targetTier) > TIERS.indexOf(currentTier)
}
