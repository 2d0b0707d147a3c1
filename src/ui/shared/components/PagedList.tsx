import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useLoadNextPage } from '../hooks/useLoadNextPage';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { sizes, spacing, useTheme } from '../theme';
import { Button } from './Button';

interface PagedListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** The query that `data` was derived from. */
  query: PagedQuery<unknown>;
}

export function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Button
        variant="text"
        icon="refresh"
        label={t('common.retry')}
        requiresNetwork
        onPress={query.fetchNextPage}
      />
    );
  }
  return null;
}

/** A FlashList with the screen gutter, pull-to-refresh and paging. Render it inside QueryContent. */
export function PagedList<Item>({ query, ...listProps }: PagedListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(query.refetch);
  const loadNextPage = useLoadNextPage(query);

  return (
    <FlashList
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise an item that is added at the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding clears the home indicator and Android's navigation bar.
  content: { padding: spacing.gutter, paddingBottom: sizes.listRow },
  spinner: { padding: spacing.lg },
});
