import { literal, nullable, number, object, optional, picklist, record, string, variant } from 'valibot'
import type { FeedStatus, RefreshRecord } from '@/src/types'
import { orNull, plainTable } from './plainTable'

const fault = variant('reason', [
  object({ reason: picklist(['unreachable', 'invalid', 'too-large', 'insecure-redirect']) }),
  object({ reason: literal('http'), status: number() })
])

export const STATUSES = plainTable<FeedStatus>(
  'statuses',
  50,
  object({
    fetchedUrl: orNull(string()),
    kind: picklist(['rss', 'atom']),
    lastFetchedAt: nullable(number()),
    lastStatus: picklist(['ok', 'error', 'never']),
    lastError: nullable(fault),
    consecutiveFailures: number(),
    retryAt: nullable(number()),
    failingSince: orNull(number()),
    lastTriedAt: orNull(number()),
    lastFailedAt: orNull(number()),
    validators: orNull(record(string(), string())),
    responseMs: orNull(number()),
    newestItemAt: orNull(number()),
    site: orNull(string())
  })
)

export const LAST_REFRESH = plainTable<RefreshRecord>(
  'refresh',
  1,
  object({ clockOffset: optional(number(), 0), rankedAt: nullable(number()), articleCount: orNull(number()) })
)
