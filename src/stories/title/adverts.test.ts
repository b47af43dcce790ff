import { isAdvert } from './adverts'

const GAZETTE = { name: 'Gazette World', publisher: 'custom-1', url: 'https://www.gazette.example/rss' }

const item = (fields) => ({
  title: 'Ferry returns',
  link: 'https://gazette.example/a',
  summary: '',
  publishedAt: null,
  categories: [],
  ...fields
})

test.each([
  'Anzeige: Wasserkocher zum halben Preis',
  'ANZEIGE - Wasserkocher zum halben Preis',
  'Wasserkocher zum halben Preis (Werbung)',
  'Sponsored | Five kettles to love',
  '[Sponsored] Five kettles to love',
  'Five kettles - and a toaster - Sponsored Content',
  'Ad: Five kettles to love',
  'Advertisement',
  'Gazette-Angebot: Segelkurs für Anfänger',
  'Gazette Deals | Five kettles to love',
  'Offre Gazette : cinq bouilloires',
  '[Promoted] Five kettles to love',
  'Sponsored: Kettles',
  'Contenu sponsorisé : cinq bouilloires',
  'Publicidad: cinco teteras',
  'Pięć czajników [ARTYKUŁ SPONSOROWANY]',
  '(P) Cinci ceainice',
  'На правах рекламы: пять чайников',
  'مادة إعلانية | خمس غلايات',
  '【PR】やかん五選',
  '[광고] 주전자 다섯 개'
])('"%s" is an advert', (title) => {
  expect(isAdvert(item({ title }), GAZETTE)).toBe(true)
})

test.each([
  'Anzeige gegen Hafenmeister',
  'Streit am Hafen eskaliert – Anzeige',
  'Werbung: Gericht verbietet Plakate',
  'Publicité : les marques quittent le port',
  'Publicidad engañosa: multa a una naviera',
  'Advertising: watchdog bans ferry poster',
  'Sponsored swim raises thousands',
  'State-sponsored hackers: what we know',
  'Ferry firm fined over sponsored content',
  'Promoted: Marlow Town go up after ten years',
  'Marlow Town win the play-off – promoted',
  'Angebot: Reederei will Hafen kaufen',
  'Reederei-Angebot: Hafen soll verkauft werden',
  'AD: veerboot vaart weer',
  'Balsa volta a Porto Carriça (PR)'
])('"%s" is news', (title) => {
  expect(isAdvert(item({ title }), GAZETTE)).toBe(false)
})

test.each([
  ['Sponsored Content', true],
  ['Advertorial', true],
  ['Contenido patrocinado', true],
  ['Anzeige', true],
  ['Advertising', false],
  ['Sponsorship', false],
  ['Publicidad', false],
  ['Реклама', false]
])('the category %s: %s', (category, expected) => {
  expect(isAdvert(item({ categories: ['Ports', category] }), GAZETTE)).toBe(expected)
})

test.each([
  ['https://gazette.example/sponsored/kettles', true],
  ['https://gazette.example/eco/contenu-sponsorise/bouilloires/?id=1', true],
  ['https://paidpost.gazette.example/kettles', true],
  ['https://gazette.example/media/advertising/poster-banned', false],
  ['https://gazette.example/opinion/sponsored-content/', false],
  ['https://gazette.example/a?from=/sponsored/b', false]
])('the link %s: %s', (link, expected) => {
  expect(isAdvert(item({ link }), GAZETTE)).toBe(expected)
})
