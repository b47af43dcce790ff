import type { Feed } from '@/src/types'
import { keyOf } from './labels'

export type Outlet = Pick<Feed, 'name' | 'publisher' | 'url'>

interface OutletKeys {
  /** What it signs a title with. */
  names: string[]
  /** Those, its site's name and its initials, which it may join to a label, as in "HG Plus". */
  brands: string[]
}

/** A feed that a reader adds is often called "The Gazette - Latest news" or "World news | The Gazette". */
const BETWEEN_PARTS = /(?: [-–—|»>]|:) /
const DOMAIN_ENDING = /(?:\.(?:co|com|org|net|or|ne))?\.[a-z]{2,7}$/
const ARTICLE = /^(?:the|le|la|el|il|der|die|das|de|o)[ -]|^www\./i
/** What an outlet adds to its name, as in "The Gazette", "Gazette News" and "gazette.com". */
const ADDED_TO_NAME =
  /^(?:the|le|la|el|il|der|www\.)?(?:news|online|sports?|world|business|english|international|新聞|ニュース|(?:\.[a-z]{2,4})+)?$/

const keysByOutlet = new WeakMap<Outlet, OutletKeys>()

function listKeys({ name, publisher, url }: Outlet): OutletKeys {
  const host = url.split('/')[2] ?? ''
  const site = keyOf(host.replace(DOMAIN_ENDING, '').replace(/.*\./, ''))
  const [firstPart, ...otherParts] = name.split(BETWEEN_PARTS)
  const withoutArticle = (written: string): string => written.replace(ARTICLE, '')
  const spellingsOf = (written: string): string[] => [written, withoutArticle(written)].map((one) => keyOf(one.replace(DOMAIN_ENDING, '')))
  // Another part may be the feed's topic, such as a team.
  const namedLikeSite = otherParts.filter((part) => spellingsOf(part).includes(site))
  const names = [...new Set([firstPart, publisher, ...namedLikeSite].flatMap(spellingsOf))].filter(Boolean)
  const initials = keyOf(withoutArticle(firstPart).replace(/(\S)\S*/g, '$1'))
  return { names, brands: [...new Set([...names, site, initials])].filter((brand) => brand.length > 1) }
}

function keysOf(outlet: Outlet): OutletKeys {
  let keys = keysByOutlet.get(outlet)
  if (!keys) keysByOutlet.set(outlet, (keys = listKeys(outlet)))
  return keys
}

/** Whether the words with this key are the outlet's own name. */
export const namesOutlet = (key: string, outlet: Outlet): boolean =>
  keysOf(outlet).names.some((name) => key.includes(name) && ADDED_TO_NAME.test(key.replace(name, '')))

/** What is left of a key without each of the outlet's brands that it starts or ends with: "plus" for "gazetteplus". */
export const besideOutlet = (key: string, outlet: Outlet): string[] =>
  keysOf(outlet)
    .brands.filter((brand) => key.startsWith(brand) || key.endsWith(brand))
    .map((brand) => key.replace(brand, ''))
