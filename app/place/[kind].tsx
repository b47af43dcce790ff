export { PlacePickerScreen as default } from '@/src/screens/PlacePicker'
