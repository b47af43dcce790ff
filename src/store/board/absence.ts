import { millisecondsInHour } from 'date-fns/constants'

import type { Time } from '@/src/types'

/** An hour or more ago, or never. A time that far ahead came from a wrong clock, and counts too. */
export const isLongAgo = (time: Time | null, now: Time): boolean => time === null || Math.abs(now - time) >= millisecondsInHour
