import { hasErrorCode } from '@data/api/errors';
import { createMatch } from '@data/endpoints/matches';
import { queryKeys } from '@data/query/queryKeys';
import { addCalendarDays, toCalendarDate, toZonedDate } from '@domain/dates';
import { getAllowance } from '@domain/membership';
import { useQueryClient } from '@tanstack/react-query';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { RowListSkeleton } from '@ui/shared/components/Skeleton';
import { useServices } from '@ui/shared/context/ServicesContext';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { useDiscardGuard } from '@ui/shared/forms/useDiscardGuard';
import { useFormSubmit } from '@ui/shared/forms/useFormSubmit';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { describeAllowance } from '@ui/shared/membership/describeAllowance';
import { useMembershipQuery } from '@ui/shared/membership/useMembershipQuery';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { CreateLimitMessage } from '../components/CreateLimitMessage';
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
  const membershipQuery = useMembershipQuery();
  const [idempotencyKey] = useState(() => generateUuid());

  const tomorrow = addCalendarDays(
    toCalendarDate(toZonedDate(clock.now(), city.utcOffsetMinutes)),
    1,
  );
  const form = useForm<MatchFormValues>({
    defaultValues: { ...DEFAULT_VALUES, date: tomorrow, skillLevel },
  });
  const { isDirty, isSubmitting } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  function openUpsell(): void {
    navigation.navigate('Membership', { upsell: { action: 'create' } });
  }

  async function saveMatch(values: MatchFormValues): Promise<void> {
    try {
      const match = await createMatch(api, toMatchBody(values), idempotencyKey);
      queryClient.setQueryData(queryKeys.match(match.id), match);
      allowLeaving();
      navigation.replace('MatchDetail', { matchId: match.id });
    } catch (error) {
      if (!hasErrorCode(error, 'create_limit_reached')) {
        throw error;
      }
      openUpsell();
    }
    void queryClient.invalidateQueries({ queryKey: queryKeys.allMatches });
  }
  const submitForm = useFormSubmit(form, saveMatch, FORM_FIELDS_BY_REQUEST_FIELD);

  return (
    <QueryContent query={membershipQuery} skeleton={<RowListSkeleton />}>
      {membership =>
        // A form that has input stays on screen when the limit is reached on another device.
        getAllowance(membership, 'create').remainingCount === 0 && !isDirty ? (
          <CreateLimitMessage resetsAt={membership.resetsAt} onUpgrade={openUpsell} />
        ) : (
          <FormScreen
            submitLabel={t('matchForm.createTitle')}
            submitHint={
              membership.plan === 'free' ? describeAllowance(membership, 'create', t) : undefined
            }
            isSubmitting={isSubmitting}
            onSubmit={submitForm}
          >
            <MatchFields control={form.control} city={city} />
          </FormScreen>
        )
      }
    </QueryContent>
  );
}
