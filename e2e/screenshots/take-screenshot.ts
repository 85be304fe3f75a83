const TRANSITION_DURATION_MS = 350

export async function takeScreenshot(page, path) {
  await page.waitForTimeout(TRANSITION_DURATION_MS)
  return page.screenshot({ path, style: '[data-testid="dev-panel-tab"] { display: none }' })
}
