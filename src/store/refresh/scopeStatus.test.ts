import { feed, headline, HOUR, MINUTE, START } from '../testing/feedFixtures'
import { appWithFeeds, createTestApp, stepTimeByHand, wait } from '../testing/testApp'

stepTimeByHand()

const isAbout = (time) => expect.closeTo(time, -5)
const feedsOf = (prefix, count, tags) => Array.from({ length: count }, (_, index) => feed(prefix + index, tags))
const WORLD = feedsOf('world', 30)
const NIGERIA = feedsOf('ng', 15, { region: 'africa', country: 'NG' })

async function phoneIn(deviceCountry) {
  const defaults = ({ country }) => (country === 'NG' ? [...WORLD, ...NIGERIA] : WORLD)
  const phone = await createTestApp([...WORLD, ...NIGERIA], { defaults, deviceCountry }).start()
  for (const [index, { id }] of [...WORLD, ...NIGERIA].entries()) phone.publish(id, headline(index))
  await phone.app.preferences.set({ scope: 'country' })
  await phone.refresh()
  return phone
}

test.each(['unreachable', 'hang', { status: 503 }])('with 43 of 45 hosts failing (%j), the warning and the age last', async (answer) => {
  const phone = await appWithFeeds(45)
  jest.setSystemTime(START + 6 * HOUR)
  for (const id of phone.ids.slice(2)) phone.answer(id, answer)
  phone.setForeground(true)
  for (let minute = 1; minute <= 40; minute++) {
    await wait(MINUTE + 1000)
    expect(phone.status()).toEqual({ problem: 'unanswered', answered: 2, total: 45, updatedAt: isAbout(START) })
  }
})

test.each(['unreachable', 'hang'])(
  'one country’s outage (%s) shows in its scope alone, and is not taken for being offline',
  async (answer) => {
    const phone = await phoneIn('NG')
    const offline = new Set()
    phone.app.store.subscribe((state) => offline.add(state.offline))
    jest.setSystemTime(START + 6 * HOUR)
    for (const { id } of NIGERIA) phone.answer(id, answer)
    await phone.refresh()
    expect(phone.status()).toEqual({ problem: 'unanswered', answered: 0, total: 15, updatedAt: isAbout(START) })
    await phone.app.preferences.set({ scope: 'global' })
    expect(phone.status()).toEqual({ problem: null, answered: 30, total: 45, updatedAt: isAbout(Date.now()) })
    expect([...offline]).toEqual([false])
  }
)

test('a new country whose hosts hang says so after one timeout, and fills when they answer', async () => {
  const phone = await phoneIn('FR')
  phone.setForeground(true)
  await wait()
  const answers = { ...phone.client.answers }
  for (const { id } of NIGERIA) phone.answer(id, 'hang')
  await phone.app.preferences.setCountry('NG')
  await wait(9000)
  expect(phone.emptyReason()).toBe('loading')
  await wait(1500)
  expect(phone.emptyReason()).toBe('sourcesFailing')
  phone.client.answers = answers
  await wait(5 * MINUTE)
  expect([phone.headlines().length, phone.status().problem]).toEqual([15, null])
})

test.each([
  ['a restart', (phone) => phone.start()],
  ['a return', (phone) => phone.setForeground(false)]
])('after %s, earlier errors raise no warning while the sources are being asked', async (_, leave) => {
  const phone = await appWithFeeds(8)
  phone.client.network = { status: 500 }
  await phone.refresh()
  phone.client.network = null
  phone.client.delayOf = () => 2000
  await leave(phone)
  phone.setForeground(true)
  await wait(1000)
  expect(phone.status().problem).toBeNull()
})
