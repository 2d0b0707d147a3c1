import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Invalidates the queries under queryKey. A request that is already running may predate the change,
 * so it finishes first and one more follows. A burst of changes therefore costs two requests.
 */
export async function refetchAfterChange(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({ queryKey });
  await Promise.all(
    queries.map(async query => {
      await Promise.allSettled([query.promise]);
      await queryClient.invalidateQueries(
        { predicate: candidate => candidate === query },
        { cancelRefetch: false },
      );
    }),
  );
}
