import { defineConfig } from '@playwright/test'
import { findChromium } from './dev/scripts/chromium'

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'all-states', testMatch: 'screenshots/all-states.ts' },
    {
      name: 'readme',
      testMatch: 'screenshots/readme.ts',
      use: { deviceScaleFactor: 2, contextOptions: {} },
    },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    hasTouch: true,
    // Without a GPU, the orb's animation takes most of a core. The orb's own tests turn motion on.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
})
