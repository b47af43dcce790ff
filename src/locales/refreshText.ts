import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants'
import { differenceInSeconds } from 'date-fns/differenceInSeconds'

import type { ScopeStatus } from '@/src/store/refresh/scopeStatus'
import type { LatestNews } from '@/src/store/state'
import type { Time } from '@/src/types'

import { t } from './translate'

const UNITS = { days: secondsInDay, hours: secondsInHour, minutes: secondsInMinute }

const unitOf = (seconds: number): [string, number] => Object.entries(UNITS).find(([, length]) => seconds >= length) ?? ['seconds', 1]

export function updatedAgo(time: Time, now: Time): string {
  const seconds = Math.max(0, differenceInSeconds(now, time))
  const [unit, length] = unitOf(seconds)
  return t(`board.updated.${unit}`, { count: Math.floor(seconds / length) })
}

export const unansweredText = ({ answered, total }: Pick<ScopeStatus, 'answered' | 'total'>): string =>
  t(answered > 0 ? 'board.partial' : 'board.unanswered', { answered, total })

/** The line under the board's title. Retries go on for as long as a problem lasts, and must not hide the age of the news. */
export function refreshText({ problem, updatedAt }: ScopeStatus, progress: LatestNews['progress'], now: Time): string {
  const age = updatedAt === null ? '' : updatedAgo(updatedAt, now)
  if (!progress || (problem && age)) return age
  return progress.total > 0 ? t('board.progress', progress) : t('board.updating')
}

function wrongClockText(clockOffset: number): string {
  const seconds = Math.abs(clockOffset) / 1000
  // A clock that is a whole hour or day off measures a little under it as often as over.
  const [unit, length] = unitOf(seconds * 1.05)
  const amount = t(`durations.${unit}`, { count: Math.round(seconds / length) })
  return t(clockOffset > 0 ? 'board.clockBehind' : 'board.clockAhead', { amount })
}

interface Warning {
  kind: 'offline' | 'unanswered' | 'clock'
  text: string
}

/** The header has room for one. */
export function warningOf(status: ScopeStatus, clockOffset: number): Warning | null {
  if (status.problem === 'offline') return { kind: 'offline', text: t('board.offlineShort') }
  if (status.problem === 'unanswered') return { kind: 'unanswered', text: unansweredText(status) }
  return clockOffset === 0 ? null : { kind: 'clock', text: wrongClockText(clockOffset) }
}
