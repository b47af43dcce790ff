import type { FeedItem } from '@/src/types'

export const PAGE = 'https://gazette.example/a'
const TITLE = '<title>Bridge reopens</title>'
const LINK = `<link>${PAGE}</link>`
const ATOM = 'http://www.w3.org/2005/Atom'
const MEDIA = '<media:description>One</media:description>'
const NOON = Date.UTC(2026, 3, 9, 12)

export const rss = (item: string): string => `<rss version="2.0"><channel><title>Gazette</title><item>${item}</item></channel></rss>`
const atom = (entry: string, attributes = ''): string => `<feed xmlns="${ATOM}" ${attributes}><entry>${entry}</entry></feed>`

type Case = [name: string, feed: string, items: Partial<FeedItem>[]]

const titled = (name: string, written: string, title: string): Case => [name, rss(`<title>${written}</title>${LINK}`), [{ title }]]
const sourced = (name: string, written: string, source: string, title: string): Case => [
  name,
  rss(`<title>${written}</title>${LINK}<source>${source}</source>`),
  [{ title }]
]
const summed = (name: string, fields: string, summary: string): Case => [name, rss(TITLE + LINK + fields), [{ summary }]]
const described = (name: string, written: string, summary: string): Case => summed(name, `<description>${written}</description>`, summary)
const linked = (name: string, fields: string, link: string | null): Case => [name, rss(TITLE + fields), link ? [{ link }] : []]
const whole = (name: string, feed: string): Case => [name, feed, [{ title: 'Bridge reopens', link: PAGE }]]

