import { createGroup } from '@data/endpoints/groups';
import { queryKeys } from '@data/query/queryKeys';
import { useQueryClient } from '@tanstack/react-query';
import { Notice } from '@ui/shared/components/Notice';
import { useServices } from '@ui/shared/context/ServicesContext';
import { CityField } from '@ui/shared/forms/CityField';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { useDiscardGuard } from '@ui/shared/forms/useDiscardGuard';
import { useFormSubmit } from '@ui/shared/forms/useFormSubmit';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { GroupFields, type GroupFormValues } from '../components/GroupFields';

export function CreateGroupScreen({ navigation, route }: ScreenProps<'CreateGroup'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const [idempotencyKey] = useState(() => generateUuid());
  const form = useForm<GroupFormValues>({
    defaultValues: { name: '', description: '', city: route.params.city },
  });
  const leaveAfterSave = useDiscardGuard(form.formState.isDirty);
  const submitForm = useFormSubmit(form, async ({ city, ...fields }) => {
    const group = await createGroup(api, { ...fields, cityId: city.id }, idempotencyKey);
    void queryClient.invalidateQueries({ queryKey: queryKeys.allGroups });
    leaveAfterSave(() => navigation.replace('Group', { groupId: group.id }));
  });

  return (
    <FormScreen
      submitLabel={t('groups.form.createSubmit')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}
    >
      <GroupFields control={form.control} />
      <CityField control={form.control} name="city" />
      <Notice message={t('groups.form.visibilityNotice')} />
    </FormScreen>
  );
}
