import { toRss } from '@/src/feeds/testing/rss'

import { createTestApp, stepTimeByHand, until, wait } from '../testing/testApp'
import { feed, headline, HOUR, urlOf } from '../testing/feedFixtures'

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
  const defaults = (home) => catalogue.filter(({ country }) => [null, home.country].includes(country))
  const phone = await createTestApp(catalogue, { defaults }).start()
  catalogue.forEach(({ id }, index) => phone.publish(id, headline(index)))
  await phone.refresh()
  phone.client.requests.length = 0
  return Object.assign(phone, { on: () => phone.state().sources.flatMap(({ id, enabled }) => (enabled ? [id] : [])) })
}

describe('a change of country', () => {
  test('fetches the new sources at once, shows loading meanwhile, and hides the old ones', async () => {
    const phone = await travellingPhone()
    await phone.app.preferences.set({ scope: 'country' })
    expect(phone.client.requests).toEqual([])
    void phone.app.preferences.setCountry('JP')
    expect(phone.emptyReason()).toBe('loading')
    await wait()
    expect(phone.state().preferences.region).toBe('asia')
    expect(phone.client.requests).toEqual([urlOf('jp0'), urlOf('jp1')])
    expect(phone.headlines()).toHaveLength(2)
    await phone.app.preferences.set({ scope: 'global' })
    expect(phone.headlines()).toHaveLength(3)
  })

  test.each([
    ['and back', ({ preferences }, away) => preferences.setCountry(away ? 'JP' : 'FR')],
    ['or a switch off and on', ({ sources }, away) => sources.setEnabled('fr0', !away)]
  ])('%s, offline and across a restart, leaves everything as it was', async (_, change) => {
    const phone = await travellingPhone()
    await phone.app.preferences.set({ scope: 'country' })
    const { stories } = phone.state().board
    phone.client.network = 'unreachable'
    await change(phone.app, true)
    await phone.start()
    await change(phone.app, false)
    await wait()
    expect([phone.state().board.stories, phone.errors()]).toEqual([stories, []])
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
    await phone.start()
    await phone.app.sources.setEnabled('pe0', false)
    expect(phone.on()).toHaveLength(48)
    await phone.app.sources.setEnabled('pe15', true)
    expect([phone.on().length, phone.state().notice]).toEqual([49, null])
  })

  test('never turns a default that the limit kept off into a choice of the reader’s', async () => {
    const phone = await travellingPhone({ japanese: 44 })
    for (let index = 0; index < 12; index++) await phone.app.sources.setEnabled(`pe${index}`, true)
    await phone.app.preferences.setCountry('JP')
    expect(phone.on()).not.toContain('jp43')
    for (let index = 0; index < 12; index++) await phone.app.sources.setEnabled(`pe${index}`, false)
    expect(Object.keys(phone.state().choices.switches).filter((id) => !id.startsWith('pe'))).toEqual([])
    expect(phone.on()).toHaveLength(45)
    expect(phone.on()).toContain('jp43')
  })
})

test('the home country is the phone’s at the first run, and stays when its language changes', async () => {
  const services = { deviceCountry: 'PL' }
  const phone = await createTestApp([], services).start()
  services.deviceCountry = 'US'
  await phone.start()
  expect(phone.state().preferences).toMatchObject({ country: 'PL', region: 'europe' })
})

test('a feed whose address changes keeps its switch, articles and last success, but not the old address’s faults', async () => {
  const catalogue = [feed('moving'), feed('other')]
  const phone = await createTestApp(catalogue, { defaults: () => catalogue.slice(1) }).start()
  phone.publish('moving', headline(1))
  await until(phone.app.sources.setEnabled('moving', true))
  await phone.refresh()
  const { lastFetchedAt } = phone.source('moving')
  phone.answer('moving', { status: 429, retryAfterMs: HOUR })
  await phone.refresh()

  catalogue[0] = feed('moving', { url: urlOf('moved') })
  phone.publish('moved', headline(2))
  await phone.start()
  expect(phone.source('moving')).toMatchObject({ enabled: true, lastFetchedAt, validators: null, consecutiveFailures: 0, retryAt: null })
  await phone.refresh()
  expect(phone.titles()).toEqual([headline(1), headline(2)].sort())
})

test.each([true, false])('a feed that the reader added (on: %s) stands in for a later default at the same address', async (isOn) => {
  const catalogue = [feed('world')]
  const phone = await createTestApp(catalogue).start()
  phone.publish('own', headline(1))
  const { sourceId } = await until(phone.app.sources.add(urlOf('own')))
  await phone.app.sources.setEnabled(sourceId, isOn)
  catalogue.push(feed('own', { url: `${urlOf('own')}/` }))
  await phone.start()
  expect([phone.source(sourceId).enabled, phone.source('own').enabled]).toEqual([isOn, false])
})

