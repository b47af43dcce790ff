import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'

import type { ClockRange } from '@/src/feeds/http/reader'

/** Under the hour by which a wrong time zone shifts a clock that was set by hand. */
export const CLOCK_TOLERANCE = 30 * millisecondsInMinute
/** A clock with the wrong date, under which a refresh would expire or misdate much of the news. */
const GROSS_ERROR = 12 * millisecondsInHour
const FEWEST_PUBLISHERS = 3

const allows = ({ least, most }: ClockRange, offset: number, margin: number): boolean => least - margin <= offset && offset <= most + margin

/** Half of the ranges' ends lie on each side of the true offset. Of the two in the middle, it takes the one nearer to zero. */
function middleOf(ranges: ClockRange[]): number {
  const ends = ranges.flatMap(({ least, most }) => [least, most]).sort((a, b) => a - b)
  const [low, high] = ends.slice(ranges.length - 1)
  return Math.abs(low) < Math.abs(high) ? low : high
}

/**
 * What to add to the phone's clock, given a range for each publisher that has answered. A correction needs most of the
 * publishers that are on, not just of those that have answered, since stale caches answer first.
 */
export function clockOffsetBy(ranges: ClockRange[], publishersOn: number, offsetInUse: number): number {
  if (ranges.length === 0) return offsetInUse
  const votesFor = (offset: number): number => ranges.filter((range) => allows(range, offset, CLOCK_TOLERANCE)).length
  const isAgreed = (offset: number): boolean => votesFor(offset) >= FEWEST_PUBLISHERS && 2 * votesFor(offset) > publishersOn

  const agreed = [0, middleOf(ranges)].find(isAgreed)
  if (agreed !== undefined) return Math.abs(agreed) > CLOCK_TOLERANCE ? agreed : 0
  // Hosts do not match the phone by chance, so a few are enough to show that its clock has been put right.
  return votesFor(0) > votesFor(offsetInUse) ? 0 : offsetInUse
}

/** Every host so far says that the date is wrong, though they are too few to correct it. */
export const isDateInDoubt = (ranges: ClockRange[], offsetInUse: number): boolean =>
  ranges.length > 0 && !ranges.some((range) => allows(range, offsetInUse, GROSS_ERROR))
