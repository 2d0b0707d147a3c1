import {
  CommonActions,
  getStateFromPath,
  type NavigationAction,
  type PathConfigMap,
} from '@react-navigation/native';
import { APP_URL_SCHEME } from '@sidefoot/api-contract/constants';

import type { RootStackParamList } from './routes';

/** An id ends up in a request path, so a link may supply nothing but a UUID. */
const UUID_PATTERN = '([0-9a-f-]{36})';

const PATHS_BY_SCREEN: PathConfigMap<RootStackParamList> = {
  MatchDetail: `matches/:matchId${UUID_PATTERN}`,
  Notifications: 'notifications',
};

/** Returns the path of a sidefoot:// URL or of a URL under apiUrl, and undefined for any other URL. */
export function getDeepLinkPath(url: string, apiUrl: string): string | undefined {
  const prefix = [`${APP_URL_SCHEME}://`, `${apiUrl}/`].find(candidate =>
    url.startsWith(candidate),
  );
  return prefix && `/${url.slice(prefix.length).replace(/[?#].*/s, '')}`;
}

/** Returns the action that opens a path such as /matches/<id>, or undefined for an unknown path. */
export function createDeepLinkAction(path: string): NavigationAction | undefined {
  const route = getStateFromPath(path, { screens: PATHS_BY_SCREEN })?.routes[0];
  return route && CommonActions.navigate(route.name, route.params);
}
