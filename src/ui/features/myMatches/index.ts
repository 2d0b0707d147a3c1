export { MyMatchesScreen } from './screens/MyMatchesScreen';
