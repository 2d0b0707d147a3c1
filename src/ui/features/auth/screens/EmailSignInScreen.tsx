import { requestSignInCode } from '@data/endpoints/auth';
import { useServices } from '@ui/shared/context/ServicesContext';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { TextField } from '@ui/shared/forms/TextField';
import { useFormSubmit } from '@ui/shared/forms/useFormSubmit';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StepIntro } from '../components/StepIntro';

export function EmailSignInScreen({ navigation, route }: ScreenProps<'EmailSignIn'>): ReactNode {
  const identity = route.params?.identity;
  const introKey = identity ? 'linkAccount' : 'email';
  const { t } = useTranslation();
  const { api } = useServices();
  const form = useForm({ defaultValues: { email: '' } });
  const submitForm = useFormSubmit(form, async ({ email }) => {
    await requestSignInCode(api, email);
    navigation.navigate('VerifyCode', { email: email.trim(), identity });
  });

  return (
    <FormScreen
      submitLabel={t('auth.email.submit')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}
    >
      <StepIntro
        title={t(`auth.${introKey}.title`)}
        description={t(`auth.${introKey}.description`)}
      />
      <TextField
        control={form.control}
        name="email"
        rules={{ required: t('auth.email.required') }}
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
