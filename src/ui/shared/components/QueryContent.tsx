import { ApiError } from '@data/api/errors';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../hooks/useShowError';
import { useIsOnline } from '../hooks/useIsOnline';
import { EmptyState } from './EmptyState';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Cached data must not be shown once the server has said that it is gone or forbidden. */
function isAccessLost(error: Error | null): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

/** Renders a query's data, or its loading, offline, unavailable or error state. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isAccessLost(query.error)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={t('common.errors.unavailableTitle')}
        message={getErrorMessage(query.error)}
      />
    );
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('common.offline.emptyTitle')}
        message={t('common.offline.emptyMessage')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.errors.loadTitle')}
        message={getErrorMessage(query.error)}
        action={{
          label: t('common.retry'),
          icon: 'refresh',
          isLoading: query.isFetching,
          onPress: query.refetch,
        }}
      />
    );
  }
  return skeleton;
}
