export { PhotoViewerScreen } from './screens/PhotoViewerScreen';
