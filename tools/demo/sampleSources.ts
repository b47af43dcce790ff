import { regionOf } from '@/src/feeds/catalogue/countries'
import type { CatalogueEntry, Home } from '@/src/types'
import { outlets } from './sample.json'

type Coverage = Pick<CatalogueEntry, 'region' | 'country'>

/** The sample's regional and national outlets cover wherever the reader lives, each place at an address of its own. */
export function sampleSources(home: Home): CatalogueEntry[] {
  const coverage: Record<string, Coverage> = {
    global: { region: 'global', country: null },
    region: { region: home.region, country: null },
    country: { region: regionOf(home.country), country: home.country }
  }
  return Object.entries(outlets).map(([publisher, { name, scope }]) => {
    const { region, country } = coverage[scope]
    const place = (country ?? region).toLowerCase()
    return {
      id: `${publisher}-${place}`,
      name,
      url: `https://${publisher}.example/${place}/feed.xml`,
      publisher,
      publisherCountry: home.country,
      region,
      country,
      language: 'en',
      defaultCategory: null,
      priority: 2
    }
  })
}
