import { join } from 'node:path'
import { buildWeb, PROJECT_ROOT } from './build'
import { readOptions } from './options'
import { startPreview } from './server'

const DEFAULT_BUILD = join(PROJECT_ROOT, 'dist', 'web')

async function main(args: string[]): Promise<void> {
  const { mode, port, build } = readOptions(args)
  if (build === undefined) await buildWeb(DEFAULT_BUILD)
  const { url } = await startPreview({ build: build ?? DEFAULT_BUILD, port, mode })
  console.log(`\n${mode.notice ?? 'Live news'} at ${url} (Ctrl+C stops it)`)
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
