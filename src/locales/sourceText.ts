import type { AddFeedResult } from '@/src/store/sources/sourcesState'
import type { Feed, FeedFault, Source, Time } from '@/src/types'

import { countryName } from './countryNames'
import { dayAndTime } from './times'
import { LANGUAGE, t } from './translate'

const faultText = (fault: FeedFault): string => t(`sources.problems.${fault.reason}`, fault)

export const placeText = ({ region, country }: Feed): string =>
  [t(`regions.${region}`), country && countryName(country, LANGUAGE)].filter(Boolean).join(' · ')

export const coverageText = (source: Source): string =>
  [placeText(source), source.defaultCategory && t(`categories.${source.defaultCategory}`), source.language?.toUpperCase()]
    .filter(Boolean)
    .join(' · ')

export function statusText({ lastStatus, lastError, lastFetchedAt, replaced }: Source, now: Time): string {
  if (lastStatus === 'never') return t('sources.never')
  const lastSuccess = lastFetchedAt !== null && t('sources.lastSuccess', { time: dayAndTime(lastFetchedAt, now) })
  return [replaced && t('sources.replaced'), lastError ? faultText(lastError) : !replaced && t('sources.ok'), lastSuccess]
    .filter(Boolean)
    .join(' · ')
}

function addedText({ name, country, region }: Source, hasRecentItems: boolean): string {
  const places = { country: countryName(country!, LANGUAGE), region: t(`regions.${region}`) }
  return `${name} ${t(hasRecentItems ? 'sources.added' : 'sources.addedEmpty', places)}`
}

/** Nothing if it is about a source that has since been deleted. A feed's name is joined on, never passed as a value, since it is feed text. */
export function addFeedText(outcome: AddFeedResult, source: Source | undefined): string | undefined {
  switch (outcome.result) {
    case 'added':
      return source && addedText(source, outcome.hasRecentItems)
    case 'listed':
      return source && `${t(source.enabled ? 'sources.listedOn' : 'sources.listedOff')} ${source.name}`
    case 'failed':
      return faultText(outcome.fault)
    default:
      return t(outcome.result === 'limit' ? 'notices.sourceLimit' : `sources.problems.${outcome.result}`)
  }
}
