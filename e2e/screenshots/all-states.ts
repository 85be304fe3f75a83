import { screenStates } from '../screen-states'
import { listAccessibilityViolations } from '../support/accessibility'
import { DISPLAY_VARIANTS } from '../support/display-variants'
import { expect, test } from '../support/fixtures'
import { openScreenState } from '../support/open-screen-state'
import { takeScreenshot } from './take-screenshot'

for (const state of screenStates) {
  for (const variant of DISPLAY_VARIANTS) {
    const name = `${state.name}.${variant.name}`
    test(name, async ({ app, page }) => {
      await page.setViewportSize(variant.viewport)
      await openScreenState(app, state, variant)
      await takeScreenshot(page, `screenshots/${name}.png`)
      expect(await listAccessibilityViolations(page)).toEqual([])
    })
  }
}
