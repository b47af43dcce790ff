import { fold } from '@/src/stories/text/folding'

export interface Place {
  code: string
  name: string
}

/** Short names that people type and that are not ISO codes. */
const NICKNAMES: Record<string, string> = { uk: 'GB', usa: 'US', uae: 'AE' }

const plain = (text: string): string => fold(text).replace(/[^\p{L}]/gu, '')

/** Ignores case, accents and punctuation. The best matches come first; with no query, the place in use does. */
export function searchPlaces(places: Place[], query: string, chosen: string): Place[] {
  const wanted = plain(query)
  const named = wanted ? (NICKNAMES[wanted] ?? wanted.toUpperCase()) : chosen
  return places
    .map((place) => {
      const name = plain(place.name)
      return { place, name, rank: [place.code === named, name.startsWith(wanted), name.includes(wanted)].indexOf(true) }
    })
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank || (a.name < b.name ? -1 : 1))
    .map(({ place }) => place)
}
export const countryMatches = (code: string, query: string): boolean => code === query.toUpperCase()
