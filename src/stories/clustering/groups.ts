import type { Time } from '@/src/types'
import type { Work } from '@/src/work'
import { JOIN_WINDOW } from '../windows'
import type { Group, IndexedArticle, Language } from './indexTypes'
import { indexTerms, NO_TERMS } from './termIndex'

const ARTICLES_PER_STEP = 50

export const groupIn = (language: Language, cluster: Group[]): Group | undefined => cluster.find((group) => group.language === language)

export const survivorOf = (group: Group): Group => (group.mergedInto ? survivorOf(group.mergedInto) : group)

/** Whether anything from that span of time is near enough to the group's articles to join them. */
export const isInJoinWindow = ({ earliestAt, latestAt }: Group, from: Time, to: Time): boolean =>
  from - latestAt <= JOIN_WINDOW && earliestAt - to <= JOIN_WINDOW

function include(group: Group, indexed: IndexedArticle): void {
  const { publishedAt } = indexed.article
  const count = group.articles.push(indexed)
  indexed.group = group
  group.earliestAt = Math.min(group.earliestAt, publishedAt)
  group.latestAt = Math.max(group.latestAt, publishedAt)
  group.meanAt += (publishedAt - group.meanAt) / count
  group.solePublisher = count === 1 || group.solePublisher === indexed.publisher ? indexed.publisher : null
}

/** Holds the groups, and joins them. A change reaches the terms at the next `recount`. */
export class Groups {
  private madeCount = 0
  private readonly uncounted = new Set<Group>()

  /** A new group in that cluster, or else in one of its own. */
  open(language: Language, cluster: Group[] = []): Group {
    const group: Group = {
      number: this.madeCount++,
      language,
      articles: [],
      cluster,
      earliestAt: Infinity,
      latestAt: -Infinity,
      meanAt: 0,
      solePublisher: null,
      vector: NO_TERMS,
      keyTerms: NO_TERMS.terms,
      listedAs: 'loneGroups',
      mergedInto: null
    }
    language.groupCount++
    cluster.push(group)
    return group
  }

  add(indexed: IndexedArticle): void {
    include(indexed.group, indexed)
    this.uncounted.add(indexed.group)
  }

  /** Puts the two in one cluster, with all that either is linked to. */
  link({ cluster }: Group, other: Group): void {
    if (other.cluster === cluster) return
    for (const group of other.cluster) {
      cluster.push(group)
      group.cluster = cluster
    }
  }

  /** Makes one group of two in the same language. */
  merge(kept: Group, lost: Group): void {
    this.link(kept, lost)
    kept.cluster.splice(kept.cluster.indexOf(lost), 1)
    for (const indexed of lost.articles) include(kept, indexed)
    lost.articles = []
    lost.mergedInto = kept
    lost.language.groupCount--
    this.uncounted.add(kept).add(lost)
  }

  *recount(): Work<void> {
    let articles = 0
    for (const group of this.uncounted) {
      indexTerms(group)
      articles += group.articles.length + 1
      if (articles < ARTICLES_PER_STEP) continue
      articles = 0
      yield
    }
    this.uncounted.clear()
  }
}
