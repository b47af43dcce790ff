import { feed, MINUTE } from '@/src/store/testing/feedFixtures'
import { contrast } from '@/src/testing/contrast'

import { FERRY, outlets } from './support/news'
import { expect, test } from './support/test'

const HEADLINES = [
  'Harbour town votes to rebuild its storm-wrecked lighthouse after a decade of argument',
  'WOMEN MARCH ON MAMMOTH WAREHOUSE WORKWEEK',
  'Binnenschifffahrtsgesellschaft verschiebt Fahrplanumstellung erneut',
  'Городской совет утвердил строительство нового моста через залив',
  'مجلس المدينة يوافق على بناء جسر جديد فوق الخليج',
  'מועצת העיר אישרה הקמת גשר חדש מעל המפרץ',
  '港町の議会、嵐で壊れた灯台の再建を決定',
  '항구 도시 의회, 폭풍에 무너진 등대 재건 결정',
  'สภาเมืองอนุมัติสร้างสะพานแห่งใหม่ข้ามอ่าว',
  'नगर परिषद ने खाड़ी पर नए पुल को मंज़ूरी दी'
]

/** Text that is under 11 pt, over three lines, or past its circle's edge. */
function badlySetText(bubbles) {
  return bubbles.flatMap((bubble) => {
    const circle = bubble.getBoundingClientRect()
    const [x, y, radius] = [circle.x + circle.width / 2, circle.y + circle.width / 2, circle.width / 2]
    const lines = [...bubble.querySelectorAll('[dir]')].filter(({ textContent }) => textContent)
    const faults = lines.filter((line) => {
      const range = document.createRange()
      range.selectNodeContents(line)
      const { fontSize, lineHeight } = getComputedStyle(line)
      const reaches = [...range.getClientRects()].map(({ left, right, top, bottom }) =>
        Math.hypot(Math.max(x - left, right - x), Math.abs((top + bottom) / 2 - y) + parseFloat(fontSize) / 2)
      )
      return Math.max(...reaches) > radius || line.clientHeight > 3 * parseFloat(lineHeight) || parseFloat(fontSize) < 11
    })
    return lines.length === 0 ? ['no text'] : faults.map((line) => `${line.textContent} at radius ${radius}`)
  })
}

for (const width of [320, 820]) {
  for (const hoursOld of [0, 5, 12, 40]) {
    test(`no text leaves its circle at ${width} pt wide, for stories ${hoursOld} h old`, async ({ page, reader, network }) => {
      await page.setViewportSize({ width, height: 844 })
      network.publish('courier', FERRY, ...HEADLINES.map((title) => ({ title, age: hoursOld * 60 * MINUTE })))
      await reader.install([feed('courier')])
      await expect(reader.bubbles).toHaveCount(HEADLINES.length + 1)
      await page.evaluate(() => document.fonts.ready)
      expect(await reader.bubbles.evaluateAll(badlySetText)).toEqual([])
    })
  }
}

test('feed text stays text', async ({ page, reader, network }) => {
  const title = 'Buses free for <18s & %{count} others, says $& council'
  network.publish('courier', { title, summary: 'Fares fall by 5 < 6 per cent.' })
  await reader.install([feed('courier')])
  await expect(reader.bubbles).toHaveAccessibleName(`${title}, 1 source, World`)
  await expect(page.getByText("That's the only story")).toBeVisible()
  await reader.openStory(reader.bubbles)
  await expect(reader.sheet.getByRole('heading')).toHaveText(title)
  await expect(reader.sheet).toContainText('Fares fall by 5 < 6 per cent.')
})

for (const colorScheme of ['light', 'dark']) {
  test(`the scheme's own bubble colours have a contrast of 4.5 in ${colorScheme}`, async ({ page, reader, network }) => {
    await page.emulateMedia({ colorScheme })
    network.publish('outlet0', FERRY, HEADLINES[0])
    await reader.install(outlets(1))
    await expect(reader.bubbles).toHaveCount(2)
    const pairs = await reader.bubbles.evaluateAll((all) =>
      all.map((bubble) => [getComputedStyle(bubble).backgroundColor, getComputedStyle(bubble.querySelector('[dir]')).color])
    )
    for (const pair of pairs) expect(contrast(...pair.map((colour) => colour.match(/\d+/g).map(Number)))).toBeGreaterThanOrEqual(4.5)
  })
}
