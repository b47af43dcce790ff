import { countries, type TCountryCode } from 'countries-list'
import english from 'i18n-iso-countries/langs/en.json'
import french from 'i18n-iso-countries/langs/fr.json'

import { COUNTRY_ALIASES } from './countryAliases'

/** Where a library's name is the formal one, or is spelt as no newspaper would. */
const EVERYDAY_NAMES: Record<'en' | 'fr', Record<string, string>> = {
  en: {
    AX: 'Åland',
    BL: 'Saint Barthélemy',
    BQ: 'Caribbean Netherlands',
    CD: 'DR Congo',
    CG: 'Congo-Brazzaville',
    CW: 'Curaçao',
    RE: 'Réunion',
    ST: 'São Tomé and Príncipe'
  },
  fr: {
    AE: 'Émirats arabes unis',
    BN: 'Brunei',
    BQ: 'Pays-Bas caribéens',
    CD: 'RD Congo',
    CF: 'Centrafrique',
    CG: 'Congo-Brazzaville',
    CI: 'Côte d’Ivoire',
    CZ: 'Tchéquie',
    DO: 'République dominicaine',
    IO: 'Territoire britannique de l’océan Indien',
    MF: 'Saint-Martin',
    RE: 'La Réunion',
    SA: 'Arabie saoudite',
    SV: 'Salvador',
    SZ: 'Eswatini',
    TZ: 'Tanzanie',
    US: 'États-Unis',
    VA: 'Vatican'
  }
}

const namesIn = (list: Record<string, string | string[]>, country: string): string[] => [list[country] ?? []].flat()

/** From bundled lists, since Hermes has no Intl.DisplayNames. */
export function countryName(country: string, language: 'en' | 'fr'): string {
  const listed = language === 'fr' ? namesIn(french.countries, country)[0] : countries[country as TCountryCode]?.name
  return EVERYDAY_NAMES[language][country] ?? listed ?? country
}

/** Formal, former, native and short names and well-known parts, which a search should find but no screen shows. */
export function otherCountryNames(country: string): string[] {
  const { name, native, alias = [] } = countries[country as TCountryCode]
  const added = COUNTRY_ALIASES[country]?.split(',') ?? []
  return [name, native, ...alias, ...namesIn(english.countries, country), ...namesIn(french.countries, country), ...added]
}
