import { expect, test } from './support/fixtures'
import { createHistoryRecords } from './support/records'
import { getCenter } from './support/touch'

const MASTER_WITH_HISTORY = {
  records: createHistoryRecords(Array.from({ length: 14 }, () => ({}))),
  controls: { contacts: { permission: 'granted' }, billing: { tier: 'master' } },
}

test.beforeEach(({ page }) => page.clock.install())

/** Taps one point twice, 150 ms apart on the page's clock, however slow the machine is. */
async function performDoubleTap(page, point) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1_000)
  await page.waitForTimeout(200)
  await page.touchscreen.tap(point.x, point.y)
  await page.clock.runFor(150)
  await page.waitForTimeout(200)
  await page.touchscreen.tap(point.x, point.y)
  await page.clock.runFor(500)
  await page.clock.resume()
}

test('a double tap on a History row does not press Call', async ({ app, page }) => {
  await app.launch({ path: '/history', ...MASTER_WITH_HISTORY })
  // The bottom of the list overlaps the position of Confirm's Call button.
  await performDoubleTap(page, { x: 195, y: 782 })
  await expect(app.getButton('Call')).toBeVisible()
  expect(await app.getOpenedUrls()).toEqual([])
})

test('a double tap on Call does not repeat the History row beneath it', async ({ app, page }) => {
  await app.launch({ path: '/history', ...MASTER_WITH_HISTORY })
  await page.getByTestId('history-row').first().click()
  await performDoubleTap(page, { x: 195, y: (await app.getButton('Call').boundingBox()).y + 4 })
  await expect.poll(() => app.getOpenedUrls()).toEqual(['tel:+14155550101'])
  await expect(app.getButton('Call')).toBeHidden()
})

test('a double tap on a fallback button does not dial', async ({ app, page }) => {
  await app.launch({ controls: { links: { platform: 'android' } } })
  await app.speak('FaceTime Mom')
  await performDoubleTap(page, await getCenter(app.getButton('Use a phone call instead')))
  await expect(app.getButton('Call')).toBeVisible()
  expect(await app.getOpenedUrls()).toEqual([])
})
