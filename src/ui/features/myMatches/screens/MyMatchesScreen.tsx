import { fetchMyMatches } from '@data/endpoints/matches';
import { queryKeys } from '@data/query/queryKeys';
import { useNavigation } from '@react-navigation/native';
import type { Match, MyMatchesQuery } from '@sidefoot/api-contract';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { InnerTabs } from '@ui/shared/components/InnerTabs';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { TabScreen } from '@ui/shared/components/TabScreen';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { usePagedQuery, type PagedQuery } from '@ui/shared/hooks/usePagedQuery';
import { CreateMatchButton } from '@ui/shared/matches/CreateMatchButton';
import { MatchList } from '@ui/shared/matches/MatchList';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

type Period = MyMatchesQuery['period'];

function useMyMatchesQuery(period: Period): PagedQuery<Match> {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: queryKeys.myMatches(period),
    fetchPage: cursor => fetchMyMatches(api, period, cursor),
  });
}

export function MyMatchesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { city } = useCurrentUser();
  const [period, setPeriod] = useState<Period>('upcoming');
  const query = useMyMatchesQuery(period);
  const upcomingQuery = useMyMatchesQuery('upcoming');
  // The count is known only once the last page is loaded.
  const upcomingCount = upcomingQuery.hasNextPage ? undefined : upcomingQuery.data?.length;

  return (
    <TabScreen title={t('myMatches.title')} actions={<CreateMatchButton city={city} />}>
      <InnerTabs<Period>
        tabs={[
          { key: 'upcoming', label: t('myMatches.periods.upcoming'), count: upcomingCount },
          { key: 'past', label: t('myMatches.periods.past') },
        ]}
        selectedKey={period}
        onSelect={setPeriod}
      />
      <OfflineBanner savedAtMs={query.dataUpdatedAt} hasMargin />
      <MatchList
        key={period}
        query={query}
        emptyState={
          <EmptyState
            icon="calendar-check-outline"
            title={t(`myMatches.emptyTitles.${period}`)}
            message={t(`myMatches.emptyMessages.${period}`)}
            action={{
              label: t('myMatches.findMatch'),
              onPress: () => navigation.navigate('MainTabs', { screen: 'Discover' }),
            }}
          />
        }
      />
    </TabScreen>
  );
}
