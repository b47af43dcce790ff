import { getCountryData } from 'countries-list'
import * as v from 'valibot'
import { CATEGORIES, REGIONS } from '@/src/types'
import { isSameFeed } from '../links/address'
import { CATALOGUE } from './catalogue'
import { COUNTRIES, regionOf } from './countries'

const slug = v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/))
const entrySchema = v.strictObject({
  id: slug,
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(30)),
  url: v.pipe(v.string(), v.url(), v.startsWith('https://')),
  publisher: slug,
  publisherCountry: v.picklist(COUNTRIES),
  region: v.picklist([...REGIONS, 'global']),
  country: v.nullable(v.picklist(COUNTRIES)),
  language: v.pipe(v.string(), v.regex(/^[a-z]{2}$/)),
  defaultCategory: v.nullable(v.picklist(CATEGORIES.filter((category) => category !== 'World'))),
  priority: v.picklist([1, 2, 3])
})

const idsWhere = (test) => CATALOGUE.filter(test).map(({ id }) => id)
const publishersWhere = (test) => new Set(CATALOGUE.filter(test).map(({ publisher }) => publisher))
const entryOf = (id) => CATALOGUE.find((entry) => entry.id === id)

test('every entry is well formed', () => {
  expect(idsWhere((entry) => !v.is(entrySchema, entry))).toEqual([])
})

test('no id, name or address is used twice', () => {
  const clash = (a, b) => a.id === b.id || a.name === b.name || isSameFeed(a.url, b.url)
  expect(idsWhere((entry, index) => CATALOGUE.slice(0, index).some((earlier) => clash(earlier, entry)))).toEqual([])
})

test("a national feed is in its country's region", () => {
  expect(idsWhere(({ country, region }) => country !== null && region !== regionOf(country))).toEqual([])
})

test('a publisher sits in one country', () => {
  const seats = new Map(CATALOGUE.map(({ publisher, publisherCountry }) => [publisher, publisherCountry]))
  expect(idsWhere(({ publisher, publisherCountry }) => seats.get(publisher) !== publisherCountry)).toEqual([])
})

test('at least 60 countries, over all regions, have five publishers in one language', () => {
  const national = CATALOGUE.filter(({ country, defaultCategory }) => country !== null && defaultCategory === null)
  const pressOf = ({ country, language }) => national.filter((entry) => entry.country === country && entry.language === language)
  const wellCovered = national.filter((entry) => new Set(pressOf(entry).map(({ publisher }) => publisher)).size >= 5)
  expect(new Set(wellCovered.map(({ country }) => country)).size).toBeGreaterThanOrEqual(60)
  expect(new Set(wellCovered.map(({ region }) => region))).toEqual(new Set(REGIONS))
})

test('every inhabited continent has a world desk', () => {
  const desks = CATALOGUE.filter(({ region, defaultCategory, priority }) => region === 'global' && !defaultCategory && priority < 3)
  const continents = new Set(desks.map(({ publisherCountry }) => getCountryData(publisherCountry).continent))
  expect([...continents].sort()).toEqual(['AF', 'AS', 'EU', 'NA', 'OC', 'SA'])
})

test.each(CATEGORIES.slice(1))('%s has three publishers', (category) => {
  expect(publishersWhere(({ defaultCategory }) => defaultCategory === category).size).toBeGreaterThanOrEqual(3)
})

test('publisher ids follow the organisation, not the name', () => {
  expect([...publishersWhere(({ url }) => url.includes('bbci.co.uk'))]).toEqual(['bbc'])
  expect(entryOf('focus-taiwan').publisher).toBe(entryOf('cna-taiwan').publisher)
  expect(entryOf('cna-taiwan').publisher).not.toBe(entryOf('cna').publisher)
  expect(entryOf('abc-news-australia').publisher).not.toBe(entryOf('abc-news-us').publisher)
})

test.each(['tass', 'cgtn', 'irna', 'anadolu-agency', 'trt-haber'])('the state-run %s has the lowest priority', (id) => {
  expect(entryOf(id).priority).toBe(3)
})

test('there are no aggregators', () => {
  expect(idsWhere(({ url }) => /\b(google|yahoo|bing|msn|reddit|allafrica|flipboard)\./.test(new URL(url).host))).toEqual([])
})