export const FEED_CASES: Case[] = [
  titled('entities escaped twice', 'Tom &amp;amp; Jo&amp;#8217;s &#38;quot;inn&#38;quot;', 'Tom & Jo’s "inn"'),
  titled('HTML entities in CDATA', '<![CDATA[ Caf&eacute; &#x1F41F;&nbsp;&#150; open ]]>', 'Café 🐟 – open'),
  titled('bare and unknown ampersands', 'R&D, Q&A &notice; AT&amp;T', 'R&D, Q&A &notice; AT&T'),
  titled('several CDATA sections', '<![CDATA[One]]> [and] <![CDATA[two]]>', 'One [and] two'),
  titled('angle brackets as words', '&lt;Interview&gt; Fares for &lt;18s, 3 < 4', '<Interview> Fares for <18s, 3 < 4'),
  titled('a tag named in a headline', 'The &lt;script&gt; tag turns 30', 'The <script> tag turns 30'),
  titled('inline markup inside a word', '<![CDATA[CO<sub>2</sub> <I>falls</I>]]>', 'CO2 falls'),
  titled('line breaks, runs of spaces and control characters', '\r\n\tTi\x08de   tables\n\n revised\0 ', 'Tide tables revised'),
  titled('a comment', 'Bridge <!-- </title> -->reopens', 'Bridge reopens'),
  titled('a very long title', 'word '.repeat(5000), `${'word '.repeat(60).trim()}…`),
  sourced("a title without its source's name", 'Ferry - and bus - return - Isle Times', 'Isle Times', 'Ferry - and bus - return'),
  sourced("a title without its Atom source's name", 'Ferry returns | ISLE TIMES', '<id>1</id><title>Isle Times</title>', 'Ferry returns'),
  sourced('a title about its source', 'Editor leaves Isle Times', 'Isle Times', 'Editor leaves Isle Times'),
  sourced('a title that ends in another name', 'Ferry returns - mayor', 'Isle Times', 'Ferry returns - mayor'),
  [
    'no title and outlet as a summary',
    rss(`<title>Ferry returns - Isle Times</title>${LINK}<description>Ferry returns  Isle Times</description><source>Isle Times</source>`),
    [{ summary: '' }]
  ],
  ['an Atom title of type text', atom(`<title type="text">&lt;b&gt;x&lt;/b&gt;</title><link href="${PAGE}"/>`), [{ title: '<b>x</b>' }]],
  whole('an Atom title of type html', atom(`<title type="html">&lt;b&gt;Bridge&lt;/b&gt; reopens</title><link href="${PAGE}"/>`)),
  whole('an Atom title of type xhtml', atom(`<title type="xhtml"><div><b>Bridge</b> reopens</div></title><link href="${PAGE}"/>`)),

  described('blocks as separate words', '&lt;p&gt;One.&lt;/p&gt;&lt;p&gt;Two&lt;br/&gt;three.', 'One. Two three.'),
  described('HTML escaped twice', '&amp;lt;p&amp;gt;One.&amp;lt;/p&amp;gt;', 'One.'),
  described('">" in an attribute', "&lt;img alt=&quot;a &gt; b&quot;&gt;One <![CDATA[<img alt='c > d'>]]>two", 'One two'),
  described('scripts, styles and captions', '<![CDATA[<script>if (a<b) c()</script><figcaption>Photo</figcaption>One]]>', 'One'),
  described('unclosed raw HTML', `<p>One${'<br>'.repeat(100)}two`, 'One two'),
  described('text after a long picture', `<![CDATA[<img src="data:${'A'.repeat(30_000)}">One]]>`, 'One'),
  described('exactly 300 characters', 'x'.repeat(300), 'x'.repeat(300)),
  described('a cut that would split an emoji', '🐟'.repeat(200), `${'🐟'.repeat(149)}…`),
  summed(
    'content when the description is a picture',
    '<description>&lt;img src="a"&gt;</description><content:encoded>One</content:encoded>',
    'One'
  ),
  summed('the description before the content', '<content:encoded>Two</content:encoded><description>One</description>', 'One'),
  summed('content when the description is the title', '<description>Bridge reopens</description><content>One</content>', 'One'),
  described('no footer', `One. The post Bridge reopens appeared first on Gazette.`, 'One.'),
  described('no byline or dead link', `<![CDATA[<p>By Ann Sample</p><p>One</p><p>Two. <a href="${PAGE}">More</a></p>]]>`, 'One. Two.'),
  described('no "Read more" in another script', 'Один. ЧИТАТЬ ДАЛЕЕ', 'Один.'),
  summed('a media description', MEDIA, 'One'),
  summed('the description before a media description', `${MEDIA}<description>Two</description>`, 'Two'),
  summed("a media group's description", `<media:group><media:title>Clip</media:title>${MEDIA}</media:group>`, 'One'),
  summed(
    "a video's description",
    `<media:content url="/a" type="video/mp4">${MEDIA}<media:credit>Ann</media:credit></media:content>`,
    'One'
  ),
  summed("no picture's description", `<media:content url="/a" medium="image">${MEDIA}</media:content>`, ''),
  summed("no description beside a picture's credit", `<media:content url="/a"/><media:credit>Ann</media:credit>${MEDIA}`, ''),
  [
    'Atom xhtml content',
    atom(`${TITLE}<content type="xhtml"><div><p>One</p><link href="/x"/></div></content><link href="${PAGE}"/>`),
    [{ summary: 'One', link: PAGE }]
  ],

  linked('a guid as the link', `<guid>${PAGE}</guid>`, PAGE),
  linked('a guid that says it is no link', `<guid isPermaLink="false">${PAGE}</guid>`, null),
  linked('a guid that is no address', '<guid>4821</guid>', null),
  linked('a placeholder link', `<link>#</link><guid>${PAGE}</guid>`, PAGE),
  linked('an Atom link in RSS', `<atom:link rel="self" href="/x"/><atom:link href="${PAGE}"/>`, PAGE),
  linked('the page before other formats', `<link type="application/pdf" href="/x"/><link title="a > b" href=${PAGE} />`, PAGE),
  linked('a relative link', '<link>../2026/./a?id=1</link>', 'https://feeds.example/2026/a?id=1'),
  linked('a link without its scheme', '<link>www.gazette.example/a</link>', 'https://www.gazette.example/a'),
  linked('a query that looks like entities', `<link>${PAGE}?id=1&copy=2&amp;amp;reg=3</link>`, `${PAGE}?id=1&copy=2&reg=3`),
  linked('a script as the link', '<link>JavaScript:alert(1)</link>', null),
  linked('a script split by a tab', '<link>java&#9;script:alert(1)</link>', null),
  ['nested xml:base', atom(`${TITLE}<link xml:base="b/" href="c"/>`, 'xml:base="https://gazette.example/a/"'), [{ link: `${PAGE}/b/c` }]],
  whole('rdf:about as the link', `<rdf:RDF><channel/><item rdf:about="${PAGE}">${TITLE}</item></rdf:RDF>`),

  [
    'an unreadable date beside a good one',
    rss(`${TITLE}${LINK}<pubDate>soon</pubDate><dc:date>2026-04-09T12:00:00Z</dc:date>`),
    [{ publishedAt: NOON }]
  ],
  ['Atom 0.3 dates', atom(`${TITLE}${LINK}<modified>2026-05-01</modified><issued>2026-04-09T12:00Z</issued>`), [{ publishedAt: NOON }]],
  [
    'categories of every kind',
    rss(`${TITLE}${LINK}<category/><category term="A &amp; B"/><dc:subject>C</dc:subject>`),
    [{ categories: ['A & B', 'C'] }]
  ],
  [
    'other prefixes',
    `<rss xmlns:a10="${ATOM}" xmlns:d="http://purl.org/dc/elements/1.1/"><channel><item>${TITLE}${LINK}<a10:updated>2026-04-09T12:00:00Z</a10:updated><d:subject>C</d:subject></item></channel></rss>`,
    [{ publishedAt: NOON, categories: ['C'] }]
  ],
  whole(
    'a prefixed Atom feed',
    `<a:feed xmlns:a="${ATOM}"><a:entry><a:title>Bridge reopens</a:title><a:link href="${PAGE}"/></a:entry></a:feed>`
  ),
  whole('a nested title and link', atom(`<source><title>Wire</title><link href="/x"/></source>${TITLE}<link href="${PAGE}"/>`)),
  whole('tags in capitals', `<RSS><Channel><ITEM><Title>Bridge reopens</TITLE ><LINK>${PAGE}</link></Item></Channel></RSS>`),
  whole('unclosed elements', rss(`<enclosure url="/x"><link>${PAGE}<title>Bridge reopens`)),
  whole('a misspelt closing tag', rss(`<title>Bridge reopens</titel>${LINK}`)),
  whole('a server warning before the feed', `<br />\n<b>Warning</b>: slow<?xml version="1.0"?>${rss(TITLE + LINK)}`),
  whole('a doctype and a stylesheet', `<?xml-stylesheet href="a.xsl"?><!DOCTYPE rss [<!ENTITY a "&a;&a;">]>${rss(TITLE + LINK)}`),
  whole('fields named like containers', rss(`${TITLE}<channel>Sport</channel><tags><item>Roads</item></tags>${LINK}`)),
  whole('a conditional section', rss(`<![if old]>${TITLE}<![endif]>${LINK}`)),
  whole('an item in a comment', rss(`${TITLE}${LINK}</item><!-- <item>${TITLE}${LINK} -->`)),
  whole('a document cut short', `<rss><channel><item>${TITLE}${LINK}</item><item>${TITLE}<link>https://gaze`),
  [
    'items whose tags differ by a letter',
    rss(`${TITLE}${LINK}<summary>One</summary></item><item>${TITLE}${LINK}<sunmary>Two</sunmary>`),
    [{ summary: 'One' }, { summary: '' }]
  ],
  [
    'items whose long tags differ by their last letter',
    rss(`${TITLE}${LINK}<content:encoded>One</content:encoded></item><item>${TITLE}${LINK}<content:encodes>Two</content:encodes>`),
    [{ summary: 'One' }, { summary: '' }]
  ],
  [
    'dates that share a day but not a zone',
    rss(
      ['14:00:00 +0200', '15:00:00 +0200', '15:00:00 +0300']
        .map((time) => `${TITLE}${LINK}<pubDate>Thu, 09 Apr 2026 ${time}</pubDate>`)
        .join('</item><item>')
    ),
    [{ publishedAt: NOON }, { publishedAt: NOON + 3_600_000 }, { publishedAt: NOON }]
  ],
  ['unclosed items', `<rss><channel><item>${TITLE}${LINK}<item>${TITLE}${LINK}</channel></rss>`, [{ link: PAGE }, { link: PAGE }]]
]
