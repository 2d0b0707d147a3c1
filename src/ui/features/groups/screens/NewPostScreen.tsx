import { createPost } from '@data/endpoints/posts';
import { queryKeys } from '@data/query/queryKeys';
import { POST_BODY_LENGTH } from '@sidefoot/api-contract/constants';
import { useQueryClient } from '@tanstack/react-query';
import { CardGroup } from '@ui/shared/components/Card';
import { ListRow } from '@ui/shared/components/ListRow';
import { useServices } from '@ui/shared/context/ServicesContext';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { createLengthRule } from '@ui/shared/forms/lengthRule';
import { TextField } from '@ui/shared/forms/TextField';
import { useDiscardGuard } from '@ui/shared/forms/useDiscardGuard';
import { useFormSubmit } from '@ui/shared/forms/useFormSubmit';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { UploadList } from '@ui/shared/media/UploadList';
import { useUploads } from '@ui/shared/media/useUploads';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

export function NewPostScreen({ navigation, route }: ScreenProps<'NewPost'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [idempotencyKey] = useState(() => generateUuid());
  const uploads = useUploads();
  const form = useForm({ defaultValues: { body: '' } });
  const leaveAfterSave = useDiscardGuard(form.formState.isDirty || uploads.hasFiles);

  const submitForm = useFormSubmit(form, async ({ body }) => {
    const attachmentIds = uploads.attachments.map(attachment => attachment.id);
    await createPost(api, route.params.groupId, { body, attachmentIds }, idempotencyKey);
    void queryClient.invalidateQueries({ queryKey: queryKeys.allGroups });
    leaveAfterSave(() => navigation.goBack());
  });

  return (
    <FormScreen
      submitLabel={t('groups.newPost.submit')}
      submitHint={uploads.isComplete ? undefined : t('groups.newPost.uploading')}
      isSubmitDisabled={!uploads.isComplete}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}
    >
      <TextField
        control={form.control}
        name="body"
        rules={createLengthRule(POST_BODY_LENGTH)}
        label={t('groups.newPost.label')}
        placeholder={t('groups.newPost.placeholder')}
        multiline
        autoFocus
      />
      <UploadList uploads={uploads} />
      <CardGroup>
        {Object.values(uploads.picker.actions).map(action => (
          <ListRow
            key={action.title}
            {...action}
            isDisabled={action.isDisabled || !isOnline || !uploads.canAttach}
          />
        ))}
      </CardGroup>
    </FormScreen>
  );
}
