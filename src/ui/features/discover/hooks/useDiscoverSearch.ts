import { toCalendarDate, toZonedDate, type CalendarDate } from '@domain/dates';
import { DEFAULT_FILTERS, removePastDates, type DiscoverFilters } from '@domain/discoverFilters';
import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { City } from '@sidefoot/api-contract';
import { useRefreshedCity } from '@ui/shared/cities/useRefreshedCity';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { useNow } from '@ui/shared/hooks/useNow';
import { useStoredValue } from '@ui/shared/hooks/useStoredValue';
import type { MainTabParamList } from '@ui/shared/navigation/routes';
import { useEffect } from 'react';

interface StoredSearch {
  /** The choice holds until the user changes their profile city. */
  choice?: { city: City; profileCityId: string };
  filters: DiscoverFilters;
}

export interface DiscoverSearch {
  /** True until the stored search has been read. */
  isLoading: boolean;
  city: City;
  /** The calendar day in the city, which can differ from the device's. */
  today: CalendarDate;
  filters: DiscoverFilters;
  selectCity: (city: City) => void;
  updateFilters: (changes: Partial<DiscoverFilters>) => void;
  replaceSearch: (city: City, filters: DiscoverFilters) => void;
}

/** The city and the filters of Discover. They survive a restart, and the route's `search` param replaces them. */
export function useDiscoverSearch(): DiscoverSearch {
  const navigation = useNavigation<NavigationProp<MainTabParamList, 'Discover'>>();
  const requestedSearch = useRoute<RouteProp<MainTabParamList, 'Discover'>>().params?.search;
  const profileCity = useCurrentUser().city;
  const profileCityId = profileCity.id;
  const {
    value: stored,
    isLoading,
    storeValue,
  } = useStoredValue<StoredSearch>('discoverSearch', { filters: DEFAULT_FILTERS });

  const city = useRefreshedCity(
    stored.choice?.profileCityId === profileCityId ? stored.choice.city : profileCity,
  );
  const today = toCalendarDate(toZonedDate(useNow(), city.utcOffsetMinutes));
  const filters = {
    ...DEFAULT_FILTERS,
    ...stored.filters,
    ...removePastDates(stored.filters, today),
  };

  useEffect(() => {
    if (requestedSearch && !isLoading) {
      const { city: requestedCity, ...requestedFilters } = requestedSearch;
      storeValue({
        choice: { city: requestedCity, profileCityId },
        filters: { ...DEFAULT_FILTERS, ...requestedFilters },
      });
      navigation.setParams({ search: undefined });
    }
  }, [isLoading, navigation, profileCityId, requestedSearch, storeValue]);

  function replaceSearch(nextCity: City, nextFilters: DiscoverFilters): void {
    storeValue({ choice: { city: nextCity, profileCityId }, filters: nextFilters });
  }

  return {
    isLoading,
    city,
    today,
    filters,
    selectCity: nextCity => replaceSearch(nextCity, filters),
    updateFilters: changes => replaceSearch(city, { ...filters, ...changes }),
    replaceSearch,
  };
}
