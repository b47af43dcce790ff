import { router } from 'expo-router'
import { openBrowserAsync } from 'expo-web-browser'

import { isWebLink } from '@/src/feeds/links/links'
import { app } from '@/src/store/instance'

export type PlaceKind = 'region' | 'country'

export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'))
export const openSources = (): void => router.navigate('/sources')
export const openPlacePicker = (kind: PlaceKind): void => router.navigate(`/place/${kind}`)

export const showStoryRoute = (id: string): void => router.push(`/story/${encodeURIComponent(id)}`)

/** The only writer of `openStoryId`. The sheet follows the store at once, and the route follows the sheet. */
export const setOpenStory = (openStoryId: string | null): void => app.board.setOpenStory(openStoryId)

export function openStory(id: string): void {
  if (app.store.getState().openStoryId === null) setOpenStory(id)
}

export function openArticle(link: string): void {
  const fail = (): void => app.store.setState({ notice: { kind: 'linkFailed' } })
  if (isWebLink(link)) openBrowserAsync(link).catch(fail)
  else fail()
}
