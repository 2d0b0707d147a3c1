import { useNavigation } from '@react-navigation/native';
import type { City, Venue } from '@sidefoot/api-contract';
import { FormField } from '@ui/shared/forms/FormField';
import { SelectButton } from '@ui/shared/forms/SelectButton';
import { useVenuePickerId } from '@ui/shared/navigation/pickers';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MatchFormValues } from '../matchFormValues';

interface VenueFieldProps {
  control: Control<MatchFormValues>;
  /** Where the venue search starts. */
  city: City;
}

export function VenueField({ control, city }: VenueFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field, fieldState } = useController({
    control,
    name: 'venue',
    rules: { required: t('matchForm.venueRequired') },
  });
  const pickerId = useVenuePickerId(field.onChange);
  const venue: Venue | undefined = field.value;

  return (
    <FormField label={t('matchForm.venue')} error={fieldState.error?.message}>
      <SelectButton
        label={t('matchForm.venue')}
        value={venue && `${venue.name} · ${venue.cityName}`}
        placeholder={t('matchForm.venuePlaceholder')}
        icon="map-marker"
        trailingIcon="chevron-right"
        isInvalid={fieldState.invalid}
        onPress={() => navigation.navigate('VenuePicker', { pickerId, city })}
      />
    </FormField>
  );
}
