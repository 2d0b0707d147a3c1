import { queryKeys } from '@data/query/queryKeys';
import { refetchAfterChange } from '@data/query/refetchAfterChange';
import type { QueryClient } from '@tanstack/react-query';

/** Refetches the two queries that hold the user's plan. */
export function refetchPlan(queryClient: QueryClient): void {
  void refetchAfterChange(queryClient, queryKeys.membership);
  void refetchAfterChange(queryClient, queryKeys.currentUser);
}
