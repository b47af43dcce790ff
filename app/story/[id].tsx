export { StoryScreen as default } from '@/src/screens/Story'
