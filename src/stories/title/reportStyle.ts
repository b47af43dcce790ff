import { kindsOfSections } from './labels'
import type { LabelKind } from './labelTable'
import { sectionsOf } from './sections'
import type { Title } from './title'

const NOT_A_REPORT = 0.4
const PARTLY_A_REPORT = 0.65
/** A clip's title is often a plain report, but its page is not one. */
const STYLE_BY_LABEL: Record<LabelKind, number> = {
  notice: 1,
  video: 0.85,
  live: NOT_A_REPORT,
  format: NOT_A_REPORT,
  opinion: NOT_A_REPORT,
  advert: NOT_A_REPORT
}

const QUESTION = /[?？؟]/
/** Explainers, lists and columns, in the catalogue's main languages. */
const EXPLAINER_START =
  /^(?:why|how|what|who|where|when|inside|meet|see|photos|here|these|this|the (?:\w+ )?(?:case|ways|best|story|truth)|\d+ (?:things|ways|reasons|takeaways)|i|my|we|pourquoi|comment|por qué|cómo|qué|warum|wie|was|perché|come|por que|como|dlaczego|jak|oto)[ ’']/i
const EXPLAINER_WORDS = /\b(?:to know|we know|takeaways|explained|interview|hands-on|here['’]s|should|must)\b/i
/** A preview or an attempt is overtaken by its outcome. */
const PREVIEW =
  /\b(?:(?:set|expected|due|poised|attempts|tries|seeks|moves|(?<!(?:for|of|after|while|dies) )(?:attempting|trying|seeking)) to|to appear|what to expect|preview)\b/i
/** A columnist's name in capitals, or a quotation ahead of the news. */
const VOICE_FIRST = /^(?:[A-Z.]{2,} ){1,3}[A-Z]{2,}:|^["'‘“„«]/

/** The host is left out, since a site may be called Tribune or Opinión. */
const labelsOf = (title: Title, link: string): LabelKind[] => [...title.labels, ...kindsOfSections(sectionsOf(link).folders)]

function styleOfWording(text: string): number {
  if (QUESTION.test(text) || EXPLAINER_START.test(text)) return NOT_A_REPORT
  return EXPLAINER_WORDS.test(text) || PREVIEW.test(text) || VOICE_FIRST.test(text) ? PARTLY_A_REPORT : 1
}

/** From 1 for a plain report down to a small share for opinion, questions, galleries and live pages. */
export const reportStyleOf = (title: Title, link: string): number =>
  Math.min(styleOfWording(title.text), ...labelsOf(title, link).map((kind) => STYLE_BY_LABEL[kind]))
