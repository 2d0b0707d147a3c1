import type { ServerFrame } from '@sidefoot/api-contract';
import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '../query/queryKeys';
import { refetchAfterChange } from '../query/refetchAfterChange';

export async function applyServerEvent(
  queryClient: QueryClient,
  frame: ServerFrame,
): Promise<void> {
  switch (frame.type) {
    case 'match.changed':
    case 'match.status':
    case 'participation.changed':
      return refetchAfterChange(queryClient, queryKeys.allMatches);
  }
}
