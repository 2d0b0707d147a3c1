import { createVenue } from '@data/endpoints/venues';
import type { City } from '@sidefoot/api-contract';
import { VENUE_ADDRESS_LENGTH, VENUE_NAME_LENGTH } from '@sidefoot/api-contract/constants';
import type { Coordinates } from '@sidefoot/api-contract/distance';
import { Notice } from '@ui/shared/components/Notice';
import { useShowToast } from '@ui/shared/components/ToastProvider';
import { useNativeViews } from '@ui/shared/context/NativeViewsContext';
import { useServices } from '@ui/shared/context/ServicesContext';
import { CityField } from '@ui/shared/forms/CityField';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { createLengthRule } from '@ui/shared/forms/lengthRule';
import { TextField } from '@ui/shared/forms/TextField';
import { useDiscardGuard } from '@ui/shared/forms/useDiscardGuard';
import { useFormSubmit } from '@ui/shared/forms/useFormSubmit';
import { sendPickedVenue } from '@ui/shared/navigation/pickers';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PinField } from '../components/PinField';
import { isPinNearCity } from '../pinRule';

interface VenueFormValues {
  name: string;
  address: string;
  city: City;
  pin: Coordinates | null;
}

export function NewVenueScreen({ navigation, route }: ScreenProps<'NewVenue'>): ReactNode {
  const { pickerId, ...initialValues } = route.params;
  const { t } = useTranslation();
  const { api } = useServices();
  const { MapView } = useNativeViews();
  const showToast = useShowToast();
  const form = useForm<VenueFormValues>({
    defaultValues: { ...initialValues, address: '', pin: null },
  });
  const city = useWatch({ control: form.control, name: 'city' });
  const leaveAfterSave = useDiscardGuard(form.formState.isDirty);
  const submitForm = useFormSubmit(form, async ({ name, address, pin }) => {
    const venue = await createVenue(api, { name, address, cityId: city.id, ...pin });
    if (pin && (venue.lat !== pin.lat || venue.lon !== pin.lon)) {
      showToast(t('venues.pin.alreadyPlaced', { name: venue.name }));
    }
    sendPickedVenue(pickerId, venue);
    // Closes the venue picker too.
    leaveAfterSave(() => navigation.pop(2));
  });

  return (
    <FormScreen
      submitLabel={t('venues.submit')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}
    >
      <TextField
        control={form.control}
        name="name"
        rules={createLengthRule(VENUE_NAME_LENGTH)}
        label={t('venues.name')}
        placeholder={t('venues.namePlaceholder')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <TextField
        control={form.control}
        name="address"
        rules={createLengthRule(VENUE_ADDRESS_LENGTH)}
        label={t('venues.address')}
        placeholder={t('venues.addressPlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      <CityField
        control={form.control}
        name="city"
        hint={t('venues.timeZoneHint', { zone: city.timeZoneLabel })}
      />
      {MapView && (
        <Controller
          control={form.control}
          name="pin"
          rules={{
            validate: (pin, values) =>
              !pin ||
              isPinNearCity(pin, values.city) ||
              t('venues.pin.tooFar', { city: values.city.name }),
          }}
          render={({ field, fieldState }) => (
            <PinField
              city={city}
              pin={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Notice message={t('venues.visibilityNotice')} />
    </FormScreen>
  );
}
