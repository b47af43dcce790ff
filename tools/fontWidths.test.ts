import widths from '@/src/layout/label/fontWidths.json'

import { fontWidths } from './fontWidths'

test('the table of widths is that of the bundled font', () => {
  expect(widths).toEqual(fontWidths())
})
