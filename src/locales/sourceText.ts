import type { FeedFault, Source } from '@/src/types'

import { countryName } from './countryNames'
import { dayAndTime } from './times'
import { LANGUAGE, t } from './translate'

const faultText = (fault: FeedFault): string => t(`sources.problems.${fault.reason}`, fault)

export const placeText = ({ region, country }: Source): string =>
  [t(`regions.${region}`), country && countryName(country, LANGUAGE)].filter(Boolean).join(' · ')

export const coverageText = (source: Source): string =>
  [placeText(source), source.defaultCategory && t(`categories.${source.defaultCategory}`), source.language?.toUpperCase()]
    .filter(Boolean)
    .join(' · ')

export function statusText({ lastStatus, lastError, lastFetchedAt }: Source): string {
  if (lastStatus === 'never') return t('sources.never')
  const lastSuccess = lastFetchedAt !== null && t('sources.lastSuccess', { time: dayAndTime(lastFetchedAt) })
  return [lastError ? faultText(lastError) : t('sources.ok'), lastSuccess].filter(Boolean).join(' · ')
}
