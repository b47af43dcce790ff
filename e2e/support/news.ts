import { CATALOGUE } from '@/src/feeds/catalogue/catalogue'
import { feed, headline, MINUTE, rssOf } from '@/src/store/testing/feedFixtures'

export const FERRY = 'Ferry strike halts island crossings'
export const COMET = 'Comet lights up southern skies'
export const BRIDGE = 'Old bridge reopens after repairs'
export const CUP = 'Underdogs lift the harbour cup'

export const outlets = (count) => Array.from({ length: count }, (_, index) => feed(`outlet${index}`))

/** Over 40 stories of many sizes, led by FERRY. `extra` gives an outlet more items. */
export function publishFullDay(network, extra = () => []) {
  const feeds = outlets(8)
  feeds.forEach(({ id }, index) => {
    const numbers = Array.from({ length: 45 }, (_, number) => number).filter((number) => index < Math.max(1, 5 - number / 2))
    const lesser = numbers.map((number) => ({ title: headline(number), age: (90 + 8 * number) * MINUTE }))
    network.publish(id, { title: FERRY, summary: 'No boats sail until Friday.', age: 20 * MINUTE }, ...lesser, ...extra(index))
  })
  network.publish('sport', { title: CUP, age: 70 * MINUTE })
  return [...feeds, feed('sport', { defaultCategory: 'Sports' })]
}

/** Every built-in feed answers with a story of its own. Returns the feed that a bubble's label comes from. */
export function publishCatalogue(network) {
  const titles = CATALOGUE.map((_, index) => headline(1000 + index))
  CATALOGUE.forEach(({ url }, index) => (network.answers[new URL(url).href] = rssOf('built-in', [titles[index]], network.now)))
  return (label) => CATALOGUE[titles.indexOf(label.split(',')[0])]
}
