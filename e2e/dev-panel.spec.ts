import { expect, test } from './support/fixtures'

test('the untouched stand-ins complete the default command in a wide window', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 })
  await app.launch()
  await app.orb.click()
  await app.waitForTranscript('Tell Anna that I love her')
  await app.orb.click()
  await app.getButton('Open in Messages').click()
  await expect(page.getByRole('complementary')).toContainText(
    'sms:+14155550132&body=I%20love%20you'
  )
})

test('the panel sets the next phrase in a narrow window', async ({ app, page }) => {
  await app.launch()
  await app.getButton('Open the stand-in panel').click()
  await page.getByRole('textbox', { name: 'Next phrase' }).fill('Call Dad')
  await app.getButton('Close the stand-in panel').click()
  await app.orb.click()
  await expect(app.transcript).toHaveText('Call Dad')
})
