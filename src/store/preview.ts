import type { CatalogueEntry, Home } from '@/src/types'

/** What a preview server tells the web build. */
export interface Preview {
  notice?: string
  /** Replaces the catalogue, with all of them on. */
  sources?: (home: Home) => CatalogueEntry[]
}

/** A phone is never a preview. */
export const preview: Preview = {}
