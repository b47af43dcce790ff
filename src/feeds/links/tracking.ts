// Names that only ever say where a click came from: analytics suites, ad networks, mailers, and publishers' own.
const TRACKING_FAMILY = /^(?:utm|at|ns|wt|mc|pk|mtm|itm|hsa|ga|_hs|oly|vero|sfmc|syn)[_.-]/
const TRACKING_NAMES = new Set(
  `fbclid gclid gclsrc dclid gbraid wbraid msclkid yclid twclid ttclid igshid srsltid _ga _gl _hsenc _hsmi mkt_tok xtor xtref xtcr
  cmp cmpid ex_cid fsrc eref ocid icid ncid mbid intcmp intcid smid smtyp emc ito ftag maca traffic_source ref_src referrer
  wprss taid sr_share guccounter soc_src soc_trk __twitter_impression dicbo ffid sara_ref rss fromrss ecid s_cid spm`.split(/\s+/)
)
// Names that may also choose the page, so they go only when their value names a feed.
const AMBIGUOUS_NAMES = new Set(
  'ref src source from via mod cid origin publisher partner campaign feed feedtype feedname channel medium track ana f'.split(' ')
)
const FEED_VALUE = /rss|feed(?!back)|\batom\b|syndicat|newsstand/
/** A bare word such as "#tk.rss_all". */
const FEED_FLAG = /^(?:\w+[.-])?rss(?:[_.-]\w+)?$/

function isTracking(parameter: string): boolean {
  const [name, value = ''] = parameter.toLowerCase().split('=')
  if (!value && FEED_FLAG.test(name)) return true
  return TRACKING_NAMES.has(name) || TRACKING_FAMILY.test(name) || (AMBIGUOUS_NAMES.has(name) && FEED_VALUE.test(value))
}

/** Takes a query or a fragment with its leading ? or #, and keeps the other parameters in their order. */
function cleanPart(part: string): string {
  const kept = part
    .slice(1)
    .split('&')
    .filter((parameter) => parameter && !isTracking(parameter))
  return kept.length ? part[0] + kept.join('&') : ''
}

/** Takes what follows a link's path. */
export function withoutTracking(ending: string): string {
  const fragment = ending.indexOf('#')
  return fragment > 0 ? cleanPart(ending.slice(0, fragment)) + cleanPart(ending.slice(fragment)) : cleanPart(ending)
}
