export { useMembershipSync } from './hooks/useMembershipSync';
export { MembershipScreen } from './screens/MembershipScreen';
