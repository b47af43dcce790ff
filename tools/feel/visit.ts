import type { Browser, Page } from '@playwright/test'

import { startPreview, type Mode } from '../demo/server'
import { BUBBLE, installProbes, longestBlock, shareOfFramesInBudget, timeTap, timeToBoard } from './probes'

const SLOWDOWN = 4
const REST_MS = 1500

/** Holds every feed's answer back, so that a refresh is timed apart from the app's start. */
function gated(mode: Mode): { mode: Mode; letThrough(page: Page): Promise<void> } {
  let open = (): void => {}
  let gate = new Promise<void>((resolve) => (open = resolve))
  let askedAt = 0
  return {
    mode: { ...mode, answer: (...request) => gate.then(() => mode.answer(...request)).finally(() => (askedAt = Date.now())) },
    async letThrough(page) {
      open()
      await page.waitForSelector(BUBBLE, { state: 'attached', timeout: 60_000 })
      // A refresh is over when feeds are no longer asked and nothing more is being stored.
      for (let stored = -1, before = -2; stored !== before || Date.now() - askedAt < 3 * REST_MS;) {
        await page.waitForTimeout(2 * REST_MS)
        before = stored
        stored = await page.evaluate(() => localStorage.length)
      }
      gate = new Promise<void>((resolve) => (open = resolve))
    }
  }
}

/** One reader's visit on a slowed CPU: install, refresh, restart, look around. Times are in milliseconds. */
export async function visit(browser: Browser, build: string, news: Mode): Promise<Record<string, number>> {
  const { mode, letThrough } = gated(news)
  const preview = await startPreview({ build, mode })
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true, locale: 'en-US' })
  const devtools = await page.context().newCDPSession(page)
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: SLOWDOWN })
  await installProbes(page)

  async function rested(measure: () => Promise<number>): Promise<number> {
    await page.waitForTimeout(REST_MS)
    return measure()
  }
  const refresh = (): Promise<number> => rested(() => longestBlock(page, () => letThrough(page)))
  const choose = (name: string): Promise<number> => rested(() => timeTap(page, page.getByRole('radio', { name }), 'board'))

  async function openStory(): Promise<number> {
    const tops = await page.locator(BUBBLE).evaluateAll((all) => all.map((bubble) => bubble.getBoundingClientRect().top))
    return rested(() => timeTap(page, page.locator(BUBBLE).nth(tops.findIndex((top) => top < 400)), 'sheet'))
  }

  async function pull(): Promise<void> {
    await page.mouse.move(195, 260)
    await page.mouse.down()
    await page.mouse.move(195, 460, { steps: 5 })
    await page.mouse.up()
  }

  try {
    await page.goto(preview.url)
    await page.waitForSelector('[data-testid=skeleton]')
    const figures: Record<string, number> = { 'longest block, first refresh': await refresh() }
    await pull()
    figures['longest block, later refresh'] = await refresh()
    await page.goto('about:blank')
    await page.goto(preview.url)
    figures['start to cached board'] = await timeToBoard(page)
    figures['longest block, refresh after restart'] = await refresh()
    figures['frames within 17 ms (%)'] = 100 * (await shareOfFramesInBudget(page))
    figures['chip, new view'] = await choose('Tech')
    figures['chip, known view'] = await choose('All')
    figures['scope, new view'] = await choose('Country')
    figures['scope, known view'] = await choose('Global')
    figures['tap to sheet, first'] = await openStory()
    await page.goBack()
    figures['tap to sheet, later'] = await openStory()
    return figures
  } finally {
    await page.context().close()
    await preview.close()
  }
}
