import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants'
import { differenceInSeconds } from 'date-fns/differenceInSeconds'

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

/** The line under the board's title. */
export function refreshText({ progress, problem, updatedAt }: Pick<LatestNews, 'progress' | 'problem' | 'updatedAt'>, now: Time): string {
  if (progress) return progress.total > 0 ? t('board.progress', progress) : t('board.updating')
  const shortfall = problem?.kind === 'partial' && t(problem.answered > 0 ? 'board.partial' : 'board.unanswered', problem)
  return [shortfall, updatedAt !== null && updatedAgo(updatedAt, now)].filter(Boolean).join(' · ')
}

export function wrongClockText(clockOffset: number): string {
  const seconds = Math.abs(clockOffset) / 1000
  // A clock that is a whole hour or day off measures a little under it as often as over.
  const [unit, length] = unitOf(seconds * 1.05)
  const amount = t(`durations.${unit}`, { count: Math.round(seconds / length) })
  return t(clockOffset > 0 ? 'board.clockBehind' : 'board.clockAhead', { amount })
}
