import { fetchGroup } from '@data/endpoints/groups';
import { queryKeys } from '@data/query/queryKeys';
import type { Group } from '@sidefoot/api-contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useLiveUpdates } from '@ui/shared/hooks/useLiveUpdates';

/** Also keeps the group's posts and comments up to date. */
export function useGroupQuery(groupId: string): UseQueryResult<Group> {
  const { api } = useServices();
  useLiveUpdates('group', groupId);
  return useQuery({ queryKey: queryKeys.group(groupId), queryFn: () => fetchGroup(api, groupId) });
}
