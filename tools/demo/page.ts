// Runs in the browser before the app, which therefore needs to know nothing of the preview server.
import { FEED_PATH, UNREACHABLE_HEADER, type PageSettings } from './protocol'
import { sampleSources } from './sampleSources'

declare const SETTINGS: PageSettings

const STORAGE_NAME_KEY = 'preview:storage-name'

function claimStorage(name: string): void {
  const previous = localStorage.getItem(STORAGE_NAME_KEY)
  if (previous !== null && previous !== name) localStorage.clear()
  localStorage.setItem(STORAGE_NAME_KEY, name)
}

function shiftClock(offset: number): void {
  const RealDate = Date
  const realNow = Date.now
  RealDate.now = (): number => realNow() + offset
  globalThis.Date = new Proxy(RealDate, {
    apply: () => new RealDate(Date.now()).toString(),
    construct: (target, args, newTarget) => Reflect.construct(target, args.length > 0 ? args : [Date.now()], newTarget)
  })
}

/** Feed hosts do not allow a web page to read them. */
function fetchThroughServer(): void {
  const realFetch = fetch
  globalThis.fetch = async (input: RequestInfo | URL, init?: RequestInit): Promise<Response> => {
    const request = new Request(input, init)
    const { origin, protocol } = new URL(request.url)
    if (origin === location.origin || !protocol.startsWith('http')) return realFetch(request)
    const { headers, signal } = request
    const response = await realFetch(`${FEED_PATH}?url=${encodeURIComponent(request.url)}`, { headers, signal })
    if (response.headers.has(UNREACHABLE_HEADER)) throw new TypeError('Failed to fetch')
    return Object.defineProperty(response, 'url', { value: request.url })
  }
}

const { notice, sources, storageName, clockOffset } = SETTINGS
claimStorage(storageName)
if (clockOffset !== 0) shiftClock(clockOffset)
fetchThroughServer()
Object.assign(globalThis, { bubblePreview: { notice, sources: sources === 'sample' ? sampleSources : sources && (() => sources) } })
