import { editGroup } from '@data/endpoints/groups';
import { queryKeys } from '@data/query/queryKeys';
import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { useDiscardGuard } from '@ui/shared/forms/useDiscardGuard';
import { useFormSubmit } from '@ui/shared/forms/useFormSubmit';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GroupFields, type GroupFormValues } from '../components/GroupFields';

export function EditGroupScreen({ navigation, route }: ScreenProps<'EditGroup'>): ReactNode {
  const { id, name, description } = route.params.group;
  const { t } = useTranslation();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const form = useForm<GroupFormValues>({ defaultValues: { name, description } });
  const leaveAfterSave = useDiscardGuard(form.formState.isDirty);
  const submitForm = useFormSubmit(form, async values => {
    queryClient.setQueryData(queryKeys.group(id), await editGroup(api, id, values));
    void queryClient.invalidateQueries({ queryKey: queryKeys.allConversations });
    leaveAfterSave(() => navigation.goBack());
  });

  return (
    <FormScreen
      submitLabel={t('groups.form.editSubmit')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}
    >
      <GroupFields control={form.control} />
    </FormScreen>
  );
}
