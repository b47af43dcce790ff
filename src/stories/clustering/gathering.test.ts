import { storiesOf } from '../testing/storyFixtures'

const PROTESTS = [
  ['At least 35 killed as protests spread across Valdoria', 'A rights group counted hundreds of arrests, and children among the dead.'],
  ['Traders in Valdoria shut shops while currency protests widen', 'Bread and fuel prices have doubled since summer, emptying the bazaar.'],
  ['Students join protests on campuses throughout western Valdoria', 'Lectures were cancelled, dormitories searched and exams postponed.'],
  ['Internet slowed in Valdoria during ninth night of protests', 'Monitors saw mobile traffic drop sharply, with messaging apps blocked.'],
  ['Chief justice of Valdoria promises no leniency over protests', 'Prosecutors must hurry trials, he ordered, blaming foreign agents.'],
  [
    'Exiled prince urges soldiers in Valdoria to side with protests',
    'His video appeal asked conscripts to desert their barracks peacefully.'
  ]
].map(([title, summary]) => ({ title, summary }))

test('reports that share only a name and a word are one story when many publishers have them', () => {
  const other = 'Rowers from Valdoria win regatta gold'
  expect(storiesOf([...PROTESTS, other])).toEqual([[0, 1, 2, 3, 4, 5], [6]])
})

test('a few such reports, or one publisher’s, stay apart', () => {
  expect(storiesOf(PROTESTS.slice(0, 3))).toHaveLength(3)
  expect(storiesOf(PROTESTS, { publisher: 'post' })).toHaveLength(PROTESTS.length)
})

test('two words that name one thing gather nothing', () => {
  const headlines = [
    'Cycle lanes approved by Marlow council after long consultation',
    'Library hours cut as Marlow council seeks savings',
    'Auditors question Marlow council over missing invoices',
    'Bin collections resume, Marlow council tells residents',
    'Youngest member elected to Marlow council takes seat',
    'Playground repairs promised by Marlow council before summer'
  ]
  expect(storiesOf(headlines)).toHaveLength(headlines.length)
})
