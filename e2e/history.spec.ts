import { expect, test } from './support/fixtures'
import { createHistoryRecords } from './support/records'
import { createTouchInput, getCenter } from './support/touch'

const SWIPE_STEP_COUNT = 6

const getRows = (page) => page.getByTestId('history-row')

function launchHistory(app, entries = [{}]) {
  return app.launch({ path: '/history', records: createHistoryRecords(entries) })
}

async function swipeWithTouch(page, locator, { deltaX, deltaY = 0, finish = 'end' }) {
  const { x, y } = await getCenter(locator)
  const touch = await createTouchInput(page)
  await touch.start({ x, y })
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    const progress = step / SWIPE_STEP_COUNT
    await touch.move({ x: x + deltaX * progress, y: y + deltaY * progress })
  }
  await touch[finish]()
}

async function swipeWithMouse(page, locator, { deltaX }) {
  const { x, y } = await getCenter(locator)
  await page.mouse.move(x, y)
  await page.mouse.down()
  await page.mouse.move(x + deltaX, y, { steps: SWIPE_STEP_COUNT })
  await page.mouse.up()
}

test('acceptance check 8: delete and undo', async ({ app, page }) => {
  await launchHistory(app)
  await swipeWithTouch(page, getRows(page), { deltaX: -170 })
  await expect(getRows(page)).toHaveCount(0)
  await app.getButton('Undo').click()
  await expect(getRows(page)).toContainText('Call Mom')

  await swipeWithTouch(page, getRows(page), { deltaX: -170 })
  await expect(app.getButton('Undo')).toBeVisible()
  await app.restart('/history')
  await expect(page.getByText('Your commands will appear here.')).toBeVisible()
})

for (const [inputName, swipe] of [
  ['touch', swipeWithTouch],
  ['mouse', swipeWithMouse],
]) {
  test(`no ${inputName} swipe repeats the command`, async ({ app, page }) => {
    await launchHistory(app)
    for (const deltaX of [-40, 90, -170]) await swipe(page, getRows(page), { deltaX })
    await expect(getRows(page)).toHaveCount(0)
    await app.selectTab('Speak')
    await expect(page.getByText('3 left')).toBeVisible()
  })
}

test('a short, cancelled or vertical swipe deletes nothing', async ({ app, page }) => {
  const names = ['Short', 'Cancelled', 'Vertical', 'Complete']
  await launchHistory(
    app,
    names.map((contactName) => ({ contactName }))
  )
  const getRow = (name) => getRows(page).filter({ hasText: name })
  await swipeWithTouch(page, getRow('Short'), { deltaX: -60 })
  await swipeWithTouch(page, getRow('Cancelled'), { deltaX: -170, finish: 'cancel' })
  await swipeWithTouch(page, getRow('Vertical'), { deltaX: -150, deltaY: 400 })
  await swipeWithTouch(page, getRow('Complete'), { deltaX: -170 })
  await expect(getRow('Complete')).toHaveCount(0)
  await expect(getRows(page)).toHaveCount(3)
})

test('Edit deletes an entry without a swipe', async ({ app, page }) => {
  await launchHistory(app, [{ contactName: 'Dad' }, { contactName: 'Anna' }])
  await app.getButton('Edit').click()
  await page.getByRole('button', { name: 'Delete: Dad' }).click()
  await expect(getRows(page)).toHaveText([/Anna/])
})

test('a tap repeats the command and counts it', async ({ app, page }) => {
  await launchHistory(app)
  await getRows(page).tap()
  await app.getButton('Call').tap()
  await expect(getRows(page)).toHaveCount(2)
  await app.selectTab('Speak')
  await expect(page.getByText('2 left')).toBeVisible()
})
