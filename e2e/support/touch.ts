import type { Locator, Page } from '@playwright/test'

interface Point {
  x: number
  y: number
}

/** Playwright's own `tap` cannot hold or drag, so touches are sent through the DevTools protocol. */
export async function createTouchInput(page: Page) {
  const session = await page.context().newCDPSession(page)
  const dispatchTouch = (
    type: `touch${'Start' | 'Move' | 'End' | 'Cancel'}`,
    touchPoints: Point[]
  ) => session.send('Input.dispatchTouchEvent', { type, touchPoints })
  return {
    start: (...points: Point[]) => dispatchTouch('touchStart', points),
    move: (point: Point) => dispatchTouch('touchMove', [point]),
    end: () => dispatchTouch('touchEnd', []),
    cancel: () => dispatchTouch('touchCancel', []),
  }
}

/** Waits until the element accepts input. */
export async function getCenter(locator: Locator): Promise<Point> {
  return locator.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect()
    const center = { x: x + width / 2, y: y + height / 2 }
    while (!element.contains(document.elementFromPoint(center.x, center.y))) {
      await new Promise(requestAnimationFrame)
    }
    return center
  })
}
