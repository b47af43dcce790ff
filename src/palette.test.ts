import { CATEGORY_TINTS } from './palette'

/** Material 3's `onPrimary` is white in light schemes and tone 20 in dark ones, whatever the hue. */
const ON_PRIMARY = { light: '#FFFFFF', dark: '#303030' }

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => ((parseInt(pair, 16) / 255 + 0.055) / 1.055) ** 2.4)
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b)
  return (lighter + 0.05) / (darker + 0.05)
}

describe.each(['light', 'dark'])('%s', (mode) => {
  test.each(Object.entries(CATEGORY_TINTS[mode]))('%s text has a contrast of 4.5', (_category, { soft, ink, bold }) => {
    expect(contrast(soft, ink)).toBeGreaterThanOrEqual(4.5)
    expect(contrast(bold, ON_PRIMARY[mode])).toBeGreaterThanOrEqual(4.5)
  })
})
