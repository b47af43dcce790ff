import Constants from 'expo-constants'

export const REQUEST_HEADERS: Record<string, string> = {
  // Android would send "okhttp", which many hosts refuse.
  'User-Agent': `BubbleNewsReader/${Constants.expoConfig?.version} (feed reader)`,
  // The phone's fetch drops the `cache` option, and only this keeps the system's cache from answering or from storing feeds.
  // "no-cache" would stop some hosts from ever answering 304.
  'Cache-Control': 'no-store, max-age=0'
}
