export { TemplatesScreen } from './screens/TemplatesScreen';
