import { expect, test } from 'vitest'
import { getActiveTier } from '@sayso/core/allowance'

const MASTER = {
  tier: 'master',
  expiresAt: '2027-02-01T12:00:00.000Z',
  lastVerifiedAt: '2027-01-20T09:00:00.000Z',
}

test.each([
  ['before expiry', '2027-02-01T11:59:59.999Z', 'master'],
  ['in the first millisecond of the grace period', '2027-02-01T12:00:00.000Z', 'master'],
  ['in the last millisecond of the grace period', '2027-02-04T11:59:59.999Z', 'master'],
  ['when the grace period ends', '2027-02-04T12:00:00.000Z', 'free'],
])('the tier %s (%s) is %s', (_, time, expectedTier) => {
  expect(getActiveTier(MASTER, Date.parse(time))).toBe(expectedTier)
})

const EXPIRED_MASTER = { ...MASTER, lastVerifiedAt: MASTER.expiresAt }

test('an expiry that the store confirmed has no grace period', () => {
  expect(getActiveTier(EXPIRED_MASTER, Date.parse(MASTER.expiresAt))).toBe('free')
})

test('setting the clock back does not revert a confirmed expiry', () => {
  expect(getActiveTier(EXPIRED_MASTER, Date.parse('2027-01-25T00:00:00Z'))).toBe('free')
})

test('a tier without expiresAt never expires', () => {
  expect(getActiveTier({ ...MASTER, expiresAt: null }, Date.parse('2099-01-01'))).toBe('master')
})
