const anyOf = (phrases: string): string => `(?:${phrases.split(/,\s*/).join('|')})`

/** Labels that name a format and say nothing of the news. "Opinion" and "Analysis" are not among them: the reader needs those. */
const FORMAT =
  anyOf(`(?:watch |listen |business |politics )?live(?: updates?| blog| news| stream| coverage)?, liveblog, (?:latest )?updates?, (?:the )?latest,
  breaking(?: news)?, just in, watch, listen, videos?, photos?, in (?:pictures|photos), gallery, exclusive, explained, explainer, as it happened,
  (?:en )?direct, vidéo, en images, exclusif, info [a-zà-ÿ]+, (?:en )?(?:directo|vivo), última hora, vídeo, fotos?, exclusiv[ao], ao vivo, diretta, esclusiva,
  live-?ticker, eilmeldung, exklusiv, wideo, zdjęcia, na żywo, relacja na żywo, pilne, tylko u nas, son dakika, canlı, видео, відео, фото, срочно, عاجل, فيديو,
  速報, 動画, 快讯, 快訊, 视频, 속보, 단독, 영상`)
const TEASER =
  anyOf(`(?:here['’]s )?(?:what|all|everything) (?:we|you need to|to) know(?: so far)?, here['’]s (?:why|how), see (?:photos|video|pics),
  ce que l['’]on sait, ce qu['’]il faut savoir, lo que se sabe, was wir wissen`)

const LEADING = new RegExp(`^(?:${FORMAT} ?(?::|\\||\\.| [-–—]) +|[[(【]${FORMAT}[\\])】] *)`, 'i')
const TRAILING = new RegExp(
  `(?:(?: ?[:;|]| [-–—]) +(?:${FORMAT}|${TEASER})|[.,] +${TEASER}| *[[(【]${FORMAT}(?:, ${FORMAT})*[\\])】])\\.?$`,
  'i'
)
/** An outlet, section or columnist after a bar, or a name of up to four capitalised words after a dash. */
const OUTLET = / ?[|｜] ?[^|｜]{2,30}$| [-–—] \p{Lu}[\p{L}\d.’'&]*(?: (?:of |de |the )?\p{Lu}[\p{L}\d.’'&]*){0,3}$/u
const OPINION = /(?:opinion|analysis|comment|editorial|letters?|review|satire)$/i
const LOWER_CASE_WORD = / \p{Ll}\p{L}{3}/u
/** Less than this is not a headline, so what was cut was not a label. */
const SHORTEST = 20

/** The title as a bubble shows it: without "Watch:", "– live updates" or the outlet's name. */
export function withoutLabels(title: string): string {
  // In a title whose every word has a capital, a clause after a dash looks like a name.
  const outlet = OUTLET.exec(title)
  const isOutlet =
    outlet && !OPINION.test(title) && outlet.index > outlet[0].length && (/[|｜]/.test(outlet[0]) || LOWER_CASE_WORD.test(title))
  const bare = (isOutlet ? title.slice(0, outlet.index) : title).replace(LEADING, '').replace(TRAILING, '')
  return bare.length >= Math.min(SHORTEST, title.length / 2) ? bare : title
}
