import { feed, HOUR, item, NOON, testIndex } from '../testing/storyFixtures'

const LANGUAGES = ['en', 'fr', 'de', 'pl', 'ru', 'es']
/** Each feed is named for its language. English has a second publisher, which makes it the hub. */
const createIndex = () => testIndex([...LANGUAGES.map((language) => feed(language, { language })), feed('en2')])

const TANKER = {
  en: 'Valdoria seizes Tessaly oil tanker Marinda after 14-day chase in the Atlantic',
  fr: 'La Valdorie saisit le pétrolier Marinda de Tessalie dans l’Atlantique après 14 jours',
  de: 'Valdorien beschlagnahmt Tanker Marinda aus Tessalien im Atlantik nach 14 Tagen',
  pl: 'Valdoria przejęła tankowiec Marinda z Tessalii na Atlantyku po 14 dniach',
  ru: 'Валдория захватила танкер Маринда из Тессалии в Атлантике за 14 дней'
}

function clusterCount(titles) {
  const byFeed = Object.entries(titles).map(([id, title]) => [id, [item(id, title)]])
  return createIndex().refresh(Object.fromEntries(byFeed)).clusters.size
}

test.each(['en fr', 'en de', 'en pl', 'en ru', 'fr de', 'pl ru', 'en fr de pl ru'])('one event in %s is one cluster', (languages) => {
  expect(clusterCount(Object.fromEntries(languages.split(' ').map((language) => [language, TANKER[language]])))).toBe(1)
})

test.each([
  ['a country', { en: 'Poland raises its defence budget', fr: 'Un train déraille en Pologne' }],
  ['a famous name', { en: 'President Irena Okoro opens northern railway', de: 'Irena Okoro begnadigt inhaftierten Zeichner' }],
  ['a kind of event', { en: 'Earthquake kills 12 in Chile, rescuers say', es: 'Un terremoto deja 12 muertos en Indonesia' }],
  ['spellings', { en: 'Chat pain lingers for weary traders', fr: 'Un chat vole le pain du boulanger' }]
])('stories that share only %s stay apart', (_, titles) => {
  expect(clusterCount(titles)).toBe(2)
})

test('reports more than 24 hours apart are not linked', () => {
  const grouped = createIndex()
  grouped.refresh({ en: [item('en', TANKER.en, { publishedAt: NOON - 25 * HOUR })], fr: [item('fr', TANKER.fr)] })
  expect(grouped.news.clusters.size).toBe(2)
})

test('the bigger story keeps its id through a link, and is titled in the phone’s language', () => {
  const grouped = createIndex()
  grouped.refresh({ en: [item('en', TANKER.en)], en2: [item('en2', TANKER.en)] })
  const { id } = grouped.clusterOf('en')
  grouped.refresh({ fr: [item('fr', TANKER.fr, { publishedAt: NOON - HOUR })] })
  expect(grouped.clusterOf('fr', 'fr')).toMatchObject({ id, headline: TANKER.fr, sourceCount: 3 })
  expect(grouped.clusterOf('fr', 'en').headline).toBe(TANKER.en)
})

test('a title that tells of two English stories does not join them', () => {
  const grouped = createIndex()
  grouped.refresh({
    en: [item('dam', 'Kessel dam collapse floods Ostrel and Marlow')],
    en2: [item('deal', 'Orbix buys Tessel from Denby Capital')],
    fr: [item('both', 'Kessel, Ostrel, Marlow, Orbix, Tessel, Denby : le résumé')]
  })
  expect(grouped.clusterOf('dam').id).not.toBe(grouped.clusterOf('deal').id)
  expect(grouped.news.clusters.size).toBe(2)
})
