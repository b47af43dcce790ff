import type { CatalogueEntry } from '@/src/types'
import entries from './catalogue.json'

/** The order matters: of two feeds that suit a reader equally, the default set takes the earlier. */
export const CATALOGUE = entries as CatalogueEntry[]
