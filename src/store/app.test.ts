import { MINUTE, urlOf } from './testing/feedFixtures'
import { appWithFeeds, stepTimeByHand, until, wait } from './testing/testApp'

stepTimeByHand()

test('a second load, as when the root mounts again, changes nothing', async () => {
  const phone = await appWithFeeds(2)
  const before = phone.state()
  await until(phone.app.load())
  expect(phone.state()).toBe(before)
})

describe('reads that fail at the start', () => {
  async function startWithFailing(phone, isFailing) {
    phone.disk.failsToRead = isFailing
    await phone.start()
    phone.setForeground(true)
  }

  test('of the list of keys, then a refresh, delete no article', async () => {
    const phone = await appWithFeeds(3)
    phone.publishRound(2)
    await startWithFailing(phone, (key) => key === undefined)
    phone.disk.failsToRead = () => false
    await wait(MINUTE)
    expect(phone.titles()).toHaveLength(3)
    expect((await phone.start()).titles()).toHaveLength(6)
  })

  test.each(['sources', 'preferences'])('of the %s hold back every request until they succeed', async (table) => {
    const phone = await appWithFeeds(3)
    await phone.app.sources.setEnabled('f0', false)
    await phone.app.preferences.set({ liveOnly: false })
    await startWithFailing(phone, (key) => key?.includes(`/${table}/`))
    await wait(MINUTE)
    expect([phone.client.requests, phone.state().notice]).toEqual([[], { kind: 'readFailed' }])
    phone.disk.failsToRead = () => false
    await wait(MINUTE)
    expect(phone.client.requests.sort()).toEqual([urlOf('f1'), urlOf('f2')])
  })
})
