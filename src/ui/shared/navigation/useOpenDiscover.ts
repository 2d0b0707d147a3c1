import { useNavigation } from '@react-navigation/native';

import type { MainTabParamList } from './routes';

/** Returns a function that closes the screens above the tabs and shows Discover. */
export function useOpenDiscover(): (params?: MainTabParamList['Discover']) => void {
  const navigation = useNavigation();
  return params => navigation.navigate('MainTabs', { screen: 'Discover', params }, { pop: true });
}
