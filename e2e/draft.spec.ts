import { expect, test } from './support/fixtures'

const TWO_SENTENCES = 'Text Anna that the train is late. Start without me.'

test('acceptance check 7: draft restore', async ({ app, page }) => {
  await app.launch({
    controls: { recognizer: { phrase: TWO_SENTENCES, behavior: 'restarts', wordIntervalMs: 30 } },
  })
  await app.orb.click()
  await page.waitForFunction(() => localStorage.getItem('sayso/draft')?.includes('without me.'))
  await expect(app.orb).toHaveAttribute('aria-pressed', 'true')

  await app.restart()
  await expect(page.getByText('Restore unfinished command?')).toBeVisible()
  await app.getButton('Restore').click()
  await expect(app.transcript).toHaveText(TWO_SENTENCES)
})

test('a command can be typed after a recognition error', async ({ app, page }) => {
  await app.launch({ controls: { recognizer: { behavior: 'language-unavailable' } } })
  await app.orb.click()
  await app.getButton('Type instead').click()
  await page.getByRole('textbox').fill('Call Mom')
  await app.getButton('Continue').click()
  await expect(app.getButton('Call')).toBeVisible()
})

test('typed text beyond the limit is refused and kept', async ({ app, page }) => {
  await app.launch({ controls: { recognizer: { permission: 'microphone-denied' } } })
  await app.getButton('Type instead').click()
  await page.getByRole('textbox').fill('a'.repeat(10_001))
  await expect(page.getByRole('alert')).toContainText('10,001 of 10,000')
  await expect(app.getButton('Continue')).toBeDisabled()
})

test('a command completes while storage is full', async ({ app, page }) => {
  await app.launch({ controls: { storage: { state: 'full' } } })
  await app.speak('Call Mom')
  await app.getButton('Call').click()
  await expect(page.getByText(/^Couldn’t save/)).toBeVisible()
  await expect.poll(() => app.getOpenedUrls()).toEqual(['tel:+14155550101'])
})

test('a discarded draft cannot be reopened by navigating forward', async ({ app, page }) => {
  await app.launch()
  await app.speak('Call Mom')
  await expect(app.getButton('Call')).toBeVisible()
  await page.goBack()
  await app.getButton('Discard').click()
  await page.goForward()
  await expect(page).toHaveURL(`${app.appUrl}/`)
  await expect(app.getButton('Call')).toBeHidden()
})
