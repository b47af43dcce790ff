import { decodeEntity } from 'html-entities'
import { endOfMatch } from '../patterns'

/** Many feeds escape their entities a second time. */
const ENTITY = /&(?:amp;|#0?38;)?(?:#?\w{1,32};)?/y
const AMPERSAND = /^&(?:amp;|#0?38;)?/

export interface Entity {
  /** As written. */
  length: number
  text: string
}

/** Escaped HTML has one of these for every tag. */
const LESS: Entity = { length: '&lt;'.length, text: '<' }

/** Reads what starts with the "&" at this place. */
export function entityAt(content: string, at: number): Entity {
  if (content.startsWith('&lt;', at)) return LESS
  const written = content.slice(at, endOfMatch(ENTITY, content, at))
  return { length: written.length, text: decodeEntity(written.replace(AMPERSAND, '&')) }
}
