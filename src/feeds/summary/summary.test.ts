import { encode } from 'html-entities'
import { PAGE, rss } from '../testing/feedCases'
import { parse } from '../testing/parseAll'

const TITLE = 'Night ferry returns to Port Wren'
const STORY = 'Sailings resume on Friday.'
const LONG = 'The crossing takes about an hour in calm weather. '.repeat(6).slice(0, -1)
const own = (text) => `<a href="${PAGE}?utm_source=rss#more">${text}</a>`
const other = (text) => `<a href="https://other.example/news/2026/b">${text}</a>`
const home = (text) => `<a href="https://gazette.example/">${text}</a>`

/** The summary, which must be the same whether the HTML is in CDATA or escaped. */
function summaryOf(html, title = TITLE) {
  const [inCdata, escaped] = [`<![CDATA[${html}]]>`, encode(html, { level: 'xml' })].map(
    (content) => parse(rss(`<title>${title}</title><link>${PAGE}</link><description>${content}</description>`)).items[0].summary
  )
  expect(escaped).toBe(inCdata)
  return inCdata
}

const leaves = (summary, cases) => test.each(cases)('goes: %s', (html) => expect(summaryOf(html)).toBe(summary))
const keeps = (cases) => test.each(cases)('stays: %s', (html) => expect(summaryOf(html)).toBe(html.replace(/<[^>]*>/g, '')))

describe("a blog's footer", () => {
  const footers = [
    'The post TITLE appeared first on SITE.',
    'The post TITLE first appeared on SITE.',
    'L’article TITLE est apparu en premier sur SITE.',
    'Der Beitrag TITLE erschien zuerst auf SITE.',
    'La entrada TITLE se publicó primero en SITE.',
    'O post TITLE apareceu primeiro em SITE.',
    'Artykuł TITLE pochodzi z serwisu SITE.',
    'Сообщение TITLE появились сначала на SITE.',
    'ظهرت المقالة TITLE أولاً على SITE.',
    'TITLE yazısı ilk önce SITE üzerinde ortaya çıktı.',
    'A TITLE bejegyzés először SITE-én jelent meg.',
    '投稿 TITLE は SITE に最初に表示されました。'
  ]
  const plain = (footer, site = 'Isle Times') => footer.replace('TITLE', TITLE).replace('SITE', site)
  const unlisted = 'Chapisho TITLE lilionekana kwanza kwenye SITE.'

  leaves(STORY, [
    ...[...footers, unlisted].map((footer) => `<p>${STORY}</p><p>${footer.replace('TITLE', own(TITLE)).replace('SITE', home('Isle'))}</p>`),
    ...footers.map((footer) => `${STORY} ${plain(footer)}`),
    `${STORY} ${plain(unlisted, 'Gazette')}`,
    `${STORY} The post ${own('An earlier headline')} appeared first on ${home('Gazette')}.`,
    `${STORY} The post ${TITLE} appea…`,
    `<p>${STORY}</p><p>© 2026 Gazette. All rights reserved. Not to be copied without leave.</p>`,
    `${STORY} Copyright 2026 Gazette`
  ])
  leaves('', [plain(footers[0])])
  leaves('Sailings resume', [`Sailings resume ${plain(footers[0])}`])
  keeps([
    'The post has been vacant since the advert appeared first on the town board.',
    `The song ${TITLE} appeared first on a record in 1937.`,
    `${STORY} The ${other('timetable')} was drawn up by ${home('the council')}.`,
    'Copyright law is to change in May.'
  ])

  test('goes wherever the cut would fall in it', () => {
    for (let length = 200; length <= 299; length++) {
      const story = `${LONG.slice(0, length - 2)}x.`
      expect(summaryOf(`${story} ${plain(footers[0])}`)).toBe(story)
      expect(summaryOf(`<p>${story}</p><p>The post ${own(TITLE)} appeared first on ${home('Gazette')}.</p>`)).toBe(story)
      expect(summaryOf(`${story} ${own('Continue reading...')}`)).toBe(story)
    }
  })
})

