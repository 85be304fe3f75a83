import {
  addCommand,
  addReward,
  getActiveTier,
  getAllowance,
  rollOverUsage,
  type Allowance,
  type Tier,
  type UsageDay,
} from '@sayso/core/allowance'
import type { FlowContext } from './flow-context'

/** Every method reads the clock, so none of them depends on a timer having fired. */
export interface AllowanceFlow {
  getCurrentAllowance(): Allowance
  hasCommandsLeft(): boolean
  /** Counts one command. Returns false, and counts nothing, when none is left. */
  consumeCommand(): boolean
  /** Adds one command to today's limit. Returns false when no reward can be earned. */
  grantReward(): boolean
}

export function createAllowanceFlow({ clock, stores }: FlowContext): AllowanceFlow {
  function getCurrentUsage(): UsageDay {
    return rollOverUsage(stores.usage.getState(), clock.now())
  }

  function getCurrentTier(): Tier {
    return getActiveTier(stores.entitlement.getState(), clock.now())
  }

  function getCurrentAllowance(): Allowance {
    return getAllowance(getCurrentUsage(), getCurrentTier())
  }

  function updateUsage(update: (usage: UsageDay, tier: Tier) => UsageDay | null): boolean {
    const usage = update(getCurrentUsage(), getCurrentTier())
    if (usage) stores.usage.setState(usage)
    return usage !== null
  }

  function storeCurrentUsage(): void {
    stores.usage.setState(getCurrentUsage())
  }

  storeCurrentUsage()
  stores.time.subscribe(storeCurrentUsage)

  return {
    getCurrentAllowance,
    hasCommandsLeft: () => getCurrentAllowance().hasCommandsLeft,
    consumeCommand: () => updateUsage(addCommand),
    grantReward: () => updateUsage(addReward),
  }
}
