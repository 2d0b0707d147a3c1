import { useNavigation } from '@react-navigation/native';
import type { City } from '@sidefoot/api-contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCityName } from '@domain/cities';
import { useCityPickerId } from '../navigation/pickers';
import { SelectButton } from './SelectButton';

interface CityButtonProps {
  city: City | undefined;
  isInvalid?: boolean;
  onChange: (city: City) => void;
}

/** Shows a city, and opens the city search to change it. */
export function CityButton({ city, isInvalid, onChange }: CityButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickerId = useCityPickerId(onChange);
  return (
    <SelectButton
      label={t('cities.fieldLabel')}
      value={city && formatCityName(city)}
      placeholder={t('cities.title')}
      icon="map-marker"
      trailingIcon="chevron-down"
      isInvalid={isInvalid}
      onPress={() => navigation.navigate('CityPicker', { pickerId })}
    />
  );
}
