import type { Category } from '@/src/types'
import { categoriesOfName, listedCategory, plainName } from './nameCategory'

const SEVERAL_WORDS_OR_ENCODED = /[-_+%]/
/** As in /tv-and-radio/. A longer folder may be a slug, so it counts only if it is listed whole. */
const MOST_SECTION_WORDS = 3
/** Subsections that overrule their section, as in /business/technology/. Others, such as /sport/business/, do not. */
const SUBSECTIONS: Partial<Record<Category, Category>> = { Business: 'Tech', Science: 'Health' }

function decoded(folder: string): string {
  try {
    return decodeURIComponent(folder)
  } catch {
    // Some old sites encode a charset other than UTF-8.
    return folder
  }
}

function categoryOfFolder(folder: string, language: string | null, mostWords: number): Category | undefined {
  if (!SEVERAL_WORDS_OR_ENCODED.test(folder)) return listedCategory(folder.toLowerCase(), language)
  const name = plainName(decoded(folder))
  if (name.split(' ').length > mostWords) return listedCategory(name, language)
  const [category, second] = categoriesOfName(name, language)
  return second ? undefined : category
}

/** The site's own name says nothing of World: Politika and Die Welt cover everything. */
function categoryOfHost(link: string, hostStart: number, language: string | null): Category | undefined {
  const start = link.startsWith('www.', hostStart) ? hostStart + 4 : hostStart
  const category = listedCategory(link.slice(start, link.indexOf('.', start)), language)
  return category === 'World' ? undefined : category
}

/** The slash after the last folder. What follows names the article, even with a closing slash, unless a query does. */
function foldersEnd(link: string): number {
  const query = link.indexOf('?')
  const fragment = link.indexOf('#')
  if (fragment >= 0 && (query < 0 || fragment < query)) return link.lastIndexOf('/', fragment - 2)
  return link.lastIndexOf('/', query < 0 ? link.length - 2 : query)
}

/** The section that a canonical link files its article under: the first one in its host or folders that is more specific than World. */
export function categoryOfLink(link: string, language: string | null): Category | undefined {
  const hostStart = link.indexOf('//') + 2
  const end = foldersEnd(link)
  let found = categoryOfHost(link, hostStart, language)
  for (let slash = link.indexOf('/', hostStart); slash >= 0 && slash < end;) {
    const start = slash + 1
    slash = link.indexOf('/', start)
    // Dates and numbers are common, and no name starts with a digit.
    if (link[start] >= '0' && link[start] <= '9') continue
    // With no slug after it, the last folder may be the slug itself: /football-in-crisis/123.
    const mayBeSlug = slash === end && !link.includes('-', end)
    const category = categoryOfFolder(link.slice(start, slash), language, mayBeSlug ? MOST_SECTION_WORDS - 1 : MOST_SECTION_WORDS)
    if (category && (!found || found === 'World' || SUBSECTIONS[found] === category)) found = category
  }
  return found
}
