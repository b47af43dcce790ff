import type { Notice } from '@/src/store/state'

import { t } from './translate'

export function noticeText(notice: Notice): string {
  return t(`notices.${notice.kind}`, notice.kind === 'removed' ? { count: notice.count } : undefined)
}
