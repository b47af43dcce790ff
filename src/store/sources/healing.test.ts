import { CATALOGUE } from '@/src/feeds/catalogue/catalogue'
import { defaultSources } from '@/src/feeds/catalogue/defaults'

import { headline, HOUR, rssOf, START } from '../testing/feedFixtures'
import { createTestApp, stepTimeByHand, wait } from '../testing/testApp'

stepTimeByHand()

const defaults = (home, deadIds) => defaultSources(CATALOGUE, home, 'fr', deadIds)
const [VICTIM] = defaults({ country: 'FR', region: 'europe' }, []).filter(({ country }) => country === 'FR')

/** A reader who looks in twice a day. Every feed has a new item each time, unless `answers` says otherwise. */
async function reader() {
  const phone = await createTestApp(CATALOGUE, { defaults }).start()
  let visits = 0
  return Object.assign(phone, {
    onCount: () => phone.state().sources.filter(({ enabled }) => enabled).length,
    timesAsked: () => phone.client.requests.filter((url) => url === VICTIM.url).length,
    async visit(count, answers = {}) {
      for (const end = visits + count; visits < end; visits++) {
        jest.setSystemTime(START + visits * 12.1 * HOUR)
        const fresh = rssOf('all', [headline(visits)], Date.now())
        for (const { id, url } of CATALOGUE) phone.client.answers[url] = answers[id] ?? fresh
        await phone.refresh()
        await wait()
      }
    }
  })
}

test.each([
  ['gone', { status: 404 }, 3],
  ['unreachable', 'unreachable', 3],
  ['not a feed', '<html></html>', 3],
  ['silent', rssOf('old', [headline(1)], START), 11],
  ['empty', rssOf('empty', [], START), 11]
])('a default feed that stays %s gives its place to the next, is tried daily, and takes it back', async (_, answer, visits) => {
  const phone = await reader()
  await phone.visit(visits - 1, { [VICTIM.id]: answer })
  const count = phone.onCount()
  expect(phone.source(VICTIM.id).enabled).toBe(true)

  await phone.visit(1, { [VICTIM.id]: answer })
  await phone.start()
  expect([phone.source(VICTIM.id), phone.onCount()]).toMatchObject([{ enabled: false, replaced: true }, count])
  const asked = phone.timesAsked()
  await phone.visit(4, { [VICTIM.id]: answer })
  expect(phone.timesAsked() - asked).toBe(2)

  await phone.visit(2)
  expect([phone.source(VICTIM.id), phone.onCount()]).toMatchObject([{ enabled: true, replaced: false }, count])
})

test('a feed that release 1.1 replaced, perhaps for a bad network, is asked at the first refresh', async () => {
  const phone = await reader()
  await phone.visit(3, { [VICTIM.id]: 'unreachable' })
  const { contents } = phone.disk
  // Release 1.1 stored the same statuses without this field.
  for (const key of Object.keys(contents)) contents[key] = contents[key].replace(/"lastFailedAt":\w+,/g, '')
  phone.client.answers[VICTIM.url] = rssOf('back', [headline(99)], Date.now())
  await phone.start()
  expect(phone.source(VICTIM.id).replaced).toBe(true)
  await phone.refresh()
  expect(phone.source(VICTIM.id).enabled).toBe(true)
})

test('a feed switched on by hand is left on', async () => {
  const phone = await reader()
  await phone.app.sources.setEnabled(VICTIM.id, true)
  await phone.visit(6, { [VICTIM.id]: { status: 404 } })
  expect(phone.source(VICTIM.id)).toMatchObject({ enabled: true, replaced: false, lastStatus: 'error' })
})

test('days without a network replace nothing', async () => {
  const phone = await reader()
  await phone.visit(1)
  phone.client.network = 'unreachable'
  await phone.visit(14)
  expect(phone.state().sources.filter(({ replaced }) => replaced)).toEqual([])
})

test('days on which four feeds in five time out replace nothing', async () => {
  const phone = await reader()
  await phone.visit(1)
  const hanging = phone.state().sources.filter(({ enabled }, index) => enabled && index % 5 > 0)
  await phone.visit(5, Object.fromEntries(hanging.map(({ id }) => [id, 'hang'])))
  expect([phone.errors().length, phone.state().sources.filter(({ replaced }) => replaced)]).toEqual([hanging.length, []])
})

test('a country’s last feeds stay on, since none can take their place', async () => {
  const phone = await reader()
  const own = CATALOGUE.filter(({ country }) => country === 'FJ')
  await phone.app.preferences.setCountry('FJ')
  await phone.visit(4, Object.fromEntries(own.map(({ id }) => [id, { status: 410 }])))
  expect(phone.source(own[0].id)).toMatchObject({ enabled: true, lastStatus: 'error' })
})
