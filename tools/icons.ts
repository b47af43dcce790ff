import { chromium } from '@playwright/test'
import { CHROMIUM } from './chromium'

// Draws the images in assets/. Run it with `npx tsx tools/icons.ts`.

interface Picture {
  file: string
  pixels: number
  /** How much of the picture's width the circle around the bubbles takes. */
  fill: number
  /** The lead bubble's first. */
  colours: string[]
  ground?: { colour: string; cornerRadius: number }
}

const TEAL = '#00696E'
const TINTS = ['#FFCB6B', '#A5C8FF', '#FFB1C1', '#A6E0A0', '#D3BCFD']
const DEEP_TINTS = ['#F2B33D', '#6FA3F0', '#F0879F', '#6FBF73', '#A98BE8']
const ON_TEAL = ['#FFFFFF', ...TINTS]

/** Android shows only the middle 66 of an adaptive icon's 108 units under every mask. */
const SAFE_ZONE = 0.6

const PICTURES: Picture[] = [
  { file: 'icon', pixels: 1024, fill: 0.86, colours: ON_TEAL, ground: { colour: TEAL, cornerRadius: 0 } },
  { file: 'favicon', pixels: 96, fill: 0.94, colours: ON_TEAL, ground: { colour: TEAL, cornerRadius: 48 } },
  { file: 'icon-foreground', pixels: 432, fill: SAFE_ZONE, colours: ON_TEAL },
  { file: 'icon-monochrome', pixels: 432, fill: SAFE_ZONE, colours: ON_TEAL.map(() => '#FFFFFF') },
  { file: 'splash-light', pixels: 640, fill: 1, colours: [TEAL, ...DEEP_TINTS] },
  { file: 'splash-dark', pixels: 640, fill: 1, colours: ['#80D4D9', ...TINTS] }
]

/** Centre and radius, packed inside a circle of radius 100. */
const BUBBLES = [
  [-24, -22, 58],
  [45, 43, 32],
  [59, -17, 21],
  [-14, 65, 25],
  [-58, 48, 15],
  [44, -55, 14]
]

/** The lead's headline is cut out of it, so that it also shows in one colour. */
const HEADLINE = 'M-53 -43H5M-59 -22H11M-42 -1H-6'

function draw({ fill, colours, ground }: Picture): string {
  const half = 100 / fill
  const square = `x="${-half}" y="${-half}" width="${2 * half}" height="${2 * half}"`
  const bubbles = BUBBLES.map(([x, y, radius], index) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colours[index]}"/>`)
  return `<svg viewBox="${-half} ${-half} ${2 * half} ${2 * half}" style="position: fixed; inset: 0">
    <mask id="headline"><rect ${square} fill="white"/><path d="${HEADLINE}" stroke="black" stroke-width="11" stroke-linecap="round"/></mask>
    ${ground ? `<rect ${square} rx="${ground.cornerRadius}" fill="${ground.colour}"/>` : ''}
    <g mask="url(#headline)">${bubbles.join('')}</g>
  </svg>`
}

async function main(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM)
  for (const picture of PICTURES) {
    const page = await browser.newPage({ viewport: { width: picture.pixels, height: picture.pixels } })
    await page.setContent(draw(picture))
    await page.screenshot({ path: `assets/${picture.file}.png`, omitBackground: true })
  }
  await browser.close()
}

main()
