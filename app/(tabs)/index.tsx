export { BoardScreen as default } from '@/src/screens/Board'
