import type { Article, FeedsById } from '@/src/types'
import { Lexicon } from './lexicon'

/** A lexicon for each language in use, made when its first article comes. */
export class Lexicons {
  private readonly byLanguage = new Map<string, Lexicon>()

  /** A feed that names no language can only share stories with the other feeds, so it is read in whichever of theirs fits best. */
  forArticle({ title, summary }: Article, language: string | null, feeds: FeedsById): Lexicon {
    if (language) return this.of(language)
    const languages = [...new Set(['en', ...[...feeds.values()].flatMap((feed) => feed.language ?? []).sort()])]
    const fits = languages.map((candidate) => this.of(candidate).countStopwords(`${title} ${summary}`))
    return this.of(languages[fits.indexOf(Math.max(...fits))])
  }

  tidy(): void {
    this.byLanguage.forEach((lexicon) => lexicon.tidy())
  }

  private of(language: string): Lexicon {
    let lexicon = this.byLanguage.get(language)
    if (!lexicon) this.byLanguage.set(language, (lexicon = new Lexicon(language)))
    return lexicon
  }
}
