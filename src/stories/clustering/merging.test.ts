import { HOUR, item, testIndex, NOON, storiesOf } from '../testing/storyFixtures'

const together = (headlines) => [headlines.map((_, index) => index)]
const apart = (headlines) => headlines.map((_, index) => [index])
const DAM = [
  'Valdoria dam collapses, forcing thousands to evacuate',
  'Thousands flee homes and farms after dam collapse in northern Valdoria'
]

test.each([
  ['en', [...DAM, 'Evacuations under way as Valdorian dam gives way']],
  [
    'en',
    [
      'Novelist Irena Maltby dies aged 91',
      'Irena Maltby, prize-winning author of The Salt House, dead at 91',
      'Tributes paid to writer Irena Maltby'
    ]
  ],
  ['en', ['Orbix to buy chipmaker Tessel for $12 billion', 'Tessel shares soar on Orbix takeover', 'Orbix agrees $12bn deal for Tessel']],
  ['fr', ["Le barrage de Valdorie s'effondre, des milliers d'évacués", 'VALDORIE : evacuations massives après l’effondrement du barrage']],
  ['pl', ['Pożar w fabryce mebli pod Zalesinem, ewakuacja pracowników', 'Zalesin: strażacy gaszą pożar fabryki. Ewakuowano pracownika']],
  ['ru', ['В Вальдории обрушилась плотина, жителей эвакуируют', 'Обрушение плотины: Вальдория начала эвакуацию']],
  ['ar', ['انهيار سد في فالدوريا وإجلاء آلاف السكان', 'الانهيار يجبر سكان فالدوريا على الرحيل']],
  ['ko', ['발도리아에서 댐이 붕괴해 주민들이 대피했다', '발도리아 붕괴 사고로 주민 수천명 대피']],
  ['ja', ['バルドリアでダム決壊、住民数千人が避難', 'ダムが決壊し下流の町に避難指示 バルドリア政府が軍を派遣']],
  ['zh', ['瓦多利亚大坝溃决 数千居民紧急疏散', '大坝溃决引发洪水，瓦多利亚政府下令疏散下游村庄']],
  ['th', ['เขื่อนวัลโดเรียแตก อพยพชาวบ้านหลายพันคน', 'รัฐบาลสั่งอพยพชาวบ้านด่วน น้ำท่วมหนักหลังเขื่อนวัลโดเรียพัง']]
])('one event in other words is one story (%s %#)', (language, headlines) => {
  expect(storiesOf(headlines, { language })).toEqual(together(headlines))
})

test.each([
  [
    'shootings',
    'Three wounded in Marlow nightclub shooting, police hunt gunman',
    'Police arrest teenager after shooting at Denby petrol station'
  ],
  ['deadly shootings', 'Two killed in shooting outside Marlow bar', 'Man dead after overnight shooting in Denby, police say'],
  ['fires', 'Fire destroys warehouse in Marlow overnight', 'Family escapes as fire destroys Denby cottage roof'],
  ['earthquakes', 'Earthquake of magnitude 6.1 shakes northern Valdoria', 'Tessaly coast hit by magnitude 4.8 earthquake, no damage seen'],
  ['matches', 'Premier League: Ashford beat Kelby with late penalty', 'Premier League: Norwick held to goalless draw by Tarrant'],
  ['events in one town', 'Marlow council approves new cycle lanes', 'Marlow bakery wins national bread prize'],
  ['cases at one court', 'Supreme Court backs fishermen in quota dispute', 'Supreme Court to hear appeal over school uniforms'],
  ['acts of one president', 'President Okoro opens northern railway line', 'President Okoro pardons jailed cartoonist'],
  [
    'titles with one suffix',
    'Harbour reopens after dredging work ends | Evening Example Post',
    'Teachers accept revised pay offer | Evening Example Post'
  ],
  ['live blogs', 'Live updates: wildfire spreads', 'Live updates: markets open lower']
])('two %s are two stories', (_, ...headlines) => {
  expect(storiesOf(headlines)).toEqual(apart(headlines))
})

test.each([{}, { publisher: 'post' }])('boilerplate in summaries joins nothing (%j)', (fields) => {
  const summary =
    'Subscribe to the Evening Example Post newsletter for trusted journalism, delivered daily to your inbox. Continue reading.'
  const headlines = ['Marlow harbour reopens after dredging', 'Marlow teachers accept pay offer', 'Comet visible tonight'].map((title) => ({
    title,
    summary
  }))
  expect(storiesOf(headlines, fields)).toEqual(apart(headlines))
})

test('summaries link titles that share little', () => {
  const headlines = [
    { title: 'A night of fear below Valdoria’s Kessel dam', summary: 'Thousands were evacuated in Valdoria when the wall collapsed.' },
    { title: 'Valdoria evacuates thousands', summary: 'The Kessel dam collapsed on Monday night.' }
  ]
  expect(storiesOf(headlines)).toEqual(together(headlines))
  expect(storiesOf(headlines.map(({ title }) => title))).toEqual(apart(headlines))
})

test('a running topic does not snowball into one story', () => {
  const events = [
    ['Okoro delays budget vote as coalition wobbles', 'Budget vote put back by President Okoro'],
    ['President Okoro expels Tessaly envoy in spying row', 'Tessaly envoy expelled, Okoro government confirms'],
    ['Okoro government cuts museum grants', 'Museums lose grants under Okoro’s savings plan'],
    ['Rail unions end walkout after Okoro raises wages', 'President hails end of rail walkout as wages rise'],
    ['Tax inquiry opens into Okoro’s brother', 'Brother of President Okoro questioned in tax inquiry']
  ]
  expect(storiesOf(events.flat())).toEqual(events.map((_, index) => [2 * index, 2 * index + 1]))
})

test('neither step joins reports more than 24 hours apart', () => {
  const reports = (hours) => [{ title: DAM[0], publishedAt: NOON - hours * HOUR }, DAM[0]]
  expect(storiesOf(reports(24))).toEqual([[0, 1]])
  expect(storiesOf(reports(24.01))).toEqual([[0], [1]])
})

test('a feed that names no language is read in the one that it uses', () => {
  const grouped = testIndex()
  grouped.feeds[0].language = 'fr'
  grouped.feeds[2].language = null
  grouped.refresh({
    a: [item('fr', "Le barrage de Valdorie s'effondre, des milliers d'évacués")],
    b: [item('en', DAM[0])],
    c: [item('fr?', 'Évacuations en Valdorie après l’effondrement du barrage'), item('en?', DAM[1])]
  })
  expect([grouped.clusterOf('fr').articleIds, grouped.clusterOf('en').articleIds]).toEqual([
    ['fr', 'fr?'],
    ['en', 'en?']
  ])
})

test('in a merge the id of the story with more sources survives, even if the other is older', () => {
  const grouped = testIndex()
  const small = 'Villagers flee floodwater near Ostrel'
  const big = 'Kessel dam collapses in Valdoria'
  grouped.refresh({ a: [item('small', small, { publishedAt: NOON - HOUR })], b: [item('big1', big)], c: [item('big2', big)] })
  const { id } = grouped.clusterOf('big1')
  expect(grouped.clusterOf('small').id).not.toBe(id)
  grouped.refresh({ d: [item('bridge', 'Ostrel villagers flee floodwater from Kessel dam', { summary: big })] })
  expect([...grouped.news.clusters.keys()]).toEqual([id])
  expect(grouped.news.articles.get('small').clusterId).toBe(id)
})
