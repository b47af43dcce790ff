import { COUNTRIES, regionOf } from '@/src/feeds/catalogue/countries'
import { countryName } from '@/src/locales/countryNames'
import { fold } from '@/src/stories/text/folding'

import { otherCountryNames } from './countryAliases'

export interface Place {
  code: string
  name: string
  /** The country by which a search found this region. */
  foundBy?: string
}

/** A name or a query, without case, accents, spaces or punctuation. */
interface Spelling {
  words: string[]
  whole: string
  /** Without its minor words, unless it has no others. */
  short: string
}

/** A country's spellings, each between bars, so that one search of the text tries them all. */
interface CountrySpellings {
  names: string
  /** Its everyday names from each later word on. Other names are left out, or Ireland would find the United Kingdom. */
  endings: string
}

/** The ways in which a query can name a country, best first. */
const MATCHES = ['exact', 'start', 'word', 'titled', 'titledStart'] as const
type Match = (typeof MATCHES)[number]

/** Spaces and punctuation. */
const WORD_BREAKS = /[\0-/:-@[-`{-\xbf\u2000-\u206f]+/
const SAINTS = new Set(['st', 'ste', 'sainte', 'sint'])
const MINOR_WORDS = new Set(['the', 'of', 'and', 'islands', 'le', 'la', 'les', 'l', 'de', 'du', 'des', 'd', 'et', 'ile', 'iles'])
const FORMAL_TITLE =
  /\b(?:republi|kingdom|royaume|state\b|etat\b|principa|commonwealth|duch|sultanat|federation|union)[a-z ]*? (?:of|de|du|des|d) (.+)/

let spellingsByCountry: ReadonlyMap<string, CountrySpellings> | undefined

function spell(text: string): Spelling {
  const words: string[] = []
  let whole = ''
  let short = ''
  for (const typed of fold(text).split(WORD_BREAKS)) {
    if (!typed) continue
    const word = SAINTS.has(typed) ? 'saint' : typed
    words.push(word)
    whole += word
    if (!MINOR_WORDS.has(word)) short += word
  }
  return { words, whole, short: short || whole }
}

const betweenBars = (spellings: string[]): string => `|${[...new Set(spellings)].join('|')}|`

function spellCountry(country: string): CountrySpellings {
  const everyday = [countryName(country, 'en'), countryName(country, 'fr')]
  const endingsOf = ({ words }: Spelling): string[] =>
    words.flatMap((word, at) => (at === 0 || MINOR_WORDS.has(word) ? [] : words.slice(at).join('')))
  return {
    names: betweenBars([...new Set([...everyday, ...otherCountryNames(country)])].map(spell).flatMap(({ whole, short }) => [whole, short])),
    endings: betweenBars(everyday.map(spell).flatMap(endingsOf))
  }
}

/** `titled` is a name after a formal title, as in "Kingdom of Spain". */
function matchOf(country: string, { words, whole, short }: Spelling): Match | null {
  if (!whole) return null
  spellingsByCountry ??= new Map(COUNTRIES.map((code) => [code, spellCountry(code)]))
  const spellings = spellingsByCountry.get(country)
  if (!spellings) return null
  const { names, endings } = spellings
  if (whole === country.toLowerCase()) return 'exact'
  if (names.includes(`|${whole}`) || names.includes(`|${short}`)) return names.includes(`|${short}|`) ? 'exact' : 'start'
  if (endings.includes(`|${short}`)) return 'word'
  const afterTitle = words.length > 2 && FORMAL_TITLE.exec(words.join(' '))?.[1]
  if (!afterTitle) return null
  const name = spell(afterTitle).short
  return names.includes(`|${name}|`) ? 'titled' : names.includes(`|${name}`) ? 'titledStart' : null
}

/** The countries whose code is the query, or that have a name that starts with it, in English, in French or in their own language. */
export function countriesMatching(query: string): string[] {
  const wanted = spell(query)
  return COUNTRIES.filter((country) => matchOf(country, wanted) !== null)
}

/** Ignores case, accents, articles and punctuation. The best matches come first; with no query, the place in use does. */
export function searchPlaces(places: Place[], query: string, chosen: string): Place[] {
  const wanted = spell(query)
  return places
    .map((place) => {
      const name = spell(place.name).whole
      const match = matchOf(place.code, wanted)
      const isNamed = wanted.whole ? match === 'exact' : place.code === chosen
      const ranks = [isNamed, name.startsWith(wanted.whole), ...MATCHES.map((kind) => kind === match), name.includes(wanted.short)]
      return { place, name, rank: ranks.indexOf(true) }
    })
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank || (a.name < b.name ? -1 : 1))
    .map(({ place }) => place)
}

/** Regions by their own names, and then by those of their countries. */
export function searchRegions(regions: Place[], countries: Place[], query: string, chosen: string): Place[] {
  const found = searchPlaces(regions, query, chosen)
  for (const country of searchPlaces(countries, query, chosen)) {
    const region = regions.find(({ code }) => code === regionOf(country.code))
    if (region && !found.some(({ code }) => code === region.code)) found.push({ ...region, foundBy: country.name })
  }
  return found
}
