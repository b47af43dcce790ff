import type { Locator, Page } from '@playwright/test'

export const BUBBLE = '[data-testid=bubble]'
const FRAME_BUDGET_MS = 17
const DRIFT_SAMPLE_MS = 8000

interface Probes {
  /** When the first frame that satisfies `isShown` has been drawn. */
  whenDrawn(isShown: () => boolean): Promise<number>
  boardDrawn: Promise<number>
  reaction: Promise<number>
  /** Durations of the tasks over 50 ms, the only ones that a browser reports. */
  blocks: number[]
}

declare const probes: Probes

export async function installProbes(page: Page): Promise<void> {
  // tsx wraps named functions in this helper, which a page does not have.
  await page.addInitScript('globalThis.__name = (value) => value')
  await page.addInitScript((bubble) => {
    async function whenDrawn(isShown: () => boolean): Promise<number> {
      do await new Promise(requestAnimationFrame)
      while (!isShown())
      // The first task after the frame's layout and paint.
      return scheduler.postTask(() => performance.now(), { priority: 'user-blocking' })
    }
    const blocks: number[] = []
    new PerformanceObserver((list) => blocks.push(...list.getEntries().map(({ duration }) => duration))).observe({ type: 'longtask' })
    Object.assign(globalThis, { probes: { whenDrawn, blocks, boardDrawn: whenDrawn(() => document.querySelector(bubble) !== null) } })
  }, BUBBLE)
}

/** Unlike `evaluate`, it gives up if the screen never changes. */
const timeOf = async (page: Page, probe: 'boardDrawn' | 'reaction'): Promise<number> =>
  (await page.waitForFunction((name) => probes[name], probe)).jsonValue()

export const timeToBoard = (page: Page): Promise<number> => timeOf(page, 'boardDrawn')

/** From the finger lifting to the first frame with the other view's bubbles, or with the sheet on screen. */
export async function timeTap(page: Page, target: Locator, awaited: 'board' | 'sheet'): Promise<number> {
  const { x, y, width, height } = (await target.boundingBox())!
  await page.evaluate(
    ([bubble, what]) => {
      const old = document.querySelector(bubble)
      const isShown = (): boolean =>
        what === 'board'
          ? document.querySelector(bubble) !== old
          : (document.querySelector('[data-testid=story]')?.getBoundingClientRect().top ?? Infinity) < innerHeight
      probes.reaction = new Promise((resolve) => {
        const time = async ({ timeStamp }: Event): Promise<void> => resolve((await probes.whenDrawn(isShown)) - timeStamp)
        addEventListener('pointerup', time, { once: true, capture: true })
      })
    },
    [BUBBLE, awaited]
  )
  const devtools = await page.context().newCDPSession(page)
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + width / 2, y: y + height / 2 }] })
  // As long as a real finger stays down.
  await page.waitForTimeout(80)
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  return timeOf(page, 'reaction')
}

export async function shareOfFramesInBudget(page: Page): Promise<number> {
  const gaps = await page.evaluate(async (duration) => {
    const times = [await new Promise(requestAnimationFrame)]
    while (times[times.length - 1] - times[0] < duration) times.push(await new Promise(requestAnimationFrame))
    return times.slice(1).map((time, index) => time - times[index])
  }, DRIFT_SAMPLE_MS)
  return gaps.filter((gap) => gap <= FRAME_BUDGET_MS).length / gaps.length
}

/** The longest block of the main thread during `action`, or 0 if none passes 50 ms. */
export async function longestBlock(page: Page, action: () => Promise<void>): Promise<number> {
  await page.evaluate(() => void probes.blocks.splice(0))
  await action()
  return page.evaluate(() => Math.max(0, ...probes.blocks))
}
