import type { Notice } from '@/src/store/state'

import { t } from './translate'

export function noticeText(notice: Notice): string {
  if (notice.kind !== 'pulled') return t(`notices.${notice.kind}`, notice.kind === 'removed' ? { count: notice.count } : undefined)
  const parts = (['added', 'updated'] as const)
    .filter((part) => notice[part] > 0)
    .map((part) => t(`notices.${part}`, { count: notice[part] }))
  return parts.join(', ') || t('notices.nothingNew')
}
