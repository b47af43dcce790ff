import type { Article } from '@/src/types'

/** By code unit, since `localeCompare` differs between devices and is slow on Hermes. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0
}

export function byTimeThenLink(a: Article, b: Article): number {
  return a.publishedAt - b.publishedAt || compareText(a.link, b.link)
}