test('an ambiguous time zone is that of a world desk’s publisher, and of the home country for a feed being added', async () => {
  const desk = feed('desk', { region: 'global', country: null, publisherCountry: 'CN' })
  const phone = await createTestApp([desk], { deviceCountry: 'IL' }).start()
  const rssDated = (number, date) =>
    `<rss><channel><item><title>${headline(number)}</title><link>${urlOf(number)}</link><pubDate>${date}</pubDate></item></channel></rss>`
  phone.answer('desk', rssDated(1, 'Tue, 12 May 2026 19:00:00 CST'))
  phone.answer('blog', rssDated(2, 'Tue, 12 May 2026 13:00:00 IST'))
  await phone.refresh()
  await until(phone.app.sources.add(urlOf('blog')))
  const times = [...phone.state().news.articles.values()].map(({ publishedAt }) => new Date(publishedAt).toISOString())
  expect(times).toEqual(['2026-05-12T11:00:00.000Z', '2026-05-12T11:00:00.000Z'])
})

test('the 51st source is refused, whether switched on or added', async () => {
  const phone = await travellingPhone({ french: 48 })
  await phone.app.sources.setEnabled('pe0', true)
  expect(phone.state().notice).toBeNull()
  await phone.app.sources.setEnabled('pe1', true)
  expect(phone.state().notice).toEqual({ kind: 'sourceLimit' })
  expect(await phone.app.sources.add(urlOf('blog'))).toEqual({ result: 'limit' })
  expect(phone.on()).toHaveLength(50)
})

