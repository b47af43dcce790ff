import type { ReactElement } from 'react'
import { List } from 'react-native-paper'

import { describeStory } from '@/src/locales/translate'
import { openStory } from '@/src/navigation/actions'
import type { MarkedStory } from '@/src/types'

/** VoiceOver and TalkBack read views by position, so only a column gives them the order of importance. */
export function RankedList({ stories }: { stories: MarkedStory[] }): ReactElement[] {
  return stories.map((story) => (
    <List.Item key={story.id} role="button" title={describeStory(story)} titleNumberOfLines={0} onPress={() => openStory(story.id)} />
  ))
}
