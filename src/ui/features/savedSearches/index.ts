export { NewSavedSearchScreen } from './screens/NewSavedSearchScreen';
export { SavedSearchesScreen } from './screens/SavedSearchesScreen';
