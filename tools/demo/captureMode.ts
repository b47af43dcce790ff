import { readFile } from 'node:fs/promises'
import { parseISO } from 'date-fns'
import { millisecondsInDay } from 'date-fns/constants'
import type { Time } from '@/src/types'
import { openCapture } from '../capture'
import type { Mode } from './server'

const TIME_OF_DAY = /^\d\d?:\d\d$/
const ZONE = /T.*[Z+-]/

const dayOf = (time: Time): string => new Date(time).toISOString().slice(0, 10)

/** Times are UTC unless they say otherwise, like the snapshots' names. */
function startTime(at: string, first: Time, last: Time): Time {
  const isTimeOfDay = TIME_OF_DAY.test(at)
  const iso = isTimeOfDay ? `${dayOf(first)}T${at.padStart(5, '0')}` : at
  const time = parseISO(ZONE.test(iso) ? iso : `${iso}Z`).getTime()
  if (Number.isNaN(time)) throw new Error(`--at takes HH:MM or an ISO time, not "${at}"`)
  if (time >= first) return time
  if (isTimeOfDay && time + millisecondsInDay <= last) return time + millisecondsInDay
  throw new Error(`--at ${at} is before the capture's first snapshot, ${new Date(first).toISOString()}`)
}

/** Replays a capture on its own clock, from `at` or else its first snapshot. */
export function captureMode(folder: string, at?: string): Mode {
  const { sources, snapshots } = openCapture(folder)
  const first = snapshots[0].at
  const startsAt = at === undefined ? first : startTime(at, first, snapshots[snapshots.length - 1].at)

  return {
    notice: `Replay of ${dayOf(startsAt)}`,
    sources,
    startsAt,
    async answer(request: Request, now: Time): Promise<Response | null> {
      const source = sources.find(({ url }) => new URL(url).href === request.url)
      if (!source) return null
      const path = snapshots.findLast((snapshot) => snapshot.at <= now && snapshot.files.has(source.id))?.files.get(source.id)
      if (!path) return new Response(null, { status: 404 })
      return new Response(new Uint8Array(await readFile(path)), { headers: { 'content-type': 'application/xml' } })
    }
  }
}
