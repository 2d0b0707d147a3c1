export { NewVenueScreen } from './screens/NewVenueScreen';
export { VenuePickerScreen } from './screens/VenuePickerScreen';
export { VenuePinScreen } from './screens/VenuePinScreen';
