import type { LaunchOptions } from '@playwright/test'

/** The machine's own Chromium, so that no browser is downloaded. */
export const CHROMIUM: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
  args: ['--disable-background-networking']
}
