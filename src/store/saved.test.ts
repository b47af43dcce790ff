import { createTestApp, stepTimeByHand, until, wait } from './testing/testApp'
import { feed, headline, START, urlOf } from './testing/feedFixtures'

stepTimeByHand()

const save = (phone, id, fields = {}) =>
  phone.app.saved.save({
    articleId: id,
    title: id,
    summary: '',
    link: `https://a.example/${id}`,
    publishedAt: START,
    sourceName: 'Courier',
    category: 'World',
    ...fields
  })
const savedIds = (phone) => phone.state().saved.map(({ articleId }) => articleId)

async function phoneWithSaved(...ids) {
  const phone = await createTestApp([feed('a')]).start()
  for (const id of ids) await save(phone, id)
  return phone
}

test('is newest first, and saving twice does nothing', async () => {
  const phone = await phoneWithSaved('x', 'y')
  const { savedAt } = phone.state().saved[1]
  await wait(1000)
  await save(phone, 'x')
  expect(savedIds(phone)).toEqual(['y', 'x'])
  expect(phone.state().saved[1].savedAt).toBe(savedAt)
})

test('a restart keeps whose summary it is, and whether it was saved from a row', async () => {
  const phone = await phoneWithSaved('plain')
  await save(phone, 'borrowed', { summarySourceName: 'Herald' })
  await save(phone, 'row', { articleOnly: true })
  const { saved } = (await phone.start()).state()
  expect(saved.map(({ summarySourceName }) => summarySourceName)).toEqual([undefined, 'Herald', undefined])
  expect(saved.map(({ articleOnly }) => articleOnly)).toEqual([true, undefined, undefined])
})

test('Undo puts the item back where it was, also after another save', async () => {
  const phone = await phoneWithSaved('x', 'y', 'z')
  await phone.app.saved.remove('y')
  const { undo } = phone.state().notice
  await save(phone, 'new')
  await undo()
  expect(savedIds(await phone.start())).toEqual(['new', 'z', 'y', 'x'])
})

test('one Undo puts back every removal that its notice covers', async () => {
  const phone = await phoneWithSaved('w', 'x', 'y', 'z')
  for (const id of ['x', 'z', 'y']) await phone.app.saved.remove(id)
  expect(phone.state().notice.count).toBe(3)
  phone.state().notice.undo()
  expect(savedIds(await phone.start())).toEqual(['z', 'y', 'x', 'w'])
})

test('a save that fails is taken back and tells the reader', async () => {
  const phone = await phoneWithSaved('x')
  phone.disk.changesLeft = 0
  await save(phone, 'y')
  expect(savedIds(phone)).toEqual(['x'])
  expect(phone.state().notice).toEqual({ kind: 'saveFailed' })
})

test('saving before storage has loaded loses nothing', async () => {
  const phone = await phoneWithSaved('x')
  const loading = phone.boot().load()
  await Promise.all([save(phone, 'y'), until(loading)])
  expect(savedIds(phone)).toEqual(['y', 'x'])
  expect(savedIds(await phone.start())).toEqual(['y', 'x'])
})

describe("the reader's own data", () => {
  async function usedPhone() {
    const phone = await phoneWithSaved('x')
    phone.publish('a', headline(1))
    phone.publish('blog', headline(2))
    await until(phone.app.sources.add(urlOf('blog')))
    await phone.app.preferences.set({ refreshMinutes: 15 })
    await phone.refresh()
    return phone
  }

  function expectWhole(phone) {
    expect(savedIds(phone)).toContain('x')
    expect(phone.state().preferences.refreshMinutes).toBe(15)
    expect(phone.state().choices.custom).toHaveLength(1)
  }

  test('is not overwritten when it cannot be read at start, and returns with the next refresh', async () => {
    const phone = await usedPhone()
    phone.disk.failsToRead = () => true
    await phone.start()
    expect(phone.state().notice).toEqual({ kind: 'readFailed' })
    await phone.app.preferences.set({ scope: 'region' })
    await save(phone, 'y')
    phone.disk.failsToRead = () => false
    await phone.refresh()
    expectWhole(phone)
    expect(phone.state().preferences.scope).toBe('region')
    expectWhole(await phone.start())
  })

  test('survives damage to each key in turn, and the board is rebuilt', async () => {
    for (const key of Object.keys((await usedPhone()).disk.contents)) {
      const phone = await usedPhone()
      phone.disk.contents[key] = '{"half":'
      expectWhole(await phone.start())
      await phone.refresh()
      expect(phone.headlines()).toHaveLength(2)
    }
  })

  test('survives a stop at every write of a refresh and a save', async () => {
    for (let writes = 0, interrupted = true; interrupted; writes++) {
      const phone = await usedPhone()
      phone.publish('a', headline(1), headline(3))
      phone.disk.changesLeft = writes
      await phone.refresh()
      await save(phone, 'y')
      interrupted = phone.disk.changesLeft < 0
      const reportedSaved = savedIds(phone)
      phone.disk.changesLeft = Infinity
      expectWhole(await phone.start())
      expect(savedIds(phone)).toEqual(expect.arrayContaining(reportedSaved))
      await phone.refresh()
      expect(phone.headlines()).toHaveLength(3)
    }
  })

  test('the filters still work on a full disk', async () => {
    const phone = await usedPhone()
    phone.disk.changesLeft = 0
    await phone.app.preferences.set({ scope: 'country' })
    expect(phone.headlines()).toEqual([headline(2)])
    expect(phone.state().notice).toEqual({ kind: 'changeFailed' })
  })
})
