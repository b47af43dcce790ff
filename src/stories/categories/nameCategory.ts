import { CATEGORIES, type Category } from '@/src/types'
import { plainName } from '../text/plainName'
import { CATEGORY_NAMES } from './categoryNames'

const FILLER_BEFORE =
  /^(?:(?:us|uk|india|china|global|international|local|other|more|latest|top|noticias(?: de)?|actualites?|berita|новости|новини|اخبار|חדשות) |ข่าว)/
const FILLER_AFTER = /(?: (?:news|desk|stories|headlines|nachrichten|haberleri|समाचार|පුවත්)|新闻|新聞|ニュース|뉴스)$/
/** Arabic and Hebrew write their "and" against the next word. */
const CONJUNCTIONS =
  / ?[,&、・·] ?| (?:and|et|y|e|und|i|a|en|in|ir|un|ja|og|och|es|si|ve|dan|na|dhe|и|і|та|και|ও|और|र|اور|සහ|және) | [وו] ?/
/** A section such as "Culture & Life" is mostly travel, food and homes. */
const LIFESTYLE = /^(?:life|lifestyle|living|style|styl|stil|leben|vida|estilo)$/

let knownNames: ReadonlyMap<string, Category> | undefined

/** A name that counts in one language only is kept as "salute*it". */
function listNames(): Map<string, Category> {
  const known = new Map<string, Category>()
  for (const [language, names] of Object.entries(CATEGORY_NAMES)) {
    for (const category of CATEGORIES) {
      for (const name of plainName(names[category]).split(', ')) known.set(name.endsWith('*') ? name + language : name, category)
    }
  }
  return known
}

/** The category of a plain name that is listed just so. */
export function listedCategory(name: string, language: string | null): Category | undefined {
  knownNames ??= listNames()
  return knownNames.get(name) ?? knownNames.get(`${name}*${language}`)
}

function categoryOfPart(part: string, language: string | null): Category | undefined {
  return listedCategory(part, language) ?? listedCategory(part.replace(FILLER_AFTER, '').replace(FILLER_BEFORE, ''), language)
}

/** Every category that a plain name mentions: one for "us sports news" or "arts and leisure", two for "health & science". */
export function categoriesOfName(name: string, language: string | null): Category[] {
  const whole = categoryOfPart(name, language)
  if (whole) return [whole]
  const parts = name.split(CONJUNCTIONS)
  if (parts.length === 1 || parts.some((part) => LIFESTYLE.test(part))) return []
  return [...new Set(parts.flatMap((part) => categoryOfPart(part, language) ?? []))]
}
