import { format } from 'date-fns/format'
import { formatRelative } from 'date-fns/formatRelative'
import { isSameDay } from 'date-fns/isSameDay'
import { enGB } from 'date-fns/locale/en-GB'
import { fr } from 'date-fns/locale/fr'

import type { Time } from '@/src/types'

import { LANGUAGE } from './translate'

// British English has the 24-hour clock that the offline banner uses.
const locale = LANGUAGE === 'fr' ? fr : enGB

export const calendarDate = (time: Time): string => format(time, 'PP', { locale })
export const dayAndTime = (time: Time, now: Time): string => formatRelative(time, now, { locale })
/** "09:30", with the day if that is not today. */
export const clockTime = (time: Time, now: Time): string => format(time, isSameDay(time, now) ? 'HH:mm' : 'EEE d MMM, HH:mm', { locale })
