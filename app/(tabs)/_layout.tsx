export { BottomTabs as default } from '@/src/screens/BottomTabs'
