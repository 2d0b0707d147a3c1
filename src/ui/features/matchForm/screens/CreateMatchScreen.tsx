import { hasErrorCode } from '@data/api/errors';
import { createMatch } from '@data/endpoints/matches';
import { queryKeys } from '@data/query/queryKeys';
import { getAllowance } from '@domain/membership';
import type { Template } from '@sidefoot/api-contract';
import { useQueryClient } from '@tanstack/react-query';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { RowListSkeleton } from '@ui/shared/components/Skeleton';
import { useServices } from '@ui/shared/context/ServicesContext';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { useDiscardGuard } from '@ui/shared/forms/useDiscardGuard';
import { useFormSubmit } from '@ui/shared/forms/useFormSubmit';
import { describeAllowance } from '@ui/shared/membership/describeAllowance';
import { useMembershipQuery } from '@ui/shared/membership/useMembershipQuery';
import { usePlusAccess } from '@ui/shared/membership/usePlusAccess';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { CreateLimitMessage } from '../components/CreateLimitMessage';
import { MatchFields } from '../components/MatchFields';
import { RepeatField } from '../components/RepeatField';
import { SaveTemplateRow } from '../components/SaveTemplateRow';
import { TemplatePicker } from '../components/TemplatePicker';
import { useDefaultValues } from '../hooks/useDefaultValues';
import {
  FORM_FIELDS_BY_REQUEST_FIELD,
  getTemplateValues,
  toMatchBody,
  type MatchFormValues,
} from '../matchFormValues';

export function CreateMatchScreen({ navigation, route }: ScreenProps<'CreateMatch'>): ReactNode {
  const { city, venue } = route.params;
  const { t } = useTranslation();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const membershipQuery = useMembershipQuery();
  const { hasPlus, openUpsell } = usePlusAccess();
  const [idempotencyKey] = useState(() => generateUuid());
  const [template, setTemplate] = useState(route.params.template);

  const defaultValues = useDefaultValues(city);
  const form = useForm<MatchFormValues>({
    defaultValues: template ? getTemplateValues(template) : { ...defaultValues, venue },
  });
  const matchCount = useWatch({ control: form.control, name: 'repeatWeeks' }) ?? 1;
  const { isDirty, isSubmitting } = form.formState;
  const leaveAfterSave = useDiscardGuard(isDirty);

  function applyTemplate(selectedTemplate: Template): void {
    setTemplate(selectedTemplate);
    form.reset(getTemplateValues(selectedTemplate));
  }

  function openLimitUpsell(): void {
    navigation.navigate('Membership', { upsell: { action: 'create' } });
  }

  function handleRejection(error: unknown): void {
    if (hasErrorCode(error, 'create_limit_reached')) {
      openLimitUpsell();
    } else if (hasErrorCode(error, 'paid_plan_required')) {
      openUpsell('templates');
    } else {
      if (hasErrorCode(error, 'not_found')) {
        // The template was deleted on another device.
        setTemplate(undefined);
      }
      throw error;
    }
  }

  async function saveMatch(values: MatchFormValues): Promise<void> {
    const body = { ...toMatchBody(values), templateId: hasPlus ? template?.id : undefined };
    try {
      const match = await createMatch(api, body, idempotencyKey);
      queryClient.setQueryData(queryKeys.match(match.id), match);
      leaveAfterSave(() => navigation.replace('MatchDetail', { matchId: match.id }));
    } catch (error) {
      handleRejection(error);
    }
    void queryClient.invalidateQueries({ queryKey: queryKeys.allMatches });
  }
  const submitForm = useFormSubmit(form, saveMatch, FORM_FIELDS_BY_REQUEST_FIELD);

  return (
    <QueryContent query={membershipQuery} skeleton={<RowListSkeleton />}>
      {membership =>
        // A form that has input stays on screen when the limit is reached on another device.
        getAllowance(membership, 'create').remainingCount === 0 && !isDirty ? (
          <CreateLimitMessage resetsAt={membership.resetsAt} onUpgrade={openLimitUpsell} />
        ) : (
          <FormScreen
            submitLabel={t('templates.submit', { count: matchCount })}
            submitHint={hasPlus ? undefined : describeAllowance(membership, 'create', t)}
            isSubmitting={isSubmitting}
            onSubmit={submitForm}
          >
            {hasPlus && <TemplatePicker hasUnsavedInput={isDirty} onSelect={applyTemplate} />}
            <MatchFields control={form.control} city={city}>
              <RepeatField control={form.control} />
              <SaveTemplateRow form={form} template={template} onSaved={setTemplate} />
            </MatchFields>
          </FormScreen>
        )
      }
    </QueryContent>
  );
}
