/** Playwright's own `tap` cannot hold or drag, so touches are sent through the DevTools protocol. */
export async function createTouchInput(page) {
  const session = await page.context().newCDPSession(page)
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints })
  return {
    start: (...points) => dispatchTouch('touchStart', points),
    move: (point) => dispatchTouch('touchMove', [point]),
    end: () => dispatchTouch('touchEnd', []),
    cancel: () => dispatchTouch('touchCancel', []),
  }
}

/** Waits until the element accepts input. */
export async function getCenter(locator) {
  await locator.hover({ trial: true })
  const box = await locator.boundingBox()
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
}
