import { queryKeys } from '@data/query/queryKeys';
import type { PermissionName, PermissionStatus } from '@domain/Permissions';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';

interface Permission {
  /** Undefined until it is read. It is read again whenever the app returns to the foreground. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
}

export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.permission(name);
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => permissions.checkPermission(name),
    networkMode: 'always',
  });

  async function requestPermission(): Promise<PermissionStatus> {
    const answer = await permissions.requestPermission(name);
    queryClient.setQueryData(queryKey, answer);
    return answer;
  }

  return { status, requestPermission };
}
