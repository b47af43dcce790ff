/** A browser sets its own User-Agent, and honours the `cache` option. */
export const REQUEST_HEADERS: Record<string, string> = {}
