import { usedGlyphs } from './trimBundle'

test('the icons of the app and of Paper’s own controls are kept, and few others', () => {
  const names = Object.keys(usedGlyphs())
  expect(names).toEqual(
    expect.arrayContaining(['soccer', 'chart-bubble', 'bookmark-outline', 'wifi-off', 'arrow-left', 'magnify', 'close'])
  )
  expect(names.length).toBeLessThan(200)
})
