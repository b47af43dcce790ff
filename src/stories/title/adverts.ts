import type { FeedItem } from '@/src/types'
import { plainName } from '../text/plainName'
import { kindOfLabel, kindsOfSections } from './labels'
import type { Outlet } from './outlet'
import { sectionsOf } from './sections'
import { parseTitle } from './title'

/** Short labels that also stand for places and newspapers, in the spellings that only adverts use. */
const ABBREVIATION = /^Ad: |\(Ad\)|[[【［](?:PR|A[Dd])[\]】］]|#[Aa]d$|^\(P\) | \(P\)$/

/** Whether the publisher labels the item as an advert, in its title, a category or its link's section. */
export function isAdvert({ title, categories, link }: FeedItem, feed: Outlet): boolean {
  const { host, folders } = sectionsOf(link)
  const labels = [...parseTitle(title, feed).labels, ...kindsOfSections([host, ...folders, ...categories.map(plainName)])]
  const isOnlyLabel = kindOfLabel(plainName(title), 'before') === 'advert'
  return labels.includes('advert') || isOnlyLabel || ABBREVIATION.test(title)
}
