import { DAY_MS } from '@sayso/core/allowance'
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { createEntitlement, createStorageWithRecords } from '../support/records'
import { loadTestRuntime } from '../support/test-runtime'

const PRODUCTS = [{ tier: 'master', price: '199,00 ₴', period: 'month' }]

const rejectRequest = () => Promise.reject(new Error('The store is unreachable'))
const neverRespond = () => new Promise(() => {})
const respondAfter = (delayMs, value) => () =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value))

const getTier = (runtime) => runtime.allowanceFlow.getCurrentAllowance().tier

async function loadRuntimeWithBilling(
  overrides = {},
  storedEntitlement = createEntitlement('free')
) {
  const billing = {
    getProducts: async () => PRODUCTS,
    purchase: vi.fn(async (tier) => ({
      status: 'purchased',
      entitlement: createEntitlement(tier, 30 * DAY_MS),
    })),
    restore: async () => createEntitlement('free'),
    currentEntitlement: vi.fn(async () => createEntitlement('free')),
    ...overrides,
  }
  const storage = createStorageWithRecords({ entitlement: storedEntitlement })
  const runtime = await loadTestRuntime({ billing, storage })
  await vi.advanceTimersByTimeAsync(0)
  return runtime
}

beforeEach(() => vi.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') }))
afterEach(() => vi.useRealTimers())

describe('entitlement verification', () => {
  test('launch uses the stored entitlement without waiting for the store', async () => {
    const runtime = await loadRuntimeWithBilling(
      { currentEntitlement: neverRespond },
      createEntitlement('master', DAY_MS)
    )
    expect(getTier(runtime)).toBe('master')
  })

  test('an expiry that the store reports at launch applies without a grace period', async () => {
    const runtime = await loadRuntimeWithBilling(
      { currentEntitlement: async () => createEntitlement('master', -1) },
      createEntitlement('master', DAY_MS)
    )
    expect(getTier(runtime)).toBe('free')
  })

  test('an unreachable store leaves the tier until three days after expiry', async () => {
    const runtime = await loadRuntimeWithBilling(
      { currentEntitlement: rejectRequest },
      createEntitlement('master', DAY_MS)
    )
    vi.setSystemTime(Date.now() + 4 * DAY_MS - 1)
    expect(getTier(runtime)).toBe('master')
    vi.setSystemTime(Date.now() + 1)
    expect(getTier(runtime)).toBe('free')
  })

  test('a subscription that expires while the app is open is verified again', async () => {
    const currentEntitlement = vi
      .fn(async () => createEntitlement('free'))
      .mockResolvedValueOnce(createEntitlement('master', 60_000))
    const runtime = await loadRuntimeWithBilling({ currentEntitlement })
    expect(getTier(runtime)).toBe('master')
    await vi.advanceTimersByTimeAsync(60_000)
    expect(getTier(runtime)).toBe('free')
  })

  test('a purchase approved outside the app applies on return to the foreground', async () => {
    const runtime = await loadRuntimeWithBilling()
    runtime.billing.currentEntitlement.mockResolvedValue(createEntitlement('medium', DAY_MS))
    runtime.appLifecycle.setStatus('active')
    await vi.advanceTimersByTimeAsync(0)
    expect(getTier(runtime)).toBe('medium')
  })

  test('a late verification does not overwrite a purchase', async () => {
    const runtime = await loadRuntimeWithBilling({
      currentEntitlement: respondAfter(5_000, createEntitlement('free')),
    })
    await runtime.billingFlow.purchaseTier('master')
    await vi.advanceTimersByTimeAsync(5_000)
    expect(getTier(runtime)).toBe('master')
  })
})

describe('purchaseTier', () => {
  test('a purchase survives a restart', async () => {
    const { billingFlow, storage } = await loadRuntimeWithBilling()
    await billingFlow.purchaseTier('medium')
    expect(getTier(await loadTestRuntime({ storage }))).toBe('medium')
  })

  test.each([
    ['cancelled', async () => ({ status: 'cancelled' })],
    ['pending', async () => ({ status: 'pending' })],
    ['failed', rejectRequest],
  ])('a %s purchase leaves the tier unchanged', async (expectedStatus, purchase) => {
    const runtime = await loadRuntimeWithBilling({ purchase })
    expect(await runtime.billingFlow.purchaseTier('master')).toBe(expectedStatus)
    expect(getTier(runtime)).toBe('free')
  })

  test('a payment whose response was lost is found by verification', async () => {
    const runtime = await loadRuntimeWithBilling({ purchase: rejectRequest })
    runtime.billing.currentEntitlement.mockResolvedValue(createEntitlement('master', DAY_MS))
    await runtime.billingFlow.purchaseTier('master')
    await vi.advanceTimersByTimeAsync(0)
    expect(getTier(runtime)).toBe('master')
  })

  test('a double tap starts one purchase', async () => {
    const { billingFlow, billing } = await loadRuntimeWithBilling()
    await Promise.all([billingFlow.purchaseTier('master'), billingFlow.purchaseTier('master')])
    expect(billing.purchase).toHaveBeenCalledOnce()
  })

  test('a purchase can be retried after a failure', async () => {
    const { billingFlow, billing } = await loadRuntimeWithBilling()
    billing.purchase.mockImplementationOnce(rejectRequest)
    await billingFlow.purchaseTier('master')
    expect(await billingFlow.purchaseTier('master')).toBe('purchased')
  })
})

describe('restorePurchases', () => {
  test.each([
    [
      'an active subscription',
      async () => createEntitlement('master', DAY_MS),
      'master',
      'purchasesRestored',
    ],
    [
      'an expired subscription',
      async () => createEntitlement('master', -1),
      'free',
      'nothingToRestore',
    ],
    ['no subscription', async () => createEntitlement('free'), 'free', 'nothingToRestore'],
    ['an unreachable store', rejectRequest, 'medium', 'restoreFailed'],
  ])('reports %s', async (_, restore, expectedTier, expectedNotice) => {
    const runtime = await loadRuntimeWithBilling(
      { restore, currentEntitlement: rejectRequest },
      createEntitlement('medium', DAY_MS)
    )
    await runtime.billingFlow.restorePurchases()
    expect(getTier(runtime)).toBe(expectedTier)
    expect(runtime.stores.notice.getState().code).toBe(expectedNotice)
  })
})

describe('loadProducts', () => {
  test("stores the store's prices unchanged", async () => {
    const { billingFlow } = await loadRuntimeWithBilling()
    await billingFlow.loadProducts()
    expect(billingFlow.store.getState().catalog).toEqual({ status: 'loaded', products: PRODUCTS })
  })

  test.each([
    ['rejects', rejectRequest],
    ['has no products', async () => []],
    ['does not respond within 15 seconds', neverRespond],
  ])('fails when the store %s', async (_, getProducts) => {
    const { billingFlow } = await loadRuntimeWithBilling({ getProducts })
    void billingFlow.loadProducts()
    await vi.advanceTimersByTimeAsync(15_000)
    expect(billingFlow.store.getState().catalog.status).toBe('failed')
  })

  test("an earlier request's timeout does not discard loaded prices", async () => {
    const getProducts = vi.fn(async () => PRODUCTS).mockImplementationOnce(neverRespond)
    const { billingFlow } = await loadRuntimeWithBilling({ getProducts })
    void billingFlow.loadProducts()
    await billingFlow.loadProducts()
    await vi.advanceTimersByTimeAsync(15_000)
    expect(billingFlow.store.getState().catalog.status).toBe('loaded')
  })
})
