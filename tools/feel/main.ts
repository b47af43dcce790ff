import { join } from 'node:path'
import { parseArgs } from 'node:util'

import { chromium } from '@playwright/test'

import { median } from '../bench/measure'
import { CHROMIUM } from '../chromium'
import { buildWeb, PROJECT_ROOT } from '../demo/build'
import { captureMode } from '../demo/captureMode'
import type { Mode } from '../demo/server'
import { generatedMode } from './press'
import { visit } from './visit'

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { build: { type: 'string' }, at: { type: 'string' }, visits: { type: 'string', default: '3' } }
  })
  const build = values.build ?? join(PROJECT_ROOT, 'dist', 'web')
  if (!values.build) await buildWeb(build)
  const stores: Record<string, () => Mode> =
    positionals.length > 0
      ? { capture: () => captureMode(positionals[0], values.at) }
      : { '300 articles': () => generatedMode(300), '7,000 articles': () => generatedMode(7000) }

  const browser = await chromium.launch(CHROMIUM)
  const table: Record<string, Record<string, number | string>> = {}
  try {
    for (const [store, news] of Object.entries(stores)) {
      const visits: Record<string, number>[] = []
      while (visits.length < Number(values.visits)) visits.push(await visit(browser, build, news()))
      for (const name of Object.keys(visits[0])) {
        table[name] = { ...table[name], [store]: Math.round(median(visits.map((figures) => figures[name]))) || 'under 50' }
      }
    }
  } finally {
    await browser.close()
  }
  console.log(`Medians of ${values.visits} visits with the CPU slowed four times, in milliseconds`)
  console.table(table)
}

main().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
