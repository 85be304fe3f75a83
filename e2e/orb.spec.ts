import { buildDictation } from '../dev/bench/support/dictation'
import { expect, test } from './support/fixtures'
import { createTouchInput, getCenter } from './support/touch'

test.use({ contextOptions: { reducedMotion: 'no-preference' } })

const CALL_MOM = {
  controls: { recognizer: { permission: 'granted', phrase: 'Call Mom', wordIntervalMs: 20 } },
}

/** Longer than the interval within which the orb treats a second tap as a bounce. */
const TAP_INTERVAL_MS = 350

const INPUT_FACTORIES = {
  async mouse(app) {
    await app.orb.hover()
    const { mouse } = app.page
    return {
      press: () => mouse.down(),
      drift: () => mouse.move(20, 120, { steps: 4 }),
      release: () => mouse.up(),
    }
  },
  async touch(app) {
    const touch = await createTouchInput(app.page)
    const center = await getCenter(app.orb)
    return {
      press: () => touch.start(center),
      drift: () => touch.move({ x: 20, y: 120 }),
      release: () => touch.end(),
    }
  },
  Space: (app) => createKeyInput(app, 'Space'),
  Enter: (app) => createKeyInput(app, 'Enter'),
}

async function createKeyInput(app, key) {
  await app.orb.focus()
  const { keyboard } = app.page
  // A further `down` of a key that is already down is a key repeat.
  return {
    press: () => keyboard.down(key),
    drift: () => keyboard.down(key),
    release: () => keyboard.up(key),
  }
}

// Both events are queued together, so that a slow machine cannot turn the tap into a hold.
const performTap = (input) => Promise.all([input.press(), input.release()])

for (const [inputName, createInput] of Object.entries(INPUT_FACTORIES)) {
  test(`a tap by ${inputName} toggles listening`, async ({ app, page }) => {
    await app.launch(CALL_MOM)
    const input = await createInput(app)
    await performTap(input)
    await expect(page.getByText('Tap when you’re done')).toBeVisible()
    await app.waitForTranscript('Call Mom')
    await page.waitForTimeout(TAP_INTERVAL_MS)
    await performTap(input)
    await expect(app.getButton('Call')).toBeVisible()
  })

  test(`a hold by ${inputName} listens until its release, despite drift or key repeat`, async ({
    app,
    page,
  }) => {
    await app.launch(CALL_MOM)
    const input = await createInput(app)
    await input.press()
    await expect(page.getByText('Release to finish')).toBeVisible()
    await input.drift()
    await app.waitForTranscript('Call Mom')
    await page.waitForTimeout(TAP_INTERVAL_MS)
    await expect(page.getByText('Release to finish')).toBeVisible()
    await input.release()
    await expect(app.getButton('Call')).toBeVisible()
  })
}

for (const [cause, cancelTouch] of [
  ['the system', (touch) => touch.cancel()],
  [
    'a second finger',
    (touch, center) => touch.start({ ...center, id: 0 }, { x: center.x + 30, y: center.y, id: 1 }),
  ],
]) {
  test(`a hold cancelled by ${cause} keeps the words as a draft`, async ({ app, page }) => {
    await app.launch(CALL_MOM)
    const touch = await createTouchInput(page)
    const center = await getCenter(app.orb)
    await touch.start({ ...center, id: 0 })
    await app.waitForTranscript('Call Mom')
    await cancelTouch(touch, center)
    await expect(page.getByText('Restore unfinished command?')).toBeVisible()
    await expect(page.getByText('3 left')).toBeVisible()
  })
}

test('a screen reader click toggles listening', async ({ app }) => {
  await app.launch(CALL_MOM)
  await app.orb.dispatchEvent('click')
  await expect(app.orb).toHaveAttribute('aria-pressed', 'true')
})

test('selecting another tab closes the microphone and keeps the draft', async ({ app, page }) => {
  await app.launch(CALL_MOM)
  await app.orb.click()
  await app.waitForTranscript('Call Mom')
  await app.selectTab('History')
  await app.selectTab('Speak')
  await expect(page.getByText('Restore unfinished command?')).toBeVisible()
  await expect(app.orb).toHaveAttribute('aria-pressed', 'false')
})

for (const viewport of [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
]) {
  test(`the orb keeps its box in every state at width ${viewport.width}`, async ({ app, page }) => {
    await page.setViewportSize(viewport)
    await app.launch({ settings: { language: 'uk' } })
    const idleBox = await app.orb.boundingBox()
    await app.speak('Яка сьогодні погода '.repeat(12))
    await expect(app.getButton('Ввести текстом')).toBeVisible()
    expect(await app.orb.boundingBox()).toEqual(idleBox)
    await app.orb.click()
    await expect(app.getButton('Скасувати')).toBeVisible()
    expect(await app.orb.boundingBox()).toEqual(idleBox)
    await app.getButton('Скасувати').click()
    await expect(app.getButton('Відновити')).toBeVisible()
    expect(await app.orb.boundingBox()).toEqual(idleBox)
  })
}

test.describe('motion', () => {
  async function isOrbAnimating(app) {
    const initialMarkup = await app.orb.innerHTML()
    await app.page.waitForTimeout(400)
    return (await app.orb.innerHTML()) !== initialMarkup
  }

  test('the idle orb animates', async ({ app }) => {
    await app.launch()
    await expect.poll(() => isOrbAnimating(app)).toBe(true)
  })

  test('the orb is still while another tab is selected', async ({ app }) => {
    await app.launch()
    await app.selectTab('History')
    await expect.poll(() => isOrbAnimating(app)).toBe(false)
  })

  test('the listening orb is still under Reduce Motion', async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' })
    await app.launch()
    await app.orb.click()
    await expect(app.orb).toHaveAttribute('aria-pressed', 'true')
    await expect.poll(() => isOrbAnimating(app)).toBe(false)
  })
})

test.describe('a long transcript', () => {
  const getDistanceToEnd = (app) =>
    app.transcript.evaluate((view) => view.scrollHeight - view.clientHeight - view.scrollTop)

  test.beforeEach(async ({ app }) => {
    await app.launch({
      controls: { recognizer: { phrase: buildDictation(9_000), wordIntervalMs: 15 } },
    })
    await app.orb.click()
    await app.waitForTranscript(buildDictation(450))
  })

  test('follows the newest word', async ({ app }) => {
    await expect.poll(() => getDistanceToEnd(app), { intervals: [30] }).toBeLessThan(40)
  })

  test('stays where the user scrolled', async ({ app, page }) => {
    await app.transcript.hover()
    await page.mouse.wheel(0, -5_000)
    await page.waitForTimeout(800)
    expect(await getDistanceToEnd(app)).toBeGreaterThan(200)
  })
})
