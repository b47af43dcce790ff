import { inOneStep, type WorkRunner } from '@/src/work'

type AsyncStorage = typeof import('@react-native-async-storage/async-storage').default

/** Without `multiGet`: on a phone it pools all pending reads, and one bad key fails them all. */
export type KeyValueStore = Pick<AsyncStorage, 'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'>

/** The numbered pages of one table. */
export interface PageStore<Content> {
  /** The table can be used without the pages that fail to be read. */
  isCache?: boolean
  /** In rising order. */
  list(): Promise<number[]>
  /** Null if the page is damaged or gone. */
  read(page: number): Promise<Content | null>
  write(page: number, text: string): Promise<void>
  remove(page: number): Promise<void>
}

/** `parse` gives null for damaged text. */
export type OpenPageStore = <Content>(name: string, parse: (text: string | null) => Content | null) => PageStore<Content>

/** The format is part of every key, so a release never reads, overwrites or removes the data of a newer one. */
const FORMAT = 1

/** Android stores a value over 2 MB but cannot read it back. A UTF-16 unit takes at most 3 bytes, so this is under 1 MB. */
const MAX_PAGE_LENGTH = 333_333

export function plainPageStores(store: KeyValueStore): OpenPageStore {
  return (name, parse) => {
    const prefix = `bubble/${FORMAT}/${name}/`
    return {
      list: async () =>
        (await store.getAllKeys())
          .filter((key) => key.startsWith(prefix))
          .map((key) => Number(key.slice(prefix.length)))
          .filter(Number.isInteger)
          .sort((a, b) => a - b),
      read: async (page) => parse(await store.getItem(prefix + page)),
      write: async (page, text) => {
        if (text.length > MAX_PAGE_LENGTH) throw new Error(`Page ${page} of ${name} is too large to store`)
        await store.setItem(prefix + page, text)
      },
      remove: (page) => store.removeItem(prefix + page)
    }
  }
}

export function cachePageStores(store: KeyValueStore, run: WorkRunner): OpenPageStore {
  return (name, parse) => {
    const texts = plainPageStores(store)(name, (text) => text)
    const read = async (page: number): Promise<ReturnType<typeof parse>> => {
      const text = await texts.read(page)
      return run(inOneStep(() => parse(text)))
    }
    return { ...texts, read, isCache: true }
  }
}

/** A read can fail for a moment, as when the database is locked. */
export function withSecondRead(store: KeyValueStore): KeyValueStore {
  return {
    setItem: (key, value) => store.setItem(key, value),
    removeItem: (key) => store.removeItem(key),
    getItem: (key) => store.getItem(key).catch(() => store.getItem(key)),
    getAllKeys: () => store.getAllKeys().catch(() => store.getAllKeys())
  }
}
