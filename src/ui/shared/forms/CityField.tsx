import type { ReactNode } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CityButton } from './CityButton';
import { FormField } from './FormField';

type CityFieldProps<Values extends FieldValues> = Pick<
  UseControllerProps<Values>,
  'control' | 'name'
> & { hint?: string };

/** A required form field whose value is a City. */
export function CityField<Values extends FieldValues>({
  control,
  name,
  hint,
}: CityFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: t('cities.required') },
  });
  return (
    <FormField label={t('cities.fieldLabel')} hint={hint} error={fieldState.error?.message}>
      <CityButton city={field.value} isInvalid={fieldState.invalid} onChange={field.onChange} />
    </FormField>
  );
}
