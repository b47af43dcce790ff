import { array, boolean, nullable, number, object, optional, picklist, record, string } from 'valibot'
import { CATEGORIES, REFRESH_MINUTES, REGIONS, SCOPES, type Preferences, type SourceChoices } from '@/src/types'
import { plainTable } from './plainTable'

export const PREFERENCES = plainTable<Preferences>(
  'preferences',
  1,
  object({
    scope: picklist(SCOPES),
    country: string(),
    region: picklist(REGIONS),
    category: picklist([...CATEGORIES, 'All']),
    liveOnly: boolean(),
    refreshMinutes: picklist(REFRESH_MINUTES),
    reduceMotion: nullable(boolean())
  })
)

const feed = object({
  id: string(),
  name: string(),
  url: string(),
  publisher: string(),
  region: picklist([...REGIONS, 'global']),
  country: nullable(string()),
  language: nullable(string()),
  defaultCategory: nullable(picklist(CATEGORIES)),
  priority: picklist([1, 2, 3])
})

export const SOURCE_CHOICES = plainTable<SourceChoices>(
  'sources',
  1,
  object({ custom: array(feed), switches: record(string(), boolean()), freedPlaces: optional(number()) })
)
