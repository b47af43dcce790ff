import { parseArgs } from 'node:util'
import { CATALOGUE } from '@/src/feeds/catalogue/catalogue'
import { COUNTRIES, mainLanguageOf, regionOf } from '@/src/feeds/catalogue/countries'
import { defaultSources } from '@/src/feeds/catalogue/defaults'
import type { InspectCommand } from './command'

export const run: InspectCommand = (args) => {
  const { values } = parseArgs({ args, options: { country: { type: 'string', default: '' } } })
  const country = values.country.toUpperCase()
  if (!COUNTRIES.includes(country)) throw new Error(`--country takes an ISO 3166-1 code such as FR, not "${values.country}"`)
  return defaultSources(CATALOGUE, { country, region: regionOf(country) }, mainLanguageOf(country))
}
