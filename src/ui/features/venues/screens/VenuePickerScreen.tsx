import { searchVenues } from '@data/endpoints/venues';
import { queryKeys } from '@data/query/queryKeys';
import type { Venue } from '@sidefoot/api-contract';
import { ActionBar } from '@ui/shared/components/ActionBar';
import { Button } from '@ui/shared/components/Button';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { KeyboardSpacer } from '@ui/shared/components/KeyboardSpacer';
import { ListRow } from '@ui/shared/components/ListRow';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { PagedRowList } from '@ui/shared/components/PagedRowList';
import { Column, Row } from '@ui/shared/components/Stack';
import { Toolbar } from '@ui/shared/components/Toolbar';
import { useServices } from '@ui/shared/context/ServicesContext';
import { CityButton } from '@ui/shared/forms/CityButton';
import { SearchInput } from '@ui/shared/forms/SearchInput';
import { usePagedQuery } from '@ui/shared/hooks/usePagedQuery';
import { sendPickedVenue } from '@ui/shared/navigation/pickers';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { spacing } from '@ui/shared/theme';
import { FavoriteButton } from '@ui/shared/venues/FavoriteButton';
import { useFavorites } from '@ui/shared/venues/useFavorites';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { orderFavoritesFirst } from '../orderVenues';

export function VenuePickerScreen({ navigation, route }: ScreenProps<'VenuePicker'>): ReactNode {
  const { pickerId } = route.params;
  const { t } = useTranslation();
  const { api } = useServices();
  const [city, setCity] = useState(route.params.city);
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery({
    queryKey: queryKeys.venueSearch(city.id, searchText),
    fetchPage: cursor => searchVenues(api, city.id, searchText, cursor),
    keepsPreviousItems: true,
  });
  const favorites = useFavorites();
  const venues = orderFavoritesFirst(query.data ?? [], favorites.venues, { city, searchText });

  function selectVenue(venue: Venue): void {
    sendPickedVenue(pickerId, venue);
    navigation.goBack();
  }

  return (
    <Column isFlexible>
      <Toolbar>
        <OfflineBanner />
        <CityButton city={city} onChange={setCity} />
        <SearchInput
          label={t('venues.searchLabel')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Toolbar>
      <PagedRowList
        query={query}
        items={venues}
        getKey={venue => venue.id}
        emptyState={
          <EmptyState
            icon="soccer-field"
            title={t('venues.emptyTitle', { city: city.name })}
            message={t('venues.emptyMessage')}
          />
        }
        renderRow={venue => (
          <Row gap="xxs" style={styles.row}>
            <Column isFlexible>
              <ListRow
                icon="soccer-field"
                title={venue.name}
                subtitle={`${venue.address} · ${venue.cityName}`}
                onPress={() => selectVenue(venue)}
              />
            </Column>
            <FavoriteButton venue={venue} favorites={favorites} />
          </Row>
        )}
      />
      <KeyboardSpacer />
      <ActionBar>
        <Button
          variant="secondary"
          icon="plus"
          label={t('venues.addVenue')}
          requiresNetwork
          onPress={() =>
            navigation.navigate('NewVenue', { pickerId, city, name: searchText.trim() })
          }
        />
      </ActionBar>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.xs } });
