import { expect, test } from './support/fixtures'

const CORS_HEADERS = { 'access-control-allow-origin': '*' }

const getMessageField = (page) => page.getByRole('textbox', { name: 'Message text' })
const getSearchField = (page) => page.getByRole('textbox', { name: 'Search contacts' })
const getRadio = (page, name) => page.getByRole('radio', { name })
const expectOpenedUrls = (app, urls) => expect.poll(() => app.getOpenedUrls()).toEqual(urls)

test('acceptance check 4: call with auto-run off', async ({ app, page }) => {
  await app.launch()
  await app.speak('Call Mom')
  await expect(getRadio(page, '(415) 555-0101')).toBeChecked()
  await app.getButton('Call').click()
  await expectOpenedUrls(app, ['tel:+14155550101'])
})

test('acceptance check 5: reported speech rephrased', async ({ app, page }) => {
  await app.launch()
  await app.speak('Tell Anna that I love her')
  await expect(getMessageField(page)).toHaveValue('I love you')
  await getMessageField(page).fill('I love you!')
  await app.getButton('Open in Messages').click()
  await expectOpenedUrls(app, ['sms:+14155550132&body=I%20love%20you!'])
  await app.selectTab('History')
  await expect(page.getByRole('button', { name: /Tell Anna that I love her/ })).toBeVisible()
})

test('acceptance check 6: offline fallback', async ({ app, page, context }) => {
  await app.launch()
  await context.setOffline(true)
  await app.speak("Text Anna on Telegram that I'm late")
  await expect(getRadio(page, 'Telegram')).toBeChecked()
  await expect(getMessageField(page)).toHaveValue("I'm late")
  await expect(page.getByText('Basic parsing')).toBeVisible()
})

test('acceptance check 12: contacts denied', async ({ app, page }) => {
  await app.launch({ controls: { contacts: { permission: 'denied' } } })
  await app.speak('Call Mom')
  await expect(page.getByText('Allow access in Settings')).toBeVisible()
  await page.getByRole('textbox', { name: 'Phone number' }).fill('+1 415 555 0199')
  await app.getButton('Call').click()
  await expectOpenedUrls(app, ['tel:+14155550199'])
})

test('only installId, transcript and language leave the app', async ({ app, page }) => {
  await app.launch()
  const requests = []
  page.on('request', (request) => requests.push([request.url(), request.postDataJSON()]))
  page.on('websocket', (socket) => requests.push([socket.url()]))
  const transcript = 'Tell Anna that I love her'
  await app.speak(transcript)
  await app.getButton('Open in Messages').click()
  await expect(app.orb).toBeVisible()

  const expectedBody = { installId: expect.any(String), transcript, language: 'en' }
  expect(requests).toEqual([[`${app.serverUrl}/parse`, expectedBody]])
})

test('a Wi-Fi login page in place of the server gives basic parsing', async ({ app, page }) => {
  await app.launch()
  await page.route('**/parse', (route) =>
    route.fulfill({ headers: CORS_HEADERS, contentType: 'text/html', body: '<h1>Sign in</h1>' })
  )
  await app.speak('Tell Anna that I love her')
  await expect(getMessageField(page)).toHaveValue('I love her')
  await expect(page.getByText('Basic parsing')).toBeVisible()
})

test('Cancel keeps the chosen person and the edits across a restart', async ({ app, page }) => {
  await app.launch()
  await app.speak('Tell John that I miss him')
  await page.getByRole('button', { name: 'John O’Brien' }).click()
  await app.getButton('Use my exact words').click()
  await getRadio(page, 'john.obrien@example.com').click()
  await app.getButton('Cancel').click()
  await app.restart()
  await app.getButton('Restore').click()
  await app.getButton('Open in Mail').click()
  await expectOpenedUrls(app, ['mailto:john.obrien@example.com?body=I%20miss%20him'])
})

test('an unknown name can be replaced through search', async ({ app, page }) => {
  await app.launch()
  await app.speak('FaceTime audio Quentin')
  await expect(page.getByText('No contact matches “Quentin”.')).toBeVisible()
  await getSearchField(page).pressSequentially('оль')
  await page.getByRole('button', { name: 'Ольга Коваль' }).click()
  await app.getButton('FaceTime').click()
  await expectOpenedUrls(app, ['facetime-audio:+380500000011'])
})

test('a number can be typed for a contact who has none', async ({ app, page }) => {
  await app.launch()
  await app.speak('Call Priya')
  await app.getButton('Type a number').click()
  await getSearchField(page).fill('415 555 0199')
  await page.getByRole('button', { name: 'Use this number' }).click()
  await app.getButton('Call').click()
  await expectOpenedUrls(app, ['tel:4155550199'])
})

test('Messages is offered when the messenger is not installed', async ({ app, page }) => {
  await app.launch({ controls: { links: { missingScheme: 'whatsapp' } } })
  await app.speak('Text Anna on WhatsApp that I left')
  await expect(page.getByText('WhatsApp isn’t installed')).toBeVisible()
  await app.getButton('Use Messages instead').click()
  await app.getButton('Open in Messages').click()
  await expectOpenedUrls(app, ['sms:+14155550132&body=I%20left'])
})

test('a typed service code is refused beside the field', async ({ app, page }) => {
  await app.launch({ controls: { contacts: { permission: 'denied' } } })
  await app.speak('Call Mom')
  await page.getByRole('textbox', { name: 'Phone number' }).fill('*21*4155550199#')
  await app.getButton('Call').click()
  await expect(page.getByText('Use digits only')).toBeVisible()
  await expectOpenedUrls(app, [])
})

test('allowing contacts in system settings completes the open command', async ({ app, page }) => {
  await app.launch({ controls: { contacts: { permission: 'denied' } } })
  await app.speak('Call Mom')
  await app.getButton('Allow contacts').click()
  await app.getButton('Open Settings').click()
  await app.setControls('contacts', { permission: 'granted' })
  await expect(getRadio(page, '(415) 555-0101')).toBeChecked()
})

test('a reload on Confirm shows Speak with the draft on offer', async ({ app }) => {
  await app.launch()
  await app.speak('Call Mom')
  await expect(app.getButton('Call')).toBeVisible()
  await app.restart('/confirm')
  await expect(app.getButton('Restore')).toBeVisible()
  await expect(app.orb).toHaveCount(1)
})

test.describe('the auto-run countdown', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.clock.install()
    await app.launch({ settings: { autoRun: true } })
    // The server hangs, so Confirm opens only when the clock passes the parse timeout and pauses.
    await page.route('**/parse', () => {})
    await Promise.all([page.waitForRequest('**/parse'), app.speak('Call Mom')])
    await page.clock.pauseAt(Date.now() + 60_000)
    await expect(app.getButton('Stop the countdown')).toBeVisible()
  })

  test('opens the dialer without a tap', async ({ app, page }) => {
    await page.clock.runFor(3_000)
    await expectOpenedUrls(app, ['tel:+14155550101'])
  })

  for (const text of ['“Call Mom”', 'Stop the countdown']) {
    test(`is stopped by a touch on ${text}`, async ({ app, page }) => {
      // Forced, because a touch must stop the countdown even while the screen ignores double taps.
      await page.getByText(text).last().tap({ force: true })
      await page.clock.runFor(3_000)
      await expect(page.getByText('Countdown stopped')).toBeVisible()
      await expectOpenedUrls(app, [])
    })
  }

  test('lets the tap that stops it reach its control', async ({ app, page }) => {
    await page.clock.runFor(500)
    await app.getButton('Change').tap()
    await expect(getSearchField(page)).toBeVisible()
  })
})
