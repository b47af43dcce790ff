import { fitBadge } from './badge'
import { fitLabel } from './label'
import { textWidth } from './textWidth'
import { fitTopLine, TAG_PADDING } from './topLine'

const HEADLINE = 'Harbour council approves a new ferry for the outer islands'

function fit(mark, tagText, radius, fontScale = 1, headline = HEADLINE) {
  const badge = fitBadge(['2'], fitLabel(headline, radius, fontScale), radius, fontScale)
  return { badge, ...fitTopLine(mark, tagText, badge, radius) }
}

test('as a bubble shrinks, the icon goes first, and then the tag becomes a dot', () => {
  expect([80, 45, 34].map((radius) => fit('new', 'Nouveau', radius))).toMatchObject([
    { sign: 'tag', hasRoomForIcon: true },
    { sign: 'tag', hasRoomForIcon: false },
    { sign: 'dot', hasRoomForIcon: false }
  ])
})

test.each([
  ['new', 'New', HEADLINE],
  ['new', 'Nouveau', HEADLINE],
  ['new', 'Nouveau', 'W'.repeat(60)],
  ['opened', '', HEADLINE]
])('the mark of a story that is %s shows inside a bubble of any size (%s)', (mark, tagText, headline) => {
  for (const fontScale of [1, 2])
    for (let radius = 28; radius <= 110; radius++) {
      const { sign, iconSize, badge } = fit(mark, tagText, radius, fontScale, headline)
      const [width, height] = sign === 'tag' ? [textWidth(tagText) * badge.fontSize + 2 * TAG_PADDING, badge.lineHeight] : [0, iconSize]
      expect([sign !== null, iconSize >= 8]).toEqual([true, true])
      expect(Math.hypot(width / 2, Math.abs(badge.offset) + height)).toBeLessThanOrEqual(radius)
    }
})
