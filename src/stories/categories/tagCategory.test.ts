import { categoryOfTags } from './tagCategory'

const TOPICS = ['Valdoria', 'Port Wren', 'Ada Quill', 'Ferries', 'Weather', 'Schools', 'Courts']

test.each([
  ['SPORTS', 'Sports'],
  ['Économie', 'Business'],
  ['ΟΙΚΟΝΟΜΙΑ', 'Business'],
  ['SAĞLIK', 'Health'],
  ['Здоров’я', 'Health'],
  ['کھیل', 'Sports'],
  ['Íþróttir', 'Sports'],
  ['Majandus', 'Business'],
  ['অর্থনীতি', 'Business'],
  ['World news', 'World'],
  ['US sports', 'Sports'],
  ['Business desk', 'Business'],
  ['体育新闻', 'Sports'],
  ['ข่าวกีฬา', 'Sports'],
  ['أخبار الرياضة', 'Sports'],
  ['Television & radio', 'Entertainment'],
  ['ثقافة وفنون', 'Entertainment'],
  ['Economy, Business and Finance', 'Business'],
  ['News/Technology', 'Tech'],
  ['World > Economy', 'Business'],
  ['Sport: International', 'Sports'],
  ['Olympic Games (2030)', 'Sports'],
  ['Fotbal;Liga', 'Sports'],
  ['Liga; Fotbal; Tenis; Economie;', 'Sports']
])('%s is %s, though the feed’s language is unknown or wrongly declared', (tag, category) => {
  expect([categoryOfTags([tag], null), categoryOfTags([tag], 'en')]).toEqual([category, category])
})

test.each(['Health & Science', 'Health/Science', 'Health, Science', 'Politics and Economy', 'Ciencia y salud', 'علوم وتكنولوجيا'])(
  '%s names two categories and decides nothing',
  (tag) => {
    expect(categoryOfTags([tag], null)).toBeUndefined()
  }
)

test.each([
  [[], undefined],
  [['Transport', 'Cancel culture', 'constructor', ''], undefined],
  [['Valdoria', 'World news', 'Tennis'], 'Sports'],
  [['Politics', 'World news', 'Foreign policy', 'Economy'], 'World'],
  [['Film', 'Markets', 'Banking'], 'Business'],
  [['Film', 'Markets'], undefined],
  [['Culture & Life', 'Travel'], undefined],
  [['Culture & Life', 'Film'], 'Entertainment'],
  [['Health & Science', 'Robotics'], 'Tech'],
  [['Health & Science, Politics, Valdoria'], 'World']
])('tags %j are %s', (tags, category) => {
  expect(categoryOfTags(tags, 'en')).toBe(category)
})

test.each([
  [['Sport', ...TOPICS.slice(0, 4)], 'Sports'],
  [['Sport', ...TOPICS], undefined],
  [[['Sport', ...TOPICS].join(';')], undefined],
  [[...TOPICS, 'Economy, Business and Finance'], undefined],
  [[...TOPICS, 'Sport', 'Tennis'], 'Sports']
])('one tag decides among few but not among many: %j is %s', (tags, category) => {
  expect(categoryOfTags(tags, 'en')).toBe(category)
})
