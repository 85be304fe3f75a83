import { expect, test } from './support/fixtures'

test('the Permission screen opens system settings', async ({ app }) => {
  await app.launch({ controls: { recognizer: { permission: 'microphone-denied' } } })
  await app.getButton('Open Settings').click()
  await expect.poll(() => app.getOpenedUrls()).toEqual(['app-settings:'])
})

test('the Permission screen clears on return from system settings', async ({ app, page }) => {
  await app.launch({ controls: { recognizer: { permission: 'microphone-denied' } } })
  await expect(page.getByText('Sayso needs to hear you')).toBeVisible()
  await app.setControls('recognizer', { permission: 'granted' })
  await expect(page.getByText('Sayso needs to hear you')).toBeHidden()
})

test('the contacts Permission screen closes when access is already granted', async ({ app }) => {
  await app.launch({ path: '/permission', controls: { contacts: { permission: 'granted' } } })
  await expect(app.getButton('Microphone')).toBeVisible()
})
