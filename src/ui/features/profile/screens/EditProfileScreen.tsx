import { FormScreen } from '@ui/shared/forms/FormScreen';
import { useDiscardGuard } from '@ui/shared/forms/useDiscardGuard';
import { useFormSubmit } from '@ui/shared/forms/useFormSubmit';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '../components/ProfileFields';
import { useSaveProfile, type ProfileFormValues } from '../hooks/useSaveProfile';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const { displayName, position, skillLevel, city } = useCurrentUser();
  const saveProfile = useSaveProfile();
  const form = useForm<ProfileFormValues>({
    defaultValues: { displayName, position, skillLevel, city },
  });
  const leaveAfterSave = useDiscardGuard(form.formState.isDirty);
  const submitForm = useFormSubmit(form, async values => {
    await saveProfile(values);
    leaveAfterSave(() => navigation.goBack());
  });

  return (
    <FormScreen
      submitLabel={t('profile.editSubmit')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}
    >
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}
