import type { City } from '@sidefoot/api-contract';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { Column } from '@ui/shared/components/Stack';
import { Toolbar } from '@ui/shared/components/Toolbar';
import { SearchInput } from '@ui/shared/forms/SearchInput';
import { sendPickedCity } from '@ui/shared/navigation/pickers';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CityResults } from '../components/CityResults';

export function CityPickerScreen({ navigation, route }: ScreenProps<'CityPicker'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  function selectCity(city: City): void {
    sendPickedCity(route.params.pickerId, city);
    navigation.goBack();
  }

  return (
    <Column isFlexible>
      <Toolbar>
        <SearchInput
          label={t('cities.searchLabel')}
          value={searchText}
          autoFocus
          onChangeText={setSearchText}
        />
      </Toolbar>
      {searchText.trim() === '' ? (
        <EmptyState
          icon="map-search-outline"
          title={t('cities.promptTitle')}
          message={t('cities.promptMessage')}
        />
      ) : (
        <CityResults searchText={searchText.trim()} onSelect={selectCity} />
      )}
    </Column>
  );
}
