import { fetchCurrentUser } from '@data/endpoints/users';
import { queryKeys } from '@data/query/queryKeys';
import type { City, User } from '@sidefoot/api-contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';

export interface UserWithProfile extends User {
  displayName: string;
  city: City;
}

export function hasProfile(user: User): user is UserWithProfile {
  return user.displayName !== null && user.city !== null;
}

export function useCurrentUserQuery(): UseQueryResult<User> {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.currentUser, queryFn: () => fetchCurrentUser(api) });
}

/** For the screens after profile setup, which mount only when the user is loaded. */
export function useCurrentUser(): UserWithProfile {
  const { data: user } = useCurrentUserQuery();
  if (!user || !hasProfile(user)) {
    throw new Error('useCurrentUser was called before profile setup');
  }
  return user;
}
