export { RootStack as default } from '@/src/screens/RootStack'

// A link straight to a story or to Sources still has the board behind it.
export const unstable_settings = { anchor: '(tabs)' }
