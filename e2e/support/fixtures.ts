import { test as baseTest, expect } from '@playwright/test'
import { AppDriver } from './app-driver'

export { expect }

export const test = baseTest.extend({
  /** Also fails the test if the app logs an error or a warning. */
  app: async ({ page }, provide) => {
    const consoleProblems = []
    page.on('pageerror', (error) => consoleProblems.push(error.message))
    page.on('console', (message) => {
      // Chromium logs this line itself for a failed request, which tests provoke on purpose.
      if (message.text().startsWith('Failed to load resource')) return
      if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text())
    })
    const app = new AppDriver(page, {
      appUrl: process.env.E2E_APP_URL,
      serverUrl: process.env.E2E_SERVER_URL,
    })
    app.takeConsoleProblems = () => consoleProblems.splice(0)
    await provide(app)
    expect(consoleProblems).toEqual([])
  },
})
