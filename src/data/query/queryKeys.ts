import type { DiscoverFilters } from '@domain/discoverFilters';
import type { PermissionName } from '@domain/Permissions';
import type { ConversationType, MyMatchesQuery, ReportQueueQuery } from '@sidefoot/api-contract';

import type { GroupSearch } from '../endpoints/groups';

/** A key's first element selects its row in CACHE_POLICIES. A key also matches every longer key in an invalidation. */
export const queryKeys = {
  identityProviders: ['identityProviders'],
  currentUser: ['currentUser'],
  permission: (name: PermissionName) => ['permissions', name],
  /** Under `matches`, so that every change to a match refetches the allowances. */
  membership: ['matches', 'membership'],
  products: ['products'],

  storedValue: (key: string) => ['storedValues', key],

  city: (cityId: string) => ['cities', 'detail', cityId],
  nearbyCities: (cityId: string) => ['cities', 'nearby', cityId],
  citySearch: (query: string) => ['search', 'cities', query],
  venueSearch: (cityId: string, query: string) => ['search', 'venues', cityId, query],

  allMatches: ['matches'],
  discover: (cityId: string, filters: DiscoverFilters) => ['matches', 'discover', cityId, filters],
  matchMap: (cityId: string, filters: DiscoverFilters) => ['matches', 'map', cityId, filters],
  myMatches: (period: MyMatchesQuery['period']) => ['matches', 'mine', period],
  match: (matchId: string) => ['matches', 'detail', matchId],

  allPlayers: ['players'],
  blockedPlayers: ['players', 'blocked'],
  savedSearches: ['savedItems', 'searches'],
  templates: ['savedItems', 'templates'],
  allFavorites: ['matches', 'favorites'],
  /** The response depends on the plan. */
  favorites: (hasPlus: boolean) => ['matches', 'favorites', hasPlus],
  attendance: (matchId: string) => ['matches', 'attendance', matchId],
  insights: ['matches', 'insights'],

  player: (userId: string) => ['players', userId],

  allConversations: ['conversations'],
  inbox: (type: ConversationType) => ['conversations', 'inbox', type],
  unreadCounts: ['conversations', 'unreadCounts'],
  conversation: (conversationId: string) => ['conversations', 'detail', conversationId],
  allMessages: ['messages'],
  messages: (conversationId: string) => ['messages', conversationId],

  allGroups: ['groups'],
  groupSearch: (search: GroupSearch) => ['groups', 'search', search],
  group: (groupId: string) => ['groups', 'detail', groupId],
  groupMembers: (groupId: string) => ['groups', 'members', groupId],
  posts: (groupId: string) => ['groups', 'posts', groupId],
  post: (postId: string) => ['groups', 'post', postId],
  comments: (postId: string) => ['groups', 'comments', postId],

  allReports: ['reports'],
  reportQueue: (queue: ReportQueueQuery['queue']) => ['reports', 'queue', queue],
  reportedItem: (itemId: string) => ['reports', 'item', itemId],
  suspendedPlayers: ['reports', 'suspendedPlayers'],

  notificationPrefs: ['settings', 'notificationPrefs'],
  supportContact: ['settings', 'supportContact'],

  allNotifications: ['notifications'],
  notificationBadge: ['notifications', 'badge'],
  notificationList: ['notifications', 'list'],
};
