import { expect, test } from './support/fixtures'
import { createHistoryRecords, createUsage } from './support/records'

/** Wide enough for the stand-in panel to be beside the app. */
const WIDE_VIEWPORT = { width: 900, height: 900 }
/** Longer than the delay between a return to the app and the stand-in's interstitial. */
const INTERSTITIAL_WAIT_MS = 1_500

const getLimitCard = (page) => page.getByRole('heading', { name: 'Out of commands' })

async function completeCall(app) {
  await app.speak('Call Mom')
  await app.getButton('Call').click()
}

test('acceptance check 1: daily limit reached', async ({ app, page }) => {
  await app.launch()
  for (const remainingCount of [3, 2, 1]) {
    await expect(page.getByText(`${remainingCount} left`)).toBeVisible()
    await completeCall(app)
  }
  await app.orb.click({ force: true })
  await expect(getLimitCard(page)).toBeVisible()
  await expect(app.getButton('Watch an ad (+1)')).toBeVisible()
  await expect(app.getButton('View Plans')).toBeVisible()
  await expect(app.transcript).toBeHidden()
})

test('acceptance check 2: rewarded ad cap', async ({ app, page }) => {
  await app.launch({
    records: { usage: createUsage(3) },
    controls: { ads: { rewardedSeconds: 1 } },
  })
  for (let index = 0; index < 2; index++) {
    await app.getButton('Watch an ad (+1)').click()
    await app.getButton('Collect reward').click()
    await expect(page.getByText('1 left')).toBeVisible()
    await completeCall(app)
  }
  await expect(getLimitCard(page)).toBeVisible()
  await expect(app.getButton('Watch an ad (+1)')).toBeHidden()
})

test('acceptance check 3: abandoned ad', async ({ app, page }) => {
  await app.launch({
    records: { usage: createUsage(3) },
    controls: { ads: { rewardedSeconds: 600 } },
  })
  await app.getButton('Watch an ad (+1)').click()
  await app.getButton('Close early').click()
  await expect(app.getButton('Watch an ad (+1)')).toBeEnabled()
  await expect(page.getByText('0 left')).toBeVisible()
})

test('acceptance check 10: master tier', async ({ app, page }) => {
  test.slow()
  await page.setViewportSize(WIDE_VIEWPORT)
  await app.launch({ records: { usage: createUsage(3), ...createHistoryRecords([{}]) } })
  await expect(page.getByText('Banner ad')).toBeVisible()
  await app.getButton('View Plans').click()
  await app.getButton('Get Master').click()
  await app.getButton('Done').click()
  await app.getButton('Ads').click()

  // A repeat counts as a command, and takes less time than dictation.
  await app.selectTab('History')
  for (let index = 0; index < 19; index++) {
    await page.getByTestId('history-row').first().click()
    await app.getButton('Call').click()
  }
  await app.selectTab('Speak')
  await completeCall(app)
  await expect.poll(() => app.getOpenedUrls()).toHaveLength(20)
  await app.getButton('Return from the handoff').click()
  await page.waitForTimeout(INTERSTITIAL_WAIT_MS)

  await expect(page.getByText('Unlimited')).toBeVisible()
  await expect(page.getByText('Banner ad')).toBeHidden()
  await expect(page.getByRole('dialog', { name: 'Interstitial ad' })).toBeHidden()
})

test('Free shows an interstitial on return from the third handoff', async ({ app, page }) => {
  await page.setViewportSize(WIDE_VIEWPORT)
  await app.launch({ records: { 'ad-frequency': { handoffsSinceInterstitial: 2 } } })
  await app.getButton('Ads').click()
  await completeCall(app)
  await app.getButton('Return from the handoff').click()
  await expect(page.getByRole('dialog', { name: 'Interstitial ad' })).toBeVisible()
})

test("the panel's new day restores the allowance", async ({ app, page }) => {
  await page.setViewportSize(WIDE_VIEWPORT)
  await app.launch({ records: { usage: createUsage(5, 2) } })
  await expect(getLimitCard(page)).toBeVisible()
  await app.getButton('Clock').click()
  await app.getButton('Start a new day').click()
  await expect(page.getByText('3 left')).toBeVisible()
})

test('the orb has the same position whether or not the banner has loaded', async ({
  app,
  page,
}) => {
  await app.launch({ controls: { ads: { availability: 'unavailable' } } })
  const expectedBox = await app.orb.boundingBox()
  await app.launch()
  await expect(page.getByText('Banner ad')).toBeVisible()
  expect(await app.orb.boundingBox()).toEqual(expectedBox)
})

test('a build without adapters offers neither ads nor purchases', async ({ app, page }) => {
  await app.launch({
    records: { usage: createUsage(3) },
    controls: { ads: { adapter: 'absent' }, billing: { adapter: 'absent' } },
  })
  await app.getButton('View Plans').click()
  await expect(page.getByText('Purchases aren’t available')).toBeVisible()
  // The count includes Speak, which stays mounted under Plans.
  await expect(page.getByText(/\bads?\b|Get Master|Restore purchases/)).toHaveCount(0)
})
