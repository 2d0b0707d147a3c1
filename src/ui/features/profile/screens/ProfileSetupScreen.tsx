import { Button } from '@ui/shared/components/Button';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { useFormSubmit } from '@ui/shared/forms/useFormSubmit';
import { useSignOut } from '@ui/shared/hooks/useSignOut';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '../components/ProfileFields';
import { useSaveProfile, type ProfileFormValues } from '../hooks/useSaveProfile';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const saveProfile = useSaveProfile();
  const form = useForm<ProfileFormValues>({
    defaultValues: { displayName: '', position: 'ANY', skillLevel: 2 },
  });
  const submitForm = useFormSubmit(form, saveProfile);

  return (
    <FormScreen
      submitLabel={t('profile.setupSubmit')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}
    >
      <ProfileFields control={form.control} />
      <Button variant="text" isCompact label={t('profile.signOut')} onPress={signOut} />
    </FormScreen>
  );
}
