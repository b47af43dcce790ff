export { EmptyRoute as default } from '@/src/navigation/EmptyRoute'
