import { requestSignInCode } from '@data/endpoints/auth';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@sidefoot/api-contract/constants';
import { useMutation } from '@tanstack/react-query';
import { Button } from '@ui/shared/components/Button';
import { useShowToast } from '@ui/shared/components/ToastProvider';
import { useServices } from '@ui/shared/context/ServicesContext';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { TextField } from '@ui/shared/forms/TextField';
import { useFormSubmit } from '@ui/shared/forms/useFormSubmit';
import { useShowError } from '@ui/shared/hooks/useShowError';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { spacing, typography } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StepIntro } from '../components/StepIntro';
import { useSignIn } from '../hooks/useSignIn';

/** A pasted code can hold spaces. */
function isCodeComplete(code: string): boolean {
  return code.replace(/[\s-]/g, '').length === SIGN_IN_CODE_LENGTH;
}

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactNode {
  const { email, identity } = route.params;
  const { t } = useTranslation();
  const { api } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const signIn = useSignIn();
  const form = useForm({ defaultValues: { code: '' }, reValidateMode: 'onSubmit' });
  const submitForm = useFormSubmit(form, ({ code }) =>
    signIn(identity ? { ...identity, email, code } : { email, code }),
  );

  const resendMutation = useMutation({
    mutationFn: () => requestSignInCode(api, email),
    onSuccess() {
      form.reset();
      showToast(t('auth.code.resent'));
    },
    onError: showError,
  });

  function submitWhenComplete(): void {
    if (isCodeComplete(form.getValues('code'))) {
      void submitForm();
    }
  }

  return (
    <FormScreen
      submitLabel={t('common.continue')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}
    >
      <StepIntro
        title={t('auth.code.title')}
        description={t('auth.code.description', {
          email,
          length: SIGN_IN_CODE_LENGTH,
          minutes: SIGN_IN_CODE_TTL_MINUTES,
        })}
      />
      <TextField
        control={form.control}
        name="code"
        rules={{
          validate: code =>
            isCodeComplete(code) || t('auth.code.incomplete', { length: SIGN_IN_CODE_LENGTH }),
          onChange: submitWhenComplete,
        }}
        label={t('auth.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.codeInput}
        onSubmitEditing={submitForm}
      />
      <Button
        variant="text"
        label={t('auth.code.resend')}
        isLoading={resendMutation.isPending}
        requiresNetwork
        onPress={resendMutation.mutate}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    fontSize: typography.title.fontSize,
    fontWeight: typography.title.fontWeight,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
