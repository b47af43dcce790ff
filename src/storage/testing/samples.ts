import { createHash } from 'node:crypto'
import { NO_NEWS, withArticles } from '@/src/stories/news'
import { runAtOnce } from '@/src/work'
import { openStorage } from '../storage'

const START = Date.UTC(2026, 2, 10)

export const openWithoutPauses = (store) => openStorage(store, runAtOnce)

const idOf = (text) => createHash('sha256').update(text).digest('hex')

/** Invented text of the lengths that real feeds average, unless `fields` says otherwise. */
export function article(number, fields = {}) {
  const link = `https://news.example/world/2026/03/10/${'harbour-council-'.repeat(4)}${number}`
  const id = idOf(link)
  const sourceId = `example-gazette-${number % 50}`
  return {
    id,
    sourceId,
    sourceIds: [sourceId],
    title: `Harbour council votes on plan ${number} `.padEnd(75, 'for the old quay '),
    summary: ''.padEnd(200, 'The vote follows a year of talks. '),
    link,
    publishedAt: START + number * 25_000,
    timeUnknown: number % 7 === 0,
    category: 'World',
    uncategorised: number % 2 === 0,
    country: number % 3 === 0 ? null : 'FR',
    region: 'europe',
    fetchedAt: START + number * 25_000 + 90_000,
    clusterId: id,
    ...fields
  }
}

export const newsOf = (articles, expiredKeys = []) => ({
  ...withArticles(NO_NEWS, [], articles),
  expired: new Map(expiredKeys.map((key) => [key, { publishedAt: 1, forgetAt: 2 }]))
})

export const viewOf = (circles, width = 390) => ({ layout: { width, circles }, scrollY: 120, seenAt: START })

export const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index)

/** Of every five articles, three are one story. */
export const articles = (from, to, fields = {}) =>
  range(from, to).map((number) => article(number, { clusterId: article(number % 5 < 3 ? number - (number % 5) : number).id, ...fields }))

export function savedArticle(number, fields = {}) {
  const { id, title, summary, link, category, publishedAt, fetchedAt } = article(number, fields)
  return { articleId: id, title, summary, link, sourceName: 'Example Gazette', category, publishedAt, savedAt: fetchedAt }
}

export const savedList = (count, fields) =>
  range(0, count)
    .map((number) => savedArticle(number, fields))
    .reverse()

export const PREFERENCES = {
  scope: 'country',
  country: 'FR',
  region: 'europe',
  category: 'Tech',
  liveOnly: true,
  refreshMinutes: 15,
  reduceMotion: null
}

export const CHOICES = {
  custom: [
    {
      id: 'custom-1',
      name: 'Quay Notes',
      url: 'https://quay.example/feed',
      publisher: 'custom-1',
      region: 'europe',
      country: 'FR',
      language: null,
      defaultCategory: null,
      priority: 3
    }
  ],
  switches: { 'custom-1': true, 'example-gazette-1': false }
}
