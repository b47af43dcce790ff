import { millisecondsInHour } from 'date-fns/constants'

import { covers, type ScopeView } from '@/src/stories/ranking/scope'
import type { Source, Time } from '@/src/types'

/** The response time assumed for a feed that has never answered. */
const USUAL_RESPONSE_MS = 1000

/** The sources that a refresh may ask, in the order to ask them. */
export function inRequestOrder(listed: Source[], view: ScopeView, now: Time): Source[] {
  const sources = listed.filter(({ enabled, replaced }) => enabled || replaced)
  const isWorking = ({ enabled, lastStatus }: Source): boolean => enabled && lastStatus !== 'error'
  // Without it, the failure of one country's hosts would fill the first wave and pass for being offline.
  const firstOutsideScope = sources.find((source) => isWorking(source) && !covers(source, view))

  function groupOf(source: Source): number {
    if (source === firstOutsideScope) return 0
    if (!isWorking(source)) return 3
    return covers(source, view) ? 1 : 2
  }
  // A short visit on a slow link reads only some feeds, and the next must not read the same ones.
  const hoursUnread = ({ lastFetchedAt }: Source): number => Math.round((now - (lastFetchedAt ?? 0)) / millisecondsInHour)
  const expectedMs = ({ responseMs }: Source): number => responseMs ?? USUAL_RESPONSE_MS

  return sources.sort((a, b) => groupOf(a) - groupOf(b) || hoursUnread(b) - hoursUnread(a) || expectedMs(a) - expectedMs(b))
}
