import {
  getStateFromPath,
  StackActions,
  type NavigationAction,
  type PathConfigMap,
} from '@react-navigation/native';
import { APP_URL_SCHEME, WEB_LINK_PREFIX } from '@sidefoot/api-contract/constants';

import type { RootStackParamList } from './routes';

interface LinkedRoute {
  name: string;
  params?: object;
}

/** An id ends up in a request path, so a link may supply nothing but a UUID. */
const UUID_PATTERN = '([0-9a-f-]{36})';

const PATHS_BY_SCREEN: PathConfigMap<RootStackParamList> = {
  Conversation: `conversations/:conversationId${UUID_PATTERN}`,
  MatchDetail: `matches/:matchId${UUID_PATTERN}`,
  Notifications: 'notifications',
  Post: `posts/:postId${UUID_PATTERN}`,
};

export function getWebLink(path: string, apiUrl: string): string {
  return `${apiUrl}${WEB_LINK_PREFIX}${path}`;
}

/** Returns the path of a sidefoot:// URL or of a web link, and undefined for any other URL. */
export function getDeepLinkPath(url: string, apiUrl: string): string | undefined {
  const prefix = [`${APP_URL_SCHEME}://`, getWebLink('/', apiUrl)].find(candidate =>
    url.startsWith(candidate),
  );
  return prefix && `/${url.slice(prefix.length).replace(/[?#].*/s, '')}`;
}

function findRoute(path: string): LinkedRoute | undefined {
  return getStateFromPath(path, { screens: PATHS_BY_SCREEN })?.routes[0];
}

/** Returns the action that opens a path such as /matches/<id>, or undefined for an unknown path. */
export function createDeepLinkAction(path: string): NavigationAction | undefined {
  const route = findRoute(path);
  // navigate would reuse a current screen of the same name and drop its unsent input. getId avoids
  // that too, but it reorders screens, which breaks the native stack.
  return route && StackActions.push(route.name, route.params);
}

export function isSameRoute(first: LinkedRoute, second: LinkedRoute): boolean {
  return (
    first.name === second.name && JSON.stringify(first.params) === JSON.stringify(second.params)
  );
}

export function isRouteAtPath(route: LinkedRoute, path: string): boolean {
  const linkedRoute = findRoute(path);
  return linkedRoute !== undefined && isSameRoute(route, linkedRoute);
}
