import { screenStates } from '../screen-states'
import { test } from '../support/fixtures'
import { openScreenState } from '../support/open-screen-state'
import { takeScreenshot } from './take-screenshot'

const PICTURES = {
  command: [
    ['speak-idle', 'en', 'light'],
    ['speak-listening', 'en', 'dark'],
    ['confirm-message', 'en', 'light'],
    ['confirm-countdown', 'uk', 'dark'],
  ],
  tabs: [
    ['history-list', 'en', 'light'],
    ['settings-default', 'uk', 'dark'],
    ['plans-free', 'en', 'light'],
    ['speak-error-not-a-command', 'en', 'dark'],
  ],
}

for (const [pictureName, screens] of Object.entries(PICTURES)) {
  test(`draw ${pictureName}.png`, async ({ app, page }) => {
    const imageTags = []
    for (const [stateName, language, theme] of screens) {
      await openScreenState(
        app,
        screenStates.find(({ name }) => name === stateName),
        { language, theme }
      )
      const image = await takeScreenshot(page)
      imageTags.push(
        `<img width="300" style="border-radius: 20px" src="data:image/png;base64,${image.toString('base64')}">`
      )
    }
    await app.forceQuit()
    await page.setViewportSize({ width: 1_400, height: 800 })
    await page.setContent(
      `<main style="display: inline-flex; gap: 16px; padding: 16px; background: #8b877c">${imageTags.join('')}</main>`
    )
    await page.getByRole('main').screenshot({ path: `docs/images/${pictureName}.png` })
  })
}
