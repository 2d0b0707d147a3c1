export { CreateMatchScreen } from './screens/CreateMatchScreen';
