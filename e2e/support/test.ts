import { test as base, expect } from '@playwright/test'

import { startPreview } from '@/tools/demo/server'

import { BUILD } from './build'
import { createReader } from './reader'
import { interceptNetwork } from './network'

export { expect }

export const test = base.extend({
  site: [
    async ({ browserName: _fixturesMustBeDestructured }, provide) => {
      const preview = await startPreview({ build: BUILD })
      await provide(preview.url)
      await preview.close()
    },
    { scope: 'worker' }
  ],
  network: async ({ context }, provide) => provide(await interceptNetwork(context)),
  reader: async ({ page, site, network }, provide) => {
    const crashes = []
    page.on('pageerror', (error) => crashes.push(error.stack))
    await provide(await createReader(page, site, network))
    expect(crashes).toEqual([])
  }
})
