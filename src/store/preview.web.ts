import type { Preview } from './preview'

export const preview: Preview = (globalThis as { bubblePreview?: Preview }).bubblePreview ?? {}
