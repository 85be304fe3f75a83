import { DAY_MS, type Entitlement, type Tier } from '@sayso/core/allowance'
import type { PurchaseStatus } from '@/flow/billing-flow'
import type { Billing, Product } from '@/ports/billing'
import { fakeClock } from './clock'
import { createControlStore } from './control-store'

export const SUBSCRIPTION_DAYS = 30

const SAMPLE_PRODUCTS: Product[] = [
  { tier: 'medium', price: '$1.99', period: 'month' },
  { tier: 'master', price: '$4.99', period: 'month' },
]

interface BillingControls {
  /** Read at launch. `absent` passes no adapter, as the release entry does. */
  adapter: 'present' | 'absent'
  connection: 'reachable' | 'unreachable'
  delayMs: number
  purchaseStatus: PurchaseStatus
  /** The tier that the store account has subscribed to. */
  tier: Tier
  /** A `restorable` subscription is reported only after `restore`, as on a new phone. */
  subscription: 'active' | 'expired' | 'restorable'
}

export const billingControls = createControlStore<BillingControls>('billing', {
  adapter: 'present',
  connection: 'reachable',
  delayMs: 400,
  purchaseStatus: 'purchased',
  tier: 'free',
  subscription: 'active',
})

export const fakeBilling: Billing = {
  async getProducts() {
    await simulateRequest()
    return SAMPLE_PRODUCTS
  },

  async purchase(tier) {
    await simulateRequest()
    const status = billingControls.getState().purchaseStatus
    if (status === 'failed') throw new Error(`The payment was declined: tier=${tier}`)
    if (status !== 'purchased') return { status }
    billingControls.setState({ tier, subscription: 'active' })
    return { status, entitlement: buildEntitlement() }
  },

  async restore() {
    await simulateRequest()
    if (billingControls.getState().subscription === 'restorable') {
      billingControls.setState({ subscription: 'active' })
    }
    return buildEntitlement()
  },

  async currentEntitlement() {
    await simulateRequest()
    return buildEntitlement()
  },
}

async function simulateRequest(): Promise<void> {
  const { connection, delayMs } = billingControls.getState()
  await new Promise((resolve) => setTimeout(resolve, delayMs))
  if (connection === 'unreachable') throw new Error('The app store is unreachable')
}

function buildEntitlement(): Entitlement {
  const { tier, subscription } = billingControls.getState()
  const now = fakeClock.now()
  const lastVerifiedAt = new Date(now).toISOString()
  if (tier === 'free' || subscription === 'restorable') {
    return { tier: 'free', expiresAt: null, lastVerifiedAt }
  }
  const remainingDays = subscription === 'expired' ? -1 : SUBSCRIPTION_DAYS
  return { tier, expiresAt: new Date(now + remainingDays * DAY_MS).toISOString(), lastVerifiedAt }
}
