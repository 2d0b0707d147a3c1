export { ReportedItemScreen } from './screens/ReportedItemScreen';
export { ReportQueueScreen } from './screens/ReportQueueScreen';
export { ReportScreen } from './screens/ReportScreen';
