import { CATEGORY_TINTS } from './palette'
import { contrast } from './testing/contrast'

/** Material 3's `onPrimary` is white in light schemes and tone 20 in dark ones, whatever the hue. */
const ON_PRIMARY = { light: '#FFFFFF', dark: '#303030' }

const rgb = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16))

describe.each(['light', 'dark'])('%s', (mode) => {
  test.each(Object.entries(CATEGORY_TINTS[mode]))('%s text has a contrast of 4.5', (_category, { soft, ink, bold }) => {
    expect(contrast(rgb(soft), rgb(ink))).toBeGreaterThanOrEqual(4.5)
    expect(contrast(rgb(bold), rgb(ON_PRIMARY[mode]))).toBeGreaterThanOrEqual(4.5)
  })
})
