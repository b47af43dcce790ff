import { decodeEntity } from 'html-entities'

/** Many feeds escape their entities a second time. */
const ENTITY = /&(?:amp;|#0?38;)?(#?\w{1,32};)?/y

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
  ENTITY.lastIndex = at
  const match = ENTITY.exec(content)!
  return { length: match[0].length, text: match[1] ? decodeEntity('&' + match[1]) : '&' }
}
