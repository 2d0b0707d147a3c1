import { createVenue } from '@data/endpoints/venues';
import { VENUE_ADDRESS_LENGTH, VENUE_NAME_LENGTH } from '@sidefoot/api-contract/constants';
import { Notice } from '@ui/shared/components/Notice';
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
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export function NewVenueScreen({ navigation, route }: ScreenProps<'NewVenue'>): ReactNode {
  const { pickerId, ...initialValues } = route.params;
  const { t } = useTranslation();
  const { api } = useServices();
  const form = useForm({ defaultValues: { ...initialValues, address: '' } });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const submitForm = useFormSubmit(form, async ({ name, address, city }) => {
    sendPickedVenue(pickerId, await createVenue(api, { name, address, cityId: city.id }));
    allowLeaving();
    // Closes the venue picker too.
    navigation.pop(2);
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
      <CityField control={form.control} name="city" />
      <Notice message={t('venues.visibilityNotice')} />
    </FormScreen>
  );
}
