const TRANSITION_DURATION_MS = 350

export async function saveScreenshot(page, path) {
  await page.waitForTimeout(TRANSITION_DURATION_MS)
  await page.screenshot({ path, style: '[data-testid="dev-panel-tab"] { display: none }' })
}
