export { SourcesScreen as default } from '@/src/screens/Sources'
