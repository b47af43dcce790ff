import { regionOf } from '@/src/feeds/catalogue/countries'
import { parseFeed } from '@/src/feeds/parser'
import { NO_NEWS } from '@/src/stories/news'
import { createStoryIndex } from '@/src/stories/storyIndex'
import { rank } from '@/src/stories/testing/storyFixtures'
import { CATEGORIES, SCOPES } from '@/src/types'
import { finish } from '@/src/work'
import { stories } from './sample.json'
import { sampleMode } from './sampleMode'
import { sampleSources } from './sampleSources'
import { openPage, serve } from './testing/preview'

const NOW = Date.parse('2026-03-01T12:00Z')
const HOUR = 3_600_000
const FRANCE = { country: 'FR', region: 'europe' }

async function boardsOf(home, mode = sampleMode(), now = NOW) {
  const feeds = sampleSources(home)
  const feedItems = []
  for (const feed of feeds) {
    const { url } = feed
    const { items } = finish(parseFeed(await (await mode.answer(new Request(url), now)).text(), url))
    feedItems.push({ feed, firstFetch: true, items: items.map((item) => ({ ...item, id: item.link })) })
  }
  const news = finish(createStoryIndex(NO_NEWS).update({ feedItems, feeds, now }))
  return (filters) => rank(news, feeds, { ...home, ...filters }, now)
}

test('Global is full, with each story in one bubble that holds all its outlets', async () => {
  const board = (await boardsOf(FRANCE))()
  const outletsOf = ({ headline }) => stories.map(({ headlines }) => Object.values(headlines)).find((all) => all.includes(headline)).length
  expect(board).toHaveLength(40)
  expect(board[0].sourceCount).toBe(12)
  expect(board.filter((story) => story.sourceCount !== outletsOf(story)).map(({ headline }) => headline)).toEqual([])
})

test.each([FRANCE, { country: 'MN', region: 'asia' }, { country: 'BR', region: 'africa' }])(
  'a reader at %j has every category and Live in every scope',
  async (home) => {
    const board = await boardsOf(home)
    const views = SCOPES.flatMap((scope) => [{ scope, liveOnly: true }, ...CATEGORIES.map((category) => ({ scope, category }))])
    expect(views.filter((view) => board(view).length === 0)).toEqual([])
  }
)

test('a demo left running for days still has Live stories', async () => {
  const mode = sampleMode()
  await boardsOf(FRANCE, mode)
  expect((await boardsOf(FRANCE, mode, NOW + 72 * HOUR))({ liveOnly: true })).not.toEqual([])
})

test('the page is marked as a sample, and its invented sources follow the reader', async () => {
  const { bubblePreview, fetch } = await openPage(await serve(sampleMode()))
  expect(bubblePreview.notice).toBe('Sample news')
  const sources = bubblePreview.sources({ country: 'JP', region: 'africa' })
  expect(new Set(sources.map(({ region }) => region))).toEqual(new Set(['global', 'africa', regionOf('JP')]))
  for (const { url } of sources) {
    expect(new URL(url).hostname).toMatch(/\.example$/)
    expect(await (await fetch(url)).text()).toContain('<item>')
  }
})
