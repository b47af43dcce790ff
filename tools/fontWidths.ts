import { writeFileSync } from 'node:fs'
import { openSync, type Font } from 'fontkit'

// Writes the bubble font's character widths. Run it with `npx tsx tools/fontWidths.ts` after changing the font.

const FONT = '@expo-google-fonts/roboto-condensed/500Medium/RobotoCondensed_500Medium.ttf'

/** The characters of each width, in hundredths of an em. An accented letter is left out if it is as wide as its base letter. */
export function fontWidths(): Record<string, string> {
  const font = openSync(require.resolve(FONT)) as Font
  const widthOf = (character: string): number =>
    Math.ceil((100 * font.glyphForCodePoint(character.codePointAt(0)!).advanceWidth) / font.unitsPerEm)
  const widths: Record<string, string> = {}
  for (const character of font.characterSet.map((code) => String.fromCodePoint(code))) {
    const [base] = character.normalize('NFD')
    if (/[\p{C}\p{M}]/u.test(character) || (base !== character && widthOf(base) === widthOf(character))) continue
    widths[widthOf(character)] = (widths[widthOf(character)] ?? '') + character
  }
  return widths
}

if (require.main === module) writeFileSync('src/layout/label/fontWidths.json', `${JSON.stringify(fontWidths(), null, 2)}\n`)
