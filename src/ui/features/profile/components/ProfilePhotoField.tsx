import { setProfilePhoto, uploadFile } from '@data/endpoints/media';
import { queryKeys } from '@data/query/queryKeys';
import type { PickedFile } from '@domain/MediaPicker';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { ActionSheet, type SheetAction } from '@ui/shared/components/ActionSheet';
import { Avatar } from '@ui/shared/components/Avatar';
import { Button } from '@ui/shared/components/Button';
import { Row } from '@ui/shared/components/Stack';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useCurrentUserQuery } from '@ui/shared/hooks/useCurrentUser';
import { useShowError } from '@ui/shared/hooks/useShowError';
import { useFilePicker } from '@ui/shared/media/useFilePicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

/** A photo is saved as soon as it is picked, independently of the form. */
export function ProfilePhotoField({ displayName }: { displayName: string }): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const showError = useShowError();
  const { id: userId = '', photoUrl = null } = useCurrentUserQuery().data ?? {};
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const photoMutation = useMutation({
    mutationFn: async (file: PickedFile | null) => {
      const photo = file && (await uploadFile(api, file, { idempotencyKey: generateUuid() }));
      return setProfilePhoto(api, photo?.id ?? null);
    },
    onSuccess: user => queryClient.setQueryData(queryKeys.currentUser, user),
    onError: showError,
  });
  const picker = useFilePicker(1, photoMutation.mutate);
  const { camera, library } = picker.actions;
  const actionLabel = t(photoUrl ? 'media.profilePhoto.change' : 'media.profilePhoto.add');
  const removeAction: SheetAction = {
    icon: 'delete-outline',
    title: t('media.profilePhoto.remove'),
    isDestructive: true,
    onPress: () => photoMutation.mutate(null),
  };

  return (
    <Row gap="lg">
      <Avatar player={{ userId, displayName, photoUrl }} size="large" />
      <Button
        variant="secondary"
        isCompact
        icon="camera-outline"
        label={picker.isPreparing ? t('media.profilePhoto.preparing') : actionLabel}
        isLoading={picker.isPreparing || photoMutation.isPending}
        requiresNetwork
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('media.profilePhoto.title')}
        actions={photoUrl ? [camera, library, removeAction] : [camera, library]}
        onClose={() => setIsSheetOpen(false)}
      />
    </Row>
  );
}
