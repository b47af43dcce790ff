// Where an abbreviation is shared, it goes to the zone that most news feeds mean by it: IST is India, BST Britain, CST and AST America.
const NAMES_BY_HOURS: [number, string][] = [
  [-10, 'hst'],
  [-9, 'akst'],
  [-8, 'pst akdt'],
  [-7, 'mst pdt'],
  [-6, 'cst mdt'],
  [-5, 'est cdt cot pet ect'],
  [-4, 'ast edt clt vet bot'],
  [-3.5, 'nst'],
  [-3, 'adt art brt clst uyt pyt'],
  [-2.5, 'ndt'],
  [-2, 'brst'],
  [1, 'bst cet met mez west wat'],
  [2, 'cest mest mesz eet sast cat'],
  [3, 'eest msk eat idt trt'],
  [3.5, 'irst'],
  [4, 'gst msd azt'],
  [4.5, 'aft'],
  [5, 'pkt uzt'],
  [5.5, 'ist slst'],
  [5.75, 'npt'],
  [6, 'bdt'],
  [6.5, 'mmt'],
  [7, 'ict wib'],
  [8, 'hkt sgt myt pht phst awst wita'],
  [9, 'jst kst wit'],
  [9.5, 'acst'],
  [10, 'aest pgt chst'],
  [10.5, 'acdt'],
  [11, 'aedt'],
  [12, 'nzst fjt'],
  [13, 'nzdt']
]
const MINUTES_BY_NAME = new Map(NAMES_BY_HOURS.flatMap(([hours, names]) => names.split(' ').map((name) => [name, hours * 60] as const)))

/** Minutes east of UTC for a lower-case abbreviation. An unknown one is UTC, as RFC 2822 advises. */
export const minutesEastOf = (name: string): number => MINUTES_BY_NAME.get(name) ?? 0
