import { defineConfig } from '@playwright/test'

import { CHROMIUM } from '../tools/chromium'

export default defineConfig({
  globalSetup: './support/build.ts',
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: CHROMIUM,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-FR',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure'
  }
})
