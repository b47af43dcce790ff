import { hostOf } from '@/src/feeds/links/site'
import { listedCategory } from '@/src/stories/categories/nameCategory'
import { plainName } from '@/src/stories/text/plainName'
import type { Feed, FeedStatus } from '@/src/types'

type Statuses = Record<string, FeedStatus>

/** Hosts of many authors, whose links do not start with the author's name. */
const PLATFORMS = new Set([
  'bsky.app',
  'feedproxy.google.com',
  'linkedin.com',
  'medium.com',
  'news.google.com',
  'open.substack.com',
  'reddit.com',
  'sites.google.com',
  'youtube.com'
])
/** First folders that all of a host's authors share, as in /users/ada/. */
const SHARED_FOLDER = /\/(?:authors?|blogs?|channels?|members?|people|profiles?|users?|[cpru])$/
/** A newspaper's sections that are no category. */
const GENERAL_SECTIONS = new Set(['news', 'local', 'opinion'])

const hostIn = (site: string): string => site.split('/')[0]

/** The site of a feed's articles. A folder that names a section is left out, and any other is taken for one author's blog. */
function siteOf({ id, language }: Feed, statuses: Statuses): string | undefined {
  const [host, folder] = statuses[id]?.site?.split('/') ?? []
  const isBlog = folder && !GENERAL_SECTIONS.has(folder) && !listedCategory(plainName(folder), language)
  return isBlog ? `${host}/${folder}` : host
}

/** Until a built-in feed has been fetched, its own address stands for its articles' host. */
function publishesOn(host: string, { id, url }: Feed, statuses: Statuses): boolean {
  const site = statuses[id]?.site
  return site ? hostIn(site) === host : url.includes(host) && hostOf(url) === host
}

/** A custom feed belongs to the publisher whose site its articles link to, and else is its own. */
export function publisherOf(feed: Feed, builtIn: Feed[], custom: Feed[], statuses: Statuses): string {
  const site = siteOf(feed, statuses)
  if (!site || PLATFORMS.has(hostIn(site))) return feed.publisher
  const host = hostIn(site)
  const customOn = (wanted: string): Feed | undefined => custom.find((other) => siteOf(other, statuses) === wanted)
  const ofWholeHost = builtIn.find((other) => publishesOn(host, other, statuses)) ?? customOn(host)
  const ofSameFolder = SHARED_FOLDER.test(site) ? undefined : customOn(site)
  return (ofWholeHost ?? ofSameFolder ?? feed).publisher
}
