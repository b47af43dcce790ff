export { BottomTabs as default } from '@/src/navigation/BottomTabs'
