import { expect, test } from './support/fixtures'

/** Makes the avatar of the contact "Mom" throw while it renders its initial. */
function injectRenderError(page) {
  return page.evaluate(() => {
    const { toUpperCase } = String.prototype
    Object.assign(String.prototype, {
      toUpperCase() {
        if (String(this) === 'M' && !globalThis.isRenderErrorRemoved)
          throw new Error('Injected render error')
        return toUpperCase.call(this)
      },
    })
  })
}

test.beforeEach(async ({ app, page }) => {
  await app.launch({
    settings: { autoRun: true },
    controls: { contacts: { permission: 'granted' } },
  })
  await injectRenderError(page)
  await app.speak('Call Mom')
  await expect(page.getByText('Something went wrong')).toBeVisible()
  expect(app.takeConsoleProblems().join()).toContain('Injected render error')
})

test('a screen that throws offers a way back with the draft intact', async ({ app, page }) => {
  await app.getButton('Back to Speak').click()
  await expect(page.getByText('Restore unfinished command?')).toBeVisible()
  await page.evaluate('isRenderErrorRemoved = true')
  await app.getButton('Restore').click()
  await expect(app.getButton('Call')).toBeVisible()
  app.takeConsoleProblems()
})

test('a Confirm screen that throws does not auto-run', async ({ app, page }) => {
  await page.waitForTimeout(3_500)
  expect(await app.getOpenedUrls()).toEqual([])
})
