import type { City, EditGroupBody } from '@sidefoot/api-contract';
import { GROUP_DESCRIPTION_LENGTH, GROUP_NAME_LENGTH } from '@sidefoot/api-contract/constants';
import { createLengthRule } from '@ui/shared/forms/lengthRule';
import { TextField } from '@ui/shared/forms/TextField';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** The city is chosen at creation only. */
export interface GroupFormValues extends EditGroupBody {
  city: City;
}

export function GroupFields({ control }: { control: Control<GroupFormValues> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="name"
        rules={createLengthRule(GROUP_NAME_LENGTH)}
        label={t('groups.form.name')}
        placeholder={t('groups.form.namePlaceholder')}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <TextField
        control={control}
        name="description"
        rules={createLengthRule(GROUP_DESCRIPTION_LENGTH)}
        label={t('groups.form.description')}
        placeholder={t('groups.form.descriptionPlaceholder')}
        multiline
      />
    </>
  );
}
