import type { ReactElement } from 'react'
import { Text } from 'react-native-paper'

import { articleTimeText } from '@/src/locales/storyText'
import { app } from '@/src/store/instance'
import { useAppTheme } from '@/src/theme'
import type { SourcedArticle } from '@/src/types'

/** An article's source and time. */
export function Byline({ article, feed }: SourcedArticle): ReactElement {
  const { colors } = useAppTheme()
  return (
    <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
      <Text variant="labelLarge" style={{ color: colors.primary }}>
        {feed.name}
      </Text>
      {` · ${articleTimeText(article, app.now())}`}
    </Text>
  )
}
