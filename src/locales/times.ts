import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants'
import { format } from 'date-fns/format'
import { formatRelative } from 'date-fns/formatRelative'
import { enGB } from 'date-fns/locale/en-GB'
import { fr } from 'date-fns/locale/fr'

import type { Time } from '@/src/types'

import { LANGUAGE, t } from './translate'

// British English has the 24-hour clock that the offline banner uses.
const locale = LANGUAGE === 'fr' ? fr : enGB
const UNITS = { days: secondsInDay, hours: secondsInHour, minutes: secondsInMinute }

export const clockTime = (time: Time): string => format(time, 'HH:mm')
export const calendarDate = (time: Time): string => format(time, 'PP', { locale })
export const dayAndTime = (time: Time): string => formatRelative(time, Date.now(), { locale })

export function updatedAgo(time: Time, now: Time): string {
  const seconds = Math.max(0, differenceInSeconds(now, time))
  const [unit, length] = Object.entries(UNITS).find(([, unitSeconds]) => seconds >= unitSeconds) ?? ['seconds', 1]
  return t(`board.updated.${unit}`, { count: Math.floor(seconds / length) })
}
