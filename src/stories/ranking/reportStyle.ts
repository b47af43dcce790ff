import type { Article } from '@/src/types'
import { withoutLabels } from './titleLabels'

const sectionPattern = (names: string): RegExp => new RegExp(`/(?:${names.split(/\s+/).join('|')})/`, 'i')

/** The publisher's own filing of what is not a report. */
const COMMENT_SECTION =
  sectionPattern(`opinions? commentisfree comments? commentary columns? columnists? editorials? op-eds? voices letters analysis
  blogs? reviews? explainers? gallery galleries pictures? photos? podcasts? audio newsletters? cartoons? live live-?blog live-updates live-news
  idees tribunes? debats? chroniques? direct opiniao opinie opinioni meinung kommentare? debatte debatt komentarze yazarlar galeria`)
/** A clip's title is often a plain report, but its page is not one. */
const VIDEO_SECTION = sectionPattern('videos? video-clips watch wideo')

const COMMENT_LABEL =
  /(?:^|[|–—:-] |\[)(?:opinion|analysis|comment|editorial|letters?|review|cartoon|podcast|fact.?check|tribune|kommentar|meinung|análisis|opinión|opinia|felieton)(?: ?[:|\]]|$)/i
const QUESTION = /[?？؟]/
/** Explainers, lists and columns, in the catalogue's main languages. */
const EXPLAINER_START =
  /^(?:why|how|what|who|where|when|inside|meet|see|photos|here|these|this|the (?:\w+ )?(?:case|ways|best|story|truth)|\d+ (?:things|ways|reasons|takeaways)|i|my|we|pourquoi|comment|por qué|cómo|qué|warum|wie|was|perché|come|por que|como|dlaczego|jak|oto)[ ’']/i
const EXPLAINER_WORDS = /\b(?:to know|we know|takeaways|explained|interview|hands-on|here['’]s|should|must)\b/i
/** A columnist's name in capitals, or a quotation ahead of the news. */
const VOICE_FIRST = /^(?:[A-Z.]{2,} ){1,3}[A-Z]{2,}:|^["'‘“„«]/

/** From 1 for a plain report down to a small share for opinion, questions, galleries and live pages. */
export function reportStyleOf({ title, link }: Pick<Article, 'title' | 'link'>): number {
  const bare = withoutLabels(title)
  if (COMMENT_SECTION.test(link) || COMMENT_LABEL.test(title) || QUESTION.test(bare) || EXPLAINER_START.test(bare)) return 0.4
  if (EXPLAINER_WORDS.test(title) || VOICE_FIRST.test(bare)) return 0.65
  return bare !== title || VIDEO_SECTION.test(link) ? 0.85 : 1
}
