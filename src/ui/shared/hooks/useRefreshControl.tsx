import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../theme';
import { useShowError } from './useShowError';
import { useIsOnline } from './useIsOnline';

/** Pull-to-refresh for a query. Its spinner ignores background refetches. */
export function useRefreshControl(
  refetch: () => Promise<{ error: Error | null }>,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const showError = useShowError();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery(): Promise<void> {
    setIsRefreshing(true);
    const { error } = await refetch();
    setIsRefreshing(false);
    if (error) {
      showError(error);
    }
  }

  return (
    <RefreshControl
      // Offline, the refetch stays pending until the network returns.
      refreshing={isRefreshing && isOnline}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      onRefresh={refreshQuery}
    />
  );
}
