import { expect, test } from './support/fixtures'
import { createHistoryRecords } from './support/records'

const getRadio = (page, name) => page.getByRole('radio', { name })

test('acceptance check 9: language switch', async ({ app, page }) => {
  await app.launch({ path: '/settings' })
  await getRadio(page, 'Українська').click()
  await expect(page.getByRole('heading', { name: 'Параметри' })).toBeVisible()
  await app.selectTab('Говорити')
  await app.speak('Подзвони мамі')
  await app.getButton('Подзвонити').click()
  await expect.poll(() => app.getOpenedUrls()).toEqual(['tel:+14155550101'])
})

test('settings survive a restart', async ({ app, page }) => {
  await app.launch({ path: '/settings' })
  const controls = [getRadio(page, 'Signal'), getRadio(page, 'Dark'), page.getByRole('switch')]
  for (const control of controls) await control.click()
  await app.restart('/settings')
  for (const control of controls) await expect(control).toBeChecked()
})

test('the first frame has the saved theme and language', async ({ app, page }) => {
  await page.addInitScript(() => {
    globalThis.firstFrame = (async () => {
      while (!document.querySelector('h1')) await new Promise(requestAnimationFrame)
      const title = document.querySelector('h1')
      return { text: title.textContent, color: getComputedStyle(title).color }
    })()
  })
  await app.launch({ path: '/settings', settings: { language: 'uk', theme: 'dark' } })
  expect(await page.evaluate(() => globalThis.firstFrame)).toEqual({
    text: 'Параметри',
    color: 'rgb(243, 237, 225)',
  })
})

for (const [buttonName, expectedText] of [
  ['Cancel', '“Call Mom”'],
  ['Clear', 'Your commands will appear here.'],
]) {
  test(`Clear history, then ${buttonName}, leaves ${expectedText}`, async ({ app, page }) => {
    await app.launch({ path: '/settings', records: createHistoryRecords([{}]) })
    await app.getButton('Clear history').click()
    await app.getButton(buttonName).click()
    await app.selectTab('History')
    await expect(page.getByText(expectedText)).toBeVisible()
  })
}
