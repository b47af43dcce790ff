import { CATEGORIES, type CatalogueEntry, type Home } from '@/src/types'

/** Of the 50 sources that may be on, five are left for the reader's own. */
const MOST_SOURCES = 45
const MOST_HOME_PUBLISHERS = 8
/** Keeps Global from being one country's view of the world. */
const MOST_ENGLISH_DESKS_PER_COUNTRY = 2
const TOPICS = CATEGORIES.filter((category) => category !== 'World')

/** Phones name a written standard, or use a retired code, where the catalogue names the language. */
const CATALOGUE_LANGUAGE: Record<string, string> = { nb: 'no', nn: 'no', in: 'id' }

export const catalogueLanguageOf = (deviceLanguage: string): string => CATALOGUE_LANGUAGE[deviceLanguage] ?? deviceLanguage

type Test = (entry: CatalogueEntry) => boolean

/** A share of the default set: feeds that pass every test, from up to `count` different publishers or countries. */
type Quota = [count: number, of: 'publisher' | 'country', ...tests: Test[]]

const general: Test = (entry) => entry.defaultCategory === null
const independent: Test = (entry) => entry.priority < 3
const english: Test = (entry) => entry.language === 'en'
const worldDesk: Test = (entry) => entry.region === 'global' && general(entry) && independent(entry)

/** In order of need. Each count is a total, which includes what earlier quotas took. */
function quotasFor(home: Home, language: string): Quota[] {
  const ownLanguage: Test = (entry) => entry.language === language
  const readable: Test = (entry) => ownLanguage(entry) || english(entry)
  const domestic: Test = (entry) => entry.country === home.country
  const regionalDesk: Test = (entry) => entry.region === home.region && entry.country === null && general(entry) && independent(entry)
  const neighbour: Test = (entry) => entry.region === home.region && entry.country !== null && !domestic(entry)
  // A neighbour's sports pages serve a reader who shares their language; English has international feeds enough.
  const international: Test = (entry) => readable(entry) && (entry.region === 'global' || (neighbour(entry) && !english(entry)))
  const fromAnywhere: Test = (entry) => domestic(entry) || international(entry)
  const perTopic = (count: number, test: Test): Quota[] =>
    TOPICS.map((topic) => [count, 'publisher', (entry) => entry.defaultCategory === topic, independent, test])

  return [
    [4, 'publisher', worldDesk, ownLanguage],
    [3, 'publisher', domestic, general],
    // Only English has world desks enough to size Global's bubbles.
    [8, 'publisher', worldDesk, english],
    [7, 'publisher', domestic, general, independent, readable],
    [5, 'publisher', domestic, general, independent],
    [2, 'publisher', regionalDesk],
    [4, 'country', neighbour, general],
    ...perTopic(1, domestic),
    ...perTopic(1, international),
    ...perTopic(2, fromAnywhere),
    [MOST_HOME_PUBLISHERS, 'publisher', domestic, general, independent, readable],
    [4, 'publisher', neighbour, general, independent, ownLanguage],
    [10, 'publisher', worldDesk, english],
    [7, 'country', neighbour, general, independent],
    [12, 'publisher', worldDesk, english],
    [3, 'publisher', regionalDesk],
    [12, 'country', neighbour, general, independent, readable],
    [14, 'publisher', worldDesk, english],
    ...perTopic(3, fromAnywhere)
  ]
}

function breaksLimit(feeds: CatalogueEntry[], added: CatalogueEntry, home: Home): boolean {
  const homePublishers = new Set(feeds.filter((entry) => entry.country === home.country).map((entry) => entry.publisher))
  const compatriotDesks = feeds.filter((entry) => worldDesk(entry) && english(entry) && entry.publisherCountry === added.publisherCountry)
  return homePublishers.size > MOST_HOME_PUBLISHERS || compatriotDesks.length > MOST_ENGLISH_DESKS_PER_COUNTRY
}

/** Working before dead; independent before state-run; then the reader's language, English and the rest; then the catalogue's order. */
function bestFirst(catalogue: CatalogueEntry[], language: string, deadIds: string[]): CatalogueEntry[] {
  const tierOf = (entry: CatalogueEntry): number =>
    (deadIds.includes(entry.id) ? 6 : 0) + (independent(entry) ? 0 : 3) + (entry.language === language ? 0 : english(entry) ? 1 : 2)
  const tiers: CatalogueEntry[][] = []
  for (const entry of catalogue) (tiers[tierOf(entry)] ??= []).push(entry)
  return tiers.flat()
}

/** The sources that are on for a reader who has switched nothing, most needed first. A dead feed stays only if none can take its place. */
export function defaultSources(catalogue: CatalogueEntry[], home: Home, deviceLanguage: string, deadIds: string[] = []): CatalogueEntry[] {
  const language = catalogueLanguageOf(deviceLanguage)
  const candidates = bestFirst(
    catalogue.filter((entry) => entry.region === 'global' || entry.region === home.region || entry.country === home.country),
    language,
    deadIds
  )
  const chosen: CatalogueEntry[] = []
  for (const [count, of, ...tests] of quotasFor(home, language)) {
    const passing = (entries: CatalogueEntry[]): CatalogueEntry[] => tests.reduce((left, test) => left.filter(test), entries)
    const taken = new Set(passing(chosen).map((entry) => entry[of]))
    for (const entry of passing(candidates)) {
      if (chosen.length === MOST_SOURCES) return chosen
      if (taken.size >= count) break
      if (taken.has(entry[of]) || breaksLimit([...chosen, entry], entry, home)) continue
      taken.add(entry[of])
      chosen.push(entry)
    }
  }
  return chosen
}
