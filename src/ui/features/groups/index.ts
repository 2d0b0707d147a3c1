export { CreateGroupScreen } from './screens/CreateGroupScreen';
export { EditGroupScreen } from './screens/EditGroupScreen';
export { FindGroupsScreen } from './screens/FindGroupsScreen';
export { GroupMembersScreen } from './screens/GroupMembersScreen';
export { GroupScreen } from './screens/GroupScreen';
export { NewPostScreen } from './screens/NewPostScreen';
export { PostScreen } from './screens/PostScreen';
