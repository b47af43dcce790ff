// Where an abbreviation is shared, it goes to the zone that most news feeds mean by it: IST is India, BST Britain, CST and AST America.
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
  [4, 'GST MSD AZT'],
  [4.5, 'AFT'],
  [5, 'PKT UZT'],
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

/** Minutes east of UTC for an upper-case abbreviation. An unknown one is UTC, as RFC 2822 advises. */
export const minutesEastOf = (name: string): number => MINUTES_BY_NAME.get(name) ?? 0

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
