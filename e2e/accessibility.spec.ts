import { screenStates } from './screen-states'
import { listAccessibilityViolations } from './support/accessibility'
import { DISPLAY_VARIANTS } from './support/display-variants'
import { expect, test } from './support/fixtures'
import { openScreenState } from './support/open-screen-state'

// Each state is checked in one variant here. `npm run screenshots:all` checks it in all eight.
for (const [index, state] of screenStates.entries()) {
  const variant = DISPLAY_VARIANTS[index % DISPLAY_VARIANTS.length]
  test(`${state.name} has no axe violation (${variant.name})`, async ({ app, page }) => {
    await page.setViewportSize(variant.viewport)
    await openScreenState(app, state, variant)
    expect(await listAccessibilityViolations(page)).toEqual([])
  })
}
