import type { Feed } from '@/src/types'
import { keyOf } from './labels'

export type Outlet = Pick<Feed, 'name' | 'publisher'>

/** A feed that a reader adds is often called "The Gazette - Latest news", and its publisher is a site. */
const AFTER_NAME = /(?: [-–—|»]|:) .*|(?:\.[a-z]{2,4}){1,2}$/
const ARTICLE = /^(?:the|le|la|el|il|der|die|das|de|o)[ -]|^www\./i
/** What an outlet adds to its name, as in "The Gazette", "Gazette News" and "gazette.com". */
const ADDED_TO_NAME =
  /^(?:the|le|la|el|il|der|www\.)?(?:news|online|sports?|world|business|english|international|新聞|ニュース|(?:\.[a-z]{2,4})+)?$/

const knownNames = new WeakMap<Outlet, string[]>()

/** The keys of its name and its publisher's, with and without an article. */
function namesOf(outlet: Outlet): string[] {
  let keys = knownNames.get(outlet)
  if (!keys) {
    const names = [outlet.name, outlet.publisher].map((name) => name.replace(AFTER_NAME, ''))
    keys = [...new Set([...names, ...names.map((name) => name.replace(ARTICLE, ''))].map(keyOf))].filter(Boolean)
    knownNames.set(outlet, keys)
  }
  return keys
}

/** What is left of a key without each of the outlet's names that it holds: "plus" for "gazetteplus". */
export const besideOutlet = (key: string, outlet: Outlet): string[] =>
  namesOf(outlet)
    .filter((name) => key.includes(name))
    .map((name) => key.replace(name, ''))

/** Whether a name with only this beside it is still the outlet's name. */
export const isPartOfName = (beside: string): boolean => ADDED_TO_NAME.test(beside)
