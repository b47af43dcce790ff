export { BoardScreen as default } from '@/src/screens/Board'

// Back from a link straight to a story leads to the board.
export const unstable_settings = { anchor: 'index' }
