import type { Entitlement, PaidTier } from '@sayso/core/allowance'

export interface Product {
  tier: PaidTier
  /** As the app store formats it for the user's storefront, such as "$1.99". */
  price: string
  period: 'month' | 'year'
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' }
  /** The payment awaits approval (Ask to Buy) or settlement. */
  | { status: 'pending' }

/** The app store's subscriptions. Every method rejects when the store fails or is unreachable. */
export interface Billing {
  getProducts(): Promise<Product[]>
  purchase(tier: PaidTier): Promise<PurchaseResult>
  /** May ask the user to sign in. Resolves to the free tier when the account has no subscription. */
  restore(): Promise<Entitlement>
  /** Never shows a dialog. */
  currentEntitlement(): Promise<Entitlement>
}
