import { getLocales } from 'expo-localization'
import { I18n, type TranslateOptions } from 'i18n-js'

import type { Home, MarkedStory, Scope, Story } from '@/src/types'

import { countryName } from './countryNames'
import en from './en.json'
import fr from './fr.json'

export const LANGUAGE: 'en' | 'fr' =
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => code === 'en' || code === 'fr') ?? 'en'

const phrases = new I18n({ en, fr: fr satisfies typeof en }, { locale: LANGUAGE })

/** Never pass feed text as a value: a headline that holds "%{…}" would be filled in. */
export const t = (key: string, values?: TranslateOptions): string => phrases.t(key, values)

export const placeName = (scope: Scope, home: Home): string =>
  scope === 'country' ? countryName(home.country, LANGUAGE) : t(`regions.${scope === 'region' ? home.region : 'global'}`)

/** "7 sources", or "3 of 21 sources" where only some are the scope's own. */
export const sourcesText = ({ scopeSourceCount: own, sourceCount: count }: Story): string =>
  own === count ? t('board.sourceCount', { count }) : t('board.scopeSourceCount', { own, count })

/** What a screen reader says for a story. */
export function describeStory(story: MarkedStory): string {
  const mark = story.mark ? [t(`board.marks.${story.mark}`)] : []
  return [story.headline, sourcesText(story), t(`categories.${story.category}`), ...mark].join(', ')
}
