import { expect } from '@playwright/test'

const DEFAULT_SETTINGS = {
  language: 'en',
  defaultMessenger: 'messages',
  autoRun: false,
  theme: 'system',
}

/** Drives the app with real input, and its stand-ins through their control stores. */
export class AppDriver {
  constructor(page, { appUrl, serverUrl }) {
    this.page = page
    this.appUrl = appUrl
    this.serverUrl = serverUrl
    this.orb = page.getByTestId('orb')
    this.transcript = page.getByTestId('transcript')
  }

  /**
   * Launches a fresh install. `records` maps storage keys to record data, and `controls` maps
   * control store names to partial states.
   */
  async launch({ path = '/', settings, records = {}, controls = {} } = {}) {
    const allRecords = {
      ...(settings && { settings: { ...DEFAULT_SETTINGS, ...settings } }),
      ...records,
    }
    const allControls = { server: { url: this.serverUrl }, ...controls }
    const items = [
      ...Object.entries(allRecords).map(([key, data]) => [`sayso/${key}`, { version: 1, data }]),
      ...Object.entries(allControls).map(([name, state]) => [`sayso-dev/${name}`, state]),
    ]
    await this.forceQuit()
    await this.page.evaluate((storageItems) => {
      localStorage.clear()
      for (const [key, value] of storageItems) localStorage.setItem(key, JSON.stringify(value))
    }, items)
    await this.openPath(path)
  }

  /** Ends the app without a final write, and leaves a blank page that shares its storage. */
  async forceQuit() {
    await this.page.evaluate(() => {
      Storage.prototype.setItem = Storage.prototype.removeItem = () => {}
    })
    await this.page.route(
      '**/blank',
      (route) =>
        route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
      { times: 1 }
    )
    await this.page.goto(`${this.appUrl}/blank`)
  }

  async openPath(path = '/') {
    await this.page.goto(this.appUrl + path)
    await expect(this.page.getByRole('heading').first()).toBeVisible()
  }

  async restart(path = '/') {
    await this.forceQuit()
    await this.openPath(path)
  }

  setControls(name, state) {
    return this.page.evaluate(
      ([key, value]) => globalThis.saysoControls[key].setState(value),
      [name, state]
    )
  }

  getControls(name) {
    return this.page.evaluate((key) => globalThis.saysoControls[key].getState(), name)
  }

  async getOpenedUrls() {
    return (await this.getControls('links')).openedUrls
  }

  /** Holds the orb until `phrase` has been recognised, then releases it. */
  async speak(phrase) {
    await this.setControls('recognizer', { phrase, wordIntervalMs: 10 })
    await this.orb.hover()
    await this.page.mouse.down()
    await this.waitForTranscript(phrase)
    await expect(this.page.getByText(/Release to finish|Відпустіть/)).toBeVisible()
    await this.page.mouse.up()
  }

  /** Polls on every frame, unlike `expect`, whose intervals grow to a second. */
  waitForTranscript(text) {
    return this.page.waitForFunction(
      (expected) =>
        document.querySelector('[data-testid="transcript"]')?.textContent.includes(expected),
      text.trim().replace(/\s+/g, ' ')
    )
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true })
  }

  selectTab(name) {
    return this.page.getByRole('tab', { name }).click()
  }
}
