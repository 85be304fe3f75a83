import { entitlementSchema, type Entitlement } from '@sayso/core/allowance'
import type { StoreApi } from 'zustand/vanilla'
import { loadPersistedStore } from './persistence/persisted-store'
import type { RecordFormat, RecordStorage } from './persistence/record-storage'

const FORMAT: RecordFormat<Entitlement> = { version: 1, schema: entitlementSchema }

const UNVERIFIED_ENTITLEMENT: Entitlement = {
  tier: 'free',
  expiresAt: null,
  lastVerifiedAt: new Date(0).toISOString(),
}

export type EntitlementStore = StoreApi<Entitlement>

/** Holds the app store's last response. `getActiveTier` applies expiry and the grace period to it. */
export function loadEntitlementStore(records: RecordStorage): Promise<EntitlementStore> {
  return loadPersistedStore(records, 'entitlement', FORMAT, UNVERIFIED_ENTITLEMENT)
}
