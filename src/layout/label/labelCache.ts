import { fitLabel, type Label } from './label'

/** A dozen views' worth. */
const MOST_LABELS = 500

/** `fitLabel`, giving the same object for the same arguments. */
export function createLabelCache(): typeof fitLabel {
  const labels = new Map<string, Label>()
  return (headline, radius, fontScale) => {
    const key = `${radius} ${fontScale} ${headline}`
    const label = labels.get(key) ?? fitLabel(headline, radius, fontScale)
    // A Map keeps its order, so the first key is the one used longest ago.
    labels.delete(key)
    labels.set(key, label)
    if (labels.size > MOST_LABELS) labels.delete(labels.keys().next().value!)
    return label
  }
}
