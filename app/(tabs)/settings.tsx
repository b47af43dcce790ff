export { PreferencesScreen as default } from '@/src/screens/Preferences'
