import { splitLink } from './links'

const SUBDOMAIN = /^(?:www\d?|m|amp|rss|feeds?)\.(?=.+\.)/
/** A folder that starts with a digit is a date or an article's number. */
const FIRST_FOLDER = /^\/([^/\d][^/]*)\/./
/** Enough to tell a publisher's own feed from an aggregator's. */
const LINKS_SAMPLED = 20

/** A link's host, without a first part such as "www." or "feeds.". */
export const hostOf = (link: string): string => splitLink(link)?.host.replace(SUBDOMAIN, '') ?? ''

const firstFolderOf = (link: string): string | undefined => FIRST_FOLDER.exec(splitLink(link)?.path ?? '')?.[1].toLowerCase()

/** The host that most of the links go to, followed by "/folder" if they all stay in one, as those of a blog on a shared host do. */
export function usualSite(links: string[]): string | null {
  const sample = links.slice(0, LINKS_SAMPLED)
  const hosts = sample.map(hostOf)
  const host = hosts.find((one) => 2 * hosts.filter((other) => other === one).length > hosts.length)
  if (!host) return null
  const [folder, ...others] = sample.filter((_, at) => hosts[at] === host).map(firstFolderOf)
  return folder && others.every((other) => other === folder) ? `${host}/${folder}` : host
}
