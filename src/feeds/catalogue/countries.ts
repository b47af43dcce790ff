import { countries, type TContinentCode, type TCountryCode } from 'countries-list'
import type { Region } from '@/src/types'

interface DeviceLocale {
  languageTag: string
  languageCode: string | null
  regionCode: string | null
}

/** ISO 3166-1 and Kosovo. Ascension and Tristan da Cunha are listed apart by the library but belong to Saint Helena. */
export const COUNTRIES: string[] = Object.keys(countries).filter((code) => code !== 'AC' && code !== 'TA')

const REGION_OF_CONTINENT: Record<TContinentCode, Region> = {
  AF: 'africa',
  AN: 'oceania',
  AS: 'asia',
  EU: 'europe',
  NA: 'latin-america',
  OC: 'oceania',
  SA: 'latin-america'
}

/** Where news desks draw the line differently from the continents. */
const REGION_EXCEPTIONS: [Region, string[]][] = [
  ['africa', ['BV', 'TF']],
  ['asia', ['TL']],
  ['europe', ['AM', 'AZ', 'GE', 'RU']],
  ['latin-america', ['GS']],
  ['middle-east', ['AE', 'BH', 'EG', 'IL', 'IQ', 'IR', 'JO', 'KW', 'LB', 'OM', 'PS', 'QA', 'SA', 'SY', 'TR', 'YE']],
  ['north-america', ['BM', 'CA', 'GL', 'PM', 'US']],
  ['oceania', ['CC', 'CX']]
]

/** The library puts Irish and Afrikaans first. */
const ENGLISH_FIRST = ['IE', 'ZA']

/** For a locale that names no country, where the library's lists give no answer or a misleading one. */
const LIKELY_COUNTRY = new Map(
  Object.entries({
    BR: ['pt'],
    CN: ['zh'],
    EG: ['ar'],
    ES: ['ca', 'eu', 'gl'],
    GB: ['cy', 'gd', 'en-150'],
    GR: ['el'],
    ID: ['in'],
    IL: ['iw'],
    IN: ['gu', 'kn', 'ml', 'mr', 'pa', 'ta', 'te'],
    KR: ['ko'],
    MX: ['es-419'],
    MY: ['ms'],
    NO: ['nb', 'nn'],
    PH: ['fil'],
    PK: ['ur'],
    RS: ['sr'],
    SE: ['sv'],
    TW: ['zh-hant'],
    ZA: ['af']
  }).flatMap(([country, tags]) => tags.map((tag) => [tag, country] as const))
)

const LAST_RESORT = 'US'

const languagesOf = (country: string): string[] => countries[country as TCountryCode].languages

export function regionOf(country: string): Region {
  const exception = REGION_EXCEPTIONS.find(([, members]) => members.includes(country))
  return exception ? exception[0] : REGION_OF_CONTINENT[countries[country as TCountryCode].continent]
}

export function mainLanguageOf(country: string): string {
  return ENGLISH_FIRST.includes(country) ? 'en' : (languagesOf(country)[0] ?? 'en')
}

/** Language, script and region, without extensions, whose keys (`-u-ca-`) look like countries. */
function subtagsOf({ languageTag }: DeviceLocale): string[] {
  return languageTag
    .toLowerCase()
    .replace(/[-_]\w[-_].*|[.@].*/, '')
    .split(/[-_]/)
}

function namedCountry(locale: DeviceLocale): string | undefined {
  return [locale.regionCode ?? '', ...subtagsOf(locale).slice(1)]
    .map((code) => code.toUpperCase().replace(/^UK$/, 'GB'))
    .find((code) => COUNTRIES.includes(code))
}

function likelyCountry([language, variant]: string[]): string | undefined {
  const known = LIKELY_COUNTRY.get(`${language}-${variant}`) ?? LIKELY_COUNTRY.get(language)
  // Phones everywhere are set to English, so it says nothing of where the reader lives.
  if (known || language === 'en') return known
  const speakers = COUNTRIES.filter((country) => languagesOf(country).includes(language))
  return (
    speakers.find((country) => country === language.toUpperCase()) ??
    speakers.find((country) => mainLanguageOf(country) === language) ??
    speakers[0]
  )
}

/** Languages are tried in the reader's order, so `ja, en-US` is Japan, and `es-419, es-AR` is Argentina. */
export function homeCountryOf(locales: DeviceLocale[]): string {
  for (const locale of locales) {
    const subtags = subtagsOf(locale)
    const sameLanguage = locales.filter((other) => subtagsOf(other)[0] === subtags[0])
    const country = sameLanguage.map(namedCountry).find(Boolean) ?? likelyCountry(subtags)
    if (country) return country
  }
  return LAST_RESORT
}
