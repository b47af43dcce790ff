import { fold } from '../text/folding'
import { LABEL_TABLE, type LabelKind, type LabelPlace } from './labelTable'

const JOINERS = /[_'’ʼ\ufe0f-]/g

let rowsByKey: Map<string, typeof LABEL_TABLE> | undefined

/** A label or a name without its case, accents, spaces and hyphens, which publishers write in every way. */
export const keyOf = (words: string): string => fold(words).replaceAll(' ', '').replace(JOINERS, '')

function listLabels(): Map<string, typeof LABEL_TABLE> {
  const known = new Map<string, typeof LABEL_TABLE>()
  for (const row of LABEL_TABLE) {
    for (const key of keyOf(row.labels).split(/[,\n]/)) known.set(key, [...(known.get(key) ?? []), row])
  }
  return known
}

/** What the words with this key say of an article when they stand in that place, if they are a label there. */
export function kindOfLabel(key: string, place: LabelPlace): LabelKind | undefined {
  rowsByKey ??= listLabels()
  return rowsByKey.get(key)?.find(({ places }) => places.includes(place))?.kind
}

/** The kinds of those of a link's sections, or an item's tags, that are labels. */
export const kindsOfSections = (sections: string[]): LabelKind[] =>
  sections.flatMap((section) => kindOfLabel(keyOf(section), 'section') ?? [])
