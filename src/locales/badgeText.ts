import type { Story } from '@/src/types'

import { sourcesText, t } from './translate'

function ageText(minutes: number): string {
  if (minutes === 0) return t('board.age.now')
  return minutes < 60 ? t('board.age.minutes', { count: minutes }) : t('board.age.hours', { count: Math.floor(minutes / 60) })
}

/** What a bubble's badge may say, longest first. */
export function badgeWordings(story: Story, ageMinutes: number | null): string[] {
  const { scopeSourceCount, sourceCount } = story
  const full = sourcesText(story)
  const short = scopeSourceCount === sourceCount ? `${sourceCount}` : `${scopeSourceCount}/${sourceCount}`
  if (ageMinutes === null) return [full, short]
  const age = ageText(ageMinutes)
  return scopeSourceCount === sourceCount ? [`${full} · ${age}`, full, short] : [`${full} · ${age}`, full, `${short} · ${age}`, short]
}
