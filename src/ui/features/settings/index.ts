export { BlockedPlayersScreen } from './screens/BlockedPlayersScreen';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { SettingsScreen } from './screens/SettingsScreen';
