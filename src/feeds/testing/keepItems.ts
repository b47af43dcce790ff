import { megabytesHeld } from '@/tools/bench/measure'
import { parse } from './parseAll'

/** The memory held by what was read from twenty copies of a feed, each padded to a megabyte. */
export const main = (feed: string): number =>
  megabytesHeld(() => Array.from({ length: 20 }, (_, copy) => parse(`${feed}${copy}`.padEnd(2 ** 20))))
