import { parseArgs } from 'node:util'
import { CATALOGUE } from '@/src/feeds/catalogue/catalogue'
import { captureMode } from './captureMode'
import { liveMode } from './liveMode'
import { sampleMode } from './sampleMode'
import type { Mode } from './server'

const USAGE = 'Usage: npm run demo -- [CAPTURE [--at HH:MM | --at ISO_TIME] | --live] [--port N] [--build DIR]'

const DEFAULT_PORT = 8090
/** A browser keeps storage per port, so what was saved from real news outlasts a look at the sample. */
const DEFAULT_LIVE_PORT = 8091

export function readOptions(args: string[]): { mode: Mode; port: number; build?: string } {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { live: { type: 'boolean' }, at: { type: 'string' }, port: { type: 'string' }, build: { type: 'string' } }
  })
  const { live, at, build, port = String(live ? DEFAULT_LIVE_PORT : DEFAULT_PORT) } = values
  const [capture] = positionals
  if (positionals.length > (live ? 0 : 1) || (at !== undefined && !capture)) throw new Error(USAGE)
  if (!/^\d+$/.test(port) || Number(port) > 65535) throw new Error(`--port takes a number up to 65535, not "${port}"`)

  const mode = live ? liveMode(CATALOGUE) : capture ? captureMode(capture, at) : sampleMode()
  return { mode, port: Number(port), build }
}
