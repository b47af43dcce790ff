import '@testing-library/react-native/dont-cleanup-after-each'
import { screen, within } from 'expo-router/testing-library'
import { ScrollView, StyleSheet } from 'react-native'

import { CATALOGUE } from '@/src/feeds/catalogue/catalogue'
import { defaultSources } from '@/src/feeds/catalogue/defaults'
import { headline, HOUR, MINUTE } from '@/src/store/testing/feedFixtures'

import { BRIDGE, FERRY } from '../support/news'
import { launch, wait } from './support/reader'

// One visit, in order: each test starts where the last one ended, since the app is a singleton as on a phone.

const DESKS = defaultSources(CATALOGUE, { country: 'FR', region: 'europe' }, 'en')
  .filter(({ region, defaultCategory }) => region === 'global' && defaultCategory === null)
  .slice(0, 4)
const OLD = { title: headline(0), age: 4 * HOUR }

let reader
const styleOf = (element) => StyleSheet.flatten(element.props.style) ?? {}
const viewsIn = (bubble) => bubble.findAll(({ type }) => type === 'View')
const publish = (desk, ...items) => reader.network.itemsByUrl[DESKS[desk].url].push(...items)

/** Pulls, and gives each different thing that `look` sees from then until the board is at rest. */
async function watchPull(look) {
  const seen = new Set()
  await reader.pull()
  for (let step = 0; step < 700; step++) {
    await wait(10)
    seen.add(JSON.stringify(look() ?? null))
  }
  return [...seen].map((one) => JSON.parse(one))
}

beforeAll(async () => {
  // The sheet warns that the test renderer's views have no native handles.
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  reader = await launch(Object.fromEntries(DESKS.map(({ url }) => [url, [{ title: FERRY, age: 10 * MINUTE }]])))
  publish(0, OLD)
  await wait(7000)
  await wait()
})

test('a bubble is whole and in its place by React’s own style, and drifts by its worklets', async () => {
  const bubble = reader.bubble(FERRY)
  expect(reader.styleOf(bubble)).toMatchObject({ opacity: 1, width: 220, height: 220, left: expect.any(Number) })
  const before = reader.shiftOf(bubble)
  await wait(3000)
  expect(reader.shiftOf(bubble)).not.toEqual(before)
})

test('a bubble’s border is on a view that clips, so that iOS draws no bitmap for it', () => {
  const bordered = viewsIn(reader.bubble(OLD.title)).filter((view) => styleOf(view).borderWidth > 0)
  expect(bordered.map((view) => styleOf(view).overflow)).toEqual(['hidden'])
})

test('a bubble’s texts keep a box of one size while its radius glides, and take the new size at the end', async () => {
  publish(1, OLD)
  const [before, gliding, after] = await watchPull(() => {
    const bubble = reader.bubble(OLD.title)
    const { width, height } = styleOf(within(bubble).getByTestId('label'))
    return { diameter: Math.round(reader.styleOf(bubble).width), box: { width, height } }
  })
  expect(gliding).toEqual({ diameter: after.diameter, box: before.box })
  expect(after.box.width).toBeGreaterThan(before.box.width)
})

test('a new bubble is mounted unseen, and fades in by a transition', async () => {
  publish(0, BRIDGE)
  const opacities = await watchPull(() => {
    const bubble = screen.queryByLabelText(new RegExp(`^${BRIDGE}`), { includeHiddenElements: true })
    return bubble && reader.styleOf(bubble).opacity
  })
  expect(opacities).toEqual([null, 0, 1])
  expect(reader.styleOf(reader.bubble(BRIDGE))).not.toHaveProperty('animationName')
})

test('the lead has a marker once it is scrolled out of sight, which takes no touches from the scroll view', async () => {
  publish(0, ...Array.from({ length: 37 }, (_, index) => headline(1 + index)))
  await watchPull(() => null)
  reader.scrollTo(900)
  await wait()
  expect(styleOf(screen.getByRole('button', { name: 'Top story' })).pointerEvents).toBe('none')
})

test('a restored offset that stops short is asked for again, and is not stored', async () => {
  const { scrollTo } = ScrollView.prototype
  async function leaveAndReturn() {
    await reader.press('radio', 'Health')
    reader.scrollTo(0)
    await wait()
    // Android runs the first scroll against the column as it was before the mount.
    scrollTo.mockReset().mockImplementationOnce(() => setTimeout(reader.scrollTo, 0, 40))
  }

  await leaveAndReturn()
  await reader.press('radio', 'All')
  await leaveAndReturn()
  scrollTo.mockImplementation(({ y }) => setTimeout(reader.scrollTo, 0, y))
  await reader.press('radio', 'All')
  expect(scrollTo.mock.calls.map(([{ y }]) => y)).toEqual([900, 900])
})
