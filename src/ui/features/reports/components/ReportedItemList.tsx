import { fetchReportedItems } from '@data/endpoints/reports';
import { queryKeys } from '@data/query/queryKeys';
import { useNavigation } from '@react-navigation/native';
import type { ReportQueueQuery } from '@sidefoot/api-contract';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { PagedList } from '@ui/shared/components/PagedList';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { Touchable } from '@ui/shared/components/Touchable';
import { useServices } from '@ui/shared/context/ServicesContext';
import { usePagedQuery } from '@ui/shared/hooks/usePagedQuery';
import { spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReportedItemCard } from './ReportedItemCard';
import { ReportedItemSkeleton } from './ReportedItemSkeleton';

export function ReportedItemList({ queue }: Pick<ReportQueueQuery, 'queue'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const query = usePagedQuery({
    queryKey: queryKeys.reportQueue(queue),
    fetchPage: cursor => fetchReportedItems(api, queue, cursor),
  });

  return (
    <QueryContent query={query} skeleton={<ReportedItemSkeleton cardCount={3} />}>
      {items => (
        <PagedList
          query={query}
          data={items}
          keyExtractor={item => item.id}
          ListEmptyComponent={
            <EmptyState
              icon="shield-check-outline"
              title={t(`reports.empty.${queue}.title`)}
              message={t(`reports.empty.${queue}.message`)}
            />
          }
          renderItem={({ item }) => (
            <Touchable
              style={styles.item}
              onPress={() => navigation.navigate('ReportedItem', { itemId: item.id })}
            >
              <ReportedItemCard item={item} isPreview />
            </Touchable>
          )}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ item: { marginBottom: spacing.md } });
