import { feed, headline, HOUR, MINUTE } from '../testing/feedFixtures'
import { appWithFeeds, createTestApp, stepTimeByHand, VIEWPORT, wait } from '../testing/testApp'

stepTimeByHand()

const NOTHING_NEW = { kind: 'pulled', added: 0, updated: 0 }
const markersOf = (phone) => phone.state().markers.map(({ kind, edge, count }) => `${count} ${kind} ${edge}`)

async function noticeOfPull(phone) {
  await phone.refresh('pull')
  return phone.state().pullNotice
}

describe('the notice', () => {
  async function countryBoard() {
    const french = { region: 'europe', country: 'FR' }
    const phone = await createTestApp([feed('paris', french), feed('lyon', french), ...['a', 'b', 'c'].map((id) => feed(id))]).start()
    phone.publish('paris', headline(1))
    await phone.refresh()
    await phone.app.preferences.set({ scope: 'country' })
    return phone
  }

  test('says what the pull brought', async () => {
    const phone = await appWithFeeds(2)
    expect(await noticeOfPull(phone)).toEqual(NOTHING_NEW)
    phone.publish('f0', headline(1), headline(2), headline(1001))
    expect(await noticeOfPull(phone)).toEqual({ kind: 'pulled', added: 2, updated: 1 })
  })

  test('counts only the articles and the failures of the scope in use', async () => {
    const phone = await countryBoard()
    phone.publish('a', headline(1), headline(2))
    for (const id of ['b', 'c']) phone.answer(id, { status: 500 })
    expect(await noticeOfPull(phone)).toEqual(NOTHING_NEW)
  })

  test.each([
    [['paris', 'lyon'], 0],
    [['lyon'], 1]
  ])('says so when %j are down, until they answer', async (down, answered) => {
    const phone = await countryBoard()
    for (const id of down) phone.answer(id, { status: 500 })
    expect(await noticeOfPull(phone)).toEqual({ kind: 'unanswered', answered, total: 2 })
    for (const id of down) phone.publish(id)
    await phone.refresh()
    expect(phone.state().pullNotice).toBeNull()
  })

  test('says offline, until the network is back', async () => {
    const phone = await appWithFeeds(8)
    phone.client.network = 'unreachable'
    expect(await noticeOfPull(phone)).toEqual({ kind: 'offline' })
    phone.client.network = null
    await phone.refresh()
    expect(phone.state().pullNotice).toBeNull()
  })

  test('says why if every feed is skipped', async () => {
    const phone = await appWithFeeds(2)
    for (const id of phone.ids) phone.answer(id, { status: 429, retryAfterMs: HOUR })
    await phone.refresh()
    expect(await noticeOfPull(phone)).toEqual({ kind: 'nothingAsked' })
  })

  test('is not shown over another view', async () => {
    const phone = await countryBoard()
    await phone.refresh('pull')
    await phone.app.preferences.set({ scope: 'global' })
    expect(phone.state().pullNotice).toBeNull()
    phone.client.delayOf = () => 1000
    void phone.app.refresh('pull')
    await phone.app.preferences.set({ scope: 'country' })
    await wait(5000)
    expect(phone.state().pullNotice).toBeNull()
  })
})

describe('markers', () => {
  /** Thirty stories of two sources each, the first the newest. */
  async function longBoard() {
    const phone = await createTestApp(['a', 'b', 'c'].map((id) => feed(id))).start()
    const stories = Array.from({ length: 30 }, (_, index) => ({ title: headline(100 + index), age: (70 + 5 * index) * MINUTE }))
    for (const id of ['a', 'b']) phone.publish(id, ...stories)
    phone.publish('c', stories[0], stories[1])
    await phone.refresh()
    return phone
  }

  async function follow({ app, state }) {
    app.board.scrolled(app.board.circleOf(state().markers[0].targetId).y - VIEWPORT.height / 2)
    await wait()
  }

  test('are not shown when a view opens, or when stories only change places', async () => {
    const phone = await longBoard()
    expect(markersOf(phone)).toEqual([])
    await phone.app.preferences.set({ category: 'World' })
    await wait(10 * MINUTE)
    await phone.refresh()
    expect(markersOf(phone)).toEqual([])
  })

  test.each([
    ['a pull has added', 'pull', { title: headline(1), age: 5 * HOUR }, 'added'],
    ['a pull has updated', 'pull', { title: headline(129), age: 12 * HOUR }, 'updated'],
    ['a refresh has brought into the top ten', 'cycle', { title: headline(129), age: 3 * HOUR }, 'risen']
  ])('lead to a story that %s, until it has been in sight', async (_, trigger, item, kind) => {
    const phone = await longBoard()
    phone.publish('c', item)
    await phone.refresh(trigger)
    expect(markersOf(phone)).toEqual([`1 ${kind} below`])
    expect(phone.state().board.stories.find(({ id }) => id === phone.state().markers[0].targetId).headline).toBe(item.title)
    await follow(phone)
    expect(markersOf(phone)).toEqual(['1 lead above'])
    await follow(phone)
    expect(markersOf(phone)).toEqual([])
  })

  test('call an old story that a pull brings back onto the board updated, not new', async () => {
    const phone = await longBoard()
    const old = { title: headline(1), age: 11 * HOUR }
    phone.publish('a', old, ...Array.from({ length: 10 }, (_, index) => ({ title: headline(200 + index), age: 10 * HOUR })))
    await phone.refresh()
    expect(phone.headlines()).not.toContain(old.title)
    phone.publish('c', { ...old, age: 9 * HOUR })
    expect(await noticeOfPull(phone)).toEqual({ kind: 'pulled', added: 0, updated: 1 })
  })

  test('lead to what a refresh has brought behind another tab', async () => {
    const phone = await longBoard()
    phone.app.board.setVisible(false)
    phone.publish('c', { title: headline(129), age: 3 * HOUR })
    await phone.refresh()
    phone.app.board.setVisible(true)
    expect(markersOf(phone)).toEqual(['1 risen below'])
  })

  test('do not lead to a minor story that a timed refresh has added', async () => {
    const phone = await longBoard()
    phone.publish('c', { title: headline(1), age: 5 * HOUR })
    await phone.refresh()
    expect(markersOf(phone)).toEqual([])
  })
})
