export { CityPickerScreen } from './screens/CityPickerScreen';