describe('a dead link', () => {
  leaves(STORY, [
    `<p>${STORY}</p> ${own('Continue reading...')}`,
    `${STORY} ${own('Endelea kusoma')}`,
    `${STORY} Continue reading ${TITLE} →`,
    `${STORY} &gt;&gt; ${other('전체보기')}`,
    `${STORY} [${own('more')}]`,
    `${STORY} ${own(`Continue reading <span class="screen-reader-text">${TITLE}</span> →`)}`,
    `<p>${STORY}</p><p>${own('Read the full story at Gazette.')}</p>`,
    `${STORY} (${other('Ferries')}, ${other('Ports')})`,
    `<p>${STORY}</p><p>Lire aussi : ${other('Le port ferme')}</p>`,
    `<p>${STORY}</p><p>Get our ${other('morning email')}, ${other('free app')} or ${other('daily podcast')}</p>`,
    `<ul><li>${other('Follow the storm live')}</li></ul><p>${STORY}</p>`,
    ...[
      'Read more',
      'Read more.',
      'Read More »',
      'Leer más',
      'Leer la nota completa',
      'Lire la suite sur Gazette',
      'Weiterlesen…',
      'Читать далее',
      'اقرأ المزيد',
      '続きを読む'
    ].map((words) => `${STORY} ${words}`)
  ])
  leaves('Sailings resume', [
    'Sailings resume Continue reading...',
    `Sailings resume ${other('Leia mais')}`,
    `Sailings resume ${own('meira »')}`
  ])
  leaves('Sailings resume…', ['Sailings resume…Read more'])
  leaves('', [own('Continue reading...')])
  keeps([
    'Island children now read more',
    'Island children now read more...',
    'Why Island Children Read More',
    `${STORY} Read more books, says the captain.`,
    `Island children now ${other('read more')}`,
    `Fares are in ${own('the new timetable')}`,
    `${STORY} ${other('The last boat leaves at ten.')}`,
    own(STORY),
    `${other('Route 4')} is closed`
  ])
})

describe("an aggregator's list", () => {
  const line = (headline, outlet) => `${other(headline)}&nbsp;&nbsp;<font color="#6f6f6f">${outlet}</font>`
  leaves('', [
    `<ol><li>${line('Ships wait out gale', 'Isle Times')}</li><li>${line('港が閉鎖', 'isle online')}</li><li><b>${other('Full coverage')}</b></li></ol>`,
    line(TITLE, 'Isle Times'),
    `${other('Ships wait out the gale')} - Isle Times<br>${other('Port shut until Friday')} - Coast Radio`
  ])
})

describe('a caption', () => {
  leaves(STORY, [
    `<div class="wp-caption alignnone"><div><img src="a.jpg"></div><p class="wp-caption-text">The ferry at dawn.</p></div><p>${STORY}</p>`,
    `<figure><img src="a.jpg"><span>The ferry at dawn</span></figure>${STORY}`,
    `<img class="caption" src="a.jpg"><span class='photo-credit'>Ann Sample</span>${STORY}`,
    `<p class="caption">The ferry at dawn<p>${STORY}`,
    `<p><img src="a.jpg"><br><em>Die Fähre am Morgen. (Foto: Ann Sample)</em></p><p>${STORY}</p>`,
    `<img src="a.jpg"><p>Фото: Анна Образцова</p><p>${STORY}</p>`,
    `<img src="a.jpg">${STORY} Photo: Ann Sample`,
    ...['Ann Sample/Isle TV', 'Ann Sample', 'Getty Images', 'Reprodução/Redes sociais', 'Foto: Ann Sample', '© Isle TV'].flatMap(
      (credit) => [
        `<img src="a.jpg"><br>  The ferry at dawn \r\n${credit}\n${STORY}`,
        `<img src="a.jpg"><br>The ferry at dawn<br>${credit}<br>${STORY}`,
        `<p><img src="a.jpg"></p><p>The ferry at dawn</p><p>${credit}</p><p>${STORY}</p>`
      ]
    ),
    `<img src="a.jpg">The ferry leaves at dawn.\nAnn Sample/AFP via Getty Images\n${STORY}`,
    ...['(Reuters)', 'Ann Sample | AFP | Getty Images', 'picture desk/dpa', 'Courtesy of Ann Sample'].map(
      (credit) => `<img src="a.jpg">The ferry leaves at dawn.\n${credit}\n${STORY}`
    ),
    ...[' (Ann Sample/Isle TV)', ' © Ann Sample', ' — Foto: Ann Sample', '. Ann Sample/Getty Images'].map(
      (credit) => `<img src="a.jpg"><p>The old ferry leaves the harbour at dawn${credit}</p><p>${STORY}</p>`
    ),
    `<img src="a.jpg">Watch the first crossing\nThe ferry at dawn\nAnn Sample/Isle TV\n${STORY}`,
    ...['\n', '\r', '&#10;', '&#13;\n&#10;'].map((lineEnd) => ['The ferry at dawn', 'Ann Sample/Isle TV', STORY].join(lineEnd)),
    `<p>${STORY}</p><img src="a.jpg"><p>The ferry at dawn</p><p>Ann Sample/Isle TV</p>`,
    `<img src="a.jpg">Ann Sample/Isle TV\n${STORY}`,
    `<img src="a.jpg"><p>Ann Sample/Isle TV</p><p>${STORY}</p>`,
    `[caption id="a" width="300"]The ferry at dawn[/caption] ${STORY}`,
    `<div class="post has-caption tag-credit">${STORY}</div>`,
    `<figure><figcaption>Slide 1</figcaption><p>${STORY}</p></figure>`
  ])
  keeps([`${STORY} Photo: a prize for the harbour's best`, `<img src="a.jpg">${STORY}`])

  test.each([
    `${STORY}\nReuters`,
    `${STORY}\nNew Fares\nThey rise.`,
    'Sailings to\nPort Wren\nresume.',
    `${STORY}\nBoats run 24/7\nFares stay.`
  ])('lines under a picture stay: %j', (lines) => expect(summaryOf(`<img src="a.jpg">${lines}`)).toBe(lines.replaceAll('\n', ' ')))
})

