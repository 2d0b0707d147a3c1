import { hasErrorCode } from '@data/api/errors';
import { parseCalendarDate, toCalendarDate, type CalendarDate } from '@domain/dates';
import { MIN_AGE_YEARS, MIN_BIRTH_DATE } from '@sidefoot/api-contract/constants';
import { CenteredScreen } from '@ui/shared/components/CenteredScreen';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { DateTimeField } from '@ui/shared/forms/DateTimeField';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { useFormSubmit } from '@ui/shared/forms/useFormSubmit';
import { useNow } from '@ui/shared/hooks/useNow';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StepIntro } from '../components/StepIntro';
import { useSignIn } from '../hooks/useSignIn';

/** Close to adults' years of birth, yet too late to pass the age gate unchanged. */
function getDefaultBirthDate(now: Date): Date {
  return parseCalendarDate(`${now.getFullYear() - MIN_AGE_YEARS + 1}-06-15`);
}

export function AgeGateScreen({ navigation, route }: ScreenProps<'AgeGate'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const signIn = useSignIn();
  const [rejection, setRejection] = useState<{ title: string; message: string }>();
  const form = useForm<{ birthDate: CalendarDate }>();

  const submitForm = useFormSubmit(form, async ({ birthDate }) => {
    try {
      await signIn({ ...route.params.credentials, birthDate });
    } catch (error) {
      if (hasErrorCode(error, 'underage')) {
        setRejection({ title: t('auth.ageGate.underageTitle'), message: error.body.userMessage });
      } else if (hasErrorCode(error, 'invalid_code') || hasErrorCode(error, 'invalid_id_token')) {
        setRejection({
          title: t('auth.ageGate.expiredTitle'),
          message: t('auth.ageGate.expiredMessage'),
        });
      } else {
        throw error;
      }
    }
  });

  if (rejection) {
    return (
      <CenteredScreen>
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          {...rejection}
          action={{ label: t('auth.ageGate.backToStart'), onPress: () => navigation.popToTop() }}
        />
      </CenteredScreen>
    );
  }

  return (
    <FormScreen
      submitLabel={t('auth.ageGate.submit')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}
    >
      <StepIntro title={t('auth.ageGate.title')} description={t('auth.ageGate.description')} />
      <DateTimeField
        control={form.control}
        name="birthDate"
        rules={{ required: t('auth.ageGate.required') }}
        mode="birthDate"
        label={t('auth.ageGate.label')}
        placeholder={t('auth.ageGate.placeholder')}
        defaultPickerValue={getDefaultBirthDate(now)}
        minimumDate={MIN_BIRTH_DATE}
        maximumDate={toCalendarDate(now)}
      />
    </FormScreen>
  );
}
