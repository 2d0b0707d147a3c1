import { deleteAccount } from '@data/endpoints/users';
import { MANAGE_SUBSCRIPTION_URL } from '@domain/membership';
import { CardGroup } from '@ui/shared/components/Card';
import { ListRow } from '@ui/shared/components/ListRow';
import { SwitchRow } from '@ui/shared/components/SwitchRow';
import { useShowToast } from '@ui/shared/components/ToastProvider';
import { useServices } from '@ui/shared/context/ServicesContext';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { TextField } from '@ui/shared/forms/TextField';
import { useFormSubmit } from '@ui/shared/forms/useFormSubmit';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ExternalRow } from '../components/ExternalRow';

const EFFECTS = [
  { name: 'profile', icon: 'account-remove-outline' },
  { name: 'matches', icon: 'calendar-blank-outline' },
  { name: 'messages', icon: 'message-text-outline' },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { api, sessionStore } = useServices();
  const showToast = useShowToast();
  const word = t('settings.deletion.confirmationWord');
  const form = useForm({ defaultValues: { eraseText: false, confirmation: '' } });

  const submitForm = useFormSubmit(form, async ({ eraseText }) => {
    await deleteAccount(api, { eraseText });
    await sessionStore.clearSession();
    showToast(t('settings.deletion.done'));
  });

  return (
    <FormScreen
      submitLabel={t('settings.deletion.submit')}
      submitHint={t('settings.deletion.warning')}
      isDestructive
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}
    >
      <CardGroup>
        {EFFECTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.deletion.effects.${name}.title`)}
            subtitle={t(`settings.deletion.effects.${name}.hint`)}
          />
        ))}
        <ExternalRow
          icon="star-circle-outline"
          title={t('settings.deletion.subscription')}
          subtitle={t('settings.deletion.subscriptionHint')}
          onOpen={() => Linking.openURL(MANAGE_SUBSCRIPTION_URL)}
        />
      </CardGroup>
      <CardGroup>
        <Controller
          control={form.control}
          name="eraseText"
          render={({ field }) => (
            <SwitchRow
              title={t('settings.deletion.eraseText')}
              subtitle={t('settings.deletion.eraseTextHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </CardGroup>
      <TextField
        control={form.control}
        name="confirmation"
        rules={{
          validate: (_, { confirmation }) =>
            confirmation.trim().toUpperCase() === word ||
            t('settings.deletion.confirmationError', { word }),
        }}
        label={t('settings.deletion.confirmationLabel', { word })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