describe('adding a feed', () => {
  const custom = (phone) => phone.state().sources.filter(({ builtIn }) => !builtIn)
  const add = (phone, typed = urlOf('blog')) => until(phone.app.sources.add(typed))

  async function phoneWithBlog(...items) {
    const phone = await travellingPhone()
    phone.publish('blog', ...(items.length > 0 ? items : [headline(999)]))
    return phone
  }

  test.each([
    'https://blog.example/rss',
    '  https://blog.example/rss\n',
    'HTTPS://Blog.Example/rss',
    'blog.example/rss',
    'feed://blog.example/rss'
  ])('%j takes its name and articles from one fetch', async (typed) => {
    const phone = await phoneWithBlog()
    expect(await add(phone, typed)).toMatchObject({ result: 'added', hasRecentItems: true })
    await wait()
    expect(phone.client.requests).toEqual([urlOf('blog')])
    expect(phone.headlines()).toContain(headline(999))
    await phone.start()
    expect(custom(phone)).toMatchObject([{ name: 'The blog', url: urlOf('blog'), country: 'FR', region: 'europe', lastStatus: 'ok' }])
  })

  test('says if it has nothing recent', async () => {
    expect(await add(await phoneWithBlog({ title: headline(999), age: 49 * HOUR }))).toMatchObject({
      result: 'added',
      hasRecentItems: false
    })
  })

  test('judges what is recent by the hosts’ clock', async () => {
    const phone = await phoneWithBlog()
    phone.client.hostTime = () => ({ earliest: Date.now(), latest: Date.now() })
    phone.clockError = 100 * HOUR
    await phone.refresh()
    expect(await add(phone)).toMatchObject({ result: 'added', hasRecentItems: true })
  })

  test('leaves its result in the form, and keeps an address that failed or was typed meanwhile', async () => {
    const phone = await phoneWithBlog()
    await add(phone, 'gazette')
    expect(phone.state().feedForm).toEqual({ address: 'gazette', checking: false, outcome: { result: 'malformed' } })
    const adding = add(phone)
    expect(phone.state().feedForm).toMatchObject({ checking: true, outcome: null })
    phone.app.sources.typeAddress('next.example')
    await adding
    expect(phone.state().feedForm).toMatchObject({ address: 'next.example', checking: false, outcome: { result: 'added' } })
  })

  test('offline does not blame the feed', async () => {
    const phone = await phoneWithBlog()
    phone.client.network = 'unreachable'
    phone.app.schedule.setConnected(false)
    expect(await add(phone)).toEqual({ result: 'offline' })
  })

  test('shortens a very long title', async () => {
    const phone = await travellingPhone()
    phone.answer('blog', toRss('🙂'.repeat(250), [{ title: headline(999), link: 'https://blog.example/1' }]))
    await add(phone)
    expect(custom(phone)[0].name).toBe(`${'🙂'.repeat(60)}…`)
  })

  test('files it under the home country’s own region, whichever region is chosen', async () => {
    const phone = await phoneWithBlog()
    await phone.app.preferences.set({ country: 'JP', region: 'oceania' })
    await add(phone)
    expect(custom(phone)).toMatchObject([{ country: 'JP', region: 'asia' }])
  })

  test.each([
    [{ result: 'failed', fault: { reason: 'invalid' } }, urlOf('blog'), '<html><body>Hello</body></html>'],
    [{ result: 'no-items' }, urlOf('blog'), toRss('No items', [])],
    [{ result: 'failed', fault: { reason: 'unreachable' } }, urlOf('blog'), 'hang'],
    [{ result: 'failed', fault: { reason: 'http', status: 404 } }, urlOf('blog'), { status: 404 }],
    [{ result: 'not-https' }, 'http://blog.example/rss', ''],
    [{ result: 'empty' }, '  ', ''],
    [{ result: 'listed', sourceId: 'pe3' }, ' PE3.example/rss?utm_source=mail', '']
  ])('is refused as %j for %j answering %j', async (refusal, typed, answer) => {
    const phone = await travellingPhone()
    phone.answer('blog', answer)
    expect(await add(phone, typed)).toMatchObject(refusal)
    expect(custom(phone)).toEqual([])
  })

  test('twice at once makes one source', async () => {
    const { app } = await phoneWithBlog()
    const results = await until(Promise.all([app.sources.add(urlOf('blog')), app.sources.add(urlOf('blog'))]))
    expect(results).toMatchObject([{ result: 'added' }, { result: 'listed' }])
  })

  test.each([
    ['a built-in outlet', 'https://www.world.example/more', 1],
    ['another site', 'https://elsewhere.example/more', 2]
  ])('whose articles link to %s counts as that site’s', async (_, link, sourceCount) => {
    const phone = await phoneWithBlog({ title: headline(0), link })
    await add(phone)
    await phone.start()
    expect(phone.state().board.stories.find((story) => story.headline === headline(0))).toMatchObject({ sourceCount })
  })

  test.each([
    ['blogs.example/ada', 'blogs.example/ben', 2],
    ['blogs.example/@ada', 'blogs.example/@ben', 2],
    ['ada.blogs.example/posts', 'ben.blogs.example/posts', 2],
    ['blogs.example/users/ada', 'blogs.example/users/ben', 2],
    ['sites.google.com/view/ada', 'sites.google.com/view/ben', 2],
    ['blogs.example/ada', 'blogs.example/ada', 1],
    ['paper.example/news', 'www.paper.example/sport', 1],
    ['paper.example/2026', 'paper.example/harbour', 1]
  ])('and another, whose articles are under %s and %s, makes %i sources', async (first, second, sourceCount) => {
    const phone = await phoneWithBlog({ title: headline(999), link: `https://${first}/one` })
    phone.publish('second', { title: headline(999), link: `https://${second}/two` })
    await add(phone)
    await add(phone, urlOf('second'))
    await phone.start()
    expect(phone.state().board.stories.find((story) => story.headline === headline(999))).toMatchObject({ sourceCount })
  })

  test('on a full disk says so and lists nothing', async () => {
    const phone = await phoneWithBlog()
    phone.disk.changesLeft = 0
    expect(await add(phone)).toEqual({ result: 'unsaved' })
    await wait()
    expect(custom(phone)).toEqual([])
    expect(phone.headlines()).not.toContain(headline(999))
  })

  test('and deleting it removes its stories but not what was saved from it', async () => {
    const phone = await phoneWithBlog()
    const { sourceId } = await add(phone)
    await phone.app.saved.save({
      articleId: 'x',
      title: headline(999),
      summary: '',
      link: '',
      sourceName: 'The blog',
      category: 'World',
      publishedAt: 0
    })
    await phone.app.sources.remove(sourceId)
    await phone.start()
    expect(custom(phone)).toEqual([])
    expect(phone.headlines()).not.toContain(headline(999))
    expect(phone.state().saved).toMatchObject([{ title: headline(999), sourceName: 'The blog' }])
  })

  test('again after deleting it brings only what it lists now', async () => {
    const phone = await phoneWithBlog()
    await phone.app.sources.remove((await add(phone)).sourceId)
    await phone.start()
    phone.publish('blog', headline(998))
    await add(phone)
    expect(phone.titles()).toContain(headline(998))
    expect(phone.titles()).not.toContain(headline(999))
  })

  test('again after deleting it forgets its error and its Retry-After', async () => {
    const phone = await phoneWithBlog()
    const { sourceId } = await add(phone)
    phone.answer('blog', { status: 429, retryAfterMs: HOUR })
    await phone.refresh()
    await phone.app.sources.remove(sourceId)
    phone.publish('blog', headline(998))
    await add(phone)
    expect(custom(phone)).toMatchObject([{ lastStatus: 'ok', lastError: null, consecutiveFailures: 0, retryAt: null }])
  })
})
