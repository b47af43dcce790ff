import { categoryOfLink } from './linkCategory'

test.each([
  ['/sport/football/a6', 'Sports'],
  ['/Sport/123', 'Sports'],
  ['/en/2030/05/06/business/ferry-fares-rise.html', 'Business'],
  ['/news/health/clinic-opens/', 'Health'],
  ['/wirtschaft/?id=7', 'Business'],
  ['/tech-news/123', 'Tech'],
  ['/tv-and-radio/quiz-returns', 'Entertainment'],
  ['/nauka/123', 'Science'],
  ['/the-thao/123', 'Sports'],
  ['/%D8%B1%D9%8A%D8%A7%D8%B6%D8%A9/123', 'Sports'],
  ['/%c3%a9conomie/123', 'Business'],
  ['/politics/123', 'World'],
  ['/world/olympics/123', 'Sports'],
  ['/business/world/123', 'Business'],
  ['/sport/business/123', 'Sports'],
  ['/business/technology/123', 'Tech'],
  ['/wissen/gesundheit/123', 'Health'],
  ['/health-and-science/space/probe-lands', 'Science']
])('%s is filed under %s', (path, category) => {
  expect(categoryOfLink(`https://news.example${path}`, 'en')).toBe(category)
})

test.each([
  '/',
  '/news/sport-minister-resigns',
  '/news/sport-minister-resigns/123',
  '/news/football-in-crisis/123',
  '/news/music-and-the-long-winter/a-123',
  '/2030/05/06/football',
  '/2030/05/06/football/',
  '/2030/05/06/football/#comments',
  '/story?from=/sport/top',
  '/story#/sport/top?a',
  '/transport/123',
  '/health-and-science/robot-dances',
  '/salute/123',
  '/%F1%EF%EE%F0%F2/123',
  '//constructor/123'
])('%s names no section', (path) => {
  expect(categoryOfLink(`https://news.example${path}`, 'en')).toBeUndefined()
})

test.each([
  ['https://sport.news.example/123', 'Sports'],
  ['http://www.sport.example/123', 'Sports'],
  ['https://ekonomika.news.example/svet/123', 'Business'],
  ['https://politika.example/123', undefined],
  ['https://news.sport.example/123', undefined],
  ['https://sportwren.example/123', undefined]
])('the host of %s gives %s', (link, category) => {
  expect(categoryOfLink(link, null)).toBe(category)
})
