import { CATEGORIES, type CatalogueEntry, type Category, type Home } from '@/src/types'

/** Of the 50 sources that may be on, five are left for the reader's own. */
const MOST_SOURCES = 45
const MOST_HOME_PUBLISHERS = 8
/** Keeps Global from being one country's view of the world. */
const MOST_ENGLISH_DESKS_PER_COUNTRY = 2
const TOPICS = CATEGORIES.filter((category) => category !== 'World')

/** Phones name the written standard, where feeds name the language. */
const FEED_LANGUAGE: Record<string, string> = { nb: 'no', nn: 'no', in: 'id' }

/** A share of the default set: up to `count` feeds that `fit`, no two of them alike in `varied`. */
interface Quota {
  count: number
  fits: (entry: CatalogueEntry) => boolean
  varied: (entry: CatalogueEntry) => string | null
}

const isGeneral = (entry: CatalogueEntry): boolean => entry.defaultCategory === null
const isIndependent = (entry: CatalogueEntry): boolean => entry.priority < 3
const isWorldDesk = (entry: CatalogueEntry): boolean => entry.region === 'global' && isGeneral(entry) && isIndependent(entry)
const isEnglishDesk = (entry: CatalogueEntry): boolean => isWorldDesk(entry) && entry.language === 'en'

/** In order of need. Feeds that an earlier quota took count towards a later one, which therefore states a total. */
function quotasFor(home: Home, language: string): Quota[] {
  const quota =
    (fits: Quota['fits'], varied: Quota['varied'] = (entry) => entry.publisher) =>
    (count: number): Quota => ({ count, fits, varied })
  const isNeighbour = (entry: CatalogueEntry): boolean =>
    entry.region === home.region && entry.country !== null && entry.country !== home.country
  const isReadable = (entry: CatalogueEntry): boolean => entry.language === language || entry.language === 'en'
  const suitsTopic = (entry: CatalogueEntry): boolean =>
    isReadable(entry) && isIndependent(entry) && (entry.region === 'global' || (isNeighbour(entry) && entry.language !== 'en'))
  const perTopic = (count: number, fits: Quota['fits']): Quota[] =>
    TOPICS.map((topic: Category) => quota((entry) => entry.defaultCategory === topic && fits(entry))(count))

  // Stories merge only within a language, and only English has world desks enough to size Global's bubbles.
  const englishDesks = quota(isEnglishDesk)
  const ownLanguageDesks = quota((entry) => isWorldDesk(entry) && entry.language === language)
  const homePress = quota((entry) => isGeneral(entry) && entry.country === home.country)
  const regionalDesks = quota((entry) => isGeneral(entry) && isIndependent(entry) && entry.region === home.region && entry.country === null)
  const neighbours = quota(
    (entry) => isGeneral(entry) && isNeighbour(entry),
    (entry) => entry.country
  )
  const neighboursPress = quota((entry) => isGeneral(entry) && isIndependent(entry) && isReadable(entry) && isNeighbour(entry))
  const isHomeOrSuits = (entry: CatalogueEntry): boolean => entry.country === home.country || suitsTopic(entry)

  return [
    ownLanguageDesks(4),
    homePress(3),
    englishDesks(8),
    homePress(7),
    regionalDesks(2),
    neighbours(4),
    ...perTopic(1, (entry) => entry.country === home.country),
    ...perTopic(1, suitsTopic),
    ...perTopic(2, isHomeOrSuits),
    homePress(MOST_HOME_PUBLISHERS),
    neighbours(7),
    englishDesks(12),
    regionalDesks(3),
    neighboursPress(10),
    englishDesks(14),
    ...perTopic(3, isHomeOrSuits)
  ]
}

function breaksLimit(chosen: CatalogueEntry[], entry: CatalogueEntry, home: Home): boolean {
  if (chosen.length >= MOST_SOURCES) return true
  if (isEnglishDesk(entry)) {
    const compatriots = chosen.filter((other) => isEnglishDesk(other) && other.publisherCountry === entry.publisherCountry)
    return compatriots.length >= MOST_ENGLISH_DESKS_PER_COUNTRY
  }
  if (entry.country !== home.country) return false
  const homeFeeds = [...chosen, entry].filter((other) => other.country === home.country)
  return new Set(homeFeeds.map((other) => other.publisher)).size > MOST_HOME_PUBLISHERS
}

/** The sources that are on for a reader who has switched nothing, most needed first. */
export function defaultSources(catalogue: CatalogueEntry[], home: Home, deviceLanguage: string): CatalogueEntry[] {
  const language = FEED_LANGUAGE[deviceLanguage] ?? deviceLanguage
  const tiers = [true, false].flatMap((independent) => {
    const entries = catalogue.filter((entry) => isIndependent(entry) === independent)
    return [language, 'en', null].map((wanted) => entries.filter((entry) => wanted === null || entry.language === wanted))
  })
  const bestFirst = [...new Set(tiers.flat())]

  const chosen: CatalogueEntry[] = []
  for (const { count, fits, varied } of quotasFor(home, language)) {
    const taken = new Set(chosen.filter(fits).map(varied))
    for (const entry of bestFirst) {
      if (taken.size >= count) break
      if (!fits(entry) || taken.has(varied(entry)) || breaksLimit(chosen, entry, home)) continue
      taken.add(varied(entry))
      chosen.push(entry)
    }
  }
  return chosen
}
