export { PlayerProfileScreen } from './screens/PlayerProfileScreen';
