import { countries, type TCountryCode } from 'countries-list'
import french from 'i18n-iso-countries/langs/fr.json'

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

const FRENCH_NAMES: Record<string, string | string[]> = french.countries

/** From bundled lists, since Hermes has no Intl.DisplayNames. */
export function countryName(country: string, language: 'en' | 'fr'): string {
  const listed = language === 'fr' ? [FRENCH_NAMES[country]].flat()[0] : countries[country as TCountryCode]?.name
  return EVERYDAY_NAMES[language][country] ?? listed ?? country
}
