export { EmptyRoute as default } from '@/src/screens/EmptyRoute'
