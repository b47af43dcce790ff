import pLimit from 'p-limit'

import { regionOf } from '@/src/feeds/catalogue/countries'
import type { FeedOutcome, ReadFeed } from '@/src/feeds/http/reader'
import { cleanAddress, isSameFeed } from '@/src/feeds/links/address'
import { hostOf } from '@/src/feeds/links/site'
import type { ParsedFeed } from '@/src/feeds/parser'
import type { Feed, FeedFault } from '@/src/types'

import type { AppStore, Services } from '../state'
import { isFull } from './sourceList'
import type { AddFeedResult } from './sourcesState'

export interface AdderParts {
  readFeed: ReadFeed
  /** Takes an answer that was fetched outside a refresh. */
  accept(feed: Feed, outcome: FeedOutcome): Promise<void>
  forgetFeed(feedId: string): Promise<void>
}

/** The middle tier: a feed that nobody has vetted is neither buried nor left to title every story. */
const CUSTOM_PRIORITY = 2

function customFeed(url: string, urlHash: string, { title, language }: ParsedFeed, country: string): Feed {
  const id = `custom-${urlHash.slice(0, 16)}`
  const place = { country, region: regionOf(country) }
  return { id, name: title || hostOf(url), url, publisher: id, ...place, language, defaultCategory: null, priority: CUSTOM_PRIORITY }
}

/** Checks typed addresses by fetching them, one at a time. `list` stores the new feed, and answers whether it could. */
export function createFeedAdder(
  store: AppStore,
  { hash }: Services,
  { readFeed, accept, forgetFeed }: AdderParts,
  list: (feed: Feed) => Promise<boolean>
): (typedAddress: string) => Promise<AddFeedResult> {
  function failure(fault: FeedFault): AddFeedResult {
    return fault.reason === 'unreachable' && store.getState().offline ? { result: 'offline' } : { result: 'failed', fault }
  }

  /** Judged by what was taken in and not by the items' dates, since the phone's clock may be wrong. */
  const hasArticles = (feed: Feed): boolean =>
    [...store.getState().news.articles.values()].some(({ sourceIds }) => sourceIds.includes(feed.id))

  async function add(typedAddress: string): Promise<AddFeedResult> {
    const address = cleanAddress(typedAddress)
    if ('problem' in address) return { result: address.problem }
    const { url } = address
    const listed = store.getState().sources.find((source) => isSameFeed(source.url, url))
    if (listed) return { result: 'listed', sourceId: listed.id }
    if (isFull(store.getState().sources)) return { result: 'limit' }

    const { country } = store.getState().preferences
    const [urlHash, outcome] = await Promise.all([hash(url).catch(() => null), readFeed(url, { country })])
    if (outcome.result === 'failed') return failure(outcome.fault)
    if (outcome.result === 'unchanged' || outcome.feed.items.length === 0) return { result: 'no-items' }
    if (urlHash === null) return { result: 'unsaved' }

    const feed = customFeed(url, urlHash, outcome.feed, country)
    // The id follows from the address, so a feed that was deleted would otherwise get its old articles back.
    await forgetFeed(feed.id)
    // The reader may have switched other sources on meanwhile.
    if (isFull(store.getState().sources)) return { result: 'limit' }
    if (!(await list(feed))) return { result: 'unsaved' }
    await accept(feed, outcome)
    return { result: 'added', sourceId: feed.id, hasRecentItems: hasArticles(feed) }
  }

  const inTurn = pLimit(1)
  return (typedAddress) => inTurn(add, typedAddress)
}
