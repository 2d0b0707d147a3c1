import { saveSearch } from '@data/endpoints/plusTools';
import { queryKeys } from '@data/query/queryKeys';
import { refetchAfterChange } from '@data/query/refetchAfterChange';
import type { SavedFilters } from '@domain/discoverFilters';
import type { City } from '@sidefoot/api-contract';
import { useQueryClient } from '@tanstack/react-query';
import { CardGroup } from '@ui/shared/components/Card';
import { SwitchRow } from '@ui/shared/components/SwitchRow';
import { useShowToast } from '@ui/shared/components/ToastProvider';
import { useServices } from '@ui/shared/context/ServicesContext';
import { CityField } from '@ui/shared/forms/CityField';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { useDiscardGuard } from '@ui/shared/forms/useDiscardGuard';
import { useFormSubmit } from '@ui/shared/forms/useFormSubmit';
import { PlusToolIntro } from '@ui/shared/membership/PlusToolIntro';
import { usePlusAccess } from '@ui/shared/membership/usePlusAccess';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { SearchFields } from '@ui/shared/search/SearchFields';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAlertPermission } from '../hooks/useAlertPermission';

interface SearchFormValues {
  city: City;
  filters: SavedFilters;
  alertOn: boolean;
}

export function NewSavedSearchScreen({
  navigation,
  route,
}: ScreenProps<'NewSavedSearch'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const requestAlertPermission = useAlertPermission();
  const { hasPlus } = usePlusAccess();
  const form = useForm<SearchFormValues>({ defaultValues: { ...route.params, alertOn: true } });
  const cityName = useWatch({ control: form.control, name: 'city' }).name;
  const leaveAfterSave = useDiscardGuard(form.formState.isDirty);

  const submitForm = useFormSubmit(form, async ({ city, filters, alertOn }) => {
    const { radiusKm, levels, weekdays } = filters;
    await saveSearch(api, { cityId: city.id, radiusKm, levels, weekdays, alertOn });
    void refetchAfterChange(queryClient, queryKeys.savedSearches);
    leaveAfterSave(() => navigation.goBack());
    showToast(t('savedSearches.saved'));
    if (alertOn) {
      requestAlertPermission();
    }
  });

  if (!hasPlus) {
    return <PlusToolIntro tool="savedSearches" />;
  }
  return (
    <FormScreen
      submitLabel={t('savedSearches.save')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}
    >
      <CityField control={form.control} name="city" />
      <Controller
        control={form.control}
        name="filters"
        render={({ field }) => (
          <SearchFields
            cityName={cityName}
            filters={field.value}
            onChange={changes => field.onChange({ ...field.value, ...changes })}
          />
        )}
      />
      <CardGroup>
        <Controller
          control={form.control}
          name="alertOn"
          render={({ field }) => (
            <SwitchRow
              icon="bell-ring-outline"
              title={t('savedSearches.alert')}
              subtitle={t(field.value ? 'savedSearches.alertOn' : 'savedSearches.alertOff')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </CardGroup>
    </FormScreen>
  );
}
