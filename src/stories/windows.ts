import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'

/** Reports that are further apart than this are never joined, and older ones are not grouped again. */
export const JOIN_WINDOW = millisecondsInDay

/** Articles that are more than this older than their story's latest are earlier coverage, which no longer counts. */
export const STORY_WINDOW = 12 * millisecondsInHour
