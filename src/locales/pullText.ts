import type { PullNotice } from '@/src/store/state'

import { unansweredText } from './refreshText'
import { t } from './translate'

export function pullText(notice: PullNotice): string {
  if (notice.kind === 'unanswered') return unansweredText(notice)
  if (notice.kind !== 'pulled') return t(`pull.${notice.kind}`)
  const parts = (['added', 'updated'] as const).filter((part) => notice[part] > 0).map((part) => t(`pull.${part}`, { count: notice[part] }))
  return parts.join(', ') || t('pull.nothingNew')
}
