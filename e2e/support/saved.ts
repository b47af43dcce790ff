import { expect } from '@playwright/test'

import { createMemoryStore } from '@/src/storage/memory'
import { openStorage } from '@/src/storage/storage'
import { START } from '@/src/store/testing/feedFixtures'

/** Starts in Saved, which holds "Story 0." and on. Only the second is in Tech. */
export async function installWithSaved(page, reader, count, sources = []) {
  const store = createMemoryStore()
  const items = Array.from({ length: count }, (_, index) => ({
    articleId: `a${index}`,
    title: `Story ${index}.`,
    summary: 'Boats sail again.',
    link: `https://courier.example/${index}`,
    sourceName: 'Courier',
    category: index === 1 ? 'Tech' : 'World',
    publishedAt: START,
    savedAt: START - index
  }))
  await openStorage(store).saved.update(() => items)
  const entries = await Promise.all((await store.getAllKeys()).map(async (key) => [key, await store.getItem(key)]))
  await page.addInitScript(
    (all) => location.hostname === '127.0.0.1' && all.forEach(([key, value]) => localStorage.setItem(key, value)),
    entries
  )
  await reader.install(sources, '/saved')
  await expect(page.getByText('Story 0.')).toBeVisible()
}
