/** Where the next match of a sticky or global pattern ends, or -1. */
export function endOfMatch(pattern: RegExp, text: string, at: number): number {
  pattern.lastIndex = at
  return pattern.test(text) ? pattern.lastIndex : -1
}

/** A pattern that matches any text but one that is `source` from start to end. Hermes is far quicker to fail than to report a match. */
export const anythingBut = (source: string): RegExp => new RegExp(`^(?!(?:${source})$)`)
