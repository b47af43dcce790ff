import * as lists from 'stopword'
import { fold } from './folding'

const { eng, fra } = lists
const LISTS: Record<string, string[]> = { en: eng, fr: fra, de: lists.deu, es: lists.spa, pl: lists.pol }

export function stopwordsOf(language: string | null): Set<string> {
  return new Set((LISTS[language ?? 'en'] ?? []).map(fold))
}
