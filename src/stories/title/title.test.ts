import { parseTitle } from './title'

const NEWS = 'Ferry strike halts island crossings'
const GAZETTE = { name: 'The Harbour Gazette', publisher: 'gazette', url: 'https://feeds.gazette.example/rss' }

test.each([
  [`Watch: ${NEWS}`, ['video']],
  [`WATCH LIVE: ${NEWS}`, ['live']],
  [`[Video] ${NEWS}`, ['video']],
  [`EN DIRECT. ${NEWS}`, ['live']],
  [`ENTRETIEN. ${NEWS}`, ['format']],
  [`Témoignage - ${NEWS}`, ['format']],
  [`INFO GAZETTE. ${NEWS}`, ['notice']],
  [`(G+) ${NEWS}`, ['notice']],
  [`Gazette+ | ${NEWS}`, ['notice']],
  [`Gazette+ ${NEWS}`, ['notice']],
  [`HG Plus: ${NEWS}`, ['notice']],
  [`PREMIUM | ${NEWS}`, ['notice']],
  [`ENQUÊTE. ${NEWS}`, ['notice']],
  [`🔒 ${NEWS}`, ['notice']],
  [`${NEWS} (€)`, ['notice']],
  [`🔴 En direct : ${NEWS}`, ['live', 'notice']],
  [`▶️ ${NEWS}`, ['video']],
  [`VIDEO ${NEWS}`, ['video']],
  [`LIVE TEXT ${NEWS}`, ['live']],
  [`FOTO/VIDEO: ${NEWS}`, ['format']],
  [`צפו: ${NEWS}`, ['video']],
  [`${NEWS} (වීඩියෝ)`, ['video']],
  [`[Premium] ${NEWS}`, ['notice']],
  [`+++ Eilmeldung +++ ${NEWS}`, ['notice']],
  [`【速報】${NEWS}`, ['notice']],
  [`${NEWS} – latest updates`, ['live']],
  [`${NEWS}. Here's what to know.`, ['format']],
  [`${NEWS} (PHOTOS/VIDEO)`, ['format']],
  [`Breaking: ${NEWS} [WIDEO] | Gazette`, ['notice', 'video']]
])('%j loses its labels', (title, labels) => {
  expect(parseTitle(title, GAZETTE)).toMatchObject({ text: NEWS, subject: NEWS, labels })
})

test.each([
  [' - ', 'The Harbour Gazette'],
  [' – ', 'Harbour Gazette'],
  [' — ', 'Gazette News'],
  [' - ', 'gazette.com'],
  [' | ', 'Ann Sample']
])('%j and %j sign a title', (mark, outlet) => {
  expect(parseTitle(NEWS + mark + outlet, GAZETTE)).toMatchObject({ text: NEWS, outlet })
})

test.each([
  `${NEWS} – Ministry`,
  `${NEWS} - Harbour`,
  `${NEWS} - The Marlow Post`,
  `${NEWS} – but only until Friday`,
  `${NEWS}: officials`,
  `${NEWS} (3-0)`,
  `Valdoria: ${NEWS}`,
  `RATP. ${NEWS}`,
  `Stream+: ${NEWS}`,
  `Premium: ${NEWS}`,
  `Enquête : ${NEWS}`,
  `NATO ${NEWS}`,
  'VIDEO shows the ferry leaving the harbour',
  'VIDEO SHOWS THE FERRY LEAVING THE HARBOUR',
  'Cup final tonight: Marlow Town - Valdoria United',
  'Live music returns to the harbour after ten years',
  'Where they live: the last keepers of the lighthouse',
  `Cup | ${NEWS}`
])('%j keeps what it says', (title) => {
  expect(parseTitle(title, GAZETTE)).toMatchObject({ text: title, outlet: null, labels: [] })
})

test.each([`Opinion: ${NEWS}`, `${NEWS} | Letters`, `${NEWS} [OPINIA]`])('%j shows that it is opinion', (text) => {
  expect(parseTitle(`${text} - Gazette`, GAZETTE)).toMatchObject({ text, subject: NEWS, labels: ['opinion'] })
})

test.each([`${NEWS} - Valdoria Wire`, `${NEWS} (1/2)（例通信） - 例ニュース`, `${NEWS}（例テレビ（RTV））`, `【港の話】${NEWS}`])(
  '%j has an aside that is not compared',
  (text) => {
    expect(parseTitle(text, GAZETTE)).toMatchObject({ text, subject: NEWS })
  }
)

test.each([
  ['World news | The Gazette', 'The Gazette', NEWS],
  ['The Gazette - Marlow Town', 'Marlow Town', `${NEWS} - Marlow Town`]
])('in an added feed called %j, a title that ends in %j reads %j', (name, tail, text) => {
  expect(parseTitle(`${NEWS} - ${tail}`, { ...GAZETTE, name, publisher: 'custom-1' }).text).toBe(text)
})

test('a live page that names its subject keeps it', () => {
  const text = `Harbour dispute live: ${NEWS}`
  expect(parseTitle(text, GAZETTE)).toMatchObject({ text, labels: ['live'] })
})

test('a label is not cut if too little would be left', () => {
  expect(parseTitle('Live updates: Storm', GAZETTE)).toMatchObject({ text: 'Live updates: Storm', labels: ['live'] })
})
