import { toCalendarDate, toZonedDate } from '@domain/dates';
import type { City } from '@sidefoot/api-contract';
import {
  CAPACITY,
  FEE_NOTE_LENGTH,
  MATCH_NOTES_LENGTH,
  MATCH_TITLE_LENGTH,
  MAX_START_YEARS_AHEAD,
} from '@sidefoot/api-contract/constants';
import { CardGroup } from '@ui/shared/components/Card';
import { SwitchRow } from '@ui/shared/components/SwitchRow';
import { DateTimeField } from '@ui/shared/forms/DateTimeField';
import { FieldRow } from '@ui/shared/forms/FieldRow';
import { FormField } from '@ui/shared/forms/FormField';
import { createLengthRule } from '@ui/shared/forms/lengthRule';
import { LevelField } from '@ui/shared/forms/LevelField';
import { Stepper } from '@ui/shared/forms/Stepper';
import { TextField } from '@ui/shared/forms/TextField';
import { useNow } from '@ui/shared/hooks/useNow';
import { addYears } from 'date-fns/addYears';
import type { ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useVenueCity } from '../hooks/useVenueCity';
import { suggestTitle, type MatchFormValues } from '../matchFormValues';
import { DurationField } from './DurationField';
import { VenueField } from './VenueField';

interface MatchFieldsProps {
  control: Control<MatchFormValues>;
  /** Stands for the venue's city until a venue is chosen. */
  city: City;
  /** More rows for the card of options. */
  children?: ReactNode;
}

const titleRule = createLengthRule(MATCH_TITLE_LENGTH, { isOptional: true });

export function MatchFields({ control, city, children }: MatchFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [venue, date, time, capacity] = useWatch({
    control,
    name: ['venue', 'date', 'time', 'capacity'],
  });
  const venueCity = useVenueCity(venue, city);
  const cityNow = toZonedDate(useNow(), venueCity.utcOffsetMinutes);

  return (
    <>
      <TextField
        control={control}
        name="title"
        rules={titleRule}
        label={t('matchForm.title')}
        placeholder={suggestTitle({ date, time, capacity })}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <VenueField control={control} city={venueCity} />
      <FieldRow>
        <DateTimeField
          control={control}
          name="date"
          mode="date"
          label={t('matchForm.date')}
          minimumDate={toCalendarDate(cityNow)}
          maximumDate={toCalendarDate(addYears(cityNow, MAX_START_YEARS_AHEAD))}
        />
        <DateTimeField
          control={control}
          name="time"
          mode="time"
          label={t('matchForm.time')}
          hint={venue && t('matchForm.timeZoneHint', { zone: venue.timeZoneLabel })}
        />
      </FieldRow>
      <FieldRow>
        <DurationField control={control} />
        <Controller
          control={control}
          name="capacity"
          render={({ field, fieldState }) => (
            <FormField label={t('matchForm.capacity')} error={fieldState.error?.message}>
              <Stepper
                label={t('matchForm.capacity')}
                range={CAPACITY}
                value={field.value}
                onChange={field.onChange}
              />
            </FormField>
          )}
        />
      </FieldRow>
      <LevelField control={control} name="skillLevel" label={t('matchForm.level')} />
      <CardGroup>
        <Controller
          control={control}
          name="autoConfirm"
          render={({ field }) => (
            <SwitchRow
              icon="lightning-bolt"
              title={t('matchForm.autoConfirm')}
              subtitle={t(field.value ? 'matchForm.autoConfirmOn' : 'matchForm.autoConfirmOff')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {children}
      </CardGroup>
      <TextField
        control={control}
        name="notes"
        rules={createLengthRule(MATCH_NOTES_LENGTH)}
        label={t('matchForm.notes')}
        placeholder={t('matchForm.notesPlaceholder')}
        multiline
      />
      <TextField
        control={control}
        name="feeNote"
        rules={createLengthRule(FEE_NOTE_LENGTH)}
        label={t('matchForm.feeNote')}
        placeholder={t('matchForm.feeNotePlaceholder')}
        hint={t('matchForm.feeNoteHint')}
        enterKeyHint="done"
      />
    </>
  );
}
