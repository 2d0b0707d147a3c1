import { SKILL_LEVELS } from '@sidefoot/api-contract/constants';
import type { ReactNode } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from './ChoiceGroup';
import { FormField } from './FormField';

type LevelFieldProps<Values extends FieldValues> = Pick<
  UseControllerProps<Values>,
  'control' | 'name'
> & { label: string };

export function LevelField<Values extends FieldValues>({
  control,
  name,
  label,
}: LevelFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const choices = SKILL_LEVELS.map(level => {
    const levelName = t(`common.levels.${level}`);
    return {
      value: level,
      label: level === field.value ? `${level} · ${levelName}` : String(level),
      accessibilityLabel: levelName,
    };
  });
  return (
    <FormField label={label} error={fieldState.error?.message}>
      <ChoiceGroup label={label} choices={choices} value={field.value} onChange={field.onChange} />
    </FormField>
  );
}
