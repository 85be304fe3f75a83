import { getActiveTier, getAllowance, type Allowance } from '@sayso/core/allowance'
import { useStore } from 'zustand'
import { useRuntime } from './use-runtime'

/** Updates after each command, reward and purchase, at midnight, and when a subscription ends. */
export function useAllowance(): Allowance {
  const { stores } = useRuntime()
  const usage = useStore(stores.usage)
  const entitlement = useStore(stores.entitlement)
  const tier = useStore(stores.time, ({ now }) => getActiveTier(entitlement, now))
  return getAllowance(usage, tier)
}
