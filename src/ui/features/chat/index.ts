export { ConversationScreen } from './screens/ConversationScreen';
export { InboxScreen } from './screens/InboxScreen';
