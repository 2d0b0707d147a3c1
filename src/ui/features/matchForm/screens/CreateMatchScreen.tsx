import { createMatch } from '@data/endpoints/matches';
import { queryKeys } from '@data/query/queryKeys';
import { addCalendarDays, toCalendarDate, toZonedDate } from '@domain/dates';
import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { useDiscardGuard } from '@ui/shared/forms/useDiscardGuard';
import { useFormSubmit } from '@ui/shared/forms/useFormSubmit';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { MatchFields } from '../components/MatchFields';
import {
  FORM_FIELDS_BY_REQUEST_FIELD,
  toMatchBody,
  type MatchFormValues,
} from '../matchFormValues';

const DEFAULT_VALUES = {
  title: '',
  time: '19:00',
  durationMin: 90,
  capacity: 10,
  autoConfirm: true,
  notes: '',
  feeNote: '',
};

export function CreateMatchScreen({ navigation, route }: ScreenProps<'CreateMatch'>): ReactNode {
  const { city } = route.params;
  const { t } = useTranslation();
  const { api, clock } = useServices();
  const queryClient = useQueryClient();
  const { skillLevel } = useCurrentUser();
  const [idempotencyKey] = useState(() => generateUuid());

  const tomorrow = addCalendarDays(
    toCalendarDate(toZonedDate(clock.now(), city.utcOffsetMinutes)),
    1,
  );
  const form = useForm<MatchFormValues>({
    defaultValues: { ...DEFAULT_VALUES, date: tomorrow, skillLevel },
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  async function saveMatch(values: MatchFormValues): Promise<void> {
    const match = await createMatch(api, toMatchBody(values), idempotencyKey);
    void queryClient.invalidateQueries({ queryKey: queryKeys.allMatches });
    queryClient.setQueryData(queryKeys.match(match.id), match);
    allowLeaving();
    navigation.replace('MatchDetail', { matchId: match.id });
  }
  const submitForm = useFormSubmit(form, saveMatch, FORM_FIELDS_BY_REQUEST_FIELD);

  return (
    <FormScreen
      submitLabel={t('matchForm.createTitle')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}
    >
      <MatchFields control={form.control} city={city} />
    </FormScreen>
  );
}
