import { plainName } from '../text/plainName'

/** Where a link files its article. The host and folders are plain names. */
export interface Sections {
  /** The host's first part after any "www". It is a section in sport.gazette.example, and the site's name in gazette.example. */
  host: string
  folders: string[]
  /** What follows the folders, as it is written. */
  page: string
}

const HOST_AND_PATH = /\/\/(?:www\.)?([^./?#]*)[^/?#]*([^?#]*)(\??)/
const ONE_PLAIN_WORD = /^[a-z]+$/

function nameOf(folder: string): string {
  if (ONE_PLAIN_WORD.test(folder)) return folder
  try {
    return plainName(decodeURIComponent(folder))
  } catch {
    // Some old sites encode a charset other than UTF-8.
    return folder
  }
}

/** Dates and ids are common, and no section starts with a digit. */
const isNamed = (folder: string): boolean => folder !== '' && !(folder[0] >= '0' && folder[0] <= '9')

export function sectionsOf(link: string): Sections {
  const [, host = '', path = '', query = ''] = HOST_AND_PATH.exec(link) ?? []
  // The last part of a path names the article, even with a closing slash, unless a query does.
  const folders = (path.endsWith('/') && !query ? path.slice(0, -1) : path).split('/')
  const page = folders.pop() ?? ''
  return { host, folders: folders.filter(isNamed).map(nameOf), page }
}
