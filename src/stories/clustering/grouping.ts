import type { Article, Feed, FeedsById, News } from '@/src/types'
import type { Work } from '@/src/work'
import { addTo } from '../lists'
import { byTimeThenLink } from '../order'
import { gatherGroups } from './gathering'
import { groupIn, Groups, survivorOf } from './groups'
import type { Group, IndexedArticle, Language } from './indexTypes'
import { Lexicons } from './lexicons'
import { linkGroups } from './linking'
import { mergeGroups } from './merging'
import { TitleIndex } from './titleIndex'

const ARTICLES_PER_STEP = 10

/** Decides which articles are one story. It only takes articles in: to forget any, make a new one. */
export class Grouping {
  private readonly groups = new Groups()
  /** An article that was added again, under another title, counts only where it stands now. */
  private readonly latestById = new Map<string, IndexedArticle>()
  private readonly titles = new TitleIndex()
  private readonly lexicons = new Lexicons();

  /** `feeds` are those that have articles. An article that goes by its title alone is left out of all steps but the first. */
  *add(articles: Article[], feeds: FeedsById, goesByTitleAlone: (article: Article) => boolean): Work<void> {
    this.lexicons.setFeeds(feeds)
    const grown = new Set<Group>()
    const inOrder = [...articles].sort(byTimeThenLink)
    for (let index = 0; index < inOrder.length; index++) {
      if (index % ARTICLES_PER_STEP === 0) yield
      const article = inOrder[index]
      grown.add(this.place(article, feeds.get(article.sourceId), goesByTitleAlone(article)))
    }
    yield* this.groups.recount()

    const context = { groups: this.groups, languages: this.lexicons.bestCoveredFirst() }
    const changed = yield* mergeGroups(grown, context)
    const gathered = yield* mergeGroups(yield* gatherGroups(changed, context), context)
    yield* linkGroups(new Set([...changed, ...gathered].map(survivorOf)), context)
  }

  /** Of the articles that are held, those that were added, by cluster. */
  clustersOf(held: News['articles']): Article[][] {
    const byCluster = new Map<Group[], Article[]>()
    this.latestById.forEach(({ group }, id) => {
      const article = held.get(id)
      if (article) addTo(byCluster, group.cluster, article)
    })
    return [...byCluster.values()]
  }

  private place(article: Article, feed: Feed | undefined, byTitleAlone: boolean): Group {
    const lexicon = feed?.language ? this.lexicons.of(feed.language) : this.lexicons.guessFor(article)
    const { words, vector } = byTitleAlone ? lexicon.addTitle(article) : lexicon.add(article, feed)
    const group = this.groupBeside(this.titles.groupFor(words, article.publishedAt), lexicon.language)
    const indexed = { article, publisher: feed?.publisher ?? article.sourceId, words, vector, group }
    this.groups.add(indexed)
    this.titles.add(indexed)
    this.latestById.set(article.id, indexed)
    return group
  }

  /** A title can match one in another language. The article then joins that cluster, in a group of its own language. */
  private groupBeside(match: Group | undefined, language: Language): Group {
    if (!match) return this.groups.open(language)
    if (match.language === language) return match
    return groupIn(language, match.cluster) ?? this.groups.open(language, match.cluster)
  }
}
