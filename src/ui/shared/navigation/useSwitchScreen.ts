import { StackActions, useNavigation } from '@react-navigation/native';

import { isSameRoute } from './deepLinks';
import type { RootStackParamList } from './routes';

type SwitchScreen = <Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
) => void;

/**
 * For two screens that link to each other: goes back when the target is the previous screen, and
 * otherwise opens it. navigate's `pop` option would reuse a screen that has other params.
 */
export function useSwitchScreen(): SwitchScreen {
  const navigation = useNavigation();
  return (name, params) => {
    const previousRoute = navigation.getState()?.routes.at(-2);
    if (previousRoute && isSameRoute(previousRoute, { name, params })) {
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.push(name, params));
    }
  };
}
