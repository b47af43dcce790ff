// String operations whose quickest form depends on the engine.

/** Hermes copies every slice. V8 makes one of 13 characters or more point into its parent, and is slow to compare it. */
const SLICES_ARE_COPIES = 'HermesInternal' in globalThis
const LONGEST_COPY = 12

/** The text trimmed, and in memory of its own. On V8, one kept headline would otherwise hold its whole feed. */
export const detach = (text: string): string => (SLICES_ARE_COPIES || text.length <= LONGEST_COPY ? text : text + ' ').trim()

/** A short string that is expected again at many places. */
export class ExpectedText {
  readonly length: number
  private readonly head: string
  private readonly tail: string

  constructor(private readonly whole: string) {
    this.length = whole.length
    this.head = whole.slice(0, LONGEST_COPY)
    this.tail = whole.slice(LONGEST_COPY)
  }

  /** On V8, comparing two short slices is quicker than startsWith. */
  isAt(text: string, at: number): boolean {
    if (SLICES_ARE_COPIES) return text.startsWith(this.whole, at)
    const end = at + this.length
    const middle = at + LONGEST_COPY
    return end <= middle ? text.slice(at, end) === this.head : text.slice(at, middle) === this.head && text.slice(middle, end) === this.tail
  }
}
