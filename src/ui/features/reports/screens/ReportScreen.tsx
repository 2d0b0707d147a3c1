import { setPlayerBlocked } from '@data/endpoints/blocks';
import { createReport } from '@data/endpoints/reports';
import { queryKeys } from '@data/query/queryKeys';
import { REPORT_NOTE_LENGTH, type ReportReason } from '@sidefoot/api-contract/constants';
import { useQueryClient } from '@tanstack/react-query';
import { CardGroup } from '@ui/shared/components/Card';
import { Notice } from '@ui/shared/components/Notice';
import { SwitchRow } from '@ui/shared/components/SwitchRow';
import { useShowToast } from '@ui/shared/components/ToastProvider';
import { useServices } from '@ui/shared/context/ServicesContext';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { createLengthRule } from '@ui/shared/forms/lengthRule';
import { TextField } from '@ui/shared/forms/TextField';
import { createForcedPopAction, useDiscardGuard } from '@ui/shared/forms/useDiscardGuard';
import { useFormSubmit } from '@ui/shared/forms/useFormSubmit';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { ReasonChoices } from '../components/ReasonChoices';

interface ReportFormValues {
  reason: ReportReason;
  note: string;
  blocksAuthor: boolean;
}

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactNode {
  const { target, author, closesScreenOnBlock } = route.params;
  const { t } = useTranslation();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const [idempotencyKey] = useState(() => generateUuid());
  const form = useForm<ReportFormValues>({ defaultValues: { note: '', blocksAuthor: false } });
  const leaveAfterSave = useDiscardGuard(form.formState.dirtyFields.note === true);

  const submitForm = useFormSubmit(form, async ({ reason, note, blocksAuthor }) => {
    await createReport(api, { ...target, reason, note }, idempotencyKey);
    if (author && blocksAuthor) {
      queryClient.setQueryData(
        queryKeys.currentUser,
        await setPlayerBlocked(api, author.userId, true),
      );
    }
    showToast(t('reports.form.sent'));
    const screenCount = blocksAuthor && closesScreenOnBlock ? 2 : 1;
    leaveAfterSave(() => navigation.dispatch(createForcedPopAction(screenCount)));
  });

  return (
    <FormScreen
      submitLabel={t('reports.form.submit')}
      submitHint={t('reports.form.submitHint')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}
    >
      <Controller
        control={form.control}
        name="reason"
        rules={{ required: t('reports.form.reasonRequired') }}
        render={({ field, fieldState }) => (
          <ReasonChoices
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <TextField
        control={form.control}
        name="note"
        rules={createLengthRule(REPORT_NOTE_LENGTH)}
        label={t('reports.form.note')}
        multiline
      />
      {author && (
        <CardGroup>
          <Controller
            control={form.control}
            name="blocksAuthor"
            render={({ field }) => (
              <SwitchRow
                title={t('reports.form.block', { name: author.displayName })}
                subtitle={t('reports.form.blockHint')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </CardGroup>
      )}
      {target.targetType === 'message' && <Notice message={t('reports.form.messageNotice')} />}
    </FormScreen>
  );
}
