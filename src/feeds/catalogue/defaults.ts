import { CATEGORIES, type CatalogueEntry, type Home } from '@/src/types'

/** Of the 50 sources that may be on, five are left for the reader's own. */
export const MOST_DEFAULT_SOURCES = 45
const MOST_HOME_PUBLISHERS = 8
/** Keeps Global from being one country's view of the world. */
const MOST_ENGLISH_DESKS_PER_COUNTRY = 2
/** With fewer publishers than this, a language's stories are too seldom shared for their sizes to differ. */
const FEWEST_FOR_A_BOARD = 4
const TOPICS = CATEGORIES.filter((category) => category !== 'World')

/** Phones name a written standard, or use a retired code, where the catalogue names the language. */
const CATALOGUE_LANGUAGE: Record<string, string> = { nb: 'no', nn: 'no', in: 'id', iw: 'he' }

export const catalogueLanguageOf = (deviceLanguage: string): string => CATALOGUE_LANGUAGE[deviceLanguage] ?? deviceLanguage

type Test = (entry: CatalogueEntry) => boolean

/** A share of the default set: feeds that pass every test, from up to `count` different publishers or countries. */
type Quota = [count: number, of: 'publisher' | 'country', ...tests: Test[]]

const general: Test = (entry) => entry.defaultCategory === null
const independent: Test = (entry) => entry.priority < 3
const english: Test = (entry) => entry.language === 'en'
const worldDesk: Test = (entry) => entry.region === 'global' && general(entry)

/** The language of the Country board: the reader's, else English, if the home press has enough of it, and else its commonest. */
function pressLanguageOf(homePress: CatalogueEntry[], language: string): string | null {
  const publishersIn = (code: string | null): number =>
    new Set(homePress.filter((entry) => entry.language === code).map((entry) => entry.publisher)).size
  const [commonest] = homePress.map((entry) => entry.language).sort((a, b) => publishersIn(b) - publishersIn(a))
  return [language, 'en'].find((code) => publishersIn(code) >= FEWEST_FOR_A_BOARD) ?? commonest ?? null
}

/** In order of need. Each count is a total, which includes what earlier quotas took. */
function quotasFor(candidates: CatalogueEntry[], home: Home, language: string): Quota[] {
  const ownLanguage: Test = (entry) => entry.language === language
  const readable: Test = (entry) => ownLanguage(entry) || english(entry)
  const domestic: Test = (entry) => entry.country === home.country
  const pressLanguage = pressLanguageOf(candidates.filter(domestic).filter(general), language)
  const inPressLanguage: Test = (entry) => entry.language === pressLanguage
  const inRegion: Test = (entry) => entry.region === home.region
  const regionalDesk: Test = (entry) => inRegion(entry) && entry.country === null && general(entry)
  const neighbour: Test = (entry) => inRegion(entry) && entry.country !== null && !domestic(entry)
  // A neighbour's sports pages serve a reader who shares their language; English has international feeds enough.
  const international: Test = (entry) => readable(entry) && (entry.region === 'global' || (neighbour(entry) && !english(entry)))
  const fromAnywhere: Test = (entry) => domestic(entry) || international(entry)
  const perTopic = (count: number, test: Test): Quota[] =>
    TOPICS.map((topic) => [count, 'publisher', (entry) => entry.defaultCategory === topic, independent, test])

  return [
    [4, 'publisher', worldDesk, independent, ownLanguage],
    [3, 'publisher', worldDesk, ownLanguage],
    [3, 'publisher', domestic, general],
    // Only English has world desks enough to size Global's bubbles.
    [8, 'publisher', worldDesk, independent, english],
    [6, 'publisher', domestic, general, independent, inPressLanguage],
    [5, 'publisher', domestic, general, inPressLanguage],
    [2, 'publisher', regionalDesk, independent, readable],
    [4, 'country', neighbour, general],
    // The home press counts here, so this mostly fills a region that the reader does not live in.
    [10, 'publisher', inRegion, general, independent, readable],
    ...perTopic(1, domestic),
    ...perTopic(1, international),
    ...perTopic(2, fromAnywhere),
    [MOST_HOME_PUBLISHERS, 'publisher', domestic, general, independent, readable],
    [4, 'publisher', neighbour, general, independent, ownLanguage],
    [10, 'publisher', worldDesk, independent, english],
    [7, 'country', neighbour, general, independent],
    [12, 'publisher', worldDesk, independent, english],
    [3, 'publisher', regionalDesk, independent, readable],
    [12, 'country', neighbour, general, independent, readable],
    [14, 'publisher', worldDesk, independent, english],
    ...perTopic(3, fromAnywhere)
  ]
}

function breaksLimit(feeds: CatalogueEntry[], added: CatalogueEntry, home: Home): boolean {
  const homePublishers = new Set(feeds.filter((entry) => entry.country === home.country).map((entry) => entry.publisher))
  const compatriotDesks = feeds.filter((entry) => worldDesk(entry) && english(entry) && entry.publisherCountry === added.publisherCountry)
  return homePublishers.size > MOST_HOME_PUBLISHERS || compatriotDesks.length > MOST_ENGLISH_DESKS_PER_COUNTRY
}

/** Each country's first feed, then each one's second, and so on, so that no country fills a region's quota by itself. */
function countriesInTurn(entries: CatalogueEntry[]): CatalogueEntry[] {
  const countByCountry = new Map<string | null, number>()
  const rounds: CatalogueEntry[][] = []
  for (const entry of entries) {
    const round = countByCountry.get(entry.country) ?? 0
    countByCountry.set(entry.country, round + 1)
    rounds[round] ??= []
    rounds[round].push(entry)
  }
  return rounds.flat()
}

/** Working before dead; independent before state-run; then the reader's language, English and the rest; then the catalogue's order. */
function bestFirst(catalogue: CatalogueEntry[], language: string, deadIds: string[]): CatalogueEntry[] {
  const tierOf = (entry: CatalogueEntry): number =>
    (deadIds.includes(entry.id) ? 6 : 0) + (independent(entry) ? 0 : 3) + (entry.language === language ? 0 : english(entry) ? 1 : 2)
  const tiers: CatalogueEntry[][] = []
  for (const entry of catalogue) (tiers[tierOf(entry)] ??= []).push(entry)
  return tiers.flatMap((tier) => [...countriesInTurn(tier.filter(general)), ...tier.filter((entry) => !general(entry))])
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
  for (const [count, of, ...tests] of quotasFor(candidates, home, language)) {
    const passing = (entries: CatalogueEntry[]): CatalogueEntry[] => tests.reduce((left, test) => left.filter(test), entries)
    const taken = new Set(passing(chosen).map((entry) => entry[of]))
    for (const entry of passing(candidates)) {
      if (chosen.length === MOST_DEFAULT_SOURCES) return chosen
      if (taken.size >= count) break
      if (taken.has(entry[of]) || breaksLimit([...chosen, entry], entry, home)) continue
      taken.add(entry[of])
      chosen.push(entry)
    }
  }
  return chosen
}
