import { getWeekday } from '@domain/dates';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { useDiscardGuard } from '@ui/shared/forms/useDiscardGuard';
import { useFormSubmit } from '@ui/shared/forms/useFormSubmit';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MatchFields } from '../components/MatchFields';
import { useDefaultValues } from '../hooks/useDefaultValues';
import { useSaveTemplate } from '../hooks/useSaveTemplate';
import { FORM_FIELDS_BY_REQUEST_FIELD, type MatchFormValues } from '../matchFormValues';

export function NewTemplateScreen({ navigation }: ScreenProps<'NewTemplate'>): ReactNode {
  const { t } = useTranslation();
  const { formatWeeklyTime } = useFormatters();
  const { city } = useCurrentUser();
  const mutation = useSaveTemplate();
  const form = useForm<MatchFormValues>({ defaultValues: useDefaultValues(city) });
  const [date, time] = useWatch({ control: form.control, name: ['date', 'time'] });
  const leaveAfterSave = useDiscardGuard(form.formState.isDirty);

  async function saveValues(values: MatchFormValues): Promise<void> {
    await mutation.mutateAsync(values);
    leaveAfterSave(() => navigation.goBack());
  }
  const submitForm = useFormSubmit(form, saveValues, FORM_FIELDS_BY_REQUEST_FIELD);

  return (
    <FormScreen
      submitLabel={t('templates.save')}
      submitHint={t('templates.createHint', { schedule: formatWeeklyTime(getWeekday(date), time) })}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}
    >
      <MatchFields control={form.control} city={city} />
    </FormScreen>
  );
}
