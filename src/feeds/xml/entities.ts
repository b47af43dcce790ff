import { decodeEntity } from 'html-entities'
import { endOfMatch } from './characters'
import { isEscapedLess } from './markup'

/** Many feeds escape their entities a second time. */
const ENTITY = /&(?:amp;|#0?38;)?(?:#?\w{1,32};)?/y
const AMPERSAND = /^&(?:amp;|#0?38;)?/
const MAX_REMEMBERED = 200

export interface Entity {
  /** As written. */
  length: number
  text: string
  /** Whether it may start an escaped tag. */
  isLess: boolean
}

/** Reads what starts with "&". A feed uses the same few entities throughout, so each is decoded once. */
export class EntityReader {
  private readonly seen = new Map<string, Entity>()

  read(content: string, at: number): Entity {
    const written = content.slice(at, endOfMatch(ENTITY, content, at))
    return this.seen.get(written) ?? this.decode(written)
  }

  private decode(written: string): Entity {
    const entity: Entity = { length: written.length, text: decodeEntity(written.replace(AMPERSAND, '&')), isLess: isEscapedLess(written) }
    if (this.seen.size < MAX_REMEMBERED) this.seen.set(written, entity)
    return entity
  }
}
