import type { Attributes } from './attributes'

const PUBLISHED = ['pubDate', 'published', 'atom:published', 'issued', 'dcterms:issued', 'dc:date', 'date', 'dcterms:created']
const UPDATED = ['updated', 'atom:updated', 'modified', 'dcterms:modified']

/** The elements that are read, as usually spelt and under their usual prefixes. Each list but the categories' is in order of preference. */
const NAMES = {
  channel: ['channel'],
  item: ['item', 'entry', 'atom:entry'],
  language: ['language', 'dc:language'],
  title: ['title', 'atom:title', 'dc:title'],
  link: ['feedburner:origLink', 'link', 'atom:link'],
  id: ['guid', 'id', 'atom:id'],
  summary: ['description', 'summary', 'atom:summary', 'dc:description', 'content:encoded', 'content', 'atom:content'],
  media: ['media:group', 'media:content'],
  mediaDescription: ['media:description'],
  mediaCredit: ['media:credit'],
  source: ['source', 'atom:source', 'dc:source'],
  date: [...PUBLISHED, ...UPDATED],
  category: ['category', 'atom:category', 'dc:subject']
}

/** A feed may give these namespaces any other prefix. */
const USUAL_PREFIXES: [RegExp, string][] = [
  [/purl\.org\/rss\/1\.0\/?$/, ''],
  [/w3\.org\/2005\/atom|purl\.org\/atom/i, 'atom:'],
  [/purl\.org\/dc\/elements/, 'dc:'],
  [/purl\.org\/dc\/terms/, 'dcterms:'],
  [/modules\/content/, 'content:'],
  [/search\.yahoo\.com\/mrss/, 'media:'],
  [/feedburner|pheedo/, 'feedburner:']
]

export type Field = keyof typeof NAMES

export interface Meaning {
  /** In lower case. */
  name: string
  field: Field
  /** 0 for the field's preferred element. */
  rank: number
}

/** By lower-case name, and by usual spelling. */
export type Vocabulary = ReadonlyMap<string, Meaning>

const KNOWN = Object.entries(NAMES).flatMap(([field, spellings]) =>
  spellings.map((spelling, index) => ({
    spelling,
    prefix: spelling.slice(0, spelling.indexOf(':') + 1),
    meaning: { name: spelling.toLowerCase(), field: field as Field, rank: field === 'category' ? 0 : index }
  }))
)

export const USUAL_VOCABULARY: Vocabulary = new Map(
  KNOWN.flatMap(({ spelling, meaning }) => [spelling, meaning.name].map((name) => [name, meaning] as const))
)

/** Adds the prefixes that an element's xmlns attributes declare. */
export function withPrefixes(vocabulary: Vocabulary, attributes: Attributes): Vocabulary {
  const added: [string, Meaning][] = []
  attributes.forEach((value, attribute) => {
    const usual = attribute.startsWith('xmlns:') ? USUAL_PREFIXES.find(([namespace]) => namespace.test(value))?.[1] : undefined
    const declared = `${attribute.slice('xmlns:'.length)}:`
    if (usual === undefined || usual === declared) return
    for (const { meaning } of KNOWN.filter(({ prefix }) => prefix === usual)) {
      const name = declared + meaning.name.slice(usual.length)
      added.push([name, { ...meaning, name }])
    }
  })
  return added.length ? new Map([...vocabulary, ...added]) : vocabulary
}
