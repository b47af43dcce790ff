import { fold } from '@/src/stories/text/folding'
import type { Source } from '@/src/types'

import { countriesMatching } from './placeSearch'

/** What people type before a name or an address, and what a publisher's id leaves out. */
const OPENING = /^(?:the |(?:https?:\/\/)?(?:www\.)?)/

const plain = (text: string): string =>
  fold(text)
    .replace(OPENING, '')
    .replace(/[^\p{L}\p{N}]/gu, '')

/** By name, publisher, address or country. */
export function searchSources(sources: Source[], query: string): Source[] {
  if (query === '') return sources
  const wanted = plain(query)
  const countries = new Set<string | null>(countriesMatching(query))
  return sources.filter(
    ({ name, publisher, url, country }) => countries.has(country) || [name, publisher, url].some((text) => plain(text).includes(wanted))
  )
}
