import { placeText } from '@/src/locales/sourceText'
import { t } from '@/src/locales/translate'
import { compareText } from '@/src/stories/order'
import { fold } from '@/src/stories/text/folding'
import type { Source } from '@/src/types'

import { searchSources } from './sourceSearch'

/** Headings and rows in one list, each group by name: the reader's feeds, the home country's, the others that are on, then the rest by place. */
export function sourceRows(sources: Source[], homeCountry: string, listedAsOn: Set<string>, query: string): (string | Source)[] {
  function groupOf(source: Source): [tier: number, heading: string] {
    if (!source.builtIn) return [0, t('sources.custom')]
    if (source.country === homeCountry) return [1, placeText(source)]
    return listedAsOn.has(source.id) ? [2, t('sources.on')] : [source.region === 'global' ? 3 : 4, placeText(source)]
  }

  const rows = searchSources(sources, query)
    .map((source) => {
      const [tier, heading] = groupOf(source)
      return { source, heading, groupOrder: tier + fold(heading), name: fold(source.name) }
    })
    .sort((a, b) => compareText(a.groupOrder, b.groupOrder) || compareText(a.name, b.name))
  return rows.flatMap(({ source, heading }, index) => (heading === rows[index - 1]?.heading ? [source] : [heading, source]))
}
