import { millisecondsInHour } from 'date-fns/constants'

import { covers, type ScopeView } from '@/src/stories/ranking/scope'
import type { Source, Time } from '@/src/types'

/** The response time assumed for a feed that has never answered. */
const USUAL_RESPONSE_MS = 1000

/** The sources that a refresh may ask, in the order to ask them. */
export function inRequestOrder(listed: Source[], view: ScopeView, now: Time): Source[] {
  const sources = listed.filter(({ enabled, replaced }) => enabled || replaced)
  const inScope = (source: Source): boolean => source.enabled && covers(source, view)
  const isWorking = ({ enabled, lastStatus }: Source): boolean => enabled && lastStatus !== 'error'
  // Without it, the failure of one country's hosts would fill the first wave and pass for being offline.
  const firstOutsideScope = sources.find((source) => isWorking(source) && !inScope(source))
  // Short visits on a slow link never reach the failing feeds, so they join the working ones one at a time, until one fails again.
  const [nextToRetry] = sources
    .filter((source) => inScope(source) && !isWorking(source))
    .sort((a, b) => (a.lastFailedAt ?? 0) - (b.lastFailedAt ?? 0))

  function groupOf(source: Source): number {
    if (source === firstOutsideScope) return 0
    if (inScope(source)) return isWorking(source) || source === nextToRetry ? 1 : 2
    return isWorking(source) ? 3 : 4
  }
  // A short visit on a slow link reads only some feeds, and the next must not read the same ones.
  const hoursUnread = ({ lastFetchedAt }: Source): number => Math.round((now - (lastFetchedAt ?? 0)) / millisecondsInHour)
  const expectedMs = ({ responseMs }: Source): number => responseMs ?? USUAL_RESPONSE_MS

  return sources.sort((a, b) => groupOf(a) - groupOf(b) || hoursUnread(b) - hoursUnread(a) || expectedMs(a) - expectedMs(b))
}
