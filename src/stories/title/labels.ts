import { plainName } from '../text/plainName'
import { LABEL_TABLE, type LabelKind, type LabelPlace } from './labelTable'

const SPACES = / /g

let rowsByLabel: Map<string, typeof LABEL_TABLE> | undefined

const keyOf = (name: string): string => name.replace(SPACES, '')

function listLabels(): Map<string, typeof LABEL_TABLE> {
  const known = new Map<string, typeof LABEL_TABLE>()
  for (const row of LABEL_TABLE) {
    for (const key of keyOf(plainName(row.labels.replace(/\n/g, ','))).split(',')) known.set(key, [...(known.get(key) ?? []), row])
  }
  return known
}

/** What a plain name says of an article when it stands in that place, if it is a label there. */
export function kindOfLabel(name: string, place: LabelPlace): LabelKind | undefined {
  rowsByLabel ??= listLabels()
  return rowsByLabel.get(keyOf(name))?.find(({ places }) => places.includes(place))?.kind
}

/** The kinds of the sections, given as plain names, that are labels. */
export const kindsOfSections = (sections: string[]): LabelKind[] => sections.flatMap((section) => kindOfLabel(section, 'section') ?? [])
