import { NO_MARKS } from '@/src/types'

import { feed, headline, HOUR, MINUTE } from '../testing/feedFixtures'
import { createTestApp, stepTimeByHand, wait } from '../testing/testApp'
import { followNews, markOf, withOpened } from './marks'

stepTimeByHand()

const [FIRST, SECOND, THIRD] = [1, 2, 3].map(headline)
const marksOf = (phone) => Object.fromEntries(phone.state().board.stories.map((story) => [story.headline, story.mark]))
const layoutOf = (phone) => phone.state().board.layout

async function firstVisit() {
  const phone = await createTestApp([feed('a')]).start()
  phone.publish('a', FIRST)
  await phone.refresh()
  return phone
}

async function comeBack(phone, away, ...titles) {
  phone.app.board.setVisible(false)
  await wait(away)
  phone.publish('a', ...titles)
  phone.app.board.setVisible(true)
  await phone.refresh()
}

async function open(phone, title) {
  phone.app.board.setOpenStory(phone.state().board.stories.find((story) => story.headline === title).id)
  await wait()
  phone.app.board.setOpenStory(null)
  await wait()
}

test('a first visit marks nothing, however long it lasts', async () => {
  const phone = await firstVisit()
  await comeBack(phone, 55 * MINUTE, SECOND)
  await wait(2 * HOUR)
  await comeBack(phone, MINUTE, THIRD)
  expect(Object.values(marksOf(phone))).toEqual([null, null, null])
})

test('a story is new for the visit that it arrives in, through a short absence and a restart', async () => {
  const phone = await firstVisit()
  await comeBack(phone, 2 * HOUR, SECOND)
  const expected = { [FIRST]: null, [SECOND]: 'new' }
  expect(marksOf(phone)).toEqual(expected)
  await comeBack(phone, 30 * MINUTE)
  await phone.start()
  expect(marksOf(phone)).toEqual(expected)
  await comeBack(phone, 2 * HOUR, THIRD)
  expect(marksOf(phone)).toEqual({ [FIRST]: null, [SECOND]: null, [THIRD]: 'new' })
})

test('the stored board has its marks before the articles are read, less those of a visit that is over', async () => {
  const phone = await firstVisit()
  await comeBack(phone, 2 * HOUR, SECOND)
  await open(phone, FIRST)
  await wait(2 * HOUR)
  void phone.boot().load()
  for (let turn = 0; turn < 200; turn++) await null
  expect([phone.state().loaded, marksOf(phone)]).toEqual([false, { [FIRST]: 'opened', [SECOND]: null }])
})

test('opening a story marks it in every view, and moves nothing', async () => {
  const phone = await firstVisit()
  await comeBack(phone, 2 * HOUR, SECOND)
  const layout = layoutOf(phone)
  await open(phone, SECOND)
  expect([marksOf(phone), layoutOf(phone)]).toEqual([{ [FIRST]: null, [SECOND]: 'opened' }, layout])
  await phone.app.preferences.set({ category: 'World' })
  expect(marksOf(phone)[SECOND]).toBe('opened')
})

test('the mark is kept if the app is killed under the sheet, and is forgotten when its story expires', async () => {
  const phone = await firstVisit()
  const [{ id }] = phone.state().board.stories
  const isStored = () => Object.entries(phone.disk.contents).some(([key, text]) => key.includes('marks') && text.includes(id))
  phone.app.board.setOpenStory(id)
  await phone.start()
  expect([marksOf(phone), isStored()]).toEqual([{ [FIRST]: 'opened' }, true])
  await comeBack(phone, 49 * HOUR, SECOND)
  await wait()
  expect(isStored()).toBe(false)
})

describe('an opened story', () => {
  const story = { id: 'story', leadArticleId: 'article', headlineFetchedAt: 100 }
  const marks = withOpened({ ...NO_MARKS, previousVisitAt: 50 }, story, 200)

  test('stays opened under any headline that the phone had then, and is new under a later one', () => {
    expect([100, 200, 201].map((headlineFetchedAt) => markOf({ ...story, headlineFetchedAt }, marks))).toEqual(['opened', 'opened', 'new'])
  })

  test('passes its mark to the story that its headline goes to in a split or a merge', () => {
    const regrouped = followNews(marks, { articles: new Map([['article', { clusterId: 'other' }]]) })
    expect(['story', 'other'].map((id) => markOf({ ...story, id }, regrouped))).toEqual(['new', 'opened'])
  })
})
