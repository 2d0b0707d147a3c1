import { DURATION_MINUTES } from '@sidefoot/api-contract/constants';
import { Sheet } from '@ui/shared/components/Sheet';
import { ChoiceGroup } from '@ui/shared/forms/ChoiceGroup';
import { FormField } from '@ui/shared/forms/FormField';
import { SelectButton } from '@ui/shared/forms/SelectButton';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MatchFormValues } from '../matchFormValues';

const DURATION_CHOICES = [
  DURATION_MINUTES.min,
  40,
  45,
  50,
  60,
  75,
  90,
  105,
  120,
  150,
  180,
  DURATION_MINUTES.max,
];

export function DurationField({ control }: { control: Control<MatchFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'durationMin' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('matchForm.duration');

  function selectDuration(minutes: number): void {
    field.onChange(minutes);
    setIsSheetOpen(false);
  }

  return (
    <FormField label={label} error={fieldState.error?.message}>
      <SelectButton
        label={label}
        value={t('common.minutes', { minutes: field.value })}
        icon="timer-outline"
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
        <ChoiceGroup
          label={label}
          choices={DURATION_CHOICES.map(minutes => ({
            value: minutes,
            label: t('common.minutes', { minutes }),
          }))}
          value={field.value}
          onChange={selectDuration}
        />
      </Sheet>
    </FormField>
  );
}
