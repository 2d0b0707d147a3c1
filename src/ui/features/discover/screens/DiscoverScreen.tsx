import { useNavigation } from '@react-navigation/native';
import { IconButton } from '@ui/shared/components/IconButton';
import { Column, Row } from '@ui/shared/components/Stack';
import { TabScreen } from '@ui/shared/components/TabScreen';
import { useNativeViews } from '@ui/shared/context/NativeViewsContext';
import { CityButton } from '@ui/shared/forms/CityButton';
import { CreateMatchButton } from '@ui/shared/matches/CreateMatchButton';
import { MatchListSkeleton } from '@ui/shared/matches/MatchListSkeleton';
import { NotificationBell } from '@ui/shared/notifications/NotificationBell';
import { spacing } from '@ui/shared/theme';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateStrip } from '../components/DateStrip';
import { DiscoverList } from '../components/DiscoverList';
import { DiscoverMap } from '../components/DiscoverMap';
import { FilterBar } from '../components/FilterBar';
import { ViewModeSwitch, type ViewMode } from '../components/ViewModeSwitch';
import { useDiscoverSearch } from '../hooks/useDiscoverSearch';

export function DiscoverScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { MapView } = useNativeViews();
  const search = useDiscoverSearch();
  const [viewMode, setViewMode] = useState<ViewMode>('list');

  if (search.isLoading) {
    return (
      <TabScreen title={t('discover.title')}>
        <MatchListSkeleton />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title={t('discover.title')}
      actions={
        <>
          <IconButton
            icon="bookmark-plus-outline"
            label={t('savedSearches.save')}
            isBordered
            onPress={() =>
              navigation.navigate('NewSavedSearch', { city: search.city, filters: search.filters })
            }
          />
          <NotificationBell />
          <CreateMatchButton city={search.city} />
        </>
      }
    >
      <Column gap="sm">
        <Row style={styles.cityRow}>
          <Column isFlexible>
            <CityButton city={search.city} onChange={search.selectCity} />
          </Column>
          {MapView && <ViewModeSwitch value={viewMode} onChange={setViewMode} />}
        </Row>
        <DateStrip today={search.today} range={search.filters} onChange={search.updateFilters} />
      </Column>
      <FilterBar search={search} />
      {MapView && viewMode === 'map' ? (
        <DiscoverMap search={search} MapView={MapView} />
      ) : (
        <DiscoverList search={search} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ cityRow: { paddingHorizontal: spacing.gutter } });
