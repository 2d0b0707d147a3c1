export { MatchDetailScreen } from './screens/MatchDetailScreen';
