import type { Category } from '@/src/types'
import { sectionsOf } from '../title/sections'
import { categoriesOfName, listedCategory } from './nameCategory'

/** As in /tv-and-radio/. A longer folder may be an article's name, so it counts only if it is listed whole. */
const MOST_SECTION_WORDS = 3
/** Subsections that overrule their section, as in /business/technology/. Others, such as /sport/business/, do not. */
const SUBSECTIONS: Partial<Record<Category, Category>> = { Business: 'Tech', Science: 'Health' }

function categoryOfFolder(folder: string, language: string | null, mostWords: number): Category | undefined {
  const wordCount = folder.split(' ').length
  if (wordCount === 1 || wordCount > mostWords) return listedCategory(folder, language)
  const [category, second] = categoriesOfName(folder, language)
  return second ? undefined : category
}

/** The section that a canonical link files its article under: the first one in its host or folders that is more specific than World. */
export function categoryOfLink(link: string, language: string | null): Category | undefined {
  const { host, folders, page } = sectionsOf(link)
  const ofHost = listedCategory(host, language)
  // The site's own name says nothing of World: Politika and Die Welt cover everything.
  let found: Category | undefined = ofHost === 'World' ? undefined : ofHost
  for (const folder of folders) {
    // Before a bare id, the last folder may be the article's name: /football-in-crisis/123.
    const mayNameArticle = folder === folders[folders.length - 1] && !page.includes('-')
    const category = categoryOfFolder(folder, language, mayNameArticle ? MOST_SECTION_WORDS - 1 : MOST_SECTION_WORDS)
    if (category && (!found || found === 'World' || SUBSECTIONS[found] === category)) found = category
  }
  return found
}
