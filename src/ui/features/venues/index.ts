export { NewVenueScreen } from './screens/NewVenueScreen';
export { VenuePickerScreen } from './screens/VenuePickerScreen';
