import type { Article, FeedsById } from '@/src/types'
import { compareText } from '../order'
import type { Language } from './indexTypes'
import { Lexicon } from './lexicon'

/** A lexicon for each language in use, made when its first article comes. */
export class Lexicons {
  private readonly byCode = new Map<string, Lexicon>()
  private publishersByCode = new Map<string, Set<string>>()

  /** Before an update, with the feeds that have articles. */
  setFeeds(feeds: FeedsById): void {
    this.publishersByCode = new Map([['en', new Set()]])
    feeds.forEach(({ language, publisher }) => {
      if (language && !this.publishersByCode.get(language)?.add(publisher)) this.publishersByCode.set(language, new Set([publisher]))
    })
  }

  of(code: string): Lexicon {
    let lexicon = this.byCode.get(code)
    if (!lexicon) this.byCode.set(code, (lexicon = new Lexicon(code)))
    return lexicon
  }

  /** For an article whose feed names no language: whichever fits best of English and those of the other feeds. */
  guessFor({ title, summary }: Article): Lexicon {
    const lexicons = [...this.publishersByCode.keys()].sort(englishFirst).map((code) => this.of(code))
    if (lexicons.length === 1) return lexicons[0]
    const fits = lexicons.map((lexicon) => lexicon.countStopwords(`${title} ${summary}`))
    return lexicons[fits.indexOf(Math.max(...fits))]
  }

  /** Those that have articles, the one with the most publishers first. */
  bestCoveredFirst(): Language[] {
    const publisherCount = ({ code }: Language): number => this.publishersByCode.get(code)?.size ?? 0
    return [...this.byCode.values()]
      .map(({ language }) => language)
      .filter(({ articleCount }) => articleCount > 0)
      .sort((a, b) => publisherCount(b) - publisherCount(a) || englishFirst(a.code, b.code))
  }
}

function englishFirst(a: string, b: string): number {
  return Number(b === 'en') - Number(a === 'en') || compareText(a, b)
}
