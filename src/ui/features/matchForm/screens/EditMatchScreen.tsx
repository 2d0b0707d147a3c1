import { fetchCity } from '@data/endpoints/cities';
import { editMatch } from '@data/endpoints/matches';
import { queryKeys } from '@data/query/queryKeys';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { RowListSkeleton } from '@ui/shared/components/Skeleton';
import { useServices } from '@ui/shared/context/ServicesContext';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { useDiscardGuard } from '@ui/shared/forms/useDiscardGuard';
import { useFormSubmit } from '@ui/shared/forms/useFormSubmit';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MatchFields } from '../components/MatchFields';
import {
  FORM_FIELDS_BY_REQUEST_FIELD,
  getMatchChanges,
  toFormValues,
  type MatchFormValues,
} from '../matchFormValues';

export function EditMatchScreen({ navigation, route }: ScreenProps<'EditMatch'>): ReactNode {
  const { match } = route.params;
  const { t } = useTranslation();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const cityQuery = useQuery({
    queryKey: queryKeys.city(match.venue.cityId),
    queryFn: () => fetchCity(api, match.venue.cityId),
  });
  const form = useForm<MatchFormValues>({ defaultValues: toFormValues(match) });
  const { isDirty, isSubmitting } = form.formState;
  const leaveAfterSave = useDiscardGuard(isDirty);

  async function saveChanges(values: MatchFormValues): Promise<void> {
    const editedMatch = await editMatch(api, match.id, getMatchChanges(match, values));
    queryClient.setQueryData(queryKeys.match(match.id), editedMatch);
    void queryClient.invalidateQueries({ queryKey: queryKeys.allMatches });
    leaveAfterSave(() => navigation.goBack());
  }
  const submitForm = useFormSubmit(form, saveChanges, FORM_FIELDS_BY_REQUEST_FIELD);

  return (
    <QueryContent query={cityQuery} skeleton={<RowListSkeleton />}>
      {city => (
        <FormScreen
          submitLabel={t('matchForm.editSubmit')}
          submitHint={match.confirmedCount > 1 ? t('matchForm.editHint') : undefined}
          isSubmitting={isSubmitting}
          onSubmit={submitForm}
        >
          <MatchFields control={form.control} city={city} />
        </FormScreen>
      )}
    </QueryContent>
  );
}
