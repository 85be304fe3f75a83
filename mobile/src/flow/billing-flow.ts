import { getActiveTier, isRenewalUnverified, type PaidTier } from '@sayso/core/allowance'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Billing, Product, PurchaseResult } from '@/ports/billing'
import type { FlowContext } from './flow-context'

const PRODUCTS_TIMEOUT_MS = 15_000

export type Catalog = { status: 'loading' | 'failed' } | { status: 'loaded'; products: Product[] }

export type PurchaseStatus = PurchaseResult['status'] | 'failed'

interface BillingState {
  catalog: Catalog
  /** The purchase or restore in progress. Only one runs at a time. */
  transaction: PaidTier | 'restore' | null
}

/** Keeps the entitlement store current. No method rejects. */
export interface BillingFlow {
  store: StoreApi<BillingState>
  loadProducts(): Promise<void>
  purchaseTier(tier: PaidTier): Promise<PurchaseStatus>
  /** Reports its result as a notice. */
  restorePurchases(): Promise<void>
}

export function createBillingFlow(context: FlowContext, billing: Billing): BillingFlow {
  const { appLifecycle, clock, stores } = context
  const { showNotice } = stores.notice.getState()
  const store = createStore<BillingState>(() => ({
    catalog: { status: 'loading' },
    transaction: null,
  }))

  async function verifyEntitlement(): Promise<void> {
    const previousEntitlement = stores.entitlement.getState()
    // While the app store is unreachable, the stored entitlement and its grace period apply.
    const entitlement = await billing.currentEntitlement().catch(() => null)
    // A purchase that completed during this request is newer than its response.
    const isStale = stores.entitlement.getState() !== previousEntitlement
    if (entitlement && !isStale) stores.entitlement.setState(entitlement)
  }

  async function loadProducts(): Promise<void> {
    const loadingCatalog: Catalog = { status: 'loading' }
    const reportFailure = (): void => {
      const isLatestRequest = store.getState().catalog === loadingCatalog
      if (isLatestRequest) store.setState({ catalog: { status: 'failed' } })
    }
    store.setState({ catalog: loadingCatalog })
    const timer = setTimeout(reportFailure, PRODUCTS_TIMEOUT_MS)
    const products = await billing.getProducts().catch(() => [])
    clearTimeout(timer)
    if (products.length > 0) store.setState({ catalog: { status: 'loaded', products } })
    else reportFailure()
  }

  async function purchaseTier(tier: PaidTier): Promise<PurchaseStatus> {
    if (store.getState().transaction !== null) return 'cancelled'
    store.setState({ transaction: tier })
    try {
      const result = await billing.purchase(tier)
      if (result.status === 'purchased') stores.entitlement.setState(result.entitlement)
      return result.status
    } catch {
      // The payment may have succeeded although its response was lost.
      void verifyEntitlement()
      return 'failed'
    } finally {
      store.setState({ transaction: null })
    }
  }

  async function restorePurchases(): Promise<void> {
    if (store.getState().transaction !== null) return
    store.setState({ transaction: 'restore' })
    try {
      const entitlement = await billing.restore()
      stores.entitlement.setState(entitlement)
      const isPaid = getActiveTier(entitlement, clock.now()) !== 'free'
      showNotice(isPaid ? 'purchasesRestored' : 'nothingToRestore')
    } catch {
      showNotice('restoreFailed')
    } finally {
      store.setState({ transaction: null })
    }
  }

  // Not awaited: launch must not depend on the app store.
  void verifyEntitlement()
  // The subscription may have been changed, or a pending purchase approved, outside the app.
  appLifecycle.onChange((status) => {
    if (status === 'active') void verifyEntitlement()
  })
  stores.time.subscribe(({ now }) => {
    if (isRenewalUnverified(stores.entitlement.getState(), now)) void verifyEntitlement()
  })

  return { store, loadProducts, purchaseTier, restorePurchases }
}
