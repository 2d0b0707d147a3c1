export { CreateMatchScreen } from './screens/CreateMatchScreen';
export { EditMatchScreen } from './screens/EditMatchScreen';
export { NewTemplateScreen } from './screens/NewTemplateScreen';
