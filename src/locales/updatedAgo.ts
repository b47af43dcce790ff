import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants'

import type { Time } from '@/src/types'

import { t } from './translate'

const UNITS = { days: secondsInDay, hours: secondsInHour, minutes: secondsInMinute }

export function updatedAgo(time: Time, now: Time): string {
  const seconds = Math.max(0, differenceInSeconds(now, time))
  const [unit, length] = Object.entries(UNITS).find(([, unitSeconds]) => seconds >= unitSeconds) ?? ['seconds', 1]
  return t(`board.updated.${unit}`, { count: Math.floor(seconds / length) })
}
