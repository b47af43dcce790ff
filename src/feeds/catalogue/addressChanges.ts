import type { Feed, FeedStatus } from '@/src/types'
import { NEVER_FETCHED } from '../http/status'

/** Statuses stored by release 1.1 or earlier name no address. These feeds had another one then. */
const MOVED_SINCE_1_1 = ['3news', 'al-masry-al-youm', 'daily-star-bangladesh', 'news24', 'nhk', 'united-daily-news']

const hasMoved = (feed: Feed, { fetchedUrl }: FeedStatus): boolean =>
  fetchedUrl === null ? MOVED_SINCE_1_1.includes(feed.id) : fetchedUrl !== feed.url

/** The last success is the feed's. Validators, failures and silence were the old address's, and would keep the new one from being tried. */
function statusAtNewAddress(feed: Feed, { lastFetchedAt, lastStatus, site }: FeedStatus): FeedStatus {
  return { ...NEVER_FETCHED, fetchedUrl: feed.url, lastFetchedAt, lastStatus: lastStatus === 'ok' ? 'ok' : 'never', site }
}

/** Stored statuses, as they apply to the addresses that the feeds have now. */
export function followAddressChanges(statuses: Record<string, FeedStatus>, feeds: Feed[]): Record<string, FeedStatus> {
  const moved = feeds.filter((feed) => feed.id in statuses && hasMoved(feed, statuses[feed.id]))
  return { ...statuses, ...Object.fromEntries(moved.map((feed) => [feed.id, statusAtNewAddress(feed, statuses[feed.id])])) }
}
