import { createThemeFromSourceColor } from '@pchmn/expo-material3-theme/build/utils/createMaterial3Theme'

import { CATEGORY_HUES, FALLBACK_SOURCE_COLOUR, freshnessOf, tonesOf, worldHueOf } from './palette'
import { SCHEMES } from './schemes'
import { contrast } from '@/src/testing/contrast'

/** Ours, and wallpapers from round the colour wheel for dynamic colour. */
const SOURCES = [FALLBACK_SOURCE_COLOUR, '#FF0000', '#FF9900', '#FFFF00', '#00FF00', '#0000FF', '#FF00FF', '#808080']
const ratio = (...colours) => contrast(...colours.map((hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16))))

describe.each(['light', 'dark'])('%s', (mode) => {
  test.each(SOURCES)('with a scheme from %s, text has a contrast of 4.5 and each step of freshness shows', (source) => {
    const scheme = createThemeFromSourceColor(source)[mode]
    for (const hue of [worldHueOf(scheme, mode), ...Object.values(CATEGORY_HUES[mode])]) {
      const tones = tonesOf(hue, scheme.background, scheme.onPrimary)
      for (const { fill, ink, tag, onTag } of Object.values(tones)) {
        expect(Math.min(ratio(fill, ink), ratio(tag, onTag))).toBeGreaterThanOrEqual(4.5)
        expect(ratio(fill, tag)).toBeGreaterThanOrEqual(3)
      }
      expect(Math.min(ratio(tones.fresh.fill, tones.recent.fill), ratio(tones.recent.fill, tones.older.fill))).toBeGreaterThan(1.15)
    }
  })
})

test('freshness falls at half an hour and at three hours', () => {
  expect([29, 30, 179, 180, null].map(freshnessOf)).toEqual(['fresh', 'recent', 'recent', 'older', 'older'])
})

test('the bundled schemes are those of the source colour', () => {
  expect(SCHEMES).toEqual(createThemeFromSourceColor(FALLBACK_SOURCE_COLOUR))
})
