import type { Article, FeedsById } from '@/src/types'
import type { Work } from '@/src/work'
import { byTimeThenLink } from '../order'
import { parseTitle } from '../title/title'
import { gatherGroups } from './gathering'
import { groupIn, Groups, survivorOf } from './groups'
import type { Group, IndexedArticle } from './indexTypes'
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

  /** `feeds` are those that have articles. */
  *add(articles: Article[], feeds: FeedsById): Work<void> {
    this.lexicons.setFeeds(feeds)
    const grown = new Set<Group>()
    const inOrder = [...articles].sort(byTimeThenLink)
    for (let index = 0; index < inOrder.length; index++) {
      if (index % ARTICLES_PER_STEP === 0) yield
      grown.add(this.placeByTitle(inOrder[index], feeds))
    }
    yield* this.groups.recount()

    const context = { groups: this.groups, languages: this.lexicons.bestCoveredFirst() }
    const changed = yield* mergeGroups(grown, context)
    const gathered = yield* mergeGroups(yield* gatherGroups(changed, context), context)
    yield* linkGroups(new Set([...changed, ...gathered].map(survivorOf)), context)
  }

  /** The articles of each story, as they were when they were added. */
  clusters(): Article[][] {
    const byCluster = new Map<Group[], Article[]>()
    this.latestById.forEach(({ article, group }) => byCluster.get(group.cluster)?.push(article) ?? byCluster.set(group.cluster, [article]))
    return [...byCluster.values()]
  }

  private placeByTitle(article: Article, feeds: FeedsById): Group {
    const feed = feeds.get(article.sourceId)
    const lexicon = feed?.language ? this.lexicons.of(feed.language) : this.lexicons.guessFor(article)
    const { language } = lexicon
    const { words, vector } = lexicon.add(article, feed ? parseTitle(article.title, feed).subject : article.title)
    const match = this.titles.groupFor(words, article.publishedAt)
    const group =
      match?.language === language ? match : ((match && groupIn(language, match.cluster)) ?? this.groups.open(language, match?.cluster))
    const indexed = { article, publisher: feed?.publisher ?? article.sourceId, words, vector, group }
    this.groups.add(indexed)
    this.titles.add(indexed)
    this.latestById.set(article.id, indexed)
    return group
  }
}
