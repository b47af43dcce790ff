import { usualSite } from './site'

test.each([
  ['gazette.example', ['www.gazette.example/sport/1', 'm.gazette.example/world/2', 'wire.example/sport/3']],
  ['gazette.example', ['gazette.example/2026/01/a', 'gazette.example/2026/01/b']],
  ['gazette.example', ['gazette.example/only-article/']],
  ['blogs.example/@ada', ['blogs.example/@Ada/a', 'blogs.example/@ada/b', 'wire.example/world/3']],
  [null, ['gazette.example/a', 'wire.example/b']],
  [null, []]
])('%s is the usual site of %j', (site, links) => {
  expect(usualSite(links.map((link) => `https://${link}`))).toBe(site)
})
