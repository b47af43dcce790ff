/** Where a feed is from, as far as is known. */
export interface Locale {
  language: string | null
  country: string | null
}

/** What most news feeds mean by each abbreviation. */
const NAMES_BY_HOURS: [number, string][] = [
  [-10, 'HST'],
  [-9, 'AKST'],
  [-8, 'PST AKDT'],
  [-7, 'MST PDT'],
  [-6, 'CST MDT'],
  [-5, 'EST CDT COT PET ECT'],
  [-4, 'AST EDT CLT VET BOT'],
  [-3.5, 'NST'],
  [-3, 'ADT ART BRT CLST UYT PYT'],
  [-2.5, 'NDT'],
  [-2, 'BRST'],
  [1, 'BST CET MET MEZ WEST WAT'],
  [2, 'CEST MEST MESZ EET SAST CAT'],
  [3, 'EEST MSK EAT IDT TRT'],
  [3.5, 'IRST'],
  [4, 'GST MSD AZT GET MUT'],
  [4.5, 'AFT'],
  [5, 'PKT UZT ALMT MVT'],
  [5.5, 'IST SLST'],
  [5.75, 'NPT'],
  [6, 'BDT'],
  [6.5, 'MMT'],
  [7, 'ICT WIB'],
  [8, 'HKT SGT MYT PHT PHST AWST WITA'],
  [9, 'JST KST WIT'],
  [9.5, 'ACST'],
  [10, 'AEST PGT CHST'],
  [10.5, 'ACDT'],
  [11, 'AEDT'],
  [12, 'NZST FJT'],
  [13, 'NZDT']
]
const MINUTES_BY_NAME = new Map(NAMES_BY_HOURS.flatMap(([hours, names]) => names.split(' ').map((name) => [name, hours * 60] as const)))

/** What a shared abbreviation means instead in some countries, and in languages that are written only in those. */
const LOCAL_HOURS: Record<string, Record<string, number | undefined> | undefined> = {
  IST: { IL: 2, PS: 2, he: 2, IE: 1, ga: 1, IR: 3.5, fa: 3.5 },
  CST: { CN: 8, TW: 8, HK: 8, MO: 8, zh: 8, CU: -5, AU: 9.5 },
  CDT: { CU: -4, AU: 10.5 },
  AST: { SA: 3, IQ: 3, KW: 3, QA: 3, BH: 3, YE: 3, JO: 3, ar: 3 },
  BST: { BD: 6, bn: 6 },
  PST: { PH: 8, tl: 8, PK: 5, ur: 5 },
  GST: { GU: 10 },
  EST: { AU: 10, EG: 2 },
  EDT: { AU: 11 },
  WST: { AU: 8, WS: 13 },
  MST: { MY: 8, ms: 8, MM: 6.5, my: 6.5 },
  NST: { NP: 5.75, ne: 5.75 },
  SST: { SG: 8, LK: 5.5 },
  TST: { TW: 8, TH: 7, TR: 3 },
  AMT: { AM: 4, hy: 4, BR: -4 }
}

/** Minutes east of UTC for an upper-case abbreviation. An unknown one is UTC, as RFC 2822 advises. */
export function minutesEastOf(name: string, { country, language }: Locale): number {
  const local = LOCAL_HOURS[name]
  const hours = local && (local[language ?? ''] ?? local[country ?? ''])
  return hours === undefined ? (MINUTES_BY_NAME.get(name) ?? 0) : hours * 60
}

export interface Day {
  year: number
  month: number
  day: number
}

/** Turns America's ET, CT, MT and PT into that day's zone. Summer runs from March's second Sunday to November's first. */
export function withSeason(name: string, { year, month, day }: Day): string {
  if (!/^[ECMP]T$/.test(name)) return name
  const lastSunday = day - new Date(Date.UTC(year, month - 1, day)).getUTCDay()
  const isSummer = month === 3 ? lastSunday >= 8 : month === 11 ? lastSunday < 1 : month > 3 && month < 11
  return `${name[0]}${isSummer ? 'D' : 'S'}T`
}
