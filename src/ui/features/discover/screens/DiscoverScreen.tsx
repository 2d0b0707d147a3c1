import { discoverMatches } from '@data/endpoints/discover';
import { queryKeys } from '@data/query/queryKeys';
import { useNavigation } from '@react-navigation/native';
import type { City } from '@sidefoot/api-contract';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { TabScreen } from '@ui/shared/components/TabScreen';
import { Toolbar } from '@ui/shared/components/Toolbar';
import { useServices } from '@ui/shared/context/ServicesContext';
import { CityButton } from '@ui/shared/forms/CityButton';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { usePagedQuery } from '@ui/shared/hooks/usePagedQuery';
import { CreateMatchButton } from '@ui/shared/matches/CreateMatchButton';
import { MatchList } from '@ui/shared/matches/MatchList';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function DiscoverScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const user = useCurrentUser();
  const [chosenCity, setChosenCity] = useState<City>();
  const city = chosenCity ?? user.city;
  const query = usePagedQuery({
    queryKey: queryKeys.discover(city.id),
    fetchPage: cursor => discoverMatches(api, city.id, cursor),
  });

  return (
    <TabScreen title={t('discover.title')} actions={<CreateMatchButton city={city} />}>
      <Toolbar>
        <OfflineBanner savedAtMs={query.dataUpdatedAt} />
        <CityButton city={city} onChange={setChosenCity} />
      </Toolbar>
      <MatchList
        key={city.id}
        query={query}
        cityCenter={city}
        emptyState={
          <EmptyState
            icon="soccer-field"
            title={t('discover.emptyTitle')}
            action={{
              icon: 'plus',
              label: t('common.createMatch'),
              requiresNetwork: true,
              onPress: () => navigation.navigate('CreateMatch', { city }),
            }}
          />
        }
      />
    </TabScreen>
  );
}
