import * as v from 'valibot'
import { countDaysBetween, getLocalDate } from './local-date.ts'
import { DAILY_LIMITS, hasAds, MAX_REWARDS_PER_DAY, type Tier } from './tiers.ts'

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0))

export const usageDaySchema = v.object({
  /** The local date, as YYYY-MM-DD. */
  date: v.pipe(v.string(), v.isoDate()),
  commandsUsed: countSchema,
  rewardedGranted: v.pipe(countSchema, v.maxValue(MAX_REWARDS_PER_DAY)),
})
export type UsageDay = v.InferOutput<typeof usageDaySchema>

export interface Allowance {
  tier: Tier
  /** Today's limit, rewards included. Infinity on an unlimited tier. */
  limit: number
  /** Infinity on an unlimited tier. */
  remainingCount: number
  hasCommandsLeft: boolean
  canEarnReward: boolean
}

export function createUsageDay(now: number): UsageDay {
  return { date: getLocalDate(now), commandsUsed: 0, rewardedGranted: 0 }
}

/**
 * Moves `usage` to the local date of `now`, and returns the same object if it is already there.
 * A step back of one day (travel westwards) keeps the counters. Any other change resets them.
 */
export function rollOverUsage(usage: UsageDay, now: number): UsageDay {
  const date = getLocalDate(now)
  if (date === usage.date) return usage
  return countDaysBetween(usage.date, date) === -1 ? { ...usage, date } : createUsageDay(now)
}

export function getAllowance(usage: UsageDay, tier: Tier): Allowance {
  const limit = DAILY_LIMITS[tier] + (hasAds(tier) ? usage.rewardedGranted : 0)
  const remainingCount = Math.max(0, limit - usage.commandsUsed)
  return {
    tier,
    limit,
    remainingCount,
    hasCommandsLeft: remainingCount > 0,
    canEarnReward: hasAds(tier) && usage.rewardedGranted < MAX_REWARDS_PER_DAY,
  }
}

/** Returns null when no command is left. */
export function addCommand(usage: UsageDay, tier: Tier): UsageDay | null {
  if (!getAllowance(usage, tier).hasCommandsLeft) return null
  return { ...usage, commandsUsed: usage.commandsUsed + 1 }
}

/** Returns null when `tier` has no rewards, or today's have all been granted. */
export function addReward(usage: UsageDay, tier: Tier): UsageDay | null {
  const { canEarnReward, limit } = getAllowance(usage, tier)
  if (!canEarnReward) return null
  return {
    ...usage,
    // After a paid tier expires, commandsUsed can exceed the limit and would absorb the reward.
    commandsUsed: Math.min(usage.commandsUsed, limit),
    rewardedGranted: usage.rewardedGranted + 1,
  }
}
