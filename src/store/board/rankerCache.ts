import { Ranker } from '@/src/stories/ranking/ranking'
import type { Source } from '@/src/types'

import { enabledSources } from '../sources/sourceList'

const signatureOf = (sources: Source[]): string => String(enabledSources(sources).map(({ id, publisher }) => `${id} ${publisher}`))

/** Sources change with every status. The ranker, and all that it has worked out, lasts until those that are on change. */
export function createRankerCache(language: string): (sources: Source[]) => Ranker {
  let known: { sources: Source[]; signature: string; ranker: Ranker } | undefined
  return (sources) => {
    if (known?.sources === sources) return known.ranker
    const signature = signatureOf(sources)
    known = { sources, signature, ranker: known?.signature === signature ? known.ranker : new Ranker(enabledSources(sources), language) }
    return known.ranker
  }
}
