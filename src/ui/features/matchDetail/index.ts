export { AttendanceScreen } from './screens/AttendanceScreen';
export { MatchDetailScreen } from './screens/MatchDetailScreen';