describe('the headline and byline', () => {
  leaves(STORY, [
    `<header><h1>A ferry is back</h1><address>Ann Sample</address></header><p>${STORY}</p>`,
    `<h2>${TITLE}</h2><p>By Ann Sample and Jo de Wit</p><p><time>14 March</time></p><p>${STORY}</p>`,
    `<span>${TITLE}</span> <span>asample</span> <span><time>Sat, 03/14/2026</time></span><div>${STORY}</div>`,
    `<p class="article__byline">Ann Sample</p>${STORY}`,
    `<p>Von ${other('Ann Sample')}</p>${STORY}`,
    `<b>${TITLE}</b> ${STORY}`,
    `${TITLE}\n${STORY}`,
    `${TITLE} | ${STORY}`,
    `${TITLE}. By Ann B. Sample. ${STORY}`
  ])
  for (const rest of ['(and its island).', '24 hours early.', '"too late", crews say.'])
    leaves(`${TITLE} ${rest}`, [`<b>${TITLE}</b> ${rest}`])
  for (const rest of ['after ten years.', "— Valdoria's oldest harbour."]) leaves(`${TITLE} ${rest}`, [`${TITLE}<br>${rest}`])
  leaves('', [TITLE, `${TITLE.toUpperCase()}.`, `${own('<img src="a.jpg">')} ${TITLE}`])
  keeps([
    `${TITLE} after ten years.`,
    `${TITLE} — Valdoria's oldest harbour. ${STORY}`,
    `${TITLE}: Friday at ten.`,
    `<b>${TITLE}</b> – Valdoria's oldest harbour.`,
    `${TITLE} Friday, the council says.`,
    `<b>${TITLE}</b>, the council says.`,
    'By Monday, Port Wren will have a ferry',
    'Von der Leyen in Port Wren',
    '<time>Friday</time> is the first sailing',
    'Sailings resume on <time>Friday</time>'
  ])

  test('leaves room for a whole summary', () => {
    expect(summaryOf(`${TITLE}. ${LONG} ${LONG}`)).toBe(summaryOf(`${LONG} ${LONG}`))
  })
})

test.each([
  ['<p>Fares stay as they are</p><p>Sailings resume</p>', 'Fares stay as they are. Sailings resume'],
  [
    '<p>Will fares rise?</p><p>“No.”</p><p>Two changes:</p><ul><li>times</li><li>routes</li></ul>',
    'Will fares rise? “No.” Two changes: times. routes'
  ],
  ['Fares stay<br>Sailings resume<br>on Friday', 'Fares stay. Sailings resume on Friday'],
  ['<p>運賃は据え置き</p><p>金曜に再開</p>', '運賃は据え置き。 金曜に再開'],
  ['<p>किराया वही</p><p>शुक्रवार से</p>', 'किराया वही। शुक्रवार से'],
  ['<p>ค่าโดยสารเท่าเดิม</p><p>เริ่มวันศุกร์</p>', 'ค่าโดยสารเท่าเดิม เริ่มวันศุกร์'],
  ['Fares <ins>now</ins> <x-note>stay</x-note> <img src="a.gif">Low', 'Fares now stay Low']
])('blocks are sentences: %s', (html, summary) => {
  expect(summaryOf(html)).toBe(summary)
})

test('a Chinese indent is trimmed', () => expect(summaryOf('\u3000\u3000港口重新开放。')).toBe('港口重新开放。'))
