export { CreateMatchScreen } from './screens/CreateMatchScreen';
export { EditMatchScreen } from './screens/EditMatchScreen';
