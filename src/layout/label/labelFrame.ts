/** Letters reach this far above and below the middle of their line, as a share of its height. */
const INK_REACH = 0.36

/** The width inside the circle's margin at `offset` from its centre; 0 beyond its edge. */
export function chordAt(radius: number, offset: number): number {
  const inner = radius - 1 - radius * 0.035
  return 2 * Math.sqrt(Math.max(0, inner * inner - offset * offset))
}

/** In points, for lines that are centred in the circle. A line is as wide as the circle is at its letters' outer edge. */
export function lineWidthsOf(radius: number, lineCount: number, lineHeight: number): number[] {
  return Array.from({ length: lineCount }, (_, line) => chordAt(radius, (Math.abs(line - (lineCount - 1) / 2) + INK_REACH) * lineHeight))
}
