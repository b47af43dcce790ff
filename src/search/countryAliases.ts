import { countries, type TCountryCode } from 'countries-list'
import english from 'i18n-iso-countries/langs/en.json'
import french from 'i18n-iso-countries/langs/fr.json'

/** English, French and native names that people type and that neither countries-list nor i18n-iso-countries has. */
export const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'EAU, Dubai, Abu Dhabi, Abou Dabi',
  AR: 'Argentine Republic, République argentine',
  BE: 'Belgien, Flanders, Flandre, Wallonia, Wallonie',
  BF: 'Haute-Volta',
  BY: 'Bélarus',
  CA: 'Quebec',
  CD: 'RDC',
  CF: 'CAR, RCA',
  CH: 'Svizzera, Helvetia, Swiss Confederation, Confédération suisse, Confédération helvétique',
  CN: 'PRC, RPC, Mainland China, Zhongguo',
  DE: 'Bundesrepublik Deutschland, RFA',
  EG: 'Misr',
  ES: 'Catalonia, Catalogne, Canary Islands, Canaries, Balearic Islands, Baléares',
  FK: 'Falklands, Malvinas',
  FO: 'Faroes, Faeroe Islands',
  FR: 'French Republic, République française, Corsica, Corse',
  GB: `England, Scotland, Wales, Northern Ireland, Cymru, United Kingdom of Great Britain and Northern Ireland,
    Angleterre, Écosse, Pays de Galles, Irlande du Nord, Grande-Bretagne`,
  GR: 'Hellas, Hellenic Republic, République hellénique, Crete',
  ID: 'Bali',
  IN: 'Bharat',
  IR: 'Perse',
  IT: 'Italian Republic, République italienne, Sicily, Sicile, Sardinia, Sardaigne',
  JP: 'Nippon, Nihon',
  KG: 'Kirghizie',
  KN: 'Saint-Kitts-et-Nevis',
  KP: 'Democratic People’s Republic of Korea, République populaire démocratique de Corée',
  KR: 'République de Corée, 한국',
  KY: 'Caymans',
  LK: 'Ceylan',
  MM: 'Birmanie',
  MX: 'United Mexican States, États-Unis mexicains',
  NL: 'Hollande',
  NZ: 'Aotearoa',
  PF: 'Tahiti',
  PG: 'PNG',
  PS: 'Palestinian Territories, Territoires palestiniens, West Bank, Cisjordanie, Gaza',
  PT: 'Portuguese Republic, République portugaise, Azores, Açores, Madeira, Madère',
  SA: 'KSA',
  SK: 'Slovak Republic, République slovaque',
  SR: 'Surinam',
  TL: 'Timor oriental',
  TW: 'Republic of China, République de Chine, Formose, 台灣, 台湾',
  TZ: 'Zanzibar',
  US: 'Amérique, The States, Alaska, Hawaii, Hawaï',
  ZA: 'RSA',
  ZW: 'Rhodésie'
}

/** Formal, former, native and short names and well-known parts, which a search should find but no screen shows. */
export function otherCountryNames(country: string): string[] {
  const { name, native, alias = [] } = countries[country as TCountryCode]
  const lists: Record<string, string | string[]>[] = [english.countries, french.countries]
  return [name, native, ...alias, ...lists.flatMap((list) => list[country] ?? []), ...(COUNTRY_ALIASES[country]?.split(',') ?? [])]
}
