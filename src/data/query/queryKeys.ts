import type { PermissionName } from '@domain/Permissions';
import type { MyMatchesQuery } from '@sidefoot/api-contract';

/** A key's first element selects its row in CACHE_POLICIES. A key also matches every longer key in an invalidation. */
export const queryKeys = {
  currentUser: ['currentUser'],
  permission: (name: PermissionName) => ['permissions', name],

  citySearch: (query: string) => ['search', 'cities', query],
  venueSearch: (cityId: string, query: string) => ['search', 'venues', cityId, query],

  allMatches: ['matches'],
  discover: (cityId: string) => ['matches', 'discover', cityId],
  myMatches: (period: MyMatchesQuery['period']) => ['matches', 'mine', period],
  match: (matchId: string) => ['matches', 'detail', matchId],

  player: (userId: string) => ['players', userId],

  allNotifications: ['notifications'],
  notificationBadge: ['notifications', 'badge'],
  notificationList: ['notifications', 'list'],
};
