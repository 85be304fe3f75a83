import fc from 'fast-check'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { addCommand, addReward, getAllowance, rollOverUsage, TIERS } from '@sayso/core/allowance'

const createUsage = (commandsUsed, rewardedGranted = 0, date = '2027-01-08') => ({
  date,
  commandsUsed,
  rewardedGranted,
})

afterEach(() => vi.unstubAllEnvs())

describe('getAllowance', () => {
  test.each([
    ['free', 0, 0, 3],
    ['free', 1, 0, 2],
    ['free', 3, 0, 0],
    ['free', 3, 2, 2],
    ['free', 20, 0, 0],
    ['medium', 0, 0, 12],
    ['medium', 5, 2, 7],
    ['master', 500, 0, Infinity],
  ])('%s with %i used and %i rewards leaves %d', (tier, usedCount, rewardCount, expected) => {
    expect(getAllowance(createUsage(usedCount, rewardCount), tier).remainingCount).toBe(expected)
  })
})

describe('addCommand', () => {
  test('refuses a command at the limit', () => {
    expect(addCommand(createUsage(12), 'medium')).toBeNull()
  })

  test('no order of commands and rewards gives Free more than five commands', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(addCommand, addReward), { maxLength: 30 }),
        (updates) => {
          let usage = createUsage(0)
          for (const update of updates) usage = update(usage, 'free') ?? usage
          expect(usage.commandsUsed).toBeLessThanOrEqual(5)
        }
      )
    )
  })
})

describe('addReward', () => {
  test('refuses a third reward', () => {
    expect(addReward(createUsage(5, 2), 'free')).toBeNull()
  })

  test.each(TIERS.slice(1))('refuses a reward on %s', (tier) => {
    expect(addReward(createUsage(12), tier)).toBeNull()
  })

  test('adds exactly one command, also after a paid tier expired that day', () => {
    fc.assert(
      fc.property(fc.nat(40), fc.nat(1), (usedCount, rewardCount) => {
        const usage = createUsage(usedCount, rewardCount)
        const expectedCount = getAllowance(usage, 'free').remainingCount + 1
        expect(getAllowance(addReward(usage, 'free'), 'free').remainingCount).toBe(expectedCount)
      })
    )
  })
})

describe('rollOverUsage', () => {
  function rollOver(timeZone, storedDate, time) {
    vi.stubEnv('TZ', timeZone)
    return rollOverUsage(createUsage(5, 2, storedDate), Date.parse(time))
  }

  test.each([
    ['the last millisecond of a day', '2027-01-08', '2027-01-08T23:59:59.999-05:00'],
    ['the end of a 23-hour day', '2027-03-14', '2027-03-14T23:59:59.999-04:00'],
    ['the 25th hour of a 25-hour day', '2027-11-07', '2027-11-07T23:30:00-05:00'],
  ])('keeps the counters in %s', (_, date, time) => {
    expect(rollOver('America/New_York', date, time)).toEqual(createUsage(5, 2, date))
  })

  test.each([
    ['local midnight', '2027-01-08', '2027-01-09T00:00:00-05:00'],
    ['midnight after a 23-hour day', '2027-03-14', '2027-03-15T00:00:00-04:00'],
    ['midnight after a 25-hour day', '2027-11-07', '2027-11-08T00:00:00-05:00'],
    ['a step back of two days', '2027-01-08', '2027-01-06T12:00:00-05:00'],
  ])('resets the counters at %s', (_, date, time) => {
    expect(rollOver('America/New_York', date, time)).toEqual(createUsage(0, 0, time.slice(0, 10)))
  })

  test('keeps the counters when travel westwards moves the date back by one day', () => {
    expect(rollOver('America/Los_Angeles', '2027-01-01', '2027-01-01T01:00:00+02:00')).toEqual(
      createUsage(5, 2, '2026-12-31')
    )
  })

  test('resets the counters when travel eastwards moves the date forward', () => {
    expect(rollOver('Asia/Tokyo', '2027-01-08', '2027-01-08T20:00:00+02:00')).toEqual(
      createUsage(0, 0, '2027-01-09')
    )
  })
})
