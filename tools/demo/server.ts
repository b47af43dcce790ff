import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { existsSync, readFileSync } from 'node:fs'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { buildSync } from 'esbuild'
import sirv from 'sirv'
import type { Time } from '@/src/types'
import { FEED_PATH, UNREACHABLE_HEADER, type PageSettings } from './protocol'

/** Where a preview's news comes from. */
export interface Mode extends Pick<PageSettings, 'notice' | 'sources'> {
  /** Without one, each run starts with empty storage, since what an earlier run stored was on another timeline. */
  storageName?: string
  /** Where the clock starts, if not at the real time. */
  startsAt?: Time
  /** Null refuses an address that is not this mode's. A rejection means that the feed is unreachable. */
  answer(request: Request, now: Time): Promise<Response | null>
}

export interface Preview {
  url: string
  close(): Promise<void>
}

interface PreviewOptions {
  /** A folder made by `buildWeb`. */
  build: string
  /** Any free port by default. */
  port?: number
  /** Without one, the build is served as it is. */
  mode?: Mode
}

const HOST = '127.0.0.1'
const ASKED_HEADERS = ['accept', 'user-agent', 'if-none-match', 'if-modified-since']
const ANSWERED_HEADERS = ['content-type', 'etag', 'last-modified', 'retry-after', 'date', 'age']

function pickHeaders(names: string[], valueOf: (name: string) => unknown): Record<string, string> {
  return Object.fromEntries(names.filter(valueOf).map((name) => [name, String(valueOf(name))]))
}

function withPageScript(html: string, settings: PageSettings): string {
  const { outputFiles } = buildSync({
    entryPoints: [join(__dirname, 'page.ts')],
    define: { SETTINGS: JSON.stringify(settings) },
    bundle: true,
    minify: true,
    write: false
  })
  // Not at the top of the head, where it would push the charset out of the bytes that a browser searches for it.
  return html.replace(/<script|<\/head>/i, (tag) => `<script>${outputFiles[0].text}</script>${tag}`)
}

async function serveFeed(mode: Mode, now: Time, incoming: IncomingMessage, outgoing: ServerResponse): Promise<void> {
  const address = new URL(incoming.url ?? '', `http://${HOST}`).searchParams.get('url') ?? ''
  const abandoned = new AbortController()
  // This machine's date would tell a replay that its clock is wrong.
  outgoing.sendDate = false
  outgoing.on('close', () => abandoned.abort()).setHeader('cache-control', 'no-store')
  const init = { headers: pickHeaders(ASKED_HEADERS, (name) => incoming.headers[name]), signal: abandoned.signal }
  try {
    const answer = URL.canParse(address) ? await mode.answer(new Request(address, init), now) : null
    if (!answer) return void outgoing.writeHead(403).end('Not a feed of this preview')
    outgoing.writeHead(
      answer.status,
      pickHeaders(ANSWERED_HEADERS, (name) => answer.headers.get(name))
    )
    await pipeline((answer.body ?? []) as AsyncIterable<Uint8Array>, outgoing)
  } catch {
    if (!outgoing.headersSent) outgoing.writeHead(502, { [UNREACHABLE_HEADER]: 'true' }).end()
  }
}

/** Serves a web build on loopback, with the feeds of `mode`. */
export async function startPreview({ build, port = 0, mode }: PreviewOptions): Promise<Preview> {
  const indexPath = join(build, 'index.html')
  if (!existsSync(indexPath)) throw new Error(`${build} is not a web build: it has no index.html`)
  const clockOffset = mode?.startsAt === undefined ? 0 : mode.startsAt - Date.now()
  const html = readFileSync(indexPath, 'utf8')
  const page = mode
    ? withPageScript(html, { notice: mode.notice, sources: mode.sources, storageName: mode.storageName ?? randomUUID(), clockOffset })
    : html
  const serveFile = sirv(build, { etag: true, extensions: [] })

  const server = createServer((incoming, outgoing) => {
    const [path] = (incoming.url ?? '').split('?')
    const servePage = (): void =>
      void outgoing.writeHead(200, { 'content-type': 'text/html; charset=utf-8', 'cache-control': 'no-store' }).end(page)
    if (mode && path === FEED_PATH) void serveFeed(mode, Date.now() + clockOffset, incoming, outgoing)
    else if (path === '/index.html' || !/\.\w+$/.test(path)) servePage()
    else serveFile(incoming, outgoing)
  })
  await once(server.listen(port, HOST), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE' ? new Error(`Port ${port} is in use: choose another with --port`) : error
  })

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    async close(): Promise<void> {
      server.close().closeAllConnections()
      await once(server, 'close')
    }
  }
}
