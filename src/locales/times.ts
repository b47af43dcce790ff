import { format } from 'date-fns/format'
import { formatRelative } from 'date-fns/formatRelative'
import { enGB } from 'date-fns/locale/en-GB'
import { fr } from 'date-fns/locale/fr'

import type { Time } from '@/src/types'

import { LANGUAGE } from './translate'

// British English has the 24-hour clock that the offline banner uses.
const locale = LANGUAGE === 'fr' ? fr : enGB

export const clockTime = (time: Time): string => format(time, 'HH:mm')
export const calendarDate = (time: Time): string => format(time, 'PP', { locale })
export const dayAndTime = (time: Time): string => formatRelative(time, Date.now(), { locale })
