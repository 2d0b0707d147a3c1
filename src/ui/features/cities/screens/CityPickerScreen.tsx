import { addRecentCity } from '@domain/cities';
import type { City } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { KeyboardSpacer } from '@ui/shared/components/KeyboardSpacer';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { ScreenScrollView } from '@ui/shared/components/ScreenScrollView';
import { Column } from '@ui/shared/components/Stack';
import { Toolbar } from '@ui/shared/components/Toolbar';
import { SearchInput } from '@ui/shared/forms/SearchInput';
import { useStoredValue } from '@ui/shared/hooks/useStoredValue';
import { sendPickedCity } from '@ui/shared/navigation/pickers';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CityResults } from '../components/CityResults';
import { LocationRow } from '../components/LocationRow';
import { SavedCities } from '../components/SavedCities';

export function CityPickerScreen({ navigation, route }: ScreenProps<'CityPicker'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const recentCities = useStoredValue<City[]>('recentCities', []);

  function selectCity(city: City): void {
    // A second tap, or the located city, can arrive while the screen is closing.
    if (navigation.isFocused()) {
      recentCities.storeValue(addRecentCity(recentCities.value, city));
      sendPickedCity(route.params.pickerId, city);
      navigation.goBack();
    }
  }

  const savedCities = <SavedCities recentCities={recentCities.value} onSelect={selectCity} />;
  return (
    <Column isFlexible>
      <Toolbar>
        <OfflineBanner />
        <SearchInput
          label={t('cities.searchLabel')}
          value={searchText}
          autoFocus
          onChangeText={setSearchText}
        />
      </Toolbar>
      <ScreenScrollView>
        <LocationRow onLocate={selectCity} />
        {searchText.trim() === '' ? (
          savedCities
        ) : (
          <CityResults
            searchText={searchText.trim()}
            initialContent={savedCities}
            onSelect={selectCity}
          />
        )}
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('cities.attribution')}
        </AppText>
      </ScreenScrollView>
      <KeyboardSpacer />
    </Column>
  );
}
