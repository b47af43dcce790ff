import type { InspectCommand } from './command'

const USAGE = `Usage: npm run -s inspect -- COMMAND
  feed FILE…
  cluster FILE
  replay CAPTURE [--scope S] [--region R] [--country CC] [--category C] [--live] [--language xx] [--drift SECONDS]
  sources --country CC`

const commands: Record<string, () => Promise<{ run: InspectCommand }>> = {
  feed: () => import('./feed'),
  cluster: () => import('./cluster'),
  replay: () => import('./replay'),
  sources: () => import('./sources')
}

async function main([name, ...args]: string[]): Promise<void> {
  if (!Object.hasOwn(commands, name)) throw new Error(USAGE)
  const { run } = await commands[name]()
  for await (const value of run(args)) console.log(JSON.stringify(value))
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
