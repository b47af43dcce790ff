import { plainPageStores, type KeyValueStore, type OpenPageStore, type PageStore } from './pageStore'

type Texts = PageStore<string>

/** How SQLite on Android, Foundation on iOS and browsers word it. */
const DISK_FULL = /disk is full|SQLITE_FULL|No space left|ENOSPC|Code=640|quota/i

/** For what cannot be fetched again. Each page has a second copy, and damaged text is set aside, never destroyed. */
export function backedUpPageStores(store: KeyValueStore, makeRoom: () => Promise<void>): OpenPageStore {
  const openTexts = (name: string): Texts => plainPageStores(store)(name, (text) => text)

  async function put(pageStore: Texts, page: number, text: string): Promise<void> {
    try {
      await pageStore.write(page, text)
    } catch (error) {
      if (!DISK_FULL.test(String(error))) throw error
      await makeRoom()
      await pageStore.write(page, text)
    }
  }

  return (name, parse) => {
    const first = openTexts(name)
    const second = openTexts(`${name}-copy`)

    async function setAside(page: number, text: string | null): Promise<void> {
      if (text === null || parse(text)) return
      const aside = openTexts(`${name}-damaged/${page}`)
      const taken = await aside.list()
      const texts = await Promise.all(taken.map(aside.read))
      if (!texts.includes(text)) await put(aside, Math.max(-1, ...taken) + 1, text)
    }

    async function mend(pageStore: Texts, page: number, found: string | null, intact: string): Promise<void> {
      if (found === intact) return
      await setAside(page, found)
      await pageStore.write(page, intact)
    }

    return {
      list: async () => [...new Set([...(await first.list()), ...(await second.list())])].sort((a, b) => a - b),

      async read(page) {
        const texts = await Promise.all([first.read(page), second.read(page)])
        // The first is written first, so it is never the older of the two.
        for (const text of texts) {
          const content = parse(text)
          if (!text || !content) continue
          await Promise.all([mend(first, page, texts[0], text), mend(second, page, texts[1], text)]).catch(() => {})
          return content
        }
        for (const text of texts) await setAside(page, text)
        return null
      },

      async write(page, text) {
        if (!parse(text)) throw new Error(`Page ${page} of ${name} would not be readable`)
        await put(first, page, text)
        // The change is stored by now. The next start mends a copy that fell behind.
        await put(second, page, text).catch(() => {})
      },

      async remove(page) {
        // A copy left alone would be taken for the survivor of a lost page.
        await second.remove(page)
        await first.remove(page)
      }
    }
  }
}
