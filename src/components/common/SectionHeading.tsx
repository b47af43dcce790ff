import type { ReactElement } from 'react'
import { List } from 'react-native-paper'

import { useAppTheme } from '@/src/theme'

export function SectionHeading({ children }: { children: string }): ReactElement {
  const { colors } = useAppTheme()
  return (
    <List.Subheader role="heading" numberOfLines={0} style={{ color: colors.primary }}>
      {children}
    </List.Subheader>
  )
}
