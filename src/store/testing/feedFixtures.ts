import { feed, HOUR, MINUTE } from '@/src/stories/testing/storyFixtures'
import { toRss } from '@/src/feeds/testing/rss'

export { feed, HOUR, MINUTE }
export const START = Date.UTC(2026, 4, 12, 12)

export const urlOf = (id) => feed(id).url

/** A headline that shares no word with that of another number. */
export const headline = (number) => [...'bdfg'].map((letter) => number + letter).join(' ')

/** Items are headlines, or `{ title, age }` with any other field. */
export function rssOf(id, items, now) {
  const toItem = ({ title, age = 0, ...fields }) => ({
    title,
    link: `https://${id}.example/${encodeURIComponent(title)}`,
    publishedAt: now - age,
    ...fields
  })
  return toRss(
    `The ${id}`,
    items.map((item) => toItem(typeof item === 'string' ? { title: item } : item))
  )
}
