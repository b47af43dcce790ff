import type { FeedItem } from '@/src/types'
import { lettersOf } from './summary/sentences'

const LONGEST_LABEL = 32
const ACCENTS = /[\u0300-\u036f]/g

/** Without accents too, as a link spells it. */
const plainLabel = (label: string): string => lettersOf(label).normalize('NFD').replace(ACCENTS, '')

/** Where a label can stand. A section is a category or a folder of the link. */
type Place = 'brackets' | 'beforeTitle' | 'afterTitle' | 'section'

const labels = (places: Place[], list: string): [string, Place[]][] =>
  list
    .trim()
    .split(/[,\n]/)
    .map((label) => [plainLabel(label), places])

/** These say that the item itself is paid for, wherever they stand. */
const PAID = labels(
  ['brackets', 'beforeTitle', 'afterTitle', 'section'],
  `
  sponsored, sponsored content, sponsored post, sponsored posts, sponsored article, sponsored story, sponsored feature, advertorial, advertorials
  advertisement feature, advertising feature, advertiser content, featured advertiser, paid content, paid post, paid partnership, paid program
  partner content, promoted, promoted content, branded content, brand studio
  sponsorisé, contenu sponsorisé, article sponsorisé, contenu partenaire, publireportage, publi-rédactionnel, publi-communiqué
  patrocinado, contenido patrocinado, publirreportaje, espacio publicitario, conteúdo patrocinado, conteúdo de marca, publieditorial, informe publicitário
  gesponsert, gesponserter Beitrag, Verlagsangebot, bezahlte Anzeige, sponsorizzato, contenuto sponsorizzato, pubbliredazionale, informazione pubblicitaria
  gesponsord, partnerbijdrage, sponsrad, sponsrat, sponsrat innehåll, sponsoreret, sponsoreret indhold, sponset, annonsørinnhold, kaupallinen yhteistyö
  artykuł sponsorowany, materiał sponsorowany, materiał partnera, materiał promocyjny, komerční sdělení, komerční článek, PR článek, PR článok
  szponzorált tartalom, támogatott tartalom, fizetett hirdetés, articol sponsorizat, conținut sponsorizat, sponzorirano, sponzorisano, sponzorirani sadržaj
  sponzorisani tekst, promo tekst, oglasno sporočilo, užsakomasis straipsnis, partnerio turinys, reklāmraksts, sisuturundus, kostuð kynning, e sponsorizuar
  на правах рекламы, партнёрский материал, спонсорский материал, на правах реклами, партнерський матеріал, платена публикация, спонзорирано
  χορηγούμενο, sponsorlu, sponsorlu içerik, محتوى مدفوع, مادة إعلانية, محتوى إعلاني, رپورتاژ آگهی, प्रायोजित, স্পনসরড, konten bersponsor, kandungan tajaan
  bài tài trợ, nội dung được tài trợ, 記事広告, 赞助内容, 贊助內容, 廣編, 廣編特輯`
)

/** These mean "an advert". A section of that name may hold news about advertising. */
const ADVERT = labels(
  ['brackets', 'beforeTitle', 'afterTitle'],
  `
  advertisement, advert, publicidad, publicidade, advertentie, annons, annonse, mainos, auglýsing, reklama, reklāma, reklaam, reklam, reklamë, inzerce, inzercia
  hirdetés, publicitate, oglas, реклама, διαφήμιση, რეკლამა, آگهی, اشتہار, विज्ञापन, বিজ্ঞাপন, iklan, quảng cáo, โฆษณา, ကြော်ငြာ, ማስታወቂያ, 広告, 广告, 廣告, 광고`
)

/** Also a report to the police, which is what it means at the end of a headline. */
const ANZEIGE = labels(['brackets', 'beforeTitle', 'section'], 'Anzeige')

/** These also introduce news about advertising, as in "Werbung: Gericht verbietet …". */
const ADVERTISING = labels(['brackets'], 'Werbung, publicité, pubblicità, annonce, promo')

const PLACES_BY_LABEL = new Map([...PAID, ...ADVERT, ...ANZEIGE, ...ADVERTISING])

/** Short ones that also stand for places and newspapers, in the spellings that only adverts use. */
const ABBREVIATION = /^Ad: |\(Ad\)|[[【［](?:PR|A[Dd])[\]】］]|#[Aa]d$|^\(P\) | \(P\)$/
const IN_BRACKETS = /^[[(（【［<]([^\])）】］>]{2,32})[\])）】］>]|[[(（【［]([^[(（【［]{2,32})[\])）】］]$/
const BEFORE_TITLE = /^(.{2,32}?)(?: ?[:：|｜]| [-–—] )/
const AFTER_TITLE = /(?:[|｜]| [-–—] )((?:(?! - )[^|｜–—]){2,32})$/

const isLabel = (text: string | undefined, place: Place): boolean =>
  !!text && text.length <= LONGEST_LABEL && !!PLACES_BY_LABEL.get(plainLabel(text))?.includes(place)

function hasLabel(title: string): boolean {
  const brackets = IN_BRACKETS.exec(title)
  return (
    isLabel(brackets?.[1] ?? brackets?.[2], 'brackets') ||
    isLabel(BEFORE_TITLE.exec(title)?.[1] ?? title, 'beforeTitle') ||
    isLabel(AFTER_TITLE.exec(title)?.[1], 'afterTitle') ||
    ABBREVIATION.test(title)
  )
}

/** The first part of the host, and the path's folders. The last part of a path is the article's own name. */
function sectionsOf(link: string): string[] {
  const [, , host = '', ...path] = link.replace(/\/?(?:[?#].*)?$/, '').split('/')
  return [host.split('.')[0], ...path.slice(0, -1)]
}

/** Whether the publisher labels the item as an advert, in its title, a category or its link's section. */
export const isAdvert = ({ title, categories, link }: FeedItem): boolean =>
  hasLabel(title) || [...categories, ...sectionsOf(link)].some((text) => isLabel(text, 'section'))
