import type { Feed } from '@/src/types'
import { plainName } from '../text/plainName'

export type Outlet = Pick<Feed, 'name' | 'publisher'>

const ARTICLE = /^(?:the|le|la|el|il|der|die|das|de|o) /
const DOMAIN_ENDS = /^www\.|(?:\.[a-z]{2,4}){1,2}$/g
/** A feed that a reader adds is often called "The Gazette - Latest news". */
const AFTER_NAME = /(?: [-–—|»]|:) .*/
/** What an outlet adds to its name, as in "BBC News". */
const DESK = /^(?:news|online|sport|sports|world|business|english|international|新聞|ニュース)?$/

const bareName = (name: string): string => name.replace(DOMAIN_ENDS, '').replace(ARTICLE, '').replace(/ /g, '')

const knownNames = new WeakMap<Outlet, string[]>()

function namesOf(outlet: Outlet): string[] {
  let names = knownNames.get(outlet)
  if (!names) {
    names = [outlet.name.replace(AFTER_NAME, ''), outlet.publisher].map((name) => bareName(plainName(name))).filter(Boolean)
    knownNames.set(outlet, names)
  }
  return names
}

/** What a plain name holds before or after each of the outlet's names that it has: "plus" for "gazette plus". */
export function besideOutlet(name: string, outlet: Outlet): string[] {
  const bare = bareName(name)
  return namesOf(outlet).flatMap((own) =>
    bare.startsWith(own) ? bare.slice(own.length) : bare.endsWith(own) ? bare.slice(0, -own.length) : []
  )
}

/** The whole name is needed, since "Israel" is not the Times of Israel. */
export const isOutlet = (name: string, outlet: Outlet): boolean => besideOutlet(name, outlet).some((rest) => DESK.test(rest))
