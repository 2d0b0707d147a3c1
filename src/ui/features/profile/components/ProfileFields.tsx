import { DISPLAY_NAME_LENGTH, POSITIONS } from '@sidefoot/api-contract/constants';
import { ChoiceGroup } from '@ui/shared/forms/ChoiceGroup';
import { CityField } from '@ui/shared/forms/CityField';
import { FormField } from '@ui/shared/forms/FormField';
import { createLengthRule } from '@ui/shared/forms/lengthRule';
import { LevelField } from '@ui/shared/forms/LevelField';
import { TextField } from '@ui/shared/forms/TextField';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileFormValues } from '../hooks/useSaveProfile';
import { ProfilePhotoField } from './ProfilePhotoField';

export function ProfileFields({ control }: { control: Control<ProfileFormValues> }): ReactNode {
  const { t } = useTranslation();
  const displayName = useWatch({ control, name: 'displayName' });
  const { field: positionField } = useController({ control, name: 'position' });
  const positionChoices = POSITIONS.map(position => ({
    value: position,
    label: t(`common.shortPositions.${position}`),
    accessibilityLabel: t(`common.positions.${position}`),
  }));

  return (
    <>
      <ProfilePhotoField displayName={displayName} />
      <TextField
        control={control}
        name="displayName"
        rules={createLengthRule(DISPLAY_NAME_LENGTH)}
        label={t('profile.displayName')}
        placeholder={t('profile.displayNamePlaceholder')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FormField label={t('profile.position')}>
        <ChoiceGroup
          label={t('profile.position')}
          choices={positionChoices}
          value={positionField.value}
          onChange={positionField.onChange}
        />
      </FormField>
      <LevelField control={control} name="skillLevel" label={t('profile.level')} />
      <CityField control={control} name="city" hint={t('profile.cityHint')} />
    </>
  );
}
