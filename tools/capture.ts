import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import * as v from 'valibot'
import { CATEGORIES, REGIONS, type CatalogueEntry, type Time } from '@/src/types'

export interface Snapshot {
  at: Time
  /** Paths by feed id. A feed that is missing is unchanged since its last file. */
  files: Map<string, string>
}

export interface Capture {
  sources: CatalogueEntry[]
  /** Oldest first, and never empty. */
  snapshots: Snapshot[]
}

const SNAPSHOT_NAME = /^(\d{4}-\d\d-\d\dT\d\d)(\d\d)Z$/

const sourcesSchema = v.pipe(
  v.array(
    v.object({
      id: v.string(),
      name: v.string(),
      publisher: v.string(),
      url: v.pipe(v.string(), v.url()),
      region: v.picklist([...REGIONS, 'global']),
      country: v.nullable(v.string()),
      language: v.nullable(v.string()),
      defaultCategory: v.nullable(v.picklist(CATEGORIES))
    })
  ),
  v.check((sources) => new Set(sources.map(({ id }) => id)).size === sources.length, 'Two sources have the same id')
)

function readSources(folder: string): CatalogueEntry[] {
  const path = join(folder, 'sources.json')
  if (!existsSync(path)) throw new Error(`${folder} is not a capture: it has no sources.json`)
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), sourcesSchema), readFileSync(path, 'utf8'), { abortEarly: true })
  if (!parsed.success) throw new Error(`${path} is not a list of sources:\n${v.summarize(parsed.issues)}`)
  // A capture does not record where a publisher sits.
  return parsed.output.map((source) => ({ ...source, priority: 2, publisherCountry: source.country ?? '' }))
}

function readSnapshot(folder: string, name: string, sources: CatalogueEntry[]): Snapshot {
  const at = Date.parse(name.replace(SNAPSHOT_NAME, '$1:$2Z'))
  if (Number.isNaN(at)) throw new Error(`${join(folder, name)} is not named for a real time`)
  const present = new Set(readdirSync(join(folder, name)))
  const ids = sources.map(({ id }) => id).filter((id) => present.has(`${id}.xml`))
  return { at, files: new Map(ids.map((id) => [id, join(folder, name, `${id}.xml`)])) }
}

/** A capture is a folder with `sources.json` and one folder of `<id>.xml` files per snapshot, named for its time. */
export function openCapture(folder: string): Capture {
  const sources = readSources(folder)
  const names = readdirSync(folder).filter((name) => SNAPSHOT_NAME.test(name))
  if (names.length === 0) throw new Error(`${folder} is not a capture: it has no snapshot folder, named like 2026-02-18T0257Z`)
  return { sources, snapshots: names.sort().map((name) => readSnapshot(folder, name, sources)) }
}
