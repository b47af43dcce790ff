import type { FeedItem } from '@/src/types'
import { keyOf, kindOfLabel, kindsOfSections } from './labels'
import type { Outlet } from './outlet'
import { sectionsOf } from './sections'
import { parseTitle } from './title'

/** Short labels that also stand for places and newspapers, in the spellings that only adverts use. */
const ABBREVIATION_BEFORE = /^(?:Ad: |\((?:Ad|P)\) |[[【［](?:PR|A[Dd])[\]】］])/
const ABBREVIATION_AFTER = /(?:#[Aa]d| \((?:Ad|P)\)|[[【［](?:PR|A[Dd])[\]】］])$/
const LONGEST_ABBREVIATION = ' (Ad)'.length
const LONGEST_LABEL = 32

/** Whether the publisher labels the item as an advert, in its title, a category or its link's section. */
export function isAdvert({ title, categories, link }: FeedItem, feed: Outlet): boolean {
  const { host, folders } = sectionsOf(link)
  const labels = [...parseTitle(title, feed).labels, ...kindsOfSections([host, ...folders, ...categories])]
  const isOnlyLabel = title.length <= LONGEST_LABEL && kindOfLabel(keyOf(title), 'before') === 'advert'
  const isAbbreviated = ABBREVIATION_BEFORE.test(title) || ABBREVIATION_AFTER.test(title.slice(-LONGEST_ABBREVIATION))
  return labels.includes('advert') || isOnlyLabel || isAbbreviated
}
