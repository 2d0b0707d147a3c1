import { fetchReportedItem } from '@data/endpoints/reports';
import { queryKeys } from '@data/query/queryKeys';
import { useQuery } from '@tanstack/react-query';
import { Notice } from '@ui/shared/components/Notice';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { ScreenScrollView } from '@ui/shared/components/ScreenScrollView';
import { useServices } from '@ui/shared/context/ServicesContext';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DecisionBar } from '../components/DecisionBar';
import { ReportedItemCard } from '../components/ReportedItemCard';
import { ReportedItemSkeleton } from '../components/ReportedItemSkeleton';
import { ContextSection, HistorySection, ReportsSection } from '../components/ReviewSections';

export function ReportedItemScreen({ route }: ScreenProps<'ReportedItem'>): ReactNode {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const { api } = useServices();
  const query = useQuery({
    queryKey: queryKeys.reportedItem(itemId),
    queryFn: () => fetchReportedItem(api, itemId),
  });

  return (
    <QueryContent query={query} skeleton={<ReportedItemSkeleton cardCount={2} />}>
      {item => (
        <>
          <ScreenScrollView>
            <OfflineBanner savedAtMs={query.dataUpdatedAt} />
            {item.authorStatus === 'suspended' && (
              <Notice
                tone="danger"
                icon="account-cancel-outline"
                message={t('reports.detail.suspendedNotice')}
              />
            )}
            <ReportedItemCard item={item} />
            <ContextSection item={item} />
            <ReportsSection item={item} />
            <HistorySection item={item} />
          </ScreenScrollView>
          <DecisionBar item={item} />
        </>
      )}
    </QueryContent>
  );
}
