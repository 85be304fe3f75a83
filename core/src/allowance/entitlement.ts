import * as v from 'valibot'
import { DAY_MS } from './local-date.ts'
import { TIERS, type Tier } from './tiers.ts'

const GRACE_PERIOD_MS = 3 * DAY_MS

const timestampSchema = v.pipe(v.string(), v.isoTimestamp())

export const entitlementSchema = v.object({
  tier: v.picklist(TIERS),
  /** Null when the tier does not expire. */
  expiresAt: v.nullable(timestampSchema),
  /** When the app store last confirmed this entitlement. */
  lastVerifiedAt: timestampSchema,
})
export type Entitlement = v.InferOutput<typeof entitlementSchema>

/** The tier that applies at `now`. The grace period covers only an expiry that is unconfirmed. */
export function getActiveTier(entitlement: Entitlement, now: number): Tier {
  if (entitlement.expiresAt === null) return entitlement.tier
  const expiresAt = Date.parse(entitlement.expiresAt)
  const isExpiryConfirmed = Date.parse(entitlement.lastVerifiedAt) >= expiresAt
  return isExpiryConfirmed || now >= expiresAt + GRACE_PERIOD_MS ? 'free' : entitlement.tier
}

/** True when `expiresAt` has passed and the app store has not been reached since. */
export function isRenewalUnverified(entitlement: Entitlement, now: number): boolean {
  if (entitlement.expiresAt === null) return false
  const expiresAt = Date.parse(entitlement.expiresAt)
  return Date.parse(entitlement.lastVerifiedAt) < expiresAt && now >= expiresAt
}
