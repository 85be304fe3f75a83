import { expect, test } from './support/fixtures'
import { createHistoryRecords, createUsage } from './support/records'

const LISTENING_HINT = 'Tap when you’re done'

test('acceptance check 11: widget launch', async ({ app, page }) => {
  await app.launch({ path: '/?listen=1', controls: { recognizer: { phrase: 'Call Mom' } } })
  await expect(page.getByText(LISTENING_HINT)).toBeVisible()
  await expect(app.transcript).toContainText('Call Mom')
})

test('a reload does not run a listen link again', async ({ app, page }) => {
  await app.launch({ path: '/?listen=1' })
  await expect(page.getByText(LISTENING_HINT)).toBeVisible()
  await expect(page).toHaveURL(`${app.appUrl}/`)
  await page.reload()
  await expect(page.getByText('or hold and talk')).toBeVisible()
})

test('a listen link at the daily limit shows "Out of commands"', async ({ app, page }) => {
  await app.launch({ path: '/?listen=1', records: { usage: createUsage(3) } })
  await expect(page.getByText('Out of commands')).toBeVisible()
  await expect(page.getByText(LISTENING_HINT)).toBeHidden()
})

test('a repeat link counts once, despite a tab switch and a reload', async ({ app, page }) => {
  await app.launch({ path: '/?repeat=entry-0', records: createHistoryRecords([{}]) })
  await app.getButton('Call').click()
  await expect.poll(() => app.getOpenedUrls()).toEqual(['tel:+14155550101'])
  await app.selectTab('History')
  await app.selectTab('Speak')
  await expect(page).toHaveURL(`${app.appUrl}/`)
  await page.reload()
  await expect(page.getByText('2 left')).toBeVisible()
})

test('a link to an unknown path opens Speak', async ({ app, page }) => {
  await app.launch({ path: '/unknown/path' })
  await expect(page.getByText('or hold and talk')).toBeVisible()
})

test.describe('the widget preview', () => {
  test.use({ viewport: { width: 900, height: 900 } })

  test.beforeEach(async ({ app }) => {
    await app.launch({ records: createHistoryRecords([{}]) })
    await app.getButton('Widgets').click()
  })

  test('repeats a command each time that it is tapped', async ({ app }) => {
    for (const expectedCount of [1, 2]) {
      // A repeat adds a newer entry with the same label, so the original is the last.
      await app.getButton('Repeat: Mom, Phone').last().click()
      await app.getButton('Call').click()
      await expect.poll(() => app.getOpenedUrls()).toHaveLength(expectedCount)
    }
  })

  test('closes Confirm and listens on Speak', async ({ app, page }) => {
    await app.selectTab('History')
    await app.getButton('Repeat: Mom, Phone').click()
    await expect(app.getButton('Call')).toBeVisible()
    await app.getButton('Speak a command').first().click()
    await expect(page.getByText(LISTENING_HINT)).toBeVisible()
    await expect(page.getByRole('tab', { name: 'Speak', selected: true })).toBeVisible()
    await expect(app.getButton('Call')).toBeHidden()
  })
})
