import { fetchInsights } from '@data/endpoints/plusTools';
import { queryKeys } from '@data/query/queryKeys';
import { useQuery } from '@tanstack/react-query';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { ScreenScrollView } from '@ui/shared/components/ScreenScrollView';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useRefreshControl } from '@ui/shared/hooks/useRefreshControl';
import { PlusToolIntro } from '@ui/shared/membership/PlusToolIntro';
import { usePlusAccess } from '@ui/shared/membership/usePlusAccess';
import { useOpenDiscover } from '@ui/shared/navigation/useOpenDiscover';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttendanceCard } from '../components/AttendanceCard';
import { InsightsSkeleton } from '../components/InsightsSkeleton';
import { MonthsCard } from '../components/MonthsCard';
import { PositionsCard } from '../components/PositionsCard';

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const { hasPlus } = usePlusAccess();
  const openDiscover = useOpenDiscover();
  const query = useQuery({
    queryKey: queryKeys.insights,
    queryFn: () => fetchInsights(api),
    enabled: hasPlus,
  });
  const refreshControl = useRefreshControl(query.refetch);

  if (!hasPlus) {
    return <PlusToolIntro tool="insights" />;
  }
  return (
    <QueryContent query={query} skeleton={<InsightsSkeleton />}>
      {({ months, attendanceCounts, attendanceRate, positions }) => (
        <ScreenScrollView refreshControl={refreshControl}>
          <OfflineBanner savedAtMs={query.dataUpdatedAt} />
          {positions.length === 0 && attendanceRate === null ? (
            <EmptyState
              icon="chart-bar"
              title={t('insights.emptyTitle')}
              message={t('insights.emptyMessage')}
              action={{ label: t('insights.emptyAction'), onPress: openDiscover }}
            />
          ) : (
            <>
              <MonthsCard months={months} />
              <AttendanceCard counts={attendanceCounts} rate={attendanceRate} />
              {positions.length > 0 && <PositionsCard positions={positions} />}
            </>
          )}
        </ScreenScrollView>
      )}
    </QueryContent>
  );
}
