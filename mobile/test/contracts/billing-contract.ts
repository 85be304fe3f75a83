import { entitlementSchema, getActiveTier } from '@sayso/core/allowance'
import * as v from 'valibot'
import { describe, expect, test } from 'vitest'

const getTier = (entitlement) => getActiveTier(v.parse(entitlementSchema, entitlement), Date.now())

/**
 * The behaviour that the app requires of a `Billing` adapter. `createHarness` returns the adapter,
 * on an account without a subscription, and functions that control the store behind it.
 */
export function describeBillingContract(createHarness) {
  describe('Billing contract', () => {
    test('getProducts lists a price and a period for each paid tier', async () => {
      const products = await createHarness().billing.getProducts()
      for (const tier of ['medium', 'master']) {
        expect(products).toContainEqual({
          tier,
          price: expect.stringMatching(/\d/),
          period: expect.stringMatching(/^(month|year)$/),
        })
      }
    })

    test.each(['medium', 'master'])('purchase returns an entitlement to %s', async (tier) => {
      const result = await createHarness().billing.purchase(tier)
      expect(result.status).toBe('purchased')
      expect(getTier(result.entitlement)).toBe(tier)
    })

    test('a cancelled purchase resolves instead of rejecting', async () => {
      const { billing, cancelNextPurchase } = createHarness()
      cancelNextPurchase()
      expect(await billing.purchase('master')).toEqual({ status: 'cancelled' })
    })

    describe.each(['currentEntitlement', 'restore'])('%s', (method) => {
      test('returns the free tier without a subscription', async () => {
        expect(getTier(await createHarness().billing[method]())).toBe('free')
      })

      test('returns the purchased tier', async () => {
        const { billing } = createHarness()
        await billing.purchase('medium')
        expect(getTier(await billing[method]())).toBe('medium')
      })

      test('confirms an expiry, so that no grace period applies', async () => {
        const { billing, expireSubscription } = createHarness()
        await billing.purchase('master')
        expireSubscription()
        expect(getTier(await billing[method]())).toBe('free')
      })

      test('rejects when the store is unreachable, instead of returning the free tier', async () => {
        const { billing, disconnectStore } = createHarness()
        disconnectStore()
        await expect(billing[method]()).rejects.toThrow()
      })
    })
  })
}
