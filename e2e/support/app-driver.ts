import { expect, type Locator, type Page } from '@playwright/test'

declare const saysoControls: Record<
  string,
  { getState(): Record<string, unknown>; setState(state: object): void }
>

export interface LaunchOptions {
  path?: string
  settings?: object
  /** Record data by storage key. */
  records?: Record<string, unknown>
  /** Partial states by control store name. */
  controls?: Record<string, object>
}

const DEFAULT_SETTINGS = {
  language: 'en',
  defaultMessenger: 'messages',
  autoRun: false,
  theme: 'system',
}

/** Drives the app with real input, and its stand-ins through their control stores. */
export class AppDriver {
  readonly page: Page
  readonly appUrl: string
  readonly serverUrl: string
  readonly orb: Locator
  readonly transcript: Locator

  constructor(page: Page, { appUrl, serverUrl }: { appUrl: string; serverUrl: string }) {
    this.page = page
    this.appUrl = appUrl
    this.serverUrl = serverUrl
    this.orb = page.getByTestId('orb')
    this.transcript = page.getByTestId('transcript')
  }

  /** Launches a fresh install. */
  async launch({ path = '/', settings, records = {}, controls = {} }: LaunchOptions = {}) {
    const allRecords = {
      ...(settings && { settings: { ...DEFAULT_SETTINGS, ...settings } }),
      ...records,
    }
    const allControls = { server: { url: this.serverUrl }, ...controls }
    const items = Object.fromEntries([
      ...Object.entries(allRecords).map(([key, data]) => [`sayso/${key}`, { version: 1, data }]),
      ...Object.entries(allControls).map(([name, state]) => [`sayso-dev/${name}`, state]),
    ])
    await this.forceQuit()
    await this.page.evaluate((storageItems) => {
      localStorage.clear()
      for (const [key, value] of Object.entries(storageItems))
        localStorage.setItem(key, JSON.stringify(value))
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

  setControls(name: string, state: object) {
    return this.page.evaluate(([key, value]) => saysoControls[key]?.setState(value), [
      name,
      state,
    ] as const)
  }

  getControls(name: string) {
    return this.page.evaluate((key) => saysoControls[key]?.getState(), name)
  }

  async getOpenedUrls() {
    return (await this.getControls('links'))?.openedUrls
  }

  /** Holds the orb until `phrase` has been recognised, then releases it. */
  async speak(phrase: string) {
    await this.setControls('recognizer', { phrase, wordIntervalMs: 10 })
    await this.orb.hover()
    await this.page.mouse.down()
    await this.waitForTranscript(phrase)
    await expect(this.page.getByText(/Release to finish|Відпустіть/)).toBeVisible()
    await this.page.mouse.up()
  }

  /** Polls on every frame, unlike `expect`, whose intervals grow to a second. */
  waitForTranscript(text: string) {
    return this.page.waitForFunction(
      (expected) =>
        document.querySelector('[data-testid="transcript"]')?.textContent.includes(expected),
      text.trim().replace(/\s+/g, ' ')
    )
  }

  getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true })
  }

  selectTab(name: string) {
    return this.page.getByRole('tab', { name }).click()
  }
}
