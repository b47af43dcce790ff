import { toRss } from '@/src/feeds/testing/rss'

import { createTestApp, stepTimeByHand, wait } from '../testing/testApp'
import { feed, headline, urlOf } from '../testing/feedFixtures'

stepTimeByHand()

const pressOf = (country, region, count) =>
  Array.from({ length: count }, (_, index) => feed(`${country.toLowerCase()}${index}`, { country, region }))

async function travellingPhone({ french = 2, japanese = 2 } = {}) {
  const catalogue = [
    feed('world'),
    ...pressOf('FR', 'europe', french),
    ...pressOf('JP', 'asia', japanese),
    ...pressOf('PE', 'latin-america', 20)
  ]
  const builtInFeeds = (home) => ({ catalogue, defaults: catalogue.filter(({ country }) => [null, home.country].includes(country)) })
  const phone = await createTestApp(catalogue, { builtInFeeds }).start()
  catalogue.forEach(({ id }, index) => phone.publish(id, headline(index)))
  await phone.refresh()
  phone.client.requests.length = 0
  return Object.assign(phone, { on: () => phone.state().sources.flatMap(({ id, enabled }) => (enabled ? [id] : [])) })
}

describe('a change of country', () => {
  test('fetches the new sources at once, shows loading meanwhile, and drops the old ones', async () => {
    const phone = await travellingPhone()
    await phone.app.preferences.set({ scope: 'country' })
    expect(phone.client.requests).toEqual([])
    void phone.app.preferences.setCountry('JP')
    expect(phone.emptyReason()).toBe('loading')
    await wait()
    expect(phone.state().preferences.region).toBe('asia')
    expect(phone.client.requests).toEqual([urlOf('jp0'), urlOf('jp1')])
    expect(phone.headlines()).toHaveLength(2)
    expect([...phone.state().news.articles.values()].map(({ sourceId }) => sourceId).sort()).toEqual(['jp0', 'jp1', 'world'])
  })

  test('never overrides a switch set by hand', async () => {
    const phone = await travellingPhone()
    await phone.app.sources.setEnabled('world', false)
    await phone.app.sources.setEnabled('pe0', true)
    await phone.app.preferences.setCountry('JP')
    await phone.start()
    expect(phone.on()).toEqual(['jp0', 'jp1', 'pe0'])
  })

  test('keeps within 50 by leaving out defaults, and a freed place stays free', async () => {
    const phone = await travellingPhone({ japanese: 44 })
    for (let index = 0; index < 10; index++) await phone.app.sources.setEnabled(`pe${index}`, true)
    await phone.app.preferences.setCountry('JP')
    expect(phone.on()).toHaveLength(50)
    expect(phone.on().filter((id) => id.startsWith('pe'))).toHaveLength(10)
    await phone.app.sources.setEnabled('jp0', false)
    expect(phone.on()).toHaveLength(49)
  })
})

test('the 51st source is refused, whether switched on or added', async () => {
  const phone = await travellingPhone({ french: 48 })
  await phone.app.sources.setEnabled('pe0', true)
  expect(phone.state().notice).toBeNull()
  await phone.app.sources.setEnabled('pe1', true)
  expect(phone.state().notice).toEqual({ kind: 'sourceLimit' })
  expect(await phone.app.sources.add(urlOf('blog'))).toBe('limit')
  expect(phone.on()).toHaveLength(50)
})

describe('adding a feed', () => {
  const custom = (phone) => phone.state().sources.filter(({ builtIn }) => !builtIn)

  test.each(['https://blog.example/rss', '  https://blog.example/rss\n', 'HTTPS://Blog.Example/rss', 'blog.example/rss'])(
    '%j takes its name and articles from one fetch',
    async (typed) => {
      const phone = await travellingPhone()
      phone.publish('blog', headline(999))
      expect(await phone.app.sources.add(typed)).toBeNull()
      await wait()
      expect(phone.client.requests).toEqual([urlOf('blog')])
      expect(phone.headlines()).toContain(headline(999))
      await phone.start()
      expect(custom(phone)).toMatchObject([{ name: 'The blog', url: urlOf('blog'), country: 'FR', region: 'europe', lastStatus: 'ok' }])
    }
  )

  test.each([
    ['invalid', urlOf('blog'), '<html><body>Hello</body></html>'],
    ['invalid', urlOf('blog'), toRss('No items', [])],
    ['unreachable', urlOf('blog'), 'hang'],
    ['unreachable', urlOf('blog'), { status: 404 }],
    ['not-https', 'http://blog.example/rss', ''],
    ['empty', '  ', ''],
    ['listed', ' PE3.example/rss', '']
  ])('acceptance 10: is refused as %s for %j answering %j', async (problem, typed, answer) => {
    const phone = await travellingPhone()
    phone.answer('blog', answer)
    const added = phone.app.sources.add(typed)
    await wait(10_000)
    expect(await added).toBe(problem)
    expect(custom(phone)).toEqual([])
  })

  test('twice at once makes one source', async () => {
    const phone = await travellingPhone()
    phone.publish('blog', headline(999))
    expect(await Promise.all([phone.app.sources.add(urlOf('blog')), phone.app.sources.add(urlOf('blog'))])).toEqual([null, 'listed'])
  })

  test('on a full disk says so and lists nothing', async () => {
    const phone = await travellingPhone()
    phone.publish('blog', headline(999))
    phone.disk.changesLeft = 0
    expect(await phone.app.sources.add(urlOf('blog'))).toBe('unsaved')
    await wait()
    expect(custom(phone)).toEqual([])
    expect(phone.headlines()).not.toContain(headline(999))
  })

  test('and deleting it removes its stories but not what was saved from it', async () => {
    const phone = await travellingPhone()
    phone.publish('blog', headline(999))
    await phone.app.sources.add(urlOf('blog'))
    await wait()
    const article = [...phone.state().news.articles.values()].find(({ title }) => title === headline(999))
    await phone.app.saved.save(article, 'The blog', 'World')
    await phone.app.sources.remove(custom(phone)[0].id)
    await phone.start()
    expect(custom(phone)).toEqual([])
    expect(phone.headlines()).not.toContain(headline(999))
    expect(phone.state().saved).toMatchObject([{ title: headline(999), sourceName: 'The blog' }])
  })
})
