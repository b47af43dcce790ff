import { feed, HOUR, item, MINUTE, NOON, rank, testIndex } from './testing/storyFixtures'

const FEEDS = [...'abcdefgh'].map((id) => feed(id))

/** A running story with a new event each day, and two stories beside it. Each title is from the next publisher. */
const EVENTS = {
  collapse: {
    hour: 0,
    titles: [
      'Kessel dam collapses in Valdoria, flooding valley towns',
      'Valley towns flooded after Kessel dam collapses',
      'Valdoria dam collapse floods valley, thousands flee',
      'Thousands flee as Kessel dam collapses in Valdoria',
      'Kessel dam collapse sends flood through Valdoria valley',
      'Flood sweeps valley towns after dam collapse in Valdoria'
    ]
  },
  vaccine: {
    hour: 2,
    titles: [
      'Regulator approves Orbix malaria vaccine for infants',
      'Orbix malaria vaccine approved for infants',
      'Infants to get Orbix malaria vaccine after approval',
      'Malaria vaccine from Orbix wins regulator approval',
      'Orbix wins approval for infant malaria vaccine'
    ]
  },
  resignation: {
    hour: 22,
    titles: [
      'Water minister Lena Brindle resigns over Kessel dam',
      'Brindle resigns as water minister of Valdoria',
      'Valdoria water minister Brindle resigns',
      'Lena Brindle resigns, saying water ministry ignored warnings'
    ]
  },
  lateVaccine: { hour: 25, titles: ['Clinics order Orbix malaria vaccine approved for infants'] },
  chase: { hour: 42, titles: ['Navy chases tanker Parvin Star off Denby', 'Tanker Parvin Star chased by navy off Denby coast'] },
  arrests: {
    hour: 46,
    titles: [
      'Police arrest three Gorman engineers who inspected Kessel dam',
      'Three Gorman engineers arrested in Valdoria',
      'Gorman engineers arrested by police over forged inspections'
    ]
  },
  seizure: {
    hour: 49,
    titles: [
      'Navy seizes tanker Parvin Star off Denby',
      'Tanker Parvin Star seized by navy commandos',
      'Commandos seize tanker Parvin Star off Denby',
      'Parvin Star tanker seized, navy confirms',
      'Navy commandos seize Parvin Star tanker'
    ]
  }
}

/** What the feeds list at that hour. */
function listedAt(hour) {
  const itemsByFeed = Object.fromEntries(FEEDS.map(({ id }) => [id, []]))
  for (const [name, event] of Object.entries(EVENTS).filter(([, one]) => one.hour < hour)) {
    event.titles.forEach((title, at) =>
      itemsByFeed[FEEDS[at].id].push(item(`${name}${at}`, title, { publishedAt: NOON + event.hour * HOUR + at * 5 * MINUTE }))
    )
  }
  return itemsByFeed
}

/** One install, started anew for each visit. Returns each visit's stories by hour. */
function visit(...hours) {
  let install = testIndex(FEEDS)
  const boards = {}
  for (const hour of hours) {
    install = install.restarted()
    boards[hour] = rank(install.refresh(listedAt(hour), NOON + hour * HOUR), FEEDS, {}, NOON + hour * HOUR)
  }
  return boards
}

const eventOf = ({ leadArticleId }) => leadArticleId.replace(/\d+$/, '')
const storyOf = (name, board) => board.find((story) => eventOf(story) === name)

describe('over three days of visits', () => {
  const boards = visit(1, 6, 20, 24, 26, 44, 48, 51)

  test('each new event of a running story leads in a bubble of its own', () => {
    expect([1, 24, 48].map((hour) => [eventOf(boards[hour][0]), boards[hour][0].sourceCount])).toEqual([
      ['collapse', 6],
      ['resignation', 4],
      ['arrests', 3]
    ])
  })

  test('a story keeps its id from visit to visit', () => {
    expect(new Set([1, 6, 20, 24, 26, 44].map((hour) => storyOf('collapse', boards[hour]).id)).size).toBe(1)
  })

  test('one late article joins its story without reviving the earlier coverage', () => {
    expect(storyOf('lateVaccine', boards[26])).toMatchObject({ id: storyOf('vaccine', boards[6]).id, sourceCount: 1 })
    expect(eventOf(boards[26][0])).toBe('resignation')
  })

  test('a headline moves on to what is reported now', () => {
    expect(storyOf('seizure', boards[51]).id).toBe(storyOf('chase', boards[48]).id)
  })

  test('the top of the board is that of a new install', () => {
    const top = (board) => board.slice(0, 3).map((story) => [eventOf(story), story.sourceCount])
    expect(top(boards[51])).toEqual(top(visit(51)[51]))
  })
})

test.each([10 * MINUTE, 3 * HOUR])('a live page that is retitled %i ms later moves to its new event, and takes nothing along', (later) => {
  const install = testIndex(FEEDS)
  const [old, fresh] = [EVENTS.collapse.titles, EVENTS.seizure.titles]
  install.refresh({ a: [item('live', old[0])], b: [item('old1', old[1])], c: [item('old2', old[3])] })
  const { id } = install.clusterOf('old1')
  install.refresh({ a: [item('live', fresh[0])], d: [item('fresh', fresh[2], { publishedAt: NOON + later })] }, NOON + later)
  expect(install.clusterOf('old1')).toMatchObject({ id, articleIds: ['old1', 'old2'] })
  expect(install.clusterOf('fresh').articleIds).toEqual(['live', 'fresh'])
})
