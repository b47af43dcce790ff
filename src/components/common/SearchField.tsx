import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Searchbar } from 'react-native-paper'

import { t } from '@/src/locales/translate'

export function SearchField({ label, query, onChange }: { label: string; query: string; onChange: (query: string) => void }): ReactElement {
  return (
    <Searchbar
      value={query}
      onChangeText={onChange}
      placeholder={label}
      aria-label={label}
      searchAccessibilityLabel={t('place.search')}
      clearAccessibilityLabel={t('place.clear')}
      autoCorrect={false}
      style={styles.search}
    />
  )
}

const styles = StyleSheet.create({
  search: { marginHorizontal: 16, marginBottom: 8 }
})
