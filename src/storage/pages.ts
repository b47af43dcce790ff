import type { Work, WorkRunner } from '@/src/work'
import type { OpenPageStore } from './pageStore'

/** How a collection is stored: as pages, each a JSON array of rows. A row starts with its item's id. */
export interface Table<Item, Row extends [string, ...unknown[]]> {
  name: string
  rowsPerPage: number
  isRow(row: unknown[]): row is Row
  toRow(item: Item, id: string): Row
  fromRow(row: Row): Item
}

export interface Pages<Item> {
  /** In the order that the items were first stored. A cache leaves out what it cannot read, and `save` never touches those pages. */
  load(): Promise<Map<string, Item>>
  /** Writes the pages that differ. It rejects if any fails, and the next call tries those again. One call at a time. */
  save(items: ReadonlyMap<string, Item>): Promise<void>
  /** Frees room by removing the oldest pages, which the next save puts back. */
  evict(pageCount: number): Promise<void>
}

interface Page<Item> {
  number: number
  items: Map<string, Item>
  unsaved: boolean
}

const ITEMS_PER_STEP = 500

/** An item stays on its page for life and new ones join the last, so every change to an item is one atomic write. */
export function openPages<Item, Row extends [string, ...unknown[]]>(
  table: Table<Item, Row>,
  openPageStore: OpenPageStore,
  run: WorkRunner
): Pages<Item> {
  const pageStore = openPageStore(table.name, parsePage)
  let pages: Page<Item>[] = []
  let loaded = false
  /** Unknown while the pages cannot be listed. */
  let nextNumber: number | undefined
  let saved: ReadonlyMap<string, Item> | undefined

  function parsePage(text: string | null): Map<string, Item> | null {
    try {
      const items = new Map<string, Item>()
      for (const row of JSON.parse(text ?? '')) {
        if (!Array.isArray(row) || !table.isRow(row)) return null
        items.set(row[0], table.fromRow(row))
      }
      return items.size > 0 ? items : null
    } catch {
      return null
    }
  }

  async function listPages(): Promise<number[]> {
    const numbers = await pageStore.list()
    nextNumber = (numbers.at(-1) ?? -1) + 1
    return numbers
  }

  async function readPage(number: number): Promise<Page<Item>[]> {
    const items = await pageStore.read(number)
    return [{ number, items: items ?? new Map(), unsaved: !items }]
  }

  function leaveUnread(error: unknown): [] {
    if (!pageStore.isCache) throw error
    return []
  }

  async function load(): Promise<Map<string, Item>> {
    const numbers = await listPages().catch(leaveUnread)
    pages = (await Promise.all(numbers.map((number) => readPage(number).catch(leaveUnread)))).flat()
    // An item whose page was once unreadable may be on a later page too, which has the newer copy.
    const all = new Map<string, Item>()
    for (const page of pages) page.items.forEach((item, id) => all.set(id, item))
    loaded = true
    saved = undefined
    return all
  }

  function revise(page: Page<Item>, items: ReadonlyMap<string, Item>, placed: Set<string>): void {
    page.items.forEach((stored, id) => {
      const item = placed.has(id) ? undefined : items.get(id)
      placed.add(id)
      if (item === stored) return
      if (item === undefined) {
        page.items.delete(id)
        page.unsaved = true
      } else {
        page.items.set(id, item)
        page.unsaved ||= JSON.stringify(table.toRow(item, id)) !== JSON.stringify(table.toRow(stored, id))
      }
    })
  }

  function append(id: string, item: Item): void {
    let last = pages[pages.length - 1]
    if (!last || last.items.size >= table.rowsPerPage) {
      last = { number: nextNumber!++, items: new Map(), unsaved: true }
      pages.push(last)
    }
    last.items.set(id, item)
    last.unsaved = true
  }

  async function flush(page: Page<Item>): Promise<void> {
    const rows = Array.from(page.items, ([id, item]) => table.toRow(item, id))
    await (rows.length > 0 ? pageStore.write(page.number, JSON.stringify(rows)) : pageStore.remove(page.number))
    page.unsaved = false
  }

  function* startSaving(items: ReadonlyMap<string, Item>, failures: unknown[]): Work<Promise<unknown>[]> {
    const placed = new Set<string>()
    for (const page of [...pages].reverse()) {
      revise(page, items, placed)
      yield
    }
    let seen = 0
    for (const [id, item] of items) {
      if (!placed.has(id)) append(id, item)
      if (++seen % ITEMS_PER_STEP === 0) yield
    }
    const writes: Promise<unknown>[] = []
    // On a full disk, removals make room and the newest pages take it.
    const unsaved = pages.filter((page) => page.unsaved).reverse()
    for (const page of [...unsaved.filter((page) => page.items.size === 0), ...unsaved.filter((page) => page.items.size > 0)]) {
      writes.push(flush(page).catch((error) => failures.push(error)))
      yield
    }
    return writes
  }

  return {
    load,
    async save(items) {
      const failures: unknown[] = []
      if (!loaded) await load()
      if (nextNumber === undefined) await listPages()
      if (items === saved && !pages.some((page) => page.unsaved)) return
      saved = items
      await Promise.all(await run(startSaving(items, failures)))
      pages = pages.filter((page) => page.items.size > 0 || page.unsaved)
      if (failures.length > 0) throw failures[0]
    },
    async evict(pageCount) {
      const oldest = (await pageStore.list()).slice(0, pageCount)
      await Promise.all(oldest.map(pageStore.remove))
      for (const page of pages) page.unsaved ||= oldest.includes(page.number)
    }
  }
}
